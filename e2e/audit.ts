import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** Text that runs off the side of the screen, or is cut off by its box. */
function clippedText() {
  return [...document.querySelectorAll('[dir=auto]:not(input), h1, h2')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      const cutShort =
        getComputedStyle(element).overflowX !== 'visible' &&
        element.scrollWidth > element.clientWidth + 1;
      return left < -1 || right > innerWidth + 1 || cutShort;
    })
    .map(element => element.textContent);
}

/** Expects no serious axe finding and no clipped text on the screen called `name`. */
export async function audit(page, name) {
  const {violations} = await new AxeBuilder({page})
    .options({preload: false})
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(clippedText), name).toEqual([]);
}

export async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {fontSizes: {standard: (16 * percent) / 100}});
  await page.reload();
}
