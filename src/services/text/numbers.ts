/** Figures that agree to this many decimals are equal everywhere: when read, judged and shown. */
export const DECIMALS = 8;
const SCALE = 10 ** DECIMALS;

/** Removes binary noise, so that 9 × 5.2 is 46.8 and a limit holds exactly. Never gives −0. */
export function settle(value: number): number {
  return Math.round(value * SCALE) / SCALE + 0;
}

/** Digits as a machine reads them: no grouping, no exponent, no trailing zeros. */
export function plain(value: number): string {
  return Number.isInteger(value)
    ? String(value)
    : settle(value)
        .toFixed(DECIMALS)
        .replace(/\.?0+$/, '');
}

function typeset(digits: string): string {
  return digits
    .replace(/^-(?=[0.]*$)/, '')
    .replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}

/** A figure for people: in full, or to a fixed number of decimals. */
export function figure(value: number, decimals?: number): string {
  return typeset(decimals === undefined ? plain(value) : value.toFixed(decimals));
}

/** The fewest decimals, from `decimals` up, at which a value cannot be taken for one of the limits. */
export function decimalsApart(value: number, limits: number[], decimals: number): number {
  const looksLike = (limit: number, places: number): boolean =>
    settle(value) !== limit && Number(value.toFixed(places)) === limit;
  let places = decimals;
  while (places < DECIMALS && limits.some(limit => looksLike(limit, places))) places += 1;
  return places;
}

/** A rounded figure that never looks like a limit it misses: 4.999 stays 4.999, not 5.0. */
export function figureApart(value: number, limits: number[], decimals: number): string {
  return figure(value, decimalsApart(value, limits, decimals));
}

export function mm(value: number): string {
  return `${figure(value)} mm`;
}

/** "812 B", "4.1 kB", "20 MB", in powers of 1,000. */
export function byteSize(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  const [size, unit] = bytes < 999_950 ? [bytes / 1e3, 'kB'] : [bytes / 1e6, 'MB'];
  return `${figure(Number(size.toFixed(1)))} ${unit}`;
}
