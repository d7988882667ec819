import {deviationStatement, portAdvice} from '.';
import {box, judged, round} from './testing/sections';

const KNOWN = {portCount: 2, endsAtOutlet: false};
const GOOD = {deltaPPa: [62, 100, 110, 122], swirlDeg: 9, reverseFlow: false};

const statement = (section, grid, flow, more = {}) =>
  deviationStatement({...judged(section, grid, flow), surveyedAt: '2026-05-04T12:00:00', ...more});

const opening = diameter =>
  `Measurement section (circular, ${diameter} mm diameter), surveyed 4 May 2026.`;
const UNMEASURED = 'The gas flow has not been measured.';
const FOUR = 'The plan has 4 points on 2 lines.';

test('the example, word for word', () => {
  const section = box(1800, 900, {...KNOWN, upstreamStraightMm: 1500, portCount: 3});
  const flow = {...GOOD, deltaPPa: [62, 70, 80, 90, 100, 110, 122, 95, 85]};
  expect(statement(section, [3, 3], flow, {name: 'Boiler 2'})).toBe(
    'Measurement section "Boiler 2" (rectangular, 1800 × 900 mm), surveyed 4 May 2026. ' +
      'The ports are 1500 mm (1.3 hydraulic diameters) after a disturbance, where EN 15259 recommends 6000 mm (5). ' +
      'A 9-point traverse met the flow criteria: lowest pitot pressure 62 Pa, velocity ratio 1.4 : 1, largest flow angle 9°, no reverse flow. ' +
      'The plan has 9 points on 3 lines.',
  );
});

