import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import {storedTexts} from '../bench/seed';
import {
  EXAMPLE_WEIGHTS,
  exampleCalculation,
  exampleRun,
  setUpRun,
} from '../src/services/runs/testing/runs';
import {button, field, fill, row, seen, shared, shows, test as base} from './app';
import {audit, setTextSize} from './audit';
import {spaceOutClicks} from './locators';
import {putAllStored, putStored} from './storage';

const viewport = {width: 360, height: 640};
const test = base.extend({
  /** A second phone, with a browser profile of its own. */
  other: async ({browser, served}, run) => {
    const context = await browser.newContext({viewport});
    await spaceOutClicks(context);
    const page = await context.newPage();
    await page.goto(served.app);
    await run(page);
    await context.close();
  },
});
test.use({viewport});

const LONG_AGO = '2020-01-01T12:00:00.000Z';
const calculation = {...exampleCalculation(), createdAt: LONG_AGO, updatedAt: LONG_AGO};
const runs = [exampleRun({calculation, whole: EXAMPLE_WEIGHTS}), setUpRun(calculation, 2)];

async function seed(page) {
  await shows(page, 'No calculations yet');
  await putAllStored(page, await storedTexts({calculations: [calculation], runs}));
  await page.reload();
}

async function offer(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import').click(),
  ]);
  await chooser.setFiles({name: 'ATT0001.txt', mimeType: 'text/plain', buffer: Buffer.from(text)});
}

async function downloadBy(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await file.path(), 'utf8');
}

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test('a new phone carries on from a backup that went through Windows', async ({page, other}) => {
  await seed(page);
  await row(page, 'No recent backup').click();
  await field(page, 'Operator').fill('Day shift');
  await shows(page, 'Saved');
  await expect(seen(page, 'last-backup')).toHaveText('Last backup: none yet');
  const backup = await downloadBy(page, 'Back up');
  await button(page, 'Done').click();
  await expect(seen(page, 'last-backup')).toHaveText(/^Last backup: \d+ \w+ \d{4}, \d\d:\d\d$/);
  await button(page, 'Back').click();
  await expect(row(page, 'No recent backup')).toHaveCount(0);

  await button(other, 'Settings').click();
  await offer(other, backup.slice(0, -50));
  await shows(other, 'The file is cut off before its end.');
  await button(other, 'Close').click();
  await offer(other, backup);
  await button(other, 'Cancel').click();
  await offer(other, `\ufeff${backup.replaceAll('\n', '\r\n')}`);
  await expect(seen(other, 'import-new')).toContainText('1 calculation, 2 runs and settings');
  await press(other, 'Add to this phone', 'Done');
  await expect(field(other, 'Operator')).toHaveValue('Day shift');
  await offer(other, backup);
  await shows(other, 'Nothing to add');
  await other.reload();
  await expect(row(other, 'Continue run 2')).toBeVisible();
  await row(other, 'Kiln 2').click();
  await shows(other, 'Imported from a file on');
  await row(other, 'Run 1').click();
  await expect(seen(other, 'whole-run')).toHaveText('Whole run 97.3 %');
  expect((await shared(other, 'Plain text')).text).toContain('Imported from a file');
});

test('a job file changed on both sides is kept twice, at 200 % text', async ({page, other}) => {
  for (const [each, Upstream] of [
    [page, '9000'],
    [other, '7000'],
  ]) {
    await seed(each);
    await row(each, 'Kiln 2').click();
    await button(each, 'Edit').click();
    await fill(each, {Upstream});
    await button(each, 'Save').click();
    await button(each, 'Share').waitFor();
  }
  const {name, text} = await shared(page, 'Job file');
  expect(name).toMatch(/^job-Kiln-2-.*\.json$/);

  await setTextSize(other, 200);
  await button(other, 'Settings').click();
  await audit(other, 'Settings');
  await offer(other, text.replace('"verdict":"fail"', '"verdict":"pass"'));
  await expect(seen(other, 'import-diverged')).toContainText('Calculation “Kiln 2”');
  await shows(other, 'This version works out 1 record differently');
  await audit(other, 'Preview');
  await press(other, 'Add to this phone', 'Done', 'Back');
  await other.getByText('Kiln 2 (copy)', {exact: true}).click();
  await row(other, 'Run 1').click();
  await shows(other, 'This version would work it out differently');
});

test('a backup that leaves something out says so, and set-aside text can be imported', async ({
  page,
}) => {
  await seed(page);
  await row(page, 'Kiln 2').waitFor();
  await putStored(
    page,
    `calculations.record.${calculation.id}`,
    `#"item":${JSON.stringify(calculation)}`,
  );
  await setTextSize(page, 200);
  await press(page, 'Settings', 'Back up');
  await shows(page, '1 calculation: damaged.');
  await audit(page, 'Incomplete backup');
  await downloadBy(page, 'Share it anyway');
  await button(page, 'Done').click();
  await expect(seen(page, 'last-backup')).toContainText('incomplete');
  await press(page, 'Back', 'Import');
  await shows(page, 'Calculation “Kiln 2”');
  await press(page, 'Add to this phone', 'Done', 'Dismiss');
  await expect(field(page, 'Search')).toBeAttached();
});

test('on a fresh launch, Home reminds of a run that came after the last backup', async ({page}) => {
  await page.clock.setFixedTime('2020-02-01T12:00:00.000Z');
  await shows(page, 'No calculations yet');
  const later = {...runs[0], createdAt: '2020-02-02T12:00:00.000Z'};
  await putAllStored(page, await storedTexts({calculations: [calculation], runs: [later]}));
  await page.reload();
  await press(page, 'Settings');
  await downloadBy(page, 'Back up');
  await press(page, 'Done');
  await page.clock.setFixedTime('2020-04-01T12:00:00.000Z');
  await page.reload();
  await expect(row(page, 'No recent backup')).toBeVisible();
});
