import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Draft} from '../services/editor/draft';
import type {Section} from '../services/sampling';

export type Routes = {
  Tabs: undefined;
  /** `resumed` is the draft as it stood before a restart. */
  Editor: {opened: Draft; resumed?: Draft};
  /** An `id` that is not in the library is the one that a new item gets. A new duct starts from `section`. */
  Duct: {id?: string; section?: Section};
  Pitot: {id?: string};
  Nozzle: {id?: string};
  Result: {id: string};
  Positions: {id: string};
  /** An unfinished run, a step at a time: the set-up, each point, and "After". */
  RunPoint: {id: string};
  /** Any run, finished or not. It opens at the weights if asked to. */
  RunTable: {id: string; part?: 'weights'};
  /** A finished run. */
  Run: {id: string};
  Settings: undefined;
  Help: undefined;
  AddInstrument: undefined;
  /** These three take the instrument's id. */
  Dashboard: {id: string};
  SendPlan: {id: string};
  InstrumentReports: {id: string};
  Report: {id: string};
};

export type StackProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps = {navigation: Pick<StackProps<'Tabs'>['navigation'], 'navigate'>};
