import {mean} from '../sampling';
import {figure} from '../text/numbers';
import {numbered} from '../text/words';
import {NOT_ENTERED, RUN_FIGURES, type RunFigureId} from './figures';
import type {RunSummary, RunSummaryFigures} from './summary';

export type ComparedRun = RunSummary & {outcome: RunSummaryFigures};

const COMPARED = [
  'wholePct',
  'sampleNormalDryM3',
  'normalDryFlowM3h',
  'moisturePct',
  'concentrationMgM3',
  'atReferenceO2MgM3',
  'massFlowKgH',
] as const satisfies RunFigureId[];
type ComparedId = (typeof COMPARED)[number];

/** Shown even while no run has them, to say that the weights are still to come. */
const WEIGHED: readonly RunFigureId[] = ['moisturePct', 'concentrationMgM3'];

/** `values` has one for each finished run. */
export type ComparisonRow = {id: ComparedId; values: (number | undefined)[]; mean?: number};

export type Comparison = {
  finished: ComparedRun[];
  rows: ComparisonRow[];
  /** The numbers of the runs in the mean: those that lack nothing, whatever their verdict. */
  counted: number[];
  /** Of those, the ones that failed the verdict or a run check. */
  countedAlthoughFailed: number[];
  leftOut: number[];
  hasMean: boolean;
  /** Of the runs that have dust at a reference, without repeats. */
  referencesPct: number[];
};

/** An assumed moisture is no result of the run, and without a meter reading it has no volume. */
function valueOf({outcome}: ComparedRun, id: ComparedId): number | undefined {
  if (id === 'sampleNormalDryM3' && outcome[id] === 0) return undefined;
  return id === 'moisturePct' && outcome.moistureFrom === 'assumed' ? undefined : outcome[id];
}

function referencesOf(runs: readonly ComparedRun[]): number[] {
  const corrected = runs.filter(({outcome}) => outcome.atReferenceO2MgM3 !== undefined);
  return [...new Set(corrected.flatMap(({outcome}) => outcome.o2RefPct ?? []))];
}

const numbersOf = (runs: readonly RunSummary[]): number[] => runs.map(run => run.number);

/** Every mean is over the same runs, so a figure that one of them lacks has none. */
export function compareRuns(runs: readonly RunSummary[]): Comparison {
  const finished = runs.filter((run): run is ComparedRun => run.outcome !== undefined);
  const counted = finished.filter(({outcome}) => outcome.isComplete);
  const hasMean = finished.length > 1 && counted.length > 0;
  const meanOf = (id: ComparedId): number | undefined => {
    const values = counted.flatMap(run => valueOf(run, id) ?? []);
    const mixesReferences = id === 'atReferenceO2MgM3' && referencesOf(counted).length > 1;
    return hasMean && values.length === counted.length && !mixesReferences
      ? mean(values)
      : undefined;
  };
  return {
    finished,
    rows: COMPARED.map(id => ({
      id,
      values: finished.map(run => valueOf(run, id)),
      mean: meanOf(id),
    })).filter(({id, values}) => WEIGHED.includes(id) || values.some(each => each !== undefined)),
    counted: numbersOf(counted),
    countedAlthoughFailed: numbersOf(
      counted.filter(({outcome}) => outcome.verdict === 'fail' || outcome.failedChecks > 0),
    ),
    leftOut: numbersOf(runs.filter(({outcome}) => !outcome?.isComplete)),
    hasMean,
    referencesPct: referencesOf(finished),
  };
}

export function rowLabel(id: ComparedId, {referencesPct}: Comparison): string {
  const [only, other] = referencesPct;
  return id === 'atReferenceO2MgM3' && only !== undefined && other === undefined
    ? `Dust at ${figure(only)} % O₂`
    : RUN_FIGURES[id].label;
}

/** What stands in the place of a figure that a run lacks. */
export function describeBlank(id: ComparedId, run: ComparedRun | undefined): string {
  return WEIGHED.includes(id) && run?.outcome.sampleNormalDryM3 ? NOT_ENTERED : '–';
}

/** Says which runs the mean is of, and why a figure has none. */
export function describeMean(comparison: Comparison): string | undefined {
  const {finished, rows, counted, countedAlthoughFailed, leftOut, referencesPct} = comparison;
  if (finished.length < 2) return undefined;
  if (counted.length === 0) return 'No run is complete, so there is no mean.';
  const isPartlyKnown = ({id, values, mean: rowMean}: ComparisonRow): boolean =>
    rowMean === undefined && WEIGHED.includes(id) && values.some(each => each !== undefined);
  return [
    `The mean is of ${numbered('run', counted)}.`,
    countedAlthoughFailed.length > 0 &&
      `Included despite a failed verdict or check: ${numbered('run', countedAlthoughFailed)}.`,
    leftOut.length > 0 && `Left out as not complete: ${numbered('run', leftOut)}.`,
    rows.some(isPartlyKnown) && 'A figure has no mean while an included run lacks it.',
    referencesPct.length > 1 &&
      `The runs differ in their reference O₂: ${referencesPct.map(pct => `${figure(pct)} %`).join(' and ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describePartialDust({finished}: Comparison): string | undefined {
  const numbers = numbersOf(finished.filter(({outcome}) => outcome.isDustPartial));
  return numbers.length > 0
    ? `The dust of ${numbered('run', numbers)} lacks the filter’s weight or the rinse’s.`
    : undefined;
}
