import {createStore, type StoreApi} from 'zustand/vanilla';
import {messageOf} from '../text/words';
import type {InstrumentClient, Reach} from './client';
import {Commander} from './commander';
import {WrongInstrument} from './errors';
import {retrying} from './retry';
import type {Identity, InstrumentStatus} from './messages';

const MAY_STILL_SAMPLE = 'The instrument may still be sampling.';
/** A status arrives every second, so a link that has been quiet for longer than this is in doubt. */
const FRESH_MS = 2000;
const MINUTE_MS = 60_000;

export type Phase = 'disconnected' | 'connecting' | 'connected' | 'error';

export type ConnectionState = {
  phase: Phase;
  /** The retry of the live link, while connecting. */
  retry?: number;
  /** The retry of a question. */
  requestRetry?: number;
  error?: string;
  /** The last one heard. It is stale unless the phase is `connected`. */
  status?: InstrumentStatus;
  heardAt?: number;
};

type Link = {lost: Promise<never>};

/** The live link to one instrument, and the commands that go over it. */
export class Connection {
  readonly state: StoreApi<ConnectionState> = createStore<ConnectionState>(() => ({
    phase: 'disconnected',
  }));
  readonly commands: Commander;
  private session: AbortController | undefined;

  constructor(
    readonly reach: Reach,
    private readonly onSeen: (identity: Identity) => void,
  ) {
    this.commands = new Commander(reach, error => this.noteFailure(error));
  }

  /** Does nothing while the link is up or on its way. */
  connect(): void {
    if (!this.session) this.reconnect();
  }

  reconnect(): void {
    this.end({phase: 'connecting'});
    const session = (this.session = new AbortController());
    this.keepUp(session.signal).catch(error => session.signal.aborted || this.fail(error));
  }

  /** For when the app comes back: the system may have cut the link without a word. */
  resume(): void {
    const {phase, heardAt = 0} = this.state.getState();
    const isLive = phase === 'connected' && Date.now() - heardAt < FRESH_MS;
    if (phase !== 'disconnected' && !isLive) this.reconnect();
  }

  disconnect(): void {
    this.commands.cancelAll();
    this.end({phase: 'disconnected'});
  }

  /** Runs a job that changes nothing on the instrument, with the retries. */
  async ask<T>(job: (client: InstrumentClient) => Promise<T>, signal?: AbortSignal): Promise<T> {
    try {
      return await retrying(() => this.reach(job, signal), {
        signal,
        onRetry: requestRetry => this.state.setState({requestRetry}),
      });
    } catch (error) {
      this.noteFailure(error);
      throw error;
    } finally {
      this.state.setState({requestRetry: undefined});
    }
  }

  /**
   * Takes the failure of a job whose retries are over. Whether the link is lost is left to the live
   * status, so that one failed job never takes Stop away from an instrument that answers.
   */
  noteFailure(error: unknown): void {
    if (error instanceof WrongInstrument) this.fail(error);
  }

  private fail(error: unknown): void {
    this.end({phase: 'error', error: `${messageOf(error)} ${MAY_STILL_SAMPLE}`});
  }

  private end(next: Pick<ConnectionState, 'phase' | 'error'>): void {
    this.session?.abort();
    this.session = undefined;
    this.state.setState({retry: undefined, error: undefined, ...next});
  }

  /** Each loss of a link that was up gets all three retries. */
  private async keepUp(signal: AbortSignal): Promise<never> {
    const onRetry = (retry: number): void => this.state.setState({phase: 'connecting', retry});
    let link: Link | undefined;
    for (;;) {
      const lost = link?.lost;
      link = await retrying(retry => (retry === 0 && lost ? lost : this.open(signal)), {
        signal,
        onRetry,
      });
    }
  }

  /** Resolves with the first status. */
  private open(signal: AbortSignal): Promise<Link> {
    return new Promise((resolve, reject) => {
      const lost: Promise<never> = this.reach(client => {
        let seenMinute: number | undefined;
        return client.watchStatus(status => {
          const heardAt = Date.now();
          this.state.setState({phase: 'connected', retry: undefined, status, heardAt});
          this.commands.noteStatus(status);
          // "Last seen" is shown to the minute, so one write a minute keeps it exact.
          const minute = Math.floor(heardAt / MINUTE_MS);
          if (minute !== seenMinute) this.onSeen(client.identity);
          seenMinute = minute;
          resolve({lost});
        });
      }, signal);
      lost.catch(reject);
    });
  }
}
