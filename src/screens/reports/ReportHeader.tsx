import type {ReactElement} from 'react';
import {Figure, FigureGrid} from '../../components/base/Figure';
import {Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {PlanOriginFigure} from '../shared/PlanOriginFigure';
import {ImportedMark} from '../../components/record/ImportedMark';
import {RunChecks} from '../../components/runs/RunChecks';
import {RunVerdict} from '../../components/runs/RunVerdict';
import {describeSerialAndFirmware} from '../../services/instruments/instrument';
import {modelOf} from '../../services/instruments/models';
import type {Identity} from '../../services/instruments/messages';
import type {PlanOrigin} from '../../services/instruments/planOrigin';
import type {StoredReport} from '../../services/reports/file';
import {titleOf} from '../../services/reports/report';
import {samplingTimeS} from '../../services/reports/sheet';
import {checksOf, gapsOf, ratedPoints, verify} from '../../services/reports/verification';
import {describeGap, describeRatio} from '../../services/runs/verdictWords';
import {dateTime, duration} from '../../services/text/dates';
import {figure, mm} from '../../services/text/numbers';
import {InstrumentBadges, InstrumentMarks} from '../shared/InstrumentMarks';

type Props = {
  instrument: Identity;
  content: StoredReport;
  origin?: PlanOrigin;
  importedAt?: string;
};

export function ReportHeader({instrument, content, origin, importedAt}: Props): ReactElement {
  const {name, isokinetic} = modelOf(instrument);
  const verification = isokinetic ? verify(content) : undefined;
  const checks = checksOf(content);
  const gapsWithoutVerdict = verification ? [] : gapsOf(content);
  return (
    <>
      <Panel title={titleOf(content)}>
        {verification ? (
          <RunVerdict judgement={verification} checks={checks} points={ratedPoints(content)}>
            <InstrumentBadges of={instrument} />
          </RunVerdict>
        ) : (
          <InstrumentMarks of={instrument} />
        )}
        {gapsWithoutVerdict.length > 0 && (
          <Notice tone="caution" text={gapsWithoutVerdict.map(describeGap).join(' ')} />
        )}
        <Text face="small" tone="muted">
          {`${name}\n${describeSerialAndFirmware(instrument)}\n${dateTime(content.startedAt)} to ${dateTime(content.endedAt)}`}
        </Text>
        <ImportedMark at={importedAt} />
        <FigureGrid>
          {verification?.meanPct !== undefined && (
            <Figure label="Mean of the ratios" value={describeRatio(verification.meanPct)} />
          )}
          <Figure label="Sampling time" value={duration(samplingTimeS(content))} />
          <Figure label="Points" value={figure(content.points.length)} />
          {content.nozzleMm !== undefined && <Figure label="Nozzle" value={mm(content.nozzleMm)} />}
        </FigureGrid>
        {origin && <PlanOriginFigure origin={origin} />}
      </Panel>
      {verification && <RunChecks checks={checks} />}
    </>
  );
}
