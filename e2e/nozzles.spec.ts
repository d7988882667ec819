import {expect} from '@playwright/test';
import {
  add,
  addNozzles,
  button,
  enter,
  enterTraverse,
  fill,
  pick,
  radio,
  row,
  shows,
  tab,
  test,
  traverse,
} from './app';

const picked = page =>
  page.getByRole('combobox', {name: 'Nozzle', exact: true}).locator(':checked');

async function edit(page) {
  await tab(page, 'Calculate');
  await row(page, 'Calculation').click();
  await button(page, 'Edit').click();
  await tab(page, 'Nozzle');
}

test('a nozzle changed in the library is offered, and the picker names the one in use', async ({
  page,
}) => {
  await addNozzles(page, '7.5');
  await enterTraverse(page, 'At duct conditions');
  await pick(page, 'Nozzle', '7.5 mm');
  await button(page, 'Save').click();
  await button(page, 'Share').waitFor();
  await button(page, 'Back').click();
  await tab(page, 'Libraries');
  await row(page, '7.5 mm').click();
  await fill(page, {Diameter: '7.2'});
  await button(page, 'Save').click();
  await edit(page);
  await expect(picked(page)).toHaveText('7.5 mm (copied values)');
  // 13.009 m/s × 44.179 mm² × 0.06, and then 40.715 mm²
  await shows(page, '34.48 L/min');
  await button(page, 'Use the library’s values').click();
  await expect(picked(page)).toHaveText('7.2 mm');
  await shows(page, '31.78 L/min');
});

test('a nearer nozzle added from the editor is chosen, and counts as a change', async ({page}) => {
  await addNozzles(page, '6');
  await traverse(page, 'At duct conditions');
  await button(page, 'Edit').click();
  await add(page, 'Add a nozzle', {Diameter: '5.7'});
  await shows(page, 'This was saved with 6 mm. The nearest is now 5.7 mm.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Keep 6 mm').click();
  await expect(picked(page)).toHaveText('6 mm');
});

test('a reading that makes another nozzle the nearest says so beside Save', async ({page}) => {
  await addNozzles(page, '5.5', '6');
  await traverse(page, 'At duct conditions');
  await button(page, 'Edit').click();
  // The mean velocity falls by a tenth, so the ideal goes from 5.71 to 6.02 mm.
  await fill(page, {'Δp 1': '36'});
  await expect(page.getByText('Nozzle now 6 mm')).toBeInViewport();
  await button(page, 'Keep 5.5 mm').click();
  await tab(page, 'Nozzle');
  await expect(picked(page)).toHaveText('5.5 mm');
});

test('a discarded edit does not change the remembered basis', async ({page}) => {
  await traverse(page, 'At duct conditions');
  await button(page, 'Edit').click();
  await radio(page, 'Dry at the meter');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await button(page, 'Back').click();
  await enter(page, {});
  await tab(page, 'Nozzle');
  await expect(page.getByRole('radio', {name: 'At duct conditions'})).toBeChecked();
});
