import {v4 as uuid} from 'uuid';
import type {Batch} from '../storage/storage';
import {readEntry, type Entry} from './entries';
import {isTaken} from './finding';
import {merge, type Target} from './merge';
import {addFinding, emptyPreview, type Preview} from './preview';
import type {Source} from './source';

/** A part is one transaction. These keep it short, and far below the 999 keys of older Android. */
const PART_CHARACTERS = 400_000;
const PART_RECORDS = 200;

/** Merges a part into the phone as it is now, which may no longer be as the preview found it. */
export async function applyPart(target: Target, batch: Batch, json: string): Promise<void> {
  const entries = (JSON.parse(json) as unknown[]).flatMap(
    each => readEntry(target.store, each).entry ?? [],
  );
  await (await merge(target, entries)).writeTo(batch);
}

/**
 * The entries of a source that would change this phone. The first part stays in memory, so a small
 * import is one transaction. The others wait in the journal, where nothing else sees them.
 */
export class Staging {
  readonly id = uuid();
  private first: string | undefined;
  private stagedParts = 0;
  private open = {texts: [] as string[], characters: 0, records: 0};

  constructor(private readonly target: Target) {}

  async read(
    source: Source,
    signal: AbortSignal,
    onProgress: (share: number) => void,
  ): Promise<Preview> {
    const preview = emptyPreview();
    const cover = await source(async (entries, share) => {
      signal.throwIfAborted();
      if (entries.length > 0) await this.take(entries, preview);
      onProgress(share);
    });
    await this.closePart();
    signal.throwIfAborted();
    return {...preview, cover};
  }

  /** The one write before which nothing has changed, and after which the rest has to follow. */
  commit(): Promise<void> {
    const {store, signature} = this.target;
    return store.transact(async batch => {
      if (this.stagedParts > 0) await store.imports.commitIn(batch, this.id, signature.at);
      await applyPart(this.target, batch, this.first ?? '[]');
    });
  }

  private async take(jsons: unknown[], preview: Preview): Promise<void> {
    const {store} = this.target;
    const whole: {json: unknown; entry: Entry}[] = [];
    for (const json of jsons) {
      const {entry, damaged} = readEntry(store, json);
      preview.damaged += damaged;
      if (entry) whole.push({json, entry});
    }
    const entries = whole.map(({entry}) => entry);
    const {findings} = await store.transact(() => merge(this.target, entries));
    for (const [place, {json, entry}] of whole.entries()) {
      const own = findings[place] ?? [];
      for (const finding of own) addFinding(preview, finding);
      if (!own.some(({relation}) => isTaken(relation))) continue;
      // A report's file is written outside the transaction, so only the journal can vouch for it.
      if (entry.type === 'reports' && this.first === undefined) await this.closePart();
      await this.keep(JSON.stringify(json), own.length);
    }
  }

  private async keep(text: string, records: number): Promise<void> {
    const {open} = this;
    open.texts.push(text);
    open.characters += text.length;
    open.records += records;
    if (open.characters >= PART_CHARACTERS || open.records >= PART_RECORDS) await this.closePart();
  }

  private async closePart(): Promise<void> {
    const {texts} = this.open;
    const json = `[${texts.join()}]`;
    this.open = {texts: [], characters: 0, records: 0};
    if (this.first === undefined) this.first = json;
    else if (texts.length > 0)
      await this.target.store.imports.stage(this.id, this.stagedParts++, json);
  }
}
