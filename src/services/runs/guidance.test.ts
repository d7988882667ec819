import {adviceFor, guidanceAt} from './guidance';
import {readRun} from './readRun';
import {EXAMPLE_POINTS, setUpRun, typeInto} from './testing/runs';

function guidance(rows, position) {
  const run = typeInto(setUpRun(), {}, rows);
  return guidanceAt(run, readRun(run), position);
}

test('the flow comes from the traverse until a Δp is typed, and not once that is unreadable', () => {
  expect(guidance([], 1).flowToSet).toEqual({lmin: expect.closeTo(19.12, 2), isFromTraverse: true});
  // Four times the Δp is twice the flow.
  expect(guidance([{}, {deltaPPa: 400}], 1).flowToSet).toEqual({
    lmin: expect.closeTo(38.24, 1),
    isFromTraverse: false,
  });
  expect(guidance([{}, {deltaPPa: '40x'}], 1).flowToSet).toBeUndefined();
});

test('the reading to aim for counts every point since the last reading', () => {
  const [first, second, third] = EXAMPLE_POINTS;
  expect(guidance([first, second, third], 2).aimL).toBeCloseTo(1287 + 8 * 20.9, 1);
  expect(guidance([first, {...second, meterL: ''}, third], 2).aimL).toBeCloseTo(
    1135 + 8 * (19.12 + 20.9),
    0,
  );
});

test('the last point’s ratio stays on show at the next point', () => {
  expect(guidance(EXAMPLE_POINTS.slice(0, 2), 2).lastPoint).toEqual({
    number: 2,
    ratioPct: expect.closeTo(99.4, 1),
  });
});

test('a ratio on a limit needs no change of flow', () => {
  expect([94.99, 95, 115, 115.01].map(adviceFor)).toEqual(['raise', 'hold', 'hold', 'lower']);
});
