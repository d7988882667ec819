import type {z} from 'zod';
import {lastBackupSchema, type LastBackup} from './backup/lastBackup';
import {instrumentSchema, type Instrument} from './instruments/instrument';
import type {Device} from './platform/types';
import type {Calculations} from './calculation/store';
import {SUMMARY_VERSION, summaryOf} from './calculation/summary';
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
import {runSchema} from './runs/run';
import {runNumberSchema, type RunNumber, type Runs} from './runs/store';
import {isOpenRun, RUN_SUMMARY_VERSION, runSummaryOf} from './runs/summary';
import {Collection} from './storage/collection';
import {IndexedCollection} from './storage/indexed/indexedCollection';
import {Journal} from './storage/journal';
import {MIGRATIONS} from './storage/migrations';
import {Storage} from './storage/storage';

export type Database = {
  /** Changes several collections at once, or none. */
  transact: Storage['transact'];
  calculations: Calculations;
  runs: Runs;
  runNumbers: Collection<RunNumber>;
  editor: Collection<OpenEditor>;
  ducts: Collection<Duct>;
  pitots: Collection<Pitot>;
  nozzles: Collection<Nozzle>;
  preferences: Collection<Preferences>;
  instruments: Collection<Instrument>;
  reports: Collection<Report>;
  backups: Collection<LastBackup>;
  imports: Journal;
};

/** Reads every collection. Never rejects: each one shows its own trouble. */
export async function openDatabase({
  store,
  tabs,
}: Pick<Device, 'store' | 'tabs'>): Promise<Database> {
  const storage = new Storage(store, tabs);
  const collection = <T extends {id: string}>(
    key: keyof typeof MIGRATIONS,
    schema: z.ZodType<T>,
    label: string = key,
  ): Collection<T> => new Collection(storage, {key, label, schema, migrations: MIGRATIONS[key]});
  const collections = {
    calculations: new IndexedCollection(storage, {
      key: 'calculations',
      label: 'calculations',
      schema: storedCalculationSchema,
      migrations: MIGRATIONS.calculations,
      summaryOf,
      summaryVersion: SUMMARY_VERSION,
    }),
    runs: new IndexedCollection(storage, {
      key: 'runs',
      label: 'runs',
      schema: runSchema,
      migrations: MIGRATIONS.runs,
      summaryOf: runSummaryOf,
      summaryVersion: RUN_SUMMARY_VERSION,
      isPinned: isOpenRun,
    }),
    runNumbers: collection('runNumbers', runNumberSchema, 'run numbers'),
    editor: collection('editor', openEditorSchema, 'editor contents'),
    ducts: collection('ducts', ductSchema),
    pitots: collection('pitots', pitotSchema),
    nozzles: collection('nozzles', nozzleSchema),
    preferences: collection('preferences', preferencesSchema),
    instruments: collection('instruments', instrumentSchema),
    reports: collection('reports', reportSchema),
    backups: collection('backups', lastBackupSchema, 'backup dates'),
    imports: new Journal(storage, 'imports'),
  };
  await Promise.all(
    Object.values(collections).map(each =>
      'loadPinned' in each ? each.loadPinned() : each.load(),
    ),
  );
  return {...collections, transact: job => storage.transact(job)};
}
