import {SimulatedInstrument} from '../../../simulator/instrument';
import {paired, pass} from '../testing/standIn';
import {PAUSE, planCommand, SET_CLOCK, START, STOP} from './commands';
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
  await connection.send(planCommand(5.5, POINTS));
  await connection.send(START);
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
  await expect(connection.send(START)).rejects.toThrow('serial SIM-1002');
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

test('a refusal is not retried, and leaves the link up', async () => {
  const {connection, state, dials} = await paired();
  await expect(connection.send(PAUSE)).rejects.toThrow('Not sampling.');
  await pass(8000);
  expect([state().phase, dials.length]).toEqual(['connected', 1]);
});

/** Loses the first call of a method, before or after the instrument has acted on it. */
async function losing(method, acted) {
  const calls = [];
  const lose =
    client =>
    async (...args) => {
      calls.push(args);
      if (acted || calls.length > 1) await client[method](...args);
      if (calls.length === 1) throw new LinkError('Lost.');
    };
  return {calls, ...(await paired({wrap: client => ({...client, [method]: lose(client)})}))};
}

describe.each([
  ['start', START, false],
  ['pause', PAUSE, true],
  ['stop', STOP, true],
  ['setClock', SET_CLOCK, false],
  ['sendPlan', planCommand(6, POINTS), false],
])('%s', (method, command, running) => {
  test.each([
    ['is not sent again if only its reply was lost', true, 1],
    ['is sent again if it never arrived', false, 2],
  ])('%s', async (_, acted, times) => {
    const {connection, standIn, calls, state} = await losing(method, acted);
    if (running) standIn.instrument.start();
    const sent = connection.send(command);
    await pass(500);
    expect(state().requestRetry).toBe(1);
    await pass(500);
    await sent;
    expect(calls).toHaveLength(times);
  });
});

test.each([
  ['a start whose run has already ended', true, () => undefined, instrument => instrument.stop()],
  [
    'a resume whose run was stopped meanwhile',
    false,
    instrument => (instrument.start(), instrument.pause()),
    instrument => instrument.stop(),
  ],
])('%s begins no second run', async (_, acted, before, meanwhile) => {
  const {connection, standIn} = await losing('start', acted);
  before(standIn.instrument);
  const sent = connection.send(START);
  await pass(500);
  meanwhile(standIn.instrument);
  await pass(500);
  await sent;
  expect(standIn.instrument.status).toMatchObject({state: 'idle', run: 1});
});

test('a stop that was lost does not end the next run', async () => {
  const {connection, standIn} = await losing('stop', true);
  standIn.instrument.start();
  const sent = connection.send(STOP);
  await pass(500);
  standIn.instrument.start();
  await pass(500);
  await sent;
  expect(standIn.instrument.status).toMatchObject({state: 'sampling', run: 2});
});
