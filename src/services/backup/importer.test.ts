import {exampleCalculation} from '../runs/testing/runs';
import {stamp} from '../storage/stamps';
import {pickedFile} from '../testing/memoryTransfer';
import {failing, format1, idle, WRITES} from '../testing/storedData';
import {setAsideSource} from './source';
import {phone, usedPhone} from './testing/phones';

const restart = ({device: {values, texts}}) => phone({values, texts});
const stagedKeys = ({device}) => Object.keys(device.values).filter(key => key.includes('.part.'));

let old, file, large;
beforeAll(async () => {
  old = await usedPhone();
  file = await old.backUp();
  large = await usedPhone();
  const more = exampleCalculation();
  await large.calculations.save(Array.from({length: 450}, () => ({...more, id: stamp().id})));
  large.file = await large.backUp();
});

describe('a file opens', () => {
  const sorted = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
  const byteByByte = text => {
    const whole = pickedFile(text);
    return {...whole, read: position => whole.read(position, 1)};
  };
  test.each([
    ['with a BOM and CRLF', text => `\ufeff${text.replace(/\n/g, '\r\n')}`],
    ['indented, with its keys sorted', text => JSON.stringify(JSON.parse(text), sorted, '\t')],
    ['on one line', text => JSON.stringify(JSON.parse(text))],
    ['read a byte at a time', byteByByte],
  ])('%s', async (_, vary) => {
    const fresh = await phone();
    await fresh.take(vary(file));
    expect(await fresh.contents()).toEqual(await old.contents());
  });

  test('with records of an older version, which are migrated', async () => {
    const [item] = JSON.parse(format1().values.calculations).items;
    const entries = [{type: 'job', calculation: {version: 1, item}, runs: []}];
    const text = JSON.stringify({...JSON.parse(file), entries});
    expect((await (await phone()).take(text)).counts.new).toEqual({calculations: 1});
    expect((await (await phone(format1())).take(text)).counts.same).toEqual({calculations: 1});
  });

  test('without its damaged records, which are counted', async () => {
    const json = JSON.parse(file);
    json.entries.find(({type}) => type === 'nozzles').item.diameterMm = -7;
    json.entries.find(({type}) => type === 'job').runs[1].item.number = 0;
    json.entries.push(null);
    const {damaged, counts} = await (await phone()).take(JSON.stringify(json));
    expect([damaged, counts.new.runs, counts.new.nozzles]).toEqual([3, 1, undefined]);
  });
});

describe('a file is refused, with the cause and without a change', () => {
  test.each([
    [() => '', 'empty'],
    [() => '%PDF-1.7', 'not a job file or a backup'],
    [() => '{"name":"x","version":2,"entries":[1]}', 'not a job file or a backup'],
    [() => '[[1],{"format":2}]', 'not a job file or a backup'],
    [() => Buffer.from(`\ufeff${file}`, 'utf16le'), 'UTF-8'],
    [() => Buffer.from(file.replace('Печь 🔥', ''), 'latin1'), 'UTF-8'],
    [() => file.slice(0, 200), 'cut off'],
    [() => large.file.slice(0, -3), 'cut off'],
    [() => file.replace('"runs":[', '"runs":[['), 'damaged'],
    [() => file + file, 'damaged'],
    [() => file.replace('"version":1', '"version":2'), 'newer version'],
    [() => file.replace('"calculation":{"version":', '$&9'), 'newer version'],
    [() => file.replace('"file":{"version":', '$&9'), 'newer version'],
    [() => ({...pickedFile(''), size: 2e9 + 1, read: () => Promise.reject()}), 'limit of 2 GB'],
  ])('%#', async (content, cause) => {
    const fresh = await phone();
    const before = await fresh.contents();
    expect(await fresh.open(content())).toEqual({
      step: 'refused',
      failure: expect.stringContaining(cause),
    });
    expect([await fresh.contents(), stagedKeys(fresh)]).toEqual([before, []]);
  });

  test('where this phone’s own records are locked', async () => {
    const locked = await phone({values: {ducts: '{"version":99}'}});
    expect((await locked.open(file)).failure).toBe(
      'The saved ducts on this phone cannot be opened.',
    );
  });
});

