import {clearanceMm} from '../en15259';
import {breadthMm, lineLengthMm, spotKey, type Plan, type ProbePoint, type Size} from '../sampling';
import {withoutNoise} from '../text/numbers';

export type WallBreach = {wall: 'near' | 'far' | 'left' | 'right'; gapMm: number; neededMm: number};

function breach(
  positionMm: number,
  lengthMm: number,
  [first, second]: [WallBreach['wall'], WallBreach['wall']],
): WallBreach | undefined {
  const gapMm = Math.min(positionMm, withoutNoise(lengthMm - positionMm));
  const neededMm = clearanceMm(lengthMm);
  if (gapMm >= neededMm) return undefined;
  return {wall: gapMm === positionMm ? first : second, gapMm, neededMm};
}

/** Set when the point is too near an end of its line. */
export function depthBreach(size: Size, point: ProbePoint): WallBreach | undefined {
  return breach(point.depthMm, lineLengthMm(size), ['near', 'far']);
}

/** Set when the point's line is too near a side of a rectangle. */
export function offsetBreach(size: Size, {offsetMm}: ProbePoint): WallBreach | undefined {
  return offsetMm === undefined ? undefined : breach(offsetMm, breadthMm(size), ['left', 'right']);
}

export function wallBreaches(size: Size, point: ProbePoint): WallBreach[] {
  return [depthBreach(size, point), offsetBreach(size, point)].filter(each => each !== undefined);
}

/** The positions of all the points on this point's spot, its own included. */
export function positionsOnSpot(plan: Plan, point: ProbePoint): number[] {
  const spot = spotKey(point);
  return plan.points.flatMap((other, position) => (spotKey(other) === spot ? position : []));
}
