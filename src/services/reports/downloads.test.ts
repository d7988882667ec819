import {startServices} from '..';
import {BadReply} from '../instruments/errors';
import {memoryDevice} from '../testing/device';
import {paired, pass} from '../testing/standIn';
import {entriesOf} from './report';

beforeEach(() => jest.useFakeTimers({now: 1e12}));
afterEach(() => jest.clearAllTimers());

async function ready(options?) {
  const made = await paired(options);
  const {standIn, instrument, downloads, connection, database} = made;
  const remotes = standIn.instrument.listReports().map(listed => ({...listed, instrument}));
  const begin = (which = 0, highSpeed = false) =>
    downloads.start(connection, remotes[which], highSpeed);
  const get = async (...args) => (await Promise.all([begin(...args), pass(8000)]))[0];
  const transfers = () => Object.values(downloads.state.getState());
  return {
    ...made,
    remotes,
    begin,
    get,
    transfers,
    records: () => database.reports.items,
    fileCount: () => Object.keys(made.device.texts).length,
  };
}
const hang = () => new Promise(() => undefined);

test('a report is stored under a name of the app’s, and outlives its instrument', async () => {
  const {get, records, fleet, instrument, device} = await ready();
  await get(0);
  await get(1);
  await fleet.remove(instrument.id);
  const {archive} = await startServices(memoryDevice(device));
  expect(records().map(({title, copy, failure}) => [title, copy.verdict, failure])).toEqual([
    ['Midday run', 'fail', undefined],
    ['Morning run', 'pass', undefined],
  ]);
  expect(Object.keys(device.texts)).toEqual(Array(2).fill(expect.stringMatching(/^[\da-f-]{36}$/)));
  expect((await archive.open(archive.reports.items[0].copy.file)).points).toHaveLength(8);
});

test('a model that does not sample isokinetically gets no verdict', async () => {
  const {get, records} = await ready({build: {model: 'constFlow'}});
  await get();
  expect(records()[0].copy).toEqual({file: expect.any(String)});
});

test('the fallback from high speed is the first of three retries, after 1, 2 and 4 s', async () => {
  const {get, standIn, records, fileCount, state, transfers} = await ready();
  const attempts = [];
  standIn.midDownload = highSpeed => {
    attempts.push([Date.now() - 1e12, highSpeed, transfers()[0].retry]);
    standIn.drop();
  };
  await get(0, true);
  expect(attempts).toEqual([
    [0, true, undefined],
    [1000, false, 1],
    [3000, false, 2],
    [7000, false, 3],
  ]);
  expect(records()[0].failure).toMatch('Gave up after 3 retries.');
  expect([records()[0].copy, fileCount(), state().phase, transfers()]).toEqual([
    undefined,
    0,
    'connected',
    [],
  ]);

  standIn.midDownload = undefined;
  await get();
  expect([records().length, records()[0].failure, fileCount(), state().phase]).toEqual([
    1,
    undefined,
    1,
    'connected',
  ]);
});

test.each([
  [true, [true, false]],
  [false, [false]],
])(
  'a garbled file is fetched again only to fall back (high speed %s)',
  async (highSpeed, expected) => {
    const {get, standIn, records} = await ready();
    const speeds = [];
    standIn.midDownload = speed => {
      speeds.push(speed);
      throw new BadReply('Garbled.');
    };
    await get(0, highSpeed);
    expect([speeds, records()[0].failure]).toEqual([expected, 'Garbled.']);
  },
);

test('high speed is not asked of firmware without it', async () => {
  const {get, standIn} = await ready({build: {highSpeed: false}});
  standIn.midDownload = jest.fn();
  await get(0, true);
  expect(standIn.midDownload.mock.calls).toEqual([[false]]);
});

test('downloads wait their turn, and Cancel ends a waiting or a running one at once', async () => {
  const {begin, standIn, downloads, remotes, transfers, records} = await ready();
  standIn.midDownload = hang;
  const [first, second] = [begin(0), begin(1), begin(1)];
  await pass(0);
  expect(transfers().map(({state}) => state)).toEqual(['downloading', 'pending']);
  downloads.cancel(remotes[1]);
  await second;
  downloads.cancel(remotes[0]);
  await first;
  await pass(8000);
  expect([transfers(), records()]).toEqual([[], []]);
});

