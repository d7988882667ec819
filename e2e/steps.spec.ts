import {expect} from '@playwright/test';
import {storedTexts} from '../bench/seed';
import {recordOf} from '../src/services/calculation/calculation';
import {readDraft} from '../src/services/editor/readDraft';
import {after, duct, exampleGas, readAll} from '../src/services/editor/testing/drafts';
import {
  button,
  DUCT,
  enter,
  enterTraverse,
  field,
  fill,
  pick,
  radio,
  row,
  seen,
  shows,
  status,
  step,
  tab,
  test,
} from './app';
import {putAllStored} from './storage';

test.use({viewport: {width: 360, height: 640}});

const WHOLLY = {ratio: 1};
const preview = page => page.getByRole('img', {name: /^Cross-section/});

async function expectProgress(page, progress) {
  for (const [name, words] of Object.entries(progress))
    await expect(step(page, name)).toHaveAccessibleName(`${name}, ${words}`);
}

async function typeAndGoOn(page, ...texts) {
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

test('one tap and three numbers reach a verdict, with the drawing in view', async ({
  page,
}, info) => {
  await button(page, 'New calculation').click();
  await page.screenshot({path: info.outputPath('new.png')});
  for (const [name, text] of Object.entries({
    Diameter: '1200',
    Upstream: '8000',
    Downstream: '8000',
  })) {
    const input = field(page, name);
    await expect(input).toBeFocused();
    await expect(input).toBeInViewport(WHOLLY);
    await input.click({trial: true});
    const {y} = await input.boundingBox();
    await page.keyboard.type(text, {delay: 30});
    await expect(preview(page)).toHaveAccessibleName(/Ø 1200 mm with 8 points/);
    await expect(preview(page)).toBeInViewport(WHOLLY);
    expect((await input.boundingBox()).y).toBe(y);
    await page.keyboard.press('Enter');
  }
  await expect(status(page)).toHaveText('Compliant, geometry only');
  await page.screenshot({path: info.outputPath('verdict.png')});
  await expectProgress(page, {
    Section: 'complete',
    Traverse: 'not complete',
    Nozzle: 'not complete',
  });
});

test('Next walks through the gas and the readings, and a failure shows as it is typed', async ({
  page,
}, info) => {
  await enter(page, DUCT);
  await tab(page, 'Traverse');
  await expect(field(page, 'Diameter')).toHaveCount(0);
  await page.screenshot({path: info.outputPath('gas.png')});
  await field(page, 'Gas temp').focus();
  await typeAndGoOn(page, '150', '0', '1013', '', '', '', '0', '100', '100', '100', '2');
  await expect(field(page, 'Temperature 1')).toBeFocused();
  await typeAndGoOn(page, '', '', '', '');
  await expect(field(page, 'Largest flow')).toBeFocused();
  await expectProgress(page, {Section: 'complete', Traverse: 'fails a rule'});
  await expect(seen(page, 'save-bar')).toContainText('Fails: lowest pitot pressure');
  await expect(seen(page, 'finding-min-pressure')).toContainText('Fail');
  await page.screenshot({path: info.outputPath('failure.png')});
  await seen(page, 'save-bar').click();
  await expect(seen(page, 'verdict-flow')).toBeInViewport(WHOLLY);
});

test('a problem’s message leads to its field, on another step and line', async ({page}) => {
  await enter(page, {Target: '20'});
  await seen(page, 'save-bar').click();
  await expect(field(page, 'Diameter')).toBeFocused();
  await pick(page, 'Shape', 'Rectangular');
  await fill(page, {Width: '6000', Depth: '3000', Upstream: '30000', Downstream: '30000'});
  await fill(page, {Lines: '10', 'Points per': '10', 'Δp 1,': '100'});
  await button(page, 'Next line').click();
  await fill(page, {'Δp 20,': '12abc'});
  await tab(page, 'Nozzle');
  await expectProgress(page, {Section: 'complete', Traverse: 'has a problem'});
  await seen(page, 'save-bar').click();
  await expect(field(page, 'Δp 20,')).toBeFocused();
  await expect(page.getByRole('alert')).toBeInViewport(WHOLLY);
});

test('the step survives a restart, and looking at a step is no change', async ({page}, info) => {
  await enterTraverse(page);
  await radio(page, 'At duct conditions');
  await page.screenshot({path: info.outputPath('nozzle.png')});
  await page.reload();
  await expect(step(page, 'Nozzle')).toHaveAttribute('aria-selected', 'true');
  await expectProgress(page, {Section: 'complete', Traverse: 'complete', Nozzle: 'complete'});
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await tab(page, 'Traverse');
  await button(page, 'Back').click();
  await expect(button(page, 'View positions')).toBeVisible();
});

test('Traverse says that the points have changed, and the first new reading moves nothing', async ({
  page,
}) => {
  await enter(page, {...DUCT, 'Δp 1,': '100', Points: '8'});
  await tab(page, 'Traverse');
  const notice = page.getByText('The points have changed');
  await expect(notice).toBeInViewport(WHOLLY);
  await fill(page, {'Δp 1,': '90'});
  await expect(notice).toBeVisible();
  await button(page, 'Go back to this grid').click();
  await expect(notice).toHaveCount(0);
  await fill(page, {Diameter: '900'});
  await tab(page, 'Traverse');
  await shows(page, 'The points have moved');
});

test('typing replaces the default name, but not a typed one', async ({page}) => {
  await enter(page, DUCT);
  for (const [keys, name] of [
    ['Kiln', 'Kiln'],
    [' A', 'Kiln A'],
  ]) {
    await field(page, 'Diameter').click();
    await field(page, 'Name').click({delay: 50});
    await page.keyboard.type(keys);
    await expect(field(page, 'Name')).toHaveValue(name);
  }
});

test('the job details are one tap away, and the statement takes the typed date', async ({
  page,
}, info) => {
  await page.clock.setFixedTime(new Date(2026, 5, 9, 10));
  await enter(page, {...DUCT, Upstream: '1600'});
  await button(page, 'Job details').click();
  await expect(field(page, 'Client')).toBeInViewport(WHOLLY);
  await fill(page, {Client: 'Northern Cement', Date: '04/05/2026'});
  await expect(button(page, 'Save')).toBeDisabled();
  await page.screenshot({path: info.outputPath('details.png')});
  await button(page, 'Use 4 May 2026').click();
  await expect(seen(page, 'statement')).toContainText('4 May 2026');
  await fill(page, {Date: '3.2.2026'});
  await shows(page, '= 3 February 2026');
  await button(page, 'Today').click();
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Client')).toHaveValue('Northern Cement');
  await expect(field(page, 'Date')).toHaveValue('9 June 2026');
});

test('Settings remembers the operator for new calculations and new visits', async ({
  page,
}, info) => {
  await page.screenshot({path: info.outputPath('home.png')});
  await button(page, 'Settings').click();
  await fill(page, {Operator: 'Day shift'});
  await shows(page, /^Saved$/);
  await shows(page, /^Version \d+\.\d+\.\d+/);
  await page.screenshot({path: info.outputPath('settings.png')});
  await page.reload();
  await enter(page, DUCT);
  await expect(field(page, 'Operator')).toHaveValue('Day shift');
  await fill(page, {Operator: 'Night shift', 'Δp 1,': '100'});
  await button(page, 'Save').click();
  await button(page, 'Duplicate').click();
  await button(page, 'New visit').click();
  await expect(field(page, 'Operator')).toHaveValue('Day shift');
});

test('the editor says when Save will replace the saved figures', async ({page}) => {
  const {inputs} = readDraft(after(duct('800'), exampleGas, readAll(4, '100')));
  const record = recordOf(inputs, {at: inputs.createdAt});
  record.outcome.results.flow.velocityMs = 12;
  await shows(page, 'No calculations yet');
  await putAllStored(page, await storedTexts({calculations: [record]}));
  await page.reload();
  await row(page, 'Calculation').click();
  await button(page, 'Edit').click();
  await shows(page, 'Save will store today’s figures');
  await button(page, 'Save').click();
  await shows(page, '13.01 m/s');
  await button(page, 'Edit').click();
  await expect(field(page, 'Diameter')).toBeVisible();
  await expect(page.getByText('Save will store')).toHaveCount(0);
});
