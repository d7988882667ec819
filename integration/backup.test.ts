import {launch, launchEditing} from './phone';

const sharedBytes = ({shared, fs}) =>
  fs.disk.get(decodeURIComponent(shared.at(-1).url.replace('file://', '')));

test('a backup leaves by the share sheet, and comes back through the file picker', async () => {
  const phone = await launchEditing();
  const {native} = phone;
  await phone.fill({Name: 'Печь 2'});
  await phone.press('Save', 'Share', 'Job file');
  await phone.until(() => expect(JSON.parse(sharedBytes(native)).kind).toBe('job'));
  await phone.launch();
  native.cancelsShare = true;
  await phone.press('Settings', 'Back up');
  await phone.sees('The backup is still only on this phone');
  expect(native.values.has('backups')).toBe(false);
  native.cancelsShare = false;
  await phone.press('Share the backup', 'Done');
  await phone.sees(/^Last backup: \d/);
  expect(native.shared.at(-1).url).toMatch(/^file:\/\/\/cache\/outgoing\/backup-.*\.json$/);

  // Some of Android's providers give no size.
  native.offered = {bytes: sharedBytes(native), size: null};
  native.values.clear();
  native.fs.disk.clear();
  await phone.launch();
  await phone.press('Settings', 'Import');
  await phone.sees('Calculation “Печь 2”');
  await phone.recreateActivity();
  await phone.press('Add to this phone', 'Done');
  await phone.sees('Печь 2');
  expect([...native.fs.disk.keys()]).toEqual([]);
});

test('a cancelled picker shows nothing, and a file that cannot be had names the cause', async () => {
  const phone = await launch();
  const {native} = phone;
  await phone.press('Settings', 'Import');
  await phone.pass(500);
  expect(phone.screen.queryByTestId('modal')).toBeNull();

  native.offered = {bytes: Buffer.from('{}'), copyError: 'no network'};
  await phone.press('Import');
  await phone.sees('The file could not be read (no network).');
  native.offered = {bytes: Buffer.from('{}'), size: 3e9};
  await phone.press('Close', 'Import');
  await phone.sees('The file is over the limit of 2 GB.');
  expect(native.fs.read).not.toHaveBeenCalled();
});
