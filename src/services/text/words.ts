/** "1 point", "8 points". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a", "a and b", "a, b and c". */
export function listed(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a, b and 3 more". */
export function listedFirst(items: readonly (string | number)[], named: number): string {
  const rest = items.length - named;
  return listed(rest > 0 ? [...items.slice(0, named), `${rest} more`] : items);
}

const MOST_NUMBERED = 8;

/** "point 4", "points 1 and 4", or the first few and how many more. */
export function numbered(noun: string, numbers: readonly number[]): string {
  const named = numbers.length > MOST_NUMBERED ? MOST_NUMBERED - 1 : MOST_NUMBERED;
  return `${noun}${numbers.length === 1 ? '' : 's'} ${listedFirst(numbers, named)}`;
}

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  þ: 'th',
  ς: 'σ',
};

/** Text without case or accents, and with a point for a comma, for searching and sorting. */
export function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/,/g, '.');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** In UTF-8. */
export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
