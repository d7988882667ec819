import {z} from 'zod';
import {hydraulicDiameterMm, type Section} from '../../sampling';
import {figure, figureNear, mm, withoutNoise} from '../../text/numbers';
import {requiredMm, spareMm, type LengthId} from '../lengths';
import {LIMITS} from '../limits';
import type {Rule} from '../types';
import {NOT_CHECKED, PASS, UNCORRECTABLE} from './outcomes';

const factsSchema = z.object({
  measuredMm: z.number().optional(),
  requiredMm: z.number(),
  requiredDh: z.number(),
});
export type LengthFacts = z.infer<typeof factsSchema>;

type Length = Pick<Rule<LengthFacts>, 'title' | 'topic' | 'plainTopic'> & {
  length: LengthId;
  measuredMm: (section: Section) => number | undefined;
  applies?: (section: Section) => boolean;
  /** Completes "The ports are 1500 mm …". */
  relation: string;
  matters: string;
};

const LEAST_SHOWN_DH = 0.1;

/** A failing length is under its multiple of Dh, even where only rounding the limit up fails it. */
function multipleOf(
  section: Section,
  lengthMm: number,
  requiredDh: number,
  fails: boolean,
): string {
  const multiple = lengthMm / hydraulicDiameterMm(section);
  if (!fails) return figureNear(multiple, 0, 1);
  if (multiple < LEAST_SHOWN_DH) return lengthMm === 0 ? '0' : `under ${figure(LEAST_SHOWN_DH)}`;
  return figureNear(Math.min(multiple, requiredDh - 1e-6), requiredDh, 1);
}

/** A rule that a length reaches a multiple of the hydraulic diameter. */
export function lengthRule(rule: Length): Rule<LengthFacts> {
  const {length, title, topic, plainTopic} = rule;
  return {
    group: 'length',
    title,
    topic,
    plainTopic,
    factsSchema,
    judge(section) {
      const measuredMm = rule.measuredMm(section);
      const facts = {
        measuredMm,
        requiredMm: requiredMm(section, length),
        requiredDh: LIMITS.lengthsDh[length],
      };
      if (measuredMm !== undefined)
        return {...(spareMm(section, length, measuredMm) >= 0 ? PASS : UNCORRECTABLE), facts};
      return {...NOT_CHECKED, ...(rule.applies?.(section) === false && {applicable: false}), facts};
    },
    words({outcome, applicable, facts}, section) {
      const {measuredMm, requiredDh} = facts;
      const required = `${mm(facts.requiredMm)} (${requiredDh} Dh)`;
      if (measuredMm === undefined) {
        const measured =
          applicable === false ? 'The run does not end at the open outlet' : 'Not entered';
        return {measured, required};
      }
      const multiple = multipleOf(section, measuredMm, requiredDh, outcome === 'fail');
      const measured = `${mm(measuredMm)} (${multiple} Dh)`;
      if (outcome === 'pass') return {measured, required};
      return {
        measured,
        required,
        explanation: {
          shortfall: `${mm(withoutNoise(facts.requiredMm - measuredMm))} short.`,
          matters: rule.matters,
          whyUncorrectable:
            'The length is set by where the ports are. Moving or adding probe points cannot change it.',
        },
        deviation: `The ports are ${mm(measuredMm)} (${multiple} hydraulic diameters) ${rule.relation}, where EN 15259 recommends ${mm(facts.requiredMm)} (${requiredDh}).`,
      };
    },
  };
}
