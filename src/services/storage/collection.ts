import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {decode, encode, recordsRescuedFrom, type Contents, type Format} from './envelope';
import type {Batch, Storage} from './storage';
import {
  isTooLarge,
  MOST_BYTES,
  newerError,
  newSetAsideKey,
  unreadableError,
  type Recoverable,
  type Trouble,
} from './trouble';

export type CollectionState<T> = Contents<T> & Trouble;

type Definition<T> = Format<T> & {key: string; label: string};
type Change<T> = (items: readonly T[]) => readonly T[];

const EMPTY = {items: [], setAside: [], locked: undefined};

/** Adds the item at the front, or replaces the one with its id. */
export function withItem<T extends {id: string}>(items: readonly T[], item: T): readonly T[] {
  return items.some(({id}) => id === item.id)
    ? items.map(old => (old.id === item.id ? item : old))
    : [item, ...items];
}

/** The records under one key. `state` only ever shows what has been read or written. */
export class Collection<T extends {id: string}> implements Recoverable {
  readonly state: StoreApi<CollectionState<T>> = createStore<CollectionState<T>>(() => EMPTY);
  readonly label: string;
  /** The text that `state` stands for. */
  private text: string | null | undefined;

  constructor(
    private readonly storage: Storage,
    private readonly definition: Definition<T>,
  ) {
    this.label = definition.label;
    storage.tabs.onAnnounced(keys => keys.includes(definition.key) && this.load());
  }

  get format(): Format<T> {
    return this.definition;
  }

  get items(): readonly T[] {
    return this.state.getState().items;
  }

  find(id: string | undefined): T | undefined {
    return this.items.find(item => item.id === id);
  }

  load(): Promise<void> {
    return this.storage.inTurn(() => this.read()).catch(() => this.lock('unreadable'));
  }

  /** Adds the record at the front, or replaces the one with its id. */
  save(item: T): Promise<void> {
    return this.update(items => withItem(items, item));
  }

  /** Saves an edit of `seen`. If the stored record has changed since, the edit gets an id of its own. */
  async saveEdit(item: T, seen: T | undefined): Promise<{keptBoth: boolean}> {
    const textOf = (record: T): string => JSON.stringify(this.definition.schema.parse(record));
    let keptBoth = false;
    await this.update(items => {
      const stored = items.find(({id}) => id === item.id);
      keptBoth = stored !== undefined && (!seen || textOf(stored) !== textOf(seen));
      return withItem(items, keptBoth ? {...item, id: uuid()} : item);
    });
    return {keptBoth};
  }

  remove(...ids: string[]): Promise<void> {
    return this.update(items => items.filter(item => !ids.includes(item.id)));
  }

  /** Rejects, with nothing changed, unless the new records were written. */
  update(change: Change<T>): Promise<void> {
    return this.storage.transact(batch => this.updateIn(batch, change));
  }

  /** The same, as part of a batch that also changes other collections. */
  async updateIn(batch: Batch, change: Change<T>): Promise<void> {
    const {items, setAside} = await this.readForWriting();
    const known = new Set(items);
    const checked = change(items).map(item =>
      known.has(item) ? item : this.definition.schema.parse(item),
    );
    this.addTo(batch, {items: checked, setAside});
  }

  dismissSetAside(): Promise<void> {
    return this.storage.transact(async batch =>
      this.addTo(batch, {...(await this.readForWriting()), setAside: []}),
    );
  }

  async setAsideText(): Promise<string> {
    return (await this.setAsideTexts()).join('\n\n');
  }

  async rescue(): Promise<T[]> {
    return (await this.setAsideTexts()).flatMap(text => recordsRescuedFrom(text, this.format));
  }

  startAfresh(): Promise<void> {
    return this.storage.transact(async batch => {
      const text = await this.storage.store.getItem(this.definition.key).catch(() => null);
      this.addTo(batch, {items: [], setAside: text === null ? [] : [await this.putAside(text)]});
    });
  }

  private async setAsideTexts(): Promise<string[]> {
    return [...(await this.storage.read(this.state.getState().setAside)).values()];
  }

  /** Another browser tab may have written since the last read. */
  private async readForWriting(): Promise<Contents<T>> {
    await this.read().catch(error => {
      throw unreadableError(this.label, error);
    });
    const state = this.state.getState();
    if (state.locked) throw newerError(this.label);
    return state;
  }

  private lock(locked: Trouble['locked']): void {
    this.text = undefined;
    this.state.setState({...EMPTY, locked});
  }

  private async read(): Promise<void> {
    const {key, migrations} = this.definition;
    const text = await this.storage.store.getItem(key);
    if (text === this.text) return;
    const decoded = decode(text, this.definition);
    if (decoded.kind === 'newer') return this.lock('newer');
    if (decoded.kind === 'whole') return this.show(text, decoded);

    const rescued = {
      items: decoded.items,
      setAside: [...decoded.setAside, await this.putAside(text ?? '')],
    };
    const mended = encode(rescued, migrations);
    // The damaged text is safe by now, so the good records can be used even if this write fails.
    await this.storage.write([[key, mended]]).then(
      () => this.show(mended, rescued),
      () => this.show(text, rescued),
    );
  }

  private async putAside(text: string): Promise<string> {
    const key = newSetAsideKey(this.definition.key);
    await this.storage.write([[key, text]]);
    return key;
  }

  private addTo(batch: Batch, contents: Contents<T>): void {
    const {key, migrations} = this.definition;
    const text = encode(contents, migrations);
    if (isTooLarge(text)) {
      throw new Error(
        `The saved ${this.label} have reached the limit of ${MOST_BYTES / 1e6} MB. Share and delete some old ones.`,
      );
    }
    batch.add(key, [[key, text]], () => this.show(text, contents));
  }

  private show(text: string | null, {items, setAside}: Contents<T>): void {
    this.text = text;
    this.state.setState({items, setAside, locked: undefined});
  }
}
