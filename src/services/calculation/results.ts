import {z} from 'zod';
import {CONDITION_FIELDS, GAS_FIELDS} from '../input/quantities';
import {
  absoluteHPa,
  areaM2,
  wetMolarMass,
  densityKgM3,
  ductFlow,
  expansion,
  idealNozzleMm,
  nearestNozzle,
  NORMAL,
  nozzleDeviationPct,
  nozzleFlowLmin,
  type Gas,
} from '../sampling';
import type {Assessment} from './assessment';
import {
  basisSchema,
  nozzleCopySchema,
  type ConditionField,
  type Conditions,
  type FlowBasis,
  type Inputs,
  type NozzleCopy,
} from './inputs';
import type {Nozzle} from '../library/items';
import {copyOfNozzle} from './libraryCopies';
import {
  countRead,
  isComplete,
  readingsOf,
  traverseGridOf,
  traverseGridSchema,
  type Traverse,
} from './traverse';

export type Sampling = Pick<Inputs, 'pitot' | 'conditions' | 'basis' | 'nozzle'>;

const sizingSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('no-velocity')}),
  // The target flow could mean either, so both diameters are given and no nozzle is chosen.
  z.object({kind: z.literal('no-basis'), atDuctMm: z.number(), normalDryMm: z.number()}),
  z.object({
    kind: z.literal('sized'),
    basis: basisSchema,
    /** Litres in the duct for each litre of the target flow. */
    expansion: z.number(),
    idealMm: z.number(),
    chosen: z
      .object({nozzle: nozzleCopySchema, deviationPct: z.number(), flowToSetLmin: z.number()})
      .optional(),
  }),
]);
type Sizing = z.infer<typeof sizingSchema>;

/** The traverse that the figures come from, while that is not the plan's own, complete. */
const preliminarySchema = z.object({
  read: z.int(),
  grid: traverseGridSchema,
  isEarlier: z.boolean(),
});
export type Preliminary = z.infer<typeof preliminarySchema>;

const missingSchema = z.enum([...CONDITION_FIELDS, 'readings', 'pitot', 'basis']);
export type MissingInput = z.infer<typeof missingSchema>;

/** The figures, with the steps on the way to them. */
export const resultsSchema = z.object({
  areaM2: z.number(),
  gas: z
    .object({absoluteHPa: z.number(), wetMolarMass: z.number(), expansion: z.number()})
    .optional(),
  densityKgM3: z.number().optional(),
  flow: z
    .object({
      velocityMs: z.number(),
      flowM3h: z.number(),
      normalDryFlowM3h: z.number(),
      points: z.array(z.object({number: z.int(), deltaPPa: z.number(), velocityMs: z.number()})),
    })
    .optional(),
  preliminary: preliminarySchema.optional(),
  sizing: sizingSchema.optional(),
  missing: z.array(missingSchema),
});
export type Results = z.infer<typeof resultsSchema>;

export function isGas(conditions: Conditions): conditions is Conditions & Gas {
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
  return {kind: 'sized', basis, expansion: factor, idealMm, chosen};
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
  const ofDuct = {areaM2: areaM2(assessment.section), missing};
  if (!isGas(conditions)) return ofDuct;
  const gas = {
    absoluteHPa: absoluteHPa(conditions),
    wetMolarMass: wetMolarMass(conditions),
    expansion: expansion(conditions, NORMAL),
  };
  const ofGas = {...ofDuct, gas, densityKgM3: densityKgM3(conditions)};
  if (!pitot || !traverse) return ofGas;

  const preliminary = preliminaryOf(traverse, traverse === assessment.own);
  const flow = ductFlow(assessment.section, {
    ...conditions,
    coefficientKp: pitot.coefficientKp,
    deltaPPa: readingsOf(traverse),
  });
  const sizing = size(sampling, conditions, flow.velocityMs, library);
  return {...ofGas, flow, preliminary, sizing};
}

/** The nozzle that the user picked, or kept when it left the library. */
export function pickedNozzle({nozzle}: Pick<Sampling, 'nozzle'>): NozzleCopy | undefined {
  return nozzle?.isNearest && nozzle.libraryId !== undefined ? undefined : nozzle;
}

export function chosenNozzle({sizing}: Results): NozzleCopy | undefined {
  return sizing?.kind === 'sized' ? sizing.chosen?.nozzle : undefined;
}
