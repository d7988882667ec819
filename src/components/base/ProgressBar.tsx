import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, RADIUS} from '../theme';

export function ProgressBar({label, percent}: {label: string; percent: number}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 12, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colours.rule},
  done: {height: '100%', backgroundColor: colours.accent},
});
