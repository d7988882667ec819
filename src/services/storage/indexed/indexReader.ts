import {decode, isNewer} from '../envelope';
import {versionAfter} from '../migrations/migration';
import {chunksOf, type Storage} from '../storage';
import {newSetAsideKey} from '../trouble';
import {
  decodeRecord,
  decodeRoot,
  encodeRecord,
  idsAmong,
  pageKey,
  recordKey,
  type Definition,
  type Identified,
  type Root,
} from './layout';
import {decodePage, encodeIndex, pagesOf, type Index, type Page, type Row} from './pages';

/** `repairs` are the writes, in order, that make the store agree with `index`. */
type IndexRead<Summary> = {index: Index<Summary>; repairs: [string, string][]};

/** Reads a collection's index, and makes whatever is missing or damaged again. It writes nothing. */
export class IndexReader<T extends Identified, Summary extends Identified> {
  constructor(
    private readonly storage: Storage,
    private readonly definition: Definition<T, Summary>,
  ) {}

  /** Pages that `known` already holds are not read again. */
  async read(
    rootText: string | null,
    known?: Index<Summary>,
  ): Promise<IndexRead<Summary> | 'newer'> {
    const {migrations} = this.definition;
    const root = decodeRoot(rootText);
    if (!root) return this.readWithoutRoot(rootText);
    if (isNewer(root, migrations)) return 'newer';
    const isCurrent = this.isCurrent(root);
    const pages = isCurrent ? await this.readPages(root, known) : root.pages.map(() => undefined);
    if (isCurrent && pages.every(page => page !== undefined))
      return {index: {rootText, pages, setAside: root.setAside}, repairs: []};
    return this.rebuild({pages, setAside: root.setAside});
  }

  /** What the root alone tells, unless it is damaged or of another version. */
  readPinned(rootText: string | null): {page: Page<Summary>; setAside: string[]} | undefined {
    const root = decodeRoot(rootText);
    if (!root?.pinned || !this.isCurrent(root)) return undefined;
    const page = decodePage<Summary>(JSON.stringify(root.pinned.rows), root.pinned.checksum);
    return page && {page, setAside: root.setAside};
  }

  /** Lists the records that can be read and no others, after setting aside the root's text. */
  readAfresh(rootText: string | null): Promise<IndexRead<Summary>> {
    return this.rebuild({damagedText: rootText ?? undefined, skipsUnreadable: true});
  }

  private isCurrent(root: Root): boolean {
    const {migrations, summaryVersion} = this.definition;
    return root.version === versionAfter(migrations) && root.summaryVersion === summaryVersion;
  }

  /** The key is empty, or damaged, or from the time when it held all the records itself. */
  private async readWithoutRoot(text: string | null): Promise<IndexRead<Summary> | 'newer'> {
    const decoded = decode(text, this.definition);
    if (decoded.kind === 'newer') return 'newer';
    const read = await this.rebuild({
      unmoved: decoded.items,
      setAside: decoded.setAside,
      damagedText: decoded.kind === 'damaged' ? (text ?? '') : undefined,
    });
    const {pages, setAside} = read.index;
    const isUnused = text === null && pages.length + setAside.length === 0;
    return isUnused ? {index: {rootText: null, pages, setAside}, repairs: []} : read;
  }

  private async readPages(
    root: Root,
    known?: Index<Summary>,
  ): Promise<(Page<Summary> | undefined)[]> {
    const keyOf = (number: number): string => pageKey(this.definition.key, number);
    const kept = root.pages.map((sum, number) =>
      known?.pages[number]?.checksum === sum ? known.pages[number] : undefined,
    );
    const texts = await this.storage
      .read(kept.flatMap((page, number) => (page ? [] : keyOf(number))))
      // A page that cannot be read is made again, like a damaged one.
      .catch(() => undefined);
    return root.pages.map(
      (sum, number) => kept[number] ?? decodePage(texts?.get(keyOf(number)), sum),
    );
  }

  private async rebuild(from: {
    /** Records on the whole ones among these are not read. */
    pages?: readonly (Page<Summary> | undefined)[];
    /** Records that have yet to get a key of their own, the newest first. */
    unmoved?: readonly T[];
    setAside?: readonly string[];
    damagedText?: string;
    skipsUnreadable?: boolean;
  }): Promise<IndexRead<Summary>> {
    const {definition} = this;
    const {key, summaryOf} = definition;
    const {pages = [], unmoved = []} = from;
    const rows = new Map<string, Row<Summary>>();
    for (const page of pages) for (const row of page?.rows ?? []) rows.set(row.summary.id, row);
    const setAside = [...(from.setAside ?? [])];
    const repairs: [string, string][] = [];
    const putAside = (text: string): void => {
      const asideKey = newSetAsideKey(key);
      repairs.push([asideKey, text]);
      setAside.push(asideKey);
    };
    if (from.damagedText !== undefined) putAside(from.damagedText);

    const unmovedIds = new Set(unmoved.map(({id}) => id));
    const newerIds = new Set<string>();
    const unlisted = idsAmong(key, await this.storage.store.getAllKeys()).filter(
      id => !rows.has(id),
    );
    for (const ids of chunksOf(unlisted, from.skipsUnreadable ? 1 : undefined)) {
      const keys = ids.map(id => recordKey(key, id));
      const texts = await this.storage.read(keys).catch(error => {
        if (!from.skipsUnreadable) throw error;
      });
      for (const id of ids) {
        const stored = decodeRecord(id, texts?.get(recordKey(key, id)), definition);
        if (stored.kind === 'whole')
          rows.set(id, {order: stored.order, summary: summaryOf(stored.record)});
        else if (stored.kind === 'damaged' && unmovedIds.has(id)) putAside(stored.text);
        else if (stored.kind !== 'absent') setAside.push(recordKey(key, id));
        if (stored.kind === 'newer') newerIds.add(id);
      }
    }

    // A record that already has its key got it in an earlier attempt, which was cut off.
    [...unmoved].reverse().forEach((record, order) => {
      if (rows.has(record.id) || newerIds.has(record.id)) return;
      rows.set(record.id, {order, summary: summaryOf(record)});
      repairs.push([recordKey(key, record.id), encodeRecord(record, order, definition)]);
    });
    const sorted = [...rows.values()].sort((a, b) => a.order - b.order);
    const {index, writes} = encodeIndex(definition, {pages: pagesOf(sorted), setAside}, pages);
    return {index, repairs: [...repairs, ...writes]};
  }
}
