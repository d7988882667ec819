import fc from 'fast-check';
import {fileName} from './fileName';

// Just after midnight where the test runs, so east of Greenwich it is still the day before in UTC.
const date = new Date(2026, 4, 4, 0, 30).toISOString();
const named = (name, variant?) => fileName({kind: 'report', name, date}, 'csv', variant);

test.each([
  ['../Forno "B"; già', 'report-Forno-B-già-2026-05-04.csv'],
  ['gia\u0300', 'report-già-2026-05-04.csv'],
  ['Печь №2', 'report-Печь-2-2026-05-04.csv'],
  ['煙突 1', 'report-煙突-1-2026-05-04.csv'],
  ['चिमनी', 'report-चिमनी-2026-05-04.csv'],
  ['a\u202etxt.exe', 'report-a-txt-exe-2026-05-04.csv'],
  ['☀️ ?', 'report-2026-05-04.csv'],
])('%s', (name, expected) => expect(named(name)).toBe(expected));

test('any name fits a file system, and keeps its date and form', () => {
  const names = fc.oneof(fc.string({unit: 'binary'}), fc.constant('𠮷'.repeat(120)));
  fc.assert(
    fc.property(names, name => {
      const made = fileName({kind: 'simulated-report', name, date}, 'csv', 'decimal-comma');
      expect(made).toMatch(
        /^simulated-report-[^/\\:*?"<>|%#.\s\p{C}]*2026-05-04-decimal-comma\.csv$/u,
      );
      expect(Buffer.byteLength(made)).toBeLessThanOrEqual(255);
    }),
    {seed: 15259, numRuns: 300},
  );
});
