import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {figure} from '../../services/text/numbers';
import {Text} from '../base/Text';
import {colours, RADIUS, space} from '../theme';

type Props = {lmin: number | undefined; isFromTraverse: boolean | undefined};

/** The biggest figure of a point's screen. */
export function FlowToSet({lmin, isFromTraverse}: Props): ReactElement {
  const source = isFromTraverse ? 'from the traverse' : 'at the meter';
  return (
    <View accessible style={styles.box}>
      <Text face="smallStrong" tone={isFromTraverse ? 'caution' : 'muted'}>
        {lmin === undefined ? 'Flow to set, once the Δp is read' : `Flow to set, ${source}`}
      </Text>
      <View testID="flow-to-set" style={styles.figure}>
        <Text face="hero">{lmin === undefined ? '–' : figure(lmin, 2)}</Text>
        <Text face="figure"> L/min</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: RADIUS,
    backgroundColor: colours.accentTint,
  },
  figure: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline'},
});
