import {z} from 'zod';
import {parseJson} from '../text/json';
import {migrate, versionAfter, type Migration} from './migrations/migration';
import {wholeRecordsIn} from './rescue';
import type {Trouble} from './trouble';

/** How one kind of record is stored: today's schema, and the steps that lead to it. */
export type Format<T> = {schema: z.ZodType<T>; migrations: readonly Migration[]};

export type Contents<T> = {items: readonly T[]} & Pick<Trouble, 'setAside'>;

export type Decoded<T> =
  | {kind: 'newer'}
  | ({kind: 'whole'} & Contents<T>)
  /** `items` are the records that could still be read. */
  | ({kind: 'damaged'} & Contents<T>);

export const versionSchema = z.object({version: z.int().min(1)});
const envelopeSchema = versionSchema.extend({
  items: z.array(z.unknown()),
  setAside: z.array(z.string()).catch([]),
});

export function isNewer(json: unknown, migrations: readonly Migration[]): boolean {
  return (versionSchema.safeParse(json).data?.version ?? 0) > versionAfter(migrations);
}

/** A stored record of `version` as today's type. Undefined if it is damaged. */
export function recordFrom<T>(stored: unknown, version: number, format: Format<T>): T | undefined {
  return format.schema.safeParse(migrate(stored, version, format.migrations)).data;
}

function rescuedEnvelope(text: string): z.infer<typeof envelopeSchema> {
  const version = Number(/^\{?\s*"version":\s*([1-9]\d*)/.exec(text)?.[1] ?? 1);
  return {version, items: wholeRecordsIn(text), setAside: []};
}

/** Every whole record in text that was set aside. Its version may be lost, so each is tried, the latest first. */
export function recordsRescuedFrom<T>(text: string, format: Format<T>): T[] {
  const envelope = rescuedEnvelope(text);
  if (isNewer(envelope, format.migrations)) return [];
  return envelope.items.flatMap(stored => {
    for (let version = versionAfter(format.migrations); version > 0; version -= 1) {
      const record = recordFrom(stored, version, format);
      if (record) return [record];
    }
    return [];
  });
}

/** Older records are migrated as they are read. The stored text changes only at the next write. */
export function decode<T extends {id: string}>(text: string | null, format: Format<T>): Decoded<T> {
  if (text === null) return {kind: 'whole', items: [], setAside: []};
  const json = parseJson(text);
  if (isNewer(json, format.migrations)) return {kind: 'newer'};
  const intact = envelopeSchema.safeParse(json).data;
  const envelope = intact ?? rescuedEnvelope(text);

  const byId = new Map<string, T>();
  for (const stored of isNewer(envelope, format.migrations) ? [] : envelope.items) {
    const item = recordFrom(stored, envelope.version, format);
    if (item && !byId.has(item.id)) byId.set(item.id, item);
  }
  const kind = byId.size === intact?.items.length ? 'whole' : 'damaged';
  return {kind, items: [...byId.values()], setAside: envelope.setAside};
}

export function encode<T>(
  {items, setAside}: Contents<T>,
  migrations: readonly Migration[],
): string {
  const version = versionAfter(migrations);
  return JSON.stringify({version, items, ...(setAside.length > 0 && {setAside})});
}
