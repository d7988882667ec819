import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import format2 from '../storage/testing/format-2.json';
import {damaged} from '../testing/fuzz';
import {asTexts} from '../testing/storedData';
import {RECORD_TYPES} from './store';
import {phone} from './testing/phones';

// Both fixtures hold the same day's work. They never change: a new format gets a new fixture.
const backup1 = readFileSync(`${__dirname}/testing/fixtures/backup-1.json`, 'utf8');

async function restored() {
  const fresh = await phone();
  expect((await fresh.take(backup1)).damaged).toBe(0);
  return fresh;
}
const stored = () => phone({values: asTexts(format2.values), texts: asTexts(format2.files)});

test.each([
  ['stored format 2', stored],
  ['backup format 1', restored],
])('%s opens whole', async (_, open) => {
  const opened = await open();
  const {calculations, runs, reports, ...rest} = await opened.contents();
  for (const type of RECORD_TYPES)
    expect(opened[type].state.getState()).toMatchObject({setAside: [], locked: undefined});
  expect(rest).toMatchObject({
    ducts: [{name: 'Печь 🔥 Süd', section: {diameterMm: 800}}],
    pitots: [{name: 'S1', coefficientKp: 0.84}],
    nozzles: [{diameterMm: 7}],
    instruments: [{serial: '5001'}],
    preferences: [{operator: 'Day shift', basis: 'duct'}],
    runNumbers: [{highestDeleted: 3}],
    drafts: [{name: 'Left for later', section: {texts: {diameterMm: '1200'}}}],
    unlisted: [],
  });

  const [{outcome, history}] = calculations;
  // 400 · (1 ∓ √½).
  expect(outcome.plan.points.map(({depthMm}) => depthMm)).toEqual([117, 683, 117, 683]);
  expect(history).toMatchObject([{kind: 'created'}, {inputs: [{field: 'swirlDeg', to: 5}]}]);

  const [unfinished, finished] = runs;
  expect(unfinished.entries.points.map(({meterL}) => meterL)).toEqual([
    '1135',
    '1287',
    undefined,
    undefined,
  ]);
  expect(finished.outcome).toMatchObject({
    judgement: {verdict: 'fail', outside: [4], wholePct: expect.closeTo(97.3, 1)},
    results: {
      // 584 L · 0.99 · 273.15 / 293.15 · 1000 / 1013.25.
      sampleNormalDryM3: expect.closeTo(0.5317, 4),
      // 6 mg in that volume, then times (21 − 11) / (21 − 10).
      concentrationMgM3: expect.closeTo(11.29, 2),
      atReferenceO2MgM3: expect.closeTo(10.26, 2),
    },
  });
  expect(reports).toMatchObject([
    {verdict: 'pass', content: {points: [{nozzleVelMs: 10}, {nozzleVelMs: 10.4}]}},
  ]);
  // (10 + 10.4) / (10 + 10).
  expect(opened.reports.items[0].copy.wholePct).toBeCloseTo(102);
});

test('a damaged backup is refused in the app’s own words, or gives records that open', async () => {
  const holds = fc.asyncProperty(damaged(backup1), async text => {
    const fresh = await phone();
    const {failure} = await fresh.open(text);
    if (failure) return void expect(failure).toMatch(/^(The file is|It is not)/);
    await fresh.importer.add();
    expect(fresh.importer.state.getState().step).toBe('added');
    expect((await fresh.contents()).unlisted).toEqual([]);
  });
  await fc.assert(holds, {seed: 13, numRuns: 100});
});
