import fc from 'fast-check';
import {describeJudgement} from '../runs/verdictWords';
import {reportOf} from '../testing/reports';
import {verify} from './verification';

const GOOD = [10, 10];

test.each([
  [9.5, 10, 'pass'],
  [11.5, 10, 'pass'],
  [9.4999, 10, 'fail'],
  [11.5001, 10, 'fail'],
  [-10, 10, 'fail'],
  [0, 0, 'incomplete'],
  [10, 0, 'incomplete'],
  [-10, -10, 'incomplete'],
  [1e-300, 1e-300, 'incomplete'],
  [undefined, 10, 'incomplete'],
  [10, undefined, 'incomplete'],
])('%s m/s in the nozzle against %s m/s is %s', (nozzle, duct, verdict) => {
  expect(verify(reportOf([GOOD, [nozzle, duct]])).verdict).toBe(verdict);
});

test('exactly 95 and 115 % pass at any velocity, and a step beyond does not', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 9999}), fc.integer({min: 1, max: 40}), (cmS, count) => {
      const at = tenThousandths =>
        verify(reportOf(Array(count).fill([tenThousandths / 1e4, cmS / 100]))).verdict;
      const verdicts = [95 * cmS - 1, 95 * cmS, 115 * cmS, 115 * cmS + 1].map(at);
      expect(verdicts).toEqual(['fail', 'pass', 'pass', 'fail']);
    }),
    {seed: 15259, numRuns: 500},
  );
});

test('the whole-run ratio is weighted by time and velocity, and does not excuse a point', () => {
  // (9 · 60 + 22 · 120) / (10 · 60 + 20 · 120) = 3180 / 3000
  expect(
    verify(
      reportOf([
        [9, 10],
        [22, 20, {durationS: 120}],
      ]),
    ),
  ).toEqual({
    verdict: 'fail',
    outside: [1],
    wholeOutside: false,
    gaps: [],
    wholePct: 106,
    meanPct: 100,
  });
});

test.each([
  ['The run has 1 of 20 planned points.', [GOOD], {plannedPoints: 20}],
  ['The run has 0 of 20 planned points.', [], {plannedPoints: 20}],
  ['No point was sampled.', [], {}],
  ['An alarm ended the run.', [GOOD], {plannedPoints: 1, endedByAlarm: true}],
  ['The run’s end time is before its start time.', [GOOD], {endedAt: '2026-05-04T07:59:59Z'}],
  ['No sampling time at point 2.', [GOOD, [10, 10, {durationS: 0}]], {}],
  ['The flow is not above zero at point 2.', [GOOD, [10, 10, {flowLmin: -20}]], {}],
  ['The numbering has a gap after point 1.', [GOOD, [10, 10, {index: 3}]], {}],
  [
    'The run has 2 of 3 planned points. Listed more than once: point 1.',
    [GOOD, GOOD, [10, 10, {index: 1}]],
    {plannedPoints: 3},
  ],
])('Incomplete: %s', (reason, pairs, more) => {
  const verification = verify(reportOf(pairs, more));
  expect([verification.verdict, describeJudgement(verification)]).toEqual(['incomplete', reason]);
});

test('all the planned points pass in any order', () => {
  const pairs = [3, 1, 2].map(index => [10, 10, {index}]);
  expect(verify(reportOf(pairs, {plannedPoints: 3})).verdict).toBe('pass');
});
