import type {ReportContent, ReportPoint} from '../instruments/values';
import {isIsokinetic, ISOKINETIC_PCT, isokineticPct} from '../sampling';
import {counted, numbered} from '../text/words';
import type {ReportVerdict} from './report';

const {least, most} = ISOKINETIC_PCT;
const RANGE = `${least} to ${most} %`;

export const VERDICT_WORDS: Record<ReportVerdict, string> = {pass: 'Pass', fail: 'Fail'};

export type Verification = {
  verdict: ReportVerdict;
  reason: string;
  /** Only when every point has a ratio. */ meanPct?: number;
};

export function ratioOf({nozzleVelMs, ductVelMs}: ReportPoint): number | undefined {
  return nozzleVelMs === undefined || ductVelMs === undefined
    ? undefined
    : isokineticPct(nozzleVelMs, ductVelMs);
}

/** Works from the velocities: an instrument's own ratio or verdict is never taken. */
export function verify(points: readonly ReportPoint[]): Verification {
  if (points.length === 0) return {verdict: 'fail', reason: 'The report has no points.'};
  const outside: number[] = [];
  const unknown: number[] = [];
  let sum = 0;
  for (const point of points) {
    const ratio = ratioOf(point);
    if (ratio === undefined) unknown.push(point.index);
    else if (!isIsokinetic(ratio)) outside.push(point.index);
    sum += ratio ?? 0;
  }
  const faults = [
    outside.length > 0 && `Outside ${RANGE}: ${numbered('point', outside)}.`,
    unknown.length > 0 &&
      `No ratio at ${numbered('point', unknown)}: a velocity is missing, or the duct’s is not above zero.`,
  ].filter(Boolean);
  return {
    verdict: faults.length > 0 ? 'fail' : 'pass',
    reason: faults.join(' ') || `Every point is within ${RANGE}.`,
    meanPct: unknown.length > 0 ? undefined : sum / points.length,
  };
}

/** Says so when a run ended before its plan did. */
export function shortfallOf({points, plannedPoints = 0}: ReportContent): string | undefined {
  return points.length < plannedPoints
    ? `The run ended after ${points.length} of ${counted(plannedPoints, 'planned point')}.`
    : undefined;
}
