import {runChecks, runCheckSchema, timeChecks} from './checks';
import {describeCheck} from './checkWords';

const outcomes = checks => Object.fromEntries(checks.map(({id, outcome}) => [id, outcome]));
const tenPoints = Array(10).fill(3);

test('a value on its limit passes', () => {
  const checks = runChecks({
    minutes: tenPoints,
    meanFlowLmin: 17.5,
    leakBeforeLmin: 0,
    leakAfterLmin: 0.35,
  });
  expect(checks.map(check => check.outcome)).toEqual(Array(5).fill('pass'));
  expect(checks.map(check => runCheckSchema.parse(check))).toEqual(checks);
});

test('each leak is judged on its own, and one just over the limit never reads as 2 %', () => {
  const checks = runChecks({minutes: tenPoints, meanFlowLmin: 20, leakAfterLmin: 0.404});
  expect(outcomes(checks)).toMatchObject({'leak-before': 'not-checked', 'leak-after': 'fail'});
  expect(checks.slice(0, 2).map(describeCheck)).toEqual([
    'No leak rate was entered.',
    '0.404 L/min is 2.02 % of the mean meter flow, 20.00 L/min. The limit is 2 %.',
  ]);
});

test.each([undefined, 0, NaN])('a leak is not checked against a meter flow of %s', meanFlowLmin => {
  const [before] = runChecks({minutes: tenPoints, meanFlowLmin, leakBeforeLmin: 0.1});
  expect(before).toEqual({id: 'leak-before', outcome: 'not-checked', leakLmin: 0.1});
});

test.each([
  [[8, 8, 8, 8], 'pass', 'pass', 'pass'],
  [[8, 8, 8, 7.5], 'fail', 'pass', 'pass'],
  [Array(12).fill(2.5), 'pass', 'fail', 'pass'],
  [[7, 7, 7, 7], 'pass', 'pass', 'fail'],
  [[], 'not-checked', 'not-checked', 'not-checked'],
])('the times %j are equal: %s, long enough: %s, enough in all: %s', (minutes, ...expected) => {
  expect(timeChecks({minutes}).map(check => check.outcome)).toEqual(expected);
});

test('whole-second timing excuses one second between points, and nothing off the minimums', () => {
  const timed = (...seconds) => timeChecks({minutes: seconds.map(s => s / 60), resolutionS: 1});
  expect(outcomes(timed(179, 180))).toMatchObject({'equal-time': 'pass', 'point-time': 'fail'});
  expect(outcomes(timed(180, 182))).toMatchObject({'equal-time': 'fail', 'point-time': 'pass'});
  expect(timed(179, 180).map(describeCheck)).toEqual([
    'From 2 min 59 s to 3 min, which is equal in whole-second timing.',
    'The shortest is 2 min 59 s. At least 3 min are needed.',
    '5 min 59 s. At least 30 min are needed.',
  ]);
});
