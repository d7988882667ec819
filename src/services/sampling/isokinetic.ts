import {decimalsApart, withoutNoise} from '../text/numbers';
import {sum} from './means';

/** Both limits pass. */
export const ISOKINETIC_PCT = {least: 95, most: 115} as const;

/** v_nozzle / v_duct · 100. 13.65 m/s against 13.0 m/s is 105 %. Gas that does not flow has no ratio. */
export function isokineticPct(nozzleVelMs: number, ductVelMs: number): number | undefined {
  return withoutNoise(ductVelMs) > 0 ? withoutNoise((nozzleVelMs / ductVelMs) * 100) : undefined;
}

export function isIsokinetic(ratioPct: number | undefined): boolean {
  return (
    ratioPct !== undefined && ratioPct >= ISOKINETIC_PCT.least && ratioPct <= ISOKINETIC_PCT.most
  );
}

/** One decimal, or as many as keep a ratio from looking like a limit that it misses. */
export function ratioDecimals(ratioPct: number): number {
  return decimalsApart(ratioPct, Object.values(ISOKINETIC_PCT), 1);
}

/** Σ v_nozzle·t / Σ v_duct·t · 100. 9 against 10 m/s for 60 s, then 22 against 20 m/s for 120 s, is 106 %. */
export function wholeRunPct(
  points: readonly {nozzleVelMs: number; ductVelMs: number; durationS: number}[],
): number | undefined {
  return isokineticPct(
    sum(points.map(point => point.nozzleVelMs * point.durationS)),
    sum(points.map(point => point.ductVelMs * point.durationS)),
  );
}
