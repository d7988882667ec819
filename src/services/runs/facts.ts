import {CALCULATION_TERMS, type Terms} from '../calculation/factWords';
import {factsOf, type Fact} from '../calculation/history';
import {fieldLabel} from './entries';
import type {RunOutcome} from './outcome';
import {VERDICT_WORDS} from './verdictWords';

/** The results whose changes go into the history, to the decimals that are shown. */
const RESULTS = {
  wholePct: {label: 'Whole-run ratio', unit: '%', decimals: 1},
  sampleNormalDryM3: {label: 'Sampled volume, normal dry', unit: 'm³', decimals: 4},
  moisturePct: {label: 'Moisture', unit: '% vol', decimals: 2},
  normalDryFlowM3h: {label: 'Flow, normal dry', unit: 'm³/h', decimals: 0},
  concentrationMgM3: {label: 'Dust', unit: 'mg/m³', decimals: 2},
  atReferenceO2MgM3: {label: 'Dust at reference O₂', unit: 'mg/m³', decimals: 2},
  massFlowKgH: {label: 'Dust mass flow', unit: 'kg/h', decimals: 3},
};

/** The words for a run's facts and history. */
export const RUN_TERMS: Terms = {
  ...CALCULATION_TERMS,
  ...RESULTS,
  pointTempC: {label: fieldLabel('pointTempC'), unit: '°C'},
  verdict: {label: 'Verdict', words: VERDICT_WORDS},
};

/** Everything that was entered. */
export function entryFacts({values, nozzleLabel}: RunOutcome): Fact[] {
  return [
    ...factsOf({nozzle: nozzleLabel, ...values.whole}),
    ...values.points.flatMap((row, position) => factsOf(row, {point: position + 1})),
  ];
}

export function runResultFacts({results, judgement}: RunOutcome): Fact[] {
  const figures = {...results, wholePct: judgement.wholePct};
  const rounded = Object.entries(RESULTS).map(([field, {decimals}]) => {
    const value = figures[field as keyof typeof RESULTS];
    return [field, value === undefined ? undefined : Number(value.toFixed(decimals))];
  });
  return factsOf({verdict: judgement.verdict, ...Object.fromEntries(rounded)});
}
