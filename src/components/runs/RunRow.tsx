import type {ReactElement} from 'react';
import type {RunSummary} from '../../services/runs/summary';
import {dateTime} from '../../services/text/dates';
import {Badge, BadgeRow} from '../base/Badge';
import {Row} from '../base/Row';
import {VerdictBadge, WholeRunRatio} from '../instruments/badges';
import {FailedChecksBadge} from './RunVerdict';

type Props = {
  run: RunSummary;
  /** Among other calculations' runs and downloaded reports. */
  isAmongReports?: boolean;
  onOpen: (id: string) => void;
};

export function RunRow({run, isAmongReports, onOpen}: Props): ReactElement {
  const {id, number, calculationName, createdAt, outcome} = run;
  return (
    <Row
      title={isAmongReports ? `Run ${number} · ${calculationName}` : `Run ${number}`}
      detail={dateTime(createdAt)}
      onPress={() => onOpen(id)}
    >
      <BadgeRow>
        {outcome ? (
          <VerdictBadge verdict={outcome.verdict} />
        ) : (
          <Badge label="Not finished" tone="accent" icon="incomplete" />
        )}
        {outcome?.wholePct !== undefined && <WholeRunRatio ratioPct={outcome.wholePct} />}
        <FailedChecksBadge count={outcome?.failedChecks ?? 0} />
        {run.hasUnappliedEntries && (
          <Badge label="Changes not applied" tone="caution" icon="draft" />
        )}
        {isAmongReports && <Badge label="Typed in" tone="muted" icon="draft" />}
      </BadgeRow>
    </Row>
  );
}
