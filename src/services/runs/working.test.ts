import fc from 'fast-check';
import {expectToAddUp} from '../calculation/testing/working';
import {confirmed} from '../input/typedNumber';
import {runCautionsOf, runFiguresOf, describeRunFigure} from './figures';
import {recalculated, runDifferencesToday} from './recalculation';
import {EXAMPLE_POINTS, EXAMPLE_WEIGHTS, exampleRun, SIGNATURE, typeInto} from './testing/runs';
import {runWorkingOf} from './working';

const shown = run =>
  Object.fromEntries(
    runFiguresOf(run.outcome).map(({id, value, note}) => [
      id,
      [typeof value === 'number' ? describeRunFigure(id, value) : value, note].join(' ').trim(),
    ]),
  );
const changed = changes => EXAMPLE_POINTS.map((row, i) => ({...row, ...changes[i]}));
const COLD = changed(Array(4).fill({pointTempC: 60}));

describe('the figures', () => {
  test('without weights say so, and are never zero', () => {
    expect(shown(exampleRun())).toMatchObject({
      sampleNormalDryM3: '0.5317 m³',
      normalDryFlowM3h: '13\u202f436 m³/h',
      moisturePct: 'not entered 10 % is assumed.',
      concentrationMgM3: 'not entered',
    });
  });

  test('with weights are those of the worked example', () => {
    expect(shown(exampleRun({whole: EXAMPLE_WEIGHTS}))).toMatchObject({
      moisturePct: '10.47 % vol From the water collected. It replaces the assumed 10 %.',
      concentrationMgM3: '11.29 mg/m³',
      atReferenceO2MgM3: '10.26 mg/m³ At 11 % O₂, from 10 % measured.',
      massFlowKgH: '0.151 kg/h',
    });
  });

  test('say when the moisture was cut to saturation', () => {
    // 199.5 / 998 hPa
    expect(shown(exampleRun({whole: {waterG: 200}, rows: COLD})).moisturePct).toMatch(
      /^19\.99 % vol Cut to saturation/,
    );
  });

  test('keep three digits of very little dust, and name a missing rinse', () => {
    // 0.002 mg / 0.5317 m³, in 13 436 m³/h
    expect(shown(exampleRun({whole: {filterMg: '0.0020'}}))).toMatchObject({
      concentrationMgM3: '0.00376 mg/m³ Filter only: the rinse is not entered.',
      massFlowKgH: '0.0000505 kg/h',
    });
  });

  test('warn that a missing last reading overstates the dust', () => {
    const run = exampleRun({whole: EXAMPLE_WEIGHTS, rows: changed({3: {meterL: ''}})});
    expect(runCautionsOf(run)).toEqual([
      'The volume ends at the meter reading of point 3, so it is too small, and figures from the weights are too high.',
    ]);
  });
});

describe('every printed step adds up', () => {
  test.each([
    ['without weights', {}],
    ['with weights', {whole: EXAMPLE_WEIGHTS}],
    ['at saturation', {whole: {waterG: 200}, rows: COLD}],
    ['with negative weights', {whole: {waterG: confirmed('-3'), filterMg: confirmed('-0.4')}}],
    ['with a zero Δp', {rows: changed({0: {deltaPPa: confirmed('0')}})}],
    ['with one point', {rows: EXAMPLE_POINTS.slice(0, 1)}],
    ['with no point', {rows: []}],
  ])('%s', (_, options) => {
    const steps = runWorkingOf(exampleRun(options));
    expect(new Set(steps.map(step => step.label)).size).toBe(steps.length);
    steps.forEach(expectToAddUp);
  });

  test('for any mix of blanks and meter conditions', () => {
    const orBlank = (min, max) => fc.option(fc.integer({min, max}), {nil: '', freq: 3});
    const row = fc.record({
      deltaPPa: orBlank(1, 900),
      pointTempC: orBlank(20, 400),
      meterTempC: orBlank(-10, 45),
      meterHPa: orBlank(-40, 5),
      minutes: orBlank(3, 12),
      isRead: fc.boolean(),
    });
    const rows = fc.array(row, {minLength: 4, maxLength: 4});
    const property = fc.property(rows, orBlank(0, 300), (all, waterG) => {
      const typed = all.map(({isRead, ...rest}, i) => ({
        ...rest,
        meterL: isRead ? EXAMPLE_POINTS[i].meterL : '',
      }));
      const run = exampleRun({whole: {...EXAMPLE_WEIGHTS, waterG}, rows: typed});
      runWorkingOf(run).forEach(expectToAddUp);
    });
    fc.assert(property, {seed: 15259, numRuns: 40});
  });
});

describe('a run from a version with other formulas', () => {
  const run = exampleRun();
  const judgement = {...run.outcome.judgement, wholePct: 99};
  const older = {...run, outcome: {...run.outcome, version: '0.9.0', judgement}};

  test('is changed only on request, with an entry in its history', () => {
    const difference = {field: 'wholePct', from: 99, to: 96.9};
    expect(runDifferencesToday(run)).toEqual([]);
    expect(runDifferencesToday(older)).toEqual([difference]);
    const redone = recalculated(older, SIGNATURE);
    expect(redone.outcome).toEqual(run.outcome);
    expect(redone.history.at(-1)).toMatchObject({kind: 'recalculated', results: [difference]});
    expect(recalculated(redone, SIGNATURE)).toBe(redone);
  });

  test('does not blame the version for entries that are not applied yet', () => {
    expect(runDifferencesToday(typeInto(run, {waterG: 50}))).toEqual([]);
  });
});
