import {z} from 'zod';
import {parseJson} from '../text/json';

export const FORMAT_VERSION = 1;

/** Android stores a value over about 2 MB and then cannot read it back. */
export const MOST_BYTES = 1_900_000;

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

const newerSchema = z.object({version: z.number().gt(FORMAT_VERSION)});
const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  items: z.array(z.unknown()),
  setAside: z.array(z.string()).catch([]),
});

export function decode<T extends {id: string}>(
  text: string | null,
  schema: z.ZodType<T>,
): Decoded<T> {
  if (text === null) return {kind: 'whole', items: [], setAside: []};
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope)
    return newerSchema.safeParse(json).success
      ? {kind: 'newer'}
      : {kind: 'damaged', items: [], setAside: []};

  const byId = new Map<string, T>();
  for (const stored of envelope.items) {
    const item = schema.safeParse(stored).data;
    if (item && !byId.has(item.id)) byId.set(item.id, item);
  }
  const kind = byId.size === envelope.items.length ? 'whole' : 'damaged';
  return {kind, items: [...byId.values()], setAside: envelope.setAside};
}

export function encode<T>({items, setAside}: Contents<T>): string {
  return JSON.stringify({version: FORMAT_VERSION, items, ...(setAside.length > 0 && {setAside})});
}
