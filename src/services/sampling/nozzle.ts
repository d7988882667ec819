import {withoutNoise} from '../text/numbers';

const LMIN_PER_M3S = 60_000;

/** A nozzle further than this from the ideal diameter gets a warning. */
export const NOZZLE_TOLERANCE_PCT = 5;

/** Dust methods commonly ask for at least this. */
export const LEAST_DUST_NOZZLE_MM = 6;

/** d = √(4·Q / (π·v)), with Q at duct conditions. 20 L/min at 13.0 m/s gives 5.71 mm. */
export function idealNozzleMm(ductLmin: number, velocityMs: number): number {
  return 1000 * Math.sqrt((4 * ductLmin) / LMIN_PER_M3S / (Math.PI * velocityMs));
}

/** Q = v·π·d²/4, at duct conditions. 6 mm at 13.0 m/s gives 22.1 L/min. */
export function nozzleFlowLmin(diameterMm: number, velocityMs: number): number {
  return ((velocityMs * Math.PI * (diameterMm / 1000) ** 2) / 4) * LMIN_PER_M3S;
}

/** (d − d_ideal) / d_ideal. 6 mm against 5.71 mm is +5.1 %. */
export function nozzleDeviationPct(diameterMm: number, idealMm: number): number {
  return withoutNoise(((diameterMm - idealMm) / idealMm) * 100);
}

/** Of two equally near, the smaller, which asks less of the pump. */
export function nearestNozzle<T extends {diameterMm: number}>(
  nozzles: readonly T[],
  idealMm: number,
): T | undefined {
  const gap = (nozzle: T): number => withoutNoise(Math.abs(nozzle.diameterMm - idealMm));
  return [...nozzles].sort((a, b) => gap(a) - gap(b) || a.diameterMm - b.diameterMm)[0];
}
