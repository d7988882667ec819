import {plain} from '../text/numbers';
import {mayBeGrouped, meaningsOf, partsOf, tidy} from './numberText';
import type {Quantity} from './quantities';
import {readNumber, statedUnit, withoutMarks, withUnit} from './typedNumber';
import {convert, UNITS, type UnitId} from './units';

export type Shown = {
  text: string;
  /** The text ends in a unit, so the field must not add its own. */
  statesUnit: boolean;
  /** What the text was read as, where that is not plain to see. */
  echo?: string;
};

/** A number in another unit: exact where only the decimal mark moves, else as a gauge would show it. */
export function convertedText(number: number, from: UnitId, to: UnitId): string {
  const converted = convert(number, from, to);
  if (Number.isInteger(Math.log10(UNITS[from].size / UNITS[to].size))) return plain(converted);
  return plain(Number(converted.toPrecision(Math.abs(converted) < 100 ? 4 : 5)));
}

function echoOf(value: number | undefined, from: UnitId, units: UnitId[]): string | undefined {
  if (value === undefined || units.length === 0) return undefined;
  return [...new Set(units)]
    .map(unit => `= ${withUnit(convert(value, from, unit), {unit})}`)
    .join(' ');
}

/**
 * How a field whose unit is `onShow` presents a form's text. A number typed under another unit is
 * converted for display only, so switching units never changes a form. Without `onShow` it is not
 * converted, and states its unit instead.
 */
export function shownOf(formText: string, quantity: Quantity, onShow?: UnitId): Shown {
  const {text, typedUnder = quantity.unit} = withoutMarks(formText);
  const parts = partsOf(tidy(text));
  const stated = statedUnit(parts.suffix, quantity);
  const {value} = readNumber(formText, quantity);
  const {unit, echoIn} = quantity;
  const fieldUnit = onShow ?? unit;
  const echoUnits: UnitId[] = echoIn && echoIn !== (stated ?? fieldUnit) ? [echoIn] : [];
  const hasNumber = /\d/.test(parts.digits);

  if (typedUnder === fieldUnit || parts.suffix || !hasNumber) {
    if ((stated ?? fieldUnit) !== fieldUnit || mayBeGrouped(parts.digits))
      echoUnits.unshift(stated && stated !== unit ? unit : fieldUnit);
    return {text, statesUnit: stated !== undefined, echo: echoOf(value, unit, echoUnits)};
  }
  const echo = echoOf(value, unit, echoUnits);
  const [only, other] = meaningsOf(parts);
  if (onShow && only !== undefined && other === undefined)
    return {text: convertedText(only, typedUnder, onShow), statesUnit: false, echo};
  if (onShow && value !== undefined)
    return {text: convertedText(value, unit, onShow), statesUnit: false, echo};
  return {text: `${text.trim()} ${typedUnder}`, statesUnit: true, echo};
}
