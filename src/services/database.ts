import type {z} from 'zod';
import {instrumentSchema, type Instrument} from './instruments/instrument';
import type {KeyValueStore} from './platform/types';
import type {Calculation} from './calculation/calculation';
import {storedCalculationSchema} from './calculation/format';
import {preferencesSchema, type Preferences} from './settings/preferences';
import {openEditorSchema, type OpenEditor} from './editor/openEditor';
import {
  ductSchema,
  nozzleSchema,
  pitotSchema,
  type Duct,
  type Nozzle,
  type Pitot,
} from './library/items';
import {reportSchema, type Report} from './reports/report';
import {Collection} from './storage/collection';
import {MIGRATIONS} from './storage/migrations';
import {createQueue} from './storage/queue';

export type Database = {
  calculations: Collection<Calculation>;
  editor: Collection<OpenEditor>;
  ducts: Collection<Duct>;
  pitots: Collection<Pitot>;
  nozzles: Collection<Nozzle>;
  preferences: Collection<Preferences>;
  instruments: Collection<Instrument>;
  reports: Collection<Report>;
};

/** Reads every collection. Never rejects: each one shows its own trouble. */
export async function openDatabase(store: KeyValueStore): Promise<Database> {
  const queue = createQueue();
  const collection = <T extends {id: string}>(
    key: keyof typeof MIGRATIONS,
    schema: z.ZodType<T>,
    label: string = key,
  ): Collection<T> =>
    new Collection(store, queue, {key, label, schema, migrations: MIGRATIONS[key]});
  const database = {
    calculations: collection('calculations', storedCalculationSchema),
    editor: collection('editor', openEditorSchema, 'editor contents'),
    ducts: collection('ducts', ductSchema),
    pitots: collection('pitots', pitotSchema),
    nozzles: collection('nozzles', nozzleSchema),
    preferences: collection('preferences', preferencesSchema),
    instruments: collection('instruments', instrumentSchema),
    reports: collection('reports', reportSchema),
  };
  await Promise.all(Object.values(database).map(each => each.load()));
  return database;
}
