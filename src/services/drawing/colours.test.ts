import {grounds, inks, levels} from './colours';

/** Relative luminance as WCAG defines it. */
function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

test.each(Object.entries(inks))('%s keeps 7 : 1 on every ground', (_, ink) => {
  for (const ground of Object.values(grounds))
    expect((luminance(ground) + 0.05) / (luminance(ink) + 0.05)).toBeGreaterThanOrEqual(7);
});

test.each(Object.entries(levels))('text keeps 7 : 1 on %s', (_, level) => {
  expect((luminance(level) + 0.05) / (luminance(inks.text) + 0.05)).toBeGreaterThanOrEqual(7);
});
