import {figure, plain, settle} from '../text/numbers';
import {accepts, type Quantity} from './quantities';

/** Text that the user can take with one tap in place of what they typed. */
export type Choice = {label: string; text: string};

export type Problem = {
  message: string;
  choices?: Choice[];
  /** More digits could still make it right, so it need not look like an error yet. */
  unfinished?: boolean;
  /** The number is below zero, in a field that takes no such number. */
  negative?: boolean;
};

/** Blank text has neither a value nor a problem. */
export type Typed = {value?: number; problem?: Problem};

export const MOST_NUMBER_CHARACTERS = 40;

/** `1.200` or `6,000`: thousands, or three decimals. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const refuse = (message: string, more?: Omit<Problem, 'message'>): Typed => ({
  problem: {message, ...more},
});

export function withUnit(value: number, {unit}: Pick<Quantity, 'unit'>): string {
  return figure(value) + (unit === '' || unit === '°' ? unit : ` ${unit}`);
}

/** The text that a field shows for a value. It reads back as that value with no question asked. */
export function textOf(value: number | null | undefined, quantity: Quantity): string {
  if (value === null || value === undefined) return '';
  const digits = plain(value) + (AMBIGUOUS.test(plain(Math.abs(value))) ? '0' : '');
  return Math.abs(value) > (quantity.askBeyond ?? Infinity) ? `${digits} ${quantity.unit}` : digits;
}

const choiceOf = (value: number, quantity: Quantity, label?: string): Choice => ({
  label: label ?? `${plain(value).replace('-', '−')} ${quantity.unit}`.trim(),
  text: textOf(value, quantity),
});

function tidy(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2019/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Every size that the digits can mean: none, one or two. */
function meaningsOf(digits: string): number[] {
  const grouped = GROUPED.exec(digits);
  const ungrouped = grouped && !AMBIGUOUS.test(digits) ? null : UNGROUPED.exec(digits);
  return [
    grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`,
    ungrouped && `0${ungrouped[1]}.${ungrouped[2] ?? ''}`,
  ].flatMap(number => (number ? Number(number) : []));
}

function refuseSuffix(suffix: string, quantity: Quantity): Typed {
  if (/^e[+-]?\d+$/i.test(suffix))
    return refuse('Exponents are not read. Type the number in full.');
  const unit = quantity.unit ? `a number in ${quantity.unit}` : 'a number alone';
  return refuse(`“${suffix}” is not understood. This field takes ${unit}.`);
}

function refuseRange(value: number, quantity: Quantity, unfinished: boolean): Typed {
  const {min, max, unit, whole, mistakenFor = []} = quantity;
  if (whole && !Number.isInteger(value)) return refuse('Must be a whole number.');
  const range = `Must be ${quantity.orZero ? '0, or ' : ''}${figure(min)} to ${withUnit(max, quantity)}.`;
  if (value < 0 && min >= 0) return refuse(range, {negative: true});
  const other = mistakenFor.find(
    ({factor}) => value !== 0 && accepts(quantity, settle(value * factor)),
  );
  const meant = settle(value * (other?.factor ?? 1));
  if (!other || meant === 0) return refuse(range, {unfinished});
  const message = `Is that in ${other.name}? In ${unit} it is ${plain(meant)}. ${range}`;
  return refuse(message, unfinished ? {unfinished} : {choices: [choiceOf(meant, quantity)]});
}

function askUnit(value: number, quantity: Quantity): Typed | undefined {
  const other = quantity.mistakenFor?.[0];
  if (!other || Math.abs(value) <= (quantity.askBeyond ?? Infinity)) return undefined;
  const asOther = withUnit(value, {unit: other.name});
  const asOwn = withUnit(value, quantity);
  const inOther = withUnit(value / other.factor, {unit: other.name});
  return refuse(`${asOwn} is ${inOther}, which is unusually large. Which did you mean?`, {
    choices: [
      choiceOf(settle(value * other.factor), quantity, asOther),
      choiceOf(value, quantity, asOwn),
    ],
  });
}

/** Reads a number as people type it, or says why it cannot. It never guesses. */
export function readNumber(text: string, quantity: Quantity): Typed {
  if (text.length > MOST_NUMBER_CHARACTERS) return refuse('Too long to be a number.');
  const typed = tidy(text);
  if (typed === '') return {};
  const [, sign = '', padded = '', suffix = ''] = /^([+-]?) ?([\d.,' ]*)(.*)$/.exec(typed) ?? [];
  const digits = padded.trim();
  if (!/\d/.test(digits)) {
    return suffix
      ? refuse(`“${typed}” is not a number.`)
      : refuse('Type the digits.', {unfinished: true});
  }
  if (
    suffix &&
    ![quantity.unit.toLowerCase(), ...(quantity.spellings ?? [])].includes(suffix.toLowerCase())
  ) {
    return refuseSuffix(suffix, quantity);
  }

  const meanings = meaningsOf(digits).map(size => settle(sign === '-' ? -size : size));
  const [value, rival] = meanings.filter(meaning => accepts(quantity, meaning));
  if (value === undefined) {
    const likeliest = meanings.at(-1);
    if (likeliest !== undefined) {
      return refuseRange(likeliest, quantity, likeliest < quantity.min && /^\d+[.,]?$/.test(typed));
    }
    return /[ ']/.test(digits)
      ? refuse('Digits are grouped in threes, as in 1 200.')
      : refuse('There is more than one decimal mark.');
  }
  if (rival !== undefined) {
    return refuse(
      `“${sign}${digits}” can mean ${plain(value)} or ${plain(rival)}. Which did you mean?`,
      {
        choices: [choiceOf(value, quantity), choiceOf(rival, quantity)],
      },
    );
  }
  return (suffix ? undefined : askUnit(value, quantity)) ?? {value};
}
