import fc from 'fast-check';
import {assess} from '../calculation/assessment';
import {readDraft} from '../editor/readDraft';
import {resultsOf} from '../calculation/results';
import {memoryDevice} from '../testing/device';
import {damaged} from '../testing/fuzz';
import {allRecords, failing, format1, WRITES} from '../testing/storedData';
import {openDatabase} from '../database';
import fixture from './testing/format-1.json';

const device = () => memoryDevice(format1());
const recordsOf = collection => collection.items ?? allRecords(collection);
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
  test('opens whole, and only the calculations are rewritten', async () => {
    const stored = device();
    const database = await openDatabase(stored);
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
      expect(await recordsOf(database[key])).toMatchObject(migrated);
      expect(database[key].state.getState().setAside).toEqual([]);
    }
    expect(stored.values).toMatchObject({...format1().values, calculations: expect.any(String)});
  });

  test('stores the outcomes once', async () => {
    const stored = device();
    const first = await allRecords((await openDatabase(stored)).calculations);
    expect(JSON.parse(stored.values[`calculations.record.${first[0].id}`]).item.outcome).toEqual(
      first[0].outcome,
    );
    const writes = failing(stored.store, WRITES, () => false);
    expect(await allRecords((await openDatabase(stored)).calculations)).toEqual(first);
    expect(writes.calls).toBe(0);
  });

  test.each([0, 1])(
    'is whole during and after a migration that is cut off at write %i',
    async failAt => {
      const stored = device();
      failing(stored.store, WRITES, call => call >= failAt);
      const expected = fixture.values.calculations.items.map(withRows);
      expect(await allRecords((await openDatabase(stored)).calculations)).toMatchObject(expected);
      expect(stored.values.calculations).toBe(format1().values.calculations);
      const restarted = await openDatabase(memoryDevice({values: stored.values}));
      expect(await allRecords(restarted.calculations)).toMatchObject(expected);
    },
  );

  test('any one missing character costs at most one calculation', async () => {
    const whole = format1().values.calculations;
    for (let at = 0; at < whole.length; at += 1) {
      const values = {calculations: whole.slice(0, at) + whole.slice(at + 1)};
      const {calculations} = await openDatabase(memoryDevice({values}));
      expect([at, calculations.summaries.length >= 2]).toEqual([at, true]);
    }
  });

  // Format 1 stored only inputs, so these are what a later release must go on deriving from them.
  test('gives the same positions, statuses and results', async () => {
    const [stack, dryer, kiln] = await allRecords((await openDatabase(device())).calculations);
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
        const stored = memoryDevice({values: {[key]: text}});
        const collection = (await openDatabase(stored))[key];
        const {locked, setAside} = collection.state.getState();
        const items = await recordsOf(collection);
        const isMigrated = key === 'calculations' && !locked && setAside.length === 0;
        if (!isMigrated) expect(Object.values(stored.values)).toContain(text);
        if (!locked && setAside.length === 0)
          expect(items).toHaveLength(JSON.parse(text).items.length);
        if (key === 'calculations') items.forEach(item => resultsOf(item, assess(item)));
        if (key === 'editor') items.forEach(({draft}) => readDraft(draft));
      }),
      {seed: 15259, numRuns: 300},
    );
  },
);
