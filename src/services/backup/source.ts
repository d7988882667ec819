import {JSONParser} from '@streamparser/json';
import type {PickedFile} from '../platform/types';
import {packedItem, packedJob} from './entries';
import {coverSchema, FORMAT, FORMAT_VERSION, MOST_FILE_BYTES, RefusedFile} from './format';
import type {Cover} from './format';
import {ITEM_TYPES, type ItemCollections, type ItemType, type Store} from './store';

/** The screen gets its turn between reads. */
const BYTES_PER_READ = 128 * 1024;

/** Hands over its entries a few at a time, with the share that is read. Only a file has a cover. */
export type Source = (
  take: (entries: unknown[], share: number) => Promise<void>,
) => Promise<Cover | undefined>;

async function readEntries(file: PickedFile, take: Parameters<Source>[0]): Promise<Cover> {
  if (file.size > MOST_FILE_BYTES) throw new RefusedFile('large');
  if (file.size === 0) throw new RefusedFile('empty');
  const cover: Record<string, unknown> = {};
  const entries: unknown[] = [];
  const parser = new JSONParser({
    paths: [...coverSchema.keyof().options.map(key => `$.${key}`), '$.entries.*'],
    keepStack: false,
  });
  parser.onValue = ({key, value, stack}) => {
    if (stack.length > 1) entries.push(value);
    else cover[String(key)] = value;
  };
  const refusal = (reason: 'damaged' | 'truncated'): RefusedFile =>
    new RefusedFile(cover.format === FORMAT ? reason : 'foreign');

  for (let at = 0; at < file.size;) {
    const bytes = await file.read(at, Math.min(BYTES_PER_READ, file.size - at));
    if (bytes.length === 0) break;
    at += bytes.length;
    try {
      parser.write(bytes);
    } catch {
      throw refusal('damaged');
    }
    if (cover.format === FORMAT && Number(cover.version) > FORMAT_VERSION)
      throw new RefusedFile('newer');
    await take(entries.splice(0), at / file.size);
  }
  if (!parser.isEnded) throw refusal('truncated');
  const whole = coverSchema.safeParse(cover).data;
  if (!whole) throw refusal('damaged');
  return whole;
}

export function fileSource(file: PickedFile): Source {
  return take => readEntries(file, take).finally(() => file.release());
}

/** Reports are not among them: the Reports tab restores those from their files. */
const RESCUABLE = ['calculations', 'runs', ...ITEM_TYPES] as const;

async function rescuedItems<Type extends ItemType>(
  store: ItemCollections,
  type: Type,
): Promise<object[]> {
  return (await store[type].rescue()).map(item => packedItem(store, {type, item}));
}

async function rescued(store: Store, type: (typeof RESCUABLE)[number]): Promise<object[]> {
  if (type === 'calculations') {
    const found = await store.calculations.rescue();
    return found.map(calculation => packedJob(store, {type: 'job', calculation, runs: []}));
  }
  if (type !== 'runs') return rescuedItems(store, type);
  return (await store.runs.rescue()).map(run => packedJob(store, {type: 'job', runs: [run]}));
}

/** The whole records in a collection's set-aside text. Undefined where Import has no use for them. */
export function setAsideSource(store: Store, collection: object): Source | undefined {
  const type = RESCUABLE.find(each => store[each] === collection);
  if (!type) return undefined;
  return async take => {
    const entries = await rescued(store, type);
    for (const [place, entry] of entries.entries())
      await take([entry], (place + 1) / entries.length);
    return undefined;
  };
}
