import type {ReactElement} from 'react';
import {shownRows} from '../../services/calculation/table';
import {
  describeRunFigure,
  RUN_FIGURES,
  runCautionsOf,
  runFiguresOf,
} from '../../services/runs/figures';
import type {RunOutcome} from '../../services/runs/outcome';
import type {FinishedRun} from '../../services/runs/run';
import {POINTS_KEY, pointsTable, readingsTables} from '../../services/runs/sheet';
import {runAssumptionsOf, runWorkingOf} from '../../services/runs/working';
import {Figure} from '../base/Figure';
import {Notice} from '../base/Notice';
import {Panel} from '../base/Panel';
import {Table} from '../base/Table';
import {Text} from '../base/Text';
import {Working} from '../record/Working';

export function RunResults({run}: {run: FinishedRun}): ReactElement {
  return (
    <Panel title="Results">
      {runCautionsOf(run).map(caution => (
        <Notice key={caution} tone="caution" text={caution} />
      ))}
      {runFiguresOf(run.outcome).map(({id, value, note}) => (
        <Figure
          key={id}
          testID={id}
          label={RUN_FIGURES[id].label}
          value={typeof value === 'number' ? describeRunFigure(id, value) : value}
          tone={typeof value === 'number' ? 'text' : 'muted'}
          note={note}
        />
      ))}
      <Working steps={runWorkingOf(run)} assumptions={runAssumptionsOf(run)} />
    </Panel>
  );
}

export function RunTables({outcome}: {outcome: RunOutcome}): ReactElement | null {
  const points = pointsTable(outcome);
  if (points.rows.length === 0) return null;
  return (
    <>
      <Panel title="Points">
        <Table
          testID="run-points"
          columns={points.columns}
          rows={shownRows(points)}
          failingRows={points.flag?.rows}
        />
        <Text face="small" tone="muted">
          {POINTS_KEY}
        </Text>
      </Panel>
      {readingsTables(outcome).map(({title, ...table}) => (
        <Panel key={title} title={title}>
          <Table columns={table.columns} rows={shownRows(table)} />
        </Panel>
      ))}
    </>
  );
}
