import {z} from 'zod';
import {traverseGridSchema} from './traverse';

const valueSchema = z.union([z.number(), z.string(), z.boolean()]);
export type Value = z.infer<typeof valueSchema>;

/** Names one value of a record. A reading also has its point, and the grid that it was typed for. */
const placeSchema = z.object({
  field: z.string(),
  point: z.int().optional(),
  grid: traverseGridSchema.optional(),
});
export type Place = z.infer<typeof placeSchema>;

export type Fact = Place & {value: Value};

/** A value that was blank, or now is, has no `from` or no `to`. */
const changeSchema = placeSchema.extend({from: valueSchema.optional(), to: valueSchema.optional()});
export type Change = z.infer<typeof changeSchema>;

export const historyEntrySchema = z.object({
  kind: z.enum(['created', 'edited', 'recalculated', 'migrated', 'imported']),
  at: z.iso.datetime(),
  operator: z.string().optional(),
  version: z.string(),
  inputs: z.array(changeSchema),
  results: z.array(changeSchema),
  /** Of an import that kept the record beside another version of it: the id that it had before. */
  copyOf: z.string().optional(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** An import tells how a record came here. It is no change to the record. */
export function withoutImports(history: readonly HistoryEntry[]): HistoryEntry[] {
  return history.filter(({kind}) => kind !== 'imported');
}

export function lastImportOf(history: readonly HistoryEntry[]): HistoryEntry | undefined {
  return history.filter(({kind}) => kind === 'imported').at(-1);
}

/** One fact for each value that is given. */
export function factsOf(
  values: Record<string, Value | undefined>,
  place: Omit<Place, 'field'> = {},
): Fact[] {
  return Object.entries(values).flatMap(([field, value]) =>
    value === undefined ? [] : {field, ...place, value},
  );
}

function keyOf({field, point, grid}: Place): string {
  return [field, point, grid?.shape, grid?.lines, grid?.pointsPerLine].join();
}

export function changesBetween(older: readonly Fact[], newer: readonly Fact[]): Change[] {
  const changes = new Map<string, Change>();
  for (const {value, ...place} of newer) changes.set(keyOf(place), {...place, to: value});
  for (const {value, ...place} of older)
    changes.set(keyOf(place), {...place, ...changes.get(keyOf(place)), from: value});
  return [...changes.values()].filter(({from, to}) => from !== to);
}
