import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {expect, test as base} from '@playwright/test';
import {button, field, row, spaceOutClicks} from './locators';

/** Starts a command that serves the app and a simulator, on free ports. */
export async function serve(command = 'dist/serve.mjs') {
  const env = {...process.env, PORT: '0', SIMULATOR_PORT: '0'};
  const child = spawn(process.execPath, [command], {env, stdio: ['ignore', 'pipe', 'inherit']});
  const [lines] = await once(child.stdout, 'data');
  const [app, simulator] = String(lines).match(/http:\S+/g);
  const control = async (name, form = {}) => {
    const response = await fetch(`${simulator}/control/${name}`, {
      method: 'POST',
      body: new URLSearchParams(form),
    });
    expect(response.status).toBe(200);
  };
  return {app, simulator, host: new URL(simulator).host, control, stop: () => child.kill()};
}

export const test = base.extend({
  context: async ({context}, run) => {
    await spaceOutClicks(context);
    await run(context);
  },
  // eslint-disable-next-line no-empty-pattern
  served: async ({}, run) => {
    const served = await serve();
    await run(served);
    served.stop();
  },
  page: async ({page, served}, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await page.goto(served.app);
    await run(page);
    expect(errors).toEqual([]);
  },
});

export {button, field, row};
export const seen = (page, id) => page.getByTestId(id).filter({visible: true});
export const status = page => seen(page, 'status');
export const tab = (page, name) => page.getByRole('tab', {name}).click();
export const step = (page, name) => page.getByRole('tab', {name: new RegExp(`^${name},`)});

const STEP_FIELDS = {
  Traverse:
    /^(Pitot|Add a pitot|Gas|Static|Baro|Molar|Moisture|O₂|CO₂|Temperature|Paste|Δp|Earlier|Largest|None|Seen)/,
  Nozzle: /^(Target|Meter|Nozzle$|Add a nozzle|At duct|Dry|Normal)/,
};

/** Gives `control`, which is called `name`. In the editor, it first opens the step that holds it. */
export async function reach(page, name, control = field(page, name)) {
  const holder = Object.keys(STEP_FIELDS).find(each => STEP_FIELDS[each].test(name)) ?? 'Section';
  await control.or(step(page, holder)).first().waitFor();
  if ((await control.count()) === 0 && (await step(page, holder).isVisible()))
    await step(page, holder).click();
  return control;
}

export async function radio(page, name) {
  await (await reach(page, name, page.getByRole('radio', {name}))).click();
}

export async function pick(page, name, label) {
  const picker = await reach(page, name, page.getByRole('combobox', {name, exact: true}));
  await picker.selectOption({label});
}

export const shows = (page, text, options?) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible(options);

export async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await (await reach(page, name)).fill(text);
}

export async function enter(page, values) {
  await button(page, 'New calculation').click();
  await fill(page, values);
}

export async function add(page, label, values) {
  await (await reach(page, label, button(page, label))).click();
  await field(page, Object.keys(values)[0]).waitFor();
  await fill(page, values);
  await button(page, 'Save').click();
}

export const DUCT = {Diameter: '800', Upstream: '8000', Downstream: '8000'};

/** Fills the editor with the worked example: 13.0 m/s, and an ideal nozzle of 5.7 mm at duct conditions. */
export async function enterTraverse(page, basis?) {
  await enter(page, {
    ...DUCT,
    'Gas temp': '150',
    Static: '0',
    Barometric: '1013',
    Moisture: '0',
    Target: '20',
  });
  for (const point of [1, 2, 3, 4]) await fill(page, {[`Δp ${point}`]: '100'});
  await add(page, 'Add a pitot', {Name: 'S1', Coefficient: '0,84'});
  if (basis) await radio(page, basis);
}

export async function traverse(page, basis?) {
  await enterTraverse(page, basis);
  await button(page, 'Save').click();
  await expect(button(page, 'Share')).toBeVisible();
}

export async function addNozzles(page, ...diameters) {
  await tab(page, 'Libraries');
  await radio(page, 'Nozzles');
  for (const Diameter of diameters) await add(page, 'Add nozzle', {Diameter});
  await tab(page, 'Calculate');
}

export async function addInstrument(page, host) {
  await tab(page, 'Instruments');
  await button(page, 'Add instrument').click();
  await field(page, 'Address').fill(host);
  await button(page, 'Connect and add').click();
  await expect(seen(page, 'connection')).toHaveText('Connected');
}

/** Shares in one form, and gives the file that the browser is handed. */
export async function shared(page, form) {
  await button(page, 'Share').click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, form).click()]);
  return {name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8')};
}
