import {expect} from '@playwright/test';
import {storedTexts} from '../bench/seed';
import {exampleCalculation} from '../src/services/runs/testing/runs';
import {button, row} from './app';
import {putAllStored} from './storage';

/** A field by its whole label, since "Δp 1" also starts "Δp 10". */
export const entry = (page, label) =>
  page.getByRole('textbox', {name: new RegExp(`^${label}(,|$)`)});

export async function type(page, values) {
  for (const [label, text] of Object.entries(values)) await entry(page, label).fill(String(text));
}

export async function typeDown(page, first, texts) {
  await entry(page, first).click();
  for (const text of texts) {
    await page.keyboard.type(String(text));
    await page.keyboard.press('Enter');
  }
}

export async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

export async function openCalculation(page, calculation = exampleCalculation(), others = {}) {
  await expect(button(page, 'New calculation')).toBeVisible();
  await putAllStored(page, await storedTexts({calculations: [calculation], ...others}));
  await page.reload();
  await row(page, calculation.name).click();
}

export const SETUP = {
  'Nozzle diameter': 7,
  'Minutes per point': 8,
  'Meter factor Y': 0.99,
  'First meter reading': 1000,
  'Meter temperature': 20,
};

/** Goes as far as the first point of the worked example. */
export async function startRun(page, calculation?) {
  await openCalculation(page, calculation);
  await press(page, 'New run');
  await type(page, SETUP);
  await press(page, 'Start run');
}
