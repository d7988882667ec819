import {expect} from '@playwright/test';
import {button, enter, test} from './app';

test('acceptance 7: a tapped point shows the depth in the table', async ({page}, info) => {
  await enter(page, {Diameter: '1200', Upstream: '8000', Downstream: '8000', Points: '4'});
  await button(page, 'Correct automatically').click();
  await button(page, 'Accept').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('table-row').nth(2)).toHaveText('31900');
  await button(page, 'View positions').click();
  const numbers = page.getByTestId('probe-diagram').locator('text');
  await expect(numbers).toHaveCount(8);
  await numbers.nth(2).click();
  await expect(page.getByTestId('depth')).toHaveText('Depth 900 mm');
  await page.screenshot({path: info.outputPath('diagram.png')});
});

test('20 points are all numbered, with the outer ones held clear of the wall', async ({
  page,
}, info) => {
  await enter(page, {Diameter: '2500', Upstream: '20000', Downstream: '20000'});
  await button(page, 'Save').click();
  await button(page, 'View positions').click();
  await expect(page.getByTestId('probe-diagram').locator('text')).toHaveCount(20);
  await button(page, 'Previous').click();
  await expect(page.getByTestId('depth')).toHaveText('Depth 2425 mm');
  await page.screenshot({path: info.outputPath('twenty.png')});
});
