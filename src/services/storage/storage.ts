import {shallow} from 'zustand/vanilla/shallow';
import type {KeyValueStore, Tabs} from '../platform/types';
import {messageOf} from '../text/words';
import {createQueue} from './queue';
import {RememberingStore} from './rememberingStore';

/** SQLite on Android 10 and older takes at most 999 keys in one call. */
export const KEYS_PER_CALL = 500;

/** A batch cannot remove a key, so it writes this, and the key is removed afterwards. */
export const DELETED = '{"deleted":true}';

export class StorageFull extends Error {
  constructor() {
    super('The storage is full.');
  }
}

/** async-storage passes on only an error's message. Chromium's for a full quota is empty. */
const FULL_MESSAGE = /^$|quota|disk is full|SQLITE_FULL|no space/i;

export function chunksOf<T>(items: readonly T[], size = KEYS_PER_CALL): T[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, number) =>
    items.slice(number * size, (number + 1) * size),
  );
}

/** Changes to one or more collections that are written together or not at all. */
export class Batch {
  readonly texts = new Map<string, string>();
  /** By collection: what shows its change, once that is written. */
  readonly effects = new Map<string, () => void>();

  add(collection: string, texts: Iterable<[string, string]>, effect: () => void): void {
    // A second change would be worked out from the stored state, and so undo the first.
    if (this.effects.has(collection)) throw new Error(`One batch changed ${collection} twice.`);
    this.effects.set(collection, effect);
    for (const [key, text] of texts) this.texts.set(key, text);
  }
}

/** The key-value store, shared in turns between collections and between browser tabs. */
export class Storage {
  readonly store: RememberingStore;
  private readonly queue = createQueue();
  /** The keys last announced, while no other tab has had a turn since. */
  private announced: string[] | undefined;

  constructor(
    store: KeyValueStore,
    readonly tabs: Tabs,
  ) {
    this.store = new RememberingStore(store);
  }

  /** Nothing else reads or writes during the job, which therefore must not ask for a turn itself. */
  inTurn<R>(job: () => Promise<R>): Promise<R> {
    return this.takeTurn(() => {
      // Loading and mending always start from what is really stored.
      this.store.forget();
      return job();
    });
  }

  /** Rejects, with nothing changed, unless all that the job added to the batch was written. */
  transact<R>(job: (batch: Batch) => Promise<R>): Promise<R> {
    return this.takeTurn(async () => {
      const batch = new Batch();
      const result = await job(batch);
      await this.write([...batch.texts]);
      batch.effects.forEach(effect => effect());
      return result;
    });
  }

  /** Keys that hold nothing are left out. */
  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    for (const chunk of chunksOf(keys))
      for (const [key, text] of Object.entries(await this.store.getMany(chunk)))
        if (text !== null && text !== DELETED) texts.set(key, text);
    return texts;
  }

  /** All or nothing. Only for use during a turn. */
  async write(entries: readonly [string, string][]): Promise<void> {
    const [first, second] = entries;
    if (!first) return;
    try {
      await (second
        ? this.store.setMany(Object.fromEntries(entries))
        : this.store.setItem(...first));
    } catch (error) {
      throw FULL_MESSAGE.test(messageOf(error)) ? new StorageFull() : error;
    }
    this.announce(entries.map(([key]) => key));
    const deleted = entries.flatMap(([key, text]) => (text === DELETED ? key : []));
    // A key that stays reads as absent all the same.
    await this.remove(deleted).catch(() => undefined);
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const chunk of chunksOf(keys)) await this.store.removeMany(chunk);
  }

  private takeTurn<R>(job: () => Promise<R>): Promise<R> {
    return this.queue(() =>
      this.tabs.exclusively(hadLastTurn => {
        if (!hadLastTurn) {
          this.store.forget();
          this.announced = undefined;
        }
        return job();
      }),
    );
  }

  /** A tab that has been told and has not read yet will find the latest text, so it is not told twice. */
  private announce(keys: string[]): void {
    if (!shallow(keys, this.announced)) this.tabs.announce(keys);
    this.announced = keys;
  }
}
