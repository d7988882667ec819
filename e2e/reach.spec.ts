import {expect} from '@playwright/test';
import {
  add,
  addNozzles,
  button,
  enter,
  field,
  fill,
  radio,
  seen,
  shows,
  status,
  step,
  test,
} from './app';
import {audit, setTextSize} from './audit';

test.use({viewport: {width: 360, height: 640}});

// 100 Pa gives 13.01 m/s in this gas, so 81 and 144 Pa give 11.71 and 15.61 m/s.
const GAS = {'Gas temp': '150', Static: '0', Barometric: '1013', Moisture: '0', Target: '20'};
const STACK = {
  Diameter: '2400',
  Upstream: '30000',
  Downstream: '30000',
  'Port length': '150',
  'Probe length': '2000',
};

async function enterStack(page, read = 20) {
  await addNozzles(page, '4', '5', '5.5', '6', '7', '8', '10');
  await enter(page, STACK);
  await fill(page, GAS);
  await add(page, 'Add a pitot', {Name: 'S1', Coefficient: '0,84'});
  await step(page, 'Traverse').click();
  for (let point = 1; point <= read; point += 1)
    await field(page, `Δp ${point}\\b`).fill({1: '81', 6: '144'}[point] ?? '100');
  await radio(page, 'At duct');
}

async function prepare(page, info, percent) {
  test.setTimeout(180_000);
  await setTextSize(page, percent);
  return async (name, target?) => {
    await target?.evaluate(element => element.scrollIntoView({block: 'start'}));
    await page.screenshot({path: info.outputPath(`${name}.png`)});
    await audit(page, name);
  };
}

const positions = page => seen(page, 'positions').getByTestId('table-row');
const diagram = page => page.getByTestId('probe-diagram');

for (const percent of [100, 200]) {
  test(`from one side, a 2000 mm probe misses 8 of 20 points, at ${percent} % text`, async ({
    page,
  }, info) => {
    const look = await prepare(page, info, percent);
    await enterStack(page);

    const nozzles = seen(page, 'compared-nozzle');
    await expect(nozzles).toHaveCount(5);
    await expect(nozzles.nth(2)).toContainText(
      /^5.5 mm.*under the ideal.*Chosen · Nearest.*Under 6 mm$/,
    );
    await nozzles.nth(3).click();
    await expect(nozzles.nth(3)).toContainText(/^6 mm19.86 to 26.48 L\/min.*over the idealChosen$/);
    await expect(page.getByRole('combobox', {name: 'Nozzle'}).locator(':checked')).toHaveText(
      '6 mm',
    );
    await look('nozzles', nozzles.first());
    await button(page, 'Show all 7 nozzles').click();
    await expect(nozzles).toHaveCount(7);
    await expect(seen(page, 'point-flow').nth(5)).toHaveAccessibleName('Point 6: 26.48 L/min');
    await look('point-flows', page.getByText('Flow to set at each point'));

    await button(page, 'Save').click();
    await shows(page, /A 2000 mm probe cannot reach 8 of the 20.*It takes 2478 mm/);
    await expect(status(page)).toContainText('Compliant');
    await look('result');
    await expect(positions(page).and(page.getByLabel('Out of reach'))).toHaveCount(8);
    await expect(positions(page).nth(9)).toHaveAccessibleName(
      'Point: 10, Line: 1, Port: A, Depth: 2328 mm, Mark: 2478 mm, Set: 22.07 L/min, Out of reach',
    );
    await look('table', seen(page, 'positions'));
    const profile = page.getByRole('img', {name: /^Velocity profile/});
    await expect(profile).toHaveAccessibleName(
      'Velocity profile, 20 of 20 points read. Lowest 11.71 m/s at point 1. Highest 15.61 m/s at point 6.',
    );
    await look('profile', profile);

    await button(page, 'View positions').click();
    await expect(seen(page, 'flow-to-set')).toHaveText(
      'Flow to set 19.86 L/min at duct conditions',
    );
    await expect(diagram(page).getByText(/^[A-Z]$/)).toHaveText(['A', 'B']);
    await expect(page.getByText('Out of reach of')).toHaveCount(0);
    await button(page, 'Previous').click();
    await expect(seen(page, 'probe-mark')).toHaveText('Probe mark 2478 mm');
    const warning = page.getByText('Out of reach of the 2000 mm probe.');
    await expect(warning).toBeVisible();
    await look('positions');
    if (percent > 100) return;
    for (const part of [
      seen(page, 'probe-mark'),
      seen(page, 'flow-to-set'),
      diagram(page),
      warning,
    ])
      await expect(part).toBeInViewport({ratio: 1});
  });
}

test('from both sides it reaches all, and a part-read traverse is marked', async ({page}, info) => {
  const look = await prepare(page, info, 100);
  await enterStack(page, 9);
  await radio(page, 'Dry at 0');
  await step(page, 'Section').click();
  await page.getByRole('checkbox', {name: 'Ports on both sides'}).click();
  await button(page, 'Save').click();
  await expect(positions(page).nth(9)).toHaveText('101C72222–');
  await expect(page.getByText(/out of reach|cannot reach/i)).toHaveCount(0);
  await look('profile', page.getByRole('img', {name: /^Velocity profile, 9 of 20/}));
  await button(page, 'View positions').click();
  await expect(diagram(page).getByText(/^[A-Z]$/)).toHaveText(['A', 'B', 'C', 'D']);
  const place = await diagram(page).boundingBox();
  await diagram(page).getByText('6', {exact: true}).click();
  await shows(page, 'Point 6 of 20 · line 1 · port C');
  await expect(seen(page, 'probe-mark')).toHaveText('Probe mark 971 mm');
  await expect(seen(page, 'flow-to-set')).toHaveText(/^Flow to set, preliminary .* dry at 0 °C/);
  await look('positions');
  await button(page, 'Previous').click();
  await diagram(page).getByText('10', {exact: true}).click();
  await expect(seen(page, 'flow-to-set')).toHaveText('Flow to set No Δp at this point');
  expect(await diagram(page).boundingBox()).toEqual(place);
});

test('a rectangle’s seven columns fit side by side', async ({page}, info) => {
  const look = await prepare(page, info, 100);
  await addNozzles(page, '6');
  await button(page, 'New calculation').click();
  await page.getByLabel('Shape').selectOption('rectangular');
  const {Diameter: Depth, ...rest} = STACK;
  await fill(page, {Width: '2400', Depth, ...rest, ...GAS, 'Δp 1\\b': '100'});
  await add(page, 'Add a pitot', {Name: 'S1', Coefficient: '0,84'});
  await radio(page, 'At duct');
  await button(page, 'Save').click();
  await expect(positions(page).first()).toHaveText('11A30024039022.07');
  await look('table', seen(page, 'positions'));
  const heights = await positions(page).evaluateAll(rows => rows.map(row => row.offsetHeight));
  expect(Math.max(...heights)).toBeLessThan(40);
  await button(page, 'View positions').click();
  await look('positions');
});
