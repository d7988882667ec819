import fc from 'fast-check';
import {paired, pass} from '../testing/standIn';
import {planCommand, readClockAheadMs, runCommand, SET_CLOCK} from './commands';
import {ClockUnchanged, Expired, LinkError, Refusal} from './errors';

beforeEach(() => jest.useFakeTimers({now: 1e12}));
afterEach(() => jest.clearAllTimers());

const POINTS = [1, 2].map(index => ({line: 1, index, depthMm: 100 * index}));
const SEVEN_MINUTES_MS = 420_000;

async function ready(wrap?) {
  const made = await paired({wrap});
  const {commands} = made.connection;
  return {...made, commands, unit: made.standIn.instrument, open: () => commands.state.getState()};
}

/** Loses the first call of a method, before or after the instrument has acted on it. There is no live news meanwhile. */
async function losing(method, acted) {
  const calls = [];
  const made = await ready(client => ({
    ...client,
    watchStatus: heard => client.watchStatus(status => calls.length === 0 && heard(status)),
    async [method](...args) {
      calls.push(args);
      if (acted || calls.length > 1) await client[method](...args);
      if (calls.length === 1) throw new LinkError('Lost.');
    },
  }));
  return {...made, calls};
}

describe.each([
  ['start', runCommand('start', 0), false],
  ['pause', runCommand('pause', 1), true],
  ['stop', runCommand('stop', 1), true],
  ['setClock', SET_CLOCK, false],
  ['sendPlan', planCommand(6, POINTS), false],
])('%s', (method, command, running) => {
  async function afterOneLoss(acted) {
    const made = await losing(method, acted);
    if (running) made.unit.start();
    const sent = made.commands.send(command);
    await pass(500);
    expect(made.open()[command.subject]).toMatchObject({phase: 'pending', retry: 1});
    return {...made, sent};
  }

  test.each([
    ['is not sent again if only its reply was lost', true, 1],
    ['is sent again if it never arrived', false, 2],
  ])('%s', async (_, acted, times) => {
    const {sent, calls, open} = await afterOneLoss(acted);
    await pass(500);
    expect([await sent, calls.length, open()]).toEqual([true, times, {}]);
  });

  test.each([
    ['it is cancelled', ({commands}) => commands.cancel(command.subject)],
    ['its instrument is removed', ({fleet, instrument}) => fleet.remove(instrument.id)],
  ])('ends when %s', async (_, end) => {
    const made = await afterOneLoss(false);
    await end(made);
    await pass(8000);
    expect([await made.sent, made.calls.length, made.open()]).toEqual([false, 1, {}]);
  });

  test('is not sent when the phone wakes a minute later', async () => {
    const {sent, calls, open} = await afterOneLoss(false);
    jest.setSystemTime(Date.now() + 59_000);
    await pass(500);
    expect([await sent, calls.length]).toEqual([false, 1]);
    expect(open()[command.subject].error).toBeInstanceOf(Expired);
  });
});

test('a command that hangs ends after a minute', async () => {
  const {commands, open} = await ready(client => ({
    ...client,
    start: () => new Promise(jest.fn()),
  }));
  commands.send(runCommand('start', 0));
  await pass(59_999);
  expect(open().run.phase).toBe('pending');
  await pass(1);
  expect(open().run.error).toBeInstanceOf(Expired);
});

test('the plan that was sent last is the one kept, whenever the link comes back', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(6999), fc.nat(8000), async (downMs, waitMs) => {
      const {commands, standIn, unit} = await ready();
      standIn.down = true;
      commands.send(planCommand(5, POINTS));
      await pass(downMs);
      standIn.down = false;
      await pass(waitMs);
      await commands.send(planCommand(8, POINTS));
      await pass(8000);
      jest.clearAllTimers();
      return unit.status.plan.nozzleMm === 8;
    }),
    {seed: 15259, numRuns: 30},
  );
});

test('Stop supersedes a pending Pause, and a plan does not supersede Stop', async () => {
  const {commands, standIn, unit} = await ready();
  unit.start();
  standIn.down = true;
  const sent = [runCommand('pause', 1), runCommand('stop', 1), planCommand(6, POINTS)].map(
    command => commands.send(command),
  );
  await pass(500);
  standIn.down = false;
  await pass(8000);
  expect([await sent[0], await sent[1], unit.status.state]).toEqual([false, true, 'idle']);
});

test.each([
  ['a start whose run has already ended', 'start', 0, true, () => undefined],
  [
    'a resume whose run was stopped meanwhile',
    'resume',
    1,
    false,
    unit => (unit.start(), unit.pause()),
  ],
])('%s begins no second run', async (_, action, run, acted, before) => {
  const {commands, unit} = await losing('start', acted);
  before(unit);
  commands.send(runCommand(action, run));
  await pass(500);
  unit.stop();
  await pass(8000);
  expect(unit.status).toMatchObject({state: 'idle', run: 1});
});

test('a Stop never ends a later run, even at its first attempt', async () => {
  const {commands, unit} = await ready();
  unit.start();
  unit.stop();
  unit.start();
  await commands.send(runCommand('stop', 1));
  expect(unit.status).toMatchObject({state: 'sampling', run: 2});
});

test('a failed Stop leaves the link up, and stays on show until its run ends', async () => {
  const {commands, standIn, unit, open, state, fleet} = await ready();
  unit.start();
  standIn.down = true;
  commands.send(runCommand('stop', 1));
  await pass(7000);
  unit.pause();
  await pass(120_000);
  expect(open().run.error).toBeInstanceOf(LinkError);
  expect([state().phase, fleet.hasFailedCommand.getState()]).toEqual(['connected', true]);
  unit.stop();
  expect([open(), fleet.hasFailedCommand.getState()]).toEqual([{}, false]);
});

test('a refusal is not retried, and goes when the state changes', async () => {
  const {commands, unit, open, dials} = await ready();
  unit.start();
  await commands.send(planCommand(6, POINTS));
  await pass(8000);
  expect(open().plan.error).toStrictEqual(new Refusal('Stop sampling before sending a plan.'));
  unit.stop();
  expect([open(), dials.length]).toEqual([{}, 1]);
});

test('the clock counts as set only if it reads back right', async () => {
  const {commands, open} = await ready(client => ({...client, setClock: async () => undefined}));
  expect(await commands.send(SET_CLOCK)).toBe(false);
  expect(open().clock.error).toBeInstanceOf(ClockUnchanged);
});

test.each([
  [-SEVEN_MINUTES_MS, -SEVEN_MINUTES_MS],
  [1500, 0],
  [10_000, 7000],
])(
  'a clock that reads %i ms after the question, in a reply of 3 s, is %i ms ahead',
  async (readsMs, aheadMs) => {
    const getClock = async () => (jest.setSystemTime(1e12 + 3000), new Date(1e12 + readsMs));
    expect(await readClockAheadMs({getClock})).toBe(aheadMs);
  },
);
