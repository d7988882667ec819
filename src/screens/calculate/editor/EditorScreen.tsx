import {useEffect, useState, type ReactElement} from 'react';
import {Page, usePageController} from '../../../components/base/Page';
import {StatusBadge, useStatusHeight} from '../../../components/check/StatusBadge';
import {SaveBar} from '../../../components/form/SaveBar';
import type {StackProps} from '../../../navigation/routes';
import type {Step} from '../../../services/editor/draft';
import {openQuestion} from '../../../services/editor/draftChanges';
import {reduceDraft, type Edit} from '../../../services/editor/edits';
import {stepOfField} from '../../../services/editor/steps';
import {useLeaveGuard} from '../../shared/useLeaveGuard';
import {CHECK_PART} from './CheckPanel';
import {EditorTabs} from './EditorTabs';
import {NozzleStep} from './NozzleStep';
import {SaveQuestions} from './SaveQuestions';
import {SectionStep} from './SectionStep';
import {TraverseStep} from './TraverseStep';
import {useDraft} from './useDraft';
import {SaveNotices} from '../SaveNotices';
import {useSave} from '../useSave';

export function EditorScreen({navigation, route: {params}}: StackProps<'Editor'>): ReactElement {
  const {opened} = params;
  const {changed, ...editing} = useDraft(opened, params.resumed);
  const {draft, state, dispatch} = editing;
  const {assessment, problems} = state;
  const statusHeight = useStatusHeight(2);
  const page = usePageController();
  const {savedId, ...saving} = useSave(opened);
  const [asking, setAsking] = useState(false);
  const guard = useLeaveGuard(changed && !savedId, {offersDraft: true});

  useEffect(() => {
    if (savedId) navigation.popTo('Result', {id: savedId});
  }, [savedId, navigation]);

  const save = (answers: Edit[]): void => {
    setAsking(false);
    answers.forEach(dispatch);
    saving.save(answers.reduce(reduceDraft, draft));
  };

  const showStep = (step: Step): void => {
    page.reset();
    dispatch({type: 'set', values: {step}});
  };
  const showField = (field: string): void => {
    if (stepOfField(field) !== draft.step) showStep(stepOfField(field));
    page.focus(field);
  };
  const showCheck = (): void => {
    if (draft.step !== 'section') showStep('section');
    page.scrollToPart(CHECK_PART);
  };

  const [problem] = problems.values();
  const footer = (
    <>
      <SaveNotices {...saving} />
      <SaveBar
        problem={problem}
        busy={saving.busy}
        minHeight={statusHeight}
        onSave={() => (openQuestion(state) ? setAsking(true) : save([]))}
        onShowProblem={showField}
        onPress={showCheck}
      >
        {assessment && <StatusBadge verdict={assessment.verdict} lines={problem ? 1 : 2} />}
      </SaveBar>
    </>
  );
  return (
    <Page
      controller={page}
      header={<EditorTabs draft={draft} state={state} onShow={showStep} />}
      footer={footer}
    >
      {draft.step === 'section' && (
        <SectionStep
          {...editing}
          autoFocus={!changed && draft.section.texts.diameterMm === ''}
          onAddDuct={(id, section) => navigation.navigate('Duct', {id, section})}
        />
      )}
      {draft.step === 'traverse' && (
        <TraverseStep {...editing} onAddPitot={id => navigation.navigate('Pitot', {id})} />
      )}
      {draft.step === 'nozzle' && (
        <NozzleStep {...editing} onAddNozzle={() => navigation.navigate('Nozzle', {})} />
      )}
      {asking && <SaveQuestions draft={draft} onAnswered={save} onClose={() => setAsking(false)} />}
      {guard}
    </Page>
  );
}
