import {launchConnected} from './phone';

const reportFiles = phone => [...phone.native.fs.disk.keys()];

async function launchSampling() {
  const connected = await launchConnected();
  await connected.phone.press('Start');
  await connected.phone.sees('Sampling');
  return connected;
}

async function launchDownloading() {
  const {phone, simulator} = await launchConnected();
  await phone.press('Reports');
  await phone.control(/^Morning run/);
  simulator.link.set('slow');
  await phone.press(/^Morning run/);
  await phone.sees(/ of .* [1-9]\d? %/);
  return {phone, simulator};
}

test('a recreated activity goes on with the one link to a running instrument', async () => {
  const {phone, simulator} = await launchSampling();
  const stream = jest.spyOn(simulator.api, 'stream');
  await phone.recreateActivity();
  await phone.press(/^Instruments/, /SIM-/);
  await phone.sees('Sampling');
  await phone.press('Stop', 'Stop sampling');
  await phone.sees('Idle');
  expect(stream).not.toHaveBeenCalled();
});

test('a run is picked up on return, after the link was lost in the background', async () => {
  const {phone, simulator} = await launchSampling();
  await phone.setAppState('background');
  simulator.link.set('down');
  await phone.sees(/The instrument may still be sampling/);
  await phone.sees('Sampling (stale)');
  simulator.link.set('none');
  await phone.setAppState('active');
  await phone.sees('Sampling');
  await phone.control('Stop');
});

test('Back leaves a run going', async () => {
  const {phone} = await launchSampling();
  await phone.back();
  await phone.control('Add instrument');
  await phone.press(/SIM-/);
  await phone.sees('Sampling');
});

test('a download that is cut in the background ends whole after the return', async () => {
  const {phone, simulator} = await launchDownloading();
  await phone.setAppState('background');
  simulator.link.set('down');
  await phone.sees(/Retry 1 of 3/);
  simulator.link.set('none');
  await phone.setAppState('active');
  await phone.sees('Downloaded');
  expect(reportFiles(phone)).toEqual([expect.stringMatching(/\.json$/)]);
});

test('a download goes on through a recreated activity, and opens after a restart', async () => {
  const {phone, simulator} = await launchDownloading();
  await phone.recreateActivity();
  await phone.press(/^Reports/);
  await phone.sees(/ of .* %/);
  simulator.link.set('none');
  await phone.sees('Isokinetic: pass');
  await phone.launch();
  await phone.press(/^Reports/, /^Morning run/);
  await phone.until(() => phone.screen.getAllByTestId('table-row'));
});
