import {figure, plain, withoutNoise} from '../text/numbers';
import {isAmbiguous, meaningsOf, partsOf, tidy, type NumberText} from './numberText';
import {accepts, isDoubtful, type Quantity} from './quantities';
import {convert, spellingOf, spellingsOf, UNITS, unitsLike, type UnitId} from './units';

/** Text that the user can take with one tap in place of what they typed. */
export type Choice = {label: string; text: string};

export type Problem = {
  message: string;
  choices?: Choice[];
  /** More typing could still make it right, so it need not look like an error yet. */
  unfinished?: boolean;
  /** The number is below zero, in a field that takes no such number. */
  negative?: boolean;
};

/** Blank text has neither a value nor a problem. */
export type Typed = {value?: number; problem?: Problem};

/** One way to understand the text: `number` in `unit`, which is `value` in the field's own unit. */
type Meaning = {number: number; unit: UnitId; value: number};

export const MOST_NUMBER_CHARACTERS = 40;

/** A conversion keeps this many digits, or as many as were typed. */
const CONVERTED_DIGITS = 6;

/**
 * Ends the text of a value that the user has confirmed or saved. So the answer goes wherever the
 * text goes, a stored draft included. Fields leave it out, and any edit therefore drops it.
 */
const CONFIRMED = '\u2063';

export const confirmed = (text: string): string => (isConfirmed(text) ? text : text + CONFIRMED);
export const isConfirmed = (text: string): boolean => text.endsWith(CONFIRMED);

/**
 * Joins typed text to the unit that its field showed, where that was not the stored one. So a text
 * means the same whatever unit is on show later, or on another phone.
 */
const UNDER = '\u2064';

export function typedUnder(unit: UnitId, text: string, quantity: Quantity): string {
  return unit === quantity.unit || text.trim() === '' ? text : text + UNDER + unit;
}

/** A form's text as it was typed, and the unit that was on show if that was not the stored one. */
export function withoutMarks(formText: string): {text: string; typedUnder?: UnitId} {
  const text = formText.replace(CONFIRMED, '');
  const at = text.lastIndexOf(UNDER);
  const unit = text.slice(at + 1);
  return at >= 0 && Object.hasOwn(UNITS, unit)
    ? {text: text.slice(0, at), typedUnder: unit as UnitId}
    : {text};
}

const refuse = (message: string, more?: Omit<Problem, 'message'>): Typed => ({
  problem: {message, ...more},
});

export function withUnit(value: number, {unit}: {unit: string}): string {
  return figure(value) + (unit === '' || unit === '°' ? unit : ` ${unit}`);
}

/** The text that a form holds for a value. It reads back as that value with no question asked. */
export function textOf(value: number | null | undefined, quantity: Quantity): string {
  if (value === null || value === undefined) return '';
  const digits = plain(value) + (isAmbiguous(plain(Math.abs(value))) ? '0' : '');
  return isDoubtful(quantity, value) ? confirmed(digits) : digits;
}

export function choiceOf(value: number, quantity: Quantity): Choice {
  return {label: withUnit(value, quantity), text: textOf(value, quantity)};
}

function meaningIn(unit: UnitId, number: number, quantity: Quantity): Meaning {
  if (unit === quantity.unit) return {number, unit, value: number};
  const digits = Math.max(CONVERTED_DIGITS, plain(number).replace(/\D/g, '').length);
  const value = withoutNoise(Number(convert(number, unit, quantity.unit).toPrecision(digits)));
  return {number, unit, value};
}

/** What the number would be in each unit that people type by mistake, where that is in range. */
export function otherMeanings(number: number, quantity: Quantity): Meaning[] {
  return (quantity.mistakenFor ?? [])
    .map(unit => meaningIn(unit, number, quantity))
    .filter(({value}) => value !== 0 && accepts(quantity, value));
}

/** One choice for each distinct value. A meaning in `labelledIn` keeps that unit on its button. */
function choicesOf(
  meanings: readonly Meaning[],
  quantity: Quantity,
  labelledIn = quantity.echoIn,
): Choice[] {
  return meanings
    .filter(({value}, place) => meanings.findIndex(other => other.value === value) === place)
    .map(({number, unit, value}) => ({
      ...choiceOf(value, quantity),
      ...(unit === labelledIn && {label: withUnit(number, {unit})}),
    }));
}

/** The unit that follows the digits, if the field can take it. */
export function statedUnit(suffix: string, quantity: Quantity): UnitId | undefined {
  if (!suffix) return undefined;
  const spelling = spellingOf(suffix);
  if (quantity.nouns?.includes(spelling)) return quantity.unit;
  return unitsLike(quantity.unit).find(unit => spellingsOf(unit).includes(spelling));
}

function refuseSuffix(suffix: string, quantity: Quantity, onShow = quantity.unit): Typed {
  if (/^e[+-]?\d+$/i.test(suffix))
    return refuse('Exponents are not read. Type the number in full.');
  const unit = onShow ? `a number in ${onShow}` : 'a number alone';
  const begun = spellingOf(suffix);
  const spellings = unitsLike(quantity.unit).flatMap(spellingsOf);
  return refuse(`“${suffix}” is not understood. This field takes ${unit}.`, {
    unfinished: spellings.some(spelling => spelling.startsWith(begun)),
  });
}

function rangeOf(quantity: Quantity): string {
  return `Must be ${figure(quantity.min)} to ${withUnit(quantity.max, quantity)}.`;
}