test.each(['failed', 'cancelled', 'done'])(
  'a second download that is %s leaves one good copy',
  async end => {
    const {get, begin, standIn, downloads, remotes, records, archive, fileCount} = await ready();
    await get();
    standIn.midDownload = {
      failed: () => standIn.drop(),
      cancelled: () => downloads.cancel(remotes[0]),
    }[end];
    await Promise.all([begin(), pass(8000)]);
    expect([records().length, fileCount(), Boolean(records()[0].failure)]).toEqual([
      1,
      1,
      end === 'failed',
    ]);
    expect((await archive.open(records()[0].copy.file)).points).toHaveLength(8);
  },
);

test('an id that an instrument uses again never replaces the older report', async () => {
  const {get, standIn, remotes, records} = await ready();
  await get();
  const startedAt = '2030-01-01T00:00:00.000Z';
  standIn.instrument.report('1', false).startedAt = startedAt;
  await get();
  expect(records()[0].failure).toMatch('another report under this number');
  remotes[0].startedAt = startedAt;
  await get();
  expect(records().filter(({copy}) => copy)).toHaveLength(2);
});

describe('another run under the same id and start time', () => {
  const copies = ({archive, records}) =>
    Promise.all(
      records().map(async ({copy}) => (await archive.open(copy.file)).points[0].flowLmin),
    );

  test('is kept beside the first, once', async () => {
    const made = await ready();
    const {get, standIn, records, remotes, instrument, fileCount} = made;
    const [point] = standIn.instrument.report('1', false).points;
    for (const flowLmin of [21, 22, 22, 21]) {
      point.flowLmin = flowLmin;
      await get();
    }
    expect([await copies(made), fileCount()]).toEqual([[21, 22], 2]);
    expect(records().filter(({failure}) => failure)).toEqual([]);
    expect(new Set(entriesOf(instrument, remotes, records()).map(({key}) => key)).size).toBe(3);
  });

  test('is offered for download when its title differs', async () => {
    const {get, remotes, instrument, records} = await ready();
    await get();
    const entries = entriesOf(instrument, [{...remotes[0], title: 'Other'}], records());
    expect(entries.map(({remote, report}) => [remote.title, Boolean(report)])).toEqual([
      ['Morning run', true],
      ['Other', false],
    ]);
  });

  test('does not replace a copy that cannot be read just now', async () => {
    const made = await ready();
    await made.get();
    made.standIn.instrument.report('1', false).points.pop();
    jest.spyOn(made.device.files, 'read').mockRejectedValueOnce(new Error('disk'));
    await made.get();
    expect(await copies(made)).toHaveLength(2);
  });
});

test('downloading again mends a damaged file', async () => {
  const {get, records, device, archive, fileCount} = await ready();
  await get();
  const [{id, copy}] = records();
  device.texts[copy.file] = '{';
  await get();
  expect([records().map(each => each.id), fileCount()]).toEqual([[id], 1]);
  expect((await archive.open(records()[0].copy.file)).points).toHaveLength(8);
});

test.each(['fetched', 'written'])(
  'a report deleted while it is %s again stays deleted',
  async when => {
    const {get, standIn, device, archive, records, fileCount, transfers} = await ready();
    await get();
    const remove = () => archive.remove(records()[0]);
    const {write} = device.files;
    if (when === 'fetched') standIn.midDownload = () => remove().then(hang);
    else device.files.write = (...args) => remove().then(() => write(...args));
    await get();
    expect([records(), fileCount(), transfers()]).toEqual([[], 0, []]);
  },
);

test('a cancelled retry goes back to the failure before it', async () => {
  const {get, standIn, downloads, remotes, records} = await ready();
  standIn.midDownload = () => Promise.reject(new BadReply('Garbled.'));
  await get();
  standIn.midDownload = () => downloads.cancel(remotes[0]);
  await get();
  expect(records().map(({failure}) => failure)).toEqual(['Garbled.']);
});

describe.each(['once', 'from then on'])('with storage failing %s', how => {
  test.each([0, 1, 2, 3, 4, 5, 6])(
    'at call %i of a second download, a whole copy remains',
    async failAt => {
      const {get, device} = await ready();
      await get();
      let calls = 0;
      for (const [owner, name] of [
        [device.store, 'getItem'],
        [device.store, 'setItem'],
        [device.files, 'write'],
        [device.files, 'remove'],
      ]) {
        const real = owner[name];
        owner[name] = async (...args) => {
          const call = calls++;
          if (how === 'once' ? call === failAt : call >= failAt) throw new Error('disk');
          return real(...args);
        };
      }
      await get().catch(() => undefined);
      const {archive} = await startServices(
        memoryDevice({values: device.values, texts: device.texts}),
      );
      expect(archive.reports.items).toHaveLength(1);
      expect((await archive.open(archive.reports.items[0].copy.file)).points).toHaveLength(8);
    },
  );
});
