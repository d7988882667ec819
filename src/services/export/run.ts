import type {Calculation} from '../calculation/calculation';
import {lastImportOf, withoutImports} from '../calculation/history';
import {describeDepartures} from '../runs/againstCalculation';
import {describeFailedChecks} from '../runs/checkWords';
import {
  compareRuns,
  describeBlank,
  describeMean,
  describePartialDust,
  rowLabel,
} from '../runs/comparison';
import {RUN_TERMS} from '../runs/facts';
import {
  decimalsOf,
  RUN_FIGURES,
  runCautionsOf,
  runFiguresOf,
  UNAPPLIED_NOTE,
  type RunFigure,
  type RunFigureId,
} from '../runs/figures';
import type {FinishedRun, Run} from '../runs/run';
import {
  placesTable,
  POINTS_KEY,
  pointsTable,
  ratedPointsOf,
  readingsTables,
  runInputFacts,
} from '../runs/sheet';
import {runSummaryOf} from '../runs/summary';
import {describeJudgement, VERDICT_WORDS} from '../runs/verdictWords';
import {runAssumptionsOf, runWorkingOf} from '../runs/working';
import {describeSize} from '../sampling';
import {dateTime} from '../text/dates';
import {numbered} from '../text/words';
import type {Cell, Finding, Part, Row} from './blocks';
import {columnTitle} from './document';
import {
  briefDetailRows,
  checksPart,
  factRows,
  historyPart,
  importedRows,
  notes,
  numberCell,
  present,
  tableBlock,
  VERDICT_TONES,
  verdictPart,
  workingParts,
} from './parts';

const isIncomplete = ({outcome}: Run): boolean => !outcome || outcome.judgement.gaps.length > 0;

/** For the pages that hold these runs' figures. */
export function runMarks(runs: readonly Run[]): string[] {
  const mark = (word: string, applies: (run: Run) => boolean | undefined): string | false => {
    const numbers = runs.filter(applies).map(run => run.number);
    return numbers.length > 0 && `${word}: ${numbered('run', numbers)}`;
  };
  return present(
    mark('Incomplete', isIncomplete),
    mark('Preliminary', run => run.hasUnappliedEntries),
  );
}

function headerPart(run: FinishedRun): Part {
  const {id, number, calculationName, outcome} = run;
  const facts: Row[] = [
    ['Duct', describeSize(run.section)],
    ['Begun in the app', dateTime(run.createdAt)],
    ['Finished in the app', dateTime(run.finishedAt)],
    ['Last changed', dateTime(withoutImports(run.history).at(-1)?.at ?? run.finishedAt)],
    ...importedRows(lastImportOf(run.history)?.at),
  ];
  const origin = ['Calculation’s record', run.calculationId];
  return {
    title: 'Sampling run',
    opens: {
      label: `Sampling run ${number}, typed in`,
      title: `Run ${number} · ${calculationName}`,
      record: id,
      version: outcome.version,
      marks: runMarks([run]),
    },
    blocks: [
      {
        kind: 'facts',
        only: 'rows',
        rows: [
          ['Run', number, 'Typed in'],
          ['Calculation', calculationName],
          ...facts,
          ['Record', id],
          origin,
          ['Worked out by version', outcome.version],
        ],
      },
      {
        kind: 'facts',
        only: 'pages',
        rows: [...briefDetailRows(run.details), ...facts, origin],
      },
      notes('caution', run.hasUnappliedEntries && UNAPPLIED_NOTE),
    ],
  };
}

const figureCell = (id: RunFigureId, value: number): Cell =>
  numberCell(value, decimalsOf(id, value));

function figureRow({id, value, note}: RunFigure): Row {
  const {label, unit} = RUN_FIGURES[id];
  const cells = typeof value === 'number' ? [figureCell(id, value), unit] : [value, ''];
  return [label, ...cells, ...present(note)];
}

/** The stored outcome, with everything that an assessor needs to redo the sums. */
export function runParts(run: FinishedRun): Part[] {
  const {outcome} = run;
  const points = pointsTable(outcome);
  const tables: Part[] = [
    {
      title: 'Points',
      blocks: points.rows.length > 0 ? [tableBlock(points), notes('key', POINTS_KEY)] : [],
    },
    ...readingsTables(outcome).map(table => ({title: table.title, blocks: [tableBlock(table)]})),
  ];
  return [
    headerPart(run),
    verdictPart(outcome.judgement, ratedPointsOf(run)),
    checksPart(outcome.checks),
    {
      title: 'Results',
      blocks: [
        notes('caution', ...runCautionsOf(run)),
        {kind: 'figures', rows: runFiguresOf(outcome).map(figureRow)},
      ],
    },
    ...tables.map(part => ({...part, isNarrow: true})),
    {title: 'Positions', blocks: [tableBlock(placesTable(run))]},
    {title: 'Inputs', blocks: [{kind: 'inputs', rows: factRows(runInputFacts(run), RUN_TERMS)}]},
    ...workingParts(runWorkingOf(run), runAssumptionsOf(run)),
    historyPart(run.history, RUN_TERMS),
  ];
}

/** A run's line among its calculation's verdicts. */
export function runFinding(run: Run): Finding {
  const subject = `Run ${run.number}`;
  if (!run.outcome) return {subject, word: 'Not finished', tone: 'caution', reasons: []};
  const {judgement} = run.outcome;
  const failedChecks = runSummaryOf(run).outcome?.failedChecks ?? 0;
  return {
    subject,
    word: VERDICT_WORDS[judgement.verdict],
    tone: VERDICT_TONES[judgement.verdict],
    reasons: present(
      describeJudgement(judgement),
      failedChecks > 0 && `${describeFailedChecks(failedChecks)}.`,
      run.hasUnappliedEntries && UNAPPLIED_NOTE,
    ),
  };
}

/** The finished runs side by side. */
export function comparisonPart(runs: readonly Run[], calculation: Calculation): Part {
  const summaries = runs.map(runSummaryOf);
  const comparison = compareRuns(summaries);
  const {finished, hasMean} = comparison;
  const rows = comparison.rows.map(({id, values, mean}) => {
    const cell = (value: number | undefined, blank: string): Cell =>
      value === undefined ? blank : figureCell(id, value);
    return [
      columnTitle({name: rowLabel(id, comparison), unit: RUN_FIGURES[id].unit}),
      ...values.map((value, place) => cell(value, describeBlank(id, finished[place]))),
      ...(hasMean ? [cell(mean, '–')] : []),
    ];
  });
  const header = [
    'Figure',
    ...finished.map(run => `Run ${run.number}`),
    ...(hasMean ? ['Mean'] : []),
  ];
  return {
    title: 'Runs side by side',
    blocks:
      finished.length > 0
        ? [
            {kind: 'table', header, rows},
            notes('key', describeMean(comparison)),
            notes(
              'caution',
              describePartialDust(comparison),
              ...describeDepartures(summaries, calculation),
            ),
          ]
        : [],
  };
}
