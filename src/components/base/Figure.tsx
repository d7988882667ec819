import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useTextScale, type Tone} from '../theme';
import {Text} from './Text';

const LEAST_WIDTH = 140;

type Props = {
  label: string;
  value: string;
  tone?: Tone;
  large?: boolean;
  /** Under the value. */ note?: string;
  testID?: string;
};

/** A value under its label. */
export function Figure({label, value, tone, large, note, testID}: Props): ReactElement {
  const minWidth = LEAST_WIDTH * useTextScale();
  return (
    <View accessible style={[styles.figure, {minWidth}]}>
      <Text face="small" tone="muted">
        {label}
      </Text>
      <Text face={large ? 'display' : 'figure'} tone={tone} testID={testID}>
        {value}
      </Text>
      {note ? <Text face="cell">{note}</Text> : null}
    </View>
  );
}

/** Figures side by side, as many as fit. */
export function FigureGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  figure: {maxWidth: '100%'},
});
