/** Figures that agree to this many decimals are equal everywhere: when read, judged and shown. */
export const DECIMALS = 8;
const SCALE = 10 ** DECIMALS;

/** Removes binary noise, so that 9 × 5.2 is 46.8 and a limit holds exactly. Never gives −0. */
export function withoutNoise(value: number): number {
  return Math.round(value * SCALE) / SCALE + 0;
}

/** Digits as a machine reads them: no grouping, no exponent, no trailing zeros. */
export function plain(value: number): string {
  return Number.isInteger(value)
    ? String(value)
    : withoutNoise(value)
        .toFixed(DECIMALS)
        .replace(/\.?0+$/, '');
}

let decimalMark = '.';

/** Every figure that `write` makes has a decimal comma. Text from elsewhere stays as it is. */
export function withDecimalComma<T>(write: () => T): T {
  const outer = decimalMark;
  decimalMark = ',';
  try {
    return write();
  } finally {
    decimalMark = outer;
  }
}

const NARROW_SPACE = '\u202f';

/** Half of Europe reads "2,500" as two and a half, so only a space groups digits, from five up. */
function typeset(digits: string): string {
  return digits
    .replace(/^-(?=[0.]*$)/, '')
    .replace(/^-?\d{5,}/, whole => whole.replace(/\B(?=(\d{3})+$)/g, NARROW_SPACE))
    .replace('.', decimalMark)
    .replace('-', '−');
}

/** A figure for people: in full, or to a fixed number of decimals. */
export function figure(value: number, decimals?: number): string {
  return typeset(decimals === undefined ? plain(value) : value.toFixed(decimals));
}

/** The fewest decimals, from `decimals` up, at which a value cannot be taken for one of the limits. */
export function decimalsApart(value: number, limits: number[], decimals: number): number {
  const looksLike = (limit: number, places: number): boolean =>
    withoutNoise(value) !== limit && Number(value.toFixed(places)) === limit;
  let places = decimals;
  while (places < DECIMALS && limits.some(limit => looksLike(limit, places))) places += 1;
  return places;
}

/** A rounded figure that never looks like a limit it misses: 4.999 stays 4.999, not 5.0. */
export function figureApart(value: number, limits: number[], decimals: number): string {
  return figure(value, decimalsApart(value, limits, decimals));
}

/** Like `figureApart`, but with words where that would take many decimals: "just under 5". */
export function figureNear(value: number, limit: number, decimals: number): string {
  const needed = decimalsApart(value, [limit], decimals);
  return needed <= decimals + 1
    ? figure(value, needed)
    : `just ${value < limit ? 'under' : 'over'} ${figure(limit)}`;
}

/** A reading without the long decimals of a converted unit: 62, 260.9, and 5.04 beside a limit of 5. */
export function figureBrief(value: number, limit: number): string {
  return figure(Number(value.toFixed(decimalsApart(value, [limit], 1))));
}

export function mm(value: number): string {
  return `${figure(value)} mm`;
}

/** "812 B", "4.1 kB", "20 MB", in powers of 1000. */
export function byteSize(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  const [size, unit] = bytes < 999_950 ? [bytes / 1e3, 'kB'] : [bytes / 1e6, 'MB'];
  return `${figure(Number(size.toFixed(1)))} ${unit}`;
}
