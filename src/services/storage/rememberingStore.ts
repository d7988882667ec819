import type {KeyValueStore} from '../platform/types';

/** By key. Null is a key that holds nothing. */
type Texts = Record<string, string | null>;

/** Enough for a record and its index. */
const MOST_KEYS = 4;

/**
 * Remembers the few texts last read or written, so that storing a keystroke need not read them again.
 * Its user calls `forget` whenever anyone else may have written.
 */
export class RememberingStore implements KeyValueStore {
  /** A write replaces the map, so what a slower read brings back is not remembered. */
  private known = new Map<string, string | null>();

  constructor(private readonly store: KeyValueStore) {}

  forget(): void {
    this.known = new Map();
  }

  async getItem(key: string): Promise<string | null> {
    const texts = await this.read([key], async () => ({[key]: await this.store.getItem(key)}));
    return texts[key] ?? null;
  }

  getMany(keys: string[]): Promise<Texts> {
    return this.read(keys, () => this.store.getMany(keys));
  }

  setItem(key: string, text: string): Promise<void> {
    return this.write({[key]: text}, () => this.store.setItem(key, text));
  }

  setMany(texts: Record<string, string>): Promise<void> {
    return this.write(texts, () => this.store.setMany(texts));
  }

  removeMany(keys: string[]): Promise<void> {
    const texts = Object.fromEntries(keys.map(key => [key, null]));
    return this.write(texts, () => this.store.removeMany(keys));
  }

  getAllKeys(): Promise<string[]> {
    return this.store.getAllKeys();
  }

  private async read(keys: string[], fromStore: () => Promise<Texts>): Promise<Texts> {
    const {known} = this;
    if (keys.every(key => known.has(key)))
      return Object.fromEntries(keys.map(key => [key, known.get(key) ?? null]));
    const texts = await fromStore();
    remember(known, texts);
    return texts;
  }

  /** After a write that fails, nothing is known. */
  private async write(texts: Texts, toStore: () => Promise<void>): Promise<void> {
    const known = new Map(this.known);
    this.forget();
    await toStore().finally(() => this.forget());
    remember(known, texts);
    this.known = known;
  }
}

function remember(known: Map<string, string | null>, texts: Texts): void {
  for (const [key, text] of Object.entries(texts)) known.set(key, text);
  if (known.size > MOST_KEYS) known.clear();
}
