import {z} from 'zod';
import {pointCount} from '../../sampling';
import type {Rule, RuleWords, TraverseReadings} from '../types';
import {NOT_CHECKED, PASS, UNCORRECTABLE} from './outcomes';

/** A reading with its point's running number. */
export const takenSchema = z.object({
  number: z.int(),
  deltaPPa: z.number(),
  tempC: z.number().optional(),
});
export type Taken = z.infer<typeof takenSchema>;

function takenOf({deltaPPa: readings = [], tempC}: TraverseReadings): Taken[] {
  return readings.flatMap((deltaPPa, position) =>
    deltaPPa === null ? [] : [{number: position + 1, deltaPPa, tempC: tempC?.[position]}],
  );
}

export type TraverseFacts<Figures> = {
  /** How many of the plan's own points have a reading, and how many it has. */
  read: number;
  planned: number;
  hasEarlier: boolean;
  /** The traverse that decided the outcome, and what was found in it. */
  decidedBy?: {points: number; isEarlier: boolean; figures: Figures};
};

/** A traverse in words. */
type Source = {
  points: number;
  /** For the technician: nothing for the plan's own, else " in the earlier 4-point traverse". */
  label: string;
  /** For the statement: "a 9-point traverse". */
  name: string;
};

type Criterion<Figures> = Pick<Rule<unknown>, 'title' | 'topic' | 'plainTopic'> & {
  required: string;
  figuresSchema: z.ZodType<Figures>;
  /** Judges one or more readings. */
  weigh: (taken: Taken[]) => {passes: boolean; figures: Figures};
  words: (figures: Figures, source: Source) => Required<Omit<RuleWords, 'required' | 'note'>>;
};

/** "a 9-point traverse", "an 8-point traverse", "an earlier 4-point traverse". */
export function traverseName(points: number, isEarlier = false): string {
  const startsWithVowel = isEarlier || /^(8|1[18]$)/.test(String(points));
  return `${startsWithVowel ? 'an' : 'a'} ${isEarlier ? 'earlier ' : ''}${points}-point traverse`;
}

/** A rule on Δp: it fails as soon as a traverse breaks it, and passes only on the plan's own, complete. */
export function traverseRule<Figures>(criterion: Criterion<Figures>): Rule<TraverseFacts<Figures>> {
  const {title, topic, plainTopic, required, figuresSchema: figures} = criterion;
  return {
    group: 'flow',
    title,
    topic,
    plainTopic,
    factsSchema: z.object({
      read: z.int(),
      planned: z.int(),
      hasEarlier: z.boolean(),
      decidedBy: z.object({points: z.int(), isEarlier: z.boolean(), figures}).optional(),
    }),
    judge(_section, plan, {earlier = [], ...own}) {
      const planned = pointCount(plan);
      const read = takenOf(own).filter(({number}) => number <= planned).length;
      const facts = {read, planned, hasEarlier: earlier.length > 0};
      const weighed = [own, ...earlier].flatMap((set, position) => {
        const taken = takenOf(set);
        if (taken.length === 0) return [];
        const isEarlier = position > 0;
        const points = (isEarlier && set.deltaPPa?.length) || planned;
        const {passes, figures: found} = criterion.weigh(taken);
        return {passes, decidedBy: {points, isEarlier, figures: found}};
      });
      const failed = weighed.find(({passes}) => !passes);
      if (failed) return {...UNCORRECTABLE, facts: {...facts, decidedBy: failed.decidedBy}};
      if (read < planned) return {...NOT_CHECKED, facts};
      return {...PASS, facts: {...facts, decidedBy: weighed[0]?.decidedBy}};
    },
    words({outcome, facts: {read, planned, hasEarlier, decidedBy}}) {
      if (!decidedBy) {
        const isBegun = read > 0 || hasEarlier;
        return {measured: isBegun ? `${read} of ${planned} readings` : 'Not measured', required};
      }
      const {points, isEarlier} = decidedBy;
      const label = isEarlier ? ` in the earlier ${points}-point traverse` : '';
      const {measured, met, explanation, deviation} = criterion.words(decidedBy.figures, {
        points,
        label,
        name: traverseName(points, isEarlier),
      });
      if (outcome === 'pass') return {measured, required, met};
      const note = isEarlier
        ? 'This counts until every point of a traverse has been read since, or that traverse is deleted. The new one needs as many points, or enough for the duct.'
        : undefined;
      return {measured: measured + label, required, note, explanation, deviation};
    },
  };
}
