import {SimulatedInstrument} from '../../../simulator/instrument';
import {paired, pass} from '../testing/standIn';
import {planCommand, runCommand} from './commands';
import {LinkError} from './errors';

beforeEach(() => jest.useFakeTimers({now: 1e12}));
afterEach(() => jest.clearAllTimers());

const POINTS = [1, 2].map(index => ({line: 1, index, depthMm: 100 * index}));

function goDown(standIn) {
  standIn.down = true;
  standIn.drop();
}

test('time advances each second, and a run with a plan ends by itself with a report', async () => {
  const {connection, state, standIn} = await paired();
  await connection.commands.send(planCommand(5.5, POINTS));
  await connection.commands.send(runCommand('start', 0));
  await pass(3000);
  expect(state().status).toMatchObject({state: 'sampling', elapsedS: 3});
  await pass(7000);
  expect(state().status.state).toBe('idle');
  expect(standIn.instrument.report('3', false)).toMatchObject({
    nozzleMm: 5.5,
    plannedPoints: 2,
    points: [{durationS: 5}, {durationS: 5}],
  });
});

test('a lost link is retried after 1, 2 and 4 s, then is an error', async () => {
  const {standIn, state, dials} = await paired();
  goDown(standIn);
  const retries = [];
  for (const ms of [0, 1000, 2000]) retries.push((await pass(ms), state().retry));
  await pass(60_000);
  expect(retries).toEqual([1, 2, 3]);
  expect(dials.map(time => time - 1e12)).toEqual([1000, 3000, 7000]);
  expect(state()).toMatchObject({
    phase: 'error',
    error: expect.stringContaining('may still be sampling'),
  });
});

test('every loss gets all three retries', async () => {
  const {standIn, state} = await paired();
  for (let loss = 0; loss < 3; loss++) {
    goDown(standIn);
    await pass(6000);
    standIn.down = false;
    await pass(1000);
    expect(state()).toMatchObject({phase: 'connected', retry: undefined});
  }
});

test('the foreground reconnects a failed link, and leaves a live or removed one alone', async () => {
  const {standIn, state, device, dials, fleet, instrument} = await paired();
  device.returnToForeground();
  await pass(0);
  expect(dials).toEqual([]);
  goDown(standIn);
  await pass(8000);
  standIn.down = false;
  device.returnToForeground();
  await pass(0);
  expect(state().phase).toBe('connected');
  await fleet.remove(instrument.id);
  device.returnToForeground();
  await pass(8000);
  expect(state().phase).toBe('disconnected');
});

test('another serial at the address gets no command and no retry', async () => {
  const {standIn, state, connection, dials} = await paired();
  standIn.instrument = new SimulatedInstrument({model: 'isoEvo'});
  expect(await connection.commands.send(runCommand('start', 0))).toBe(false);
  expect(state().error).toMatch('serial SIM-1002');
  await pass(8000);
  expect([state().phase, dials.length, standIn.instrument.status.state]).toEqual([
    'error',
    1,
    'idle',
  ]);
});

test('adding the same serial again changes its address', async () => {
  const {fleet, database, instrument} = await paired();
  await fleet.add('127.0.0.1:81', {onRetry: jest.fn()});
  expect(database.instruments.items).toMatchObject([{id: instrument.id, host: '127.0.0.1:81'}]);
});

test('a listing that fails for good leaves the live link up', async () => {
  const listReports = jest.fn(() => Promise.reject(new LinkError('No answer came in time.')));
  const {connection, state} = await paired({wrap: client => ({...client, listReports})});
  const asked = connection.query(client => client.listReports()).catch(error => error);
  await pass(7000);
  expect(await asked).toBeInstanceOf(LinkError);
  expect(listReports).toHaveBeenCalledTimes(4);
  expect(state()).toMatchObject({phase: 'connected', queryRetry: undefined});
});

test('“last seen” is the minute of the last status, at one write a minute', async () => {
  const {standIn, database, device} = await paired();
  const writes = jest.spyOn(device.store, 'setItem');
  // The test starts at 01:46:40.
  await pass(600_000);
  goDown(standIn);
  await pass(600_000);
  expect(database.instruments.items[0].lastSeen).toMatch('2001-09-09T01:56:');
  expect(writes).toHaveBeenCalledTimes(10);
});
