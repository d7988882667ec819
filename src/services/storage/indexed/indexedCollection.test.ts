import fc from 'fast-check';
import {z} from 'zod';
import {memoryBrowser, memoryDevice} from '../../testing/device';
import {allRecords, failing, idle, WRITES} from '../../testing/storedData';
import {Collection} from '../collection';
import {Storage} from '../storage';
import {IndexedCollection} from './indexedCollection';

const DEFINITION = {
  key: 'k',
  label: 'things',
  schema: z.object({id: z.string(), name: z.string(), body: z.string().optional()}),
  migrations: [record => record],
  summaryOf: ({id, name}) => ({id, name}),
  summaryVersion: 1,
};
const thing = (id, name = `name ${id}`) => ({id: String(id), name});
const things = count => Array.from({length: count}, (_, id) => thing(id));
const ids = collection => collection.summaries.map(({id}) => id);

async function open({store, tabs}, definition = {}) {
  const collection = new IndexedCollection(new Storage(store, tabs), {
    ...DEFINITION,
    ...definition,
  });
  await collection.load();
  return collection;
}
const reopen = ({values}, definition?) => open(memoryDevice({values}), definition);

async function filled(count) {
  const device = memoryDevice();
  await (await open(device)).save(things(count));
  return device;
}

test('a launch with 5000 reads no record, and a save writes its own key, one page and the root', async () => {
  const device = await filled(5000);
  const [reads, writes] = [
    jest.spyOn(device.store, 'getMany'),
    jest.spyOn(device.store, 'setMany'),
  ];
  const collection = await open(device);
  expect(collection.summaries).toEqual(things(5000).reverse());
  expect(reads.mock.calls.flat(2).filter(key => key.includes('record'))).toEqual([]);
  await collection.save([thing(250, 'renamed')]);
  expect(writes.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['k.record.250', 'k.page.2', 'k'],
  ]);
});

test('a change that no list shows writes only the record, and tells only its watchers', async () => {
  const device = await filled(3);
  const collection = await open(device);
  const [watcher, other, list] = [jest.fn(), jest.fn(), jest.fn()];
  collection.watch('1', watcher);
  collection.watch('2', other);
  collection.state.subscribe(list);
  const before = {...device.values};
  await collection.replace('1', old => ({...old, body: 'typed'}));
  expect(Object.keys(before).filter(key => before[key] !== device.values[key])).toEqual([
    'k.record.1',
  ]);
  expect([watcher, other, list].map(({mock}) => mock.calls.length)).toEqual([1, 0, 0]);
});

test('saves and deletions from two tabs, with any call failing, agree with a plain list', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          tab: fc.nat(1),
          deletes: fc.boolean(),
          batch: fc.uniqueArray(fc.integer({min: 90, max: 110}), {minLength: 1}),
        }),
      ),
      fc.uniqueArray(fc.nat(60), {maxLength: 6}),
      async (steps, failures) => {
        const browser = memoryBrowser((await filled(98)).values);
        const devices = [browser.openTab(), browser.openTab()];
        const tabs = [await open(devices[0]), await open(devices[1])];
        for (const {store} of devices)
          failing(store, Object.keys(store), call => failures.includes(call));
        const expected = new Map(things(98).map(each => [each.id, each]));
        for (const [turn, {tab, deletes, batch}] of steps.entries()) {
          const records = batch.map(id => thing(id, `turn ${turn}`));
          await (deletes ? tabs[tab].remove(...batch.map(String)) : tabs[tab].save(records)).then(
            () =>
              records.forEach(each =>
                deletes ? expected.delete(each.id) : expected.set(each.id, each),
              ),
            () => undefined,
          );
        }
        await idle();
        const list = [...expected.values()].reverse();
        expect((await reopen(browser)).summaries).toEqual(list);
        delete browser.values.k;
        expect(await allRecords(await reopen(browser))).toEqual(list);
      },
    ),
    {seed: 15259, numRuns: 60},
  ));

test('simultaneous saves in two tabs are all kept, and each tab shows the other’s', async () => {
  const browser = memoryBrowser();
  const tabs = [await open(browser.openTab()), await open(browser.openTab())];
  await Promise.all(things(20).map((each, turn) => tabs[turn % 2].save([each])));
  await idle();
  expect(tabs.map(tab => tab.summaries.length)).toEqual([20, 20]);
});

