import {expect} from '@playwright/test';
import {
  add,
  addNozzles,
  button,
  enter,
  field,
  radio,
  shared,
  shows,
  tab,
  test,
  traverse,
} from './app';

test('acceptance 1: every tab starts empty', async ({page}) => {
  await shows(page, 'No calculations yet');
  await tab(page, 'Libraries');
  await shows(page, 'Add your first duct');
  await tab(page, 'Reports');
  await shows(page, 'No reports yet');
});

test('acceptance 2: search finds a duct, which can be picked and swiped away', async ({
  page,
}, info) => {
  await tab(page, 'Libraries');
  for (const Name of ['Kiln A', 'Boiler 2'])
    await add(page, 'Add duct', {Name, Diameter: '800', Upstream: '8000', Downstream: '8000'});
  await field(page, 'Search').fill('kil');
  await expect(page.getByText('Boiler 2')).toHaveCount(0);
  await page.screenshot({path: info.outputPath('library.png')});
  const {y} = await page.getByText('Kiln A').boundingBox();
  await page.mouse.move(260, y);
  await page.mouse.down();
  await page.mouse.move(60, y, {steps: 10});
  await page.mouse.up();
  await button(page, 'Delete').click();
  await shows(page, 'Nothing found');
  await tab(page, 'Calculate');
  await enter(page, {});
  await page.getByLabel('Library duct').selectOption({label: 'Boiler 2'});
  await expect(field(page, 'Diameter')).toHaveValue('800');
  await page.screenshot({path: info.outputPath('editor.png')});
});

test('acceptance 3: density and velocity, shown and shared', async ({page}) => {
  await traverse(page);
  for (const text of ['0.834 kg/m³', '13.01 m/s', '5.71 mm', '7.11 mm']) await shows(page, text);
  expect((await shared(page, 'CSV, decimal comma')).text).toContain(
    'Mean velocity in the duct;"13,01";m/s',
  );
  expect((await shared(page, 'Plain text')).text).toContain(
    'Mean velocity in the duct | 13.01 | m/s',
  );
});

test('acceptance 4: the ideal and the nearest nozzle', async ({page}, info) => {
  await addNozzles(page, '5', '6');
  await traverse(page, 'At duct conditions');
  for (const text of ['5.71 mm', '22.07 L/min', 'more than 5 %']) await shows(page, text);
  await page.screenshot({path: info.outputPath('result.png')});
});

test('acceptance 12: a pitot in use is duplicated inline first', async ({page}) => {
  await traverse(page);
  await button(page, 'Back').click();
  await tab(page, 'Libraries');
  await radio(page, 'Pitots');
  await button(page, 'Delete S1').click();
  await button(page, 'Duplicate with values inline').click();
  await button(page, 'Keep the values in these calculations').click();
  await button(page, 'Keep the values').click();
  await button(page, 'Delete').click();
  await shows(page, 'Add your first pitot');
  await tab(page, 'Calculate');
  await page.getByRole('button', {name: /\(copy\)/}).click();
  await shows(page, '13.01 m/s');
  await button(page, 'Edit').click();
  await tab(page, 'Traverse');
  await expect(page.getByLabel('Pitot', {exact: true}).locator(':checked')).toHaveText(
    'S1 (copied values)',
  );
});
