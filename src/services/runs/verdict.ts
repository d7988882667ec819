import {z} from 'zod';
import {isIsokinetic} from '../sampling';

export const VERDICTS = ['pass', 'pass-whole-run', 'incomplete', 'fail'] as const;
export type Verdict = (typeof VERDICTS)[number];

const pointGapIdSchema = z.enum([
  'no-ratio',
  'no-duration',
  'no-flow',
  'no-delta-p',
  'repeated',
  'skipped-after',
]);
export type PointGapId = z.infer<typeof pointGapIdSchema>;

/** Something that a run lacks, or that cannot be true of it. */
const gapSchema = z.union([
  z.object({
    id: z.enum(['no-points', 'alarm', 'ends-before-start', 'no-whole-ratio', 'no-last-reading']),
  }),
  z.object({id: z.literal('planned-points'), done: z.int(), planned: z.int()}),
  z.object({id: pointGapIdSchema, points: z.array(z.number()).readonly()}),
]);
export type Gap = z.infer<typeof gapSchema>;

export type RunFacts = {
  /** A point without a ratio is no gap by itself: a lab may note only the first and last meter reading. */
  points: readonly {index: number; ratioPct?: number}[];
  wholePct?: number;
  gaps: readonly Gap[];
  /** Until then the whole-run ratio can still change. */
  finished: boolean;
};

export const judgementSchema = z.object({
  verdict: z.enum(VERDICTS),
  wholePct: z.number().optional(),
  /** The points whose ratio is outside the limits. */
  outside: z.array(z.number()).readonly(),
  wholeOutside: z.boolean(),
  gaps: z.array(gapSchema).readonly(),
});
export type Judgement = z.infer<typeof judgementSchema>;

/** A point without a ratio is not known to be outside. */
export function isOutside(ratioPct: number | undefined): boolean {
  return ratioPct !== undefined && !isIsokinetic(ratioPct);
}

function gapsOf({points, wholePct, gaps}: RunFacts): readonly Gap[] {
  if (gaps.length > 0) return gaps;
  if (points.length === 0) return [{id: 'no-points'}];
  return wholePct === undefined ? [{id: 'no-whole-ratio'}] : [];
}

function passOf({points}: RunFacts): Verdict {
  return points.every(({ratioPct}) => ratioPct !== undefined) ? 'pass' : 'pass-whole-run';
}

/** A ratio outside the limits fails a run. Otherwise it is incomplete while anything is missing. */
export function judgeRun(facts: RunFacts): Judgement {
  const {points, wholePct, finished} = facts;
  const outside = points.filter(({ratioPct}) => isOutside(ratioPct)).map(({index}) => index);
  const wholeOutside = finished && isOutside(wholePct);
  const gaps = gapsOf(facts);
  const judged = {wholePct, outside: [...new Set(outside)], wholeOutside, gaps};
  if (outside.length > 0 || wholeOutside) return {verdict: 'fail', ...judged};
  return {verdict: finished && gaps.length === 0 ? passOf(facts) : 'incomplete', ...judged};
}
