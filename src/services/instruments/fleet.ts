import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Wifi} from '../platform/types';
import {stamp} from '../storage/stamps';
import type {Collection} from '../storage/collection';
import {withAbortScope} from '../timing/deadline';
import type {Dial, InstrumentClient} from './client';
import {Connection} from './connection';
import {WrongInstrument} from './errors';
import {describeInstrument, type Instrument} from './instrument';
import {retrying, type RetryOptions} from './retry';
import {isSameInstrument, type Identity} from './messages';

/** The paired instruments and their connections. */
export class Fleet {
  /** Whether a Start, Pause or Stop has failed on any instrument, and is still on show. */
  readonly hasFailedCommand: StoreApi<boolean> = createStore<boolean>(() => false);
  private readonly connections = new Map<string, Connection>();

  constructor(
    private readonly instruments: Collection<Instrument>,
    private readonly dial: Dial,
    private readonly wifi: Pick<Wifi, 'holdRoute'>,
  ) {}

  /** Pairs whichever instrument answers. One that is already paired gets the new address. */
  async add(host: string, options: RetryOptions): Promise<Instrument> {
    const identity = await retrying(
      () => this.withClientAt(host, async client => client.identity, options.signal),
      options,
    );
    const stamps = stamp(this.matching(identity));
    const instrument = {...identity, ...stamps, host, lastSeen: stamps.updatedAt};
    await this.instruments.save(instrument);
    this.connection(instrument.id).reconnect();
    return instrument;
  }

  async remove(id: string): Promise<void> {
    await this.instruments.remove(id);
    this.connections.get(id)?.disconnect();
  }

  matching(identity: Identity): Instrument | undefined {
    return this.instruments.items.find(instrument => isSameInstrument(instrument, identity));
  }

  connection(id: string): Connection {
    return this.connections.get(id) ?? this.addConnection(id);
  }

  resume(): void {
    this.connections.forEach(connection => connection.resume());
  }

  private addConnection(id: string): Connection {
    const connection = new Connection(
      (job, signal) => this.withClient(id, job, signal),
      identity => this.noteSeen(id, identity),
    );
    this.connections.set(id, connection);
    connection.commands.state.subscribe(() => {
      const runs = [...this.connections.values()].map(
        ({commands}) => commands.state.getState().run,
      );
      this.hasFailedCommand.setState(runs.some(run => run?.phase === 'failed'));
    });
    return connection;
  }

  /** Instruments often share an address, so the serial is checked before anything else is done. */
  private async withClient<T>(
    id: string,
    job: (client: InstrumentClient) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    const paired = this.instruments.find(id);
    if (!paired) throw new Error('The instrument has been removed.');
    const checked = async (client: InstrumentClient): Promise<T> => {
      if (isSameInstrument(paired, client.identity)) return job(client);
      throw new WrongInstrument(
        `Another instrument answers at ${paired.host}: ${describeInstrument(client.identity)}. Join the Wi-Fi of serial ${paired.serial}.`,
      );
    };
    return this.withClientAt(paired.host, checked, signal);
  }

  private withClientAt<T>(
    host: string,
    job: (client: InstrumentClient) => Promise<T>,
    outer?: AbortSignal,
  ): Promise<T> {
    return withAbortScope(outer, async ({signal}) => {
      await this.wifi.holdRoute(signal);
      return job(await this.dial(host, signal));
    });
  }

  /** A failed write is ignored: it only leaves an old firmware version and date in the list. */
  private noteSeen(id: string, identity: Identity): void {
    const lastSeen = new Date().toISOString();
    this.instruments
      .update(items =>
        items.map(item => (item.id === id ? {...item, ...identity, lastSeen} : item)),
      )
      .catch(() => undefined);
  }
}
