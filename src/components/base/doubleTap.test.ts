import {DoubleTapGuard} from './doubleTap';

const tap = (atMs, more = {}) => ({pageX: 100, pageY: 200, atMs, downAtMs: atMs, ...more});
function admitted(...taps) {
  const guard = new DoubleTapGuard();
  return taps.map(each => guard.admits(each));
}

test.each([
  ['after 100 ms', tap(100), false],
  ['after 500 ms', tap(500), false],
  ['after 501 ms', tap(501), true],
  ['that comes down in time and is lifted late', tap(700, {downAtMs: 450}), false],
  ['24 dp away', tap(100, {pageX: 124}), false],
  ['18 dp across and 18 dp down', tap(100, {pageX: 118, pageY: 218}), true],
  ['on a step that has come under the finger', tap(100, {repeatKey: 'Next'}), false],
])('a second tap %s', (_, second, counts) => {
  expect(admitted(tap(0), second)).toEqual([true, counts]);
});

test('a step repeats until it turns into something else', () => {
  const steps = ['Next', 'Next', 'Next', 'Finish', undefined];
  expect(admitted(...steps.map((repeatKey, n) => tap(100 * n, {repeatKey})))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('someone who keeps tapping gets through', () => {
  expect(admitted(tap(0), tap(300), tap(600))).toEqual([true, false, true]);
});
