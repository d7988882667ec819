import fc from 'fast-check';
import {judgeRun} from './verdict';
import {describeJudgement} from './verdictWords';

const run = (ratios, wholePct, more = {}) => ({
  points: ratios.map((ratioPct, i) => ({index: i + 1, ratioPct})),
  wholePct,
  gaps: [],
  finished: true,
  ...more,
});
const short = {gaps: [{id: 'planned-points', done: 1, planned: 20}]};
const none = [undefined, undefined];

test.each([
  [run([95, 115], 105), 'pass', 'Every point is within 95 to 115 %.'],
  [run([98.4, 99.4, 98.7, 90.8], 96.9), 'fail', 'Outside 95 to 115 %: point 4.'],
  [run([100], 100, short), 'incomplete', 'The run has 1 of 20 planned points.'],
  [
    run([90], 90, {...short, finished: false}),
    'fail',
    'Outside 95 to 115 %: point 1. The run has 1 of 20 planned points.',
  ],
  [
    run(none, 95),
    'pass-whole-run',
    'The whole run is within 95 to 115 %. Not every point has a ratio of its own.',
  ],
  [run(none, 115.01), 'fail', 'The whole-run ratio is outside 95 to 115 %.'],
  [run(none, 80, {finished: false}), 'incomplete', 'The run is not finished.'],
  [run(none, undefined), 'incomplete', 'There is no whole-run ratio.'],
  [run([], 100), 'incomplete', 'No point was sampled.'],
])('%j is %s', (facts, verdict, reason) => {
  const judgement = judgeRun(facts);
  expect([judgement.verdict, describeJudgement(judgement)]).toEqual([verdict, reason]);
});

test('a gap turns any pass into Incomplete, and never hides a failure', () => {
  const ratio = fc.option(fc.integer({min: 92, max: 118}), {nil: undefined});
  fc.assert(
    fc.property(fc.array(ratio, {maxLength: 4}), ratio, (ratios, whole) => {
      const fails = [...ratios, whole].some(pct => pct < 95 || pct > 115);
      expect(judgeRun(run(ratios, whole, short)).verdict).toBe(fails ? 'fail' : 'incomplete');
    }),
    {seed: 15259, numRuns: 500},
  );
});