test('ids from a file become no key and no file name', async () => {
  const {id, copy} = old.reports.items[0];
  const text = file.replaceAll(old.id, `../${'x'.repeat(5000)}`).replace(id, '../../report');
  const fresh = await phone();
  await fresh.take(text);
  await fresh.take(text);
  expect(fresh.jobs()).toEqual({'Kiln 2': [1, 2]});
  const names = Object.keys({...fresh.device.values, ...fresh.device.texts});
  expect(names.filter(name => !/^[\w.-]{1,60}$/.test(name) || name === copy.file)).toEqual([]);
});

test('a large import keeps the order, and no write has over 999 keys', async () => {
  const fresh = await phone();
  const setMany = jest.spyOn(fresh.device.store, 'setMany');
  await fresh.take(large.file);
  const ids = on => on.calculations.summaries.map(({id}) => id);
  expect(ids(fresh)).toEqual(ids(large));
  expect(Math.max(...setMany.mock.calls.map(([all]) => Object.keys(all).length))).toBeLessThan(999);
});

test('Cancel, while reading or at the preview, and a restart leave nothing behind', async () => {
  const fresh = await phone();
  const stop = fresh.importer.state.subscribe(
    ({percent}) => percent > 90 && fresh.importer.close(),
  );
  expect(await fresh.open(large.file)).toEqual({step: 'idle'});
  expect(stagedKeys(fresh)).toEqual([]);
  stop();
  await fresh.open(large.file);
  await fresh.importer.close();
  expect(stagedKeys(fresh)).toEqual([]);
  await fresh.open(large.file);
  expect(stagedKeys(fresh)).not.toEqual([]);
  const restarted = await restart(fresh);
  await idle();
  expect([stagedKeys(restarted), restarted.jobs()]).toEqual([[], {}]);
});

test('Add, tapped twice, adds once', async () => {
  const fresh = await phone();
  await fresh.open(file);
  await Promise.all([fresh.importer.add(), fresh.importer.add()]);
  expect(await fresh.contents()).toEqual(await old.contents());
});

test.each([
  ['alone', (n, at) => n === at],
  ['and all after it', (n, at) => n >= at],
])(
  'after a failure of the Nth write %s, a restart finds the old state or the new',
  async (_, fails) => {
    // Enough for a part in memory and two in the journal.
    const source = await usedPhone();
    const nozzles = Array.from({length: 400}, () => ({...stamp(), label: 'N', diameterMm: 6}));
    await source.nozzles.update(() => nozzles);
    const backup = await source.backUp();
    const [before, after] = [await (await phone()).contents(), await source.contents()];
    const found = new Set();
    for (let at = 0, writes = Infinity; at < writes; at += 1) {
      const fresh = await phone();
      let n = 0;
      failing(fresh.device.store, [...WRITES, 'removeMany'], () => fails(n++, at));
      failing(fresh.device.files, ['write'], () => fails(n++, at));
      await fresh.open(backup);
      await fresh.importer.add();
      const {step} = fresh.importer.state.getState();
      if (n <= at) writes = n;
      const restarted = await restart(fresh);
      await idle();
      const isCommitted = step === 'added' || step === 'interrupted';
      expect(await restarted.contents()).toEqual(isCommitted ? after : before);
      expect(restarted.imports.changes.items).toEqual([]);
      found.add(step);
    }
    expect(found).toEqual(new Set(['refused', 'preview', 'interrupted', 'added']));
  },
);

test('a job file is one write', async () => {
  const fresh = await phone();
  const counter = failing(fresh.device.store, WRITES, () => false);
  await fresh.take(await old.jobFile(old.id));
  expect(counter.calls).toBe(1);
});

test('set-aside text gives back the records that are still whole', async () => {
  const used = await usedPhone();
  const {values} = used.device;
  const key = `calculations.record.${used.id}`;
  values[key] = values[key].replace(/^.*?"item":/, '#"item":');
  await used.calculations.read(used.id);
  expect(used.jobs()).toEqual({});
  await used.importer.read(setAsideSource(used.database, used.calculations));
  await used.importer.add();
  expect(used.jobs()).toEqual({'Kiln 2': [1, 2]});
});
