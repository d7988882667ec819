import {isComplete, takenOf, type Readings} from '../en15259';
import {
  densityKgM3,
  describeGrid,
  ductFlow,
  expansion,
  idealNozzleMm,
  nearestNozzle,
  NORMAL,
  nozzleDeviationPct,
  nozzleFlowLmin,
  pointCount,
  type DuctFlow,
  type Gas,
} from '../sampling';
import {settle} from '../text/numbers';
import type {Assessment} from './assessment';
import type {Calculation, ConditionField, Conditions, FlowBasis, NozzleCopy} from './calculation';
import type {Nozzle} from './library';
import {QUANTITIES} from './quantities';

export type Sampling = Pick<Calculation, 'pitot' | 'conditions' | 'basis' | 'nozzle'>;

export type Sizing =
  | {kind: 'no-velocity'}
  /** The target flow could mean either, so both diameters are given and no nozzle is chosen. */
  | {kind: 'no-basis'; atDuctMm: number; normalDryMm: number}
  | {
      kind: 'sized';
      basis: FlowBasis;
      idealMm: number;
      chosen?: {nozzle: NozzleCopy; deviationPct: number; flowToSetLmin: number};
    };

export type Results = {
  densityKgM3?: number;
  flow?: DuctFlow;
  /** Why the flow and the nozzle are not final. */
  preliminary?: string;
  sizing?: Sizing;
  /** The inputs that are still needed, in words. */
  missing: string[];
};

const GAS_FIELDS = ['tempC', 'staticHPa', 'baroHPa', 'molarMass', 'moisturePct'] as const;

function isGas(conditions: Conditions): conditions is Conditions & Gas {
  return GAS_FIELDS.every(field => conditions[field] !== undefined);
}

/** The plan's own traverse once it is complete; until then the latest earlier one. Never both. */
function traverseInUse({
  plan,
  readings,
  earlier,
}: Assessment): {deltaPPa: Readings; preliminary?: string} | undefined {
  if (isComplete(plan, readings)) return {deltaPPa: readings};
  const [latest] = earlier;
  if (latest) {
    const taken = `${takenOf(latest.deltaPPa).length} read`;
    const preliminary = `from the earlier traverse of ${describeGrid(latest.shape, latest)} (${taken}), until this plan's readings are complete`;
    return {deltaPPa: latest.deltaPPa, preliminary};
  }
  const {length} = takenOf(readings);
  return length === 0
    ? undefined
    : {deltaPPa: readings, preliminary: `from ${length} of ${pointCount(plan)} readings`};
}

/** Litres in the duct for each litre of the target flow. */
function expansionOn(basis: FlowBasis, gas: Conditions & Gas): number | undefined {
  if (basis === 'duct') return 1;
  if (basis === 'normal-dry') return expansion(gas, NORMAL);
  return gas.meterTempC === undefined
    ? undefined
    : expansion(gas, {tempC: gas.meterTempC, pressureHPa: gas.baroHPa});
}

export function copyOfNozzle({id, label, diameterMm}: Nozzle): NozzleCopy {
  return {libraryId: id, label, diameterMm};
}

/** A picked nozzle stays. The app's choice stays too, for as long as the ideal diameter does. */
function nozzleFor(
  idealMm: number,
  kept: NozzleCopy | undefined,
  library: readonly Nozzle[],
): NozzleCopy | undefined {
  const nearestToMm = settle(idealMm);
  if (kept && (kept.nearestToMm ?? nearestToMm) === nearestToMm) return kept;
  const nearest = nearestNozzle(library, idealMm);
  return nearest && {...copyOfNozzle(nearest), nearestToMm};
}

function size(
  sampling: Sampling,
  gas: Conditions & Gas,
  velocityMs: number,
  library: readonly Nozzle[],
): Sizing | undefined {
  const {basis} = sampling;
  const {targetFlowLmin} = gas;
  if (velocityMs === 0) return {kind: 'no-velocity'};
  if (targetFlowLmin === undefined) return undefined;
  const idealAt = (factor: number): number => idealNozzleMm(targetFlowLmin * factor, velocityMs);
  if (!basis)
    return {kind: 'no-basis', atDuctMm: idealAt(1), normalDryMm: idealAt(expansion(gas, NORMAL))};

  const factor = expansionOn(basis, gas);
  if (factor === undefined) return undefined;
  const idealMm = idealAt(factor);
  const nozzle = nozzleFor(idealMm, sampling.nozzle, library);
  const chosen = nozzle && {
    nozzle,
    deviationPct: nozzleDeviationPct(nozzle.diameterMm, idealMm),
    flowToSetLmin: nozzleFlowLmin(nozzle.diameterMm, velocityMs) / factor,
  };
  return {kind: 'sized', basis, idealMm, chosen};
}

/** Whatever can be worked out so far. A saved calculation needs no library: it holds its nozzle. */
export function resultsOf(
  sampling: Sampling,
  assessment: Assessment,
  library: readonly Nozzle[] = [],
): Results {
  const {pitot, conditions, basis} = sampling;
  const traverse = traverseInUse(assessment);
  const needed: ConditionField[] = [...GAS_FIELDS, 'targetFlowLmin'];
  if (basis === 'meter-dry') needed.push('meterTempC');
  const missing = [
    ...(traverse ? [] : ['Δp readings']),
    ...(pitot ? [] : ['pitot']),
    ...needed
      .filter(field => conditions[field] === undefined)
      .map(field => QUANTITIES[field].label.toLowerCase().replace(/,.*/, '')),
    ...(basis ? [] : ['flow basis']),
  ];
  if (!isGas(conditions)) return {missing};
  if (!pitot || !traverse) return {densityKgM3: densityKgM3(conditions), missing};

  const {deltaPPa, preliminary} = traverse;
  const flow = ductFlow(assessment.section, {
    ...conditions,
    coefficientKp: pitot.coefficientKp,
    deltaPPa,
  });
  const sizing = size(sampling, conditions, flow.velocityMs, library);
  return {densityKgM3: flow.densityKgM3, flow, preliminary, sizing, missing};
}

/** The nozzle that the user picked, as opposed to one that the app chose. */
export function pickedNozzle({nozzle}: Pick<Sampling, 'nozzle'>): NozzleCopy | undefined {
  return nozzle?.nearestToMm === undefined ? nozzle : undefined;
}

export function chosenNozzle({sizing}: Results): NozzleCopy | undefined {
  return sizing?.kind === 'sized' ? sizing.chosen?.nozzle : undefined;
}
