/** Every ink has a contrast of 7 : 1 or more on every ground. */
export const inks = {
  text: '#101820',
  muted: '#3f4b56',
  accent: '#0a4a82',
  pass: '#0b5429',
  fail: '#921111',
  caution: '#634000',
} as const;

export const grounds = {
  surface: '#ffffff',
  page: '#eef1f4',
  accentTint: '#e3eef9',
  passTint: '#e2f3e7',
  failTint: '#fdecea',
  cautionTint: '#fff3d6',
} as const;

/** From low to high, for a quantity shown by colour. Only the `text` ink is written on them. */
export const levels = {
  level1: '#e3eef9',
  level2: '#c9def3',
  level3: '#afceed',
  level4: '#93bce6',
  level5: '#78abdf',
} as const;

export const colours = {
  ...inks,
  ...grounds,
  ...levels,
  rule: '#cfd6dd',
  outline: '#66727e',
  scrim: 'rgba(16, 24, 32, 0.6)',
} as const;

export type Tone = keyof typeof inks;

export const tints: Record<Tone, string> = {
  text: grounds.page,
  muted: grounds.page,
  accent: grounds.accentTint,
  pass: grounds.passTint,
  fail: grounds.failTint,
  caution: grounds.cautionTint,
};
