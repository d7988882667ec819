import {ductFlow} from '../sampling';
import {assess} from './assessment';
import {resultsOf} from './results';

const off = (value, published) => Math.abs(value / published - 1);

// Figures printed in public Chilean stack-test reports, in SI. Their dry flow is at 25 °C.
test.each([
  [540, 210.3, -0.6666, 1017.1165, 30.01, 9.05, [34.9117], 8.21, 3808],
  [540, 211.8, -0.6666, 1017.1165, 30.02, 9.5, [34.9117], 8.22, 3784],
  [540, 211.6, -0.6666, 1017.1165, 30.01, 9.19, [36.1865], 8.36, 3863],
  [940, 181, 0.0981, 1014.5834, 29.2, 8.55, [17.652], 5.72, 8606],
  [940, 185, 0.0981, 1014.5834, 29.3, 7.96, [17.1616], 5.65, 8482],
  [940, 183, 0.0981, 1015.9166, 29.2, 7.96, [15.2003], 5.32, 8007],
  [
    540,
    189.6,
    -0.6666,
    1017.1165,
    30.004,
    10,
    [34.3233, 34.3233, 39.2266, 39.2266, 34.3233, 34.3233, 34.3233, 34.3233],
    8.12,
    3892,
  ],
])(
  'published run in Ø %i at %d °C',
  (diameterMm, tempC, staticHPa, baroHPa, molarMass, moisturePct, deltaPPa, velocity, dryFlow) => {
    const flow = ductFlow(
      {shape: 'circular', diameterMm},
      {coefficientKp: 0.84, tempC, staticHPa, baroHPa, molarMass, moisturePct, deltaPPa},
    );
    expect(off(flow.velocityMs, velocity)).toBeLessThan(0.005);
    expect(off((flow.normalDryFlowM3h * 298.15) / 273.15, dryFlow)).toBeLessThan(0.005);
  },
);

function sizing(deltaPPa) {
  const grid = {lines: 2, pointsPerLine: 4};
  const section = {
    shape: 'circular',
    diameterMm: 540,
    upstreamStraightMm: 5500,
    downstreamStraightMm: 11700,
  };
  const conditions = {
    tempC: 189.6,
    staticHPa: -0.6666,
    baroHPa: 1017.1165,
    molarMass: 30.004,
    moisturePct: 10,
    targetFlowLmin: 19.77,
    meterTempC: 24,
  };
  return resultsOf(
    {pitot: {coefficientKp: 0.84}, conditions, basis: 'meter-dry'},
    assess({
      conditions,
      section,
      grid,
      traverses: [
        {...grid, shape: 'circular', rows: deltaPPa.map(each => ({deltaPPa: each, turn: 1}))},
      ],
    }),
  ).sizing;
}

test('the published nozzle on the meter basis', () => {
  expect(off(sizing([39.2266, 39.2266, ...Array(6).fill(34.3233)]).idealMm, 9.5199)).toBeLessThan(
    0.01,
  );
});

test('zero velocity sizes no nozzle', () =>
  expect(sizing(Array(8).fill(0))).toEqual({kind: 'no-velocity'}));
