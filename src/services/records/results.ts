import {
  densityKgM3,
  ductFlow,
  expansion,
  idealNozzleMm,
  nearestNozzle,
  NORMAL,
  nozzleDeviationPct,
  nozzleFlowLmin,
  type DuctFlow,
  type Gas,
} from '../sampling';
import type {Assessment} from './assessment';
import type {Calculation, ConditionField, Conditions, FlowBasis, NozzleCopy} from './calculation';
import type {Nozzle} from './library';
import {copyOfNozzle} from './libraryCopies';
import {
  countRead,
  isComplete,
  readingsOf,
  traverseGridOf,
  type Traverse,
  type TraverseGrid,
} from './traverse';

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

/** The traverse that the figures come from, while that is not the plan's own, complete. */
export type Preliminary = {read: number; grid: TraverseGrid; isEarlier: boolean};

export type MissingInput = ConditionField | 'readings' | 'pitot' | 'basis';

export type Results = {
  densityKgM3?: number;
  flow?: DuctFlow;
  preliminary?: Preliminary;
  sizing?: Sizing;
  missing: MissingInput[];
};

const GAS_FIELDS = ['tempC', 'staticHPa', 'baroHPa', 'molarMass', 'moisturePct'] as const;

function isGas(conditions: Conditions): conditions is Conditions & Gas {
  return GAS_FIELDS.every(field => conditions[field] !== undefined);
}

/** The plan's own traverse once it is complete or as full as any other; else the fullest. Never two. */
function traverseInUse({own, earlier}: Assessment): Traverse | undefined {
  if (own && isComplete(own)) return own;
  return earlier.reduce((best, each) => (countRead(each) > countRead(best) ? each : best), own);
}

function preliminaryOf(traverse: Traverse, isOwn: boolean): Preliminary | undefined {
  return isOwn && isComplete(traverse)
    ? undefined
    : {read: countRead(traverse), grid: traverseGridOf(traverse), isEarlier: !isOwn};
}

/** Litres in the duct for each litre of the target flow. */
function expansionOn(basis: FlowBasis, gas: Conditions & Gas): number | undefined {
  if (basis === 'duct') return 1;
  if (basis === 'normal-dry') return expansion(gas, NORMAL);
  return gas.meterTempC === undefined
    ? undefined
    : expansion(gas, {tempC: gas.meterTempC, pressureHPa: gas.baroHPa});
}

/** A picked nozzle stays. Given a library, the app's own choice is made again from it. */
function nozzleFor(
  idealMm: number,
  sampling: Sampling,
  library: readonly Nozzle[] | undefined,
): NozzleCopy | undefined {
  if (!library || pickedNozzle(sampling)) return sampling.nozzle;
  const nearest = nearestNozzle(library, idealMm);
  return nearest && {...copyOfNozzle(nearest), isNearest: true};
}

function size(
  sampling: Sampling,
  gas: Conditions & Gas,
  velocityMs: number,
  library: readonly Nozzle[] | undefined,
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
  const nozzle = nozzleFor(idealMm, sampling, library);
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
  library?: readonly Nozzle[],
): Results {
  const {pitot, conditions, basis} = sampling;
  const traverse = traverseInUse(assessment);
  const needed: ConditionField[] = [...GAS_FIELDS, 'targetFlowLmin'];
  if (basis === 'meter-dry') needed.push('meterTempC');
  const missing: MissingInput[] = [
    ...(traverse ? [] : (['readings'] as const)),
    ...(pitot ? [] : (['pitot'] as const)),
    ...needed.filter(field => conditions[field] === undefined),
    ...(basis ? [] : (['basis'] as const)),
  ];
  if (!isGas(conditions)) return {missing};
  if (!pitot || !traverse) return {densityKgM3: densityKgM3(conditions), missing};

  const preliminary = preliminaryOf(traverse, traverse === assessment.own);
  const flow = ductFlow(assessment.section, {
    ...conditions,
    coefficientKp: pitot.coefficientKp,
    deltaPPa: readingsOf(traverse),
  });
  const sizing = size(sampling, conditions, flow.velocityMs, library);
  return {densityKgM3: flow.densityKgM3, flow, preliminary, sizing, missing};
}

/** The nozzle that the user picked, or kept when it left the library. */
export function pickedNozzle({nozzle}: Pick<Sampling, 'nozzle'>): NozzleCopy | undefined {
  return nozzle?.isNearest && nozzle.libraryId !== undefined ? undefined : nozzle;
}

export function chosenNozzle({sizing}: Results): NozzleCopy | undefined {
  return sizing?.kind === 'sized' ? sizing.chosen?.nozzle : undefined;
}
