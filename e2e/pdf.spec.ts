import {expect} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {storedTexts} from '../bench/seed';
import {threeRunJob} from '../src/services/export/testing/jobs';
import {readPdf} from '../src/services/export/testing/readPdf';
import {button, row, test} from './app';
import {putAllStored} from './storage';

test.use({viewport: {width: 360, height: 640}, serviceWorkers: 'block'});

const LIBRARY = /writePdf/;

test('a PDF loads its library on first use, shows that it works, can be cancelled and comes once', async ({
  page,
}) => {
  const {calculation, runs} = threeRunJob();
  const [requested, downloads] = [[], []];
  page.on('request', request => requested.push(request.url()));
  page.on('download', download => downloads.push(download));
  await putAllStored(page, await storedTexts({calculations: [calculation], runs}));
  await page.reload();
  await row(page, 'Kiln 2').first().click();
  await button(page, 'Share').click();
  expect(requested.filter(url => LIBRARY.test(url))).toEqual([]);

  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(LIBRARY, route => held.then(() => route.continue()));
  await button(page, 'PDF').click();
  await expect(page.getByText('Making the PDF…')).toBeVisible();
  await expect(button(page, 'PDF')).toBeDisabled();
  await button(page, 'Cancel').click();

  await button(page, 'Share').click();
  release();
  await button(page, 'PDF').dblclick();
  await expect(button(page, 'PDF')).toBeHidden({timeout: 30_000});
  await expect.poll(() => downloads.length).toBe(1);
  expect(downloads[0].suggestedFilename()).toMatch(/^calculation-Kiln-2-[\d-]+\.pdf$/);
  const [first] = readPdf(readFileSync(await downloads[0].path()));
  expect(first.text).toContain('Run 2 ✗ Fail');
  expect(downloads).toHaveLength(1);
});
