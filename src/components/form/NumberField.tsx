import type {ReactElement} from 'react';
import {Platform, type KeyboardTypeOptions} from 'react-native';
import {isSeveralNumbers} from '../../services/input/numberText';
import {QUANTITIES, type Quantity, type QuantityId} from '../../services/input/quantities';
import {shownOf} from '../../services/input/shownNumber';
import {typedUnder} from '../../services/input/typedNumber';
import {Field, type FieldProps} from './Field';
import {UnitSwitch, useUnitOnShow} from './UnitSwitch';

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

type SetHere = 'label' | 'unit' | 'unitSwitch' | 'hideUnit' | 'echo' | 'onType' | 'takesPaste';

type Props<Id extends string> = Omit<FieldProps<Id>, SetHere> & {
  label?: string;
  /**
   * Takes a paste of several numbers, which then leaves the field as it is. A phone hands a paste
   * over already joined to the field's text, so there is no `text` unless the field was blank.
   */
  onPasteCells?: (text?: string) => void;
} & ({field: QuantityId; quantity?: undefined} | {quantity: QuantityId});

/**
 * Takes its label, unit, hint and keypad from its quantity, which by default is the one it is named after.
 * A cell follows the unit that its column's `QuantityHeading` shows.
 */
export function NumberField<Id extends string>({
  quantity: id,
  label,
  hint,
  value,
  onPasteCells,
  ...field
}: Props<Id>): ReactElement {
  const quantity = QUANTITIES[id ?? (field.field as QuantityId)];
  const unit = useUnitOnShow(quantity);
  const {text, statesUnit, echo} = shownOf(value, quantity, unit);
  const switchId = field.isCell || statesUnit ? undefined : quantity.unitSwitch;
  const takesPaste = (pasted: string): boolean => {
    if (!onPasteCells || !isSeveralNumbers(pasted)) return false;
    onPasteCells(pasted);
    return true;
  };
  const type = (typed: string): void => {
    const isPasted = Math.abs(typed.length - text.length) > 1;
    if (onPasteCells && isPasted && isSeveralNumbers(typed))
      onPasteCells(text === '' ? typed : undefined);
    else field.onChange(typedUnder(unit, typed, quantity));
  };
  return (
    <Field<Id>
      {...field}
      label={label ?? quantity.label}
      hint={hint ?? quantity.hint}
      value={text}
      unit={unit}
      unitSwitch={switchId && <UnitSwitch id={switchId} />}
      hideUnit={statesUnit || switchId !== undefined}
      echo={echo}
      keyboardType={keypadFor(quantity)}
      onType={type}
      takesPaste={takesPaste}
    />
  );
}
