import {useEffect, useState, type ReactElement} from 'react';
import {Page} from '../../../components/base/Page';
import type {StackProps} from '../../../navigation/routes';
import {hasChanges} from '../../../services/editor/draftChanges';
import {DraftStore} from '../../../services/editor/draftStore';
import type {Edit} from '../../../services/editor/edits';
import {useLeaveGuard} from '../../shared/useLeaveGuard';
import {EditorBar} from './EditorBar';
import {EditorTabs} from './EditorTabs';
import {NozzleChange} from './NozzleChange';
import {RecalculationNotice} from './RecalculationNotice';
import {ReadingsChange} from './ReadingsChange';
import {SaveQuestions} from './SaveQuestions';
import {ShownStep} from './ShownStep';
import {useDraft} from './useDraft';
import {useStepMoves} from './useStepMoves';
import {SaveNotices} from '../SaveNotices';
import {useSave} from '../useSave';

export function EditorScreen({navigation, route: {params}}: StackProps<'Editor'>): ReactElement {
  const {opened} = params;
  const [store] = useState(() => new DraftStore(params.resumed ?? opened));
  const id = useDraft(store, ({draft}) => draft.id);
  const step = useDraft(store, ({draft}) => draft.step);
  const changed = useDraft(store, ({draft, state}) => hasChanges(draft, opened, state));
  const {page, showStep, showField, showCheck} = useStepMoves(step, store.dispatch);
  const {savedId, ...saving} = useSave(opened);
  const [asking, setAsking] = useState(false);
  const guard = useLeaveGuard(changed && !savedId, {offersDraft: true});

  useEffect(() => {
    if (savedId) navigation.popTo('Result', {id: savedId});
  }, [savedId, navigation]);

  const save = (answers: Edit[]): void => {
    setAsking(false);
    answers.forEach(store.dispatch);
    saving.save(store.draft.getState());
  };

  const footer = (
    <>
      <SaveNotices failure={saving.failure} conflict={saving.conflict} />
      {step === 'section' && <ReadingsChange store={store} />}
      {step !== 'nozzle' && <NozzleChange store={store} />}
      <EditorBar
        {...{store, step}}
        busy={saving.busy}
        onSave={() => save([])}
        onAsk={() => setAsking(true)}
        onShowProblem={showField}
        onShowCheck={showCheck}
      />
    </>
  );
  return (
    <Page
      controller={page}
      header={<EditorTabs store={store} shown={step} onShow={showStep} />}
      footer={footer}
    >
      <RecalculationNotice id={id} />
      <ShownStep {...{store, opened, changed, navigation}} />
      {asking && <SaveQuestions store={store} onAnswered={save} onClose={() => setAsking(false)} />}
      {guard}
    </Page>
  );
}
