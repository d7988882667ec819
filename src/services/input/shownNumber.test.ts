import fc from 'fast-check';
import {QUANTITIES} from './quantities';
import {shownOf} from './shownNumber';
import {confirmed, readNumber, textOf, typedUnder} from './typedNumber';
import {chosenUnit, UNIT_SWITCHES, unitAfter} from './unitSwitches';

const {deltaPPa, baroHPa, staticHPa, meterL} = QUANTITIES;

test.each([
  ['deltaPPa', '12,5', 'mmH₂O', 122.583, 'Pa', '122.58'],
  ['deltaPPa', '0.5', 'inH₂O', 124.544, 'mmH₂O', '12.7'],
  ['deltaPPa', '100', 'Pa', 100, 'inH₂O', '0.4015'],
  ['staticHPa', '-800', 'Pa', -8, 'hPa', '-8'],
  ['baroHPa', '101.325', 'kPa', 1013.25, 'mmHg', '760'],
  ['baroHPa', '1013.25', 'hPa', 1013.25, 'inHg', '29.92'],
  ['meterL', '1234.5678', 'm³', 1234567.8, 'L', '1234567.8'],
])('%s %s under %s is %d, and shows in %s as %s', (id, typed, unit, value, other, converted) => {
  const quantity = QUANTITIES[id];
  const text = typedUnder(unit, typed, quantity);
  expect(readNumber(text, quantity)).toEqual({value});
  expect(shownOf(text, quantity, other).text).toBe(converted);
  expect(shownOf(text, quantity, unit).text).toBe(typed);
  expect(shownOf(confirmed(text), quantity, unit).text).toBe(typed);
});

test('a blank stays blank', () => {
  expect(typedUnder('mmH₂O', '', deltaPPa)).toBe('');
  expect(shownOf('', baroHPa, 'kPa')).toEqual({text: '', statesUnit: false});
});

test('a unit in the text wins over the one on show', () => {
  const text = typedUnder('mmH₂O', '2 hPa', deltaPPa);
  expect(readNumber(text, deltaPPa).value).toBe(200);
  expect(shownOf(text, deltaPPa, 'inH₂O')).toEqual({
    text: '2 hPa',
    statesUnit: true,
    echo: '= 200 Pa',
  });
});

test('text that cannot be converted keeps its unit, and is asked about in it', () => {
  const text = typedUnder('m³', '12.345', meterL);
  expect(shownOf(text, meterL, 'L')).toMatchObject({text: '12.345 m³', statesUnit: true});
  expect(readNumber(text, meterL).problem.choices.map(({label}) => label)).toEqual([
    '12\u202f345 m³',
    '12.345 m³',
  ]);
});

test('outside a field, a number states the unit that it was typed under', () =>
  expect(shownOf(typedUnder('Pa', '-120', staticHPa), staticHPa).text).toBe('-120 Pa'));

test('a saved reading shows again as it was typed', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...UNIT_SWITCHES.deltaP.units),
      fc.integer({min: 0, max: 4000}),
      (unit, hundredths) => {
        const typed = String(hundredths / 100);
        const {value} = readNumber(typedUnder(unit, typed, deltaPPa), deltaPPa);
        expect(shownOf(textOf(value, deltaPPa), deltaPPa, unit).text).toBe(typed);
      },
    ),
    {seed: 12, numRuns: 500},
  ));

test('each switch starts from the stored unit, and comes round to it', () => {
  for (const {unit, unitSwitch} of Object.values(QUANTITIES).filter(each => each.unitSwitch)) {
    expect(chosenUnit(unitSwitch, {[unitSwitch]: 'psi'})).toBe(unit);
    expect(unitAfter(unitSwitch, UNIT_SWITCHES[unitSwitch].units.at(-1))).toBe(unit);
  }
});
