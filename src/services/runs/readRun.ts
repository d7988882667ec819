import {APP_VERSION} from '../calculation/version';
import {ownLabelOf} from '../library/items';
import {runResults, sizeOf, sum, type RunInput, type RunPoint, type RunResults} from '../sampling';
import {withoutNoise} from '../text/numbers';
import {runChecks} from './checks';
import {gasAndPitotOf} from './copiedValues';
import {cellId, COPIED_FIELDS, POINT_FIELDS} from './entries';
import type {RunOutcome} from './outcome';
import {readEntries, type ReadEntries} from './readEntries';
import type {Run} from './run';
import {judgeRun, type Gap, type Judgement} from './verdict';

export type RunFigures = {
  /** Every planned point, with each blank filled in from the run's value. */
  planned: readonly RunPoint[];
  /** Of the points sampled so far. */
  input: RunInput;
  results: RunResults;
};

/** There are figures once the set-up is complete. */
export type RunReading = ReadEntries & {figures?: RunFigures};

/** A point's figures must not rest on the run's value while its own is unreadable. */
const CONDITIONS_OF_A_POINT = POINT_FIELDS.filter(field => field !== 'meterL');

function figuresOf(
  run: Run,
  {values, problems, sampledCount}: ReadEntries,
): RunFigures | undefined {
  const {whole} = values;
  const {nozzleMm, minutesPerPoint, meterFactor, meterStartL, meterTempC, baroHPa, tempC} = whole;
  if (
    nozzleMm === undefined ||
    minutesPerPoint === undefined ||
    meterFactor === undefined ||
    meterStartL === undefined ||
    meterTempC === undefined ||
    baroHPa === undefined ||
    tempC === undefined ||
    problems.has('meterHPa') ||
    COPIED_FIELDS.some(field => problems.has(field))
  )
    return undefined;

  const isReadable = (position: number): boolean =>
    problems.size === 0 ||
    !CONDITIONS_OF_A_POINT.some(field => problems.has(cellId({field, position})));
  const planned = values.points.map((row, position) => ({
    deltaPPa: isReadable(position) ? row.deltaPPa : undefined,
    meterL: row.meterL ?? (position === sampledCount - 1 ? whole.meterEndL : undefined),
    tempC: row.pointTempC ?? tempC,
    meterTempC: row.meterTempC ?? meterTempC,
    meterHPa: row.meterHPa ?? whole.meterHPa ?? 0,
    minutes: row.minutes ?? minutesPerPoint,
  }));
  const {coefficientKp, staticHPa, molarMass, moisturePct, o2Pct} = gasAndPitotOf(run, whole);
  const dust = [whole.filterMg, whole.rinseMg].filter(mg => mg !== undefined);
  const input: RunInput = {
    ...{nozzleMm, meterFactor, meterStartL, baroHPa, staticHPa, molarMass, moisturePct},
    section: sizeOf(run.section),
    coefficientKp,
    waterG: whole.waterG,
    dustMg: dust.length > 0 ? withoutNoise(sum(dust)) : undefined,
    o2Pct: whole.measuredO2Pct ?? o2Pct,
    o2RefPct: whole.o2RefPct,
    points: planned.slice(0, sampledCount),
  };
  return {planned, input, results: runResults(input)};
}

/** What is wrong with a run's entries, and all that can be worked out from the rest. */
export function readRun(run: Run): RunReading {
  const read = readEntries(run);
  return {...read, figures: figuresOf(run, read)};
}

function gapsOf({planned, input: {points}}: RunFigures): Gap[] {
  if (points.length === 0) return [{id: 'no-points'}];
  const numbersWith = (deltaPPa: number | undefined): number[] =>
    points.flatMap((point, position) => (point.deltaPPa === deltaPPa ? position + 1 : []));
  const [blank, zero] = [numbersWith(undefined), numbersWith(0)];
  const gaps: (Gap | false)[] = [
    points.length < planned.length && {
      id: 'planned-points',
      done: points.length,
      planned: planned.length,
    },
    blank.length > 0 && {id: 'no-delta-p', points: blank},
    zero.length > 0 && {id: 'no-flow', points: zero},
    points.at(-1)?.meterL === undefined && {id: 'no-last-reading'},
  ];
  return gaps.filter(gap => gap !== false);
}

/** The verdict that the run has if it ends as it stands. */
export function judgementOf(figures: RunFigures): Judgement {
  const {points, isokineticPct} = figures.results;
  const hasLastReading = figures.input.points.at(-1)?.meterL !== undefined;
  return judgeRun({
    points: points.map((point, position) => ({index: position + 1, ratioPct: point.isokineticPct})),
    // Without the last reading, the ratio covers only part of the run.
    wholePct: hasLastReading ? isokineticPct : undefined,
    gaps: gapsOf(figures),
    finished: true,
  });
}

/** Works everything out with today's formulas. There is no outcome while any entry has a problem. */
export function runOutcomeOf(run: Run): RunOutcome | undefined {
  const {values, problems, figures} = readRun(run);
  if (!figures || problems.size > 0) return undefined;
  const {input, results} = figures;
  const {spans} = results;
  const meanFlowLmin = sum(spans.map(span => span.shownL)) / sum(spans.map(span => span.minutes));
  return {
    ...{version: APP_VERSION, values, input, results},
    nozzleLabel: run.nozzle?.diameterMm === input.nozzleMm ? ownLabelOf(run.nozzle) : undefined,
    judgement: judgementOf(figures),
    checks: runChecks({
      minutes: input.points.map(point => point.minutes),
      leakBeforeLmin: values.whole.leakBeforeLmin,
      leakAfterLmin: values.whole.leakAfterLmin,
      meanFlowLmin: spans.length > 0 ? meanFlowLmin : undefined,
    }),
  };
}
