import {expect} from '@playwright/test';
import {
  button,
  DUCT,
  enter,
  field,
  fill,
  pick,
  radio,
  seen,
  shared,
  shows,
  status,
  tab,
  test,
} from './app';

const WIDE = {Diameter: '1200', Upstream: '8000', Downstream: '8000'};

async function read(page, ...readings) {
  for (const [place, text] of readings.entries())
    await fill(page, {[`Δp ${place + 1},`]: String(text)});
}

async function enterReadings(page, values, ...readings) {
  await enter(page, values);
  await read(page, ...readings);
}

test('a failure outlives two changes of grid, until its traverse is deleted', async ({page}) => {
  await enterReadings(page, {...WIDE, Points: '4'}, 100, 0, 100, 100);
  await tab(page, 'Section');
  await button(page, 'Correct the points only').click();
  await button(page, 'Accept').click();
  await read(page, 100);
  await fill(page, {Points: '12'});
  await expect(status(page)).toHaveText('Noncompliant');
  await expect(seen(page, 'finding-min-pressure')).toContainText('earlier 4-point traverse');
  await tab(page, 'Traverse');
  await button(page, 'Delete this traverse').first().click();
  await button(page, 'Cancel').click();
  await expect(status(page)).toHaveText('Noncompliant');
  await button(page, 'Delete this traverse').first().click();
  await button(page, 'Delete').click();
  await expect(status(page)).toHaveText('Compliant, geometry only');
});

test('the badge is plain Compliant only once the flow is checked', async ({page}) => {
  await enterReadings(page, DUCT, 100, 100, 100, 100);
  await fill(page, {'Largest flow': '-5'});
  await expect(status(page)).toHaveText('Compliant, geometry only');
  await radio(page, 'None');
  await expect(status(page)).toHaveText('Compliant');
});

test('Duplicate asks, and an exact copy keeps the failure', async ({page}) => {
  await enterReadings(page, DUCT, 100, 0, 100, 100);
  await button(page, 'Save').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Exact copy').click();
  await button(page, 'Save').click();
  await button(page, 'Duplicate').click();
  await expect(status(page)).toHaveText('Noncompliant');
  await button(page, 'New visit').click();
  await expect(status(page)).toHaveText('Compliant, geometry only');
});

test('a refused reading can be reached after the grid has changed', async ({page}) => {
  await enterReadings(page, DUCT, '-3');
  await fill(page, {Points: '8'});
  await seen(page, 'save-bar').click();
  await expect(field(page, 'Earlier Δp 1')).toBeFocused();
  await button(page, 'Record 0 and mark reverse flow').click();
  await expect(seen(page, 'finding-reverse-flow')).toContainText('Fail');
  await expect(button(page, 'Save')).toBeEnabled();
});

test('a field keeps the focus while an invalid reading is retyped', async ({page}) => {
  await enterReadings(page, DUCT, 'x');
  await field(page, 'Δp 1,').fill('3');
  await page.keyboard.type('5');
  await expect(field(page, 'Δp 1,')).toHaveValue('35');
});

test('a missing port is said first, and a No keeps the proposal', async ({page}, info) => {
  await enter(page, {...WIDE, Downstream: '3000', Usable: '1'});
  await radio(page, 'One line');
  await fill(page, {Points: '20'});
  await shows(page, 'A second port is needed first.');
  await button(page, 'Correct the points only').click();
  await expect(seen(page, 'change-list')).toContainText(/^Proposed changesA second port/);
  await button(page, 'No').click();
  await expect(button(page, 'Accept')).toBeVisible();
  await expect(seen(page, 'finding-outlet')).toContainText('Not applicable');
  await page.screenshot({path: info.outputPath('ports.png')});
});

test('the statement takes the technician’s sentences, and is saved and exported with them', async ({
  page,
}) => {
  await enter(page, {Name: 'Boiler 2'});
  await pick(page, 'Shape', 'Rectangular');
  await fill(page, {Width: '1800', Depth: '900', Upstream: '1500', Downstream: '3000'});
  await fill(page, {'Your own': 'No other\nsection is accessible.'});
  await button(page, 'Use 18 points (3 × 6)').click();
  await button(page, 'Save').click();
  await button(page, 'View positions').waitFor();
  const statement = await seen(page, 'statement').textContent();
  expect(statement).toMatch(
    /^Measurement section "Boiler 2" .* The plan has 18 points on 3 lines\. .* No other section is accessible\.$/,
  );
  const {text} = await shared(page, 'Plain text');
  expect(text).toContain(statement);
  expect(text).not.toMatch(/\d,\d{3}/);
});

test('exports carry the geometry-only badge and the note on shared spots', async ({page}) => {
  await enter(page, {...DUCT, Diameter: '400', Points: '20'});
  await button(page, 'Correct automatically').click();
  await button(page, 'Accept').click();
  await button(page, 'Save').click();
  const {text} = await shared(page, 'Plain text');
  expect(text).toContain('Status | Corrected, geometry only');
  expect(text).toContain('Points 1 and 2 share one spot');
});

test('a change of size under readings is said in view', async ({page}) => {
  await page.setViewportSize({width: 360, height: 640});
  await enterReadings(page, DUCT, 100);
  await fill(page, {Diameter: '900'});
  await expect(seen(page, 'readings-change')).toHaveText(/^Points moved/);
  await fill(page, {Diameter: '1200'});
  await expect(seen(page, 'readings-change')).toHaveText(/^New grid/);
  await expect(seen(page, 'readings-change')).toBeInViewport();
  await fill(page, {Diameter: '800'});
  await expect(seen(page, 'readings-change')).toHaveCount(0);
});
