import type {Plan} from '../../services/sampling';
import type {CrossSection, Spot} from './crossSection';

export const LABEL_SIZE = 13;
const DIGIT_WIDTH = 8.2;
const GAP = 3;

/** `position` is the point's place in the plan; its running number is one more. */
export type Label = Spot & {position: number; width: number};

const overlap = (a: Label, b: Label): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + GAP && Math.abs(a.y - b.y) < LABEL_SIZE;

/**
 * Puts each number beside its point: on alternate sides of a diameter, and further out where points
 * crowd. On a grid too dense for them all, a number that would overlap another or a point is left out.
 */
export function placeLabels(view: CrossSection, plan: Plan, markerRadius: number): Label[] {
  const placed: Label[] = [];
  const isCircle = view.size.shape === 'circular';
  const markers = plan.points.map((point, position) => ({
    ...view.spotOf(point),
    position,
    width: 2 * markerRadius - GAP,
  }));
  plan.points.forEach((point, position) => {
    const spot = view.spotOf(point);
    const width = String(position + 1).length * DIGIT_WIDTH;
    const beside = (step: number, sideways: boolean): Label => {
      const extent = sideways ? LABEL_SIZE : width;
      const shift =
        Math.sign(step) *
        (markerRadius + GAP + extent / 2 + (Math.abs(step) - 1) * (extent + GAP + 1));
      return {
        position,
        width,
        x: spot.x + (sideways ? 0 : shift),
        y: spot.y + (sideways ? shift : 0),
      };
    };
    const side = point.index % 2 === 1 ? 1 : -1;
    const candidates = isCircle
      ? [1, -1, 2, -2, 3, -3].map(step => beside(step * side, view.isSideways(point)))
      : [beside(1, false), beside(-1, true), beside(-1, false), beside(1, true)];
    const free = candidates.find(
      label =>
        !placed.some(other => overlap(label, other)) &&
        !markers.some(marker => overlap(label, marker)),
    );
    if (free) placed.push(free);
  });
  return placed;
}

/** The position of the point whose marker or number is nearest a tap. */
export function nearestPosition(
  view: CrossSection,
  plan: Plan,
  labels: readonly Label[],
  tap: Spot,
): number {
  const distance = (spot: Spot): number => Math.hypot(spot.x - tap.x, spot.y - tap.y);
  const markers = plan.points.map((point, position) => ({...view.spotOf(point), position}));
  return [...markers, ...labels].reduce((best, each) =>
    distance(each) < distance(best) ? each : best,
  ).position;
}
