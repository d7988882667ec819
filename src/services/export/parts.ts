import type {Details} from '../calculation/details';
import {changeRow, describeEntry, factRow, type Terms} from '../calculation/factWords';
import {describeRange, type Figure} from '../calculation/figures';
import {factsOf, type Fact, type HistoryEntry} from '../calculation/history';
import type {Step} from '../calculation/steps';
import type {Table} from '../calculation/table';
import {ratioScene, type RatedPoint} from '../drawing';
import type {Tone} from '../drawing/colours';
import type {Outcome} from '../en15259';
import type {RunCheck} from '../runs/checks';
import {CHECK_OUTCOME_WORDS, CHECK_TITLES, CHECKS_NOTE, describeCheck} from '../runs/checkWords';
import type {Judgement, Verdict} from '../runs/verdict';
import {describeJudgement, VERDICT_WORDS} from '../runs/verdictWords';
import {ratioDecimals} from '../sampling';
import {dateTime} from '../text/dates';
import type {Block, Cell, Part, Row} from './blocks';
import {columnTitle} from './document';

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  pass: 'pass',
  fail: 'fail',
  'not-checked': 'muted',
};

export const VERDICT_TONES: Record<Verdict, Tone> = {
  pass: 'pass',
  'pass-whole-run': 'pass',
  incomplete: 'caution',
  fail: 'fail',
};

type Perhaps = string | false | undefined;

export const present = (...texts: Perhaps[]): string[] => texts.flatMap(text => text || []);

export function notes(voice: 'plain' | 'caution' | 'key', ...texts: Perhaps[]): Block {
  return {kind: 'notes', voice, texts: present(...texts)};
}

/** Without `decimals`, a number is given in full. */
export function numberCell(value: number, decimals?: number): Cell {
  return decimals === undefined ? value : {value, decimals};
}

export const importedRows = (at: string | undefined): Row[] =>
  at ? [['Imported from a file', dateTime(at)]] : [];

export function factRows(facts: readonly Fact[], terms?: Terms): Row[] {
  return facts.map(fact => {
    const {label, value, unit} = factRow(fact, terms);
    return unit ? [label, value, unit] : [label, value];
  });
}

/** Without the notes, which can be long enough to push the verdicts off the first page. */
export function briefDetailRows(details: Details | undefined): Row[] {
  return factRows(factsOf({...details, notes: undefined}));
}

export function figureRows(figures: readonly Omit<Figure, 'id'>[]): Row[] {
  return figures.map(figure => {
    const range = describeRange(figure);
    return [
      figure.label,
      numberCell(figure.value, figure.decimals),
      figure.unit,
      ...(range ? [`at the points, ${range}`] : []),
    ];
  });
}

export function tableBlock({columns, rows, flag}: Table): Block {
  const cells = rows.map(row =>
    row.map((value, column) =>
      typeof value === 'number' ? numberCell(value, columns[column]?.decimals) : (value ?? ''),
    ),
  );
  const header = columns.map(columnTitle);
  if (!flag || flag.rows.length === 0) return {kind: 'table', header, rows: cells};
  const noted = cells.map((row, position) => [
    ...row,
    flag.rows.includes(position) ? flag.word : '',
  ]);
  return {kind: 'table', header: [...header, 'Note'], rows: noted, flagged: flag.rows};
}

function ratioRows(label: string, pct: number | undefined): Row[] {
  return pct === undefined ? [] : [[label, numberCell(pct, ratioDecimals(pct)), '%']];
}

/** The same for a typed run and a downloaded report. */
export function verdictPart(
  judgement: Judgement & {meanPct?: number},
  points: readonly RatedPoint[],
): Part {
  const {verdict, wholePct, meanPct} = judgement;
  const finding = {
    subject: 'Verdict',
    word: VERDICT_WORDS[verdict],
    tone: VERDICT_TONES[verdict],
    reasons: [describeJudgement(judgement)],
  };
  const ratios = [
    ...ratioRows('Whole-run ratio', wholePct),
    ...ratioRows('Mean of the ratios', meanPct),
  ];
  const chart: Block = {
    kind: 'drawing',
    scene: () => ratioScene(points, wholePct),
    isNarrow: true,
  };
  return {
    title: 'Isokinetic verification',
    blocks: [
      {kind: 'verdicts', findings: [finding]},
      {kind: 'headlines', rows: ratios, isNarrow: true},
      ...(points.length > 0 ? [chart] : []),
    ],
  };
}

export function checksPart(checks: readonly RunCheck[]): Part {
  const findings = checks.map(check => ({
    subject: CHECK_TITLES[check.id],
    word: CHECK_OUTCOME_WORDS[check.outcome],
    tone: OUTCOME_TONES[check.outcome],
    reasons: [describeCheck(check)],
  }));
  return {title: 'Run checks', blocks: [{kind: 'findings', findings}, notes('key', CHECKS_NOTE)]};
}

export function workingParts(steps: readonly Step[], assumptions: readonly string[]): Part[] {
  return [
    {title: 'Working', blocks: [{kind: 'steps', steps}]},
    {title: 'Assumptions', blocks: [notes('plain', ...assumptions)]},
  ];
}

export function historyPart(history: readonly HistoryEntry[], terms?: Terms): Part {
  const rows = history.flatMap(entry => {
    const {title, detail} = describeEntry(entry);
    const changes = [...entry.inputs, ...entry.results].map(each => changeRow(each, terms));
    return [[title, detail], ...changes.map(({label, change}) => ['', label, change])];
  });
  return {title: 'History', blocks: [{kind: 'list', rows, shares: [3, 4, 4]}]};
}
