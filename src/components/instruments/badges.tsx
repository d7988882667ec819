import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Phase} from '../../services/instruments/connection';
import type {State} from '../../services/instruments/messages';
import type {Verdict} from '../../services/runs/verdict';
import {describeRatio, VERDICT_WORDS} from '../../services/runs/verdictWords';
import {Badge, type BadgeProps} from '../base/Badge';
import {Text} from '../base/Text';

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

const VERDICTS: Record<Verdict, Omit<BadgeProps, 'label'>> = {
  pass: {tone: 'pass', icon: 'pass'},
  'pass-whole-run': {tone: 'pass', icon: 'pass'},
  incomplete: {tone: 'caution', icon: 'warning'},
  fail: {tone: 'fail', icon: 'fail'},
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

export function VerdictBadge({verdict}: {verdict: Verdict}): ReactElement {
  const words = VERDICT_WORDS[verdict];
  // With the prefix, the longest verdict would not fit on one line.
  const label = verdict === 'pass-whole-run' ? words : `Isokinetic: ${words.toLowerCase()}`;
  return <Badge testID="verdict" label={label} {...VERDICTS[verdict]} />;
}

/** Stands beside the verdict in a row of badges. */
export function WholeRunRatio({ratioPct}: {ratioPct: number}): ReactElement {
  return (
    <Text face="smallStrong" testID="whole-run" style={styles.amongBadges}>
      {`Whole run ${describeRatio(ratioPct)}`}
    </Text>
  );
}

const styles = StyleSheet.create({amongBadges: {alignSelf: 'center'}});
