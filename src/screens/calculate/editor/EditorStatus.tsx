import type {ReactElement} from 'react';
import {StatusBadge} from '../../../components/check/StatusBadge';
import type {Step} from '../../../services/editor/draft';
import {isFlowRule, RULES, type Standing} from '../../../services/en15259';

type Props = {verdict: Standing; step: Step; lines: number};

/** The flow check may be far below the reading being typed, so on Traverse its failures are named here. */
export function EditorStatus({verdict, step, lines}: Props): ReactElement {
  const failed = step === 'traverse' ? verdict.failed.filter(isFlowRule) : [];
  const titles = failed.map(rule => RULES[rule].title.toLowerCase()).join(', ');
  return <StatusBadge verdict={verdict} lines={lines} failure={titles && `Fails: ${titles}`} />;
}
