import {expect} from '@playwright/test';
import {edit, points, read, type as typeInSection} from '../src/services/editor/testing/drafts';
import {exampleCalculation, exampleRun} from '../src/services/runs/testing/runs';
import {stamp} from '../src/services/storage/stamps';
import {button, pick, row, seen, shows, test} from './app';
import {audit, setTextSize} from './audit';
import {entry, openCalculation, press, SETUP, startRun, type, typeDown} from './runEntry';

test.use({viewport: {width: 360, height: 640}});

const WHOLLY = {ratio: 1};
const CONTINUE = 'Continue run 1 of Kiln 2';
const conditions = values =>
  Object.entries(values).map(([field, value]) =>
    edit('typeCondition', {field, text: String(value)}),
  );

async function figureAfter(page, label) {
  const text = await page.locator('body').innerText();
  return Number(new RegExp(`${label}\\s+([\\d.]+)`).exec(text)[1]);
}

/** Waits for the storage lock, and so for the write that holds it. */
const written = page =>
  page.evaluate(() => navigator.locks.request('isokinetic-storage', () => undefined));

test('the worked example, point by point, with weights added later', async ({page}) => {
  await startRun(page, exampleCalculation(typeInSection('portLengthMm', '150')));
  await shows(page, 'Flow to set, from the traverse');
  await expect(seen(page, 'place')).toContainText('Port AMark 267 mm');
  const rows = [
    [80, 148, 1135, '17.14', 1137, '98.4'],
    [100, 150, 1287, '19.12', 1288, '99.4'],
    [120, 152, 1452, '20.90', 1454, '98.7'],
    [90, 149, 1584, '18.16', 1597, '90.8'],
  ];
  for (const [position, [deltaP, temperature, meter, flow, aim, ratio]] of rows.entries()) {
    for (const part of [seen(page, 'place'), seen(page, 'flow-to-set'), entry(page, 'Δp')])
      await expect(part).toBeInViewport(WHOLLY);
    await expect(page.getByText('Change to port B')).toHaveCount(position === 2 ? 1 : 0);
    await expect(entry(page, 'Gas temperature')).toHaveAttribute('placeholder', '150');
    await type(page, {Δp: deltaP, 'Gas temperature': temperature});
    await expect(seen(page, 'flow-to-set')).toHaveText(`${flow} L/min`);
    expect(await figureAfter(page, 'Aim for')).toBeCloseTo(aim, 0);
    await type(page, {'Meter reading': meter});
    await expect(seen(page, 'point-ratio')).toContainText(
      `${ratio} %${position === 3 ? 'Raise the flow' : 'Within'}`,
    );
    await press(page, 'Next');
  }
  await shows(page, 'As it stands: Fail');
  await press(page, 'Finish run');
  for (const figure of ['96.9', '0.5317', /13\s436/]) await shows(page, figure);

  await press(page, 'Add weights');
  await expect(entry(page, 'Water collected')).toBeInViewport();
  await type(page, {
    'Water collected': 50,
    'Dust on the filter': 4.5,
    'Dust in the rinse': 1.5,
    'Reference O₂': 11,
  });
  await press(page, 'Save');
  for (const figure of ['10.47', '97.3', '11.29', '10.26', '0.151']) await shows(page, figure);
  await press(page, 'Back');
  await expect(button(page, 'New run')).toBeVisible();
});

