import {modelOf} from '../src/services/instruments/models';
import type {Identity, ReportPoint} from '../src/services/instruments/messages';
import {nozzleFlowLmin} from '../src/services/sampling';

export const DEFAULT_NOZZLE_MM = 6;
const SET_FLOW_LMIN = 20;

const hundredths = (value: number): number => Math.round(value * 100) / 100;

/** What the sampler measures at a point: about 13 m/s, and within 3 % of isokinetic unless `ratio` says otherwise. */
export function pointAt(
  identity: Identity,
  index: number,
  durationS: number,
  nozzleMm: number,
  ratio: number = 1.01 + 0.02 * Math.cos(2 * index),
): ReportPoint {
  if (!modelOf(identity).isokinetic)
    return {index, durationS, flowLmin: hundredths(SET_FLOW_LMIN * ratio)};
  const ductVelMs = hundredths(13 + Math.sin(index));
  const nozzleVelMs = hundredths(ductVelMs * ratio);
  return {
    index,
    durationS,
    flowLmin: hundredths(nozzleFlowLmin(nozzleMm, nozzleVelMs)),
    ductVelMs,
    nozzleVelMs,
  };
}
