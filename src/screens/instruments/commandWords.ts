import type {UnfinishedCommand} from '../../services/instruments/commander';
import type {Command} from '../../services/instruments/commands';
import {
  ClockUnchanged,
  Expired,
  LinkError,
  Refusal,
  WrongInstrument,
} from '../../services/instruments/errors';
import {describeRetry, RETRIES} from '../../services/instruments/retry';
import {messageOf} from '../../services/text/words';

const WORDS: Record<Command['action'], {name: string; pending: string}> = {
  start: {name: 'Start', pending: 'Starting…'},
  resume: {name: 'Resume', pending: 'Resuming…'},
  pause: {name: 'Pause', pending: 'Pausing…'},
  stop: {name: 'Stop', pending: 'Stopping…'},
  sendPlan: {name: 'The plan', pending: 'Sending…'},
  setClock: {name: 'Setting the clock', pending: 'Setting the clock…'},
};

/** In the past tense, so that it is still true once the link is back. */
function describeFailure(name: string, error: unknown): string {
  if (error instanceof Refusal) return `${name} was refused. ${error.message}`;
  if (error instanceof ClockUnchanged)
    return 'The clock is not set. The instrument accepted the time, but read back another.';
  // Not "failed": the instrument may have acted and only its reply was lost.
  const notConfirmed = `${name} was not confirmed`;
  if (error instanceof LinkError) return `${notConfirmed} after ${RETRIES} retries.`;
  if (error instanceof Expired)
    return `${notConfirmed} within a minute, and will not be sent again.`;
  if (error instanceof WrongInstrument) return `${notConfirmed}: another instrument answered.`;
  return `${notConfirmed}. ${messageOf(error)}`;
}

export function describeCommand(unfinished: UnfinishedCommand): string {
  const {name, pending} = WORDS[unfinished.command.action];
  if (unfinished.phase === 'failed') return describeFailure(name, unfinished.error);
  return unfinished.retry ? `${pending} ${describeRetry(unfinished.retry)}` : pending;
}
