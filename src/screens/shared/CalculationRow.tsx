import type {ReactElement} from 'react';
import {Row} from '../../components/base/Row';
import {StatusBadge} from '../../components/check/StatusBadge';
import type {Calculation} from '../../services/calculation/calculation';
import {describeDuct} from '../../services/library/duct';
import {dateTime} from '../../services/text/dates';

type Props = {calculation: Calculation; onPress: (calculation: Calculation) => void};

export function CalculationRow({calculation, onPress}: Props): ReactElement {
  const {name, section, duct, createdAt} = calculation;
  const {verdict} = calculation.outcome;
  return (
    <Row
      title={name}
      detail={`${describeDuct(section, duct)} · ${dateTime(createdAt)}`}
      onPress={() => onPress(calculation)}
    >
      <StatusBadge verdict={verdict} />
    </Row>
  );
}
