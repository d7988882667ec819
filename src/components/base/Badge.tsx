import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, RADIUS, space, tints, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export type BadgeProps = {label: string; tone: Tone; icon: IconName; testID?: string};

/** A state as icon, word and colour together. */
export function Badge({label, tone, icon, testID}: BadgeProps): ReactElement {
  return (
    <View
      testID={testID}
      style={[styles.badge, {backgroundColor: tints[tone], borderColor: colours[tone]}]}
    >
      <Icon name={icon} colour={colours[tone]} size={16} />
      <Text face="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
