import {expect} from '@playwright/test';
import {button, enter, fill, shows, status, test} from './app';

test('acceptance 7: a tapped point shows the depth in the table', async ({page}, info) => {
  await enter(page, {Diameter: '1200', Upstream: '8000', Downstream: '8000', Points: '4'});
  await button(page, 'Correct automatically').click();
  await button(page, 'Accept').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('table-row').nth(2)).toHaveText('31A900');
  await button(page, 'View positions').click();
  const numbers = page.getByTestId('probe-diagram').getByText(/^\d+$/);
  await expect(numbers).toHaveCount(8);
  await numbers.nth(2).click();
  await expect(page.getByTestId('depth')).toHaveText('Depth 900 mm');
  await page.screenshot({path: info.outputPath('diagram.png')});
});

test('20 points are all numbered, with the outer ones held clear of the wall', async ({
  page,
}, info) => {
  await enter(page, {Diameter: '2500', Upstream: '20000', Downstream: '20000'});
  await button(page, 'Save').click();
  await button(page, 'View positions').click();
  await expect(page.getByTestId('probe-diagram').getByText(/^\d+$/)).toHaveCount(20);
  await button(page, 'Previous').click();
  await expect(page.getByTestId('depth')).toHaveText('Depth 2425 mm');
  await page.screenshot({path: info.outputPath('twenty.png')});
});

const STRAIGHT = {Upstream: '60000', Downstream: '60000'};
const diagram = page => page.getByTestId('probe-diagram');
const number = (page, text) => diagram(page).getByText(text, {exact: true});

async function viewPositions(page, {Width, Depth, Lines, ...values}: Record<string, string>) {
  await enter(page, STRAIGHT);
  if (Width) {
    await page.getByLabel('Shape').selectOption('rectangular');
    await fill(page, {Width, Depth, ...(Lines && {Lines})});
  }
  await fill(page, values);
  await button(page, 'Save').click();
  await button(page, 'View positions').click();
}

test.describe('on a small phone', () => {
  test.use({viewport: {width: 360, height: 640}});

  test('the mark is the biggest figure, in view with the diagram, a warning and the status', async ({
    page,
  }, info) => {
    await viewPositions(page, {Diameter: '580', Points: '8', 'Port length': '150'});
    const mark = page.getByTestId('probe-mark');
    const warning = page.getByRole('alert');
    await expect(mark).toHaveText('Probe mark 189 mm');
    await expect(mark.getByText('189')).toHaveCSS('font-size', '44px');
    await expect(page.getByTestId('depth')).toHaveText('Depth 39 mm');
    await expect(warning).toHaveText('Too near: 39 mm from the port wall, needs 50 mm.');
    await expect(status(page)).toHaveText('Draft');
    for (const part of [mark, diagram(page), warning, status(page), button(page, 'Next')]) {
      await expect(part).toBeInViewport({ratio: 1});
    }
    await page.screenshot({path: info.outputPath('near-wall.png')});

    const before = await diagram(page).boundingBox();
    await button(page, 'Next').dblclick();
    await expect(mark).toHaveText('Probe mark 585 mm');
    await expect(warning).toHaveCount(0);
    expect(await diagram(page).boundingBox()).toEqual(before);
  });

  test('points that share a spot say so, and each has its number', async ({page}, info) => {
    await enter(page, {...STRAIGHT, Diameter: '400', Points: '20'});
    await button(page, 'Correct automatically').click();
    await button(page, 'Accept').click();
    await button(page, 'Save').click();
    await button(page, 'View positions').click();
    await expect(diagram(page).getByText(/^\d+$/)).toHaveCount(20);
    await number(page, '12').click();
    await shows(page, 'Point 12 of 20 · line 2');
    await shows(page, 'Points 11 and 12 share this spot. Sample each for its full time.');
    await page.screenshot({path: info.outputPath('shared.png')});
  });

  for (const [name, values, last] of [
    ['5000 × 300', {Width: '5000', Depth: '300'}, '75'],
    ['30 × 30 points', {Width: '3000', Depth: '3000', Lines: '30', Points: '30'}, '900'],
    ['48 points on a circle', {Diameter: '3000', Points: '48'}, '48'],
  ] as const) {
    test(`the numbers of ${name} stay apart in the real font`, async ({page}, info) => {
      await viewPositions(page, values);
      await button(page, 'Previous').click();
      await expect(number(page, last)).toBeInViewport({ratio: 1});
      const boxes = await diagram(page)
        .locator('text')
        .evaluateAll(texts => texts.map(text => text.getBoundingClientRect().toJSON()));
      const touching = boxes.filter((a, i) =>
        boxes.slice(0, i).some(b => Math.abs(a.y - b.y) < 12 && a.x < b.right && b.x < a.right),
      );
      expect(boxes.length).toBeGreaterThan(15);
      expect(touching).toEqual([]);
      await page.screenshot({path: info.outputPath('dense.png')});
    });
  }
});
