import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Link} from '../../components/base/Link';
import {Notice} from '../../components/base/Notice';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {Facts} from '../../components/record/Facts';
import {History} from '../../components/record/History';
import {RunChecks} from '../../components/runs/RunChecks';
import {RunResults, RunTables} from '../../components/runs/RunResults';
import {RunVerdict} from '../../components/runs/RunVerdict';
import {ImportedMark} from '../../components/record/ImportedMark';
import {lastImportOf} from '../../services/calculation/history';
import type {StackProps} from '../../navigation/routes';
import {runParts} from '../../services/export/run';
import {withJobOf} from '../../services/runs/againstCalculation';
import {WEIGHT_FIELDS} from '../../services/runs/entries';
import {RUN_TERMS} from '../../services/runs/facts';
import {UNAPPLIED_NOTE} from '../../services/runs/figures';
import {recalculated, runDifferencesToday} from '../../services/runs/recalculation';
import {isFinished, type FinishedRun} from '../../services/runs/run';
import {ratedPointsOf, runInputFacts} from '../../services/runs/sheet';
import {deleteRun} from '../../services/runs/store';
import {dateTime} from '../../services/text/dates';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {DifferenceNotice} from '../shared/DifferenceNotice';
import {MissingRecord} from '../shared/MissingRecord';
import {useServices} from '../shared/services';
import {ShareDialog} from '../shared/ShareDialog';
import {useStoredRecord} from '../shared/useStoredRecord';
import {useTopAfterChange} from '../shared/useTopAfterChange';

/** A finished run. One that is not finished is handed on to where it stopped. */
export function RunScreen({navigation, route}: StackProps<'Run'>): ReactElement | null {
  const {id} = route.params;
  // The table of entries opens over this screen, and stores the run at every keystroke.
  const isCovered = !useIsFocused();
  const reading = useStoredRecord(useServices().database.runs, id, isCovered);
  const run = reading.kind === 'whole' ? reading.record : undefined;
  useEffect(() => {
    if (run && !isFinished(run)) navigation.replace('RunPoint', {id});
  }, [navigation, run, id]);
  if (reading.kind === 'loading') return null;
  if (reading.kind === 'whole')
    return run && isFinished(run) ? <Finished key={id} {...{navigation, run}} /> : null;
  return (
    <Page>
      <Panel>
        <MissingRecord noun="run" reading={reading} />
      </Panel>
    </Page>
  );
}

type Props = Pick<StackProps<'Run'>, 'navigation'> & {run: FinishedRun};

/** Shows the stored outcome. Nothing here is worked out again, except to say that it would differ. */
function Finished({navigation, run: stored}: Props): ReactElement {
  const {database} = useServices();
  const calculation = useStoredRecord(database.calculations, stored.calculationId);
  const page = useTopAfterChange(stored.updatedAt);
  const [dialog, setDialog] = useState<'share' | 'delete'>();
  const run = calculation.kind === 'whole' ? withJobOf(stored, calculation.record) : stored;
  const {id, number, calculationName, createdAt, outcome} = run;
  const close = (): void => setDialog(undefined);
  const mend = (): void => navigation.navigate('RunTable', {id});
  const isWeighed = WEIGHT_FIELDS.some(
    field => field !== 'o2RefPct' && outcome.values.whole[field] !== undefined,
  );
  const footer = (
    <ButtonRow>
      <Button
        grow
        kind={isWeighed ? undefined : 'primary'}
        label={isWeighed ? 'Edit weights' : 'Add weights'}
        onPress={() => navigation.navigate('RunTable', {id, part: 'weights'})}
      />
      <Button
        grow
        kind={isWeighed ? 'primary' : undefined}
        label="Share"
        onPress={() => setDialog('share')}
      />
    </ButtonRow>
  );
  return (
    <Page controller={page} footer={footer}>
      <Panel title={`Run ${number} · ${calculationName}`}>
        <ImportedMark at={lastImportOf(run.history)?.at} />
        {run.hasUnappliedEntries && (
          <Notice tone="caution" text={UNAPPLIED_NOTE}>
            <Button label="Open the entries" onPress={mend} />
          </Notice>
        )}
        <RunVerdict
          judgement={outcome.judgement}
          checks={outcome.checks}
          points={ratedPointsOf(run)}
        />
        <Text face="small" tone="muted">{`Typed in · ${dateTime(createdAt)}`}</Text>
        <Link
          icon="next"
          label="Open the calculation"
          onPress={() => navigation.popTo('Result', {id: run.calculationId})}
        />
        <DifferenceNotice
          differences={runDifferencesToday(run)}
          terms={RUN_TERMS}
          savedVersion={outcome.version}
          onRecalculate={signature =>
            database.runs.replace(id, latest => recalculated(latest, signature))
          }
        />
      </Panel>
      <RunChecks checks={outcome.checks} />
      <RunResults run={run} />
      <RunTables outcome={outcome} />
      <Panel title="Inputs" testID="inputs">
        <Facts facts={runInputFacts(run)} terms={RUN_TERMS} />
      </Panel>
      <History id={id} history={run.history} terms={RUN_TERMS} />
      <Panel>
        <ButtonRow>
          <Button grow label="Mend entries" onPress={mend} />
          <Button grow kind="danger" label="Delete" onPress={() => setDialog('delete')} />
        </ButtonRow>
      </Panel>
      {dialog === 'share' && (
        <ShareDialog
          kind={`run-${number}`}
          name={calculationName}
          date={createdAt}
          loadDocument={async () => () => runParts(run)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={`Delete run ${number}?`}
          text="Its readings and its history cannot be restored. The calculation and its other runs stay."
          label="Delete"
          lead="Not deleted."
          onConfirm={() => deleteRun(database, run).then(() => navigation.goBack())}
          onClose={close}
        />
      )}
    </Page>
  );
}
