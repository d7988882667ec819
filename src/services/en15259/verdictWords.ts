import type {Section} from '../sampling';
import {capitalised, counted, listed} from '../text/words';
import {LIMITS} from './limits';
import {isFlowRule, RULE_IDS, RULES, wordsOf, type Finding, type RuleId} from './rules';
import type {Outcome} from './types';
import {isGeometryOnly, type Standing} from './verdict';

export const SCOPE_NOTE = 'The app reports the rules that it checked. It does not certify a site.';
export const OUTLET_QUESTION = 'Does this run end at the open outlet?';
export const OUTLET_QUESTION_REASON = `The downstream length is enough before a bend, but an open outlet needs ${LIMITS.lengthsDh.outlet} Dh.`;

export const OUTCOME_WORDS: Record<Outcome, string> = {
  fail: 'Fail',
  pass: 'Pass',
  'not-checked': 'Not checked',
};

export function outcomeWord({outcome, applicable}: Finding): string {
  return applicable === false ? 'Not applicable' : OUTCOME_WORDS[outcome];
}

/** "2400 mm (2.0 Dh), needs 6000 mm (5 Dh)". */
export function describeFinding(finding: Finding, section: Section): string {
  const {measured, required} = wordsOf(finding, section);
  return finding.applicable === false ? measured : `${measured}, needs ${required}`;
}

export function statusLabel(standing: Pick<Standing, 'status' | 'flow'>): string {
  return capitalised(standing.status) + (isGeometryOnly(standing) ? ', geometry only' : '');
}

export const topicsOf = (rules: readonly RuleId[]): string =>
  listed(rules.map(rule => RULES[rule].topic));

const isLocationRule = (rule: RuleId): boolean => !isFlowRule(rule);

/** What follows the badge: "1 rule fails · flow not measured yet". */
export function summaryOf({failed, unchecked, flow, awaitsAnswer}: Standing): string {
  const open = unchecked.filter(
    rule => isLocationRule(rule) && !(awaitsAnswer && rule === 'outlet'),
  );
  const parts = [
    failed.length > 0 &&
      `${counted(failed.length, 'rule')} ${failed.length === 1 ? 'fails' : 'fail'}`,
    awaitsAnswer && 'outlet question unanswered',
    flow === 'unmeasured' && 'flow not measured yet',
    flow === 'partial' && 'flow partly checked',
    open.length > 0 && `${topicsOf(open)} not checked`,
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(' · ') : 'every rule that applies passes';
}

export type VerdictLine = {title: string; outcome: Outcome; text: string};

/** One line for the location (lengths, ports and points), and one for the flow. */
export function verdictLines(standing: Standing): VerdictLine[] {
  const line = (
    title: string,
    belongs: (rule: RuleId) => boolean,
    withoutFailure: Omit<VerdictLine, 'title'>,
  ): VerdictLine => {
    const failed = standing.failed.filter(belongs);
    const open = standing.unchecked.filter(belongs);
    const {outcome, text} =
      failed.length > 0
        ? ({outcome: 'fail', text: `Fails on ${topicsOf(failed)}.`} as const)
        : withoutFailure;
    const namesOpen = open.length > 0 && open.length < RULE_IDS.filter(belongs).length;
    return {title, outcome, text: namesOpen ? `${text} Not checked: ${topicsOf(open)}.` : text};
  };
  const location = standing.awaitsAnswer
    ? ({outcome: 'not-checked', text: 'Waits for the outlet question.'} as const)
    : ({outcome: 'pass', text: 'Passes every rule checked.'} as const);
  const flow = {
    unmeasured: {outcome: 'not-checked', text: 'Not measured yet.'},
    partial: {outcome: 'not-checked', text: 'Partly checked.'},
    checked: {outcome: 'pass', text: 'The flow criteria are met.'},
  } as const;
  return [
    line('Location', isLocationRule, location),
    line('Flow', isFlowRule, flow[standing.flow]),
  ];
}
