import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {check, correct, relocation, RULE_IDS, sharedSpotNote, statusOf, suggestGrid} from '.';
import {ductFlow, layOut} from '../sampling';
import {box, plan, round} from './testing/sections';

const failures = (...input) =>
  check(...input)
    .filter(f => f.outcome === 'fail')
    .map(f => f.rule);

test.each([
  [round(1200), 2, 2, '4>8'],
  [round(2500), 2, 6, '12>20 64>75 2436>2425'],
  [round(400), 2, 4, '27>50 373>350'],
  [round(540), 2, 4, '36>50 504>490'],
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
  // √(40 × 450 / (10 × 200.1)) is under 3, and with 200 K it is 3.
  [
    'velocity-ratio',
    {deltaPPa: [10, 40], tempC: [-73.05, 176.85]},
    {deltaPPa: [10, 40], tempC: [-73.15, 176.85]},
  ],
  ['swirl', {swirlDeg: 14.9}, {swirlDeg: 15}],
  ['reverse-flow', {reverseFlow: false}, {reverseFlow: true}],
])('%s holds at its limit', (rule, good, bad) => {
  const failing = input => failures(round(800, input), plan(round(800), 2, 2), input);
  expect([failing(good), failing(bad)]).toEqual([[], [rule]]);
});

test('says where the ports could go', () => {
  const at = downstreamStraightMm =>
    relocation(round(1200, {upstreamStraightMm: 2400, downstreamStraightMm}));
  expect([at(8000), at(3000)]).toMatchObject([{fromMm: 3600, toMm: 5600}, {missingMm: 3000}]);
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

test.each([
  [round(1200), 4, [80, 300, 900, 1120]],
  // Depths printed in a public Chilean stack-test report.
  [round(540), 4, [36, 135, 405, 504]],
  [box(2500, 1000), 3, [167, 500, 833]],
])('lays out %j', (section, each, depths) => {
  expect(plan(section, 1, each).points.map(point => point.depthMm)).toEqual(depths);
});

test.each([
  [round(349), 1, 1],
  [round(350), 2, 2],
  [round(1600), 2, 4],
  [round(1601), 2, 6],
  [round(1954), 2, 6],
  [round(1955), 2, 8],
  [round(2000), 2, 8],
  [round(2001), 2, 10],
  [box(399, 250), 1, 1],
  [box(400, 250), 2, 2],
  [box(1000, 1000), 2, 2],
  [box(1001, 1000), 3, 3],
  [box(2000, 1000), 3, 3],
  [box(2001, 1000), 4, 3],
])('suggests for %j', (section, lines, pointsPerLine) =>
  expect(suggestGrid(section)).toEqual({lines, pointsPerLine}),
);

test.each([
  [80, 'noncompliant'],
  [99, 'noncompliant'],
  [100, 'compliant'],
])('Ø %i is %s', (diameter, status) => {
  expect(statusOf(check(round(diameter), plan(round(diameter), 1, 1)))).toBe(status);
});

test.each([
  [74, ['wall-distance']],
  [75, []],
])('3 percent of Ø 2500 against %i mm', (depthMm, failed) => {
  const section = round(2500);
  const points = plan(section, 2, 10).points.map(point => ({...point, depthMm}));
  expect(failures(section, {lines: 2, pointsPerLine: 10, points})).toEqual(failed);
});

test('points on one spot are kept, with a note', () => {
  const mended = correct(round(400), plan(round(400), 2, 10)).plan;
  expect(mended.points.slice(0, 2).map(point => point.depthMm)).toEqual([50, 50]);
  expect(sharedSpotNote(mended)).toContain('Points 1 and 2 share one spot');
});

test('a zero reading fails and counts in the mean: three quarters of 13.0 m/s', () => {
  const gas = {
    coefficientKp: 0.84,
    tempC: 150,
    staticHPa: 0,
    baroHPa: 1013,
    molarMass: 28.96,
    moisturePct: 0,
    deltaPPa: [100, 100, 100, 0],
  };
  expect(failures(round(800), plan(round(800), 2, 2), gas)).toEqual([
    'min-pressure',
    'velocity-ratio',
  ]);
  expect(ductFlow(round(800), gas).velocityMs).toBeCloseTo(9.75, 1);
});

test('findings are ids and numbers', () => {
  const section = round(1200, {upstreamStraightMm: 2400, portCount: 1, endsAtOutlet: false});
  const flow = {deltaPPa: [100, 4, 90, 80], swirlDeg: -20};
  const found = Object.fromEntries(
    check(section, plan(section, 2, 2), flow).map(({rule, ...judgement}) => [rule, judgement]),
  );
  const stands = {outcome: 'fail', correctable: false};
  const slowest = {number: 2, deltaPPa: 4};
  expect(found).toMatchObject({
    upstream: {...stands, facts: {measuredMm: 2400, requiredMm: 6000, requiredDh: 5}},
    downstream: {outcome: 'pass', facts: {requiredMm: 2400}},
    outlet: {outcome: 'not-checked', applicable: false},
    ports: {...stands, facts: {portCount: 1, planLines: 2, leastLines: 2}},
    'point-count': {outcome: 'fail', correctable: true, facts: {least: {points: 8, lines: 2}}},
    // 600 × (1 − √½) = 176
    'wall-distance': {outcome: 'pass', facts: {nearestMm: 176, requiredMm: 50}},
    'min-pressure': {...stands, facts: {decidedBy: {figures: {lowestPa: 4, lowPoints: [2]}}}},
    'velocity-ratio': {...stands, facts: {decidedBy: {figures: {slowest}}}},
    swirl: {...stands, facts: {angleDeg: 20}},
    'reverse-flow': {outcome: 'not-checked'},
  });
  expect(JSON.stringify(Object.values(found).map(({facts}) => facts))).not.toContain(':"');
});

test('replaying the change list gives the corrected plan', () => {
  const side = fc.integer({min: 100, max: 2000});
  fc.assert(
    fc.property(side, side, fc.integer({min: 1, max: 12}), (width, depth, count) => {
      const section = box(width, depth);
      const {plan: after, corrections} = correct(section, plan(section, count, count));
      const valueOf = (field, number, old) =>
        corrections.find(
          c => c.field === field && c.oldValue === old && (c.numbers?.includes(number) ?? true),
        )?.newValue ?? old;
      const replayed = layOut(section, after).points.map((point, i) => ({
        ...point,
        depthMm: valueOf('depthMm', i + 1, point.depthMm),
        offsetMm: valueOf('offsetMm', point.line, point.offsetMm),
      }));
      expect([valueOf('points', undefined, count * count), replayed]).toEqual([
        after.points.length,
        after.points,
      ]);
    }),
    {seed: 15259},
  );
});

test('ports moved by the suggested distance pass', () => {
  const length = fc.integer({min: 0, max: 120000}).map(tenths => tenths / 10);
  fc.assert(
    fc.property(length, length, length, (up, down, outlet) => {
      const moved = x =>
        round(800, {
          upstreamStraightMm: up + x,
          downstreamStraightMm: down - x,
          distanceToOutletMm: outlet - x,
        });
      const place = relocation(moved(0));
      fc.pre(place !== undefined && 'fromMm' in place);
      expect(
        [place.fromMm, place.toMm].flatMap(x => failures(moved(x), plan(moved(x), 2, 2))),
      ).toEqual([]);
    }),
    {seed: 15259},
  );
});

test.each(RULE_IDS)('%s is documented', rule =>
  expect(readFileSync('docs/en15259.md', 'utf8')).toContain(`\`${rule}\``),
);
