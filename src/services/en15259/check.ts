import type {Plan, Section} from '../sampling';
import {RULES} from './rules';
import type {Correction, Finding, Flow, Status} from './types';

/** One finding per rule, in the rules' order. */
export function check(section: Section, plan: Plan, flow: Flow = {}): Finding[] {
  return RULES.map(({judge, ...identity}) => ({...identity, ...judge(section, plan, flow)}));
}

export const isCorrectable = (finding: Finding): boolean =>
  finding.outcome === 'fail' && finding.correctable;

export function statusOf(
  findings: readonly Finding[],
  corrections: readonly Correction[] = [],
): Status {
  const failures = findings.filter(finding => finding.outcome === 'fail');
  if (failures.length > 0) return failures.every(isCorrectable) ? 'draft' : 'noncompliant';
  return corrections.length > 0 ? 'corrected' : 'compliant';
}

/** "2,400 mm (2.0 Dh), needs 6,000 mm (5 Dh)". */
export function describeFinding(finding: Finding): string {
  const found = finding.outcome === 'not-checked' ? finding.missing : finding.measured;
  return `${found}, needs ${finding.required}`;
}
