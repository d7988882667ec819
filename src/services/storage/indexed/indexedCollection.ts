import {createStore, type StoreApi} from 'zustand/vanilla';
import {recordsRescuedFrom, type Format} from '../envelope';
import {chunksOf, DELETED, StorageFull, type Batch, type Storage} from '../storage';
import {
  isTooLarge,
  MOST_BYTES,
  newerError,
  newSetAsideKey,
  unreadableError,
  type Recoverable,
  type Trouble,
} from '../trouble';
import {IndexReader} from './indexReader';
import {
  decodeRecord,
  encodeRecord,
  idsAmong,
  recordKey,
  type Definition,
  type Identified,
  type Stored,
} from './layout';
import {
  encodeIndex,
  newestFirst,
  nextOrder,
  rowsWithIds,
  withRows,
  type Index,
  type Row,
} from './pages';

/** Both lists have the record that was added last first. */
export type IndexedState<Summary> = Trouble & {
  summaries: readonly Summary[];
  pinned: readonly Summary[];
  /** Only `pinned` has been read. `summaries` is empty until `load` or a write. */
  isPartial?: boolean;
};

/** Gets those of the records asked for that are stored and whole. Gives the records to write. */
export type Change<T> = (stored: ReadonlyMap<string, T>) => readonly T[];

function wholeAmong<T>(found: ReadonlyMap<string, Stored<T>>): Map<string, T> {
  const whole = new Map<string, T>();
  for (const [id, stored] of found) if (stored.kind === 'whole') whole.set(id, stored.record);
  return whole;
}

/** Records under a key each. Only their summaries, from a paged index, stay in memory. */
export class IndexedCollection<
  T extends Identified,
  Summary extends Identified,
