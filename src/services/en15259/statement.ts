import {pointCount, type Grid, type Section} from '../sampling';
import {longDate} from '../text/dates';
import {figure, mm} from '../text/numbers';
import {capitalised, counted, listed} from '../text/words';
import {findingOf} from './check';
import {isFlowRule, RULES, wordsOf, type Finding, type RuleId} from './rules';
import {traverseName} from './rules/traverseRule';
import type {Verdict} from './verdict';

export type StatementSubject = {
  section: Section;
  plan: Grid;
  verdict: Verdict;
  /** Left out where the section has no name that a client would know. */
  name?: string;
  surveyedAt: string;
  /** The technician's own sentences. */
  remarks?: string;
};

function opening({section, name, surveyedAt}: StatementSubject): string {
  const size =
    section.shape === 'circular'
      ? `${mm(section.diameterMm)} diameter`
      : `${figure(section.widthMm)} × ${mm(section.depthMm)}`;
  return `Measurement section${name ? ` "${name}"` : ''} (${section.shape}, ${size}), surveyed ${longDate(surveyedAt)}.`;
}

function describePlan(plan: Grid): string {
  return pointCount(plan) === 1
    ? 'The plan has 1 point, at the centre.'
    : `The plan has ${pointCount(plan)} points on ${counted(plan.lines, 'line')}.`;
}

/** The flow criteria that passed, and how far a traverse got if it is unfinished. */
function describeFlow({section, plan, verdict}: StatementSubject): string[] {
  const {findings, flow, failed} = verdict;
  if (flow === 'unmeasured') return ['The gas flow has not been measured.'];
  const met = findings.flatMap(finding => wordsOf(finding, section).met ?? []).join(', ');
  const count = pointCount(plan);
  if (flow === 'checked' && !failed.some(isFlowRule))
    return [`${capitalised(traverseName(count))} met the flow criteria: ${met}.`];

  const {read = 0, hasEarlier} = findingOf(findings, 'min-pressure')?.facts ?? {};
  const progress =
    read > 0
      ? `The pitot pressure has been read at ${read} of the ${count} planned points.`
      : 'The planned points have not been measured yet.';
  return [
    met && `Within the flow criteria: ${met}.`,
    read < count && (read > 0 || hasEarlier) ? progress : '',
  ];
}

function describeUnchecked({unchecked, flow}: Verdict): string {
  const topics = unchecked
    .filter(rule => flow !== 'unmeasured' || !isFlowRule(rule))
    .map(rule => RULES[rule].plainTopic);
  return topics.length > 0 ? `Not checked: ${listed(topics)}.` : '';
}

/** Where the run ends at the outlet there is no other disturbance, so the outlet's sentence says it all. */
function isCoveredByOutlet({rule}: Finding, section: Section): boolean {
  return rule === 'downstream' && section.distanceToOutletMm === section.downstreamStraightMm;
}

const isAboutPoints = (rule: RuleId): boolean => rule === 'point-count' || rule === 'wall-distance';

/** One factual paragraph for the plant's owner. Only a noncompliant section has one. */
export function deviationStatement(subject: StatementSubject): string | undefined {
  const {section, plan, verdict, remarks} = subject;
  if (verdict.status !== 'noncompliant') return undefined;
  const deviations = (belongs: (rule: RuleId) => boolean): string[] =>
    verdict.findings
      .filter(finding => belongs(finding.rule) && !isCoveredByOutlet(finding, section))
      .flatMap(finding => wordsOf(finding, section).deviation ?? []);
  return [
    opening(subject),
    ...deviations(rule => !isAboutPoints(rule)),
    ...describeFlow(subject),
    describePlan(plan),
    ...deviations(isAboutPoints),
    describeUnchecked(verdict),
    remarks,
  ]
    .filter(Boolean)
    .join(' ');
}
