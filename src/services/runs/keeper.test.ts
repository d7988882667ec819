import {openDatabase} from '../database';
import {memoryBrowser, memoryDevice} from '../testing/device';
import {failing, idle, WRITES} from '../testing/storedData';
import {RunKeepers} from './keepers';
import {deleteRun, nextRunNumber} from './store';
import {exampleCalculation, exampleRun, setUpRun, SIGNATURE} from './testing/runs';

async function launch(device = memoryDevice()) {
  const database = await openDatabase(device);
  const stored = async id => (await database.runs.read(id)).record;
  return {device, database, stored, keepers: new RunKeepers(database, device)};
}

const deltaP = (position, text) => ({type: 'type', cell: {field: 'deltaPPa', position}, text});
const readingsOf = run => run.entries.points.map(row => row.deltaPPa);

test('a new run is stored by its first entry, and further typing writes only its own key', async () => {
  const {device, database, keepers} = await launch();
  const keeper = keepers.begin(setUpRun());
  await idle();
  expect(database.runs.summaries).toEqual([]);
  keeper.edit(deltaP(0, '8'));
  await idle();
  const before = {...device.values};
  keeper.edit(deltaP(0, '80'));
  await idle();
  const changed = Object.keys(before).filter(key => before[key] !== device.values[key]);
  expect(changed).toEqual([`runs.record.${keeper.id}`]);
});

test.each([0, 1, 2])(
  'when write %i fails, that is shown, and the next stores everything',
  async nth => {
    const {device, keepers, stored} = await launch();
    failing(device.store, WRITES, call => call === nth);
    const keeper = keepers.begin(setUpRun());
    const failures = [];
    for (const position of [0, 1, 2, 3]) {
      keeper.edit(deltaP(position, `8${position}`));
      await idle();
      failures.push(keepers.unstored.getState().length);
    }
    expect(failures).toEqual([0, 1, 2, 3].map(call => Number(call === nth)));
    expect(readingsOf(await stored(keeper.id))).toEqual(['80', '81', '82', '83']);
  },
);

test('a run is not shown as finished unless that was written', async () => {
  const {device, keepers} = await launch();
  const keeper = keepers.begin(setUpRun());
  failing(device.store, WRITES, () => true);
  await expect(keeper.conclude(SIGNATURE)).rejects.toThrow('disk');
  expect(keeper.state.getState().run.outcome).toBeUndefined();
});

describe('two tabs', () => {
  const twoTabs = () => {
    const {openTab} = memoryBrowser();
    return Promise.all([launch(openTab()), launch(openTab())]);
  };

  test('that type at once both end up with every entry', async () => {
    const tabs = await twoTabs();
    const run = setUpRun();
    await tabs[0].database.runs.save([run]);
    const both = tabs.map(({keepers}) => keepers.open(run.id));
    await idle();
    for (const position of [0, 1, 2, 3]) both[position % 2].edit(deltaP(position, `8${position}`));
    await idle();
    for (const keeper of both)
      expect(readingsOf(keeper.state.getState().run)).toEqual(['80', '81', '82', '83']);
  });

  test('that each start a run get different numbers', async () => {
    const calculation = exampleCalculation();
    const both = (await twoTabs()).map(({keepers}) => keepers.begin(setUpRun(calculation)));
    for (const keeper of both) keeper.edit(deltaP(0, '80'));
    await idle();
    expect(both.map(keeper => keeper.state.getState().run.number)).toEqual([1, 2]);
  });
});

test('a deleted run’s number is not given again, also after a restart', async () => {
  const {device, database} = await launch();
  const run = exampleRun({number: 3});
  await database.runs.save([run]);
  await deleteRun(database, run);
  const again = await launch(memoryDevice({values: device.values}));
  await again.database.runs.load();
  expect(nextRunNumber(again.database, run.calculationId)).toBe(4);
});

describe('a launch', () => {
  async function stored() {
    const {device, database} = await launch();
    const [finished, open] = [exampleRun(), setUpRun()];
    await database.runs.save([finished, open]);
    return {values: device.values, finished, open};
  }
  const idsOf = summaries => summaries.map(({id}) => id);

  test('knows the open runs without reading a page, and never passes them off as all', async () => {
    const {values, finished, open} = await stored();
    const device = memoryDevice({values});
    const getMany = jest.spyOn(device.store, 'getMany');
    const {runs} = await openDatabase(device);
    expect(getMany.mock.calls.flat(2)).not.toContain('runs.page.0');
    expect(idsOf(runs.state.getState().pinned)).toEqual([open.id]);
    expect(() => runs.summaries).toThrow('has not been loaded');
    await runs.save([exampleRun()]);
    expect(idsOf(runs.summaries).slice(1)).toEqual([open.id, finished.id]);
  });

  test('reads the pages if the copy of the open runs is damaged', async () => {
    const {values, open} = await stored();
    values.runs = values.runs.replace(open.id, 'other');
    const {runs} = await openDatabase(memoryDevice({values}));
    expect(idsOf(runs.state.getState().pinned)).toEqual([open.id]);
  });
});

test('an entry whose write a reload cuts off is stored after the reload', async () => {
  const device = memoryDevice();
  let lastText;
  const acrossReload = (_name, text) => void (lastText = text);
  const {keepers} = await launch({...device, tabs: {...device.tabs, acrossReload}});
  const keeper = keepers.begin(setUpRun());
  keeper.edit(deltaP(0, '8'));
  await idle();
  failing(device.store, WRITES, () => true);
  keeper.edit(deltaP(0, '80'));
  await idle();
  const tabs = {...device.tabs, acrossReload: () => lastText()};
  const {stored} = await launch(memoryDevice({values: device.values, tabs}));
  await idle();
  expect(readingsOf(await stored(keeper.id))[0]).toBe('80');
});
