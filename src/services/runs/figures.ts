import {describeFigure} from '../calculation/figures';
import {ratioDecimals} from '../sampling';
import {figure} from '../text/numbers';
import {gasAndPitotOf} from './copiedValues';
import type {RunOutcome} from './outcome';
import type {FinishedRun} from './run';

export const NOT_ENTERED = 'not entered';

export const RUN_FIGURES = {
  wholePct: {label: 'Whole-run ratio', unit: '%', decimals: 1},
  sampleNormalDryM3: {label: 'Sampled volume, normal dry', unit: 'm³', decimals: 4},
  velocityMs: {label: 'Mean velocity', unit: 'm/s', decimals: 2},
  normalDryFlowM3h: {label: 'Flow, normal dry', unit: 'm³/h', decimals: 0},
  moisturePct: {label: 'Moisture', unit: '% vol', decimals: 2},
  concentrationMgM3: {label: 'Dust, normal dry', unit: 'mg/m³', decimals: 2},
  atReferenceO2MgM3: {label: 'Dust at reference O₂', unit: 'mg/m³', decimals: 2},
  massFlowKgH: {label: 'Dust mass flow', unit: 'kg/h', decimals: 3},
};
export type RunFigureId = keyof typeof RUN_FIGURES;

const DUST_IDS: RunFigureId[] = ['concentrationMgM3', 'atReferenceO2MgM3', 'massFlowKgH'];
const MOST_DECIMALS = 8;

/** A clean stack's dust keeps three digits, so that a small figure never reads as zero. */
export function decimalsOf(id: RunFigureId, value: number): number {
  if (id === 'wholePct') return ratioDecimals(value);
  const {decimals} = RUN_FIGURES[id];
  if (value === 0 || !DUST_IDS.includes(id)) return decimals;
  const forThreeDigits = 2 - Math.floor(Math.log10(Math.abs(value)));
  return Math.min(Math.max(decimals, forThreeDigits), MOST_DECIMALS);
}

export function roundedFigure(id: RunFigureId, value: number): number {
  return Number(value.toFixed(decimalsOf(id, value)));
}

export function describeRunFigure(id: RunFigureId, value: number): string {
  return describeFigure({...RUN_FIGURES[id], value, decimals: decimalsOf(id, value)});
}

/** `value` is a number, or the words that stand in its place. */
export type RunFigure = {id: RunFigureId; value: number | string; note?: string};

const NOT_WORKED_OUT = 'not worked out';

function moistureFigure({input, results}: RunOutcome): RunFigure {
  const assumed = `${figure(input.moisturePct ?? 0)} %`;
  const id = 'moisturePct';
  if (results.moistureFrom === 'assumed') {
    const value = input.waterG === undefined ? NOT_ENTERED : NOT_WORKED_OUT;
    return {id, value, note: `${assumed} is assumed.`};
  }
  const source =
    results.moistureFrom === 'water'
      ? 'From the water collected.'
      : 'Cut to saturation: more water was collected than the gas can hold as vapour.';
  return {id, value: results.moisturePct, note: `${source} It replaces the assumed ${assumed}.`};
}

function referenceFigure({input: {o2Pct, o2RefPct}, results}: RunOutcome): RunFigure {
  const id = 'atReferenceO2MgM3';
  if (o2RefPct === undefined) return {id, value: NOT_ENTERED, note: 'It needs a reference O₂.'};
  if (o2Pct === undefined) return {id, value: NOT_ENTERED, note: 'It needs the measured O₂.'};
  return {
    id,
    value: results.atReferenceO2MgM3 ?? NOT_WORKED_OUT,
    note: `At ${figure(o2RefPct)} % O₂, from ${figure(o2Pct)} % measured.`,
  };
}

function dustFigures(outcome: RunOutcome): RunFigure[] {
  const {input, results, values} = outcome;
  const id = 'concentrationMgM3';
  if (input.dustMg === undefined) return [{id, value: NOT_ENTERED}];
  if (results.concentrationMgM3 === undefined) return [{id, value: NOT_WORKED_OUT}];
  const note =
    values.whole.rinseMg === undefined
      ? `Filter only: the rinse is ${NOT_ENTERED}.`
      : values.whole.filterMg === undefined
        ? `Rinse only: the filter is ${NOT_ENTERED}.`
        : undefined;
  return [
    {id, value: results.concentrationMgM3, note},
    referenceFigure(outcome),
    {id: 'massFlowKgH', value: results.massFlowKgH ?? NOT_WORKED_OUT},
  ];
}

/** A finished run's results, as they are shown and exported. */
export function runFiguresOf(outcome: RunOutcome): RunFigure[] {
  const {spans, sampleNormalDryM3, velocityMs, normalDryFlowM3h} = outcome.results;
  return [
    {id: 'sampleNormalDryM3', value: spans.length > 0 ? sampleNormalDryM3 : NOT_WORKED_OUT},
    {id: 'velocityMs', value: velocityMs ?? NOT_WORKED_OUT},
    {id: 'normalDryFlowM3h', value: normalDryFlowM3h ?? NOT_WORKED_OUT},
    moistureFigure(outcome),
    ...dustFigures(outcome),
  ];
}

export const UNAPPLIED_NOTE =
  'Entries were changed after these figures were worked out, and are not in them yet.';

/** What has to be read with the figures. */
export function runCautionsOf(run: FinishedRun): string[] {
  const {plan, outcome} = run;
  const gas = gasAndPitotOf(run, outcome.values.whole);
  const {input, results} = outcome;
  const metered = (results.spans.at(-1)?.last ?? -1) + 1;
  const read = input.points.filter(point => point.deltaPPa !== undefined).length;
  const hasWeights = input.waterG !== undefined || input.dustMg !== undefined;
  return [
    metered > 0 &&
      metered < input.points.length &&
      `The volume ends at the meter reading of point ${metered}, so it is too small${hasWeights ? ', and figures from the weights are too high' : ''}.`,
    read > 0 &&
      read < plan.points.length &&
      `The velocity and the flow are from ${read} of ${plan.points.length} points.`,
    (input.waterG ?? 0) < 0 && 'The water weighed less than nothing, and counts as none.',
    (input.dustMg ?? 0) < 0 && 'The dust weighed less than nothing, so its figures are negative.',
    gas.molarMassFrom === 'air' && `Molar mass ${figure(gas.molarMass)} g/mol, air assumed.`,
  ].filter(caution => caution !== false);
}
