import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {ViewInstance} from 'react-native';
import {Failure} from '../../components/base/Notice';
import {Page, usePageController} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {StatusBadge} from '../../components/check/StatusBadge';
import {Field} from '../../components/form/Field';
import {SaveBar} from '../../components/form/SaveBar';
import {useLargeText} from '../../components/theme';
import type {StackProps} from '../../navigation/routes';
import {openQuestion} from '../../services/editor/draftChanges';
import {reduceDraft, type Edit} from '../../services/editor/edits';
import {useLeaveGuard} from '../shared/useLeaveGuard';
import {CheckPanel} from './CheckPanel';
import {DuctPanel} from './DuctPanel';
import {GasPanel} from './GasPanel';
import {NozzlePanel} from './NozzlePanel';
import {PointsPanel} from './PointsPanel';
import {ReadingsPanel} from './ReadingsPanel';
import {SaveQuestions} from './SaveQuestions';
import {useDraft} from './useDraft';
import {useSave} from './useSave';

const NOT_STORED = 'This form could not be stored, so it would not survive a restart.';

export function EditorScreen({navigation, route: {params}}: StackProps<'Editor'>): ReactElement {
  const {opened} = params;
  const {changed, isNotStored, ...editing} = useDraft(opened, params.resumed);
  const {draft, state, dispatch} = editing;
  const {assessment, problems} = state;
  const hasLargeText = useLargeText();
  const page = usePageController();
  const checkPanel = useRef<ViewInstance>(null);
  const {savedId, ...saving} = useSave(opened);
  const [asking, setAsking] = useState(false);
  const guard = useLeaveGuard(changed && !savedId);

  useEffect(() => {
    if (savedId) navigation.popTo('Result', {id: savedId});
  }, [savedId, navigation]);

  const save = (answers: Edit[]): void => {
    setAsking(false);
    answers.forEach(dispatch);
    saving.save(answers.reduce(reduceDraft, draft));
  };

  const inputs = {conditions: draft.conditions, problems, dispatch};
  const footer = (
    <SaveBar
      problem={[...problems.values()][0]}
      failure={saving.failure}
      busy={saving.busy}
      onSave={() => (openQuestion(state) ? setAsking(true) : save([]))}
      onShowProblem={field => page.focus(field)}
      onPress={() => page.scrollTo(checkPanel.current)}
    >
      {assessment && <StatusBadge verdict={assessment.verdict} lines={hasLargeText ? 2 : 3} />}
    </SaveBar>
  );
  return (
    <Page controller={page} footer={footer}>
      <DuctPanel
        {...editing}
        autoFocus={!changed && draft.section.texts.diameterMm === ''}
        onAddDuct={(id, section) => navigation.navigate('Duct', {id, section})}
      />
      <PointsPanel {...editing} />
      <ReadingsPanel {...editing} />
      <CheckPanel {...editing} ref={checkPanel} />
      <Panel>
        <Field
          field="name"
          label="Name"
          value={draft.name}
          problem={problems.get('name')}
          onChange={name => dispatch({type: 'typeName', name})}
        />
        <Failure text={isNotStored ? NOT_STORED : undefined} />
      </Panel>
      <GasPanel
        {...inputs}
        pitot={draft.pitot}
        onAddPitot={id => navigation.navigate('Pitot', {id})}
      />
      <NozzlePanel
        {...inputs}
        basis={draft.basis}
        nozzle={draft.nozzle}
        results={state.results}
        onAddNozzle={() => navigation.navigate('Nozzle', {})}
      />
      {asking && <SaveQuestions draft={draft} onAnswered={save} onClose={() => setAsking(false)} />}
      {guard}
    </Page>
  );
}
