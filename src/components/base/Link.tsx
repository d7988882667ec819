import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colours, space, TARGET} from '../theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

type Props = {label: string; icon: IconName; isExpanded?: boolean; onPress: () => void};

/** A button that looks like a line of small text. Its touch area extends into the gaps around it. */
export function Link({label, icon, isExpanded, onPress}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({pressed}) => [styles.line, pressed && styles.pressed]}
    >
      <Text face="smallStrong" tone="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} colour={colours.accent} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    marginVertical: -6,
  },
  label: {flexShrink: 1},
  pressed: {opacity: 0.65},
});
