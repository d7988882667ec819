import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Facts} from '../../components/record/Facts';
import {History} from '../../components/record/History';
import {ImportedMark} from '../../components/record/ImportedMark';
import type {StackProps} from '../../navigation/routes';
import type {Calculation} from '../../services/calculation/calculation';
import {detailFacts, settingFacts} from '../../services/calculation/facts';
import {lastImportOf} from '../../services/calculation/history';
import {calculationDocument} from '../../services/export/calculation';
import {NewRunButton} from '../runs/entry/NewRunButton';
import {useServices} from '../shared/services';
import {ShareDialog} from '../shared/ShareDialog';
import {useRunsOf} from '../shared/useRunsOf';
import {useTopAfterChange} from '../shared/useTopAfterChange';
import {WithCalculation} from '../shared/WithCalculation';
import {Actions} from './result/Actions';
import {RunsPanel} from './result/RunsPanel';
import {SavedCheckPanel} from './result/SavedCheckPanel';
import {FlowPanel, LeadPanel} from './result/SummaryPanels';
import {PositionsPanel, ReadingPanels} from './result/TablePanels';
import {VersionNotice} from './result/VersionNotice';

export function ResultScreen({navigation, route}: StackProps<'Result'>): ReactElement {
  return (
    <WithCalculation id={route.params.id}>
      {calculation => <Result key={calculation.id} {...{navigation, calculation}} />}
    </WithCalculation>
  );
}

type Props = Pick<StackProps<'Result'>, 'navigation'> & {calculation: Calculation};

/** Shows the saved record. Nothing here is worked out again, except to say that it would differ. */
function Result({navigation, calculation}: Props): ReactElement {
  const {id, name, updatedAt, history} = calculation;
  const {database} = useServices();
  const runs = useRunsOf(id);
  const page = useTopAfterChange(updatedAt);
  const [sharing, setSharing] = useState(false);
  const footer = (
    <ButtonRow>
      <Button
        grow
        kind="primary"
        label="View positions"
        onPress={() => navigation.navigate('Positions', {id})}
      />
      <NewRunButton {...{calculation, navigation}} />
      <Button icon="share" iconOnly label="Share" onPress={() => setSharing(true)} />
    </ButtonRow>
  );
  return (
    <Page controller={page} footer={footer}>
      <LeadPanel calculation={calculation}>
        <ImportedMark at={lastImportOf(history)?.at} />
        <VersionNotice calculation={calculation} />
      </LeadPanel>
      <RunsPanel {...{runs, calculation}} onOpen={run => navigation.navigate('Run', {id: run})} />
      <FlowPanel calculation={calculation} />
      <SavedCheckPanel calculation={calculation} />
      <PositionsPanel calculation={calculation} />
      <ReadingPanels calculation={calculation} />
      <Panel title="Inputs" testID="inputs">
        <Facts facts={[...detailFacts(calculation), ...settingFacts(calculation)]} />
      </Panel>
      <History id={id} history={history} />
      <Actions
        calculation={calculation}
        runCount={runs.length}
        onEdit={opened => navigation.navigate('Editor', {opened})}
        onDeleted={() => navigation.goBack()}
      />
      {sharing && (
        <ShareDialog
          kind="calculation"
          name={name}
          date={updatedAt}
          job={calculation}
          loadDocument={() => calculationDocument(calculation, database.runs)}
          onClose={() => setSharing(false)}
        />
      )}
    </Page>
  );
}
