import type {ReactElement} from 'react';
import {Panel} from '../../../components/base/Panel';
import {Table} from '../../../components/base/Table';
import {Text} from '../../../components/base/Text';
import {SuggestedMoves} from '../../../components/check/PlanNotices';
import {VelocityProfile} from '../../../components/diagram/VelocityProfile';
import type {Calculation} from '../../../services/calculation/calculation';
import {savedAssessment} from '../../../services/calculation/outcome';
import {positionsKey, positionsOf} from '../../../services/calculation/positions';
import {readingTables} from '../../../services/calculation/readingTable';
import {pointFigures} from '../../../services/calculation/results';
import {shownRows} from '../../../services/calculation/table';

type Props = {calculation: Calculation};

export function PositionsPanel({calculation}: Props): ReactElement {
  const assessment = savedAssessment(calculation);
  const {results} = calculation.outcome;
  const table = positionsOf(assessment.section, assessment.plan, results);
  return (
    <Panel title="Probe positions">
      <Table testID="positions" flag={table.flag} columns={table.columns} rows={shownRows(table)} />
      <Text face="small" tone="muted">
        {positionsKey(assessment.section, results)}
      </Text>
      <SuggestedMoves assessment={assessment} />
    </Panel>
  );
}

export function ReadingPanels({calculation}: Props): ReactElement[] {
  const {section, plan} = savedAssessment(calculation);
  const velocities = new Map(
    [...pointFigures(calculation.outcome.results)].map(([number, {velocityMs}]) => [
      number,
      velocityMs,
    ]),
  );
  return readingTables(calculation).map(({title, isOwn, ...table}) => (
    <Panel key={title} title={title}>
      {isOwn && velocities.size > 0 && (
        <VelocityProfile section={section} plan={plan} velocities={velocities} />
      )}
      <Table testID="readings" columns={table.columns} rows={shownRows(table)} />
    </Panel>
  ));
}
