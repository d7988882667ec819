import {breadthMm, lineLengthMm, spotKey, type Plan, type Size} from '../sampling';
import {withoutNoise} from '../text/numbers';
import {capitalised, numbered} from '../text/words';
import {LIMITS} from './limits';

/** The least distance from either end of a line of this length. */
export function clearanceMm(lengthMm: number): number {
  return Math.max(LIMITS.wall.mm, withoutNoise((lengthMm * LIMITS.wall.percent) / 100));
}

/** No position in a duct narrower than this is clear of both walls. */
export const NARROWEST_MM = 2 * LIMITS.wall.mm;

export function narrowSideMm(size: Size): number {
  return Math.min(lineLengthMm(size), breadthMm(size));
}

/** The nearest whole mm that is clear of both ends; a position that passes is left alone. */
function nearestClearMm(positionMm: number, lengthMm: number): number {
  const nearMm = clearanceMm(lengthMm);
  const farMm = withoutNoise(lengthMm - nearMm);
  if (positionMm < nearMm) return Math.ceil(nearMm);
  return positionMm > farMm ? Math.floor(farMm) : positionMm;
}

/** Moves each point and line that is too near a wall, unless the duct is too narrow for that to help. */
export function clearOfWall(size: Size, plan: Plan): Plan {
  if (narrowSideMm(size) < NARROWEST_MM) return plan;
  const points = plan.points.map(point => ({
    ...point,
    depthMm: nearestClearMm(point.depthMm, lineLengthMm(size)),
    ...(point.offsetMm !== undefined && {
      offsetMm: nearestClearMm(point.offsetMm, breadthMm(size)),
    }),
  }));
  return {...plan, points};
}

/** Names the points that wall moves have put on one spot, if there are any. */
export function sharedSpotNote(plan: Plan): string | undefined {
  const spots = new Map<string, number[]>();
  plan.points.forEach((point, position) => {
    const spot = spotKey(point);
    spots.set(spot, [...(spots.get(spot) ?? []), position + 1]);
  });
  const shared = [...spots.values()].filter(numbers => numbers.length > 1);
  if (shared.length === 0) return undefined;
  const [first, ...others] = shared.map(numbers => numbered('point', numbers));
  const more = others.length > 3 ? `${others.length} more groups` : others.join('; ');
  return (
    `${capitalised(first ?? '')} share one spot${more && `, as do ${more}`}. ` +
    'All are kept: each stands for its own share of the area, so sample each for its full time.'
  );
}