test.each([
  [
    'upstream, by a hair',
    [round(800, {...KNOWN, upstreamStraightMm: 3999}), [2, 2]],
    `The ports are 3999 mm (just under 5 hydraulic diameters) after a disturbance, where EN 15259 recommends 4000 mm (5). ${UNMEASURED} ${FOUR}`,
  ],
  [
    'lengths of next to nothing',
    [round(2500, {...KNOWN, upstreamStraightMm: 100, downstreamStraightMm: 0}), [1, 1]],
    `The ports are 100 mm (under 0.1 hydraulic diameters) after a disturbance, where EN 15259 recommends 12\u202f500 mm (5). The ports are 0 mm (0 hydraulic diameters) before a disturbance, where EN 15259 recommends 5000 mm (2). ${UNMEASURED} The plan has 1 point, at the centre. In a duct of this size EN 15259 requires at least 20 points, on at least 2 lines.`,
  ],
  [
    'one point, which has no ratio',
    [round(200, {...KNOWN, upstreamStraightMm: 500}), [1, 1], {...GOOD, deltaPPa: [50]}],
    'The ports are 500 mm (2.5 hydraulic diameters) after a disturbance, where EN 15259 recommends 1000 mm (5). A 1-point traverse met the flow criteria: lowest pitot pressure 50 Pa, no velocity ratio with one point, largest flow angle 9°, no reverse flow. The plan has 1 point, at the centre.',
  ],
  [
    'downstream, with little known',
    [round(800, {downstreamStraightMm: 800}), [2, 2]],
    `The ports are 800 mm (1.0 hydraulic diameters) before a disturbance, where EN 15259 recommends 1600 mm (2). ${UNMEASURED} ${FOUR} Not checked: the distance from the ports to the stack outlet and the number of sampling ports.`,
  ],
  [
    'outlet, which is also the end of the run',
    [round(800, {portCount: 2, downstreamStraightMm: 1200, distanceToOutletMm: 1200}), [2, 2]],
    `The ports are 1200 mm (1.5 hydraulic diameters) from the stack outlet, where EN 15259 recommends 4000 mm (5). ${UNMEASURED} ${FOUR}`,
  ],
  [
    'ports and points',
    [round(1200, {...KNOWN, portCount: 1}), [1, 20]],
    // 600 × (1 − √0.95) = 15
    `The section has 1 usable port, where EN 15259 requires 2 in a duct of this size. ${UNMEASURED} The plan has 20 points on 1 line. In a duct of this size EN 15259 requires at least 8 points, on at least 2 lines. The outermost point is 15 mm from the wall, where EN 15259 requires 50 mm.`,
  ],
  [
    'ports, because of the plan',
    [round(300, {...KNOWN, portCount: 1}), [2, 2]],
    // 150 × (1 − √½) = 44
    `The section has 1 usable port, enough for a duct of this size but not for the 2 lines planned. ${UNMEASURED} ${FOUR} The outermost point is 44 mm from the wall, where EN 15259 requires 50 mm.`,
  ],
  [
    'wall distance',
    [round(80, KNOWN), [1, 1]],
    `${UNMEASURED} The plan has 1 point, at the centre. The duct is 80 mm across, so no sampling point can keep the 50 mm from the wall that EN 15259 requires.`,
  ],
  [
    'lowest pressure',
    [round(800, KNOWN), [2, 2], {...GOOD, deltaPPa: [4.903325, 5, 12, 19.6133]}],
    `In a 4-point traverse the pitot pressure was 5 Pa or less at points 1 and 2 (lowest 4.9 Pa), where EN 15259 requires more than 5 Pa. Within the flow criteria: velocity ratio 2.0 : 1, largest flow angle 9°, no reverse flow. ${FOUR}`,
  ],
  [
    'velocity ratio, part way through',
    [round(800, KNOWN), [2, 2], {deltaPPa: [10, 160, null, null]}],
    `In a 4-point traverse the ratio of highest to lowest velocity was 4.0 : 1, where EN 15259 requires less than 3 : 1. The pitot pressure has been read at 2 of the 4 planned points. ${FOUR} Not checked: the lowest pitot pressure, the angle of the flow to the duct’s axis and whether any gas flows backwards.`,
  ],
  [
    'no flow in an earlier traverse',
    [round(800, KNOWN), [2, 4], {...GOOD, deltaPPa: [], earlier: [{deltaPPa: [100, 0, 100, 100]}]}],
    'In an earlier 4-point traverse the pitot pressure was 0 Pa at point 2, where EN 15259 requires more than 5 Pa. With no flow at point 2 of an earlier 4-point traverse, the ratio of highest to lowest velocity was not under the 3 : 1 that EN 15259 requires. Within the flow criteria: largest flow angle 9°, no reverse flow. The planned points have not been measured yet. The plan has 8 points on 2 lines.',
  ],
  [
    'swirl',
    [round(800, KNOWN), [2, 2], {...GOOD, swirlDeg: -22}],
    `The flow was up to 22° off the duct’s axis, where EN 15259 requires less than 15°. Within the flow criteria: lowest pitot pressure 62 Pa, velocity ratio 1.4 : 1, no reverse flow. ${FOUR}`,
  ],
  [
    'reverse flow',
    [round(800, KNOWN), [2, 2], {...GOOD, reverseFlow: true}],
    `Gas flowed backwards in part of the section, which EN 15259 does not allow. Within the flow criteria: lowest pitot pressure 62 Pa, velocity ratio 1.4 : 1, largest flow angle 9°. ${FOUR}`,
  ],
])('%s', (_, [section, grid, flow], text) =>
  expect(statement(section, grid, flow)).toBe(`${opening(section.diameterMm)} ${text}`),
);

test('the technician’s sentences end it', () =>
  expect(
    statement(round(80, KNOWN), [1, 1], {}, {remarks: 'No other duct is accessible.'}),
  ).toMatch(/requires\. No other duct is accessible\.$/));

test('a section that is not noncompliant has none', () =>
  expect(statement(round(1200), [2, 2])).toBeUndefined());

test('more points are not advised where not even one is clear of the wall', () => {
  const {section, plan, verdict} = judged(round(80, {upstreamStraightMm: 100}), [1, 1]);
  expect(portAdvice(section, plan, verdict).denser).toBeUndefined();
});
