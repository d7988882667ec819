import {expect} from '@playwright/test';
import {add, button, DUCT, enter, field, row, shows, tab, test} from './app';

async function secondTab(page) {
  const other = await page.context().newPage();
  await other.goto(page.url());
  await button(other, 'New calculation').waitFor();
  return other;
}

async function save(page) {
  await button(page, 'Save').click();
  await button(page, 'View positions').waitFor();
}

test('a Save over a version that was not seen keeps both, and says so', async ({page}) => {
  await enter(page, {...DUCT, Name: 'Kiln'});
  await save(page);
  const other = await secondTab(page);
  await row(other, 'Kiln').click();
  for (const each of [page, other]) await button(each, 'Edit').click();
  await field(page, 'Diameter').fill('900');
  await save(page);
  await field(other, 'Name').fill('Dryer');
  await button(other, 'Save').click();
  await shows(other, '“Kiln” was changed after you opened it');
  await button(other, 'OK').click();
  await button(other, 'View positions').waitFor();
  await button(page, 'Back').click();
  await expect(row(page, 'Kiln')).toContainText('900 mm');
  await expect(row(page, 'Dryer')).toContainText('800 mm');
});

test('so does a library item’s', async ({page}) => {
  await tab(page, 'Libraries');
  await add(page, 'Add duct', {Name: 'Kiln', ...DUCT});
  const other = await secondTab(page);
  await tab(other, 'Libraries');
  for (const each of [page, other]) await row(each, 'Kiln').click();
  await field(page, 'Diameter').fill('900');
  await button(page, 'Save').click();
  await expect(row(page, 'Kiln')).toContainText('900 mm');
  await field(other, 'Name').fill('Dryer');
  await button(other, 'Save').click();
  await shows(other, 'Both versions are kept');
  await button(other, 'OK').click();
  await expect(row(other, 'Kiln')).toContainText('900 mm');
  await expect(row(page, 'Dryer')).toContainText('800 mm');
});

test('each tab has its own draft, and a closed tab’s is offered on Home', async ({page}) => {
  const other = await secondTab(page);
  await enter(other, {Name: 'Theirs'});
  await enter(page, {...DUCT, Name: 'Mine'});
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Mine');
  await save(page);
  await button(page, 'Back').click();
  await expect(page.getByText('Unsaved draft')).toHaveCount(0);
  await other.close();
  await button(page, 'Continue Theirs').click();
  await expect(field(page, 'Name')).toHaveValue('Theirs');
});

for (const hasWebLocks of [true, false]) {
  test(`simultaneous saves are all kept, ${hasWebLocks ? 'with' : 'without'} Web Locks`, async ({
    page,
    context,
  }) => {
    if (!hasWebLocks)
      await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
    await page.reload();
    const tabs = [page, await secondTab(page), await secondTab(page)];
    for (const [number, each] of tabs.entries())
      await enter(each, {...DUCT, Name: `Kiln ${number}`});
    // One message presses Save in all three, closer together than separate clicks could be.
    for (const each of tabs)
      await button(each, 'Save').evaluate(node => {
        new BroadcastChannel('save').onmessage = () => node.click();
      });
    await page.evaluate(() => new BroadcastChannel('save').postMessage(''));
    for (const each of tabs) await button(each, 'View positions').waitFor();
    await page.reload();
    await expect(row(page, 'Kiln')).toHaveCount(3);
  });
}

test('a calculation that another tab deletes says so', async ({page}) => {
  await enter(page, {...DUCT, Name: 'Kiln'});
  await save(page);
  const other = await secondTab(page);
  await row(other, 'Kiln').click();
  await button(other, 'Delete').click();
  await other.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await shows(page, 'This calculation has been deleted.');
});

test('a Save over a calculation that another tab deleted says so', async ({page}) => {
  await enter(page, {...DUCT, Name: 'Kiln'});
  await save(page);
  const other = await secondTab(page);
  await button(page, 'Edit').click();
  await field(page, 'Diameter').fill('900');
  await row(other, 'Kiln').click();
  await button(other, 'Delete').click();
  await other.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await shows(other, 'No calculations yet');
  await button(page, 'Save').click();
  await shows(page, 'has since been deleted');
  await button(page, 'OK').click();
  await button(page, 'View positions').waitFor();
  await expect(row(other, 'Kiln')).toContainText('900 mm');
});
