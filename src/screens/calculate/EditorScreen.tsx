import {useDeferredValue, useEffect, useRef, useState, type ReactElement} from 'react';
import type {ViewInstance} from 'react-native';
import {Failure} from '../../components/base/Notice';
import {Page, usePageController} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {CompliancePanel} from '../../components/check/CompliancePanel';
import {StatusBadge} from '../../components/check/StatusBadge';
import {Field} from '../../components/form/Field';
import {SaveBar} from '../../components/form/SaveBar';
import {hasLargeText} from '../../components/theme';
import type {StackProps} from '../../navigation/routes';
import type {Draft} from '../../services/records/draft';
import {hasFlowReadings, settled, withAnswer, withGridForm} from '../../services/records/edits';
import {readDraft} from '../../services/records/readDraft';
import {stamp} from '../../services/records/stamps';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';
import {useLeaveGuard} from '../shared/useLeaveGuard';
import {Corrections} from './Corrections';
import {DuctPanel} from './DuctPanel';
import {GasPanel} from './GasPanel';
import {NozzlePanel} from './NozzlePanel';
import {PointsPanel} from './PointsPanel';
import {ReadingsPanel} from './ReadingsPanel';
import {SaveQuestion} from './SaveQuestion';
import {useDraft} from './useDraft';
import {useShareStatement} from './useShareStatement';

const UNKEPT = 'This form could not be stored, so it would not survive a restart.';

export function EditorScreen({navigation, route: {params}}: StackProps<'Editor'>): ReactElement {
  const {database, editorKeeper} = useServices();
  const {changed, unkept, ...editing} = useDraft(params.opened, params.resumed);
  const {draft, state, edit} = editing;
  const {assessment, problems} = state;
  // The verdict is drawn first, and the figures at the foot of the page just after it.
  const results = useDeferredValue(state.results);
  const page = usePageController();
  const checkPanel = useRef<ViewInstance>(null);
  const saving = useAction();
  const statement = useShareStatement(draft.name);
  const [asking, setAsking] = useState(false);
  const [saved, setSaved] = useState(false);
  const guard = useLeaveGuard(changed && !saved);

  useEffect(() => {
    if (saved) navigation.popTo('Result', {id: draft.id});
  }, [saved, navigation, draft.id]);

  const save = (next: Draft, unanswered = false): void => {
    const read = readDraft(next, database.nozzles.items);
    const {calculation} = read;
    const mustAsk =
      Boolean(read.proposal) || (read.assessment?.verdict.heldForAnswer === true && !unanswered);
    edit(() => ({...next, proposing: Boolean(read.proposal)}));
    setAsking(mustAsk);
    if (mustAsk || !calculation) return;
    saving.run('Not saved.', async () => {
      await database.calculations.save({...calculation, ...stamp(calculation)});
      await editorKeeper.forget();
      setSaved(true);
    });
  };

  const inputs = {conditions: draft.conditions, problems, edit};
  const footer = (
    <SaveBar
      problem={[...problems.values()][0]}
      failure={saving.failure ?? statement.failure}
      busy={saving.busy}
      onSave={() => save(draft)}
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
      <ReadingsPanel {...editing} startsOpen={hasFlowReadings(draft)} />
      <Panel ref={checkPanel} title="EN 15259 check">
        {assessment ? (
          <CompliancePanel
            section={assessment.section}
            verdict={assessment.verdict}
            onShareStatement={statement.share}
            onAnswer={answer => edit(old => withAnswer(old, answer))}
            onTakeOffer={() => edit(old => settled(withGridForm(old, undefined)))}
          >
            <Corrections state={state} edit={edit} />
          </CompliancePanel>
        ) : (
          <Text tone="muted">
            The verdict appears once the entries above are complete and valid.
          </Text>
        )}
      </Panel>
      <Panel>
        <Field
          field="name"
          label="Name"
          value={draft.name}
          problem={problems.get('name')}
          onChange={name => edit(old => ({...old, name}))}
        />
        <Failure text={unkept ? UNKEPT : undefined} />
      </Panel>
      <GasPanel
        {...inputs}
        pitot={draft.pitot}
        onAddPitot={id => navigation.navigate('Pitot', {id})}
      />
      <NozzlePanel {...inputs} basis={draft.basis} nozzle={draft.nozzle} results={results} />
      {asking && <SaveQuestion draft={draft} onSave={save} onClose={() => setAsking(false)} />}
      {guard}
    </Page>
  );
}
