import {
  EXAMPLE_POINTS,
  EXAMPLE_WEIGHTS,
  exampleCalculation,
  exampleRun,
  finish,
  setUpRun,
  typeInto,
} from '../runs/testing/runs';
import {calculationParts} from './calculation';
import {toCsv, toText} from './document';
import {runParts} from './run';

const calculation = exampleCalculation();
const weighed = finish(typeInto(exampleRun({calculation}), EXAMPLE_WEIGHTS));

test('a run shares its verdict, checks, figures, working, id and history', () => {
  expect(toText(() => runParts(weighed)).split('\n')).toEqual(
    expect.arrayContaining([
      'Run | 1 | Typed in',
      `Record | ${weighed.id}`,
      'Verdict | Fail | Outside 95 to 115 %: point 4.',
      'Whole-run ratio | 97.3 | %',
      'Leak after the run | Not checked | No leak rate was entered.',
      'Time in all | Pass | 32 min. At least 30 min are needed.',
      'Dust, normal dry | 11.29 | mg/m³',
      '4 | 8 | 90 | 149 | 1584',
      'ASSUMPTIONS',
      'Water collected | blank → 50 g',
    ]),
  );
});

test('the decimal-comma file has no decimal point in any figure', () => {
  const csv = toCsv(() => runParts(weighed), 'semicolon').replace(/ersion.*/g, '');
  expect(csv).toContain('Dust, normal dry";"11,29";mg/m³');
  expect(csv.match(/.*\d\.\d.*/g)).toBeNull();
});

test('entries that are not in the figures yet are said to be so', () => {
  expect(toText(() => runParts(typeInto(weighed, {waterG: 60})))).toContain('are not in them yet');
});

describe('a calculation’s export', () => {
  const run = (number, whole, rows?) => exampleRun({calculation, number, whole, rows});
  const textWith = (...runs) => toText(() => calculationParts(calculation, runs));

  test('has the mean of the complete runs, failed ones included', () => {
    const text = textWith(
      run(1, {filterMg: 6}),
      run(2, {filterMg: 12}),
      run(3, {filterMg: 6}, EXAMPLE_POINTS.slice(0, 2)),
      setUpRun(calculation, 4),
    );
    // 6 and 12 mg in 0.53167 m³, and 6 mg in 287 L × 0.91039
    expect(text).toContain('Dust, normal dry (mg/m³) | 11.29 | 22.57 | 22.96 | 16.93');
    expect(text).toContain('Moisture (% vol) | not entered | not entered | not entered | –');
    expect(text).toContain(
      'The mean is of runs 1 and 2. Included despite a failed verdict or check: runs 1 and 2. Left out as not complete: runs 3 and 4.',
    );
    expect(text).toContain('Run 4 | Not finished');
  });

  test('has no mean of a figure that a run lacks, or of different references', () => {
    expect(textWith(run(1, {filterMg: 6}), run(2, {}))).toContain('| 11.29 | not entered | –');
    const text = textWith(run(1, {filterMg: 6, o2RefPct: 11}), run(2, {filterMg: 6, o2RefPct: 10}));
    expect(text).toContain('Dust at reference O₂ (mg/m³) | 10.26 | 11.29 | –');
    expect(text).toContain('The runs differ in their reference O₂: 11 % and 10 %.');
  });

  test('says nothing of runs while it has none', () => {
    expect(textWith()).not.toContain('RUNS');
  });
});

test('the comparison names a run whose dust is from one weight alone', () => {
  const textOf = runs => toText(() => calculationParts(calculation, runs));
  const filterOnly = exampleRun({calculation, number: 2, whole: {filterMg: 3}});
  expect(textOf([weighed, filterOnly])).toContain('The dust of run 2 lacks');
  expect(textOf([weighed, exampleRun({calculation, number: 2})])).not.toContain('The dust of');
});
