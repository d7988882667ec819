import fc from 'fast-check';
import {assess} from '../calculation/assessment';
import {readDraft} from '../editor/readDraft';
import {resultsOf} from '../calculation/results';
import {memoryDevice} from '../testing/device';
import {damaged} from '../testing/fuzz';
import {openDatabase} from '../database';
// What the first release stored after a day's work. It never changes: a new format gets a new fixture.
import fixture from './testing/format-1.json';

const asTexts = stored =>
  Object.fromEntries(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
const device = () => memoryDevice({values: asTexts(fixture.values), texts: asTexts(fixture.files)});
const depths = ({plan}) => plan.points.filter(({line}) => line === 1).map(({depthMm}) => depthMm);

const withRows = ({traverses, nozzle, ...calculation}) => ({
  ...calculation,
  givenName: calculation.name,
  traverses: traverses.map(({deltaPPa, ...grid}) => ({
    ...grid,
    rows: deltaPPa.map(reading => ({deltaPPa: reading})),
  })),
  ...(nozzle && {nozzle: {label: '5.5 mm', diameterMm: 5.5, isNearest: true}}),
});

describe('format 1', () => {
  test('opens whole, and is left as it was', async () => {
    const stored = device();
    const database = await openDatabase(stored.store);
    expect(Object.keys(fixture.values).sort()).toEqual([
      'calculations',
      'ducts',
      'editor',
      'instruments',
      'nozzles',
      'pitots',
      'preferences',
      'reports',
    ]);
    for (const [key, {items}] of Object.entries(fixture.values)) {
      expect(items.length).toBeGreaterThan(0);
      // Reports are migrated, and reports/format.test.ts follows them.
      if (key === 'reports') continue;
      const migrated = key === 'calculations' ? items.map(withRows) : items;
      expect(database[key].state.getState()).toMatchObject({items: migrated, setAside: []});
    }
    expect(stored.values).toEqual(asTexts(fixture.values));
  });

  // Only inputs are stored, so these are what a later release must go on deriving from them.
  test('gives the same positions, statuses and results', async () => {
    const [stack, dryer, kiln] = (await openDatabase(device().store)).calculations.items;
    expect([stack, dryer, kiln].map(each => assess(each).verdict.status)).toEqual([
      'compliant',
      'noncompliant',
      'corrected',
    ]);
    expect(depths(assess(stack))).toEqual([75, 204, 366, 565, 855, 1645, 1935, 2134, 2296, 2425]);
    expect(depths(assess(dryer))).toEqual([167, 500, 833]);
    expect(depths(assess(kiln))).toEqual([80, 300, 900, 1120]);
    expect(assess(kiln).corrections).toMatchObject([{rule: 'point-count'}]);
    const {flow, sizing} = resultsOf(kiln, assess(kiln));
    // 101,180 Pa × 0.0280832 kg/mol / (8.314 × 423.15 K); 0.84 × √(2 / ρ) × the mean √Δp of 9.97531
    expect(flow.densityKgM3).toBeCloseTo(0.8077, 4);
    expect(flow.velocityMs).toBeCloseTo(13.186, 3);
    expect(sizing).toMatchObject({
      idealMm: expect.closeTo(5.673, 3),
      chosen: {nozzle: {diameterMm: 5.5}},
    });
  });
});

test.each(Object.keys(fixture.values))(
  'damage to %s never crashes the reader or loses a record',
  async key => {
    const whole = JSON.stringify(fixture.values[key]);
    await fc.assert(
      fc.asyncProperty(damaged(whole), async text => {
        const {store, values} = memoryDevice({values: {[key]: text}});
        const {items, locked, setAside} = (await openDatabase(store))[key].state.getState();
        expect(Object.values(values)).toContain(text);
        if (!locked && setAside.length === 0)
          expect(items).toHaveLength(JSON.parse(text).items.length);
        if (key === 'calculations') items.forEach(item => resultsOf(item, assess(item)));
        if (key === 'editor') items.forEach(({draft}) => readDraft(draft));
      }),
      {seed: 15259, numRuns: 300},
    );
  },
);
