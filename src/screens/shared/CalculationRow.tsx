import type {ReactElement} from 'react';
import {Row} from '../../components/base/Row';
import {StatusBadge} from '../../components/check/StatusBadge';
import type {CalculationSummary} from '../../services/calculation/summary';
import {describeDuct} from '../../services/library/duct';
import {dateTime} from '../../services/text/dates';

type Props = {summary: CalculationSummary; onPress: (id: string) => void};

export function CalculationRow({summary, onPress}: Props): ReactElement {
  const {id, name, client, site, jobNumber, size, duct, createdAt, standing} = summary;
  const job = [client, site, jobNumber && `Job ${jobNumber}`].filter(Boolean).join(' · ');
  const what = `${describeDuct(size, duct)} · ${dateTime(createdAt)}`;
  return (
    <Row title={name} detail={job ? `${job}\n${what}` : what} onPress={() => onPress(id)}>
      <StatusBadge verdict={standing} />
    </Row>
  );
}
