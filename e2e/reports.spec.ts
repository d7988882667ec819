import {expect} from '@playwright/test';
import fixture from '../src/services/storage/testing/format-1.json';
import {addInstrument, button, radio, row, seen, shared, shows, tab, test} from './app';
import {putReportFile, putStored} from './storage';

async function openStored(page, served) {
  await addInstrument(page, served.host);
  await button(page, 'Reports').click();
  await expect(row(page, 'Midday run')).toBeVisible();
}

test('acceptance 10: a dropped download is retried 3 times, fails, and Retry restarts it', async ({
  page,
  served,
}) => {
  await openStored(page, served);
  await served.control('fault', {fault: 'slow'});
  await row(page, 'Morning run').click();
  await expect(seen(page, 'transfer')).toHaveText(/^[1-9]\d* B of \d+ B · [1-9]\d? %/);
  await served.control('fault', {fault: 'down'});
  for (const retry of [1, 2, 3])
    await expect(seen(page, 'transfer')).toHaveText(`Retry ${retry} of 3`);
  await shows(page, 'Download failed');
  await shows(page, 'Gave up after 3 retries.');

  await served.control('fault', {fault: 'none'});
  await button(page, 'Retry').click();
  await expect(seen(page, 'verdict')).toHaveText('Isokinetic: pass');
});

test('acceptance 11: a report opens offline, without its instrument, and shares as CSV', async ({
  page,
  served,
  context,
}) => {
  await openStored(page, served);
  await row(page, 'Midday run').click();
  await shows(page, 'Downloaded');
  await button(page, 'Back').click();
  await button(page, 'Remove instrument').click();
  await button(page, 'Remove').click();
  await shows(page, 'No instruments yet');
  await page.reload();
  await tab(page, 'Reports');
  await context.setOffline(true);

  await row(page, 'Midday run').click();
  await expect(seen(page, 'table-row')).toHaveCount(8);
  await expect(seen(page, 'verdict')).toHaveText('Isokinetic: fail');
  // 106.80 / 105.54 m/s
  await expect(seen(page, 'whole-run')).toHaveText('Whole run 101.2 %');
  await shows(page, 'Outside 95 to 115 %: points 3 and 6.');
  await expect(page.getByRole('group', {name: /fails$/})).toHaveText([
    /^3.*90\.020\.07$/,
    /^6.*120\.025\.89$/,
  ]);
  const csv = await shared(page, 'CSV, decimal point');
  expect(csv.name).toMatch(/^simulated-report-Midday-run-\d{4}-\d\d-\d\d-decimal-point\.csv$/);
  // 11.83 / 13.14 = 90.03 %
  expect(csv.text).toMatch(/^3,300,13\.14,11\.83,90,[\d.]+,Fail/m);
  expect((await shared(page, 'Plain text')).text).toMatch(/^SIMULATED REPORT\nSimulated: /);

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await shows(page, 'No reports yet');
});

test('high speed falls back once, and Cancel leaves nothing', async ({page, served}) => {
  await openStored(page, served);
  await radio(page, 'High speed');
  await served.control('fault', {fault: 'loseReply'});
  await row(page, 'Morning run').click();
  await expect(seen(page, 'transfer')).toHaveText(/Retry 1 of 3 · High speed failed/);
  await shows(page, 'Downloaded');

  await served.control('fault', {fault: 'slow'});
  await row(page, 'Midday run').click();
  await expect(seen(page, 'transfer')).toHaveText(/ of .* %/);
  await button(page, 'Cancel').click();
  await expect(row(page, 'Midday run')).toContainText('Tap to download');
});

test('a download that a restart cuts off is found failed', async ({page, served}) => {
  await openStored(page, served);
  await served.control('fault', {fault: 'slow'});
  await row(page, 'Morning run').click();
  await expect(seen(page, 'transfer')).toHaveText(/ of .* %/);
  await page.reload();
  await served.control('fault', {fault: 'none'});
  await tab(page, 'Reports');
  await shows(page, 'The app was closed during the download.');
  await button(page, 'Retry').click();
  await expect(seen(page, 'verdict')).toHaveText('Isokinetic: pass');
});

test('a run stopped after its first point is Incomplete, also when 1.0.0 stored it as a pass', async ({
  page,
}) => {
  const stored = fixture.values.reports.items[1];
  const {file} = stored.copy;
  const {report} = fixture.files[file];
  const point = {...report.points[0], flowLmin: 23.5100002289, ductVelMs: 13.8400001526};
  const cutShort = {...report, plannedPoints: 20, points: [point]};
  const items = [{...stored, copy: {file, verdict: 'pass'}}];
  await tab(page, 'Reports');
  await putStored(page, 'reports', JSON.stringify({version: 1, items}));
  await putReportFile(page, file, JSON.stringify({version: 1, report: cutShort}));
  await page.reload();
  await tab(page, 'Reports');
  // 13.86 / 13.84
  await expect(row(page, 'Midday run')).toContainText('Isokinetic: incompleteWhole run 100.1 %');

  await row(page, 'Midday run').click();
  await shows(page, 'The run has 1 of 20 planned points.');
  await expect(seen(page, 'table-row')).toHaveAccessibleName(/Duct: 13.84 m.*Flow: 23.51 L/);
  const csv = await shared(page, 'CSV, decimal comma');
  expect(csv.name).toMatch(/-decimal-comma\.csv$/);
  expect(csv.text).toContain('Verdict;Incomplete;');
});

test('a run without a plan that an alarm ends is Incomplete', async ({page, served}) => {
  await addInstrument(page, served.host);
  await button(page, 'Start').click();
  await shows(page, /^0:00:0[1-9]$/);
  await served.control('alarm');
  await expect(seen(page, 'state')).toHaveText('Instrument error');
  await button(page, 'Stop').click();
  await page.getByRole('dialog').getByRole('button', {name: /^Stop/}).click();
  await expect(seen(page, 'state')).toHaveText('Idle');
  await button(page, 'Reports').click();
  await row(page, 'Run 1').click();
  await expect(seen(page, 'verdict')).toHaveText('Isokinetic: incomplete');
});
