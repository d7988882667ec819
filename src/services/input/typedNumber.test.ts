import fc from 'fast-check';
import {QUANTITIES} from './quantities';
import {shownOf} from './shownNumber';
import {readNumber, textOf} from './typedNumber';

const read = (id, text) => readNumber(text, QUANTITIES[id]);

test.each([
  ['coefficientKp', '0,84', 0.84],
  ['coefficientKp', '1.000', 1],
  ['nozzleMm', '6,350', 6.35],
  ['diameterMm', ' 1 200 ', 1200],
  ['diameterMm', '1.200', 1200],
  ['diameterMm', 'Ø800', 800],
  ['diameterMm', '⌀ 800 mm', 800],
  ['diameterMm', '٨٠٠', 800],
  ['deltaPPa', '۱۲٫۵', 12.5],
  ['upstreamStraightMm', '6,000', 6000],
  ['upstreamStraightMm', '0', 0],
  ['upstreamStraightMm', '6 mm', 6],
  ['portLengthMm', '0', 0],
  ['portLengthMm', '10', 10],
  ['portCount', '2 ports', 2],
  ['tempC', '−5', -5],
  ['tempC', '+5', 5],
  ['swirlDeg', '-5', -5],
  ['swirlDeg', '5º', 5],
  ['baroHPa', '1.013,25', 1013.25],
  ['baroHPa', '800', 800],
  ['staticHPa', '-5', -5],
  ['staticHPa', '-15 hPa', -15],
  ['moisturePct', '0', 0],
  ['moisturePct', '0.6', 0.6],
  ['moisturePct', '0.12 %', 0.12],
  ['moisturePct', '12 Vol.-%', 12],
  ['moisturePct', '12 % (v/v)', 12],
  ['deltaPPa', '5.1250', 5.125],
  ['deltaPPa', '\t105\r\n', 105],
  ['deltaPPa', '105\tPa', 105],
])('%s reads %j', (id, text, value) => expect(read(id, text)).toEqual({value}));

test.each([
  ['diameterMm', '1.2 m', 1200],
  ['diameterMm', '1.250 m', 1250],
  ['diameterMm', '80 cm', 800],
  ['diameterMm', '31.5"', 800.1],
  ['upstreamStraightMm', '12 ft', 3657.6],
  ['upstreamStraightMm', '123.4567 m', 123456.7],
  ['staticHPa', '-120 Pa', -1.2],
  ['baroHPa', '101,3 kPa', 1013],
  ['baroHPa', '101.325 kPa', 1013.25],
  ['baroHPa', '1013 mb', 1013],
  ['baroHPa', '760 mmHg', 1013.25],
  ['baroHPa', '30 inHg', 1015.92],
  ['deltaPPa', '26.6 mmH2O', 260.857],
  ['deltaPPa', '1 in H₂O', 249.089],
  ['tempC', '150℃', 150],
  ['tempC', '423.15 K', 150],
  ['tempC', '302 °F', 150],
  ['tempC', '-40F', -40],
  ['targetFlowLmin', '1,2 m³/h', 20],
])('%s converts %j', (id, text, value) => expect(read(id, text)).toEqual({value}));

test('volumes convert, and three decimals are normal in m³', () => {
  const litres = {label: 'Volume', unit: 'L', min: 0, max: 100_000};
  expect(readNumber('1.234 m3', litres)).toEqual({value: 1234});
  expect(readNumber('250 l', {...litres, unit: 'm³'})).toEqual({value: 0.25});
});

