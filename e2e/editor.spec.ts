import {expect} from '@playwright/test';
import {
  add,
  addNozzles,
  button,
  DUCT,
  enter,
  enterTraverse,
  field,
  fill,
  pick,
  radio,
  reach,
  row,
  seen,
  shows,
  status,
  tab,
  test,
  traverse,
} from './app';

test('a dense grid is read a line at a time, and a bad reading on another line is found', async ({
  page,
}) => {
  await enter(page, {});
  await pick(page, 'Shape', 'Rectangular');
  await fill(page, {
    Width: '6000',
    Depth: '3000',
    Upstream: '30000',
    Downstream: '30000',
    Lines: '20',
    'Points per': '10',
  });
  await tab(page, 'Traverse');
  await expect(field(page, 'Δp')).toHaveCount(10);
  await field(page, 'Δp 10,').fill('12abc');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Δp 11,')).toBeFocused();
  await shows(page, 'Line 2 of 20');
  await seen(page, 'save-bar').click();
  await expect(field(page, 'Δp 10,')).toBeFocused();
  await expect(field(page, 'Δp 10,')).toHaveValue('12abc');
});

test('Save asks about an open proposal, and then about the outlet', async ({page}) => {
  await enter(page, {Diameter: '1200', Upstream: '8000', Downstream: '3000', Points: '4'});
  await button(page, 'Correct automatically').click();
  await button(page, 'Save').click();
  await button(page, 'Apply them').click();
  await page.getByRole('dialog').getByRole('button', {name: 'No', exact: true}).click();
  await expect(button(page, 'View positions')).toBeVisible();
  await expect(status(page)).toHaveText('Corrected, geometry only');
});

test('a duct added from the editor is linked, and values that drift from it are pointed out', async ({
  page,
}) => {
  await enter(page, DUCT);
  await add(page, 'Add duct to library', {Name: 'Kiln A'});
  await expect(page.getByLabel('Library duct').locator(':checked')).toHaveText('Kiln A');
  await fill(page, {Diameter: '900'});
  await shows(page, 'differ from “Kiln A”');
  await button(page, 'Use the library’s values').click();
  await expect(field(page, 'Diameter')).toHaveValue('800');
});

test('picking another duct asks about the measurements', async ({page}) => {
  await tab(page, 'Libraries');
  await add(page, 'Add duct', {...DUCT, Name: 'Boiler 2'});
  await tab(page, 'Calculate');
  await enterTraverse(page);
  await pick(page, 'Library duct', 'Boiler 2');
  await button(page, 'Clear the measurements').click();
  await expect(await reach(page, 'Δp 1')).toHaveValue('');
  await expect(await reach(page, 'Target')).toHaveValue('20');
});

test('a recalibrated pitot leaves the saved result alone until its values are taken', async ({
  page,
}) => {
  await traverse(page);
  await button(page, 'Back').click();
  await tab(page, 'Libraries');
  await radio(page, 'Pitots');
  await row(page, 'S1').click();
  await fill(page, {Coefficient: '0.8'});
  await button(page, 'Save').click();
  await tab(page, 'Calculate');
  await row(page, 'Calculation').click();
  await shows(page, '13.01 m/s');
  await button(page, 'Edit').click();
  await tab(page, 'Traverse');
  await button(page, 'Use the library’s values').click();
  await tab(page, 'Nozzle');
  // 13.009 × 0.8 / 0.84
  await shows(page, '12.39 m/s');
});

test('a picked nozzle stays, part of a traverse is preliminary, and the basis is remembered', async ({
  page,
}) => {
  await addNozzles(page, '5', '6');
  await enterTraverse(page, 'At duct conditions');
  await pick(page, 'Nozzle', '5 mm');
  await fill(page, {'Δp 4': ''});
  await button(page, 'Save').click();
  await expect(button(page, 'View positions')).toBeVisible();
  // 13.009 m/s × 19.635 mm² × 0.06
  for (const text of ['15.33 L/min', 'Preliminary: from 3 of 4 readings.']) await shows(page, text);
  await button(page, 'Back').click();
  await enter(page, {});
  await tab(page, 'Nozzle');
  await expect(page.getByRole('radio', {name: 'At duct conditions'})).toBeChecked();
});
