import {expect} from '@playwright/test';
import {
  add,
  addNozzles,
  button,
  DUCT,
  enter,
  field,
  radio,
  row,
  shows,
  tab,
  test,
  traverse,
} from './app';
import {putStored} from './storage';

async function openLibrary(page, kind) {
  await tab(page, 'Libraries');
  await radio(page, kind);
}

test('a nozzle in use is duplicated once, and goes when its values are kept', async ({
  page,
}, info) => {
  await addNozzles(page, '6');
  await traverse(page, 'At duct conditions');
  await button(page, 'Back').click();
  await openLibrary(page, 'Nozzles');
  await button(page, 'Delete 6 mm').click();
  await button(page, 'Duplicate with values inline').click();
  await shows(page, 'Each has a duplicate');
  await button(page, 'Cancel').click();
  await button(page, 'Delete 6 mm').click();
  await expect(button(page, 'Duplicate with values inline')).toBeDisabled();
  await page.screenshot({path: info.outputPath('in-use.png')});
  await button(page, 'Keep the values in these calculations').click();
  await page.screenshot({path: info.outputPath('keep.png')});
  await button(page, 'Keep the values').click();
  await button(page, 'Delete').click();
  await shows(page, 'Add your first nozzle');
  await tab(page, 'Calculate');
  await expect(row(page, 'Calculation \\d')).toHaveCount(2);
  await row(page, 'Calculation \\d').filter({hasNotText: '(copy)'}).click();
  await shows(page, '22.07 L/min');
});

test('a duct in use names five of its calculations', async ({page}, info) => {
  await tab(page, 'Libraries');
  await add(page, 'Add duct', {Name: 'Kiln', ...DUCT});
  await tab(page, 'Calculate');
  for (let visit = 1; visit <= 7; visit += 1) {
    await enter(page, {Name: `Visit ${visit}`});
    await page.getByLabel('Library duct').selectOption({label: 'Kiln'});
    await button(page, 'Save').click();
    await expect(button(page, 'Share')).toBeVisible();
    await button(page, 'Back').click();
  }
  await tab(page, 'Libraries');
  await button(page, 'Delete Kiln').click();
  await shows(page, '“Visit 7”, “Visit 6”, “Visit 5”, “Visit 4”, “Visit 3” and 2 more.');
  await page.screenshot({path: info.outputPath('five.png')});
});

for (const [trouble, text] of [
  ['are from a newer version', '{"version":999,"items":[]}'],
  ['are damaged', '{"version":1,"items":['],
]) {
  test(`nothing is deleted while the calculations ${trouble}`, async ({page}) => {
    await addNozzles(page, '6');
    await openLibrary(page, 'Nozzles');
    await button(page, 'Delete 6 mm').click();
    await putStored(page, 'calculations', text);
    await button(page, 'Delete').click();
    await shows(page, 'may be in use');
    await button(page, 'Close').click();
    await expect(button(page, 'Delete 6 mm')).toBeVisible();
  });
}

test('a new pitot is not hidden by an old search, and its namesake is told apart', async ({
  page,
}) => {
  await openLibrary(page, 'Pitots');
  await add(page, 'Add pitot', {Name: 'Ørsted', Coefficient: '0.84', Serial: 'A17'});
  await field(page, 'Search').fill('a17');
  await expect(row(page, 'Ørsted')).toHaveCount(1);
  await add(page, 'Add pitot', {Name: 'Ørsted', Coefficient: '0.84', Serial: 'B2'});
  await expect(row(page, 'Ørsted')).toHaveCount(2);
  await tab(page, 'Calculate');
  await enter(page, {});
  await tab(page, 'Traverse');
  await expect(page.getByRole('combobox', {name: 'Pitot'}).getByRole('option')).toHaveText([
    'Not chosen',
    'Ørsted · serial A17',
    'Ørsted · serial B2',
  ]);
});
