import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Draft} from '../services/records/draft';

export type Routes = {
  Tabs: undefined;
  /** `resumed` is the draft as it stood before a restart. */
  Editor: {opened: Draft; resumed?: Draft};
  Result: {id: string};
  Positions: {id: string};
};

export type StackProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps = {navigation: Pick<StackProps<'Tabs'>['navigation'], 'navigate'>};