function refuseRange(
  {number, unit, value}: Meaning,
  quantity: Quantity,
  unfinished: boolean,
): Typed {
  const {min, max, whole, offerMaxUpTo = max} = quantity;
  const range = rangeOf(quantity);
  if (value < 0 && min >= 0) return refuse(range, {negative: true});
  if (whole && !Number.isInteger(value)) return refuse('Must be a whole number.');
  if (value > max && value <= offerMaxUpTo) {
    const lessPct = Number((100 * (1 - max / value)).toPrecision(2));
    const difference = `${figure(value - max)} (${figure(lessPct)} %)`;
    return refuse(`${range} Using ${figure(max)} lowers it by ${difference}.`, {
      choices: [choiceOf(max, quantity)],
    });
  }
  if (unit === quantity.unit) return refuse(range, {unfinished});
  return refuse(`${withUnit(number, {unit})} is ${withUnit(value, quantity)}. ${range}`, {
    unfinished,
  });
}

/** Offers the likelier units first, and the number as typed too if it is in range. */
function askUnit(typed: Meaning, quantity: Quantity, unfinished: boolean): Typed | undefined {
  const others = otherMeanings(typed.number, quantity);
  const [likeliest] = others;
  if (!likeliest) return undefined;
  const {number, unit, value} = likeliest;
  const converted = withUnit(value, quantity);
  const question =
    unit === 'fraction'
      ? `Is that a fraction? ${figure(number)} of the gas is ${converted}.`
      : `Is that in ${UNITS[unit].name ?? unit}? ${withUnit(number, {unit})} is ${converted}.`;
  const inRange = accepts(quantity, typed.value);
  return refuse(inRange ? question : `${question} ${rangeOf(quantity)}`, {
    choices: choicesOf(inRange ? [...others, typed] : others, quantity),
    unfinished,
  });
}

function judge(meaning: Meaning, quantity: Quantity, unitIsSure: boolean, mayGrow: boolean): Typed {
  const {value} = meaning;
  const inRange = accepts(quantity, value);
  if (inRange && (unitIsSure || !isDoubtful(quantity, value))) return {value};
  const unfinished = mayGrow && value < (quantity.doubtUnder ?? quantity.min);
  const question = unitIsSure ? undefined : askUnit(meaning, quantity, unfinished);
  return question ?? (inRange ? {value} : refuseRange(meaning, quantity, unfinished));
}

function judgeAmbiguous(
  [thousands, decimals]: [Meaning, Meaning],
  {sign, digits}: NumberText,
  quantity: Quantity,
  unitIsSure: boolean,
  onShow?: UnitId,
): Typed {
  const fits = ({value}: Meaning): boolean =>
    accepts(quantity, value) && (unitIsSure || !isDoubtful(quantity, value));
  if (fits(thousands) && !fits(decimals)) return {value: thousands.value};
  const decimalsAreNormal = quantity.threeDecimals || UNITS[decimals.unit].threeDecimals;
  if (decimalsAreNormal && fits(decimals) && !fits(thousands)) return {value: decimals.value};

  const possible = [thousands, decimals].flatMap(meaning => [
    ...(unitIsSure || fits(meaning) ? [] : otherMeanings(meaning.number, quantity)),
    ...(accepts(quantity, meaning.value) ? [meaning] : []),
  ]);
  if (possible.length === 0)
    return refuseRange(decimalsAreNormal ? decimals : thousands, quantity, false);
  const choices = choicesOf(possible, quantity, onShow);
  const either = `“${sign}${digits}” can mean ${figure(thousands.number)} or ${figure(decimals.number)}.`;
  return refuse(`${either} ${choices.length > 1 ? 'Which did you mean?' : rangeOf(quantity)}`, {
    choices,
  });
}

/** Reads a number as people type it, in the field's own unit, or says why it cannot. It never guesses. */
export function readNumber(formText: string, quantity: Quantity): Typed {
  const {text, typedUnder: onShow} = withoutMarks(formText);
  if (text.length > MOST_NUMBER_CHARACTERS) return refuse('Too long to be a number.');
  const typed = tidy(text);
  if (typed === '') return {};
  if (/\t[+-]?[.,]?\d/.test(typed))
    return refuse('A tab or a line break splits this into several values. Enter one number.');
  const parts = partsOf(typed);
  const {hasDiameterSign, digits, suffix} = parts;
  if (hasDiameterSign && UNITS[quantity.unit].dimension !== 'length')
    return refuse(`“${typed}” is a diameter, which this field does not take.`);
  if (!/\d/.test(digits)) {
    return suffix
      ? refuse(`“${typed}” is not a number.`)
      : refuse('Type the digits.', {unfinished: true});
  }
  const stated = statedUnit(suffix, quantity);
  if (suffix && stated === undefined) return refuseSuffix(suffix, quantity, onShow);

  const [first, second] = meaningsOf(parts).map(number =>
    meaningIn(stated ?? onShow ?? quantity.unit, number, quantity),
  );
  if (!first) {
    return /[ ']/.test(digits)
      ? refuse('Digits are grouped in threes, as in 1 200.')
      : refuse('There is more than one decimal mark.');
  }
  const unitIsSure = (stated ?? onShow) !== undefined || isConfirmed(formText);
  return second
    ? judgeAmbiguous([first, second], parts, quantity, unitIsSure, onShow)
    : judge(first, quantity, unitIsSure, /^\d+[.,]?$/.test(typed));
}
