import {longDate, MONTHS, noonOn, twoDigits} from '../text/dates';
import type {Choice, Problem} from './typedNumber';

/** `day` is "2026-05-04". Blank text has neither a day nor a problem. */
export type TypedDay = {day?: string; problem?: Problem};

type Parts = {year: string; month: number; date: number};

const FIRST_YEAR = 1990;
const LAST_YEAR = 2099;
const MOST_CHARACTERS = 40;
const EXAMPLES = 'Type a date such as 2026-05-04, 4.5.2026 or 4 May 2026.';

export const dayInWords = (day: string): string => longDate(noonOn(day));

const refuse = (message: string, more?: Omit<Problem, 'message'>): TypedDay => ({
  problem: {message, ...more},
});

const choiceOf = (day: string): Choice => ({label: dayInWords(day), text: dayInWords(day)});

/** 1 for "Jan" or "january"; 0 for a word that is no month. */
function monthNamed(word: string): number {
  const begun = word.toLowerCase();
  return begun.length < 3 ? 0 : 1 + MONTHS.findIndex(name => name.toLowerCase().startsWith(begun));
}

/** Each way to read the text as a year, a month and a date, whether or not that day exists. */
function meaningsOf(text: string): Parts[] {
  const words = text.replace(/(\d)(st|nd|rd|th)\b/i, '$1').match(/\d+|[^\d\s.,/-]+/g) ?? [];
  const [first = '', second = '', third = ''] = words;
  if (words.length !== 3) return [];
  const parts = (year: string, month: string, date: string): Parts[] => {
    const isNumbered = /^\d\d?$/.test(month);
    const number = isNumbered ? Number(month) : monthNamed(month);
    return /^\d+$/.test(year) && /^\d\d?$/.test(date) && (isNumbered || number > 0)
      ? [{year, month: number, date: Number(date)}]
      : [];
  };
  if (/^\d{4}/.test(first)) return parts(first, second, third);
  const [dayFirst, monthFirst] = [parts(third, second, first), parts(third, first, second)];
  if (monthNamed(first)) return monthFirst;
  // Only with slashes or hyphens does anyone put the month's number first.
  if (monthNamed(second) || !/[/-]/.test(text)) return dayFirst;
  return [...dayFirst, ...monthFirst].sort((a, b) => Number(a.month > 12) - Number(b.month > 12));
}

function dayOf(parts: Parts): TypedDay {
  const {month, date} = parts;
  const year = Number(parts.year.length === 2 ? `20${parts.year}` : parts.year);
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    return refuse(`The year must be ${FIRST_YEAR} to ${LAST_YEAR}.`, {
      unfinished: parts.year.length < 4,
    });
  }
  if (month < 1 || month > 12) return refuse(`There is no month ${month}.`);
  // Day 0 of the next month is this month's last.
  const days = new Date(year, month, 0, 12).getDate();
  if (date < 1) return refuse('There is no day 0.', {unfinished: true});
  if (date > days) return refuse(`${MONTHS[month - 1]} ${year} has only ${days} days.`);
  return {day: `${year}-${twoDigits(month)}-${twoDigits(date)}`};
}

/** Reads a date as people write it, or says why it cannot. It never guesses. */
export function readDay(text: string): TypedDay {
  const typed = text.trim();
  if (typed === '') return {};
  if (typed.length > MOST_CHARACTERS) return refuse('Too long to be a date.');
  const meanings = meaningsOf(typed);
  const readings = meanings.map(dayOf);
  const days = [...new Set(readings.flatMap(({day}) => day ?? []))];
  if (days.length === 0) return readings[0] ?? refuse(EXAMPLES, {unfinished: true});
  const choices = days.map(choiceOf);
  if (meanings.some(({year}) => year.length === 2))
    return refuse('Type the year with four digits.', {choices, unfinished: true});
  if (days.length === 1) return {day: days[0]};
  const either = choices.map(({label}) => label).join(' or ');
  return refuse(`“${typed}” can mean ${either}. Which did you mean?`, {choices});
}
