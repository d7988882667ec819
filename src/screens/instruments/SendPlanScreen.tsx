import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {EmptyState} from '../../components/base/EmptyState';
import {Figure} from '../../components/base/Figure';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import {Cautions} from '../../components/check/ResultFigures';
import {StatusBadge} from '../../components/check/StatusBadge';
import type {StackProps} from '../../navigation/routes';
import {planCommand} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';
import {savedAssessment} from '../../services/calculation/outcome';
import type {Calculation} from '../../services/calculation/calculation';
import {describeNozzle} from '../../services/library/items';
import {chosenNozzle} from '../../services/calculation/results';
import {describeGrid} from '../../services/sampling';
import {CalculationRow} from '../shared/CalculationRow';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';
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
    if (nozzle && (await connection.commands.send(planCommand(nozzle.diameterMm, plan.points))))
      onSent();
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

export function SendPlanScreen({navigation, route}: StackProps<'SendPlan'>): ReactElement {
  const {fleet, database} = useServices();
  const [picked, pick] = useState<Calculation>();
  return (
    <Frame>
      <List
        data={useRecords(database.calculations)}
        renderItem={({item}) => <CalculationRow calculation={item} onPress={pick} />}
        ListEmptyComponent={
          <EmptyState
            icon="calculate"
            title="No calculations yet"
            text="Save one under Calculate, then send it from here."
          />
        }
      />
      {picked && (
        <SendDialog
          calculation={picked}
          connection={fleet.connection(route.params.id)}
          onSent={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => pick(undefined)}
        />
      )}
    </Frame>
  );
}
