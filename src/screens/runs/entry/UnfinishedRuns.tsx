import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button, ButtonRow} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {useFirstFew} from '../../../components/base/useFirstFew';
import type {TabProps} from '../../../navigation/routes';
import {deleteRun} from '../../../services/runs/store';
import type {RunSummary} from '../../../services/runs/summary';
import {dateTime} from '../../../services/text/dates';
import {ConfirmDialog} from '../../shared/ConfirmDialog';
import {useServices} from '../../shared/services';
import {StorageNotice} from '../../shared/StorageNotice';
import {UnstoredNotice} from './UnstoredNotice';

const FIRST_SHOWN = 3;

const nameOf = ({number, calculationName}: RunSummary): string =>
  `run ${number} of ${calculationName}`;

/** Runs that are not finished, or have entries that are not in their results yet. */
export function UnfinishedRuns({navigation}: TabProps): ReactElement {
  const {database, runKeepers} = useServices();
  const unstored = useStore(runKeepers.unstored);
  const open = useStore(database.runs.state, state => state.pinned);
  const {shown, more} = useFirstFew(open, 'unfinished runs', FIRST_SHOWN);
  const [doomed, setDoomed] = useState<RunSummary>();
  const offer = (run: RunSummary): ReactElement => (
    <Notice
      key={run.id}
      tone="caution"
      icon="draft"
      title={`${run.outcome ? 'Unsaved changes to' : 'Unfinished'} ${nameOf(run)}`}
      text={
        run.outcome
          ? 'They are kept, but are not in its results yet.'
          : `Started ${dateTime(run.createdAt)}`
      }
    >
      <ButtonRow>
        <Button
          grow
          label="Continue"
          name={`Continue ${nameOf(run)}`}
          onPress={() => navigation.navigate(run.outcome ? 'RunTable' : 'RunPoint', {id: run.id})}
        />
        {!run.outcome && (
          <Button
            kind="quiet"
            icon="delete"
            iconOnly
            label={`Discard ${nameOf(run)}`}
            onPress={() => setDoomed(run)}
          />
        )}
      </ButtonRow>
    </Notice>
  );
  return (
    <>
      <StorageNotice of={database.runs} />
      <StorageNotice of={database.runNumbers} />
      {shown.length + unstored.length > 0 && (
        <Panel>
          {unstored.map(keeper => (
            <UnstoredNotice key={keeper.id} keeper={keeper} />
          ))}
          {shown.map(offer)}
          {more}
        </Panel>
      )}
      {doomed && (
        <ConfirmDialog
          title="Discard the run?"
          text={`Everything entered in ${nameOf(doomed)} will be lost.`}
          label="Discard"
          lead="Not discarded."
          onConfirm={() => deleteRun(database, doomed).then(() => setDoomed(undefined))}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}