// The first of the runs in src/services/sampling/publishedRuns.test.ts.
test('a published run, typed up as a table with Next alone', async ({page}) => {
  const gas = {baroHPa: 1017.1165, staticHPa: -0.6129, o2Pct: 5.63, co2Pct: 11.17};
  await openCalculation(
    page,
    exampleCalculation(typeInSection('diameterMm', '540'), points('8'), conditions(gas)),
  );
  await press(page, 'New run', 'Type up a paper sheet');
  await typeDown(page, 'Nozzle diameter', [9.5199]);
  await type(page, {
    'Minutes per point': 6.5,
    'Meter factor Y': 0.987,
    'First meter reading': 0,
    'Meter temperature': 17,
    'Meter pressure': 4.05,
  });
  const blanks = count => Array(count).fill('');
  await typeDown(page, 'Δp 1', [
    ...['39.2270', ...Array(7).fill('34.3230')],
    ...blanks(8),
    ...[207, 211, 212, 210, 210, 210, 211, 211],
    ...[14, 15.5, 16, 16.5, 17, 17, 18, 17.5],
    ...['4.6290', ...blanks(7)],
    ...blanks(8),
    1022,
  ]);
  await type(page, {'Water collected': 76.8, 'Dust on the filter': 9.2, 'Reference O₂': 3});
  await press(page, 'Finish run');
  await button(page, 'Edit weights').waitFor();
  await shows(page, 'Pass, whole run only');
  // The report prints 102.06 % and 9.05 %. Its constants differ by up to 0.6 %.
  expect(Math.abs((await figureAfter(page, 'Whole run')) / 102.06 - 1)).toBeLessThan(0.006);
  expect(Math.abs((await figureAfter(page, 'Moisture')) / 9.05 - 1)).toBeLessThan(0.006);
});

test('a kill mid-run loses no entry, and the countdown goes on', async ({
  page,
  context,
  served,
}) => {
  const start = Date.now();
  await context.clock.setFixedTime(start);
  await startRun(page);
  await type(page, {Δp: 80, 'Meter reading': 1135});
  await press(page, 'Next', 'Start');
  await type(page, {Δp: 100, 'Meter reading': '12x'});
  await written(page);
  await page.close();

  await context.clock.setFixedTime(start + 185_000);
  const again = await context.newPage();
  await again.goto(served.app);
  await press(again, CONTINUE);
  await shows(again, 'Point 2 of 4');
  await expect(entry(again, 'Meter reading')).toHaveValue('12x');
  await expect(seen(again, 'countdown')).toHaveText('4:55');
  await press(again, 'Pause');
  await context.clock.setFixedTime(start + 600_000);
  await press(again, 'Resume');
  await expect(seen(again, 'countdown')).toHaveText('4:55');
  await context.clock.setFixedTime(start + 907_000);
  await expect(seen(again, 'countdown')).toHaveText('+0:12');
  await shows(again, 'Time is up');
  await press(again, 'Previous');
  await expect(entry(again, 'Meter reading')).toHaveValue('1135');
});

test('two tabs on one run keep each other’s entries, and their own point', async ({
  page,
  context,
  served,
}) => {
  await startRun(page);
  const other = await context.newPage();
  await other.goto(served.app);
  await press(other, CONTINUE, 'Next');
  await Promise.all([
    entry(page, 'Δp').pressSequentially('80.25'),
    entry(other, 'Δp').pressSequentially('100.75'),
  ]);
  for (const tab of [page, other]) {
    await press(tab, 'Table');
    await expect(entry(tab, 'Δp 1')).toHaveValue('80.25');
    await expect(entry(tab, 'Δp 2')).toHaveValue('100.75');
  }
});

test('a failed write is shown, also on Home, until Retry stores the entry', async ({page}) => {
  await startRun(page);
  await written(page);
  await page.evaluate(() => {
    const {put} = IDBObjectStore.prototype;
    globalThis.mend = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new Error('quota');
    };
  });
  await type(page, {Δp: 80});
  await shows(page, /not stored.*storage is full/);
  await press(page, 'Back', 'Back');
  await shows(page, /not stored/);
  await page.evaluate(() => globalThis.mend());
  await press(page, 'Retry');
  await expect(page.getByText(/not stored/)).toHaveCount(0);
  await page.reload();
  await press(page, CONTINUE);
  await expect(entry(page, 'Δp')).toHaveValue('80');
});

