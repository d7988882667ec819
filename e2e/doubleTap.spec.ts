import {setTimeout as sleep} from 'node:timers/promises';
import {expect} from '@playwright/test';
import {
  add,
  addInstrument,
  button,
  DUCT,
  enter,
  field,
  fill,
  radio,
  row,
  seen,
  shows,
  tab,
  test,
  traverse,
} from './app';

test.use({hasTouch: true});

/**
 * Two touches on one spot, given in fractions of the target's size. They carry their times, so a
 * busy machine cannot stretch the gap.
 */
async function tapTwice(page, target, gapMs, across = 0.5, down = 0.5) {
  await target.click({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  const touchPoints = [{x: x + width * across, y: y + height * down}];
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [atMs, heldMs] of [
    [start, 60],
    [start + gapMs, 30],
  ]) {
    await sleep(Math.max(0, atMs - Date.now()));
    const timestamp = atMs / 1000;
    await devtools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints, timestamp});
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + heldMs / 1000,
    });
  }
  // What the second tap must not do gets time to happen.
  await sleep(400);
}

async function propose(page) {
  await enter(page, {...DUCT, Diameter: '1200', Points: '4'});
  await button(page, 'Correct automatically').click();
}

for (const gapMs of [100, 500]) {
  test.describe(`two taps ${gapMs} ms apart`, () => {
    for (const state of ['Idle', 'Sampling']) {
      test(`Connect and add leaves an instrument ${state}`, async ({page, served}) => {
        if (state === 'Sampling') {
          await addInstrument(page, served.host);
          await button(page, 'Start').click();
          await expect(seen(page, 'state')).toHaveText(state);
          await button(page, 'Remove instrument').click();
          await button(page, 'Remove').click();
        }
        await tab(page, 'Instruments');
        await button(page, 'Add instrument').click();
        await field(page, 'Address').fill(served.host);
        await tapTwice(page, button(page, 'Connect and add'), gapMs, state === 'Idle' ? 0.15 : 0.5);
        await expect(seen(page, 'state')).toHaveText(state);
      });
    }

    test('Save in Add a pitot does not save the calculation', async ({page}) => {
      await traverse(page);
      await button(page, 'Edit').click();
      await tab(page, 'Traverse');
      await button(page, 'Add a pitot').click();
      await fill(page, {Name: 'S2', Coefficient: '0.99'});
      await tapTwice(page, button(page, 'Save'), gapMs, 0.9);
      await button(page, 'Back').click();
      await button(page, 'Leave').click();
      await shows(page, '13.01 m/s');
    });

    test('each step of deleting a pitot in use takes a tap of its own', async ({page}) => {
      await traverse(page);
      await button(page, 'Back').click();
      await tab(page, 'Libraries');
      await radio(page, 'Pitots');
      await button(page, 'Delete S1').click();
      await tapTwice(page, button(page, 'Duplicate with values inline'), gapMs, 0.5, 0.95);
      await shows(page, '“S1” is in use');
      await tapTwice(page, button(page, 'Keep the values in these calculations'), gapMs, 0.5, 0.2);
      await tapTwice(page, button(page, 'Keep the values'), gapMs, 0.5, 0.2);
      await shows(page, 'Delete “S1”?');
      await button(page, 'Cancel').click();
      await tab(page, 'Calculate');
      await expect(row(page, 'Calculation')).toHaveCount(2);
    });

    test('Retry does not cancel its download', async ({page, served}) => {
      await addInstrument(page, served.host);
      await button(page, 'Reports').click();
      await expect(row(page, 'Morning run')).toBeVisible();
      await served.control('fault', {fault: 'slow'});
      await row(page, 'Morning run').click();
      await expect(seen(page, 'transfer')).toHaveText(/ of .* %/);
      await page.reload();
      await tab(page, 'Reports');
      await tapTwice(page, button(page, 'Retry'), gapMs, 0.5, 0.1);
      await expect(seen(page, 'transfer')).toHaveText(/ of .* %/);
    });

    test('Accept does not hit Undo', async ({page}) => {
      await propose(page);
      await tapTwice(page, button(page, 'Accept'), gapMs);
      await shows(page, 'Corrections applied');
    });

    test('No stays the answer to the outlet question', async ({page}) => {
      await enter(page, {Diameter: '1200', Upstream: '10000', Downstream: '3000'});
      await tapTwice(page, button(page, 'No'), gapMs);
      await expect(seen(page, 'status')).toHaveText(/^Compliant/);
    });

    test('an explanation unfolds and stays open', async ({page}) => {
      await enter(page, {...DUCT, Upstream: '1600'});
      await tapTwice(page, row(page, 'Why this matters'), gapMs);
      await expect(row(page, 'Why this matters')).toHaveAttribute('aria-expanded', 'true');
    });

    test('Save does not change the tab that comes under it', async ({page}) => {
      await tab(page, 'Libraries');
      await add(page, 'Add duct', {Name: 'Kiln', ...DUCT});
      await button(page, 'Add duct').click();
      await fill(page, {Name: 'Boiler', ...DUCT});
      await tapTwice(page, button(page, 'Save'), gapMs, 0.9);
      await expect(page.getByRole('tab', {selected: true})).toHaveText('Libraries');
      await expect(row(page, 'Boiler')).toHaveCount(1);
    });

    test('a one-off job whose button stays is done once', async ({page}) => {
      const files = [];
      page.on('download', file => files.push(file));
      await enter(page, {...DUCT, Upstream: '1600'});
      await tapTwice(page, row(page, 'Share'), gapMs);
      await expect.poll(() => files.length).toBe(1);
    });

    test('Next, Next steps twice', async ({page}) => {
      await traverse(page);
      await button(page, 'View positions').click();
      await tapTwice(page, button(page, 'Next'), gapMs);
      await shows(page, /Point 3\b/);
    });
  });
}

test('the keyboard and a screen reader are never dropped', async ({page}) => {
  await enter(page, {...DUCT, Upstream: '1600'});
  const fold = row(page, 'Why this matters');
  await fold.tap();
  for (const press of [() => fold.press('Enter'), () => fold.evaluate(node => node.click())]) {
    for (const open of ['false', 'true']) {
      await press();
      await expect(fold).toHaveAttribute('aria-expanded', open);
    }
  }
});
