import type {ReactElement} from 'react';
import {Figure, FigureGrid} from '../../components/base/Figure';
import {Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {VerdictBadge, WholeRunRatio} from '../../components/instruments/badges';
import {describeSerialAndFirmware} from '../../services/instruments/instrument';
import {modelOf} from '../../services/instruments/models';
import type {Identity} from '../../services/instruments/messages';
import type {StoredReport} from '../../services/reports/file';
import {titleOf} from '../../services/reports/report';
import {samplingTimeS} from '../../services/reports/sheet';
import {gapsOf, verify} from '../../services/reports/verification';
import {describeGap, describeJudgement, describeRatio} from '../../services/runs/verdictWords';
import {dateTime, duration} from '../../services/text/dates';
import {figure, mm} from '../../services/text/numbers';
import {InstrumentMarks} from '../shared/InstrumentMarks';

export function ReportHeader({
  instrument,
  content,
}: {
  instrument: Identity;
  content: StoredReport;
}): ReactElement {
  const {name, isokinetic} = modelOf(instrument);
  const verification = isokinetic ? verify(content) : undefined;
  const {verdict, wholePct, meanPct} = verification ?? {};
  const gapsWithoutVerdict = verification ? [] : gapsOf(content);
  return (
    <Panel title={titleOf(content)}>
      <InstrumentMarks of={instrument}>
        {verdict && <VerdictBadge verdict={verdict} />}
        {wholePct !== undefined && <WholeRunRatio ratioPct={wholePct} />}
      </InstrumentMarks>
      {verification && <Text>{describeJudgement(verification)}</Text>}
      {gapsWithoutVerdict.length > 0 && (
        <Notice tone="caution" text={gapsWithoutVerdict.map(describeGap).join(' ')} />
      )}
      <Text face="small" tone="muted">
        {`${name}\n${describeSerialAndFirmware(instrument)}\n${dateTime(content.startedAt)} to ${dateTime(content.endedAt)}`}
      </Text>
      <FigureGrid>
        {meanPct !== undefined && (
          <Figure label="Mean of the ratios" value={describeRatio(meanPct)} />
        )}
        <Figure label="Sampling time" value={duration(samplingTimeS(content))} />
        <Figure label="Points" value={figure(content.points.length)} />
        {content.nozzleMm !== undefined && <Figure label="Nozzle" value={mm(content.nozzleMm)} />}
      </FigureGrid>
    </Panel>
  );
}
