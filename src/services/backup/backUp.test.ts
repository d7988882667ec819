import {originIn, newPlanId, sourceOf} from '../instruments/planOrigin';
import {calculationDocument, calculationParts} from '../export/calculation';
import {toText} from '../export/document';
import {reportParts} from '../export/report';
import {runParts} from '../export/run';
import {allRecords} from '../testing/storedData';
import {shareBackup} from './backUp';
import {isBackupOverdue} from './lastBackup';
import {phone, usedPhone} from './testing/phones';

test('a new phone carries on where the old one stopped', async () => {
  const [old, fresh] = [await usedPhone(), await phone()];
  const preview = await fresh.take(await old.backUp());
  expect(preview.counts.new).toEqual({
    ...{calculations: 1, runs: 2, reports: 1, ducts: 1, pitots: 1, nozzles: 1},
    ...{instruments: 1, preferences: 1, editor: 1},
  });
  expect(preview.differingCount).toBe(0);
  const restarted = await phone({values: fresh.device.values, texts: fresh.device.texts});
  expect(await restarted.contents()).toEqual(await old.contents());
  expect(Object.keys(fresh.device.values).filter(key => key.includes('.part.'))).toEqual([]);
});

test('a job file holds one calculation with its runs, and nothing else', async () => {
  const [old, fresh] = [await usedPhone(), await phone()];
  const preview = await fresh.take(await old.jobFile(old.id));
  expect(preview.cover).toMatchObject({kind: 'job', operator: 'Day shift'});
  expect(preview.counts.new).toEqual({calculations: 1, runs: 2});
  expect(old.device.transfer.shared[0].name).toMatch(/^job-Kiln-2-\d{4}-\d\d-\d\d\.json$/);
  expect(old.backups.items).toEqual([]);
});

test('imported records say so, and the mark is no change to them', async () => {
  const [old, fresh] = [await usedPhone(), await phone()];
  await fresh.take(await old.backUp());
  const [calculation] = await allRecords(fresh.calculations);
  const run = (await allRecords(fresh.runs)).find(({outcome}) => outcome);
  const [{instrument, copy, importedAt}] = fresh.reports.items;
  const report = reportParts(
    instrument,
    await fresh.archive.open(copy.file),
    undefined,
    importedAt,
  );
  for (const parts of [calculationParts(calculation), runParts(run), report])
    expect(toText(() => parts)).toMatch(/^Imported from a file \| \d+ \w+ \d{4}, [\d:]+$/m);
  expect(originIn(calculation, sourceOf(newPlanId(old.calculation))).state).toBe('unchanged');

  const {counts} = (await old.open(await fresh.backUp())).preview;
  expect({...counts, same: {}}).toEqual({new: {}, same: {}, older: {}, newer: {}, diverged: {}});
});

describe('a backup that leaves something out says so', () => {
  const keyOf = (values, prefix) => Object.keys(values).find(key => key.startsWith(prefix));
  test.each([
    [({values}) => (values.ducts = '{"version":99}'), {type: 'ducts', cause: 'locked'}],
    [({values}) => (values.pitots += '}'), {type: 'pitots', cause: 'set-aside'}],
    [
      ({values}) => (values[keyOf(values, 'runs.record')] = '{'),
      {type: 'runs', cause: 'damaged', count: 1},
    ],
    [({texts}) => (texts[keyOf(texts, '')] = ''), {type: 'reports', cause: 'no-file', count: 1}],
    [({values}) => delete values.reports, {type: 'reports', cause: 'unlisted', count: 1}],
  ])('%#', async (damage, gap) => {
    const {values, texts} = (await usedPhone()).device;
    damage({values, texts});
    const damaged = await phone({values, texts});
    const {preview} = await (await phone()).open(await damaged.backUp());
    expect(preview.cover.leftOut).toEqual([gap]);
    expect(damaged.backups.items).toEqual([{id: 'last', at: preview.cover.createdAt}]);
  });

  test('and keeps the runs of a damaged calculation', async () => {
    const [old, fresh] = [await usedPhone(), await phone()];
    old.device.values[`calculations.record.${old.id}`] = '{';
    expect((await fresh.take(await old.backUp())).counts.new).toMatchObject({runs: 2});
  });

  test('while a job file is refused', async () => {
    const old = await usedPhone();
    old.device.values[keyOf(old.device.values, 'runs.record')] = '{';
    await expect(old.jobFile(old.id)).rejects.toThrow('one of its runs');
    expect(old.device.transfer.shared).toEqual([]);
  });
});

test('a backup counts only once it was shared', async () => {
  const old = await usedPhone();
  const backup = await old.write();
  old.device.transfer.cancelsShare = true;
  expect(await shareBackup(old.database, backup)).toBe(false);
  expect(old.backups.items).toEqual([]);
  old.device.transfer.cancelsShare = false;
  await shareBackup(old.database, backup);
  expect(old.backups.items).toEqual([{id: 'last', at: backup.at, completeAt: backup.at}]);
});

test('Cancel stops a backup', async () => {
  const cancel = new AbortController();
  const writing = (await usedPhone()).write(cancel.signal, () => cancel.abort(new Error('Stop')));
  await expect(writing).rejects.toThrow('Stop');
});

test.each([
  ['2026-05-02', undefined, false],
  ['2026-04-30', undefined, true],
  ['2026-04-30', '2026-04-29', true],
  ['2026-03-01', '2026-03-02', false],
])('on 31 May, work of %s with a backup of %s is overdue: %s', (changed, backedUp, expected) => {
  const noon = day => day && `${day}T12:00:00.000Z`;
  const work = {calculations: [{revision: `2 ${noon(changed)}`}], runs: [], reports: []};
  const last = {at: noon('2026-05-30'), completeAt: noon(backedUp)};
  expect(isBackupOverdue(work, last, Date.parse(noon('2026-05-31')))).toBe(expected);
});

test('yesterday’s edit does not hide old work, and weights added after a backup count', () => {
  const [march, april, may] = ['03-01', '04-01', '05-30'].map(day => `2026-${day}T12:00:00.000Z`);
  const now = Date.parse('2026-05-31T12:00:00.000Z');
  const none = {calculations: [], runs: [], reports: []};
  const calculations = [{createdAt: march, revision: `2 ${may}`}];
  expect(isBackupOverdue({...none, calculations}, undefined, now)).toBe(true);
  const runs = [{createdAt: march, updatedAt: april}];
  expect(isBackupOverdue({...none, runs}, {completeAt: march}, now)).toBe(true);
});

test('neither a job file nor an export leaves out runs whose list cannot be read', async () => {
  const {values, texts} = (await usedPhone()).device;
  const locked = await phone({values: {...values, runs: '{"version":99}'}, texts});
  const [{id}] = locked.calculations.summaries;
  const {record} = await locked.calculations.read(id);
  await expect(locked.jobFile(id)).rejects.toThrow('Its runs could not be read.');
  await expect(calculationDocument(record, locked.runs)).rejects.toThrow(
    'Its runs could not be read.',
  );
});
