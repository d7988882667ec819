import type {Calculations} from '../calculation/store';
import type {OpenEditor} from '../editor/openEditor';
import type {Instrument} from '../instruments/instrument';
import type {Duct, Nozzle, Pitot} from '../library/items';
import type {Report} from '../reports/report';
import type {RunStore} from '../runs/store';
import type {Preferences} from '../settings/preferences';
import type {Collection} from '../storage/collection';
import type {Journal} from '../storage/journal';
import type {Storage} from '../storage/storage';
import type {LastBackup} from './lastBackup';

/** The collections whose records travel one to an entry, with nothing attached. */
export type Items = {
  preferences: Preferences;
  ducts: Duct;
  pitots: Pitot;
  nozzles: Nozzle;
  instruments: Instrument;
  editor: OpenEditor;
};
export type ItemType = keyof Items;
export const ITEM_TYPES = [
  'preferences',
  'ducts',
  'pitots',
  'nozzles',
  'instruments',
  'editor',
] as const satisfies ItemType[];

export const RECORD_TYPES = ['calculations', 'runs', 'reports', ...ITEM_TYPES] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export type ItemCollections = {[Type in ItemType]: Collection<Items[Type]>};

export type Store = RunStore &
  ItemCollections & {
    transact: Storage['transact'];
    calculations: Calculations;
    reports: Collection<Report>;
    backups: Collection<LastBackup>;
    imports: Journal;
  };
