import {createStore, type StoreApi} from 'zustand/vanilla';
import {messageOf} from '../text/words';
import type {InstrumentClient} from './client';
import type {Command} from './commands';
import {LinkError, WrongInstrument} from './errors';
import {retrying} from './retry';
import type {Identity, InstrumentStatus} from './values';

const MAY_STILL_SAMPLE = 'The instrument may still be sampling.';
/** A status arrives every second, so a link that has been quiet for longer than this is in doubt. */
const FRESH_MS = 2000;

export type Phase = 'disconnected' | 'connecting' | 'connected' | 'error';

export type ConnectionState = {
  phase: Phase;
  /** The retry of the live link, while connecting. */
  retry?: number;
  /** The retry of a command or a question. */
  requestRetry?: number;
  error?: string;
  /** The last one heard. It is stale unless the phase is `connected`. */
  status?: InstrumentStatus;
  heardAt?: number;
};

/** Runs a job against the right instrument, once. */
export type Reach = <T>(
  job: (client: InstrumentClient) => Promise<T>,
  signal?: AbortSignal,
) => Promise<T>;

type Link = {lost: Promise<never>};

/** The live link to one instrument, and the commands that go over it. */
export class Connection {
  readonly state: StoreApi<ConnectionState> = createStore<ConnectionState>(() => ({
    phase: 'disconnected',
  }));
  private session: AbortController | undefined;

  constructor(
    readonly reach: Reach,
    private readonly onSeen: (identity: Identity) => void,
  ) {}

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
    this.end({phase: 'disconnected'});
  }

  /** Runs a job with the retries. If the link stays down, the instrument goes to `error`. */
  async ask<T>(
    job: (client: InstrumentClient, retry: number) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    try {
      return await retrying(retry => this.reach(client => job(client, retry), signal), {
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

  async send(command: Command): Promise<void> {
    const {phase, status} = this.state.getState();
    if (phase !== 'connected' || !status) throw new Error('The instrument is not connected.');
    await this.ask(async (client, retry) => {
      if (retry === 0 || (await command.isStillNeeded(client, status))) await command.send(client);
    });
  }

  /** Takes the failure of a job whose retries are over. */
  noteFailure(error: unknown): void {
    if (error instanceof LinkError || error instanceof WrongInstrument) this.fail(error);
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
        this.onSeen(client.identity);
        return client.watchStatus(status => {
          this.state.setState({phase: 'connected', retry: undefined, status, heardAt: Date.now()});
          resolve({lost});
        });
      }, signal);
      lost.catch(reject);
    });
  }
}
