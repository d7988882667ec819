import type {ReactElement} from 'react';
import type {StackProps} from '../../../navigation/routes';
import type {Draft} from '../../../services/editor/draft';
import type {DraftStore} from '../../../services/editor/draftStore';
import type {Section} from '../../../services/sampling';
import {NozzleStep} from './NozzleStep';
import {SectionStep} from './SectionStep';
import {TraverseStep} from './TraverseStep';
import {useDraft} from './useDraft';
import {useKeptDraft} from '../useKeptDraft';

type Props = Pick<StackProps<'Editor'>, 'navigation'> & {
  store: DraftStore;
  opened: Draft;
  changed: boolean;
};

export function ShownStep({store, opened, changed, navigation}: Props): ReactElement {
  const {draft, state} = useDraft(store, read => read);
  // Kept from here, so that a draft which cannot be drawn is never stored.
  useKeptDraft(draft, opened);
  const editing = {draft, state, dispatch: store.dispatch};
  const addDuct = (id: string, section?: Section): void =>
    navigation.navigate('Duct', {id, section});
  const addPitot = (id: string): void => navigation.navigate('Pitot', {id});
  const addNozzle = (): void => navigation.navigate('Nozzle', {});
  if (draft.step === 'traverse') return <TraverseStep {...editing} onAddPitot={addPitot} />;
  if (draft.step === 'nozzle') return <NozzleStep {...editing} onAddNozzle={addNozzle} />;
  return (
    <SectionStep
      {...editing}
      autoFocus={!changed && draft.section.texts.diameterMm === ''}
      onAddDuct={addDuct}
    />
  );
}
