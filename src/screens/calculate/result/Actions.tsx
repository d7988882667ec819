import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {Dialog} from '../../../components/base/Dialog';
import {Panel} from '../../../components/base/Panel';
import type {Calculation} from '../../../services/calculation/calculation';
import {draftForNewVisit, draftOfExactCopy} from '../../../services/editor/copies';
import {draftOf, type Draft} from '../../../services/editor/draft';
import {hasMeasurements} from '../../../services/editor/measurements';
import {deleteCalculation} from '../../../services/runs/deleteCalculation';
import {ConfirmDialog} from '../../shared/ConfirmDialog';
import {useServices} from '../../shared/services';

type Props = {
  calculation: Calculation;
  runCount: number;
  onEdit: (opened: Draft) => void;
  onDeleted: () => void;
};

function runsGoing(count: number): string {
  if (count === 0) return '';
  const runs = count === 1 ? 'run is' : `${count} runs are`;
  return ` Its ${runs} deleted with it, also from Reports. Share first what you want to keep.`;
}

/** Edit, Duplicate and Delete. */
export function Actions({calculation, runCount, onEdit, onDeleted}: Props): ReactElement {
  const {database} = useServices();
  const {pitots, preferences} = database;
  const [asking, setAsking] = useState<'duplicate' | 'delete'>();
  const close = (): void => setAsking(undefined);
  const edit = (opened: Draft): void => {
    close();
    onEdit(opened);
  };
  const startNewVisit = (): void =>
    edit(draftForNewVisit(calculation, pitots.items, preferences.items[0]?.operator));
  const duplicate = (): void =>
    hasMeasurements(draftOf(calculation)) ? setAsking('duplicate') : startNewVisit();
  return (
    <Panel>
      <ButtonRow>
        <Button grow label="Edit" onPress={() => edit(draftOf(calculation))} />
        <Button grow label="Duplicate" onPress={duplicate} />
        <Button grow kind="danger" label="Delete" onPress={() => setAsking('delete')} />
      </ButtonRow>
      {asking === 'duplicate' && (
        <Dialog
          title="Duplicate as what?"
          text="A new visit keeps the duct and the plan, and starts without measurements. An exact copy keeps the readings, the verdict and the date. Runs are not copied."
          actions={[
            {kind: 'primary', label: 'New visit', onPress: startNewVisit},
            {label: 'Exact copy', onPress: () => edit(draftOfExactCopy(calculation))},
          ]}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          title="Delete this calculation?"
          text={`“${calculation.name}”, its readings and its history cannot be restored.${runsGoing(runCount)}`}
          label="Delete"
          lead="Not deleted."
          onClose={close}
          onConfirm={() => deleteCalculation(database, calculation.id).then(onDeleted)}
        />
      )}
    </Panel>
  );
}
