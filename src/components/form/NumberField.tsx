import type {ReactElement} from 'react';
import {Platform, type KeyboardTypeOptions} from 'react-native';
import {QUANTITIES, type Quantity, type QuantityId} from '../../services/input/quantities';
import {shownOf} from '../../services/input/typedNumber';
import {Field, type FieldProps} from './Field';

// The iOS number pads have no minus, in Safari too.
const SIGNED = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

function keypadFor({min, whole}: Quantity): KeyboardTypeOptions {
  if (min < 0) return SIGNED;
  return whole ? 'number-pad' : 'decimal-pad';
}

type Props<Id extends string> = Omit<FieldProps<Id>, 'label' | 'unit' | 'hideUnit' | 'echo'> & {
  label?: string;
} & ({field: QuantityId; quantity?: undefined} | {quantity: QuantityId});

/** Takes its label, unit, hint and keypad from its quantity, which by default is the one it is named after. */
export function NumberField<Id extends string>({
  quantity: id,
  label,
  hint,
  value,
  ...field
}: Props<Id>): ReactElement {
  const quantity = QUANTITIES[id ?? (field.field as QuantityId)];
  const {text, statesUnit, echo} = shownOf(value, quantity);
  return (
    <Field<Id>
      {...field}
      label={label ?? quantity.label}
      hint={hint ?? quantity.hint}
      value={text}
      unit={quantity.unit}
      hideUnit={statesUnit}
      echo={echo}
      keyboardType={keypadFor(quantity)}
    />
  );
}
