import {expect} from '@playwright/test';
import {addNozzles, button, fill, seen, shared, shows, status, test, traverse} from './app';

test.use({viewport: {width: 360, height: 640}});

test('Result leads with the status, flow and nozzle, and shows its inputs and working', async ({
  page,
}) => {
  await addNozzles(page, '6');
  await traverse(page, 'At duct conditions');
  for (const each of [status(page), page.getByText('22.07 L/min'), page.getByText('Chosen nozzle')])
    await expect(each).toBeInViewport();
  await expect(seen(page, 'inputs')).toContainText('Barometric pressure1013 hPa');
  await expect(seen(page, 'readings').getByTestId('table-row').first()).toHaveText('110013.01');
  await expect(seen(page, 'finding-upstream')).toHaveCount(0);
  await button(page, '6 rules pass').click();
  await expect(seen(page, 'finding-upstream')).toContainText('Pass');
  await button(page, 'Show working').click();
  await shows(page, 'π × 0.8² / 4 = 0.502655 m²');
});

test('a later Save is in the history, on screen and in the export', async ({page}) => {
  await traverse(page);
  await button(page, 'Edit').click();
  await fill(page, {'Δp 3': '144'});
  await button(page, 'Save').click();
  await expect(seen(page, 'history-entry')).toContainText([/100 Pa → 144 Pa/, /^First saved/]);
  const {text} = await shared(page, 'Plain text');
  for (const line of ['Δp 3, 4-point traverse | 100 Pa → 144 Pa', 'WORKING', 'ASSUMPTIONS'])
    expect(text).toContain(line);
});
