import {v4 as uuid} from 'uuid';
import type {InstrumentClient} from './client';
import {ClockUnchanged} from './errors';
import type {InstrumentStatus, SentPlan, State} from './messages';

/** A clock within this of the phone's counts as set. */
const CLOCK_TOLERANCE_MS = 2000;

export type RunAction = 'start' | 'resume' | 'pause' | 'stop';

/** What a command changes. A newer command with the same subject supersedes it. */
export type Subject = 'run' | 'plan' | 'clock';

export type Command = {
  action: RunAction | 'sendPlan' | 'setClock';
  subject: Subject;
  /** Checked before each attempt: the state may have changed, or an earlier attempt worked and lost its reply. */
  isNeeded(client: InstrumentClient, wasSent: boolean): Promise<boolean>;
  /** Whether a status shows that it has been carried out, or no longer applies. */
  isNeedlessAfter(status: InstrumentStatus): boolean;
  send(client: InstrumentClient): Promise<void>;
};

const RUN_ACTIONS: Record<RunAction, {call: 'start' | 'pause' | 'stop'; from: readonly State[]}> = {
  start: {call: 'start', from: ['idle']},
  resume: {call: 'start', from: ['paused']},
  pause: {call: 'pause', from: ['sampling']},
  stop: {call: 'stop', from: ['sampling', 'paused', 'error']},
};

export function appliesIn(action: RunAction, state: State): boolean {
  return RUN_ACTIONS[action].from.includes(state);
}

/** `run` is the run counter that the user saw. The command never acts on a later run. */
export function runCommand(action: RunAction, run: number): Command {
  const isNeedlessAfter = (now: InstrumentStatus): boolean =>
    now.run !== run || !appliesIn(action, now.state);
  return {
    action,
    subject: 'run',
    isNeedlessAfter,
    isNeeded: async client => !isNeedlessAfter(await client.getStatus()),
    send: client => client[RUN_ACTIONS[action].call](),
  };
}

/** `id` has to be new, since the status showing it is what confirms the command. */
export function planCommand(
  nozzleMm: number,
  points: SentPlan['points'],
  id: string = uuid(),
): Command {
  const isNeedlessAfter = (now: InstrumentStatus): boolean => now.plan?.id === id;
  return {
    action: 'sendPlan',
    subject: 'plan',
    isNeedlessAfter,
    isNeeded: async (client, wasSent) => !wasSent || !isNeedlessAfter(await client.getStatus()),
    send: client => client.sendPlan(nozzleMm, points, id),
  };
}

/** How far the instrument's clock is ahead of the phone's. The time that the reply took does not count. */
export async function readClockAheadMs(client: InstrumentClient): Promise<number> {
  const askedAt = Date.now();
  const time = (await client.getClock()).getTime();
  return time < askedAt ? time - askedAt : Math.max(0, time - Date.now());
}

export function isClockSet(aheadMs: number): boolean {
  return Math.abs(aheadMs) <= CLOCK_TOLERANCE_MS;
}

export const SET_CLOCK: Command = {
  action: 'setClock',
  subject: 'clock',
  isNeedlessAfter: () => false,
  isNeeded: async (client, wasSent) => !wasSent || !isClockSet(await readClockAheadMs(client)),
  async send(client) {
    await client.setClock(new Date());
    if (!isClockSet(await readClockAheadMs(client))) throw new ClockUnchanged();
  },
};
