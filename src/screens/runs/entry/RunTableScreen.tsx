import {useEffect, type ReactElement} from 'react';
import {Page, usePageController} from '../../../components/base/Page';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import type {StackProps} from '../../../navigation/routes';
import {readRun} from '../../../services/runs/readRun';
import {isFinished, type Run} from '../../../services/runs/run';
import type {RunKeeper} from '../../../services/runs/keeper';
import {useServices} from '../../shared/services';
import {ConcludeBar} from './ConcludeBar';
import {PointTable} from './PointTable';
import {runSignature} from './signature';
import {UnstoredNotice} from './UnstoredNotice';
import {useRunHeader} from './useRunHeader';
import {VerdictAhead} from './VerdictAhead';
import {AfterPanel, BeforePanel, CopiedPanel, WeightsPanel} from './WholeRunPanels';
import {WithKeeper} from './WithKeeper';

export function RunTableScreen({navigation, route}: StackProps<'RunTable'>): ReactElement {
  const {id, part} = route.params;
  return (
    <WithKeeper id={id}>
      {(keeper, run) => <RunTable key={run.id} {...{keeper, run, part, navigation}} />}
    </WithKeeper>
  );
}

/** Leaving a finished run's table ends the sitting, as Save does. */
function useApplyOnLeaving(keeper: RunKeeper): void {
  const {database} = useServices();
  useEffect(
    () => () => {
      // Entries that are not applied stay stored, and Home offers them.
      if (keeper.state.getState().run?.hasUnappliedEntries)
        keeper.conclude(runSignature(database, keeper)).catch(() => undefined);
    },
    [database, keeper],
  );
}

type Props = Pick<StackProps<'RunTable'>, 'navigation'> & {
  keeper: RunKeeper;
  run: Run;
  part?: 'weights';
};

/** Every entry of a run, finished or not. */
function RunTable({keeper, run, part, navigation}: Props): ReactElement {
  const {id, number, calculationName} = run;
  const hasEnded = isFinished(run);
  const page = usePageController();
  useRunHeader(`Run ${number}: table`, id, hasEnded ? undefined : 'RunPoint');
  useApplyOnLeaving(keeper);
  useEffect(() => {
    if (part) page.scrollToPart(part);
  }, [page, part]);

  const reading = readRun(run);
  const form = {run, reading, edit: keeper.edit};
  const footer = (
    <>
      <UnstoredNotice keeper={keeper} />
      <ConcludeBar
        {...{keeper, run, reading}}
        onShowProblem={({field}) => page.focus(field)}
        onConcluded={() => navigation.popTo('Run', {id})}
      />
    </>
  );
  return (
    <Page controller={page} footer={footer}>
      <Panel title={calculationName}>
        <Text face="small" tone="muted">
          {hasEnded
            ? 'This run is finished. What you change goes into its history, old → new.'
            : 'Each entry is stored as you type it.'}
        </Text>
      </Panel>
      <BeforePanel {...form} />
      <PointTable {...form} />
      <AfterPanel {...form}>
        <VerdictAhead reading={reading} />
      </AfterPanel>
      <WeightsPanel {...form} ref={view => page.registerPart('weights', view)} />
      <CopiedPanel {...form} />
    </Page>
  );
}