test.each([
  ['portLengthMm', '0.15', {'150 mm': 150, '0.15 mm': 0.15}],
  ['upstreamStraightMm', '6', {'6000 mm': 6000, '6 mm': 6}],
  ['upstreamStraightMm', '60.000', {'60\u202f000 mm': 60000, '60 mm': 60}],
  ['diameterMm', '1.2', {'1200 mm': 1200}],
  ['tempC', '1,250', {'1.25 °C': 1.25}],
  ['deltaPPa', '1.250', {'1250 Pa': 1250, '1.25 Pa': 1.25}],
  ['baroHPa', '760', {'1013.25 hPa': 1013.25, '760 hPa': 760}],
  ['baroHPa', '101.3', {'1013 hPa': 1013}],
  ['baroHPa', '101325', {'1013.25 hPa': 1013.25}],
  ['baroHPa', '101,325', {'1013.25 hPa': 1013.25}],
  ['moisturePct', '0.12', {'12 % vol': 12, '0.12 % vol': 0.12}],
  ['staticHPa', '-15', {'−15 Pa': -0.15, '−15 hPa': -15}],
  ['staticHPa', '-1,200', {'−1200 Pa': -12, '−1.2 hPa': -1.2}],
  ['staticHPa', '-12,000', {'−12\u202f000 Pa': -120, '−12 Pa': -0.12, '−12 hPa': -12}],
  ['coefficientKp', '1.002', {'1': 1}],
  ['nozzleMm', '0.25', {'6.35 mm': 6.35}],
])('%s asks about %j', (id, text, offered) => {
  const {choices} = read(id, text).problem;
  expect(choices.map(choice => [choice.label, read(id, choice.text).value])).toEqual(
    Object.entries(offered),
  );
});

test.each([
  ['diameterMm', '12abc', 'abc'],
  ['diameterMm', '800 Pa', '“Pa”'],
  ['diameterMm', '80 m', '80\u202f000 mm. Must be'],
  ['diameterMm', '1.2.3', 'decimal mark'],
  ['diameterMm', '1e999', 'Exponents'],
  ['deltaPPa', '10²', '²'],
  ['deltaPPa', 'Ø100', 'diameter'],
  ['deltaPPa', '1\t105', 'tab'],
  ['deltaPPa', '1 \r\n105', 'line break'],
  ['deltaPPa', '-\t5', 'tab'],
  ['targetFlowLmin', '20 Nl/min', 'Nl/min'],
  ['coefficientKp', '1.02', 'lowers it by 0.02 (2 %)'],
  ['coefficientKp', '1.2', 'Must be 0.5 to 1.'],
  ['swirlDeg', '-91', '−90 to 90°'],
])('%s refuses %j', (id, text, cause) => expect(read(id, text).problem.message).toContain(cause));

test('a negative Δp is flagged as that, and nothing else is', () => {
  const flags = ['-3', '−0,5 mmH2O', '-1,200', '20000', '-x'].map(
    text => read('deltaPPa', text).problem.negative,
  );
  expect(flags).toEqual([true, true, true, undefined, undefined]);
});

test.each([
  ['diameterMm', '800', undefined],
  ['diameterMm', '800 mm', undefined],
  ['diameterMm', '1.2 m', '= 1200 mm'],
  ['diameterMm', '1.200', '= 1200 mm'],
  ['diameterMm', '80 m', undefined],
  ['staticHPa', '-1,2', '= −120 Pa'],
  ['staticHPa', '-120 Pa', '= −1.2 hPa'],
  ['staticHPa', '-1 kPa', '= −10 hPa = −1000 Pa'],
])('%s echoes %j as %j', (id, text, echo) => expect(shownOf(text, QUANTITIES[id]).echo).toBe(echo));

test('a confirmed value shows as bare digits, and is asked about again once it is edited', () => {
  const shown = shownOf(textOf(-15, QUANTITIES.staticHPa), QUANTITIES.staticHPa);
  expect(shown).toEqual({text: '-15', statesUnit: false, echo: '= −1500 Pa'});
  expect(read('staticHPa', `${shown.text}0`).problem.choices).toHaveLength(2);
});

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
  '\t',
  'm',
  'K',
  'Ø',
  '٥',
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
      else expect(value >= each.min && value <= each.max).toBe(true);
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
