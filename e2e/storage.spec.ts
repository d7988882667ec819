import {expect} from '@playwright/test';
import {format1} from '../src/services/testing/storedData';
import {button, DUCT, enter, field, row, shows, tab, test} from './app';
import {putAllStored, putReportFile, putStored} from './storage';

test('damaged data is set aside and can be shared', async ({page}) => {
  await shows(page, 'No calculations yet');
  await putStored(page, 'calculations', '{"version":1,"ite');
  await page.reload();
  await shows(page, 'Their text has been set aside.');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share the text').click(),
  ]);
  expect(String(await (await file.createReadStream()).toArray())).toBe('{"version":1,"ite');
});

test('a newer version’s data refuses a save, which keeps the form, until Start afresh', async ({
  page,
}) => {
  await shows(page, 'No calculations yet');
  await putStored(page, 'calculations', '{"version":99}');
  await page.reload();
  await enter(page, DUCT);
  await button(page, 'Save').click();
  await shows(page, 'Not saved. The saved calculations are from a newer version');
  await expect(field(page, 'Diameter')).toHaveValue('800');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await button(page, 'Start afresh').click();
  await button(page, 'Replace with an empty list').click();
  await enter(page, DUCT);
  await button(page, 'Save').click();
  await button(page, 'View positions').waitFor();
  await button(page, 'Back').click();
  await expect(row(page, 'Calculation')).toBeVisible();
});

async function openFormat1(page, changes = {}) {
  await shows(page, 'No calculations yet');
  const {values, texts} = format1();
  await putAllStored(page, {...values, editor: '{"version":1,"items":[]}', ...changes});
  for (const [name, text] of Object.entries(texts)) await putReportFile(page, name, text);
  await page.reload();
  await field(page, 'Search').waitFor();
}

const stored = key => JSON.parse(format1().values[key]).items;

test('Home’s search finds a calculation, and one that is damaged costs only itself', async ({
  page,
}) => {
  const [first, second] = stored('calculations');
  await openFormat1(page);
  await putStored(page, `calculations.record.${first.id}`, '{"vers');
  await field(page, 'Search').fill(first.name.toUpperCase());
  await expect(row(page, second.name)).toHaveCount(0);
  await row(page, first.name).click();
  await shows(page, 'This calculation is damaged');
  await button(page, 'Back').click();
  await shows(page, 'Their text has been set aside.');
  await field(page, 'Search').fill('');
  await row(page, second.name).click();
  await button(page, 'View positions').waitFor();
});

test('a report file that the list has lost is offered back', async ({page}) => {
  await openFormat1(page, {reports: '{"vers'});
  await tab(page, 'Reports');
  await button(page, 'Restore').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /serial/})
    .click();
  await expect(row(page, stored('reports').find(({copy}) => copy).title)).toBeVisible();
  await expect(button(page, 'Restore')).toHaveCount(0);
});

test('a full quota is named beside Save, and the draft survives while space is freed', async ({
  page,
  context,
  served,
}) => {
  const devtools = await context.newCDPSession(page);
  const setQuota = quotaSize =>
    devtools.send('Storage.overrideQuotaForOrigin', {
      origin: new URL(served.app).origin,
      quotaSize,
    });
  // Chromium remembers the room that it found at its first write, so the quota is set before any.
  await setQuota(1);
  await enter(page, {...DUCT, Name: 'Kiln'});
  await shows(page, /could not be stored.*The storage is full/);
  await button(page, 'Save').click();
  await shows(page, 'Not saved. The storage is full.');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share the draft').click(),
  ]);
  expect(String(await (await file.createReadStream()).toArray())).toContain('"diameterMm": "800"');
  await button(page, 'Back').click();
  await button(page, 'Keep as a draft').click();
  await shows(page, 'It could not be stored, so keep the app open.');
  await setQuota(undefined);
  await button(page, 'Continue Kiln').click();
  await button(page, 'Save').click();
  await button(page, 'View positions').waitFor();
  await page.reload();
  await expect(row(page, 'Kiln')).toBeVisible();
  await expect(page.getByText('Unsaved draft')).toHaveCount(0);
});
