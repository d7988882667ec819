import fc from 'fast-check';
import {changeRow} from '../calculation/factWords';
import {edit} from '../editor/testing/drafts';
import {stamp} from '../storage/stamps';
import {edited} from './edits';
import {POINT_FIELDS, WHOLE_RUN_FIELDS} from './entries';
import {RUN_TERMS} from './facts';
import {runCautionsOf} from './figures';
import {missingForRun, newRun, suggestedMinutes} from './newRun';
import {readRun} from './readRun';
import {runInputFacts} from './sheet';
import {runSummaryOf} from './summary';
import {
  EXAMPLE_POINTS,
  EXAMPLE_WEIGHTS,
  exampleCalculation,
  exampleRun,
  finish,
  setUpRun,
  typeInto,
} from './testing/runs';

const withRow = (position, row) =>
  EXAMPLE_POINTS.map((each, i) => (i === position ? {...each, ...row} : each));
const withoutMeter = EXAMPLE_POINTS.map(({meterL: _, ...row}) => row);
const problemsOf = run => [...readRun(run).problems.values()];

test('the worked example fails at point 4', () => {
  const {results, judgement} = exampleRun().outcome;
  expect(results.points.map(point => point.targetLmin.toFixed(2))).toEqual([
    '17.14',
    '19.12',
    '20.90',
    '18.16',
  ]);
  expect(judgement).toMatchObject({verdict: 'fail', outside: [4], gaps: []});
  expect(judgement.wholePct).toBeCloseTo(96.9, 1);
  expect(results.sampleNormalDryM3).toBeCloseTo(0.5317, 4);
  expect(results.concentrationMgM3).toBeUndefined();
});

test('weights give moisture and dust, with the calculation’s O₂ unless one is measured', () => {
  const {outcome} = runSummaryOf(exampleRun({whole: EXAMPLE_WEIGHTS}));
  expect(outcome.moisturePct).toBeCloseTo(10.47, 2);
  expect(outcome.concentrationMgM3).toBeCloseTo(11.29, 2);
  expect(outcome.atReferenceO2MgM3).toBeCloseTo(10.26, 2);
  const measured = exampleRun({whole: {...EXAMPLE_WEIGHTS, measuredO2Pct: 11}});
  expect(measured.outcome.results.atReferenceO2MgM3).toBeCloseTo(11.29, 2);
});

test('the first and last readings alone pass as a whole run', () => {
  const {judgement} = exampleRun({rows: withoutMeter, whole: {meterEndL: 1584}}).outcome;
  expect(judgement.verdict).toBe('pass-whole-run');
  expect(judgement.wholePct).toBeCloseTo(96.9, 1);
});

test.each([
  [[], {id: 'no-points'}],
  [EXAMPLE_POINTS.slice(0, 2), {id: 'planned-points', done: 2, planned: 4}],
  [withRow(3, {deltaPPa: ''}), {id: 'no-delta-p', points: [4]}],
  [withRow(3, {meterL: ''}), {id: 'no-last-reading'}],
])('a run with something missing is incomplete (%#)', (rows, gap) => {
  expect(exampleRun({rows}).outcome.judgement).toMatchObject({verdict: 'incomplete', gaps: [gap]});
});

test('a point that was timed counts as sampled, so the last reading is not put on the point before', () => {
  const run = typeInto(setUpRun(), {meterEndL: 1584}, withoutMeter.slice(0, 3));
  const {judgement} = finish(edited(run, {type: 'startTimer', position: 3, atMs: 0})).outcome;
  expect(judgement).toMatchObject({verdict: 'incomplete', gaps: [{id: 'no-delta-p', points: [4]}]});
});

