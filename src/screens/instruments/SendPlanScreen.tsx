import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {Figure} from '../../components/base/Figure';
import {Frame} from '../../components/base/Page';
import {Cautions} from '../../components/check/ResultFigures';
import {StatusBadge} from '../../components/check/StatusBadge';
import type {StackProps} from '../../navigation/routes';
import {planCommand} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';
import {newPlanId, pointsToSend} from '../../services/instruments/planOrigin';
import {savedAssessment} from '../../services/calculation/outcome';
import type {Calculation} from '../../services/calculation/calculation';
import {describeNozzle} from '../../services/library/items';
import {chosenNozzle} from '../../services/calculation/results';
import {describeGrid} from '../../services/sampling';
import {CalculationList} from '../shared/CalculationList';
import {MissingRecord} from '../shared/MissingRecord';
import {useServices} from '../shared/services';
import {useStoredRecord} from '../shared/useStoredRecord';
import {CommandNotice} from './CommandNotice';
import {LinkNotice} from './LinkNotice';
import {useDialogCommand} from './useDialogCommand';

type DialogProps = {
  calculation: Calculation;
  connection: Connection;
  onSent: () => void;
  onClose: () => void;
};

function SendDialog({calculation, connection, onSent, onClose}: DialogProps): ReactElement {
  const {canSend} = useDialogCommand(connection, 'plan');
  const assessment = savedAssessment(calculation);
  const {section, plan, verdict} = assessment;
  const results = calculation.outcome.results;
  const nozzle = chosenNozzle(results);
  const send = async (): Promise<void> => {
    if (!nozzle) return;
    const id = newPlanId(calculation);
    const command = planCommand(nozzle.diameterMm, pointsToSend(calculation), id);
    if (await connection.commands.send(command)) onSent();
  };
  return (
    <Dialog
      title={`Send “${calculation.name}”?`}
      onClose={onClose}
      actions={[{kind: 'primary', label: 'Send', disabled: !canSend || !nozzle, onPress: send}]}
    >
      <StatusBadge verdict={verdict} />
      <Figure label="Plan" value={describeGrid(section.shape, plan)} />
      <Figure
        label="Nozzle"
        value={nozzle ? describeNozzle(nozzle) : 'None, so it cannot be sent yet'}
      />
      <Cautions results={results} />
      <LinkNotice of={connection} />
      <CommandNotice of={connection.commands} subject="plan" />
    </Dialog>
  );
}

function PickedDialog({
  id,
  ...props
}: Omit<DialogProps, 'calculation'> & {id: string}): ReactElement | null {
  const reading = useStoredRecord(useServices().database.calculations, id);
  if (reading.kind === 'loading') return null;
  if (reading.kind === 'whole') return <SendDialog calculation={reading.record} {...props} />;
  return (
    <Dialog title="It cannot be sent" actions={[]} closeLabel="Close" onClose={props.onClose}>
      <MissingRecord noun="calculation" reading={reading} />
    </Dialog>
  );
}

export function SendPlanScreen({navigation, route}: StackProps<'SendPlan'>): ReactElement {
  const {fleet} = useServices();
  const [picked, pick] = useState<string>();
  return (
    <Frame>
      <CalculationList
        whenEmpty="Save one under Calculate, then send it from here."
        onPress={pick}
      />
      {picked && (
        <PickedDialog
          id={picked}
          connection={fleet.connection(route.params.id)}
          onSent={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => pick(undefined)}
        />
      )}
    </Frame>
  );
}
