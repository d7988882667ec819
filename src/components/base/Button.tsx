import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colours, RADIUS, space, TARGET, useLargeText} from '../theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';
import {useLatestHandler} from './useLatestHandler';

const INKS = {primary: 'inverse', secondary: 'accent', quiet: 'accent', danger: 'fail'} as const;

export type ButtonProps = {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  name?: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** Shows the icon alone; the label is still its name. */
  iconOnly?: boolean;
  disabled?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
  /** A quick second tap counts too. For steps such as Next. */
  repeats?: boolean;
};

export function Button({
  label,
  name = label,
  onPress,
  kind = 'secondary',
  icon,
  iconOnly,
  disabled,
  grow,
  repeats,
}: ButtonProps): ReactElement {
  const hasLargeText = useLargeText();
  const press = useLatestHandler(onPress);
  const tone = disabled ? 'muted' : INKS[kind];
  return (
    <Tappable
      role="button"
      aria-label={name}
      disabled={disabled}
      repeats={repeats}
      onPress={press}
      style={({pressed}) => [
        styles.button,
        styles[kind],
        hasLargeText && styles.tight,
        iconOnly && styles.iconOnly,
        grow && styles.grow,
        disabled && kind !== 'quiet' && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {icon && (iconOnly || !hasLargeText) && (
        <Icon name={icon} colour={tone === 'inverse' ? colours.surface : colours[tone]} />
      )}
      {!iconOnly && (
        <Text face="strong" tone={tone} style={styles.label}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

/** Buttons side by side, wrapping when they do not fit. */
export function ButtonRow({children}: Pick<ViewProps, 'children'>): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  primary: {backgroundColor: colours.accent, borderColor: colours.accent},
  secondary: {backgroundColor: colours.surface, borderColor: colours.accent},
  quiet: {borderColor: 'transparent'},
  danger: {backgroundColor: colours.surface, borderColor: colours.fail},
  disabled: {backgroundColor: colours.page, borderColor: colours.rule},
  tight: {paddingHorizontal: space.s},
  iconOnly: {paddingHorizontal: 0},
  grow: {flexGrow: 1},
  pressed: {opacity: 0.65},
  label: {flexShrink: 1, textAlign: 'center'},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
