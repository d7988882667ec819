import {changeRow, describeEntry, factRow, type Terms} from '../calculation/factWords';
import {describeRange, rounded, type Figure} from '../calculation/figures';
import type {Fact, HistoryEntry} from '../calculation/history';
import type {Table} from '../calculation/table';
import type {Step} from '../calculation/steps';
import type {RunCheck} from '../runs/checks';
import {CHECK_OUTCOME_WORDS, CHECK_TITLES, CHECKS_NOTE, describeCheck} from '../runs/checkWords';
import type {Judgement} from '../runs/verdict';
import {describeJudgement, VERDICT_WORDS} from '../runs/verdictWords';
import {ratioDecimals} from '../sampling';
import {dateTime} from '../text/dates';
import {columnTitle, type Cell, type Part} from './document';

export const noteRows = (...notes: (string | undefined)[]): Cell[][] =>
  notes.flatMap(note => (note ? [[note]] : []));

export const importedRows = (at: string | undefined): Cell[][] =>
  at ? [['Imported from a file', dateTime(at)]] : [];

export function factRows(facts: readonly Fact[], terms?: Terms): Cell[][] {
  return facts.map(fact => {
    const {label, value, unit} = factRow(fact, terms);
    return unit ? [label, value, unit] : [label, value];
  });
}

export function figureRows(figures: readonly Omit<Figure, 'id'>[]): Cell[][] {
  return figures.map(figure => {
    const range = describeRange(figure);
    return [
      figure.label,
      rounded(figure),
      figure.unit,
      ...(range ? [`at the points, ${range}`] : []),
    ];
  });
}

export function tableRows({columns, rows, flag}: Table): Cell[][] {
  const cells = rows.map(row =>
    row.map((value, column) =>
      typeof value === 'number'
        ? rounded({value, decimals: columns[column]?.decimals})
        : (value ?? ''),
    ),
  );
  const titles = columns.map(columnTitle);
  if (!flag || flag.rows.length === 0) return [titles, ...cells];
  const noted = cells.map((row, position) => [
    ...row,
    flag.rows.includes(position) ? flag.word : '',
  ]);
  return [[...titles, 'Note'], ...noted];
}

function ratioRows(label: string, pct: number | undefined): Cell[][] {
  return pct === undefined ? [] : [[label, Number(pct.toFixed(ratioDecimals(pct))), '%']];
}

/** The same for a typed run and a downloaded report. */
export function verdictParts(
  judgement: Judgement & {meanPct?: number},
  checks: readonly RunCheck[],
): Part[] {
  const checkRows = checks.map(check => [
    CHECK_TITLES[check.id],
    CHECK_OUTCOME_WORDS[check.outcome],
    describeCheck(check),
  ]);
  return [
    {
      title: 'Isokinetic verification',
      rows: [
        ['Verdict', VERDICT_WORDS[judgement.verdict], describeJudgement(judgement)],
        ...ratioRows('Whole-run ratio', judgement.wholePct),
        ...ratioRows('Mean of the ratios', judgement.meanPct),
      ],
    },
    {title: 'Run checks', rows: [...checkRows, [CHECKS_NOTE]]},
  ];
}

export function workingParts(steps: readonly Step[], assumptions: readonly string[]): Part[] {
  return [
    {
      title: 'Working',
      rows: steps.map(step => [step.label, step.formula, step.numbers, step.result]),
    },
    {title: 'Assumptions', rows: noteRows(...assumptions)},
  ];
}

export function historyPart(history: readonly HistoryEntry[], terms?: Terms): Part {
  const rows = history.flatMap(entry => {
    const {title, detail} = describeEntry(entry);
    const changes = [...entry.inputs, ...entry.results].map(each => changeRow(each, terms));
    return [[title, detail], ...changes.map(({label, change}) => ['', label, change])];
  });
  return {title: 'History', rows};
}
