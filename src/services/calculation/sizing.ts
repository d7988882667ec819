import {z} from 'zod';
import type {Nozzle} from '../library/items';
import {
  expansion,
  idealNozzleMm,
  mean,
  nearestNozzle,
  NORMAL,
  nozzleDeviationPct,
  nozzleFlowLmin,
  type Gas,
  type PointFlow,
} from '../sampling';
import {
  basisSchema,
  nozzleCopySchema,
  type FlowBasis,
  type Inputs,
  type NozzleCopy,
} from './inputs';
import {copyOfNozzle} from './libraryCopies';

export type Sampling = Pick<Inputs, 'pitot' | 'conditions' | 'basis' | 'nozzle'>;

const nozzleFlowsSchema = z.object({
  deviationPct: z.number(),
  /** The mean of `pointFlowsLmin`, which has one flow for each point that was read. */
  flowToSetLmin: z.number(),
  pointFlowsLmin: z.array(z.number()),
});
export type NozzleFlows = z.infer<typeof nozzleFlowsSchema>;

const sizedSchema = z.object({
  kind: z.literal('sized'),
  basis: basisSchema,
  /** Each read point's velocity over its duct litres per litre on the basis: vᵢ / fᵢ. */
  basisVelocitiesMs: z.array(z.number()),
  idealMm: z.number(),
  chosen: nozzleFlowsSchema.extend({nozzle: nozzleCopySchema}).optional(),
});
export type Sized = z.infer<typeof sizedSchema>;

export const sizingSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('no-velocity')}),
  // The target flow could mean either, so both diameters are given and no nozzle is chosen.
  z.object({kind: z.literal('no-basis'), atDuctMm: z.number(), normalDryMm: z.number()}),
  sizedSchema,
]);
export type Sizing = z.infer<typeof sizingSchema>;

/** What sampling with a nozzle of this diameter takes, on the chosen basis. */
export function flowsWith(
  diameterMm: number,
  {basisVelocitiesMs, idealMm}: Pick<Sized, 'basisVelocitiesMs' | 'idealMm'>,
): NozzleFlows {
  const pointFlowsLmin = basisVelocitiesMs.map(each => nozzleFlowLmin(diameterMm, each));
  const deviationPct = nozzleDeviationPct(diameterMm, idealMm);
  return {deviationPct, flowToSetLmin: mean(pointFlowsLmin), pointFlowsLmin};
}

/** The nozzle that the user picked, or kept when it left the library. */
export function pickedNozzle({nozzle}: Pick<Sampling, 'nozzle'>): NozzleCopy | undefined {
  return nozzle?.isNearest && nozzle.libraryId !== undefined ? undefined : nozzle;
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

/** The ideal nozzle is the one whose mean flow over the points is the target. */
export function sizingOf(
  sampling: Sampling,
  gas: Gas,
  points: readonly PointFlow[],
  library: readonly Nozzle[] | undefined,
): Sizing | undefined {
  const {
    basis,
    conditions: {targetFlowLmin, meterTempC},
  } = sampling;
  if (points.every(point => point.velocityMs === 0)) return {kind: 'no-velocity'};
  if (targetFlowLmin === undefined || (basis === 'meter-dry' && meterTempC === undefined))
    return undefined;

  const meter = {tempC: meterTempC ?? 0, pressureHPa: gas.baroHPa};
  const sizeOn = (on: FlowBasis): Pick<Sized, 'basisVelocitiesMs' | 'idealMm'> => {
    const basisVelocitiesMs = points.map(({velocityMs, tempC}) =>
      on === 'duct'
        ? velocityMs
        : velocityMs / expansion({...gas, tempC}, on === 'normal-dry' ? NORMAL : meter),
    );
    return {basisVelocitiesMs, idealMm: idealNozzleMm(targetFlowLmin, mean(basisVelocitiesMs))};
  };
  if (!basis) {
    const [atDuctMm, normalDryMm] = [sizeOn('duct').idealMm, sizeOn('normal-dry').idealMm];
    return {kind: 'no-basis', atDuctMm, normalDryMm};
  }
  const size = sizeOn(basis);
  const nozzle = nozzleFor(size.idealMm, sampling, library);
  const chosen = nozzle && {nozzle, ...flowsWith(nozzle.diameterMm, size)};
  return {kind: 'sized', basis, ...size, chosen};
}
