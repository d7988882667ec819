import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {adviceFor, type Advice} from '../../services/runs/guidance';
import {describeRatio} from '../../services/runs/verdictWords';
import {Badge, type BadgeProps} from '../base/Badge';
import {Text} from '../base/Text';
import {useTextScale} from '../theme';

const LOOKS: Record<Advice, BadgeProps> = {
  raise: {label: 'Raise the flow', tone: 'fail', icon: 'fail'},
  hold: {label: 'Within limits', tone: 'pass', icon: 'pass'},
  lower: {label: 'Lower the flow', tone: 'fail', icon: 'fail'},
};

const LEAST_WIDTH = 140;

type Props = {label: string; ratioPct: number | undefined; testID: string};

/** An isokinetic ratio, with what to do about it. */
export function RatioAdvice({label, ratioPct, testID}: Props): ReactElement {
  const minWidth = LEAST_WIDTH * useTextScale();
  return (
    <View accessible testID={testID} style={[styles.ratio, {minWidth}]}>
      <Text face="small" tone="muted">
        {label}
      </Text>
      <Text face="figure">{ratioPct === undefined ? '–' : describeRatio(ratioPct)}</Text>
      {ratioPct !== undefined && <Badge {...LOOKS[adviceFor(ratioPct)]} />}
    </View>
  );
}

const styles = StyleSheet.create({ratio: {flex: 1, gap: 2}});
