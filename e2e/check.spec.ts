import {expect} from '@playwright/test';
import {button, enter, field, fill, pick, reach, status, tab, test} from './app';

const FOUR_POINTS = {Diameter: '1200', Upstream: '8000', Downstream: '8000', Points: '4'};
async function corrected(page) {
  await enter(page, FOUR_POINTS);
  await button(page, 'Correct automatically').click();
  await button(page, 'Accept').click();
}

test('acceptance 5: 4 points become 8, and the change survives a restart', async ({page}, info) => {
  await corrected(page);
  await expect(field(page, 'Points')).toHaveValue('8');
  await page.screenshot({path: info.outputPath('change-list.png')});
  await button(page, 'Save').click();
  await expect(button(page, 'View positions')).toBeVisible();
  await page.reload();
  await page.getByRole('button', {name: /Ø 1200 mm/}).click();
  await expect(status(page)).toHaveText('Corrected, geometry only');
  await expect(page.getByTestId('change')).toContainText('4 → 8');
});

for (const [Diameter, Upstream, short] of [
  ['1200', '2400', '3600'],
  ['2500', '5000', '7500'],
]) {
  test(`acceptance 6: 2 Dh upstream at Ø ${Diameter} has no fix`, async ({page}, info) => {
    await enter(page, {Diameter, Upstream, Downstream: '8000'});
    await expect(status(page)).toHaveText('Noncompliant');
    await expect(page.getByTestId('finding-upstream')).toContainText(`${short} mm short`);
    await expect(page.getByRole('button', {name: /^Correct/})).toHaveCount(0);
    await page.getByTestId('save-bar').click();
    await page.screenshot({path: info.outputPath('explanation.png')});
  });
}

test('Discard and Undo keep the plan and its readings', async ({page}) => {
  await enter(page, FOUR_POINTS);
  await fill(page, {'Δp 1': '100'});
  await tab(page, 'Section');
  await button(page, 'Correct automatically').click();
  await button(page, 'Discard').click();
  await expect(status(page)).toHaveText('Draft');
  await button(page, 'Correct automatically').click();
  await button(page, 'Accept').click();
  await expect(await reach(page, 'Δp 1')).toHaveValue('');
  await tab(page, 'Section');
  await button(page, 'Undo').click();
  await expect(await reach(page, 'Δp 1')).toHaveValue('100');
});

test('mixed failures offer the points only', async ({page}) => {
  await enter(page, {...FOUR_POINTS, Upstream: '2400'});
  await button(page, 'Correct the points only').click();
  await button(page, 'Accept').click();
  await expect(field(page, 'Points')).toHaveValue('8');
  await expect(status(page)).toHaveText('Noncompliant');
});

test('the verdict waits for the outlet question', async ({page}) => {
  await enter(page, {Diameter: '1200', Upstream: '10000', Downstream: '3000'});
  await expect(status(page)).toHaveText('Draft');
  await button(page, 'Yes').click();
  await expect(page.getByTestId('port-advice')).toContainText('3000 to 4000 mm further upstream');
});

test('a rectangle has its lines moved', async ({page}) => {
  await enter(page, {Upstream: '5000', Downstream: '5000'});
  await page.getByLabel('Shape').selectOption('rectangular');
  await field(page, 'Width').fill('180');
  await field(page, 'Depth').fill('600');
  await field(page, 'Points').fill('5');
  await button(page, 'Correct automatically').click();
  await expect(page.getByTestId('change')).toContainText(['45 → 50 mm', '135 → 130 mm']);
});

test('an open editor survives a restart, and leaving asks first', async ({page}) => {
  await enter(page, {Diameter: '1.2'});
  await expect(page.getByRole('alert')).toContainText('metres');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.waitForTimeout(500);
  await page.reload();
  await expect(field(page, 'Diameter')).toHaveValue('1.2');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('No calculations yet')).toBeVisible();
});

test('a calculation is edited, duplicated and deleted', async ({page}, info) => {
  await corrected(page);
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await field(page, 'Port length').fill('100');
  await button(page, 'Save').click();
  await expect(page.getByTestId('table-row').first()).toHaveText('11A80180');
  await button(page, 'Duplicate').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: /\(copy\)/})).toBeVisible();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(page.getByRole('button', {name: /Ø 1200 mm/})).toHaveCount(1);
  await page.screenshot({path: info.outputPath('home.png')});
});

test('a long row of the change list stays on the screen', async ({page}) => {
  await enter(page, {Upstream: '20000', Downstream: '20000'});
  await pick(page, 'Shape', 'Rectangular');
  await fill(page, {Width: '3000', Depth: '3000', Lines: '30', Points: '30'});
  await button(page, 'Correct automatically').click();
  const {x, width} = await page.getByText(/^Points 30, 60/).boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
});
