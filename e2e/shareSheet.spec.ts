import {expect} from '@playwright/test';
import {button, DUCT, enter, shared, test} from './app';

test.use({hasTouch: true});

/** Chromium on Linux has no share sheet. This one notes its files, and ends with the error named. */
const fakeShareSheet = (page, errorName?) =>
  page.evaluate(name => {
    window.offered = [];
    navigator.canShare = () => true;
    navigator.share = async ({files}) => {
      window.offered.push(...files.map(file => file.type));
      if (name) throw new DOMException('', name);
    };
  }, errorName);

test('on a touch device a file goes to the share sheet, and is downloaded only if that refuses it', async ({
  page,
}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await enter(page, {...DUCT, Name: 'Kiln'});
  await button(page, 'Save').click();
  for (const errorName of [undefined, 'AbortError']) {
    await fakeShareSheet(page, errorName);
    await button(page, 'Share').click();
    await button(page, 'CSV, decimal point').click();
    await expect.poll(() => page.evaluate(() => window.offered)).toEqual(['text/csv']);
  }
  await fakeShareSheet(page, 'NotAllowedError');
  expect((await shared(page, 'CSV, decimal point')).text).toContain('Kiln');
  expect(downloads).toHaveLength(1);
});
