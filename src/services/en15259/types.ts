import {z} from 'zod';
import type {Plan, Section} from '../sampling';

/** One Δp per point, in running order; null where none was taken. */
export type Readings = readonly (number | null)[];

/** `tempC` is the gas temperature at each point, given only where the points differ. */
export type TraverseReadings = {deltaPPa?: Readings; tempC?: readonly number[]};

export type Flow = TraverseReadings & {
  /** The traverses on other grids whose failures still count, the latest first. */
  earlier?: readonly TraverseReadings[];
  swirlDeg?: number;
  reverseFlow?: boolean;
};

export const gridFactsSchema = z.object({lines: z.int(), pointsPerLine: z.int()});

export const judgementSchema = z.object({
  outcome: z.enum(['pass', 'fail', 'not-checked']),
  /** Given with every failure. */
  correctable: z.boolean().optional(),
  /** False where the rule is not checked because it has no bearing on this section. */
  applicable: z.literal(false).optional(),
  /** The suggested grid, where it would do better than the plan's. */
  offer: gridFactsSchema.optional(),
});

/** What a rule found, as numbers. */
export type Judgement<Facts> = z.infer<typeof judgementSchema> & {facts: Facts};
export type Outcome = Judgement<unknown>['outcome'];

/** Why a failure stands. Each part is whole sentences. */
export type Explanation = {
  shortfall: string;
  /** The three lengths have none of their own: they share the advice on the ports' place. */
  remedy?: string;
  matters: string;
  whyUncorrectable: string;
};

export type RuleWords = {
  measured: string;
  required: string;
  note?: string;
  /** For a failure that correction cannot mend. */
  explanation?: Explanation;
  /** A failure's sentence in the deviation statement. */
  deviation?: string;
  /** A passed flow rule's phrase in the deviation statement. */
  met?: string;
};

export type Rule<Facts> = {
  group: 'length' | 'plan' | 'flow';
  title: string;
  /** The rule's name inside a sentence for the technician. */
  topic: string;
  /** The same for the plant's owner. */
  plainTopic: string;
  factsSchema: z.ZodType<Facts>;
  judge(section: Section, plan: Plan, flow: Flow): Judgement<Facts>;
  words(judgement: Judgement<Facts>, section: Section): RuleWords;
};

export const statusSchema = z.enum(['draft', 'compliant', 'corrected', 'noncompliant']);
export type Status = z.infer<typeof statusSchema>;
