import {isIsokinetic} from '../sampling';

export const VERDICTS = ['pass', 'pass-whole-run', 'incomplete', 'fail'] as const;
export type Verdict = (typeof VERDICTS)[number];

export type PointGapId = 'no-ratio' | 'no-duration' | 'no-flow' | 'repeated' | 'skipped-after';

/** Something that a run lacks, or that cannot be true of it. */
export type Gap =
  | {id: 'no-points' | 'alarm' | 'ends-before-start' | 'no-whole-ratio'}
  | {id: 'planned-points'; done: number; planned: number}
  | {id: PointGapId; points: readonly number[]};

export type RunFacts = {
  /** A point without a ratio is no gap by itself: a lab may note only the first and last meter reading. */
  points: readonly {index: number; ratioPct?: number}[];
  wholePct?: number;
  gaps: readonly Gap[];
  /** Until then the whole-run ratio can still change. */
  finished: boolean;
};

export type Judgement = {
  verdict: Verdict;
  wholePct?: number;
  /** The points whose ratio is outside the limits. */
  outside: readonly number[];
  wholeOutside: boolean;
  gaps: readonly Gap[];
};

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
