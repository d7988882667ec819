import {z} from 'zod';
import {parseJson} from '../text/json';
import {migrate, versionAfter, type Migration} from './migrations/migration';

/** Android stores a value over about 2 MB and then cannot read it back. */
export const MOST_BYTES = 1_900_000;

/** How one kind of record is stored: today's schema, and the steps that lead to it. */
export type Format<T> = {schema: z.ZodType<T>; migrations: readonly Migration[]};

export type Contents<T> = {
  items: readonly T[];
  /** Keys that hold damaged text which the user has not yet dismissed. */
  setAside: readonly string[];
};

export type Decoded<T> =
  | {kind: 'newer'}
  | ({kind: 'whole'} & Contents<T>)
  /** `items` are the records that could still be read. */
  | ({kind: 'damaged'} & Contents<T>);

const versionSchema = z.object({version: z.int().min(1)});
const envelopeSchema = versionSchema.extend({
  items: z.array(z.unknown()),
  setAside: z.array(z.string()).catch([]),
});

/** Older records are migrated as they are read. The stored text changes only at the next write. */
export function decode<T extends {id: string}>(
  text: string | null,
  {schema, migrations}: Format<T>,
): Decoded<T> {
  if (text === null) return {kind: 'whole', items: [], setAside: []};
  const json = parseJson(text);
  if ((versionSchema.safeParse(json).data?.version ?? 0) > versionAfter(migrations))
    return {kind: 'newer'};
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return {kind: 'damaged', items: [], setAside: []};

  const byId = new Map<string, T>();
  for (const stored of envelope.items) {
    const item = schema.safeParse(migrate(stored, envelope.version, migrations)).data;
    if (item && !byId.has(item.id)) byId.set(item.id, item);
  }
  const kind = byId.size === envelope.items.length ? 'whole' : 'damaged';
  return {kind, items: [...byId.values()], setAside: envelope.setAside};
}

export function encode<T>(
  {items, setAside}: Contents<T>,
  migrations: readonly Migration[],
): string {
  const version = versionAfter(migrations);
  return JSON.stringify({version, items, ...(setAside.length > 0 && {setAside})});
}
