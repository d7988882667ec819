import {createStore, type StoreApi} from 'zustand/vanilla';
import {TimedOut, withDeadline} from '../timing/deadline';
import type {WithClient} from './client';
import type {Command, Subject} from './commands';
import {Expired, Refusal} from './errors';
import {retrying} from './retry';
import type {InstrumentStatus, State} from './messages';

const LIFETIME_MS = 60_000;
/** The reason for ending an attempt once the live status has made it needless. */
const NO_LONGER_NEEDED = new Error('The command is no longer needed.');

type Pending = {command: Command; phase: 'pending'; retry: number};
type Failed = {command: Command; phase: 'failed'; error: unknown};
export type UnfinishedCommand = Pending | Failed;

/** Sends one instrument's commands. It outlives the screens, so a failure is still shown after the user has left one. */
export class Commander {
  readonly state: StoreApi<Partial<Record<Subject, UnfinishedCommand>>> = createStore(() => ({}));
  private readonly controllers = new Map<Subject, AbortController>();
  private lastState: State | undefined;

  constructor(
    private readonly withClient: WithClient,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** False if the command was cancelled or superseded, or if it failed, which `state` then shows. */
  async send(command: Command): Promise<boolean> {
    const {subject} = command;
    this.cancel(subject);
    const controller = new AbortController();
    this.controllers.set(subject, controller);
    let failure: Failed | undefined;
    try {
      await withDeadline(LIFETIME_MS, signal => this.deliver(command, signal), controller.signal);
    } catch (error) {
      failure = {
        command,
        phase: 'failed',
        error: error instanceof TimedOut ? new Expired() : error,
      };
    }
    if (controller.signal.aborted) return controller.signal.reason === NO_LONGER_NEEDED;
    this.controllers.delete(subject);
    this.state.setState({[subject]: failure});
    if (failure) this.onFailure(failure.error);
    return !failure;
  }

  /** Ends the subject's pending command, or dismisses its failure. */
  cancel(subject: Subject, reason?: Error): void {
    this.controllers.get(subject)?.abort(reason);
    this.controllers.delete(subject);
    this.state.setState({[subject]: undefined});
  }

  cancelAll(): void {
    this.unfinished.forEach(({command}) => this.cancel(command.subject));
  }

  /** Drops the commands that this status makes needless, and refusals from before a change of state. */
  noteStatus(status: InstrumentStatus): void {
    const hasChanged = status.state !== this.lastState;
    this.lastState = status.state;
    for (const each of this.unfinished) {
      const wasRefused = each.phase === 'failed' && each.error instanceof Refusal;
      if (each.command.isNeedlessAfter(status) || (wasRefused && hasChanged))
        this.cancel(each.command.subject, NO_LONGER_NEEDED);
    }
  }

  private get unfinished(): UnfinishedCommand[] {
    return Object.values(this.state.getState()).filter(each => each !== undefined);
  }

  private deliver(command: Command, signal: AbortSignal): Promise<void> {
    const requestedAt = Date.now();
    let wasSent = false;
    const onRetry = (retry: number): void =>
      this.state.setState({[command.subject]: {command, phase: 'pending', retry}});
    onRetry(0);
    return retrying(
      () =>
        this.withClient(async client => {
          if (!(await command.isNeeded(client, wasSent))) return;
          // Timers stop while the phone is locked, so the deadline alone cannot tell the age.
          if (Math.abs(Date.now() - requestedAt) >= LIFETIME_MS) throw new Expired();
          wasSent = true;
          await command.send(client);
        }, signal),
      {signal, onRetry},
    );
  }
}
