import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Failure} from '../../components/base/Notice';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Table} from '../../components/base/Table';
import {Text} from '../../components/base/Text';
import {ChangeList} from '../../components/check/ChangeList';
import {CompliancePanel} from '../../components/check/CompliancePanel';
import {EarlierTraverse, SuggestedMoves} from '../../components/check/PlanNotices';
import {StatusBadge} from '../../components/check/StatusBadge';
import type {StackProps} from '../../navigation/routes';
import {DeviationStatement} from '../../components/check/DeviationStatement';
import {statementOf} from '../../services/calculation/assessment';
import {savedAssessment} from '../../services/calculation/outcome';
import type {Calculation} from '../../services/calculation/calculation';
import {draftForNewVisit, draftOfExactCopy} from '../../services/editor/copies';
import {draftOf, type Draft} from '../../services/editor/draft';
import {hasMeasurements} from '../../services/editor/measurements';
import {readingsOf} from '../../services/calculation/traverse';
import {figure} from '../../services/text/numbers';
import {DuplicateDialog} from './DuplicateDialog';
import {describeDuct, describeOrigin} from '../../services/library/duct';
import {positionsKey, positionsOf} from '../../services/calculation/positions';
import {describeGrid} from '../../services/sampling';
import {useServices} from '../shared/services';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {WithCalculation} from '../shared/WithCalculation';
import {useShareStatement} from './useShareStatement';
import {ResultFigures} from '../../components/check/ResultFigures';
import {calculationParts} from '../../services/export/calculation';
import {describePitot} from '../../services/library/items';
import {ShareDialog} from '../shared/ShareDialog';

export function ResultScreen({navigation, route}: StackProps<'Result'>): ReactElement {
  return (
    <WithCalculation id={route.params.id}>
      {calculation => <Result {...{navigation, calculation}} />}
    </WithCalculation>
  );
}

type Props = Pick<StackProps<'Result'>, 'navigation'> & {calculation: Calculation};

function Result({navigation, calculation}: Props): ReactElement {
  const {calculations, pitots} = useServices().database;
  const {id} = calculation;
  const {share, failure} = useShareStatement(calculation);
  const [duplicating, setDuplicating] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [sharing, setSharing] = useState(false);
  const edit = (opened: Draft): void => {
    setDuplicating(false);
    navigation.navigate('Editor', {opened});
  };
  const startNewVisit = (): void => edit(draftForNewVisit(calculation, pitots.items));

  const assessment = savedAssessment(calculation);
  const {section, plan, before, corrections, earlier, verdict} = assessment;
  const statement = statementOf(calculation, assessment);
  const {columns, rows} = positionsOf(section, plan);
  return (
    <Page
      footer={
        <>
          <Failure text={failure} />
          <ButtonRow>
            <Button
              grow
              kind="primary"
              label="View positions"
              onPress={() => navigation.navigate('Positions', {id})}
            />
            <Button grow label="Share" onPress={() => setSharing(true)} />
          </ButtonRow>
        </>
      }
    >
      <Panel title={calculation.name}>
        <Text>{`${describeDuct(section, calculation.duct)} · ${describeGrid(section.shape, plan)}`}</Text>
        <StatusBadge verdict={verdict} />
        <ButtonRow>
          <Button grow label="Edit" onPress={() => edit(draftOf(calculation))} />
          <Button
            grow
            label="Duplicate"
            onPress={() =>
              hasMeasurements(draftOf(calculation)) ? setDuplicating(true) : startNewVisit()
            }
          />
          <Button grow kind="danger" label="Delete" onPress={() => setDeleting(true)} />
        </ButtonRow>
      </Panel>
      <Panel title="Results">
        {calculation.pitot && (
          <Text
            face="small"
            tone="muted"
          >{`${describeOrigin(calculation.pitot)} · ${describePitot(calculation.pitot)}`}</Text>
        )}
        <ResultFigures results={calculation.outcome.results} />
      </Panel>
      <Panel title="EN 15259 check">
        <CompliancePanel section={section} grid={plan} verdict={verdict}>
          {corrections.length > 0 && (
            <ChangeList
              title="Corrections applied"
              section={section}
              before={before}
              after={plan}
              corrections={corrections}
            />
          )}
          {statement && <DeviationStatement statement={statement} onShare={share} />}
        </CompliancePanel>
        {earlier.map((traverse, position) => (
          <EarlierTraverse
            key={position}
            grid={traverse}
            readings={readingsOf(traverse).map(reading =>
              reading === null ? '' : figure(reading),
            )}
          />
        ))}
      </Panel>
      <Panel title="Probe positions">
        <Table testID="positions" columns={columns} rows={rows.map(row => row.map(String))} />
        <Text face="small" tone="muted">
          {positionsKey(section)}
        </Text>
        <SuggestedMoves assessment={assessment} />
      </Panel>
      {duplicating && (
        <DuplicateDialog
          onNewVisit={startNewVisit}
          onExactCopy={() => edit(draftOfExactCopy(calculation))}
          onClose={() => setDuplicating(false)}
        />
      )}
      {sharing && (
        <ShareDialog
          kind="calculation"
          name={calculation.name}
          date={calculation.createdAt}
          document={() => calculationParts(calculation)}
          onClose={() => setSharing(false)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title="Delete this calculation?"
          text={`“${calculation.name}” and its readings cannot be restored.`}
          label="Delete"
          lead="Not deleted."
          onClose={() => setDeleting(false)}
          onConfirm={() => calculations.remove(id).then(() => navigation.goBack())}
        />
      )}
    </Page>
  );
}
