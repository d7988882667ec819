import {z} from 'zod';
import {Collection} from './collection';
import {MIGRATIONS} from './migrations';
import {DELETED, type Batch, type Storage} from './storage';
import {MOST_BYTES} from './trouble';

/** A UTF-16 unit is at most three bytes. */
const UNITS_PER_KEY = Math.floor(MOST_BYTES / 3);

const changeSchema = z.object({
  id: z.string(),
  /** For each part, the number of keys that hold it. */
  parts: z.array(z.int()),
  applied: z.int(),
  /** From this moment the change has to be finished. Until then it can be dropped without a trace. */
  committedAt: z.iso.datetime().optional(),
});
export type StagedChange = z.infer<typeof changeSchema>;

const GONE = 'What had been read is no longer stored. Import the file again.';

/** A cut between the halves of an emoji would not survive storage as UTF-8. */
const withEscapedSurrogates = (json: string): string =>
  json.replace(/[\ud800-\udfff]/g, unit => `\\u${unit.charCodeAt(0).toString(16)}`);

/** Changes too large for one transaction: staged in parts, committed by one write, applied part by part. */
export class Journal {
  readonly changes: Collection<StagedChange>;

  constructor(
    private readonly storage: Storage,
    private readonly key: 'imports',
  ) {
    const migrations = MIGRATIONS[key];
    this.changes = new Collection(storage, {key, label: key, schema: changeSchema, migrations});
  }

  load(): Promise<void> {
    return this.changes.load();
  }

  /** Stores part number `part`. The first begins the change. */
  stage(id: string, part: number, json: string): Promise<void> {
    const text = withEscapedSurrogates(json);
    const keys = this.keysOf(id, part, Math.ceil(text.length / UNITS_PER_KEY));
    const pieces = keys.map((key, piece): [string, string] => [
      key,
      text.slice(piece * UNITS_PER_KEY, (piece + 1) * UNITS_PER_KEY),
    ]);
    return this.storage.transact(async batch => {
      await this.changeIn(batch, id, (change = {id, parts: [], applied: 0}) => {
        if (change.parts.length !== part) throw new Error(GONE);
        return {...change, parts: [...change.parts, keys.length]};
      });
      batch.add(`${this.key}.part`, pieces, () => undefined);
    });
  }

  commitIn(batch: Batch, id: string, committedAt: string): Promise<void> {
    return this.changeIn(batch, id, change => {
      if (!change) throw new Error(GONE);
      return {...change, committedAt};
    });
  }

  /** A part leaves the journal in the transaction that applies it. */
  applyNext(id: string, apply: (batch: Batch, json: string) => Promise<void>): Promise<void> {
    return this.storage.transact(async batch => {
      let keys: string[] = [];
      await this.changeIn(batch, id, change => {
        if (!change?.committedAt) return change;
        const {parts, applied} = change;
        keys = this.keysOf(id, applied, parts[applied] ?? 0);
        return applied + 1 < parts.length ? {...change, applied: applied + 1} : undefined;
      });
      if (keys.length === 0) return;
      const pieces = await this.storage.read(keys);
      if (pieces.size < keys.length) throw new Error(GONE);
      await apply(batch, keys.map(key => pieces.get(key)).join(''));
      const removals = keys.map((key): [string, string] => [key, DELETED]);
      batch.add(`${this.key}.part`, removals, () => undefined);
    });
  }

  /** The parts go first, so that this works in a full storage. */
  async drop(id: string): Promise<void> {
    await this.load();
    const change = this.changes.find(id);
    if (!change) return;
    const keys = change.parts.flatMap((count, part) => this.keysOf(id, part, count));
    await this.storage.inTurn(() => this.storage.remove(keys));
    await this.changes.remove(id);
  }

  private keysOf(id: string, part: number, count: number): string[] {
    return Array.from({length: count}, (_, piece) => `${this.key}.part.${id}.${part}.${piece}`);
  }

  private changeIn(
    batch: Batch,
    id: string,
    next: (change: StagedChange | undefined) => StagedChange | undefined,
  ): Promise<void> {
    return this.changes.updateIn(batch, all => {
      const changed = next(all.find(each => each.id === id));
      return [...all.filter(each => each.id !== id), ...(changed ? [changed] : [])];
    });
  }
}
