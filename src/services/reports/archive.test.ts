import {startServices} from '..';
import {memoryDevice} from '../testing/device';
import {failing, format1, idle, WRITES} from '../testing/storedData';

async function archiveOn(device) {
  const {archive} = await startServices(device);
  await idle();
  return archive;
}

test('files whose records are lost are found and restored, a newer one with its instrument', async () => {
  const device = memoryDevice(format1());
  const before = await archiveOn(device);
  const old = before.reports.items.find(({copy}) => copy);
  const content = {...(await before.open(old.copy.file)), title: 'Second'};
  await before.store((await before.begin({...old, title: 'Second'})).id, old.instrument, content);
  expect(await before.findUnlisted()).toEqual([]);

  device.values.reports = '{"vers';
  device.texts.broken = '{';
  const archive = await archiveOn(device);
  expect(
    (await archive.findUnlisted()).map(({heading, instrument}) => [heading?.title, instrument]),
  ).toEqual([
    [old.title, undefined],
    ['Second', old.instrument],
    [undefined, undefined],
  ]);
  await archive.restore(old.copy.file, old.instrument);
  await archive.restore(old.copy.file, old.instrument);
  expect(archive.reports.items).toMatchObject([{title: old.title, copy: old.copy}]);
  await archive.removeUnlisted('broken');
  await archive.removeUnlisted(old.copy.file);
  expect([Object.keys(device.texts).length, (await archive.findUnlisted()).length]).toEqual([2, 1]);
});

test('no file is offered while the records cannot be read', async () => {
  const device = memoryDevice(format1());
  device.values.reports = '{"version":99}';
  expect(await (await archiveOn(device)).findUnlisted()).toEqual([]);
});

test('a report can be deleted when the storage is full', async () => {
  const device = memoryDevice(format1());
  const archive = await archiveOn(device);
  failing(device.store, WRITES, () => Object.keys(device.texts).length > 0, 'Quota exceeded');
  await archive.remove(archive.reports.items.find(({copy}) => copy));
  expect([archive.reports.items.filter(({copy}) => copy), device.texts]).toEqual([[], {}]);
});
