import {z} from 'zod';
import {correctionSchema, verdictSchema} from '../en15259';
import {assess, traversesOf, type Assessment} from './assessment';
import type {Inputs} from './inputs';
import {resultsOf, resultsSchema} from './results';
import {gridSchema} from './traverse';
import {APP_VERSION} from './version';

export const planSchema = gridSchema.extend({
  points: z.array(
    z.object({line: z.int(), index: z.int(), depthMm: z.number(), offsetMm: z.number().optional()}),
  ),
});

/** All that was worked out from a calculation's inputs, and the version of the app that did it. */
export const outcomeSchema = z.object({
  version: z.string(),
  plan: planSchema,
  /** The plan before the accepted correction, if there is one. */
  before: planSchema.optional(),
  corrections: z.array(correctionSchema),
  suggestedMoves: z.array(correctionSchema),
  verdict: verdictSchema,
  results: resultsSchema,
});
export type Outcome = z.infer<typeof outcomeSchema>;

/** Works everything out with today's rules and formulas. */
export function outcomeOf(inputs: Inputs): Outcome {
  const assessment = assess(inputs);
  const {plan, before, corrections, suggestedMoves, verdict} = assessment;
  return {
    version: APP_VERSION,
    plan,
    before: corrections.length > 0 ? before : undefined,
    corrections,
    suggestedMoves,
    verdict,
    results: resultsOf(inputs, assessment),
  };
}

/** The check as it was saved. Nothing is worked out again. */
export function savedAssessment(calculation: Inputs & {outcome: Outcome}): Assessment {
  const {plan, before = plan, corrections, suggestedMoves, verdict} = calculation.outcome;
  const {section} = calculation;
  return {section, plan, before, corrections, suggestedMoves, verdict, ...traversesOf(calculation)};
}
