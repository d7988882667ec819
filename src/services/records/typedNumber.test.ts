import fc from 'fast-check';
import {QUANTITIES} from './quantities';
import {readNumber, textOf} from './typedNumber';

test.each([
  ['coefficientKp', '0,84', 0.84],
  ['diameterMm', ' 1 200 ', 1200],
  ['diameterMm', '1.200', 1200],
  ['diameterMm', '800 mm', 800],
  ['upstreamStraightMm', '6,000', 6000],
  ['tempC', '−5', -5],
  ['tempC', '+5', 5],
  ['baroHPa', '1.013,25', 1013.25],
  ['deltaPPa', '5.1250', 5.125],
])('%s reads "%s"', (id, text, value) => expect(readNumber(text, QUANTITIES[id])).toEqual({value}));

test.each([
  ['upstreamStraightMm', '60.000', 'can mean'],
  ['upstreamStraightMm', '6', 'metres'],
  ['diameterMm', '12abc', 'abc'],
  ['diameterMm', '1.2.3', 'decimal mark'],
  ['diameterMm', '1e999', 'Exponents'],
  ['baroHPa', '101.3', 'kPa'],
  ['staticHPa', '-150', 'Which'],
])('%s refuses "%s"', (id, text, cause) =>
  expect(readNumber(text, QUANTITIES[id]).problem.message).toContain(cause),
);

const RUNS = {seed: 15259, numRuns: 3000};
const quantity = fc.constantFrom(...Object.values(QUANTITIES));
const piece = fc.constantFrom(
  ..."0159.,' -+−e",
  '000',
  '200',
  '\u00a0',
  '\u200b',
  '２',
  'mm',
  'Pa',
  '%',
  '\n',
  'Infinity',
  '0x',
);
const text = fc.oneof(
  fc.array(piece, {maxLength: 8}).map(pieces => pieces.join('')),
  fc.string({unit: 'binary', maxLength: 50}),
);

test('any text is blank, a number in range, or a problem with a message and sound choices', () => {
  fc.assert(
    fc.property(quantity, text, (each, typed) => {
      const {value, problem} = readNumber(typed, each);
      if (problem) {
        expect([value, problem.message]).toEqual([undefined, expect.stringMatching(/[.?]$/)]);
        for (const choice of problem.choices ?? [])
          expect(readNumber(choice.text, each)).toEqual({value: expect.any(Number)});
      } else if (value === undefined) expect(typed).not.toMatch(/[\p{L}\p{N}]/u);
      else
        expect((value >= each.min && value <= each.max) || (each.orZero && value === 0)).toBe(true);
    }),
    RUNS,
  );
});

const inRange = quantity.chain(each => {
  const scale = each.whole ? 1 : 1000;
  const steps = fc.integer({min: Math.ceil(each.min * scale), max: Math.floor(each.max * scale)});
  return fc.tuple(
    fc.constant(each),
    steps.map(step => step / scale),
  );
});

test('a number in any locale’s form reads as itself or is asked about, and never as another', () => {
  const formats = ['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE'].flatMap(locale =>
    [true, false].map(useGrouping => new Intl.NumberFormat(locale, {useGrouping})),
  );
  fc.assert(
    fc.property(inRange, fc.constantFrom(...formats), ([each, meant], format) => {
      const {value, problem} = readNumber(format.format(meant), each);
      const offered = problem
        ? problem.choices.map(choice => readNumber(choice.text, each).value)
        : [value];
      expect(offered).toContain(meant);
    }),
    RUNS,
  );
});

test('a stored value’s text reads back with no question', () => {
  fc.assert(
    fc.property(inRange, ([each, value]) =>
      expect(readNumber(textOf(value, each), each)).toEqual({value}),
    ),
    RUNS,
  );
});