test('an untouched set-up leaves nothing, and a second run takes the first one’s settings', async ({
  page,
}) => {
  const calculation = exampleCalculation();
  const runs = [exampleRun({calculation, whole: {leakBeforeLmin: 0.1}})];
  await openCalculation(page, calculation, {
    runs,
    nozzles: [{...stamp(), label: 'N8', diameterMm: 8}],
  });
  await button(page, 'New run').dblclick();
  await shows(page, 'Run 2: set-up');
  await press(page, 'Back', 'Back');
  await expect(page.getByText(/^Unfinished/)).toHaveCount(0);
  await row(page, 'Kiln 2').click();
  await press(page, 'New run');
  await shows(page, 'Run 2: set-up');
  const expected = {...SETUP, 'First meter reading': '', 'Leak rate before': ''};
  for (const [label, text] of Object.entries(expected))
    await expect(entry(page, label)).toHaveValue(String(text));
  await expect(button(page, 'Start run')).toBeDisabled();
  await pick(page, 'Nozzle', '8 mm (N8)');
  await expect(entry(page, 'Nozzle diameter')).toHaveValue('8');

  await press(page, 'Back', 'Back', 'Discard run 2 of Kiln 2', 'Discard');
  await row(page, 'Kiln 2').click();
  await press(page, 'New run');
  await shows(page, 'Run 3: set-up');
});

test('New run says what the calculation lacks', async ({page}) => {
  await openCalculation(
    page,
    exampleCalculation(edit('set', {values: {pitot: undefined}}), conditions({moisturePct: ''})),
  );
  await press(page, 'New run');
  await shows(page, 'Still to enter in this calculation: pitot and moisture.');
  await press(page, 'Edit the calculation');
  await expect(entry(page, 'Moisture')).toBeVisible();
});

test('bad readings are named and kept, and a run can finish early', async ({page}) => {
  await startRun(page);
  await type(page, {Δp: 0});
  await shows(page, /zero means no flow/);
  await type(page, {Δp: 8000});
  await shows(page, /m\/s, over 60/);
  await type(page, {Δp: 80, 'Meter temperature': 0, 'Meter reading': 1.13});
  await shows(page, /cannot go backwards.*m³/);
  await press(page, 'Next', 'Check “Meter reading 1”');
  await expect(entry(page, 'Meter reading')).toHaveValue('1.13');
  await press(page, 'Use 1130 L');
  // 17.10 L/min at 20 °C is 15.93 at 0 °C, and 130 L in 8 min is 102 % of that.
  await expect(seen(page, 'point-ratio')).toContainText('102.0 %');
  await press(page, 'Finish early', 'Finish run');
  await shows(page, /The run has 1 of 4 planned points. It cannot pass/);
  await press(page, 'Finish anyway', 'Add weights');
  await type(page, {'Water collected': -3, 'Measured O₂': 21, 'Reference O₂': 11});
  await shows(page, /weight is negative/);
  await shows(page, /must be under 21 %/);
  await expect(button(page, 'Save')).toBeDisabled();

  await press(page, 'Back');
  await shows(page, 'Incomplete');
  await page.reload();
  await press(page, CONTINUE, 'Use −3 g');
  await type(page, {'Measured O₂': 12});
  await press(page, 'Back');
  await expect(button(page, CONTINUE)).toHaveCount(0);
});

for (const percent of [100, 200]) {
  test(`entering a run at ${percent} % text passes axe, and fits`, async ({page}, info) => {
    test.setTimeout(120_000);
    await setTextSize(page, percent);
    const look = async (name, target?) => {
      await target?.evaluate(element => element.scrollIntoView({block: 'start'}));
      await page.screenshot({path: info.outputPath(`${name}.png`)});
      await audit(page, name);
    };
    const stack = [typeInSection('portLengthMm', '150'), read(80, 100, 120, 90)];
    await openCalculation(page, exampleCalculation(...stack));
    await button(page, 'New run').waitFor();
    await look('1-result');
    await press(page, 'New run');
    await type(page, SETUP);
    await look('2-set-up', page.getByText(/Kp 0.84 ·/));
    await press(page, 'Start run');
    await look('3-first-point');
    await type(page, {Δp: 80, 'Meter reading': 1135});
    await press(page, 'Next');
    await type(page, {Δp: 100, 'Meter reading': 1270});
    await press(page, 'Next', 'Start', 'Pause');
    await look('4-new-port', seen(page, 'place'));
    await type(page, {Δp: 120, 'Meter reading': 1.43});
    await look('5-question', entry(page, 'Meter reading'));
    await press(page, 'Table');
    await look('6-table', page.getByRole('heading', {name: 'Points'}));
    await press(page, 'Use 1430 L', 'Point by point', 'Next', 'Next');
    await look('7-after');
    await press(page, 'Back', 'Back');
    await look('8-home');
  });
}
