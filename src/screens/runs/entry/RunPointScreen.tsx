import {useEffect, useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {Link} from '../../../components/base/Link';
import {Page, usePageController} from '../../../components/base/Page';
import {Panel} from '../../../components/base/Panel';
import {SaveBar} from '../../../components/form/SaveBar';
import type {StackProps} from '../../../navigation/routes';
import type {CellProblem} from '../../../services/runs/readEntries';
import {readRun} from '../../../services/runs/readRun';
import {isFinished, type Run} from '../../../services/runs/run';
import type {RunKeeper} from '../../../services/runs/keeper';
import {SETUP, stepOf} from '../../../services/runs/steps';
import {useServices} from '../../shared/services';
import {ConcludeBar} from './ConcludeBar';
import {PointStep} from './PointStep';
import {SetupStep} from './SetupStep';
import {UnstoredNotice} from './UnstoredNotice';
import {useRunHeader} from './useRunHeader';
import {VerdictAhead} from './VerdictAhead';
import {AfterPanel} from './WholeRunPanels';
import {WithKeeper} from './WithKeeper';

export function RunPointScreen({navigation, route}: StackProps<'RunPoint'>): ReactElement {
  const {device} = useServices();
  useEffect(() => device.keepAwake(), [device]);
  return (
    <WithKeeper id={route.params.id}>
      {(keeper, run) => <Steps key={run.id} {...{keeper, run, navigation}} />}
    </WithKeeper>
  );
}

type Props = Pick<StackProps<'RunPoint'>, 'navigation'> & {keeper: RunKeeper; run: Run};

function titleOf(number: number, step: number, count: number): string {
  if (step === SETUP) return `Run ${number}: set-up`;
  return step === count ? `Run ${number}: after` : `Point ${step + 1} of ${count}`;
}

/** The set-up, each point, and "After". */
function Steps({keeper, run, navigation}: Props): ReactElement {
  const {id} = run;
  const {edit} = keeper;
  const count = run.plan.points.length;
  const hasEnded = isFinished(run);
  const page = usePageController();
  // This tab's own, so that another tab cannot move the screen while a reading is typed.
  const [step, setStep] = useState(run.position ?? SETUP);
  useRunHeader(titleOf(run.number, step, count), id, 'RunTable');
  useEffect(() => {
    if (hasEnded) navigation.popTo('Run', {id});
  }, [hasEnded, navigation, id]);

  const reading = readRun(run);
  const form = {run, reading, edit};
  const goTo = (next: number): void => {
    page.reset();
    setStep(next);
    if (next !== SETUP) edit({type: 'goTo', position: next});
  };
  const showProblem = ({cell, field}: CellProblem): void => {
    const place = stepOf(cell, count);
    if (place === undefined) return navigation.replace('RunTable', {id, part: 'weights'});
    if (place !== step) goTo(place);
    page.focus(field);
  };
  const problems = [...reading.problems.values()];

  if (step === SETUP) {
    const problem = problems.find(({cell}) => stepOf(cell, count) === SETUP);
    const footer = (
      <>
        <UnstoredNotice keeper={keeper} />
        <SaveBar
          label={run.position === undefined ? 'Start run' : 'Continue'}
          problem={problem}
          busy={false}
          onSave={() => goTo(run.position ?? 0)}
          onShowProblem={field => page.focus(field)}
        />
      </>
    );
    return (
      <Page controller={page} footer={footer}>
        <SetupStep {...form} onOpenRun={other => navigation.setParams({id: other})} />
        <Panel>
          <Button
            icon="table"
            label="Type up a paper sheet"
            onPress={() => navigation.replace('RunTable', {id})}
          />
        </Panel>
      </Page>
    );
  }

  if (step >= count) {
    const footer = (
      <>
        <UnstoredNotice keeper={keeper} />
        <ConcludeBar {...{keeper, run, reading}} onShowProblem={showProblem} />
      </>
    );
    return (
      <Page controller={page} footer={footer}>
        <AfterPanel {...form}>
          <VerdictAhead reading={reading} />
          <Button
            icon="previous"
            label="Previous"
            onPress={() => goTo(Math.max(reading.sampledCount - 1, 0))}
          />
        </AfterPanel>
      </Page>
    );
  }

  const elsewhere = problems.find(({cell}) => cell.position !== step);
  const footer = (
    <>
      <UnstoredNotice keeper={keeper} />
      {elsewhere && (
        <Link icon="warning" label={elsewhere.reason} onPress={() => showProblem(elsewhere)} />
      )}
      <ButtonRow>
        <Button grow repeats label="Previous" onPress={() => goTo(step - 1)} />
        <Button grow repeats kind="primary" label="Next" onPress={() => goTo(step + 1)} />
      </ButtonRow>
    </>
  );
  return (
    <Page controller={page} footer={footer}>
      <PointStep key={step} {...form} position={step} onEndEarly={() => goTo(count)} />
    </Page>
  );
}
