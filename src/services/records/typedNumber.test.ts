import fc from 'fast-check';
import {QUANTITIES} from './quantities';
import {readNumber, textOf} from './typedNumber';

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
