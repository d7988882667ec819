import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, RADIUS, space} from '../theme';
import {Heading} from './Text';

type Props = {title: string; accented?: boolean; testID?: string; children: ReactNode};

/** A titled, outlined part of a panel. */
export function Box({title, accented, testID, children}: Props): ReactElement {
  return (
    <View testID={testID} style={[styles.box, accented && styles.accented]}>
      <Heading face="strong">{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.m,
    gap: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  accented: {borderWidth: 2, borderColor: colours.accent},
});
