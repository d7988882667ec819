import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStore} from '../platform/types';
import {byteLength, messageOf} from '../text/words';
import {decode, encode, MOST_BYTES, type Contents, type Format} from './envelope';
import type {Queue} from './queue';

export type CollectionState<T> = Contents<T> & {
  /** Set while the key must not be written: it could not be read, or a newer version wrote it. */
  locked?: 'unreadable' | 'newer';
};

type Definition<T> = Format<T> & {
  key: string;
  /** Plural, for messages. */
  label: string;
};

const EMPTY = {items: [], setAside: [], locked: undefined};

/** The records under one key. `state` only ever shows what has been read or written. */
export class Collection<T extends {id: string}> {
  readonly state: StoreApi<CollectionState<T>> = createStore<CollectionState<T>>(() => EMPTY);
  readonly label: string;
  /** The text that `state` stands for. */
  private text: string | null | undefined;

  constructor(
    private readonly store: KeyValueStore,
    private readonly queue: Queue,
    private readonly definition: Definition<T>,
  ) {
    this.label = definition.label;
  }

  get items(): readonly T[] {
    return this.state.getState().items;
  }

  find(id: string | undefined): T | undefined {
    return this.items.find(item => item.id === id);
  }

  /** Never rejects: a failure shows in `state`. */
  load(): Promise<void> {
    return this.queue(() => this.read()).catch(() => this.lock('unreadable'));
  }

  /** Adds the record at the front, or replaces the one with its id. */
  save(item: T): Promise<void> {
    return this.update(items =>
      items.some(({id}) => id === item.id)
        ? items.map(old => (old.id === item.id ? item : old))
        : [item, ...items],
    );
  }

  /** Changes one record as it is stored now. Rejects if it has been deleted. */
  replace(id: string, change: (stored: T) => T): Promise<void> {
    return this.update(items => {
      if (!items.some(item => item.id === id)) throw new Error('It has been deleted.');
      return items.map(item => (item.id === id ? change(item) : item));
    });
  }

  remove(...ids: string[]): Promise<void> {
    return this.update(items => items.filter(item => !ids.includes(item.id)));
  }

  /** Rejects, with nothing changed, unless the new records were written. */
  update(change: (items: readonly T[]) => readonly T[]): Promise<void> {
    return this.change(({items, setAside}) => {
      const known = new Set(items);
      const checked = change(items).map(item =>
        known.has(item) ? item : this.definition.schema.parse(item),
      );
      return {items: checked, setAside};
    });
  }

  /** Ends the notice about damaged text. The text itself stays where it was put. */
  dismissSetAside(): Promise<void> {
    return this.change(({items}) => ({items, setAside: []}));
  }

  async setAsideText(): Promise<string> {
    const texts = await Promise.all(
      this.state.getState().setAside.map(key => this.store.getItem(key)),
    );
    return texts.join('\n\n');
  }

  /** Writes over a locked key, after setting aside its text if that can be read. */
  startAfresh(): Promise<void> {
    return this.queue(async () => {
      const text = await this.store.getItem(this.definition.key).catch(() => null);
      await this.write({items: [], setAside: text === null ? [] : [await this.putAside(text)]});
    });
  }

  private change(next: (contents: Contents<T>) => Contents<T>): Promise<void> {
    return this.queue(async () => {
      // Another browser tab may have written since the last read.
      await this.read().catch(error => {
        throw new Error(`The saved ${this.label} could not be read (${messageOf(error)}).`);
      });
      const state = this.state.getState();
      if (state.locked)
        throw new Error(`The saved ${this.label} are from a newer version of the app.`);
      await this.write(next(state));
    });
  }

  private lock(locked: CollectionState<T>['locked']): void {
    this.text = undefined;
    this.state.setState({...EMPTY, locked});
  }

  private async read(): Promise<void> {
    const text = await this.store.getItem(this.definition.key);
    if (text === this.text) return;
    const decoded = decode(text, this.definition);
    if (decoded.kind === 'newer') return this.lock('newer');
    if (decoded.kind === 'whole') return this.show(text, decoded);

    const rescued = {
      items: decoded.items,
      setAside: [...decoded.setAside, await this.putAside(text ?? '')],
    };
    // The damaged text is safe by now, so the good records can be used even if this write fails.
    await this.write(rescued).catch(() => this.show(text, rescued));
  }

  private async putAside(text: string): Promise<string> {
    const key = `${this.definition.key}.set-aside.${uuid()}`;
    await this.store.setItem(key, text);
    return key;
  }

  private async write(contents: Contents<T>): Promise<void> {
    const text = encode(contents, this.definition.migrations);
    // A UTF-16 unit is at most three bytes, which spares small writes the count.
    if (text.length * 3 > MOST_BYTES && byteLength(text) > MOST_BYTES) {
      throw new Error(
        `The saved ${this.label} have reached the limit of ${MOST_BYTES / 1e6} MB. Share and delete some old ones.`,
      );
    }
    await this.store.setItem(this.definition.key, text);
    this.show(text, contents);
  }

  private show(text: string | null, {items, setAside}: Contents<T>): void {
    this.text = text;
    this.state.setState({items, setAside, locked: undefined});
  }
}
