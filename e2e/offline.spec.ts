import {once} from 'node:events';
import {cpSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join, relative} from 'node:path';
import {expect} from '@playwright/test';
import sirv from 'sirv';
import {addInstrument, button, DUCT, enter, field, row, shows, tab, test as base} from './app';
import {spaceOutClicks} from './locators';

const FOLDER = 'tools/isokinetic';

const test = base.extend({
  /** A copy of the build, served from a sub-path. */
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, run, info) => {
    const root = info.outputPath('site');
    const folder = join(root, FOLDER);
    cpSync('dist/app', folder, {recursive: true});
    const server = createServer(sirv(root, {dev: true})).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const edit = (name, from, to) =>
      writeFileSync(join(folder, name), readFileSync(join(folder, name), 'utf8').replace(from, to));
    const stop = () => server.close().closeAllConnections();
    await run({
      url: `http://127.0.0.1:${server.address().port}/${FOLDER}/`,
      files: readdirSync(folder, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile() && entry.name !== 'sw.js')
        .map(entry => relative(folder, join(entry.parentPath, entry.name))),
      publishNewVersion() {
        edit('index.html', '<html', '<html data-version="new"');
        edit('sw.js', /(index\.html",\s*"?revision"?:\s*")/, '$1new');
      },
      stop,
    });
    stop();
  },
  page: async ({context, site}, run) => {
    const page = await context.newPage();
    await page.goto(site.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await run(page);
  },
});
test.use({serviceWorkers: 'allow'});

const version = page => page.locator('html');
const returnToApp = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
const updateIsWaiting = page =>
  expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);

test('after one visit the app opens, and has every file, with its server stopped', async ({
  page,
  site,
}) => {
  site.stop();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  const fetchAll = files => Promise.all(files.map(async file => [file, (await fetch(file)).ok]));
  expect(await page.evaluate(fetchAll, site.files)).toEqual(site.files.map(file => [file, true]));
  await page.goto(`${site.url}?from=mail`);
  await enter(page, {...DUCT, Name: 'Kiln'});
  await button(page, 'Save').click();
  await button(page, 'View positions').waitFor();
  await page.reload();
  await expect(row(page, 'Kiln')).toBeVisible();
  await button(page, 'Settings').click();
  await shows(page, 'Works offline');
  await shows(page, /^Your work is (not )?protected$/);
  await button(page, 'Help').click();
  await shows(page, 'In a round duct of 800 mm, 5 Dh is 4000 mm.');
});

test('a new version leaves an open draft and a second tab alone, and starts when asked', async ({
  page,
  context,
  site,
}) => {
  const other = await context.newPage();
  await other.goto(site.url);
  await button(other, 'New calculation').waitFor();
  await enter(page, {...DUCT, Name: 'Kiln'});
  site.publishNewVersion();
  await returnToApp(page);
  await shows(other, 'A new version is ready');
  await button(other, 'Update now').click();
  await shows(other, 'The app is open in another tab');
  await field(page, 'Diameter').fill('900');
  await expect(version(page)).not.toHaveAttribute('data-version');
  await other.close();
  await button(page, 'Back').click();
  await button(page, 'Keep as a draft').click();
  site.stop();
  await button(page, 'Update now').click();
  await expect(version(page)).toHaveAttribute('data-version', 'new');
  await button(page, 'Continue Kiln').waitFor();
  await expect(button(page, 'Update now')).toHaveCount(0);
  await button(page, 'Continue Kiln').click();
  await expect(field(page, 'Diameter')).toHaveValue('900');
});

test('a version that was not taken starts once the app has been closed, with the open draft', async ({
  page,
  context,
  site,
}) => {
  await enter(page, {...DUCT, Name: 'Kiln'});
  site.publishNewVersion();
  await returnToApp(page);
  await updateIsWaiting(page);
  await page.close();
  const next = await context.newPage();
  // The browser takes a moment to notice that the old version's last page has gone.
  await expect(async () => {
    await next.goto('about:blank');
    await next.goto(site.url);
    expect(await version(next).getAttribute('data-version')).toBe('new');
  }).toPass();
  await expect(field(next, 'Name')).toHaveValue('Kiln');
});

test('the service worker answers no request to an instrument', async ({page, served}) => {
  const fromWorker = [];
  page.on('response', response => {
    if (response.url().startsWith(served.simulator)) fromWorker.push(response.fromServiceWorker());
  });
  await addInstrument(page, served.host);
  expect(new Set(fromWorker)).toEqual(new Set([false]));
});

test('on HTTPS, Add instrument says why instruments cannot be reached', async ({browser, site}) => {
  const context = await browser.newContext({serviceWorkers: 'block'});
  await spaceOutClicks(context);
  const secureUrl = site.url.replace('http:', 'https:');
  await context.route(`${secureUrl}**`, async route =>
    route.fulfill({
      response: await route.fetch({url: route.request().url().replace(secureUrl, site.url)}),
    }),
  );
  const page = await context.newPage();
  await page.goto(secureUrl);
  await tab(page, 'Instruments');
  await button(page, 'Add instrument').click();
  await shows(page, 'This page came over HTTPS');
  await context.close();
});

test('Chromium finds nothing in the way of installing', async ({
  playwright,
  launchOptions,
  site,
}, info) => {
  // The other tests' windows are private, and nothing installs from those.
  const profile = info.outputPath('profile');
  const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const errors = async () =>
    (await devtools.send('Page.getInstallabilityErrors')).installabilityErrors;
  await page.goto(`${site.url}icon-192.png`);
  expect(await errors()).not.toEqual([]);
  await page.goto(site.url);
  expect(await errors()).toEqual([]);
  await context.close();
});
