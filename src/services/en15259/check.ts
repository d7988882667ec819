import type {Plan, Section} from '../sampling';
import type {Correction} from './changes';
import {RULE_IDS, RULES, type Finding, type RuleId} from './rules';
import type {Flow, Status} from './types';

/** One finding per rule, in the rules' order. */
export function check(section: Section, plan: Plan, flow: Flow = {}): Finding[] {
  const find = <Id extends RuleId>(rule: Id): Finding<Id> => ({
    rule,
    ...RULES[rule].judge(section, plan, flow),
  });
  return RULE_IDS.map(find);
}

export function findingOf<Id extends RuleId>(
  findings: readonly Finding[],
  rule: Id,
): Finding<Id> | undefined {
  return findings.find(finding => finding.rule === rule) as Finding<Id> | undefined;
}

export const isFailure = (finding: Finding): boolean => finding.outcome === 'fail';
export const isCorrectable = (finding: Finding): boolean => finding.correctable === true;

export function statusOf(
  findings: readonly Finding[],
  corrections: readonly Correction[] = [],
): Status {
  const failures = findings.filter(isFailure);
  if (failures.length > 0) return failures.every(isCorrectable) ? 'draft' : 'noncompliant';
  return corrections.length > 0 ? 'corrected' : 'compliant';
}
