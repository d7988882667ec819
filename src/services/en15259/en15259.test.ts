import fc from 'fast-check';
import {check, correct, relocation} from '.';
import {layOut} from '../sampling';

const run = {upstreamStraightMm: 60000, downstreamStraightMm: 60000};
const round = (diameterMm, more = {}) => ({shape: 'circular', diameterMm, ...run, ...more});
const box = (widthMm, depthMm) => ({shape: 'rectangular', widthMm, depthMm, ...run});
const plan = (section, lines, pointsPerLine) => layOut(section, {lines, pointsPerLine});
const failures = (...input) =>
  check(...input)
    .filter(f => f.outcome === 'fail')
    .map(f => f.rule);

test.each([
  [round(1200), 2, 2, '4>8'],
  [round(2500), 2, 6, '12>20 64>75 2436>2425 64>75 2436>2425'],
  [round(400), 2, 4, '27>50 373>350 27>50 373>350'],
  [round(540), 2, 4, '36>50 504>490 36>50 504>490'],
  [box(2500, 1000), 3, 3, '9>12'],
  [box(180, 600), 2, 4, '45>50 135>130'],
])('corrects %j on %i × %i', (section, lines, each, changes) => {
  const {corrections} = correct(section, plan(section, lines, each));
  expect(corrections.map(c => `${c.oldValue}>${c.newValue}`).join(' ')).toBe(changes);
});

test.each([
  ['upstream', {upstreamStraightMm: 4000}, {upstreamStraightMm: 3999}],
  ['downstream', {downstreamStraightMm: 1600}, {downstreamStraightMm: 1599}],
  ['outlet', {distanceToOutletMm: 4000}, {distanceToOutletMm: 3999}],
  ['ports', {portCount: 2}, {portCount: 1}],
  ['point-count', {diameterMm: 1100}, {diameterMm: 1101}],
  ['min-pressure', {deltaPPa: [5.1]}, {deltaPPa: [5]}],
  ['velocity-ratio', {deltaPPa: [5.2, 46.7]}, {deltaPPa: [5.2, 46.8]}],
  ['swirl', {swirlDeg: 14.9}, {swirlDeg: 15}],
  ['reverse-flow', {reverseFlow: false}, {reverseFlow: true}],
])('%s holds at its limit', (rule, good, bad) => {
  const failing = input => failures(round(800, input), plan(round(800), 2, 2), input);
  expect([failing(good), failing(bad)]).toEqual([[], [rule]]);
});

test('says where the ports could go', () => {
  const at = downstreamStraightMm =>
    relocation(round(1200, {upstreamStraightMm: 2400, downstreamStraightMm}));
  expect([at(8000), at(3000)]).toEqual([{fromMm: 3600, toMm: 5600}, {missingMm: 3000}]);
});

test('one correction mends everything, and a second changes nothing', () => {
  const side = fc.integer({min: 100, max: 2000});
  const few = fc.integer({min: 1, max: 12});
  fc.assert(
    fc.property(side, side, few, few, fc.boolean(), (a, b, lines, each, isRound) => {
      const section = isRound ? round(a) : box(a, b);
      const mended = correct(section, plan(section, isRound ? 2 : lines, 2 * each)).plan;
      expect(failures(section, mended)).toEqual([]);
      expect(correct(section, mended)).toEqual({plan: mended, corrections: []});
    }),
    {seed: 15259},
  );
});