test.each([
  ['meterL.1', /cannot go backwards: it read 1135 L after point 1/, {}, withRow(1, {meterL: 1100})],
  ['meterL.1', /in m³/, {}, withRow(1, {meterL: 1.29})],
  ['meterL.3', /over 200 L\/min/, {}, withRow(3, {meterL: 15840})],
  ['meterL.3', /under 1 L\/min/, {}, withRow(3, {meterL: 1455})],
  ['meterEndL', /ended at 1584 L/, {meterEndL: 1590}, EXAMPLE_POINTS],
  ['meterEndL', /backwards/, {meterEndL: 900}, withoutMeter],
  ['deltaPPa.0', /zero means no flow/, {}, withRow(0, {deltaPPa: 0})],
  ['deltaPPa.0', /117\.6 m\/s/, {}, withRow(0, {deltaPPa: 8000})],
  ['waterG', /negative/, {waterG: -3}, EXAMPLE_POINTS],
  ['rinseMg', /negative/, {rinseMg: -0.2}, EXAMPLE_POINTS],
  ['measuredO2Pct', /under 21 %/, {measuredO2Pct: 21, o2RefPct: 11}, EXAMPLE_POINTS],
  ['measuredO2Pct', /more than 100 %/, {measuredO2Pct: 95}, EXAMPLE_POINTS],
])('%s: %s', (field, message, whole, rows) => {
  const run = exampleRun({whole, rows});
  expect(problemsOf(run)).toMatchObject([{field, message: expect.stringMatching(message)}]);
  expect(run.outcome).toBeUndefined();
});

test('an answered question is not asked again', () => {
  const run = typeInto(setUpRun(), {waterG: -3}, EXAMPLE_POINTS);
  const [{choices}] = problemsOf(run);
  expect(finish(typeInto(run, {waterG: choices[0].text})).outcome.input.waterG).toBe(-3);
});

test('readings that were all typed in m³ are converted together', () => {
  const run = typeInto(setUpRun(), {meterStartL: '1.0'}, [{deltaPPa: 80, meterL: '1.1350'}]);
  expect(problemsOf(run)).toMatchObject([{mayAllBeM3: true}]);
  const {figures, problems} = readRun(edited(run, {type: 'readMeterInM3'}));
  expect([problems.size, figures.results.spans[0].shownL]).toEqual([0, 135]);
});

test('a meter at 0 °C is a reading', () => {
  const {results} = exampleRun({rows: withRow(0, {meterTempC: 0})}).outcome;
  expect(results.spans[0].conversion).toBeCloseTo((0.99 * 1000) / 1013.25, 6);
});

test('an unreadable temperature is not replaced by the run’s', () => {
  const {figures} = readRun(typeInto(setUpRun(), {}, withRow(0, {pointTempC: '14x'})));
  expect(figures.results.points[0].targetLmin).toBeUndefined();
});

test('a sitting adds one history entry, and unreadable text stays out of the outcome', () => {
  const first = exampleRun();
  const halfway = finish(typeInto(first, {waterG: '5x'}, [{}, {}, {}, {meterL: 1597}]));
  expect(halfway).toMatchObject({
    outcome: first.outcome,
    history: first.history,
    hasUnappliedEntries: true,
  });
  const mended = finish(typeInto(halfway, {waterG: ''}));
  expect(mended.hasUnappliedEntries).toBeUndefined();
  expect(mended.history).toHaveLength(2);
  const {inputs, results} = mended.history[1];
  expect([...inputs, results[0]].map(change => changeRow(change, RUN_TERMS))).toEqual([
    {label: 'Meter reading 4', change: '1584 L → 1597 L'},
    {label: 'Verdict', change: 'Fail → Pass'},
  ]);
  expect(finish(typeInto(mended, {meterFactor: '0,99'})).history).toHaveLength(2);
});

test('whatever is typed is kept, and gives a run that can be stored', () => {
  const text = fc.oneof(fc.string({maxLength: 5}), fc.integer({min: -50, max: 2000}).map(String));
  const texts = fields => fc.dictionary(fc.constantFrom(...fields), text, {maxKeys: 2});
  const base = exampleRun();
  fc.assert(
    fc.property(texts(WHOLE_RUN_FIELDS), texts(POINT_FIELDS), (whole, row) => {
      const {entries} = finish(typeInto(base, whole, [{}, row]));
      expect(entries.whole).toMatchObject({...whole});
      expect(entries.points[1]).toMatchObject({...row});
    }),
    {seed: 12, numRuns: 200},
  );
});

test('minutes are suggested so that the time checks pass', () => {
  expect([1, 4, 7, 10, 48].map(suggestedMinutes)).toEqual([30, 7.5, 4.5, 3, 3]);
});

