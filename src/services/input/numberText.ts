import {withoutNoise} from '../text/numbers';

/** Typed text, taken apart. */
export type NumberText = {
  /** "Ø" before the number. */
  hasDiameterSign: boolean;
  sign: string;
  /** With their decimal and grouping marks. */
  digits: string;
  /** Whatever follows: a unit, or a mistake. */
  suffix: string;
};

const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PARTS = /^([Øø⌀∅Φφ]?) ?([+-]?) ?([\d.,' ]*)(.*)$/;

/** Plain digits, signs and spaces. A tab stands for every gap that parts two cells or two lines. */
export function tidy(text: string): string {
  return (
    text
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
      .replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))
      // Both Arabic-Indic sets start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/\u066a/g, '%')
      .replace(/[\u2019\u066c]/g, "'")
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .trim()
      .replace(/\s+/g, gap => (/[\t-\r\u2028\u2029]/.test(gap) ? '\t' : ' '))
  );
}

/** Takes tidy text apart. */
export function partsOf(typed: string): NumberText {
  const [, diameter, sign = '', digits = '', suffix = ''] = PARTS.exec(typed) ?? [];
  return {hasDiameterSign: Boolean(diameter), sign, digits: digits.trim(), suffix: suffix.trim()};
}

/** `1.200` or `6,000`: thousands, or three decimals. */
export function isAmbiguous(digits: string): boolean {
  return AMBIGUOUS.test(digits);
}

export function mayBeGrouped(digits: string): boolean {
  return GROUPED.test(digits);
}

/** Text that is no one number, but several with something between them. */
export function isSeveralNumbers(text: string): boolean {
  const typed = tidy(text);
  if (/[\t;].*\d|\d.*\t/.test(typed)) return true;
  const parts = partsOf(typed);
  const groups = parts.digits.split(/[ ,]+/).length;
  // Read as one number, “105 110 120” would be larger than any quantity.
  return groups > 1 && meaningsOf(parts).every(number => Math.abs(number) >= 1e8);
}

/** Every number that the text can mean: none, one, or the thousands and then the decimals. */
export function meaningsOf({sign, digits}: NumberText): number[] {
  const grouped = GROUPED.exec(digits);
  const ungrouped = UNGROUPED.exec(digits);
  return [
    grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`,
    ungrouped && `0${ungrouped[1]}.${ungrouped[2] ?? ''}`,
  ].flatMap(number => (number ? withoutNoise(Number(sign + number)) : []));
}
