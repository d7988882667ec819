import {expect} from '@playwright/test';
import {add, button, DUCT, enter, field, fill, row, seen, shared, shows, tab, test} from './app';
import {audit, setTextSize} from './audit';

test.use({viewport: {width: 360, height: 640}});

// 100 Pa gives 13.01 m/s in this gas.
const GAS = {'Gas temp': '150', Static: '0', Barometric: '1013', Moisture: '0'};

async function enterGas(page, duct = DUCT) {
  await enter(page, {...duct, ...GAS});
  await add(page, 'Add a pitot', {Name: 'S1', Coefficient: '0,84'});
}

async function paste(page, name, text) {
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(each => navigator.clipboard.writeText(each), text);
  await field(page, name).press('ControlOrMeta+V');
}

const topOf = async control => (await control.boundingBox()).y;

for (const percent of [100, 200]) {
  test(`a row shows its velocity, its question and a paste, at ${percent} % text`, async ({
    page,
  }, info) => {
    test.setTimeout(120_000);
    await setTextSize(page, percent);
    const look = async (name, target?) => {
      await target?.evaluate(element => element.scrollIntoView({block: 'start'}));
      await page.screenshot({path: info.outputPath(`${name}.png`)});
      await audit(page, name);
    };
    await enterGas(page, {...DUCT, 'Port length': '150'});
    await fill(page, {'O₂': '10', 'CO₂': '18'});
    await expect(field(page, 'Molar')).toHaveValue('31.28');
    await look('gas', page.getByText('Static pressure'));
    await fill(page, {'CO₂': ''});
    await expect(field(page, 'Molar')).toHaveValue('28.96');
    await shows(page, 'Air assumed');

    await field(page, 'Δp 1,').focus();
    const top = await topOf(field(page, 'Δp 1,'));
    await page.keyboard.type('100');
    expect(await topOf(field(page, 'Δp 1,'))).toBe(top);
    for (const reading of ['144', '2200']) {
      await page.keyboard.press('Enter');
      await page.keyboard.type(reading);
    }
    await fill(page, {'Temperature 1,': '200'});
    await expect(seen(page, 'point-velocity')).toHaveText([/^13.8/, /^15.6/, /^61.0/, /^–/]);
    await expect(field(page, 'Temperature 2,')).toHaveAttribute('placeholder', '150');
    await look('rows', page.getByText('Flow readings'));
    await button(page, 'Use 2200 Pa').click();
    await look('profile', page.getByRole('img', {name: /^Velocity profile, 3 of 4/}));

    await button(page, 'Paste readings').click();
    await field(page, 'Paste readings').fill('150\t81\n151\t90\n152\t95');
    await expect(button(page, 'Fill')).toBeDisabled();
    await look('question');
    await row(page, 'Column 2').click();
    await row(page, 'Column 1').click();
    await shows(page, 'Fills 3 points, and replaces 4 readings.');
    await look('preview');
    await button(page, 'Fill').click();
    await expect(field(page, 'Δp 3,')).toHaveValue('95');
  });
}

test('a paste into a reading changes nothing before Fill', async ({page}) => {
  await enter(page, {...DUCT, 'Δp 2,': '7'});
  for (const cells of ['105\r\n110,5\r\n', '105\t110,5']) {
    await paste(page, 'Δp 2,', cells);
    await expect(seen(page, 'paste-preview')).toContainText('7 → 105');
    await button(page, 'Cancel').click();
    await expect(field(page, 'Δp 2,')).toHaveValue('7');
  }
  await paste(page, 'Δp 3,', '105\n110\n115');
  await shows(page, 'Too many readings');
  await field(page, 'Paste readings').fill('105\n110');
  await button(page, 'Fill').click();
  await expect(field(page, 'Δp 4,')).toHaveValue('110');
});

test('a switched unit converts, is remembered, and leaves what is stored in Pa', async ({
  page,
}, info) => {
  await enterGas(page);
  await fill(page, {'Δp 1, Pa': '100'});
  const switchDeltaP = () => row(page, 'Unit of Δp').click();
  await switchDeltaP();
  await expect(field(page, 'Δp 1, mmH₂O')).toHaveValue('10.2');
  await expect(field(page, 'Δp 3, mmH₂O')).toHaveValue('');
  await fill(page, {'Δp 2,': '12,5'});
  await row(page, 'Unit of barometer').click();
  await expect(field(page, 'Barometric pressure, kPa')).toHaveValue('101.3');
  await row(page, 'Unit of static').click();
  await row(page, 'Unit of static').click();
  await fill(page, {Static: '-126.6'});
  await page.screenshot({path: info.outputPath('units.png')});

  await page.reload();
  await expect(field(page, 'Δp 2, mmH₂O')).toHaveValue('12,5');
  for (let tap = 0; tap < 3; tap += 1) await switchDeltaP();
  await expect(field(page, 'Δp 1, Pa')).toHaveValue('100');
  await expect(field(page, 'Δp 2, Pa')).toHaveValue('122.58');
  await switchDeltaP();
  await button(page, 'Save').click();
  expect((await shared(page, 'Plain text')).text).toContain('122.583');
  await button(page, 'Edit').click();
  await tab(page, 'Traverse');
  await expect(field(page, 'Δp 2, mmH₂O')).toHaveValue('12.5');
});
