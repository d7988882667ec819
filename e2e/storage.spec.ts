import {expect} from '@playwright/test';
import {button, DUCT, enter, field, row, shows, test} from './app';
import {putStored} from './storage';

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
  await putStored(page, 'calculations', '{"version":2}');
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
