import fc from 'fast-check';
import {dryMolarMass, ductFlow, runResults, saturationHPa} from '.';

const point = (deltaPPa, tempC, meterL) => ({
  minutes: 8,
  deltaPPa,
  tempC,
  meterTempC: 20,
  meterHPa: 0,
  meterL,
});

const EXAMPLE = {
  section: {shape: 'circular', diameterMm: 800},
  coefficientKp: 0.84,
  baroHPa: 1000,
  staticHPa: -2,
  molarMass: 29.84,
  moisturePct: 10,
  nozzleMm: 7,
  meterFactor: 0.99,
  meterStartL: 1000,
  points: [
    point(80, 148, 1135),
    point(100, 150, 1287),
    point(120, 152, 1452),
    point(90, 149, 1584),
  ],
};
const printed = (value, decimals) => Number(value.toFixed(decimals));

test('dry molar mass and saturation', () => {
  expect(dryMolarMass({o2Pct: 10, co2Pct: 9})).toBeCloseTo(29.84, 10);
  expect(saturationHPa(60)).toBeCloseTo(199.5, 1);
});

test('the example', () => {
  const {points, isokineticPct, sampleNormalDryM3, normalDryFlowM3h, ...rest} = runResults(EXAMPLE);
  expect(
    points.map(each => [
      printed(each.velocityMs, 2),
      printed(each.targetLmin, 2),
      printed(each.isokineticPct, 1),
    ]),
  ).toEqual([
    [11.76, 17.14, 98.4],
    [13.18, 19.12, 99.4],
    [14.47, 20.9, 98.7],
    // 0.84 × √(180 / 0.814834) = 12.4848
    [12.48, 18.16, 90.8],
  ]);
  expect([
    printed(isokineticPct, 1),
    printed(sampleNormalDryM3, 4),
    printed(normalDryFlowM3h, 0),
  ]).toEqual([96.9, 0.5317, 13436]);
  expect([rest.moistureFrom, rest.concentrationMgM3]).toEqual(['assumed', undefined]);
});

test('the example, with its weights', () => {
  const results = runResults({...EXAMPLE, waterG: 50, dustMg: 6, o2Pct: 10, o2RefPct: 11});
  expect([
    printed(results.moisturePct, 2),
    printed(results.isokineticPct, 1),
    printed(results.concentrationMgM3, 2),
    printed(results.atReferenceO2MgM3, 2),
    printed(results.massFlowKgH, 3),
  ]).toEqual([10.47, 97.3, 11.29, 10.26, 0.151]);
});

test('measured moisture is cut to saturation, and never below none', () => {
  const points = EXAMPLE.points.map(each => ({...each, tempC: 60}));
  // 199.5 hPa of 998
  expect(runResults({...EXAMPLE, points, waterG: 200})).toMatchObject({
    moistureFrom: 'saturation',
    moisturePct: expect.closeTo(19.99, 1),
  });
  expect(runResults({...EXAMPLE, waterG: -3}).moisturePct).toBe(0);
});

test('an unfinished run has its ratio up to the last reading', () => {
  const [first, second, third] = EXAMPLE.points;
  const points = [
    first,
    second,
    {...third, meterL: undefined},
    {...third, deltaPPa: undefined, meterL: undefined},
  ];
  // (135 + 152) L of 8 min × (17.14 + 19.12) L/min
  expect(runResults({...EXAMPLE, points}).isokineticPct).toBeCloseTo(98.9, 1);
  expect(
    runResults({...EXAMPLE, points: [{...first, deltaPPa: undefined}, second]}).isokineticPct,
  ).toBeUndefined();
});

const between = (min, max) => fc.double({min, max, noNaN: true});
const points = fc.array(
  fc.record({
    minutes: between(1, 20),
    deltaPPa: between(6, 900),
    tempC: between(-10, 600),
    meterTempC: between(-10, 45),
    meterHPa: between(-100, 20),
  }),
  {minLength: 1, maxLength: 24},
);
const seed = {seed: 15259};

function sampledAt(litresOf, readings) {
  let meterL = EXAMPLE.meterStartL;
  return readings.map((each, i) => ({...each, meterL: (meterL += litresOf(each, i))}));
}

test('sampling each point at its flow to set gives 100 %', () =>
  fc.assert(
    fc.property(points, readings => {
      const targets = runResults({...EXAMPLE, points: readings}).points;
      const sampled = sampledAt(({minutes}, i) => minutes * targets[i].targetLmin, readings);
      const results = runResults({...EXAMPLE, points: sampled});
      for (const {isokineticPct} of [results, ...results.points])
        expect(isokineticPct).toBeCloseTo(100, 5);
    }),
    seed,
  ));

test('leaving out the readings in between changes nothing while the meter’s conditions are constant', () =>
  fc.assert(
    fc.property(points, readings => {
      const all = sampledAt(
        ({minutes}) => minutes * 17,
        readings.map(each => ({...each, meterTempC: 12, meterHPa: -30})),
      );
      const lastOnly = all.map((each, i) =>
        i === all.length - 1 ? each : {...each, meterL: undefined},
      );
      const [full, sparse] = [all, lastOnly].map(each =>
        runResults({...EXAMPLE, points: each, waterG: 2}),
      );
      expect(sparse.sampleNormalDryM3).toBeCloseTo(full.sampleNormalDryM3, 9);
      expect(sparse.isokineticPct).toBeCloseTo(full.isokineticPct, 5);
    }),
    seed,
  ));

test('one temperature gives Kp·√(2·Δp / ρ) and Q / f', () =>
  fc.assert(
    fc.property(points, between(-10, 600), (readings, tempC) => {
      const deltaPPa = readings.map(each => each.deltaPPa);
      const flow = ductFlow(EXAMPLE.section, {
        ...EXAMPLE,
        tempC: 0,
        deltaPPa,
        pointTempC: deltaPPa.map(() => tempC),
      });
      const density = (99_800 * (0.02984 * 0.9 + 0.018 * 0.1)) / (8.314 * (tempC + 273.15));
      const velocity =
        deltaPPa.reduce((total, each) => total + 0.84 * Math.sqrt((2 * each) / density), 0) /
        deltaPPa.length;
      const expansion = ((1013.25 / 998) * ((tempC + 273.15) / 273.15)) / 0.9;
      expect(flow.densityKgM3).toBeCloseTo(density, 9);
      expect(flow.velocityMs).toBeCloseTo(velocity, 9);
      expect(flow.normalDryFlowM3h).toBeCloseTo((velocity * Math.PI * 0.16 * 3600) / expansion, 6);
    }),
    seed,
  ));
