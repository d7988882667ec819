import {z} from 'zod';
import {meetsMinimum, type Readings} from '../en15259';
import {isValidGrid, pointCount, sameGrid, type Size} from '../sampling';
import {shapeSchema} from '../library/duct';
import {numberSchema, optionalNumbers, READING_FIELDS} from '../input/quantities';

export const gridSchema = z.object({
  lines: numberSchema('lines'),
  pointsPerLine: numberSchema('pointsPerLine'),
});

/** Readings belong to the grid, and the shape, that they were typed for. */
export const traverseGridSchema = gridSchema.extend({shape: shapeSchema});
export type TraverseGrid = z.infer<typeof traverseGridSchema>;

/**
 * Tells which of two readings in different traverses was typed later. It goes up by one each time
 * that typing moves to another traverse.
 */
export const turnSchema = z.int().min(0).default(0);

/** Where the points were when the readings were typed. */
export const spacingSchema = z.object({
  depthsMm: z.array(z.number()),
  offsetsMm: z.array(z.number()),
});

const rowSchema = z.object({...optionalNumbers(READING_FIELDS), turn: turnSchema});

/** One row per point, in running order. */
export const traverseSchema = traverseGridSchema
  .extend({rows: z.array(rowSchema), typedAt: spacingSchema.optional()})
  .refine(each => isValidGrid(each.shape, each) && each.rows.length === pointCount(each));
export type Traverse = z.infer<typeof traverseSchema>;

export function traverseGridOf({shape, lines, pointsPerLine}: TraverseGrid): TraverseGrid {
  return {shape, lines, pointsPerLine};
}

export function sameTraverseGrid(a: TraverseGrid, b: TraverseGrid): boolean {
  return a.shape === b.shape && sameGrid(a, b);
}

export function traverseOn<T extends TraverseGrid>(
  traverses: readonly T[],
  grid: TraverseGrid,
): T | undefined {
  return traverses.find(traverse => sameTraverseGrid(traverse, grid));
}

export function readingsOf(traverse: Traverse | undefined): Readings {
  return traverse?.rows.map(row => row.deltaPPa ?? null) ?? [];
}

function turnsOf(traverse: Traverse | undefined): number[] {
  return traverse?.rows.flatMap(row => (row.deltaPPa === undefined ? [] : row.turn)) ?? [];
}

export const countRead = (traverse: Traverse | undefined): number => turnsOf(traverse).length;
export const isComplete = (traverse: Traverse): boolean =>
  countRead(traverse) === pointCount(traverse);

const lastTurn = (traverse: Traverse): number => Math.max(...turnsOf(traverse));

export function latestFirst(traverses: readonly Traverse[]): Traverse[] {
  return [...traverses].sort((a, b) => lastTurn(b) - lastTurn(a));
}

/**
 * Another traverse has been read at every point since. Retyping one of its readings is not enough,
 * and nor is a thinner traverse with too few points for the duct, such as one reading at the centre.
 */
export function isSuperseded(traverse: Traverse, all: readonly Traverse[], size: Size): boolean {
  const last = lastTurn(traverse);
  const hasEnoughPoints = (other: Traverse): boolean =>
    pointCount(other) >= pointCount(traverse) ||
    (other.shape === size.shape && meetsMinimum(size, other));
  return all.some(
    other =>
      isComplete(other) && hasEnoughPoints(other) && turnsOf(other).every(turn => turn > last),
  );
}
