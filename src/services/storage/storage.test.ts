import fc from 'fast-check';
import {tabs} from '../platform/tabs';
import {memoryBrowser} from '../testing/device';
import {memoryStore} from '../testing/memoryStore';
import {Storage} from './storage';

const open = device => new Storage(device.store, device.tabs);

const append = (storage, key, text) =>
  storage.transact(async batch => {
    const old = (await storage.read([key])).get(key) ?? '';
    batch.add(key, [[key, old + text]], () => undefined);
  });

test('a batch reads nothing that the one before it wrote', async () => {
  const values = {k: 'a'};
  const store = memoryStore(values);
  const getMany = jest.spyOn(store, 'getMany');
  const storage = open({store, tabs});
  for (const text of 'bcd') await append(storage, 'k', text);
  expect(values.k).toBe('abcd');
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('a write that reports a failure but was stored is read back', async () => {
  const values = {};
  const store = memoryStore(values);
  const storage = open({store, tabs});
  await append(storage, 'k', 'a');
  jest.spyOn(store, 'setItem').mockImplementationOnce(async (key, text) => {
    values[key] = text;
    throw new Error('Lost the connection');
  });
  await expect(append(storage, 'k', 'b')).rejects.toThrow('Lost the connection');
  await append(storage, 'k', 'c');
  expect(values.k).toBe('abc');
});

test('another tab is told of a key once, and again after it has read', async () => {
  const browser = memoryBrowser();
  const [writer, reader] = [open(browser.openTab()), open(browser.openTab())];
  const told = jest.fn();
  reader.tabs.onAnnounced(told);
  for (const key of 'kkl') await append(writer, key, 'a');
  await reader.inTurn(() => reader.read(['l']));
  await append(writer, 'l', 'b');
  expect(told.mock.calls).toEqual([[['k']], [['l']], [['l']]]);
});

test('two tabs that append and remove in any order never work from old text', () => {
  const step = fc.record({
    tab: fc.constantFrom(0, 0, 0, 1),
    key: fc.constantFrom(...'kkkklmnop'),
    does: fc.constantFrom('append', 'append', 'append', 'remove', 'read'),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 20, maxLength: 40}), async steps => {
      const browser = memoryBrowser();
      const storages = [open(browser.openTab()), open(browser.openTab())];
      const expected = {};
      for (const {tab, key, does} of steps) {
        const storage = storages[tab];
        if (does === 'append') {
          await append(storage, key, tab);
          expected[key] = `${expected[key] ?? ''}${tab}`;
        } else if (does === 'remove') {
          await storage.transact(() => storage.remove([key]));
          Reflect.deleteProperty(expected, key);
        } else {
          expect((await storage.inTurn(() => storage.read([key]))).get(key)).toBe(expected[key]);
        }
      }
      expect(browser.values).toEqual(expected);
    }),
    {seed: 1},
  );
});
