import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import {readPdf} from '../src/services/export/testing/readPdf';
import {add, addNozzles, button, enter, fill, radio, row, seen, shows, test} from './app';
import {spaceOutClicks} from './locators';
import {entry, press, type, typeDown} from './runEntry';

// The job in docs/guide.md. Its screenshots and PDF, left in test-results, are the guide's pictures.
test.use({deviceScaleFactor: 2});

const DELTA_P = [
  109, 128, 146, 160, 171, 176, 166, 151, 134, 115, 112, 131, 152, 170, 191, 183, 168, 149, 130,
  113,
];

/** In L/min, from first principles: a 6 mm nozzle, 142 °C, 1003.8 hPa, 8 % water, Y 0.99, a meter at 18 °C. */
function flowToSet(deltaPPa) {
  const kgPerMol = (30.28 * 0.92 + 18 * 0.08) / 1000;
  const velocityMs = 0.84 * Math.sqrt((2 * deltaPPa * 8.314 * 415.15) / (100_380 * kgPerMol));
  const ductLmin = 60_000 * Math.PI * 0.003 ** 2 * velocityMs;
  return (ductLmin * 0.92 * (291.15 / 415.15) * (1003.8 / 1005)) / 0.99;
}

/** The meter after each point of 3 min, when `shareAt(position)` of the flow to set is drawn. */
function meterReadings(startL, shareAt) {
  let litres = startL;
  return DELTA_P.map((deltaP, position) =>
    (litres += 3 * flowToSet(deltaP) * shareAt(position)).toFixed(1),
  );
}

async function look(page, name, heading?) {
  if (heading)
    await page
      .getByText(heading, {exact: true})
      .filter({visible: true})
      .first()
      .evaluate(element => {
        element.style.scrollMarginTop = '16px';
        element.scrollIntoView({block: 'start'});
      });
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});
}

async function download(page, name, fileName) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  const path = test.info().outputPath(fileName);
  await file.saveAs(path);
  return path;
}

async function plan(page) {
  await press(page, 'Settings');
  await fill(page, {Laboratory: 'Example laboratory'});
  await shows(page, 'Saved');
  await press(page, 'Back');
  await addNozzles(page, '5', '6', '7', '8');
  await enter(page, {
    Name: 'Kiln stack',
    Site: 'Example works',
    Diameter: '2400',
    Upstream: '14000',
    Downstream: '12500',
    'Distance to': '12500',
    Usable: '2',
    'Port length': '150',
    'Probe length': '2000',
    Points: '8',
  });
  await page.getByRole('checkbox', {name: /both sides/}).click();
  await press(page, 'Correct automatically');
  await look(page, 'change-list', 'Proposed changes');
  await press(page, 'Accept');
  await add(page, 'Add a pitot', {Name: 'S-type 2 m', Coefficient: '0.84'});
  await fill(page, {
    'Gas temp': '142',
    Static: '-1.2',
    Barometric: '1005',
    'O₂': '9',
    'CO₂': '12',
    Moisture: '8',
    Largest: '5',
  });
  await radio(page, 'None');
  await typeDown(page, 'Δp 1', DELTA_P);
  await look(page, 'traverse', 'Flow readings');
  await fill(page, {Target: '17'});
  await radio(page, 'Dry at the meter');
  await fill(page, {'Meter temp': '18'});
  await look(page, 'nozzle', 'Meter temperature');
  await press(page, 'Save');
}

async function samplePointByPoint(page) {
  await press(page, 'New run');
  await type(page, {'Meter factor Y': 0.99, 'First meter reading': 1000, 'Leak rate before': 0.1});
  await press(page, 'Start run');
  const readings = meterReadings(1000, position => 0.98 + (position % 6) / 100);
  for (const [position, deltaP] of DELTA_P.entries()) {
    await type(page, {Δp: deltaP});
    if (position === 5) {
      await press(page, 'Start');
      await look(page, 'run');
      await page.reload();
      await row(page, 'Continue run 1').click();
      await expect(button(page, 'Pause')).toBeVisible();
    }
    await expect(seen(page, 'flow-to-set')).toHaveText(`${flowToSet(deltaP).toFixed(2)} L/min`);
    await type(page, {'Meter reading': readings[position]});
    await press(page, 'Next');
  }
  await type(page, {'Leak rate after': 0.15});
  await press(page, 'Finish run', 'Open the calculation');
}

