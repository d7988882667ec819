import {twoDigits} from '../text/dates';

/** A letter takes up to four bytes, and file systems allow 255 for the whole name. */
const MOST_TITLE_LETTERS = 48;

export type FileSubject = {
  /** What it is, such as "report". Coming first, it keeps a name from being empty, hidden or a reserved word. */
  kind: string;
  name: string;
  /** The record's own ISO time. */
  date: string;
};

function localDay(time: string): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** "report-Печь-2-2026-05-04.csv": only hyphens, and the letters and digits of any script. */
export function fileName(
  {kind, name, date}: FileSubject,
  extension: string,
  variant?: string,
): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const title = [...words.join('-')].slice(0, MOST_TITLE_LETTERS).join('').replace(/-$/, '');
  return `${[kind, title, localDay(date), variant].filter(Boolean).join('-')}.${extension}`;
}
