import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../base/Tappable';
import {Text} from '../base/Text';
import {colours, RADIUS, space, TARGET, useLargeText} from '../theme';

export type Option<T extends string> = {value: T; label: string};

type Props<T extends string> = {
  label: string;
  hideLabel?: boolean;
  /** One under another, for long labels. */
  stacked?: boolean;
  value: T | undefined;
  options: readonly Option<T>[];
  onChange: (value: T) => void;
};

/** A choice among a few, all in view. */
export function Segments<T extends string>({
  label,
  hideLabel,
  stacked,
  value,
  options,
  onChange,
}: Props<T>): ReactElement {
  const hasLargeText = useLargeText();
  const inColumn = stacked ?? (hasLargeText && !hideLabel);
  return (
    <View style={styles.segments}>
      {!hideLabel && <Text>{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[styles.group, !inColumn && styles.inRow]}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => !chosen && onChange(option.value)}
              style={({pressed}) => [
                styles.option,
                pressed && styles.pressed,
                chosen && styles.chosen,
              ]}
            >
              <Text face="smallStrong" tone={chosen ? 'inverse' : 'accent'} style={styles.label}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {gap: space.xs},
  group: {
    gap: 1.5,
    borderWidth: 1.5,
    borderColor: colours.accent,
    borderRadius: RADIUS,
    backgroundColor: colours.accent,
    overflow: 'hidden',
  },
  inRow: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    paddingHorizontal: space.s,
    justifyContent: 'center',
    backgroundColor: colours.surface,
  },
  pressed: {backgroundColor: colours.accentTint},
  chosen: {backgroundColor: colours.accent},
  label: {textAlign: 'center'},
});
