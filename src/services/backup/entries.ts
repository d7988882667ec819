import {z} from 'zod';
import type {Calculation} from '../calculation/calculation';
import {isNewerFile, reportIn, type StoredReport} from '../reports/file';
import type {Report} from '../reports/report';
import type {Run} from '../runs/run';
import {isNewer, recordFrom, versionSchema, type Format} from '../storage/envelope';
import {versionAfter} from '../storage/migrations/migration';
import {RefusedFile} from './format';
import {safeId} from './ids';
import {ITEM_TYPES, type ItemCollections, type Items, type ItemType, type Store} from './store';

/** Runs whose calculation is lost travel without one. */
export type Job = {type: 'job'; calculation?: Calculation; runs: Run[]; highestDeleted?: number};
export type ReportEntry = {type: 'reports'; item: Report; content: StoredReport};
export type ItemEntry<Type extends ItemType = ItemType> = {type: Type; item: Items[Type]};
export type Entry = Job | ReportEntry | ItemEntry;

const packedSchema = versionSchema.extend({item: z.unknown()});
const entrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('job'),
    calculation: z.unknown().optional(),
    runs: z.array(z.unknown()),
    highestDeleted: z.int().min(0).optional(),
  }),
  packedSchema.extend({type: z.literal('reports'), file: z.unknown()}),
  packedSchema.extend({type: z.enum(ITEM_TYPES)}),
]);

/** A record with its collection's version, as storage has it. */
export function packed<T>(item: T, {format}: {format: Format<T>}): z.infer<typeof packedSchema> {
  return {version: versionAfter(format.migrations), item};
}

export function packedJob(store: Store, {calculation, runs, highestDeleted}: Job): object {
  return {
    type: 'job',
    calculation: calculation && packed(calculation, store.calculations),
    runs: runs.map(run => packed(run, store.runs)),
    highestDeleted,
  };
}

export function packedItem<Type extends ItemType>(
  store: ItemCollections,
  {type, item}: ItemEntry<Type>,
): object {
  return {type, ...packed(item, store[type])};
}

function unpacked<T extends {id: string}>(
  json: unknown,
  {format}: {format: Format<T>},
): T | undefined {
  if (isNewer(json, format.migrations)) throw new RefusedFile('newer');
  const envelope = packedSchema.safeParse(json).data;
  const record = envelope && recordFrom(envelope.item, envelope.version, format);
  return record && {...record, id: safeId(record.id)};
}

function unpackedItem<Type extends ItemType>(
  store: ItemCollections,
  type: Type,
  json: unknown,
): ItemEntry<Type> | undefined {
  const item = unpacked(json, store[type]);
  return item && {type, item};
}

/** Reads an entry through storage's schemas and migrations. `damaged` counts the records that fail them. */
export function readEntry(store: Store, json: unknown): {entry?: Entry; damaged: number} {
  const read = entrySchema.safeParse(json).data;
  if (!read) return {damaged: 1};
  if (read.type === 'job') {
    const calculation = unpacked(read.calculation, store.calculations);
    const runs = read.runs.flatMap(run => unpacked(run, store.runs) ?? []);
    const isLost = read.calculation !== undefined && !calculation;
    return {
      entry: {type: 'job', calculation, runs, highestDeleted: read.highestDeleted},
      damaged: Number(isLost) + read.runs.length - runs.length,
    };
  }
  if (read.type === 'reports') {
    if (isNewerFile(read.file)) throw new RefusedFile('newer');
    const item = unpacked(read, store.reports);
    const content = reportIn(read.file);
    return item && content ? {entry: {type: 'reports', item, content}, damaged: 0} : {damaged: 1};
  }
  const entry = unpackedItem(store, read.type, read);
  return {entry, damaged: entry ? 0 : 1};
}
