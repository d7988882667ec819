import type {ReactElement} from 'react';
import {StatusBadge} from '../../../components/check/StatusBadge';
import {useLargeText} from '../../../components/theme';
import type {Step} from '../../../services/editor/draft';
import {isFlowRule, RULES, type Standing} from '../../../services/en15259';

export const SUMMARY_LINES = 2;

type Props = {verdict: Standing; step: Step; hasProblem: boolean};

/** The flow check may be far below the reading being typed, so on Traverse its failures are named here. */
export function EditorStatus({verdict, step, hasProblem}: Props): ReactElement {
  const hasLargeText = useLargeText();
  const failed = step === 'traverse' ? verdict.failed.filter(isFlowRule) : [];
  const titles = failed.map(rule => RULES[rule].title.toLowerCase()).join(', ');
  // A problem takes the summary's place. In large text the badge alone can fill the bar.
  const lines = hasProblem || (hasLargeText && failed.length === 0) ? 0 : SUMMARY_LINES;
  return <StatusBadge verdict={verdict} lines={lines} failure={titles && `Fails: ${titles}`} />;
}
