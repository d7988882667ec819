import {memo, type ReactElement} from 'react';
import {Row} from '../../components/base/Row';
import {StatusBadge} from '../../components/check/StatusBadge';
import {assess} from '../../services/records/assessment';
import type {Calculation} from '../../services/records/calculation';
import {describeDuct} from '../../services/records/duct';
import {dateTime} from '../../services/text/dates';

type Props = {calculation: Calculation; onPress: (calculation: Calculation) => void};

export const CalculationRow = memo(function CalculationRow({
  calculation,
  onPress,
}: Props): ReactElement {
  const {name, section, duct, createdAt} = calculation;
  const {verdict} = assess(calculation);
  return (
    <Row
      title={name}
      detail={`${describeDuct(section, duct)} · ${dateTime(createdAt)}`}
      onPress={() => onPress(calculation)}
    >
      <StatusBadge verdict={verdict} />
    </Row>
  );
});
