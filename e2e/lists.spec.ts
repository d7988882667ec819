import {expect} from '@playwright/test';
import {addInstrument, test} from './app';
import {button, row} from './locators';

test('one scroll reaches the end of a long report, with the column names in view', async ({
  page,
  served,
}) => {
  await served.control('report', {points: '3000'});
  await addInstrument(page, served.host);
  await button(page, 'Reports').click();
  await row(page, 'Run of 3000 points').click();
  await page.getByText('Downloaded', {exact: true}).waitFor();
  await row(page, 'Run of 3000 points').click();
  const columnName = page.getByText('Flow L/min', {exact: true});
  await expect(columnName).toBeInViewport();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1e6);
  await expect(page.getByRole('group', {name: /^Point: 2990,/})).toBeInViewport();
  await expect(columnName).toBeInViewport();
  expect(await page.getByTestId('table-row').count()).toBeLessThan(150);
});
