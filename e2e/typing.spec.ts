import {expect} from '@playwright/test';
import {button, DUCT, enter, field, fill, row, shows, tab, test} from './app';

test('a stated unit is converted and echoed, and a likely wrong one is asked about', async ({
  page,
}, info) => {
  await enter(page, {
    Diameter: '1.2 m',
    Upstream: '800 cm',
    Downstream: '8000',
    'Port length': '0.15',
  });
  await shows(page, '= 1200 mm');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.screenshot({path: info.outputPath('port-length.png')});
  await button(page, 'Use 150 mm').click();
  await expect(field(page, 'Port length')).toHaveValue('150');
  await expect(button(page, 'Save')).toBeEnabled();
});

test('an answer lasts through a restart, and a saved value is not asked about again', async ({
  page,
}, info) => {
  await enter(page, {...DUCT, 'Distance to the outlet': '60', Static: '-15', Barometric: '760'});
  await shows(page, 'At the site, not at sea level');
  await page.screenshot({path: info.outputPath('questions.png')});
  for (const answer of ['−15 hPa', '760 hPa']) await button(page, `Use ${answer}`).click();
  await tab(page, 'Section');
  await button(page, 'Use 60 mm').click();
  await page.screenshot({path: info.outputPath('answered.png')});
  await page.reload();
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Distance to the outlet')).toHaveValue('60');
  await expect(button(page, 'Use 60 mm')).toHaveCount(0);
  await tab(page, 'Traverse');
  await expect(field(page, 'Static')).toHaveValue('-15');
  await shows(page, '= −1500 Pa');
  await expect(row(page, 'Use ')).toHaveCount(0);
  await field(page, 'Static').press('End');
  await page.keyboard.type('0');
  await expect(button(page, 'Use −150 Pa')).toBeVisible();
});

test('the library form asks about an outlet inside the straight run', async ({page}, info) => {
  await tab(page, 'Libraries');
  await button(page, 'Add duct').click();
  await fill(page, {Name: 'Kiln', ...DUCT, Diameter: '80 cm', 'Distance to the outlet': '60'});
  await shows(page, 'is nearer than the downstream');
  await page.screenshot({path: info.outputPath('outlet.png')});
  await row(page, 'Use 60.000 mm').click();
  await expect(field(page, 'Distance to the outlet')).toHaveValue('60000');
});

test('pasted cells never join into one number', async ({page, context}) => {
  await context.grantPermissions(['clipboard-write']);
  await tab(page, 'Libraries');
  await button(page, 'Add duct').click();
  for (const cells of ['1\t105', '1\r\n105\r\n']) {
    await field(page, 'Diameter').fill('');
    await page.evaluate(text => navigator.clipboard.writeText(text), cells);
    await page.keyboard.press('ControlOrMeta+V');
    await shows(page, 'several values');
  }
  await field(page, 'Diameter').fill('');
  await field(page, 'Diameter').fill('1\n105');
  await shows(page, 'several values');
});
