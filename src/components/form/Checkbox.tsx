import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../base/Icon';
import {Tappable} from '../base/Tappable';
import {Text} from '../base/Text';
import {colours, RADIUS, space, TARGET} from '../theme';

type Props = {
  label: string;
  hint: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

/** A yes or no, laid out like a field. The whole row takes the tap. */
export function Checkbox({label, hint, isChecked, onChange}: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(!isChecked)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        <Text face="small" tone="muted">
          {hint}
        </Text>
      </View>
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="tick" colour={colours.surface} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: TARGET},
  pressed: {backgroundColor: colours.accentTint},
  words: {flex: 1},
  box: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: RADIUS,
  },
  checked: {borderColor: colours.accent, backgroundColor: colours.accent},
});
