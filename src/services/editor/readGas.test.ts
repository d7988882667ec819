import {molarMassOf} from '../calculation/gas';
import {readDraft} from './readDraft';
import {
  after,
  duct,
  edit,
  exampleGas,
  points,
  read,
  readAll,
  readAt,
  reopen,
  saved,
  status,
} from './testing/drafts';

const gas = texts =>
  Object.entries(texts).map(([field, text]) => edit('typeCondition', {field, text}));
const tempAt = (position, text) => draft =>
  edit('typeReading', {grid: readDraft(draft).grid, position, quantity: 'pointTempC', text})(draft);
const example = (...steps) => after(duct('800'), exampleGas, ...steps);
const problemsOf = draft => [...readDraft(draft).problems.values()];

test('each point has its velocity, whatever is wrong at another', () => {
  // 13.01 m/s at 150 °C, times √(473.15 / 423.15).
  const {velocities} = readDraft(example(read(100, 100, '12abc'), tempAt(1, '200')));
  expect([...velocities]).toEqual([
    [1, expect.closeTo(13.01, 2)],
    [2, expect.closeTo(13.76, 1)],
  ]);
});

test('a traverse with only temperatures is saved', () =>
  expect(saved(example(tempAt(2, '0'))).traverses[0].rows[2].pointTempC).toBe(0));

test('temperatures typed into an older traverse do not cancel a later one’s failure', () => {
  const draft = example(
    readAll(4, 100),
    points('8'),
    read(0),
    points('4'),
    [0, 1, 2, 3].map(position => tempAt(position, '150')),
  );
  expect(status(draft)).toBe('noncompliant');
});

test('O₂ and CO₂ replace the typed molar mass until one is cleared', () => {
  const draft = reopen(example(gas({molarMass: '30', o2Pct: '10', co2Pct: '18'})));
  expect(readDraft(draft).results.gas.molarMass).toBeCloseTo(31.28);
  expect(molarMassOf(readDraft(after(draft, gas({co2Pct: ''}))).conditions).molarMass).toBe(30);
  expect(problemsOf(after(draft, gas({molarMass: 'x'})))).toEqual([]);
});

test('O₂ and CO₂ may add up to 100, and no more', () => {
  expect(problemsOf(example(gas({o2Pct: '20.1', co2Pct: '79.9'})))).toEqual([]);
  expect(problemsOf(example(gas({o2Pct: '21', co2Pct: '80'})))).toMatchObject([
    {field: 'co2Pct', message: 'O₂ and CO₂ add up to more than 100 %: 21 + 80.'},
  ]);
});

test('a moisture above saturation is questioned, and each answer lasts', () => {
  const draft = example(gas({tempC: '60', moisturePct: '25'}));
  // 199.5 of 1013 hPa.
  const answered = problemsOf(draft)[0].choices.map(({text}) =>
    after(draft, gas({moisturePct: text})),
  );
  expect(answered.map(each => saved(reopen(each)).conditions.moisturePct)).toEqual([19.7, 25]);
  expect(problemsOf(after(draft, gas({tempC: '100'})))).toEqual([]);
});

test('a velocity over 60 m/s is questioned once', () => {
  // 13.01 × √21 is 59.6, and × √22 is 61.0.
  const draft = example(read(2100, 2200));
  const problems = problemsOf(draft);
  expect(problems).toMatchObject([
    {reason: 'Check “Δp 2”', message: expect.stringContaining('61.0 m/s')},
  ]);
  const kept = after(draft, readAt(1, problems[0].choices[0].text));
  expect(saved(reopen(kept)).traverses[0].rows[1].deltaPPa).toBe(2200);
});
