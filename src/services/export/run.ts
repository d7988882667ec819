import {lastImportOf, withoutImports} from '../calculation/history';
import {describeSize} from '../sampling';
import {describeFailedChecks} from '../runs/checkWords';
import {compareRuns, describeBlank, describeMean, rowLabel} from '../runs/comparison';
import {RUN_TERMS} from '../runs/facts';
import {
  roundedFigure,
  RUN_FIGURES,
  runCautionsOf,
  runFiguresOf,
  UNAPPLIED_NOTE,
  type RunFigure,
} from '../runs/figures';
import type {FinishedRun} from '../runs/run';
import {placesTable, POINTS_KEY, pointsTable, readingsTables, runInputFacts} from '../runs/sheet';
import type {RunSummary} from '../runs/summary';
import {VERDICT_WORDS} from '../runs/verdictWords';
import {runAssumptionsOf, runWorkingOf} from '../runs/working';
import {dateTime} from '../text/dates';
import {columnTitle, type Cell, type Part} from './document';
import {
  factRows,
  historyPart,
  importedRows,
  noteRows,
  tableRows,
  verdictParts,
  workingParts,
} from './parts';

function headerRows(run: FinishedRun): Cell[][] {
  return [
    ['Run', run.number, 'Typed in'],
    ['Calculation', run.calculationName],
    ['Duct', describeSize(run.section)],
    ['Begun in the app', dateTime(run.createdAt)],
    ['Finished in the app', dateTime(run.finishedAt)],
    ['Last changed', dateTime(withoutImports(run.history).at(-1)?.at ?? run.finishedAt)],
    ...importedRows(lastImportOf(run.history)?.at),
    ['Record', run.id],
    ['Calculation’s record', run.calculationId],
    ['Worked out by version', run.outcome.version],
    ...noteRows(run.hasUnappliedEntries && UNAPPLIED_NOTE),
  ];
}

function figureRow({id, value, note}: RunFigure): Cell[] {
  const {label, unit} = RUN_FIGURES[id];
  const cells = typeof value === 'number' ? [roundedFigure(id, value), unit] : [value, ''];
  return [label, ...cells, ...(note ? [note] : [])];
}

/** The stored outcome, with everything that an assessor needs to redo the sums. */
export function runParts(run: FinishedRun): Part[] {
  const {outcome} = run;
  const points = pointsTable(outcome);
  return [
    {title: 'Sampling run', rows: headerRows(run)},
    ...verdictParts(outcome.judgement, outcome.checks),
    {
      title: 'Results',
      rows: [...noteRows(...runCautionsOf(run)), ...runFiguresOf(outcome).map(figureRow)],
    },
    ...(points.rows.length > 0
      ? [{title: 'Points', rows: [...tableRows(points), [POINTS_KEY]]}]
      : []),
    ...readingsTables(outcome).map(table => ({title: table.title, rows: tableRows(table)})),
    {title: 'Positions', rows: tableRows(placesTable(run))},
    {title: 'Inputs', rows: factRows(runInputFacts(run), RUN_TERMS)},
    ...workingParts(runWorkingOf(run), runAssumptionsOf(run)),
    historyPart(run.history, RUN_TERMS),
  ];
}

function standingRow({id, number, outcome, hasUnappliedEntries}: RunSummary): Cell[] {
  return [
    `Run ${number}`,
    outcome ? VERDICT_WORDS[outcome.verdict] : 'Not finished',
    outcome?.failedChecks ? describeFailedChecks(outcome.failedChecks) : '',
    `Record ${id}`,
    ...(hasUnappliedEntries ? [UNAPPLIED_NOTE] : []),
  ];
}

/** A calculation's runs, and the finished ones side by side. A part without rows is to be left out. */
export function comparisonParts(runs: readonly RunSummary[]): Part[] {
  const comparison = compareRuns(runs);
  const {finished, hasMean} = comparison;
  const rows = comparison.rows.map(({id, values, mean}) => {
    const cell = (value: number | undefined, blank: string): Cell =>
      value === undefined ? blank : roundedFigure(id, value);
    return [
      columnTitle({name: rowLabel(id, comparison), unit: RUN_FIGURES[id].unit}),
      ...values.map((value, place) => cell(value, describeBlank(id, finished[place]))),
      ...(hasMean ? [cell(mean, '–')] : []),
    ];
  });
  const titles = [
    'Figure',
    ...finished.map(run => `Run ${run.number}`),
    ...(hasMean ? ['Mean'] : []),
  ];
  return [
    {title: 'Runs', rows: runs.map(standingRow)},
    {
      title: 'Runs side by side',
      rows: finished.length > 0 ? [titles, ...rows, ...noteRows(describeMean(comparison))] : [],
    },
  ];
}
