import {useEffect, useState, type ReactElement} from 'react';
import {Page} from '../../../components/base/Page';
import {useStatusHeight} from '../../../components/check/StatusBadge';
import {SaveBar} from '../../../components/form/SaveBar';
import type {StackProps} from '../../../navigation/routes';
import {openQuestion} from '../../../services/editor/draftChanges';
import {reduceDraft, type Edit} from '../../../services/editor/edits';
import type {Section} from '../../../services/sampling';
import {useLeaveGuard} from '../../shared/useLeaveGuard';
import {EditorStatus, SUMMARY_LINES} from './EditorStatus';
import {EditorTabs} from './EditorTabs';
import {NozzleStep} from './NozzleStep';
import {RecalculationNotice} from './RecalculationNotice';
import {SaveQuestions} from './SaveQuestions';
import {SectionStep} from './SectionStep';
import {TraverseStep} from './TraverseStep';
import {useDraft} from './useDraft';
import {useStepMoves} from './useStepMoves';
import {SaveNotices} from '../SaveNotices';
import {useSave} from '../useSave';

export function EditorScreen({navigation, route: {params}}: StackProps<'Editor'>): ReactElement {
  const {opened} = params;
  const {changed, ...editing} = useDraft(opened, params.resumed);
  const {draft, state, dispatch} = editing;
  const {assessment, problems} = state;
  const statusHeight = useStatusHeight(SUMMARY_LINES);
  const {page, showStep, showField, showCheck} = useStepMoves(draft.step, dispatch);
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

  const addDuct = (id: string, section?: Section): void =>
    navigation.navigate('Duct', {id, section});
  const addPitot = (id: string): void => navigation.navigate('Pitot', {id});
  const addNozzle = (): void => navigation.navigate('Nozzle', {});

  const [problem] = problems.values();
  const footer = (
    <>
      <SaveNotices failure={saving.failure} keptBoth={saving.keptBoth} />
      <SaveBar
        problem={problem}
        busy={saving.busy}
        minHeight={statusHeight}
        onSave={() => (openQuestion(state) ? setAsking(true) : save([]))}
        onShowProblem={showField}
        onPress={showCheck}
      >
        {assessment && (
          <EditorStatus
            verdict={assessment.verdict}
            step={draft.step}
            hasProblem={problem !== undefined}
          />
        )}
      </SaveBar>
    </>
  );
  return (
    <Page
      controller={page}
      header={<EditorTabs draft={draft} state={state} onShow={showStep} />}
      footer={footer}
    >
      <RecalculationNotice id={draft.id} />
      {draft.step === 'section' && (
        <SectionStep
          {...editing}
          autoFocus={!changed && draft.section.texts.diameterMm === ''}
          onAddDuct={addDuct}
        />
      )}
      {draft.step === 'traverse' && <TraverseStep {...editing} onAddPitot={addPitot} />}
      {draft.step === 'nozzle' && <NozzleStep {...editing} onAddNozzle={addNozzle} />}
      {asking && <SaveQuestions draft={draft} onAnswered={save} onClose={() => setAsking(false)} />}
      {guard}
    </Page>
  );
}
