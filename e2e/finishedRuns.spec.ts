import {expect} from '@playwright/test';
import {storedTexts} from '../bench/seed';
import {
  EXAMPLE_POINTS,
  EXAMPLE_WEIGHTS,
  exampleCalculation,
  exampleRun,
  setUpRun,
  typeInto,
} from '../src/services/runs/testing/runs';
import {
  addInstrument,
  addNozzles,
  button,
  field,
  fill,
  row,
  seen,
  shared,
  shows,
  tab,
  test,
  traverse,
} from './app';
import {audit, setTextSize} from './audit';
import {putAllStored} from './storage';

test.use({viewport: {width: 360, height: 640}});

const calculation = exampleCalculation();
const run = (number, whole = {}, rows = EXAMPLE_POINTS) =>
  exampleRun({calculation, number, whole, rows});
const withoutMeter = EXAMPLE_POINTS.map(point => ({...point, meterL: ''}));
const RUNS = [
  run(1, {...EXAMPLE_WEIGHTS, leakBeforeLmin: 0.1, leakAfterLmin: 0.5}),
  run(2, {...EXAMPLE_WEIGHTS, filterMg: 10.5, meterEndL: 1584}, withoutMeter),
  run(3, {}, EXAMPLE_POINTS.slice(0, 2)),
];

async function seed(page, runs = RUNS) {
  await putAllStored(page, await storedTexts({calculations: [calculation], runs}));
  await page.reload();
}
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', {name}).click();

test('a finished run shows its verdict, checks, chart and dust, and shares them', async ({
  page,
}) => {
  await seed(page);
  await row(page, 'Kiln 2').click();
  await row(page, 'Run 1').click();
  await expect(seen(page, 'whole-run')).toHaveText('Whole run 97.3 %');
  await expect(seen(page, 'verdict')).toHaveText('Isokinetic: fail');
  await expect(page.getByRole('img', {name: /Outside the band: point 4\./})).toBeInViewport();
  // 0.5 of 584 L / 32 min
  await expect(seen(page, 'check-leak-after')).toContainText(/Fail0\.5 L\/min is 2\.7 %/);
  await expect(seen(page, 'atReferenceO2MgM3')).toHaveText('10.26 mg/m³');
  await expect(page.getByRole('group', {name: /fails$/})).toHaveText([/^4/]);
  const csv = await shared(page, 'CSV, decimal point');
  expect(csv.name).toMatch(/^run-1-Kiln-2-\d{4}-\d\d-\d\d-decimal-point\.csv$/);
  expect(csv.text).toContain('Dust mass flow,0.151,kg/h');

  await button(page, 'Back').click();
  await row(page, 'Run 3').click();
  await shows(page, 'The run has 2 of 4 planned points.');
  await expect(seen(page, 'concentrationMgM3')).toHaveText('not entered');
});

test('a calculation compares its runs, and takes them along when it is deleted', async ({page}) => {
  await seed(page);
  await tab(page, 'Reports');
  await expect(row(page, 'Run 2 · Kiln 2')).toContainText(/Pass, whole run only.*Typed in/);
  await tab(page, 'Calculate');
  await row(page, 'Kiln 2').click();
  const dust = page.getByRole('group', {name: /^Dust, normal dry/});
  await expect(dust).toHaveAccessibleName(
    /1: 11\.29, Run 2: 22\.57, Run 3: not entered, Mean: 16\.93$/,
  );
  expect((await shared(page, 'Plain text')).text).toContain('The mean is of runs 1 and 2.');

  await row(page, 'Run 1').click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(dust).toHaveAccessibleName(/Run 2: 22\.57, Run 3: not entered, Mean: 22\.57$/);

  await button(page, 'Delete').click();
  await shows(page, 'Its 2 runs are deleted with it');
  await confirm(page, 'Delete');
  await tab(page, 'Reports');
  await shows(page, 'No reports yet');
});

test('an unfinished run opens where it stopped, and Back returns to its calculation', async ({
  page,
}) => {
  const begun = typeInto(setUpRun(calculation), {}, [
    ...EXAMPLE_POINTS.slice(0, 2),
    {deltaPPa: 123},
  ]);
  await seed(page, [{...begun, position: 2}]);
  await row(page, 'Kiln 2').click();
  await expect(row(page, 'Run 1')).toContainText('Not finished');
  await row(page, 'Run 1').click();
  await expect(field(page, 'Δp')).toHaveValue('123');
  await button(page, 'Back').click();
  await expect(seen(page, 'runs')).toBeVisible();
});

test('the dashboard and a report name the plan’s calculation, and say what became of it', async ({
  page,
  served,
}) => {
  const openDashboard = async () => {
    await tab(page, 'Instruments');
    await row(page, 'Isokinetic').click();
  };
  await addNozzles(page, '5,5');
  await traverse(page, 'At duct conditions');
  await button(page, 'Back').click();
  await addInstrument(page, served.host);
  await button(page, 'Send nozzle/plan').click();
  await row(page, 'Calculation').click();
  await button(page, 'Send').click();
  await expect(seen(page, 'plan-origin')).toHaveText(/^Calculation/);
  await button(page, 'Start').click();
  await expect(seen(page, 'elapsed')).not.toHaveText('0:00:00');
  await button(page, 'Stop').click();
  await confirm(page, /^Stop/);
  await expect(seen(page, 'state')).toHaveText('Idle');
  await button(page, 'Reports').click();
  await row(page, 'Run 1').click();
  await shows(page, 'Downloaded');

  await page.reload();
  await row(page, 'Calculation').click();
  await button(page, 'Edit').click();
  await fill(page, {Diameter: '820'});
  await button(page, 'Save').click();
  await expect(button(page, 'Share')).toBeVisible();
  await button(page, 'Back').click();
  await openDashboard();
  await shows(page, 'Its nozzle or points now differ from those that were sent.');

  await page.reload();
  await row(page, 'Calculation').click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await tab(page, 'Reports');
  await row(page, 'Run 1').click();
  await expect(seen(page, 'plan-origin')).toHaveText('Not on this phone');
  await expect(seen(page, 'check-total-time')).toContainText('Fail');
});

for (const percent of [100, 200]) {
  test(`finished runs at ${percent} % text pass axe and fit`, async ({page}) => {
    test.setTimeout(120_000);
    await seed(page, [...RUNS, run(4), run(5, EXAMPLE_WEIGHTS), run(6, EXAMPLE_WEIGHTS)]);
    await setTextSize(page, percent);
    await row(page, 'Kiln 2').click();
    await expect(seen(page, 'comparison')).toBeVisible();
    await audit(page, 'six runs side by side');
    await row(page, 'Run 1').click();
    await button(page, 'Show working').click();
    await audit(page, 'a finished run');
    await page.reload();
    await tab(page, 'Reports');
    await shows(page, 'Typed in');
    await audit(page, 'runs under Reports');
  });
}
