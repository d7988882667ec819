import type {ReactElement} from 'react';
import {STATUS_WORDS, type Status, type Verdict} from '../../services/en15259';
import {Badge, type BadgeProps} from '../base/Badge';
import {Text} from '../base/Text';

const LOOKS: Record<Status, Pick<BadgeProps, 'tone' | 'icon'>> = {
  draft: {tone: 'caution', icon: 'draft'},
  compliant: {tone: 'pass', icon: 'pass'},
  corrected: {tone: 'accent', icon: 'corrected'},
  noncompliant: {tone: 'fail', icon: 'fail'},
};

/** The status, and under it what fails and what was not checked, cut to `lines` if given. */
export function StatusBadge({
  verdict: {status, summary},
  lines,
}: {
  verdict: Verdict;
  lines?: number;
}): ReactElement {
  return (
    <>
      <Badge testID="status" label={STATUS_WORDS[status]} {...LOOKS[status]} />
      <Text face="small" tone="muted" numberOfLines={lines}>
        {summary}
      </Text>
    </>
  );
}
