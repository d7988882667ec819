import {CALCULATION_TERMS, type Terms} from '../calculation/factWords';
import {factsOf, type Fact} from '../calculation/history';
import {CHECK_OUTCOME_WORDS, CHECK_TITLES} from './checkWords';
import {copiedValuesOf} from './copiedValues';
import {fieldLabel} from './entries';
import {roundedFigure, RUN_FIGURES, type RunFigureId} from './figures';
import type {RunOutcome} from './outcome';
import type {Run} from './run';
import {VERDICT_WORDS} from './verdictWords';

/** The words for a run's facts and history. */
export const RUN_TERMS: Terms = {
  ...CALCULATION_TERMS,
  ...RUN_FIGURES,
  ...Object.fromEntries(
    Object.entries(CHECK_TITLES).map(([id, label]) => [id, {label, words: CHECK_OUTCOME_WORDS}]),
  ),
  runNumber: {label: 'Run number'},
  pointRatioPct: {label: 'Ratio at point', unit: '%'},
  pointTempC: {label: fieldLabel('pointTempC'), unit: '°C'},
  verdict: {label: 'Verdict', words: VERDICT_WORDS},
};

/** Everything that was entered or copied. */
export function entryFacts(run: Run, {values, nozzleLabel}: RunOutcome): Fact[] {
  return [
    ...factsOf({nozzle: nozzleLabel, ...values.whole, ...copiedValuesOf(run, values.whole)}),
    ...values.points.flatMap((row, position) => factsOf(row, {point: position + 1})),
  ];
}

/** The verdict, the figures to the decimals that are shown, and each check's outcome. */
export function runResultFacts({results, judgement, checks}: RunOutcome): Fact[] {
  const figures = {...results, wholePct: judgement.wholePct};
  const rounded = (Object.keys(RUN_FIGURES) as RunFigureId[]).map(id => {
    const value = figures[id];
    return [id, value === undefined ? undefined : roundedFigure(id, value)];
  });
  const outcomes = checks.map(({id, outcome}) => [id, outcome]);
  return factsOf({verdict: judgement.verdict, ...Object.fromEntries([...rounded, ...outcomes])});
}
