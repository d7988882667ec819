import {expect} from '@playwright/test';
import {
  add,
  addNozzles,
  button,
  DUCT,
  enter,
  field,
  fill,
  pick,
  radio,
  row,
  seen,
  shows,
  tab,
  test,
} from './app';
import {audit, setTextSize} from './audit';

for (const percent of [100, 200]) {
  test(`a day’s job at ${percent} % text passes axe, fits, and contacts only its instrument`, async ({
    page,
    context,
    served,
  }, info) => {
    test.setTimeout(240_000);
    const contacted = new Set();
    context.on('request', request => contacted.add(new URL(request.url()).host));
    page.on('websocket', socket => contacted.add(new URL(socket.url()).host));
    await setTextSize(page, percent);
    let shots = 0;
    const look = async (name, target?) => {
      await target?.evaluate(element => element.scrollIntoView({block: 'start'}));
      await page.screenshot({
        path: info.outputPath(`${String(++shots).padStart(2, '0')}-${name}.png`),
      });
      await audit(page, name);
    };
    const press = async (...names) => {
      for (const name of names) await button(page, name).click();
    };
    const heading = name => page.getByText(name, {exact: true}).filter({visible: true}).first();

    await shows(page, 'No calculations yet');
    await look('empty');
    await press('Settings');
    await fill(page, {Operator: 'Day shift'});
    await look('settings');
    await press('Back');
    await addNozzles(page, '5', '5,5', '6');
    await tab(page, 'Libraries');
    await press('Add nozzle');
    await look('nozzle');
    await press('Back');
    await radio(page, 'Pitots');
    await press('Add pitot');
    await fill(page, {Name: 'S-type 1.5 m', Coefficient: '8,4'});
    await look('pitot');
    await fill(page, {Coefficient: '0,84'});
    await press('Save');
    await radio(page, 'Ducts');
    await press('Add duct');
    await fill(page, {
      ...DUCT,
      Name: 'Rotary kiln A, after the electrostatic precipitator',
      Diameter: '1.2',
    });
    await look('duct');
    await fill(page, {Diameter: '1200', 'Port length': '150'});
    await press('Save');
    await add(page, 'Add duct', {...DUCT, Name: 'Boiler 2'});
    await look('libraries');

    await tab(page, 'Calculate');
    await enter(page, {});
    await pick(page, 'Library duct', 'Rotary kiln A, after the electrostatic precipitator');
    await look('editor');
    await fill(page, {Client: 'Northern Cement', Date: '04/05/2026'});
    await look('details', heading('Date of measurement'));
    await press('Use 4 May 2026');
    await fill(page, {Points: '4'});
    await press('Correct automatically');
    await look('changes', heading('Proposed changes'));
    await press('Accept');
    await tab(page, 'Traverse');
    await field(page, 'Δp 1').focus();
    for (const reading of [92, 104, 110, 95, 90, 101, 108, 97]) {
      await page.keyboard.type(String(reading));
      await page.keyboard.press('Enter');
    }
    await look('readings', heading('Flow readings'));
    await pick(page, 'Pitot', 'S-type 1.5 m');
    await fill(page, {
      Name: 'Kiln A, dust',
      'Gas temp': '150',
      Static: '-1,2',
      Barometric: '1013',
      Moisture: '8',
      Target: '20',
    });
    await tab(page, 'Traverse');
    await look('gas', heading('Pitot and gas'));
    await radio(page, 'At duct conditions');
    await look('sizing', heading('Figures'));
    await press('Save');
    await expect(button(page, 'Share')).toBeVisible();
    await look('result');
    await look('table', heading('Probe positions'));
    await press('View positions');
    await look('positions');
    await press('Back', 'Share');
    await look('share');
    await press('Cancel', 'Back');

    await enter(page, {Name: 'Dryer outlet'});
    await pick(page, 'Shape', 'Rectangular');
    await fill(page, {Width: '1500', Depth: '1000', Upstream: '2400', Downstream: '6000'});
    await look('explanation', heading('EN 15259 check'));
    // The longest status stays on one line beside Save.
    expect((await seen(page, 'status').boundingBox()).height).toBeLessThan(percent * 0.3);
    await press('Save', 'View positions');
    await look('rectangle');
    await press('Back', 'Back');
    await look('calculations');
    expect([...contacted]).toEqual([new URL(served.app).host]);

    await tab(page, 'Instruments');
    await press('Add instrument');
    await fill(page, {Address: served.host});
    await look('add');
    await press('Connect and add', 'Set clock', 'Set to the phone’s time');
    await shows(page, 'The clock is set.');
    await look('clock');
    await press('Close', 'Send nozzle/plan');
    await look('plans');
    await row(page, 'Kiln A, dust').click();
    await look('send');
    await press('Send', 'Start');
    await expect(seen(page, 'state')).toHaveText('Sampling');
    await look('dashboard', heading('Isokinetic sampler, standard'));
    await served.control('fault', {fault: 'garbage'});
    await shows(page, 'Stale values');
    await look('lost');
    await served.control('fault', {fault: 'none'});
    // The retries last 7 s, so on a slow machine they have run out by now.
    const sampling = seen(page, 'state').filter({hasText: /^Sampling$/});
    await sampling.or(button(page, 'Reconnect')).waitFor();
    if (!(await sampling.isVisible())) await press('Reconnect');
    await expect(seen(page, 'state')).toHaveText('Sampling');
    await press('Reports');
    await row(page, 'Midday run').click();
    await shows(page, 'Downloaded');
    await served.control('fault', {fault: 'slow'});
    await row(page, 'Morning run').click();
    await expect(seen(page, 'transfer')).toHaveText(/^[1-9]/);
    await look('download');
    await press('Cancel');
    await served.control('fault', {fault: 'refuse'});
    await row(page, 'Morning run').click();
    await shows(page, 'Download failed');
    await served.control('fault', {fault: 'none'});
    await press('Back', 'Back');
    await look('instruments');
    await tab(page, 'Reports');
    await look('reports');
    await row(page, 'Midday run').click();
    await shows(page, 'Mean of the ratios');
    await look('report');
    await look('points', seen(page, 'table-row').nth(1));
    expect([...contacted]).toEqual([new URL(served.app).host, served.host]);
  });
}
