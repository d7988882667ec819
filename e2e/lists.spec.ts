import {expect} from '@playwright/test';
import {calculations} from '../bench/data';
import {storedTexts} from '../bench/seed';
import {newDraft} from '../src/services/editor/draft';
import {stamp} from '../src/services/storage/stamps';
import {addInstrument, test} from './app';
import {button, field, row} from './locators';
import {putAllStored} from './storage';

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
  await expect(columnName).toBeVisible();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1e6);
  await expect(page.getByRole('group', {name: /^Point: 2990,/})).toBeInViewport();
  await expect(columnName).toBeInViewport();
  expect(await page.getByTestId('table-row').count()).toBeLessThan(150);
});

test('a long list behind a resumed editor stays out of the way, and shows on return', async ({
  page,
}) => {
  const draft = newDraft(stamp());
  await page.getByText('No calculations yet').waitFor();
  const saved = calculations(800);
  await putAllStored(
    page,
    await storedTexts({calculations: saved, editor: [{id: 'editor', draft, opened: draft}]}),
  );
  await page.reload();
  await expect(field(page, 'Diameter')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', {name: /Ø \d+ mm/}).first()).toBeVisible();
  expect(await page.getByRole('button', {name: /Ø \d+ mm/}).count()).toBeLessThan(50);
});
