import type {Scene} from '../drawing';
import type {Tone} from '../drawing/colours';
import type {Step} from '../calculation/steps';

/** A page shows every one of its decimals, and a spreadsheet gets the rounded number. */
export type Rounded = {value: number; decimals: number};

/** A spreadsheet gets a number as a number, and a string as text however much it looks like one. */
export type Cell = string | number | Rounded;

export type Row = Cell[];

/** One thing judged: "Upstream length", "Fail", and the sentences that say why. */
export type Finding = {subject: string; word: string; tone: Tone; reasons: string[]};

export type Drawing = {
  /** Left out where the picture names itself. */
  title?: string;
  /** Called only by a writer that can draw. */
  scene: () => Scene;
};

type Content =
  /** Who, where and when. A row is a label and its value, with any remarks after it. */
  | {kind: 'facts'; rows: Row[]}
  /** A row is a label, a value, its unit and a note. */
  | {kind: 'figures'; rows: Row[]}
  /** What was entered. A row is a label, a value or a name, and any unit. */
  | {kind: 'inputs'; rows: Row[]}
  /** The few figures that a page is about, set large. */
  | {kind: 'headlines'; rows: Row[]}
  | {kind: 'table'; header: string[]; rows: Row[]; flagged?: readonly number[]}
  /** Sentences in columns, with no header. `shares` are the columns' parts of the width. */
  | {kind: 'list'; rows: string[][]; shares: number[]}
  /** Labelled runs of numbers, of any length. */
  | {kind: 'series'; series: {label: string; values: readonly number[]}[]}
  /** `caution` is for what has to be read with the figures, and `key` explains a table. */
  | {kind: 'notes'; voice: 'plain' | 'caution' | 'key'; texts: string[]}
  /** What the reader came for. */
  | {kind: 'verdicts'; findings: Finding[]}
  | {kind: 'findings'; findings: Finding[]}
  | {kind: 'steps'; steps: readonly Step[]}
  | ({kind: 'drawing'} & Drawing);

/** On a page, two neighbours that are both narrow stand side by side. */
type Width = {isNarrow?: boolean};

export type Block = Content &
  Width & {
    /** Set where pages and rows say the same thing in different places. */
    only?: 'pages' | 'rows';
  };

/** What stands on every page from a part that opens a chapter up to the next such part. */
export type Chapter = {
  /** "Run 2". */
  label: string;
  /** The heading of its first page. */
  title: string;
  record: string;
  /** The version that worked the figures out. */
  version: string;
  /** Such as "Simulated data": why its figures cannot be taken as they stand. */
  marks: string[];
};

export type Part = Width & {
  title: string;
  blocks: Block[];
  /** The first part of a document always has one. */
  opens?: Chapter;
};

/** A block as text and CSV have it. */
export function rowsOf(block: Block): Row[] {
  switch (block.kind) {
    case 'facts':
    case 'figures':
    case 'inputs':
    case 'headlines':
    case 'list':
      return block.rows;
    case 'table':
      return [block.header, ...block.rows];
    case 'series':
      return block.series.map(({label, values}) => [label, ...values]);
    case 'notes':
      return block.texts.map(text => [text]);
    case 'verdicts':
    case 'findings':
      return block.findings.map(({subject, word, reasons}) => [subject, word, ...reasons]);
    case 'steps':
      return block.steps.map(step => [step.label, step.formula, step.numbers, step.result]);
    case 'drawing':
      return [];
  }
}

/** The parts as one kind of writer shows them, without whatever is empty. */
export function partsFor(medium: 'pages' | 'rows', parts: readonly Part[]): Part[] {
  const isShown = (block: Block): boolean =>
    (block.only ?? medium) === medium &&
    (block.kind === 'drawing' ? medium === 'pages' : rowsOf(block).length > 0);
  return parts
    .map(part => ({...part, blocks: part.blocks.filter(isShown)}))
    .filter(part => part.blocks.length > 0 || (medium === 'pages' && part.opens));
}
