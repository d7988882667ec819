import {z} from 'zod';
import type {Plan, Section} from '../sampling';
import type {Correction} from './changes';
import {check, findingOf, isFailure, statusOf} from './check';
import {verdictAwaitsRunEnd} from './lengths';
import {findingSchema, isFlowRule, ruleIdSchema, type Finding} from './rules';
import {statusSchema, type Flow} from './types';

/** As much of a verdict as a badge or a list shows. */
export const standingSchema = z.object({
  status: statusSchema,
  failed: z.array(ruleIdSchema),
  /** A rule that does not apply is not among them. */
  unchecked: z.array(ruleIdSchema),
  /** `checked` once all four flow rules have an outcome. */
  flow: z.enum(['unmeasured', 'partial', 'checked']),
  /** The answer to the outlet question could fail the section. */
  awaitsAnswer: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

export const verdictSchema = standingSchema.extend({findings: z.array(findingSchema)});
export type Verdict = z.infer<typeof verdictSchema>;

function flowProgress(findings: readonly Finding[]): Standing['flow'] {
  const flow = findings.filter(({rule}) => isFlowRule(rule));
  const open = flow.filter(({outcome}) => outcome === 'not-checked').length;
  if (open === 0) return 'checked';
  const traverse = findingOf(findings, 'min-pressure')?.facts;
  return open < flow.length || traverse?.read || traverse?.hasEarlier ? 'partial' : 'unmeasured';
}

export function verdictOn(
  section: Section,
  plan: Plan,
  flow: Flow,
  corrections: readonly Correction[],
): Verdict {
  const findings = check(section, plan, flow);
  const failed = findings.filter(isFailure).map(({rule}) => rule);
  const awaitsAnswer = verdictAwaitsRunEnd(section);
  return {
    status: awaitsAnswer && failed.length === 0 ? 'draft' : statusOf(findings, corrections),
    failed,
    unchecked: findings.flatMap(({rule, outcome, applicable}) =>
      outcome === 'not-checked' && applicable !== false ? rule : [],
    ),
    flow: flowProgress(findings),
    awaitsAnswer,
    findings,
  };
}

/** Nothing fails, but the status stays at draft until the outlet question is answered. */
export function isHeldForAnswer({awaitsAnswer, failed}: Standing): boolean {
  return awaitsAnswer && failed.length === 0;
}

/** Nothing fails, but only because the flow has not been put to the test. */
export function isGeometryOnly({status, flow}: Pick<Standing, 'status' | 'flow'>): boolean {
  return (status === 'compliant' || status === 'corrected') && flow !== 'checked';
}
