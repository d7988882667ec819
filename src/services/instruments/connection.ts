import {createStore, type StoreApi} from 'zustand/vanilla';
import {messageOf} from '../text/words';
import type {InstrumentClient, WithClient} from './client';
import {Commander} from './commander';
import {WrongInstrument} from './errors';
import {retrying} from './retry';
import type {Identity, InstrumentStatus} from './messages';

const MAY_STILL_SAMPLE = 'The instrument may still be sampling.';
/** A status arrives every second, so a link that has been quiet for longer than this is in doubt. */
const MOST_QUIET_MS = 2000;
const MINUTE_MS = 60_000;

export type Phase = 'disconnected' | 'connecting' | 'connected' | 'error';

export type ConnectionState = {
  phase: Phase;
  /** Which retry of the live link is under way, while connecting. */
  retry?: number;
  /** Which retry of a `query` is under way. */
  queryRetry?: number;
  error?: string;
  /** The last status received. It is stale unless the phase is `connected`. */
  status?: InstrumentStatus;
  heardAt?: number;
};

/** `lost` rejects when the link drops. */
type Link = {lost: Promise<never>};

/** The live link to one instrument, and the commands that go over it. */
export class Connection {
  readonly state: StoreApi<ConnectionState> = createStore<ConnectionState>(() => ({
    phase: 'disconnected',
  }));
  readonly commands: Commander;
  private session: AbortController | undefined;

  constructor(
    readonly withClient: WithClient,
    private readonly onSeen: (identity: Identity) => void,
  ) {
    this.commands = new Commander(withClient, error => this.noteFailure(error));
  }

  /** Does nothing while the link is up or on its way. */
  connect(): void {
    if (!this.session) this.reconnect();
  }

  reconnect(): void {
    this.end({phase: 'connecting'});
    const session = (this.session = new AbortController());
    this.stayConnected(session.signal).catch(error => session.signal.aborted || this.fail(error));
  }

  /** For when the app returns to the foreground: the system may have cut the link without reporting it. */
  resume(): void {
    const {phase, heardAt = 0} = this.state.getState();
    const isLive = phase === 'connected' && Date.now() - heardAt < MOST_QUIET_MS;
    if (phase !== 'disconnected' && !isLive) this.reconnect();
  }

  disconnect(): void {
    this.commands.cancelAll();
    this.end({phase: 'disconnected'});
  }

  /** Runs a job that changes nothing on the instrument, with the retries. */
  async query<T>(job: (client: InstrumentClient) => Promise<T>, signal?: AbortSignal): Promise<T> {
    try {
      return await retrying(() => this.withClient(job, signal), {
        signal,
        onRetry: queryRetry => this.state.setState({queryRetry}),
      });
    } catch (error) {
      this.noteFailure(error);
      throw error;
    } finally {
      this.state.setState({queryRetry: undefined});
    }
  }

  /**
   * Call it when a job has failed for good. Only a wrong instrument ends the link. Otherwise the live
   * status decides, so that one failed job does not disable Stop on an instrument that still answers.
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
  private async stayConnected(signal: AbortSignal): Promise<never> {
    const onRetry = (retry: number): void => this.state.setState({phase: 'connecting', retry});
    let link: Link | undefined;
    for (;;) {
      const lost = link?.lost;
      link = await retrying(retry => (retry === 0 && lost ? lost : this.openLink(signal)), {
        signal,
        onRetry,
      });
    }
  }

  /** Resolves with the first status. */
  private openLink(signal: AbortSignal): Promise<Link> {
    return new Promise((resolve, reject) => {
      const lost: Promise<never> = this.withClient(client => {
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
