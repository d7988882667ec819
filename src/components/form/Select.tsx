import {Picker} from '@react-native-picker/picker';
import {useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button} from '../base/Button';
import {Dialog} from '../base/Dialog';
import {Text} from '../base/Text';
import {colours, faces, RADIUS, space, TARGET} from '../theme';
import type {Option} from './Segments';

type Props<T extends string> = {
  label: string;
  value: T;
  options: readonly Option<T>[];
  onChange: (value: T) => void;
};

function OptionPicker<T extends string>({label, value, options, onChange}: Props<T>): ReactElement {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={picked => picked !== value && onChange(picked)}
      dropdownIconColor={colours.accent}
      style={Platform.OS !== 'ios' && styles.picker}
      itemStyle={styles.item}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a tall wheel that reports every value it stops on, so it opens in a dialog. */
function WheelPicker<T extends string>(props: Props<T>): ReactElement {
  const {label, value, options, onChange} = props;
  const [turnedTo, setTurnedTo] = useState<T>();
  const chosen = options.find(option => option.value === value)?.label ?? 'Choose';
  const close = (): void => setTurnedTo(undefined);
  const choose = (): void => {
    close();
    if (turnedTo !== undefined && turnedTo !== value) onChange(turnedTo);
  };
  return (
    <>
      <Button
        name={`${label}: ${chosen}`}
        icon="expand"
        label={chosen}
        onPress={() => setTurnedTo(value)}
      />
      {turnedTo !== undefined && (
        <Dialog
          title={label}
          actions={[{kind: 'primary', label: 'Choose', onPress: choose}]}
          onClose={close}
        >
          <OptionPicker {...props} value={turnedTo} onChange={setTurnedTo} />
        </Dialog>
      )}
    </>
  );
}

/** Android's picker goes on showing a choice that was not taken, so it is then replaced by a new one. */
function SpinnerPicker<T extends string>(props: Props<T>): ReactElement {
  const [picked, setPicked] = useState<T>();
  const [refusals, setRefusals] = useState(0);
  if (picked !== undefined) {
    setPicked(undefined);
    if (picked !== props.value) setRefusals(refusals + 1);
  }
  const pick = (value: T): void => {
    setPicked(value);
    props.onChange(value);
  };
  return <OptionPicker key={refusals} {...props} onChange={pick} />;
}

export function Select<T extends string>(props: Props<T>): ReactElement {
  return (
    <View style={styles.select}>
      <Text>{props.label}</Text>
      {Platform.OS === 'ios' ? (
        <WheelPicker {...props} />
      ) : (
        <View style={styles.box}>
          {Platform.OS === 'android' ? <SpinnerPicker {...props} /> : <OptionPicker {...props} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  select: {gap: space.xs},
  box: {
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: RADIUS,
    paddingHorizontal: space.xs,
  },
  picker: {
    ...faces.body,
    minHeight: TARGET,
    width: '100%',
    borderWidth: 0,
    color: colours.text,
    backgroundColor: 'transparent',
  },
  item: {fontFamily: faces.body.fontFamily, color: colours.text},
});