test.each([true, false])(
  'a batch over two collections is whole or absent (fails: %s)',
  async fails => {
    const {store, tabs, values} = memoryDevice();
    const storage = new Storage(store, tabs);
    const indexed = new IndexedCollection(storage, DEFINITION);
    const plain = new Collection(storage, {...DEFINITION, key: 'plain'});
    const writes = failing(store, WRITES, () => fails);
    await storage
      .transact(async batch => {
        await indexed.updateIn(batch, [], () => things(1200));
        await plain.updateIn(batch, () => [thing('a')]);
      })
      .catch(() => undefined);
    // 1200 records, 12 pages, the root and the plain key.
    expect([
      writes.calls,
      indexed.summaries.length,
      plain.items.length,
      Object.keys(values).length,
    ]).toEqual(fails ? [1, 0, 0, 0] : [1, 1200, 1, 1214]);
  },
);

describe('damage', () => {
  test.each([
    ['a missing character', text => text.slice(1)],
    ['a changed name', text => text.replace('name 150', 'name 151')],
    ['nothing', () => ''],
  ])('a page with %s is made again from its own records', async (_, damage) => {
    const device = await filled(250);
    device.values['k.page.1'] = damage(device.values['k.page.1']);
    const reads = jest.spyOn(device.store, 'getMany');
    expect((await open(device)).state.getState()).toMatchObject({
      summaries: things(250).reverse(),
      setAside: [],
    });
    expect(reads.mock.calls.flat(2).filter(key => key.includes('record'))).toHaveLength(100);
  });

  test('a damaged root is set aside, and costs no record', async () => {
    const device = await filled(250);
    device.values.k = '{"vers';
    const collection = await open(device);
    expect([collection.summaries.length, await collection.setAsideText()]).toEqual([250, '{"vers']);
  });

  test('a damaged record costs only itself, and its text outlives a save over it', async () => {
    const device = await filled(3);
    device.values['k.record.1'] = 'broken';
    const collection = await open(device);
    expect(await collection.read('1')).toEqual({kind: 'damaged', text: 'broken'});
    expect(ids(await reopen(device))).toEqual(['2', '0']);
    await collection.save([thing(1)]);
    expect(await (await reopen(device)).setAsideText()).toBe('broken');
  });

  test('a record from a newer version is never written over', async () => {
    const device = await filled(2);
    const newer = (device.values['k.record.1'] = '{"version":3,"item":{}}');
    const collection = await open(device);
    await expect(collection.save([thing(1), thing(5)])).rejects.toThrow('newer version');
    await expect(collection.remove('1')).rejects.toThrow('newer version');
    await collection.startAfresh();
    expect([ids(collection), device.values['k.record.1']]).toEqual([['0'], newer]);
  });

  test('an index from a newer version locks the collection', async () => {
    const device = await filled(2);
    await reopen(device, {migrations: [record => record, record => record]});
    const before = {...device.values};
    await expect((await open(device)).save([thing(7)])).rejects.toThrow('newer version');
    expect(device.values).toEqual(before);
  });
});

test('a new kind of summary is made from the records', async () => {
  const summaryOf = ({id, name}) => ({id, letters: name.length});
  const collection = await reopen(await filled(1), {summaryOf, summaryVersion: 2});
  expect(collection.summaries).toEqual([{id: '0', letters: 6}]);
});

test('a full storage is named, and deleting still works', async () => {
  const device = await filled(3);
  const collection = await open(device);
  let isFull = true;
  failing(device.store, WRITES, () => isFull, 'database or disk is full (code 13 SQLITE_FULL)');
  await expect(collection.save([thing(9)])).rejects.toThrow('The storage is full');
  await collection.remove('1');
  expect([ids(collection), device.values['k.record.1']]).toEqual([['2', '0'], undefined]);
  isFull = false;
  await collection.save([thing(9)]);
  expect(ids(await reopen(device))).toEqual(['9', '2', '0']);
});

describe.each(['once', 'from then on'])('moving 1100 records out of one key, failing %s', how => {
  const items = things(1100);
  const text = JSON.stringify({version: 1, items});

  // 1100 records and 11 pages take three writes, and the root is the fourth.
  test.each([0, 1, 2, 3, 4])('at write %i', async failAt => {
    const device = memoryDevice({values: {k: text}});
    failing(device.store, WRITES, call => (how === 'once' ? call === failAt : call >= failAt));
    const collection = await open(device);
    expect(await allRecords(collection)).toEqual(items);
    expect(device.values.k === text).toBe(failAt < 4);
    const added = await collection.save([thing('new')]).then(
      () => [thing('new')],
      () => [],
    );
    expect(await allRecords(await reopen(device))).toEqual([...added, ...items]);
  });
});
