import {z} from 'zod';
import {
  breadthMm,
  gridOf,
  layOut,
  lineLengthMm,
  pointCount,
  sameGrid,
  spacingOf,
  type Plan,
  type Size,
} from '../sampling';
import {minimumFor, minimumSchema} from './grids';
import {gridFactsSchema} from './types';
import {clearanceMm} from './wall';

const values = {oldValue: z.number(), newValue: z.number()};

export const correctionSchema = z.discriminatedUnion('rule', [
  z.object({
    rule: z.literal('point-count'),
    field: z.literal('points'),
    ...values,
    from: gridFactsSchema,
    to: gridFactsSchema,
    least: minimumSchema,
  }),
  z.object({
    rule: z.literal('wall-distance'),
    field: z.enum(['depthMm', 'offsetMm']),
    ...values,
    /** The running numbers of the points that move alike, or the number of the line that moves. */
    numbers: z.array(z.int()),
    clearanceMm: z.number(),
    /** The old value is one that only the new grid's equal-area layout had. */
    isOnNewGrid: z.boolean(),
  }),
]);
export type Correction = z.infer<typeof correctionSchema>;

/** Every difference between two plans: the grid, then each moved line, then the points that move alike. */
export function listChanges(size: Size, before: Plan, after: Plan): Correction[] {
  const isOnNewGrid = !sameGrid(before, after);
  const start = spacingOf(isOnNewGrid ? layOut(size, after) : before);
  const end = spacingOf(after);
  const moves = (
    field: 'depthMm' | 'offsetMm',
    [oldMm, newMm]: [number[], number[]],
    lengthMm: number,
    numbersAt: (place: number) => number[],
  ): Correction[] =>
    oldMm.flatMap((oldValue, place) => {
      const newValue = newMm[place] ?? oldValue;
      if (newValue === oldValue) return [];
      const move = {numbers: numbersAt(place), clearanceMm: clearanceMm(lengthMm), isOnNewGrid};
      return {rule: 'wall-distance', field, oldValue, newValue, ...move};
    });
  const onEveryLine = (place: number): number[] =>
    Array.from({length: after.lines}, (_, line) => line * after.pointsPerLine + place + 1);
  const raised: Correction = {
    rule: 'point-count',
    field: 'points',
    oldValue: pointCount(before),
    newValue: pointCount(after),
    from: gridOf(before),
    to: gridOf(after),
    least: minimumFor(size),
  };
  return [
    ...(isOnNewGrid ? [raised] : []),
    ...moves('offsetMm', [start.offsetsMm, end.offsetsMm], breadthMm(size), place => [place + 1]),
    ...moves('depthMm', [start.depthsMm, end.depthsMm], lineLengthMm(size), onEveryLine),
  ];
}
