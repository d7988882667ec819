import type {ReactElement} from 'react';
import {
  isGeometryOnly,
  statusLabel,
  summaryOf,
  type Standing,
  type Status,
} from '../../services/en15259';
import {Badge, type BadgeProps} from '../base/Badge';
import {Text} from '../base/Text';
import {useTextScale} from '../theme';

type Look = Pick<BadgeProps, 'tone' | 'icon'>;

const LOOKS: Record<Status, Look> = {
  draft: {tone: 'caution', icon: 'draft'},
  compliant: {tone: 'pass', icon: 'pass'},
  corrected: {tone: 'pass', icon: 'corrected'},
  noncompliant: {tone: 'fail', icon: 'fail'},
};
const GEOMETRY_ONLY: Look = {tone: 'accent', icon: 'geometry'};

const LINE = 20;
const BADGE_TRIM = 8;

/** The height of a one-line badge with `lines` of summary under it. */
export function useStatusHeight(lines: number): number {
  return (1 + lines) * LINE * useTextScale() + BADGE_TRIM;
}

type Props = {
  verdict: Standing;
  lines?: number;
  /** Takes the summary's place. */
  failure?: string;
};

/** The status, and under it what fails and what was not checked, cut to `lines` if given. */
export function StatusBadge({verdict, lines, failure}: Props): ReactElement {
  const summary = failure || summaryOf(verdict);
  const look = isGeometryOnly(verdict) ? GEOMETRY_ONLY : LOOKS[verdict.status];
  return (
    <>
      <Badge testID="status" label={statusLabel(verdict)} {...look} />
      {lines !== 0 && (
        <Text face="small" tone={failure ? 'fail' : 'muted'} numberOfLines={lines}>
          {summary}
        </Text>
      )}
    </>
  );
}
