import fc from 'fast-check';
import {startServices} from '..';
import fixture from '../storage/testing/format-1.json';
import {memoryDevice} from '../testing/device';
import {damaged} from '../testing/fuzz';
import {fromFileText, toFileText} from './file';
import {verify} from './verification';

const [failed, stored] = fixture.values.reports.items;
const {file} = stored.copy;
const midday = fixture.files[file];
const settled = () => new Promise(setImmediate);

/** What format 1 held for a run that it passed after 2 of 20 points. */
const CUT_SHORT = {...midday.report, plannedPoints: 20, points: midday.report.points.slice(0, 2)};

function format1(items = [{...stored, copy: {file, verdict: 'pass'}}], report = CUT_SHORT) {
  const text = JSON.stringify({version: 1, report});
  return memoryDevice({
    values: {reports: JSON.stringify({version: 1, items})},
    texts: Object.fromEntries(items.flatMap(({copy}) => (copy ? [[copy.file, text]] : []))),
  });
}

async function launch(device) {
  const {archive} = await startServices(device);
  await settled();
  return archive;
}

test('format 1 opens whole, and gains the whole-run ratio', async () => {
  const archive = await launch(format1([failed, stored], midday.report));
  // The durations are equal, so this is 106.80 / 105.54 m/s.
  const copy = {file, verdict: 'fail', wholePct: expect.closeTo(101.194, 3), failedChecks: 0};
  expect(archive.reports.state.getState()).toEqual({
    items: [failed, {...stored, copy}],
    setAside: [],
  });
  expect(await archive.open(file)).toEqual(midday.report);
});

test('stored runs that were cut short become Incomplete, and later launches read no file', async () => {
  const uuid = i => file.slice(0, -3) + (100 + i);
  const items = Array.from({length: 45}, (_, i) => ({
    ...stored,
    id: uuid(i),
    copy: {file: uuid(i), verdict: 'pass'},
  }));
  const device = format1(items);
  await launch(device);
  const [read, write] = [jest.spyOn(device.files, 'read'), jest.spyOn(device.store, 'setItem')];
  const {reports} = await launch(device);
  expect(reports.items.map(({copy}) => copy.verdict)).toEqual(Array(45).fill('incomplete'));
  expect([read.mock.calls, write.mock.calls]).toEqual([[], []]);
});

test('the launch does not wait for a file, and never shows the old pass', async () => {
  const device = format1();
  device.files.read = () => new Promise(() => undefined);
  expect((await launch(device)).reports.items[0].copy).toEqual({file, unverified: true});
});

test.each([
  ['files', 'read'],
  ['store', 'setItem'],
])('after a failed %s.%s, the next launch verifies it', async (owner, name) => {
  const device = format1();
  jest.spyOn(device[owner], name).mockRejectedValueOnce(new Error('disk'));
  expect((await launch(device)).reports.items[0].copy).toEqual({file, unverified: true});
  expect((await launch(device)).reports.items[0].copy.verdict).toBe('incomplete');
});

test('records that are read only at a Retry are verified then', async () => {
  const device = format1();
  const broken = jest.spyOn(device.store, 'getItem').mockRejectedValue(new Error('disk'));
  const {reports} = await launch(device);
  broken.mockRestore();
  await reports.load();
  await settled();
  expect(reports.items[0].copy.verdict).toBe('incomplete');
});

test('a damaged file keeps its record, without a verdict', async () => {
  const device = format1();
  device.texts[file] = '{';
  expect((await launch(device)).reports.items[0].copy).toEqual({file});
});

test('a file is not held to the limits of the protocol', () => {
  const points = Array(10_001).fill({index: 1, durationS: 1, flowLmin: 2e6});
  const report = {...midday.report, title: 'x'.repeat(201), points};
  expect(fromFileText(toFileText(report))).toEqual(report);
});

test('a damaged file is a clear error or a valid report', () => {
  const outcomeOf = text => {
    try {
      return verify(fromFileText(text)).verdict;
    } catch (error) {
      return error.message;
    }
  };
  fc.assert(
    fc.property(damaged(JSON.stringify(midday)), text => {
      expect(outcomeOf(text)).toMatch(/^(pass|fail|incomplete|Its file is damaged)/);
    }),
    {seed: 15259, numRuns: 200},
  );
});
