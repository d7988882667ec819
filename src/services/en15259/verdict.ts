import type {Plan, Section} from '../sampling';
import {counted, listed} from '../text/words';
import {portAdvice, topicsOf, type PortAdvice} from './advice';
import {check, isCorrectable, statusOf} from './check';
import {verdictAwaitsRunEnd} from './lengths';
import {deviationStatement} from './statement';
import type {Correction, Finding, Flow, Status} from './types';

export const STATUS_WORDS: Record<Status, string> = {
  draft: 'Draft',
  compliant: 'Compliant',
  corrected: 'Corrected',
  noncompliant: 'Noncompliant',
};

export const OUTCOME_WORDS: Record<Finding['outcome'], string> = {
  fail: 'Fail',
  pass: 'Pass',
  'not-checked': 'Not checked',
};

/** The paragraphs that follow an explanation's shortfall. */
export const EXPLANATION_PARTS = [
  {part: 'matters', lead: 'Why it matters'},
  {part: 'whyUncorrectable', lead: 'Why it cannot be corrected'},
  {part: 'remedy', lead: 'What to do'},
] as const;

export const SCOPE_NOTE = 'The app reports the rules that it checked. It does not certify a site.';

/** All that is said about a section, the same on every screen and in every export. */
export type Verdict = {
  status: Status;
  /** What follows the badge: "1 rule fails · flow not measured yet". */
  summary: string;
  /** Failures first, those that stand before those that can be corrected. */
  findings: Finding[];
  /** How much of what fails a correction would mend. */
  mendable: 'nothing' | 'some' | 'all';
  /** Nothing fails, but the outlet question could change that, so the status is held at draft. */
  heldForAnswer: boolean;
  advice?: PortAdvice;
  statement?: string;
};

function rank(finding: Finding): number {
  if (finding.outcome === 'fail') return finding.correctable ? 1 : 0;
  return finding.outcome === 'pass' ? 2 : 3;
}

function summarise(findings: Finding[], awaitsAnswer: boolean): string {
  const failures = topicsOf(findings, 'fail').length;
  const flow = findings.filter(finding => finding.group === 'flow');
  const flowOpen = topicsOf(flow, 'not-checked').length;
  const siteOpen = topicsOf(
    findings.filter(finding => finding.group !== 'flow'),
    'not-checked',
  );
  const parts = [
    failures > 0 && `${counted(failures, 'rule')} ${failures === 1 ? 'fails' : 'fail'}`,
    awaitsAnswer && 'outlet question unanswered',
    flowOpen > 0 && (flowOpen === flow.length ? 'flow not measured yet' : 'flow partly checked'),
    siteOpen.length > 0 && `${listed(siteOpen)} not checked`,
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(' · ') : `all ${findings.length} rules pass`;
}

export function verdictOn(
  subject: {section: Section; plan: Plan; flow: Flow; corrections: readonly Correction[]},
  name?: string,
): Verdict {
  const {section, plan, flow, corrections} = subject;
  const findings = check(section, plan, flow);
  const status = statusOf(findings, corrections);
  const awaitsAnswer = verdictAwaitsRunEnd(section);
  const heldForAnswer = awaitsAnswer && (status === 'compliant' || status === 'corrected');
  const stands = status === 'noncompliant';
  const mendableIfAny = stands ? 'some' : 'all';
  return {
    status: heldForAnswer ? 'draft' : status,
    summary: summarise(findings, awaitsAnswer),
    findings: [0, 1, 2, 3].flatMap(place => findings.filter(finding => rank(finding) === place)),
    mendable: findings.some(isCorrectable) ? mendableIfAny : 'nothing',
    heldForAnswer,
    advice: portAdvice(section, findings),
    statement: stands ? deviationStatement(section, findings, name) : undefined,
  };
}
