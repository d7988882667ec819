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
import {openQuestion} from '../../services/records/draftChanges';
import {reduceDraft, type Edit} from '../../services/records/edits';
import {readDraft} from '../../services/records/readDraft';
import {stamp} from '../../services/records/stamps';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';
import {useLeaveGuard} from '../shared/useLeaveGuard';
import {CheckPanel} from './CheckPanel';
import {DuctPanel} from './DuctPanel';
import {GasPanel} from './GasPanel';
import {NozzlePanel} from './NozzlePanel';
import {PointsPanel} from './PointsPanel';
import {ReadingsPanel} from './ReadingsPanel';
import {SaveQuestions} from './SaveQuestions';
import {useDraft} from './useDraft';

const UNKEPT = 'This form could not be stored, so it would not survive a restart.';

export function EditorScreen({navigation, route: {params}}: StackProps<'Editor'>): ReactElement {
  const {database, editorKeeper} = useServices();
  const {opened} = params;
  const {changed, unkept, ...editing} = useDraft(opened, params.resumed);
  const {draft, state, dispatch} = editing;
  const {assessment, problems} = state;
  const hasLargeText = useLargeText();
  const page = usePageController();
  const checkPanel = useRef<ViewInstance>(null);
  const saving = useAction();
  const [asking, setAsking] = useState(false);
  const [saved, setSaved] = useState(false);
  const guard = useLeaveGuard(changed && !saved);

  useEffect(() => {
    if (saved) navigation.popTo('Result', {id: draft.id});
  }, [saved, navigation, draft.id]);

  const save = (answers: Edit[]): void => {
    setAsking(false);
    answers.forEach(dispatch);
    const {calculation} = readDraft(answers.reduce(reduceDraft, draft), database.nozzles.items);
    if (!calculation) return;
    saving.run('Not saved.', async () => {
      await database.calculations.save({...calculation, ...stamp(calculation)});
      const {basis} = calculation;
      // The calculation is safe by now, and a basis that is not remembered is only asked for again.
      if (basis && basis !== opened.basis)
        await database.preferences.save({id: 'preferences', basis}).catch(() => undefined);
      await editorKeeper.forget();
      setSaved(true);
    });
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
        <Failure text={unkept ? UNKEPT : undefined} />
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
