import type {BrowserContext, Locator, Page} from '@playwright/test';

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', {name, exact: true});
export const row = (page: Page, name: string): Locator =>
  page.getByRole('button', {name: new RegExp(`^${name}`)});
export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', {name: new RegExp(`^${name}`)});

/**
 * A script clicks faster than any finger, so the app would drop some clicks as double taps. Instead
 * of waiting, this moves the time on each event a second further at every mouse click. Touches keep
 * their real distance in time. Call it before the page loads.
 */
export async function spaceOutClicks(target: BrowserContext | Page): Promise<void> {
  await target.addInitScript(() => {
    let aheadMs = 0;
    const redate = (event: Event): void => {
      Object.defineProperty(event, 'timeStamp', {value: event.timeStamp + aheadMs});
    };
    let afterMouse = false;
    addEventListener(
      'pointerdown',
      ({pointerType}) => {
        if (pointerType === 'mouse' || afterMouse) aheadMs += 1000;
        afterMouse = pointerType === 'mouse';
      },
      true,
    );
    for (const type of ['mousedown', 'mouseup', 'touchstart', 'touchend', 'click'])
      addEventListener(type, redate, true);
  });
}
