import {startServices} from '..';
import {newDraft} from '../editor/draft';
import {exampleCalculation, setUpRun} from '../runs/testing/runs';
import {stamp} from '../storage/stamps';
import {memoryDevice} from '../testing/device';
import {takeUpdate} from './update';

async function launch(values = {}) {
  const browser = {
    askToPersist: jest.fn(),
    hasOtherTabs: jest.fn(async () => false),
    startUpdate: jest.fn(),
  };
  const device = memoryDevice({values, browser});
  const services = await startServices(device, jest.fn());
  return {...services, browser, update: () => takeUpdate(browser, services)};
}

test('persistence is asked for once there is work, and once per launch', async () => {
  const {browser, database, device} = await launch();
  expect(browser.askToPersist).not.toHaveBeenCalled();
  await database.calculations.save([exampleCalculation()]);
  await database.nozzles.save({...stamp(), label: '7 mm', diameterMm: 7});
  expect(browser.askToPersist).toHaveBeenCalledTimes(1);
  expect((await launch(device.values)).browser.askToPersist).toHaveBeenCalledTimes(1);
});

describe('an update', () => {
  test('starts only after the draft that is being written is stored', async () => {
    const {browser, device, editorKeeper, update} = await launch();
    const draft = {...newDraft(stamp()), name: 'Kiln'};
    browser.startUpdate.mockImplementation(() => expect(device.values.editor).toContain('Kiln'));
    editorKeeper.keep(draft, draft);
    expect(await update()).toBeUndefined();
    expect(browser.startUpdate).toHaveBeenCalledTimes(1);
  });

  test('waits while a draft is only in memory', async () => {
    const {browser, device, editorKeeper, update} = await launch();
    device.store.setItem = device.store.setMany = () => Promise.reject(new Error('Full.'));
    const draft = newDraft(stamp());
    await editorKeeper.keep(draft, draft);
    expect(await update()).toBe('unstored');
    expect(browser.startUpdate).not.toHaveBeenCalled();
  });

  test('waits while a run counts down', async () => {
    const {browser, runKeepers, update} = await launch();
    const keeper = runKeepers.begin(setUpRun());
    keeper.edit({type: 'startTimer', position: 0, atMs: Date.now()});
    const whileCounting = await update();
    keeper.edit({type: 'pauseTimer', atMs: Date.now()});
    expect(whileCounting).toBe('countdown');
    expect(browser.startUpdate).not.toHaveBeenCalled();
    expect(await update()).toBeUndefined();
  });

  test('waits for a download', async () => {
    const {browser, downloads, update} = await launch();
    downloads.state.setState({report: {state: 'downloading', highSpeed: false}});
    expect(await update()).toBe('download');
    expect(browser.startUpdate).not.toHaveBeenCalled();
  });
});
