import {v4 as uuid} from 'uuid';
import type {ProbePoint} from '../sampling';
import type {InstrumentClient} from './client';
import type {InstrumentStatus, State} from './values';

/** A clock this near to the phone's has been set. */
const CLOCK_SET_MS = 2000;

export type Command = {
  send(client: InstrumentClient): Promise<void>;
  /** Asked before it is sent again, since only the reply may have been lost. `before` is what the user saw. */
  isStillNeeded(client: InstrumentClient, before: InstrumentStatus): Promise<boolean>;
};

export type RunCommand = Command & {
  /** The states that it can be given in. */ from: readonly State[];
};

function runCommand(
  send: Command['send'],
  from: readonly State[],
  applies: (now: State, before: State) => boolean = now => from.includes(now),
): RunCommand {
  return {
    send,
    from,
    async isStillNeeded(client, before) {
      const now = await client.getStatus();
      return now.run === before.run && applies(now.state, before.state);
    },
  };
}

// Resuming a run that has since been stopped would start a new one.
export const START = runCommand(
  client => client.start(),
  ['idle', 'paused'],
  (now, before) => now === before,
);
export const PAUSE = runCommand(client => client.pause(), ['sampling']);
export const STOP = runCommand(client => client.stop(), ['sampling', 'paused', 'error']);

export const SET_CLOCK: Command = {
  send: client => client.setClock(new Date()),
  isStillNeeded: async client =>
    Math.abs((await client.getClock()).getTime() - Date.now()) > CLOCK_SET_MS,
};

export function planCommand(nozzleMm: number, points: ProbePoint[]): Command {
  const id = uuid();
  return {
    send: client => client.sendPlan(nozzleMm, points, id),
    isStillNeeded: async client => (await client.getStatus()).plan?.id !== id,
  };
}
