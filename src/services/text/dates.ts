export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A time that falls on the day "2026-05-04" in the phone's time zone. */
export function noonOn(day: string): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12).toISOString();
}

/** "4 May 2026" in the phone's time zone. */
export function longDate(when: string | Date): string {
  const date = new Date(when);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** "6 Jan 2027, 14:05" in the phone's time zone. The month is a word, so no locale misreads it. */
export function dateTime(when: string | Date): string {
  const date = new Date(when);
  const day = `${date.getDate()} ${MONTHS[date.getMonth()]?.slice(0, 3)} ${date.getFullYear()}`;
  return `${day}, ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** "6 Jan 2027, 14:05:09". */
export function dateTimeSeconds(when: number | string): string {
  const date = new Date(when);
  return `${dateTime(date)}:${twoDigits(date.getSeconds())}`;
}

/** "1:02:03" for 3,723 s. */
export function duration(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
