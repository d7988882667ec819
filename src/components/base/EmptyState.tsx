import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export function EmptyState({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} colour={colours.accent} size={48} />
      <Text face="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  centred: {textAlign: 'center'},
});
