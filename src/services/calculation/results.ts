import {z} from 'zod';
import {CONDITION_FIELDS} from '../input/quantities';
import type {Nozzle} from '../library/items';
import {
  absoluteHPa,
  areaM2,
  densityKgM3,
  ductFlow,
  expansion,
  NORMAL,
  wetMolarMass,
} from '../sampling';
import type {Assessment} from './assessment';
import {gasOf, MOLAR_MASS_SOURCES, molarMassOf} from './gas';
import type {NozzleCopy} from './inputs';
import {sizingOf, sizingSchema, type Sampling} from './sizing';
import {
  countRead,
  isComplete,
  readingsOf,
  traverseGridOf,
  traverseGridSchema,
  type Traverse,
} from './traverse';

/** The traverse that the figures come from, while that is not the plan's own, complete. */
const preliminarySchema = z.object({
  read: z.int(),
  grid: traverseGridSchema,
  isEarlier: z.boolean(),
});
export type Preliminary = z.infer<typeof preliminarySchema>;

const missingSchema = z.enum([...CONDITION_FIELDS, 'readings', 'pitot', 'basis']);
export type MissingInput = z.infer<typeof missingSchema>;

/** At the traverse's mean temperature, as the density is. */
const gasSchema = z.object({
  tempC: z.number(),
  molarMass: z.number(),
  molarMassFrom: z.enum(MOLAR_MASS_SOURCES),
  absoluteHPa: z.number(),
  wetMolarMass: z.number(),
  expansion: z.number(),
});

const pointSchema = z.object({
  number: z.int(),
  deltaPPa: z.number(),
  tempC: z.number(),
  densityKgM3: z.number(),
  velocityMs: z.number(),
  expansion: z.number(),
});

/** The figures, with the steps on the way to them. */
export const resultsSchema = z.object({
  areaM2: z.number(),
  gas: gasSchema.optional(),
  densityKgM3: z.number().optional(),
  flow: z
    .object({
      velocityMs: z.number(),
      flowM3h: z.number(),
      normalDryFlowM3h: z.number(),
      /** The points that have a Δp. */
      points: z.array(pointSchema),
    })
    .optional(),
  preliminary: preliminarySchema.optional(),
  sizing: sizingSchema.optional(),
  missing: z.array(missingSchema),
});
export type Results = z.infer<typeof resultsSchema>;

/** The plan's own traverse once it is complete or as full as any other; else the fullest. Never two. */
function traverseInUse({own, earlier}: Assessment): Traverse | undefined {
  if (own && isComplete(own)) return own;
  const fullest = earlier.reduce(
    (best, each) => (countRead(each) > countRead(best) ? each : best),
    own,
  );
  return countRead(fullest) > 0 ? fullest : undefined;
}

function preliminaryOf(traverse: Traverse, isOwn: boolean): Preliminary | undefined {
  return isOwn && isComplete(traverse)
    ? undefined
    : {read: countRead(traverse), grid: traverseGridOf(traverse), isEarlier: !isOwn};
}

/** Whatever can be worked out so far. A saved calculation needs no library: it holds its nozzle. */
export function resultsOf(
  sampling: Sampling,
  assessment: Assessment,
  library?: readonly Nozzle[],
): Results {
  const {pitot, conditions, basis} = sampling;
  const traverse = traverseInUse(assessment);
  const {gas, missing: missingGas} = gasOf(conditions, traverse);
  const missing = (
    [
      !traverse && 'readings',
      !pitot && 'pitot',
      ...missingGas,
      conditions.targetFlowLmin === undefined && 'targetFlowLmin',
      basis === 'meter-dry' && conditions.meterTempC === undefined && 'meterTempC',
      !basis && 'basis',
    ] as const
  ).filter(input => input !== false);
  const ofDuct = {areaM2: areaM2(assessment.section), missing};
  if (!gas) return ofDuct;
  const steps = {
    tempC: gas.tempC,
    molarMass: gas.molarMass,
    molarMassFrom: molarMassOf(conditions).source,
    absoluteHPa: absoluteHPa(gas),
    wetMolarMass: wetMolarMass(gas),
    expansion: expansion(gas, NORMAL),
  };
  const ofGas = {...ofDuct, gas: steps, densityKgM3: densityKgM3(gas)};
  if (!pitot || !traverse) return ofGas;

  const flow = ductFlow(assessment.section, {
    ...gas,
    coefficientKp: pitot.coefficientKp,
    deltaPPa: readingsOf(traverse),
    pointTempC: traverse.rows.map(row => row.pointTempC ?? conditions.tempC ?? null),
  });
  return {
    ...ofGas,
    flow,
    preliminary: preliminaryOf(traverse, traverse === assessment.own),
    sizing: sizingOf(sampling, gas, flow.points, library),
  };
}

export function chosenNozzle({sizing}: Results): NozzleCopy | undefined {
  return sizing?.kind === 'sized' ? sizing.chosen?.nozzle : undefined;
}

export type PointFigures = {velocityMs: number; flowToSetLmin?: number};

/** The figures of the plan's points, by running number. None while the results come from another grid. */
export function pointFigures({flow, preliminary, sizing}: Results): Map<number, PointFigures> {
  const flows = sizing?.kind === 'sized' ? sizing.chosen?.pointFlowsLmin : undefined;
  const points = preliminary?.isEarlier ? [] : (flow?.points ?? []);
  return new Map(
    points.map(({number, velocityMs}, place) => [
      number,
      {velocityMs, flowToSetLmin: flows?.[place]},
    ]),
  );
}
