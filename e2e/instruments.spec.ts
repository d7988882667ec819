import {expect} from '@playwright/test';
import {
  addInstrument,
  addNozzles,
  button,
  field,
  row,
  seen,
  shows,
  status,
  tab,
  test,
  traverse,
} from './app';

const AFTER_RETRIES = {timeout: 15_000};
const state = page => seen(page, 'state');

async function startRun(page, host) {
  await addInstrument(page, host);
  await button(page, 'Start').click();
  await expect(state(page)).toHaveText('Sampling');
}

async function minutesBehind(page) {
  await expect(page.getByTestId('instrument-time')).not.toHaveText('–');
  const [phone, instrument] = await page.getByTestId(/-time$/).allTextContents();
  return Math.round((Date.parse(phone) - Date.parse(instrument)) / 60_000) + 0;
}

test('acceptance 8: Start shows sampling within 2 s, and the time runs', async ({page, served}) => {
  await addInstrument(page, served.host);
  await shows(page, 'Simulated');
  await expect(state(page)).toHaveText('Idle');
  await button(page, 'Start').click();
  await expect(state(page)).toHaveText('Sampling', {timeout: 2000});
  await expect(seen(page, 'elapsed')).toHaveText(/0:00:0[2-9]/);

  await button(page, 'Pause').click();
  await button(page, 'Resume').click();
  await button(page, 'Stop').click();
  await expect(page.getByTestId('state')).toHaveText('Sampling');
  await button(page, 'Stop sampling').click();
  await expect(state(page)).toHaveText('Idle');
  await button(page, 'Reports').click();
  await expect(row(page, 'Run 1')).toBeVisible();
});

test('acceptance 9: the clock is refused while sampling, and stays as it was', async ({
  page,
  served,
}) => {
  await startRun(page, served.host);
  await button(page, 'Set clock').click();
  await shows(page, 'Stop sampling before setting the clock.');
  await button(page, 'Close').click();
  await button(page, 'Stop').click();
  await button(page, 'Stop sampling').click();
  await expect(state(page)).toHaveText('Idle');

  await button(page, 'Set clock').click();
  expect(await minutesBehind(page)).toBe(7);
  await button(page, 'Set to the phone’s time').click();
  await shows(page, 'The clock is set.');
  await expect.poll(() => minutesBehind(page)).toBe(0);
});

test('a lost link is retried visibly, marks its values stale, and comes back', async ({
  page,
  served,
}) => {
  await startRun(page, served.host);
  await served.control('fault', {fault: 'down'});
  for (const retry of [1, 2, 3]) await shows(page, `Retry ${retry} of 3`);
  await shows(page, 'The instrument may still be sampling.', AFTER_RETRIES);
  await expect(state(page)).toHaveText('Sampling (stale)');
  for (const name of ['Start', 'Pause', 'Stop', 'Set clock', 'Send nozzle/plan'])
    await expect(button(page, name)).toBeDisabled();

  await served.control('fault', {fault: 'none'});
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(state(page)).toHaveText('Sampling');
});

test('a refusal is shown in the instrument’s words, and another serial is turned away', async ({
  page,
  served,
}) => {
  await addInstrument(page, served.host);
  await served.control('fault', {fault: 'refuse'});
  await button(page, 'Start').click();
  await shows(page, 'Start was refused. The instrument is locked at its keypad.');

  await served.control('build', {model: 'isoEvo', firmware: '2024.2.0'});
  await shows(page, /Another instrument answers.*SIM-1002/);
  await served.control('build', {model: 'isoStd', firmware: '2025.1.0'});
  await button(page, 'Reconnect').click();
  await shows(page, 'firmware 2025.1.0');
});

test('a plan goes to a unit on old firmware, with its nozzle', async ({page, served}) => {
  await served.control('build', {model: 'velocityProfile', firmware: '2020.04.1'});
  await addNozzles(page, '5,5');
  await traverse(page, 'At duct conditions');
  await button(page, 'Back').click();
  await addInstrument(page, served.host);
  await shows(page, '150.2 °C');
  await button(page, 'Send nozzle/plan').click();
  await expect(status(page)).toHaveText('Compliant, geometry only');
  await row(page, 'Calculation').click();
  await button(page, 'Send').click();
  await shows(page, '5.5 mm, 4 points');
  await expect(seen(page, 'plan-origin')).toHaveText(/^Calculation/);
});

test('a preliminary model offers only status, clock and reports', async ({page, served}) => {
  await served.control('build', {model: 'ambPm', firmware: '2024.2.0'});
  await addInstrument(page, served.host);
  await shows(page, /^Preliminary$/);
  for (const name of ['Start', 'Pause', 'Stop', 'Send nozzle/plan'])
    await expect(button(page, name)).toHaveCount(0);
  await expect(button(page, 'Set clock')).toBeEnabled();
  await button(page, 'Reports').click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await row(page, 'Midday run').click();
  await shows(page, 'Downloaded');
  await row(page, 'Midday run').click();
  await expect(seen(page, 'table-row')).toHaveCount(8);
  await expect(page.getByTestId('verdict')).toHaveCount(0);
});

