import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {remainingMs, type Timer} from '../../services/runs/countdown';
import {twoDigits} from '../../services/text/dates';
import {Button} from '../base/Button';
import {Text} from '../base/Text';
import {space} from '../theme';

const SECOND_MS = 1000;

/** The time, renewed at each whole second of a running timer. */
function useNowMs(timer: Timer | undefined): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  const zeroMs = timer?.sinceMs === undefined ? undefined : timer.sinceMs - timer.spentMs;
  useEffect(() => {
    if (zeroMs === undefined) return undefined;
    const tick = (): void => {
      setNowMs(Date.now());
      timeout = setTimeout(tick, SECOND_MS - ((Date.now() - zeroMs) % SECOND_MS));
    };
    let timeout = setTimeout(tick, 0);
    return () => clearTimeout(timeout);
  }, [zeroMs]);
  return nowMs;
}

type Props = {
  timer: Timer | undefined;
  minutes: number;
  onStart: () => void;
  onPause: () => void;
  onReset: () => void;
};

/** The time left at a point, and then the time over. */
export function Countdown({timer, minutes, onStart, onPause, onReset}: Props): ReactElement {
  const leftS = Math.ceil(remainingMs(timer, minutes, useNowMs(timer)) / SECOND_MS);
  const isRunning = timer?.sinceMs !== undefined;
  const isPaused = timer !== undefined && !isRunning;
  const isOver = leftS <= 0;
  const seconds = Math.abs(leftS);
  const state = isPaused ? 'Paused' : 'Time left';
  return (
    <View style={styles.row}>
      <View style={styles.time}>
        <Text
          face={isOver ? 'smallStrong' : 'small'}
          tone={isOver ? 'caution' : 'muted'}
          aria-live="polite"
        >
          {isOver ? 'Time is up' : state}
        </Text>
        <Text face="display" tone={isOver ? 'caution' : 'text'} role="timer" testID="countdown">
          {`${leftS < 0 ? '+' : ''}${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`}
        </Text>
      </View>
      {isPaused && (
        <Button kind="quiet" icon="undo" iconOnly label="Reset the countdown" onPress={onReset} />
      )}
      <View style={styles.button}>
        {isRunning ? (
          <Button icon="pause" label="Pause" onPress={onPause} />
        ) : (
          <Button icon="start" label={isPaused ? 'Resume' : 'Start'} onPress={onStart} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s},
  time: {flexGrow: 1},
  button: {minWidth: 140},
});
