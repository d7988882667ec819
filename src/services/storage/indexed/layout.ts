import {z} from 'zod';
import {parseJson} from '../../text/json';
import {isNewer, recordFrom, versionSchema, type Format} from '../envelope';
import {versionAfter} from '../migrations/migration';

export type Identified = {id: string};

export type Definition<T, Summary> = Format<T> & {
  key: string;
  /** Plural, for messages. */
  label: string;
  /** What lists need to know of a record. Plain JSON. */
  summaryOf: (record: T) => Summary;
  /** Raise it whenever `summaryOf` changes. The index is then made again from the records. */
  summaryVersion: number;
  /** Picks the few summaries that a launch needs. The root then holds a copy of them. */
  isPinned?: (summary: Summary) => boolean;
};

export const recordKey = (key: string, id: string): string => `${key}.record.${id}`;
export const pageKey = (key: string, page: number): string => `${key}.page.${page}`;

export function idsAmong(key: string, keys: readonly string[]): string[] {
  const prefix = recordKey(key, '');
  return keys.filter(each => each.startsWith(prefix)).map(each => each.slice(prefix.length));
}

/** Under the collection's own key. A page is whole if it has the checksum that is listed here. */
const rootSchema = versionSchema.extend({
  summaryVersion: z.int(),
  pages: z.array(z.number()),
  setAside: z.array(z.string()),
  pinned: z.object({checksum: z.number(), rows: z.unknown()}).optional(),
});
export type Root = z.infer<typeof rootSchema>;

export function decodeRoot(text: string | null): Root | undefined {
  return rootSchema.safeParse(parseJson(text ?? '')).data;
}

/** `order` counts up as records are added, so that a rebuilt list is in the same order. */
const recordSchema = versionSchema.extend({order: z.int().min(0).catch(0), item: z.unknown()});

export type Stored<T> =
  | {kind: 'whole'; record: T; order: number}
  | {kind: 'absent'}
  | {kind: 'damaged' | 'newer'; text: string};

export function decodeRecord<T extends Identified>(
  id: string,
  text: string | undefined,
  format: Format<T>,
): Stored<T> {
  if (text === undefined) return {kind: 'absent'};
  const json = parseJson(text);
  if (isNewer(json, format.migrations)) return {kind: 'newer', text};
  const envelope = recordSchema.safeParse(json).data;
  const record = envelope && recordFrom(envelope.item, envelope.version, format);
  return envelope && record?.id === id
    ? {kind: 'whole', record, order: envelope.order}
    : {kind: 'damaged', text};
}

export function encodeRecord<T>(item: T, order: number, {migrations}: Format<T>): string {
  return JSON.stringify({version: versionAfter(migrations), order, item});
}