async function typeUp(page, whole, readings = []) {
  await press(page, 'New run', 'Type up a paper sheet');
  await type(page, whole);
  await typeDown(page, 'Δp 1', [...DELTA_P, ...readings]);
  await press(page, 'Finish run', 'Open the calculation');
}

async function weigh(page, number, waterG, filterMg, rinseMg) {
  await row(page, `Run ${number}`).click();
  await press(page, 'Add weights');
  await type(page, {
    'Water collected': waterG,
    'Dust on the filter': filterMg,
    'Dust in the rinse': rinseMg,
    'Reference O₂': 10,
  });
  await press(page, 'Save');
  await button(page, 'Edit weights').waitFor();
  await look(page, `finished-run-${number}`);
  await press(page, 'Back');
}

test('three dust runs on a Ø 2400 stack go from the duct to a PDF, and on to a new phone', async ({
  page,
  browser,
  served,
}) => {
  test.setTimeout(240_000);
  await plan(page);
  await samplePointByPoint(page);
  await typeUp(page, {'First meter reading': 2100, 'Last meter reading': 3150});
  await typeUp(
    page,
    {'First meter reading': 3200},
    meterReadings(3200, position => (position === 14 ? 0.88 : 1.02)),
  );
  await weigh(page, 1, 68, 7.1, 1.3);
  await weigh(page, 2, 70, 7.9, 1.1);
  await weigh(page, 3, 66, 6.8, 1.5);

  await press(page, 'Share');
  const [{text}] = readPdf(readFileSync(await download(page, 'PDF', 'report.pdf')));
  for (const verdict of ['Run 1 ✓ Pass', 'Run 2 ✓ Pass, whole', 'Run 3 ✗ Fail'])
    expect(text).toContain(verdict);
  // Run 2: 9 mg in 1050 L · 0.99 · 273.15 / 291.15 · 1005 / 1013.25, then times 11 / 12.
  expect(text).toContain('8.80 9.30 8.62 8.91');
  expect(text).toContain('8.53 7.90 8.17');

  await page.reload();
  await press(page, 'Settings');
  const backup = await download(page, 'Back up', 'backup.json');
  const context = await browser.newContext();
  await spaceOutClicks(context);
  const other = await context.newPage();
  await other.goto(served.app);
  await press(other, 'Settings');
  const [chooser] = await Promise.all([other.waitForEvent('filechooser'), press(other, 'Import')]);
  await chooser.setFiles(backup);
  await press(other, 'Add to this phone', 'Done', 'Back');

  // The office finds that the static pressure was wrong.
  await row(other, 'Kiln stack').click();
  await press(other, 'Edit');
  await fill(other, {Static: '-3'});
  await press(other, 'Save');
  await expect(other.getByRole('heading', {name: 'Kiln stack', exact: true})).toBeInViewport();
  await shows(other, 'Runs 1, 2 and 3 used another static pressure');
  await row(other, 'Run 2').click();
  await press(other, 'Mend entries');
  await expect(entry(other, 'Static pressure')).toHaveAttribute('placeholder', '−1.2');
  await type(other, {'Static pressure': -3});
  await press(other, 'Save');
  await expect(seen(other, 'whole-run')).toBeInViewport();
  await press(other, 'Open the calculation');
  await shows(other, 'Runs 1 and 3 used another static pressure');
  await press(other, 'New run');
  await shows(other, 'Run 4: set-up');
  await context.close();
});
