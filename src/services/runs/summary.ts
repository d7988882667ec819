import type {RunInput, RunResults, Size} from '../sampling';
import {countFailed} from './checks';
import type {Run} from './run';
import type {Verdict} from './verdict';

/** Raise it with any change to what `runSummaryOf` gives, so that stored summaries are made again. */
export const RUN_SUMMARY_VERSION = 3;

export type RunSummaryFigures = Pick<
  RunResults,
  | 'sampleNormalDryM3'
  | 'moisturePct'
  | 'moistureFrom'
  | 'normalDryFlowM3h'
  | 'concentrationMgM3'
  | 'atReferenceO2MgM3'
  | 'massFlowKgH'
> & {
  verdict: Verdict;
  wholePct?: number;
  /** Nothing is missing, whatever the verdict. */
  isComplete: boolean;
  failedChecks: number;
  o2RefPct?: number;
  /** Only one of the filter and the rinse is weighed. */
  isDustPartial: boolean;
  /** What it was worked out with, to be held against its calculation. */
  basis: Pick<RunInput, 'coefficientKp' | 'staticHPa' | 'molarMass'> & {size: Size};
};

/** What lists know without opening a run. Typing leaves it as it is, so a keystroke writes no index. */
export type RunSummary = Pick<
  Run,
  'id' | 'calculationId' | 'calculationName' | 'number' | 'createdAt' | 'hasUnappliedEntries'
> & {
  /** When the run was begun, finished or last mended. */
  updatedAt: string;
  /** Absent until the run is finished. */
  outcome?: RunSummaryFigures;
};

export function runSummaryOf(run: Run): RunSummary {
  const {id, calculationId, calculationName, number, createdAt, updatedAt, hasUnappliedEntries} =
    run;
  const named = {
    id,
    calculationId,
    calculationName,
    number,
    createdAt,
    updatedAt,
    hasUnappliedEntries,
  };
  if (!run.outcome) return named;
  const {judgement, results, checks, input, values} = run.outcome;
  const {section: size, coefficientKp, staticHPa, molarMass} = input;
  const outcome = {
    verdict: judgement.verdict,
    wholePct: judgement.wholePct,
    isComplete: judgement.gaps.length === 0,
    failedChecks: countFailed(checks),
    sampleNormalDryM3: results.sampleNormalDryM3,
    moisturePct: results.moisturePct,
    moistureFrom: results.moistureFrom,
    normalDryFlowM3h: results.normalDryFlowM3h,
    concentrationMgM3: results.concentrationMgM3,
    atReferenceO2MgM3: results.atReferenceO2MgM3,
    massFlowKgH: results.massFlowKgH,
    o2RefPct: input.o2RefPct,
    isDustPartial: (values.whole.filterMg === undefined) !== (values.whole.rinseMg === undefined),
    basis: {size, coefficientKp, staticHPa, molarMass},
  };
  return {...named, outcome};
}

/** Not finished, or with entries that are not in its results yet. */
export function isOpenRun({outcome, hasUnappliedEntries}: RunSummary): boolean {
  return !outcome || hasUnappliedEntries === true;
}

/** In the order of their numbers. */
export function runsOf(summaries: readonly RunSummary[], calculationId: string): RunSummary[] {
  return summaries
    .filter(summary => summary.calculationId === calculationId)
    .sort((a, b) => a.number - b.number);
}
