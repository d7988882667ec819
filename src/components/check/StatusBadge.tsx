import type {ReactElement} from 'react';
import {STATUS_WORDS, type Status} from '../../services/en15259';
import {Badge, type BadgeProps} from '../base/Badge';

const LOOKS: Record<Status, Pick<BadgeProps, 'tone' | 'icon'>> = {
  draft: {tone: 'caution', icon: 'draft'},
  compliant: {tone: 'pass', icon: 'pass'},
  corrected: {tone: 'accent', icon: 'corrected'},
  noncompliant: {tone: 'fail', icon: 'fail'},
};

export function StatusBadge({status}: {status: Status}): ReactElement {
  return <Badge testID="status" label={STATUS_WORDS[status]} {...LOOKS[status]} />;
}
