import type {ReactElement} from 'react';
import type {Phase} from '../../services/instruments/connection';
import type {State} from '../../services/instruments/values';
import type {ReportVerdict} from '../../services/reports/report';
import {Badge, type BadgeProps} from '../base/Badge';

const PHASES: Record<Phase, BadgeProps> = {
  disconnected: {label: 'Disconnected', tone: 'muted', icon: 'disconnected'},
  connecting: {label: 'Connecting', tone: 'caution', icon: 'retry'},
  connected: {label: 'Connected', tone: 'pass', icon: 'connected'},
  error: {label: 'Connection error', tone: 'fail', icon: 'disconnected'},
};

const STATES: Record<State, BadgeProps> = {
  idle: {label: 'Idle', tone: 'muted', icon: 'stop'},
  sampling: {label: 'Sampling', tone: 'pass', icon: 'start'},
  paused: {label: 'Paused', tone: 'caution', icon: 'pause'},
  error: {label: 'Instrument error', tone: 'fail', icon: 'warning'},
};

const VERDICTS: Record<ReportVerdict, BadgeProps> = {
  pass: {label: 'Isokinetic: pass', tone: 'pass', icon: 'pass'},
  fail: {label: 'Isokinetic: fail', tone: 'fail', icon: 'fail'},
};

export function ConnectionBadge({phase}: {phase: Phase}): ReactElement {
  return <Badge testID="connection" {...PHASES[phase]} />;
}

export function StateBadge({state, stale}: {state: State; stale: boolean}): ReactElement {
  const look = STATES[state];
  return (
    <Badge
      testID="state"
      {...look}
      {...(stale && {tone: 'muted', label: `${look.label} (stale)`})}
    />
  );
}

export function VerdictBadge({verdict}: {verdict: ReportVerdict}): ReactElement {
  return <Badge testID="verdict" {...VERDICTS[verdict]} />;
}
