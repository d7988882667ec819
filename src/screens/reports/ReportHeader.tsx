import type {ReactElement} from 'react';
import {Figure, FigureGrid} from '../../components/base/Figure';
import {Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {VerdictBadge} from '../../components/instruments/badges';
import {describeUnit} from '../../services/instruments/instrument';
import {modelOf} from '../../services/instruments/models';
import type {Identity, ReportContent} from '../../services/instruments/values';
import {titleOf} from '../../services/reports/report';
import {samplingTimeS} from '../../services/reports/sheet';
import {shortfallOf, verify} from '../../services/reports/verification';
import {ratioDecimals} from '../../services/sampling';
import {dateTime, duration} from '../../services/text/dates';
import {figure, mm} from '../../services/text/numbers';
import {InstrumentMarks} from '../shared/InstrumentMarks';

export function ReportHeader({
  instrument,
  content,
}: {
  instrument: Identity;
  content: ReportContent;
}): ReactElement {
  const {name, isokinetic} = modelOf(instrument);
  const {verdict, reason, meanPct} = isokinetic ? verify(content.points) : {};
  const shortfall = shortfallOf(content);
  return (
    <Panel title={titleOf(content)}>
      <InstrumentMarks of={instrument}>
        {verdict && <VerdictBadge verdict={verdict} />}
      </InstrumentMarks>
      {reason !== undefined && <Text>{reason}</Text>}
      {shortfall !== undefined && <Notice tone="caution" text={shortfall} />}
      <Text face="small" tone="muted">
        {`${name}\n${describeUnit(instrument)}\n${dateTime(content.startedAt)} to ${dateTime(content.endedAt)}`}
      </Text>
      <FigureGrid>
        {meanPct !== undefined && (
          <Figure
            label="Mean of the ratios"
            value={`${figure(meanPct, ratioDecimals(meanPct))} %`}
          />
        )}
        <Figure label="Sampling time" value={duration(samplingTimeS(content))} />
        <Figure label="Points" value={figure(content.points.length)} />
        {content.nozzleMm !== undefined && <Figure label="Nozzle" value={mm(content.nozzleMm)} />}
      </FigureGrid>
    </Panel>
  );
}
