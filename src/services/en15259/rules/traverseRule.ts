import type {Grid} from '../../sampling';
import {pointCount} from '../../sampling';
import type {Explanation, Readings, Rule} from '../types';

/** A reading with its point's running number. */
export type Taken = {number: number; deltaPPa: number};

type Criterion = Pick<Rule, 'rule' | 'title' | 'topic'> & {
  required: string;
  /** Judges one or more readings. `source` says where they are from, or is empty for the plan's own. */
  weigh: (taken: Taken[], source: string) => {measured: string; explanation?: Explanation};
};

export function takenOf(readings: Readings = []): Taken[] {
  return readings.flatMap((deltaPPa, position) =>
    deltaPPa === null ? [] : [{number: position + 1, deltaPPa}],
  );
}

export function isComplete(grid: Grid, readings: Readings = []): boolean {
  return takenOf(readings.slice(0, pointCount(grid))).length === pointCount(grid);
}

/** A rule on Δp: it fails as soon as the readings break it, and passes only on a full traverse. */
export function traverseRule({required, weigh, ...identity}: Criterion): Rule {
  return {
    ...identity,
    group: 'flow',
    judge(_section, plan, flow) {
      const own = takenOf(flow.deltaPPa);
      const complete = isComplete(plan, flow.deltaPPa);
      const sets = [
        {taken: own, source: ''},
        {taken: takenOf(flow.earlierDeltaPPa), source: ' in the earlier traverse'},
      ];
      for (const {taken, source} of sets.filter(set => set.taken.length > 0)) {
        const {measured, explanation} = weigh(taken, source);
        if (explanation) {
          return {
            outcome: 'fail',
            correctable: false,
            measured: measured + source,
            required,
            explanation,
          };
        }
        if (complete) return {outcome: 'pass', measured, required};
      }
      const missing =
        own.length > 0 ? `${own.length} of ${pointCount(plan)} readings` : 'Not measured';
      return {outcome: 'not-checked', missing, required};
    },
  };
}
