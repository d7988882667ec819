import {startServices} from '..';
import {stamp} from '../storage/stamps';
import {memoryBrowser, memoryDevice} from '../testing/device';
import {failing, format1, idle, WRITES} from '../testing/storedData';
import {newDraft} from './draft';

const keeperOn = async device => (await startServices(device)).editorKeeper;
const leftNames = keeper => keeper.state.getState().left.map(({draft}) => draft.name);

function type(keeper, name) {
  const opened = keeper.open?.opened ?? newDraft(stamp());
  return keeper.keep({...opened, name}, opened);
}

test('each tab has its own draft, and a closed tab’s is offered in the other', async () => {
  const browser = memoryBrowser();
  const firstTab = browser.openTab();
  const first = await keeperOn(firstTab);
  await type(first, 'First');
  const second = await keeperOn(browser.openTab());
  expect(second.open).toBeUndefined();
  await type(second, 'Second');
  await second.forget();
  await idle();
  expect(leftNames(second)).toEqual([]);
  firstTab.close();
  await idle();
  expect(leftNames(second)).toEqual(['First']);
});

test('where claims cannot be told, a second tab takes up the draft, and neither writes over the other', async () => {
  const values = {};
  const first = await keeperOn(memoryDevice({values}));
  await type(first, 'Start');
  const second = await keeperOn(memoryDevice({values}));
  await type(second, 'Second');
  await type(first, 'First');
  const restarted = await keeperOn(memoryDevice({values}));
  expect([restarted.open.draft.name, leftNames(restarted)]).toEqual(['First', ['Second']]);
});

test('a restart reopens the editor, but only offers a draft that was left', async () => {
  const values = {};
  await type(await keeperOn(memoryDevice({values})), 'Kiln');
  const restarted = await keeperOn(memoryDevice({values}));
  expect(restarted.open.draft.name).toBe('Kiln');
  await restarted.leave();
  const again = await keeperOn(memoryDevice({values}));
  expect([again.open, leftNames(again)]).toEqual([undefined, ['Kiln']]);
  const [left] = again.state.getState().left;
  again.resume(left);
  again.resume(left);
  await again.forget();
  expect(JSON.parse(values.editor).items).toEqual([]);
});

test('a draft that cannot be stored waits in memory, and is stored once there is room', async () => {
  const device = memoryDevice(format1());
  const {editorKeeper, database} = await startServices(device);
  await editorKeeper.forget();
  const count = () => Object.keys(device.values).length;
  const full = count();
  failing(device.store, WRITES, () => count() >= full, 'Quota exceeded');
  await type(editorKeeper, 'Kiln');
  await editorKeeper.leave();
  expect(editorKeeper.state.getState().failure).toMatch('The storage is full');
  expect(leftNames(editorKeeper)).toEqual(['Kiln']);
  await database.calculations.remove(database.calculations.summaries[0].id);
  await idle();
  expect(editorKeeper.state.getState().failure).toBeUndefined();
  expect(leftNames(await keeperOn(memoryDevice({values: device.values})))).toEqual(['Kiln']);
});

describe('a reload while the store takes no write', () => {
  async function afterReload(lastAction) {
    const device = memoryDevice();
    const lastTexts = {};
    const acrossReload = (name, text) => void (lastTexts[name] = text);
    const keeper = await keeperOn({...device, tabs: {...device.tabs, acrossReload}});
    await type(keeper, 'Ki');
    failing(device.store, WRITES, () => true);
    await lastAction(keeper);
    const tabs = {...device.tabs, acrossReload: name => lastTexts[name]()};
    return keeperOn(memoryDevice({values: device.values, tabs}));
  }

  test('keeps the last keystrokes', async () => {
    const keeper = await afterReload(each => type(each, 'Kiln'));
    expect([keeper.open.draft.name, leftNames(keeper)]).toEqual(['Kiln', []]);
  });

  test('does not bring back a draft that was given up', async () => {
    const keeper = await afterReload(each => each.forget());
    expect([keeper.open, leftNames(keeper)]).toEqual([undefined, []]);
  });
});