test('adding explains a bad address and an unreadable firmware version', async ({page, served}) => {
  await served.control('build', {model: 'velocityProfile', firmware: 'rev B'});
  await tab(page, 'Instruments');
  await button(page, 'Add instrument').click();
  await shows(page, 'Real instruments will not connect');
  await field(page, 'Address').fill('127.0.0.300');
  await shows(page, '0 to 255');
  await expect(button(page, 'Connect and add')).toBeDisabled();
  await field(page, 'Address').fill(` http://${served.host}/ `);
  await field(page, 'Address').press('Enter');
  await shows(page, 'The firmware version “rev B” cannot be read');
});

test('the control page sets a fault and replaces the instrument', async ({page, served}) => {
  await page.goto(served.simulator);
  await button(page, 'Stall').click();
  await expect(button(page, 'Stall')).toHaveAttribute('aria-pressed', 'true');
  await page.getByLabel('Model').selectOption('flow2');
  await button(page, 'Replace the instrument').click();
  await shows(page, 'Serial SIM-1007');
});

/** Fails the app's requests to a resource until the result is called. The live status goes on. */
async function blocking(page, resource) {
  const url = new RegExp(`/${resource}(\\?|$)`);
  await page.route(url, route => route.abort());
  return () => page.unroute(url);
}

test('a plan or a time whose dialog was closed is never sent', async ({page, served}) => {
  await addNozzles(page, '5,5');
  await traverse(page, 'At duct conditions');
  await button(page, 'Back').click();
  await addInstrument(page, served.host);
  const cancelPending = async (send, pending) => {
    const restore = await blocking(page, 'identity');
    await button(page, send).click();
    await shows(page, `${pending} Retry 1 of 3`);
    await button(page, 'Cancel').click();
    await restore();
  };
  await button(page, 'Set clock').click();
  expect(await minutesBehind(page)).toBe(7);
  await cancelPending('Set to the phone’s time', 'Setting the clock…');
  await button(page, 'Send nozzle/plan').click();
  await row(page, 'Calculation').click();
  await cancelPending('Send', 'Sending…');
  await button(page, 'Back').click();

  // Longer than the next retry would have waited.
  await page.waitForTimeout(4500);
  await shows(page, 'None sent');
  await button(page, 'Set clock').click();
  expect(await minutesBehind(page)).toBe(7);
});

test('a Stop that fails after Back is reported, and can be given again', async ({page, served}) => {
  await startRun(page, served.host);
  const restore = await blocking(page, 'stop');
  await button(page, 'Stop').click();
  await button(page, 'Stop sampling').click();
  await shows(page, 'Stopping…');
  await button(page, 'Back').click();
  await shows(page, 'Stop was not confirmed after 3 retries.', AFTER_RETRIES);
  await expect(page.getByRole('tab', {name: 'Instruments'})).toContainText('!');

  await restore();
  await row(page, 'Isokinetic sampler').click();
  await button(page, 'Stop').click();
  await button(page, 'Stop sampling').click();
  await expect(state(page)).toHaveText('Idle');
  await expect(page.getByText('not confirmed')).toHaveCount(0);
});

test('an error says that Stop clears it, and the Stop dialog goes with its run', async ({
  page,
  served,
}) => {
  await startRun(page, served.host);
  await served.control('alarm');
  await shows(page, 'Stop ends the run and clears the error.');
  await button(page, 'Stop').click();
  await expect(button(page, 'Stop sampling')).toBeEnabled();
  for (const command of ['stop', 'start'])
    await fetch(`${served.simulator}/v2/${command}?serial=SIM-1001`, {method: 'POST'});
  await expect(state(page)).toHaveText('Sampling');
  await expect(button(page, 'Stop sampling')).toHaveCount(0);
});

test('odd values, a bad listing entry and a failed download leave Stop usable', async ({
  page,
  served,
}) => {
  await page.routeWebSocket(/\/live\?/, socket =>
    socket
      .connectToServer()
      .onMessage(text =>
        socket.send(JSON.stringify({...JSON.parse(text), batteryPct: 101, tempsC: [null, 20]})),
      ),
  );
  await page.route(/\/reports\?/, async route => {
    const response = await route.fetch();
    const [morning, midday] = await response.json();
    await route.fulfill({response, json: [morning, {...midday, startedAt: null}]});
  });
  await page.reload();
  await startRun(page, served.host);
  await expect(page.getByText('–', {exact: true})).toHaveCount(2);
  await shows(page, '20.0 °C');

  await served.control('fault', {fault: 'truncate'});
  await button(page, 'Reports').click();
  await shows(page, 'Left out: 1 report');
  await row(page, 'Morning run').click();
  await shows(page, 'Download failed', AFTER_RETRIES);
  await button(page, 'Back').click();
  await expect(button(page, 'Stop')).toBeEnabled();
});