> implements Recoverable {
  readonly state: StoreApi<IndexedState<Summary>> = createStore<IndexedState<Summary>>(() => ({
    summaries: [],
    pinned: [],
    setAside: [],
  }));
  readonly label: string;
  private readonly reader: IndexReader<T, Summary>;
  private readonly listeners = new Set<(ids: readonly string[]) => void>();
  private index: Index<Summary> | undefined;
  /** A run is written at every keystroke. While its text is as it was left, it need not be checked again. */
  private lastEncoded: {text: string; record: T; order: number} | undefined;
  /** A migration or rebuild that could not be written. Reads are served from it meanwhile. */
  private unwritten: {over: string | null; repairs: Map<string, string>} | undefined;
  /** Deleted while the storage was full. Their rows leave the stored index with the next write. */
  private readonly staleIds = new Set<string>();

  constructor(
    private readonly storage: Storage,
    private readonly definition: Definition<T, Summary>,
  ) {
    this.label = definition.label;
    this.reader = new IndexReader(storage, definition);
    storage.tabs.onAnnounced(keys => {
      if (keys.includes(definition.key)) this.loadPinned();
      this.tell(idsAmong(definition.key, keys));
    });
  }

  get format(): Format<T> {
    return this.definition;
  }

  get summaries(): readonly Summary[] {
    const {summaries, isPartial} = this.state.getState();
    // An empty list would pass for the truth, as in a backup.
    if (isPartial) throw new Error(`The list of ${this.label} has not been loaded.`);
    return summaries;
  }

  load(): Promise<void> {
    return this.storage.inTurn(() => this.refresh()).catch(() => this.lock('unreadable'));
  }

  /** Reads no page, if the root has the pinned summaries and no page has been read yet. */
  loadPinned(): Promise<void> {
    const read = async (): Promise<void> => {
      const {key, isPinned} = this.definition;
      const found =
        isPinned && !this.index && this.reader.readPinned(await this.storage.store.getItem(key));
      if (!found) return this.refresh();
      const {page, setAside} = found;
      this.state.setState({
        pinned: newestFirst([page]),
        setAside,
        isPartial: true,
        locked: undefined,
      });
    };
    return this.storage.inTurn(read).catch(() => this.lock('unreadable'));
  }

  /** Calls back when the record is written or deleted, in any tab. Gives the way to stop. */
  watch(id: string, then: () => void): () => void {
    const listener = (ids: readonly string[]): void => void (ids.includes(id) && then());
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** A record that turns out to be gone or damaged leaves the list. */
  async read(id: string): Promise<Stored<T>> {
    const [stored] = await this.readMany([id]);
    return stored ?? {kind: 'absent'};
  }

  /** In the order of `ids`. To read all records, pass the summaries' ids a few hundred at a time. */
  readMany(ids: readonly string[]): Promise<Stored<T>[]> {
    return this.storage.inTurn(async () => {
      const found = await this.fetch(ids);
      // If this fails, the next read finds the same and tries again.
      await this.unlistBroken(found).catch(() => undefined);
      return ids.map(id => found.get(id) ?? {kind: 'absent'});
    });
  }

  /** For use inside `transact`, ahead of `updateIn`. Gives the whole records, and rejects where a write would. */
  async readInTurn(ids: readonly string[]): Promise<Map<string, T>> {
    await this.readForWriting();
    const found = await this.fetch(ids);
    if ([...found.values()].some(({kind}) => kind === 'newer')) throw newerError(this.label);
    return wholeAmong(found);
  }

  /** Adds records, or replaces those with their ids, all or none. */
  save(records: readonly T[]): Promise<void> {
    return this.update([], () => records);
  }

  /** Changes one record as it is stored now. Rejects if it has been deleted. */
  replace(id: string, change: (stored: T) => T): Promise<void> {
    return this.update([id], stored => {
      const record = stored.get(id);
      if (!record) throw new Error('It has been deleted, or can no longer be opened.');
      return [change(record)];
    });
  }

  /** Reads, changes and writes in one turn. Rejects, with nothing changed, unless all was written. */
  update(ids: readonly string[], change: Change<T>): Promise<void> {
    return this.storage.transact(batch => this.updateIn(batch, ids, change));
  }

  /** The same, as part of a batch that also changes other collections. */
  async updateIn(batch: Batch, ids: readonly string[], change: Change<T>): Promise<void> {
    const index = await this.readForWriting();
    const found = await this.fetch(ids);
    const records = new Map(
      change(wholeAmong(found)).map(each => [each.id, this.definition.schema.parse(each)]),
    );
    const unread = [...records.keys()].filter(id => !found.has(id));
    this.addTo(batch, index, records, new Map([...found, ...(await this.fetch(unread))]));
  }

  /** Works even when the storage is too full to write anything, since it is how room is made. */
  async remove(...ids: string[]): Promise<void> {
    const removeListed = (): Promise<void> =>
      this.storage.transact(batch => this.removeIn(batch, ids));
    try {
      await removeListed();
    } catch (error) {
      if (!(error instanceof StorageFull) || this.unwritten) throw error;
      await this.storage.inTurn(() => this.storage.remove(ids.map(id => this.keyOf(id))));
      await removeListed().catch(() => this.hide(ids));
    }
  }

  async removeIn(batch: Batch, ids: readonly string[]): Promise<void> {
    const index = await this.readForWriting();
    this.addTo(batch, index, new Map(ids.map(id => [id, undefined])), await this.fetch(ids));
  }

  dismissSetAside(): Promise<void> {
    return this.storage.inTurn(async () => {
      const index = await this.readForWriting();
      await this.writeIndex({...index, setAside: []}, index);
    });
  }

  async setAsideText(): Promise<string> {
    return (await this.setAsideTexts()).join('\n\n');
  }

  async rescue(): Promise<T[]> {
    return (await this.setAsideTexts()).flatMap(text => recordsRescuedFrom(text, this.format));
  }

  startAfresh(): Promise<void> {
    return this.storage.inTurn(async () => {
      const rootText = await this.storage.store.getItem(this.definition.key).catch(() => null);
      const {index, repairs} = await this.reader.readAfresh(rootText);
      await this.writeRepairs(repairs);
      this.show(index);
    });
  }

  private async setAsideTexts(): Promise<string[]> {
    return [...(await this.texts(this.state.getState().setAside)).values()];
  }

  private keyOf(id: string): string {
    return recordKey(this.definition.key, id);
  }

  private async texts(keys: readonly string[]): Promise<Map<string, string>> {
    const texts = await this.storage.read(keys);
    for (const key of keys) {
      const waiting = this.unwritten?.repairs.get(key);
      if (waiting !== undefined) texts.set(key, waiting);
    }
    return texts;
  }

  private async fetch(ids: readonly string[]): Promise<Map<string, Stored<T>>> {
    const texts = await this.texts(ids.map(id => this.keyOf(id)));
    return new Map(ids.map(id => [id, this.decode(id, texts.get(this.keyOf(id)))]));
  }

  private decode(id: string, text: string | undefined): Stored<T> {
    const last = this.lastEncoded;
    return last?.record.id === id && last.text === text
      ? {kind: 'whole', record: last.record, order: last.order}
      : decodeRecord(id, text, this.definition);
  }

  /** Catches up with the store, which another browser tab may have written. */
  private async refresh(): Promise<void> {
    const rootText = await this.storage.store.getItem(this.definition.key);
    if (rootText === (this.unwritten ? this.unwritten.over : this.index?.rootText)) return;
    const read = await this.reader.read(rootText, this.unwritten ? undefined : this.index);
    if (read === 'newer') return this.lock('newer');
    const {index, repairs} = read;
    // The other tab may have stored a record under one of these ids again.
    this.staleIds.clear();
    await this.writeRepairs(repairs).catch(() => {
      this.unwritten = {over: rootText, repairs: new Map(repairs)};
    });
    this.show(index);
  }

  /** The root goes last and alone, so what it held stays until everything else is stored. */
  private async writeRepairs(repairs: readonly [string, string][]): Promise<void> {
    for (const chunk of [...chunksOf(repairs.slice(0, -1)), repairs.slice(-1)])
      await this.storage.write(chunk);
    this.unwritten = undefined;
  }

  private async readForWriting(): Promise<Index<Summary>> {
    await this.refresh().catch(error => {
      throw unreadableError(this.label, error);
    });
    if (!this.index) throw newerError(this.label);
    if (this.unwritten) await this.writeRepairs([...this.unwritten.repairs]);
    return this.index;
  }

  /** An id without a record is deleted. `found` is what the keys hold now. */
  private addTo(
    batch: Batch,
    old: Index<Summary>,
    records: ReadonlyMap<string, T | undefined>,
    found: ReadonlyMap<string, Stored<T>>,
  ): void {
    const {definition} = this;
    const listed = rowsWithIds(old.pages, new Set(records.keys()));
    const rows = new Map<string, Row<Summary> | undefined>();
    for (const id of this.staleIds) if (!records.has(id)) rows.set(id, undefined);
    const texts: [string, string][] = [];
    let {setAside} = old;
    let newOrder = nextOrder(old.pages);
    for (const [id, record] of records) {
      const key = this.keyOf(id);
      const stored = found.get(id);
      if (stored?.kind === 'newer') throw new Error('It was saved by a newer version of the app.');
      if (stored?.kind === 'damaged') {
        const asideKey = newSetAsideKey(definition.key);
        texts.push([asideKey, stored.text]);
        setAside = [...setAside.filter(each => each !== key), asideKey];
      }
      const order = listed.get(id)?.order ?? newOrder++;
      const text = record ? encodeRecord(record, order, definition) : DELETED;
      if (isTooLarge(text)) throw new Error(`It is over the limit of ${MOST_BYTES / 1e6} MB.`);
      texts.push([key, text]);
      this.lastEncoded = record && {text, record, order};
      const row = record && {order, summary: definition.summaryOf(record)};
      if (JSON.stringify(row) !== JSON.stringify(listed.get(id))) rows.set(id, row);
    }
    const {index, writes} =
      rows.size === 0 && setAside === old.setAside
        ? {index: old, writes: []}
        : encodeIndex(definition, {pages: withRows(old.pages, rows), setAside}, old.pages);
    const isIndexChanged = index.rootText !== old.rootText;
    batch.add(definition.key, isIndexChanged ? [...texts, ...writes] : texts, () => {
      const hadStale = this.staleIds.size > 0;
      this.staleIds.clear();
      if (isIndexChanged || hadStale) this.show(index);
      this.tell([...records.keys()]);
    });
  }

  /** Damaged text stays under its own key, which the notice then points at. */
  private async unlistBroken(found: ReadonlyMap<string, Stored<T>>): Promise<void> {
    const broken = [...found].filter(([, {kind}]) => kind === 'absent' || kind === 'damaged');
    if (broken.length === 0) return;
    const index = await this.readForWriting();
    const listed = [...rowsWithIds(index.pages, new Set(broken.map(([id]) => id))).keys()];
    if (listed.length === 0) return;
    const damaged = listed.filter(id => found.get(id)?.kind === 'damaged');
    const pages = withRows(index.pages, new Map(listed.map(id => [id, undefined])));
    const setAside = [...index.setAside, ...damaged.map(id => this.keyOf(id))];
    await this.writeIndex({pages, setAside}, index);
  }

  private async writeIndex(
    next: Omit<Index<Summary>, 'rootText'>,
    old: Index<Summary>,
  ): Promise<void> {
    const {index, writes} = encodeIndex(this.definition, next, old.pages);
    await this.storage.write(writes);
    this.show(index);
  }

  private hide(ids: readonly string[]): void {
    for (const id of ids) this.staleIds.add(id);
    if (this.index) this.show(this.index);
    this.tell(ids);
  }

  private lock(locked: Trouble['locked']): void {
    this.index = undefined;
    this.unwritten = undefined;
    this.state.setState({summaries: [], pinned: [], setAside: [], isPartial: false, locked});
  }

  private show(index: Index<Summary>): void {
    this.index = index;
    const summaries = newestFirst(index.pages).filter(({id}) => !this.staleIds.has(id));
    const {isPinned} = this.definition;
    const pinned = isPinned ? summaries.filter(isPinned) : [];
    this.state.setState({
      summaries,
      pinned,
      setAside: index.setAside,
      isPartial: false,
      locked: undefined,
    });
  }

  private tell(ids: readonly string[]): void {
    this.listeners.forEach(listener => listener(ids));
  }
}