test('a second run has the first one’s settings, and none of its readings', () => {
  const first = exampleRun({whole: {...EXAMPLE_WEIGHTS, leakBeforeLmin: 0.1}});
  const {entries} = newRun(exampleCalculation(), {...stamp(), number: 2}, first);
  expect(entries.whole).toMatchObject({nozzleMm: '7', minutesPerPoint: '8', meterFactor: '0.99'});
  expect(entries.whole).toMatchObject({meterStartL: '', leakBeforeLmin: '', waterG: ''});
  expect(entries.points).toEqual([{}, {}, {}, {}]);
});

test('a calculation without a pitot or a moisture supports no run', () => {
  const calculation = exampleCalculation(
    edit('set', {values: {pitot: undefined}}),
    edit('typeCondition', {field: 'moisturePct', text: ''}),
  );
  expect(missingForRun(calculation)).toEqual(['pitot', 'moisturePct']);
  expect(newRun(calculation, {...stamp(), number: 1})).toBeUndefined();
});

describe('a value that was copied from the calculation', () => {
  const withGas = gas =>
    exampleCalculation(
      Object.entries(gas).map(([field, text]) => edit('typeCondition', {field, text})),
    );
  const changes = run => run.history.at(-1).inputs.map(change => changeRow(change, RUN_TERMS));

  test('can be mended, which gives the worked example and goes into the history', () => {
    const calculation = withGas({staticHPa: '4', o2Pct: '', co2Pct: '', moisturePct: '2'});
    const wrong = exampleRun({
      calculation: {...calculation, pitot: {...calculation.pitot, coefficientKp: 1}},
    });
    expect(runCautionsOf(wrong).join()).toContain('air assumed');
    const run = finish(
      typeInto(wrong, {
        coefficientKp: 0.84,
        staticHPa: -2,
        o2Pct: 10,
        co2Pct: 9,
        assumedMoisturePct: 10,
      }),
    );
    expect(run.outcome.judgement.wholePct).toBeCloseTo(96.9, 1);
    expect(run.outcome.results.normalDryFlowM3h).toBeCloseTo(13_436, 0);
    expect(runCautionsOf(run)).toEqual([]);
    expect(runInputFacts(run)).toContainEqual({field: 'staticHPa', value: -2});
    expect(changes(run)).toContainEqual({
      label: 'Static pressure',
      change: expect.stringMatching(/^4\shPa → −2\shPa$/),
    });
  });

  test('gives way to a typed molar mass, and comes back when that is cleared', () => {
    const typed = finish(typeInto(exampleRun(), {molarMass: 31}));
    expect(typed.outcome.input.molarMass).toBe(31);
    expect(finish(typeInto(typed, {molarMass: ''})).outcome.input.molarMass).toBeCloseTo(29.84);
  });

  test.each([
    [{staticHPa: '2x'}, 'staticHPa'],
    [{co2Pct: 95}, 'co2Pct'],
    [{tempC: 40, assumedMoisturePct: 20}, 'assumedMoisturePct'],
  ])('does not stand in for %j, which has a problem', (whole, field) => {
    const {problems, figures} = readRun(typeInto(setUpRun(), whole));
    expect([[...problems.keys()], figures]).toEqual([[field], undefined]);
  });
});

describe('a meter reading with three decimals', () => {
  const inM3 = EXAMPLE_POINTS.map(row => ({
    ...row,
    meterL: `${(row.meterL / 1000).toFixed(3)} m³`,
  }));

  test.each([
    ['in m³ at each point', {meterEndL: '1.584 m³'}, inM3],
    ['in m³ at the end alone', {meterEndL: '1,584 m³'}, withoutMeter],
    ['in grouped litres', {}, withRow(1, {meterL: '1,287'})],
  ])(
    'is not questioned where one meaning follows from the reading before: %s',
    (_, whole, rows) => {
      expect(exampleRun({whole, rows}).outcome.results.sampleNormalDryM3).toBeCloseTo(0.5317, 4);
    },
  );

  test.each([
    [{meterStartL: '1.000 m³'}, inM3, 'meterStartL'],
    [{}, [{deltaPPa: 80, meterL: '9.135 m³'}], 'meterL.0'],
  ])('is questioned where nothing tells its meanings apart: %j', (whole, rows, field) => {
    expect(problemsOf(typeInto(setUpRun(), whole, rows))[0]).toMatchObject({
      field,
      message: expect.stringContaining('Which did you mean?'),
    });
  });
});
