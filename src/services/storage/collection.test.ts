import {z} from 'zod';
import {memoryDevice} from '../testing/device';
import {failing} from '../testing/storedData';
import {Collection} from './collection';
import {Storage} from './storage';

const schema = z.object({id: z.string()});
const stored = (...items) => JSON.stringify({version: 1, items});

async function open(values, failAt = -1, format = {schema, migrations: []}) {
  const {store, tabs} = memoryDevice({values});
  failing(store, Object.keys(store), call => call === failAt);
  const collection = new Collection(new Storage(store, tabs), {
    key: 'k',
    label: 'things',
    ...format,
  });
  await collection.load();
  return collection;
}

describe.each([
  ['whole', stored({id: 'old'})],
  ['damaged', stored({id: 'old'}, {id: 7})],
])('%s data', (kind, text) => {
  test.each([0, 1, 2, 3, 4, 5, 6])('loses nothing when storage call %i fails', async failAt => {
    const values = {k: text};
    const saved = await (await open(values, failAt)).save({id: 'new'}).then(
      () => true,
      () => false,
    );
    const {items} = await open(values);
    expect(items.map(item => item.id)).toEqual(saved ? ['new', 'old'] : ['old']);
    expect(Object.values(values).includes(text)).toBe(kind === 'damaged' || !saved);
  });
});

test('corrupt JSON is set aside, and still offered after a restart', async () => {
  const values = {k: '{"version":1,"ite'};
  await open(values);
  expect(await (await open(values)).setAsideText()).toBe('{"version":1,"ite');
});

test('a newer format is not written over', async () => {
  const values = {k: '{"version":2}'};
  await expect((await open(values)).save({id: 'a'})).rejects.toThrow('newer version');
  expect(values).toEqual({k: '{"version":2}'});
});

describe('a collection at version 3', () => {
  const format = {
    schema: schema.extend({lengthMm: z.number()}),
    migrations: [
      ({id, metres}) => ({id, cm: z.number().parse(metres) * 100}),
      ({id, cm}) => ({id, lengthMm: cm * 10}),
    ],
  };

  test.each([
    [1, {id: 'a', metres: 2}],
    [2, {id: 'a', cm: 200}],
    [3, {id: 'a', lengthMm: 2000}],
  ])('opens version %i, and writes version 3', async (version, item) => {
    const values = {k: JSON.stringify({version, items: [item]})};
    await (await open(values, -1, format)).save({id: 'b', lengthMm: 1});
    expect(JSON.parse(values.k)).toEqual({
      version: 3,
      items: [
        {id: 'b', lengthMm: 1},
        {id: 'a', lengthMm: 2000},
      ],
    });
  });

  test('sets aside only the record that a step refuses', async () => {
    const text = stored({id: 'a', metres: 2}, {id: 'b'});
    const collection = await open({k: text}, -1, format);
    expect(collection.items).toEqual([{id: 'a', lengthMm: 2000}]);
    expect(await collection.setAsideText()).toBe(text);
  });
});

test('the size limit counts UTF-8 bytes', async () => {
  await expect((await open({})).save({id: 'é'.repeat(950_000)})).rejects.toThrow('1.9 MB');
});

test('an edit of a record that has changed since it was seen keeps both', async () => {
  const format = {schema: schema.extend({name: z.string()}), migrations: []};
  const seen = {id: 'a', name: 'old'};
  const values = {k: stored(seen)};
  const [first, second] = [await open(values, -1, format), await open(values, -1, format)];
  expect(await first.saveEdit({id: 'a', name: 'first'}, seen)).toEqual({keptBoth: false});
  expect(await second.saveEdit({id: 'a', name: 'second'}, seen)).toEqual({keptBoth: true});
  expect(second.items).toMatchObject([{name: 'second'}, {id: 'a', name: 'first'}]);
});
