import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {readNumber, typedUnder} from '../input/typedNumber';
import type {UnitId} from '../input/units';
import {counted} from '../text/words';
import {columnsOf, roleOf, transposed, unitIn, type Columns, type Table} from './pastedColumns';
import {
  asker,
  cellsOf,
  hasNumber,
  numberIn,
  PasteHalt,
  type Ask,
  type Cells,
  type PasteAnswers,
  type PasteQuestion,
} from './pastedTable';
import {readingLabel} from './readingFields';
import type {ReadingTexts} from './traverseEdits';

/** The reading that was pasted into, the plan's number of points, and the unit that Δp is on show in. */
export type PasteTarget = {
  position: number;
  quantity: ReadingQuantity;
  count: number;
  deltaPUnit: UnitId;
};

/** Blank text gives none of these. */
export type Paste = {
  texts?: ReadingTexts;
  /** The lines that were not used, such as a title or a mean. */
  leftOut?: string[];
  question?: PasteQuestion;
  refusal?: string;
};

const MOST_CHARACTERS = 100_000;
const SUMMARY = /^(mean|average|avg|total|sum|min|max|mittel)/i;
/** What a sheet puts where nothing was read. */
const NO_READING = /^-*$/;

const isBlank = (row: string[]): boolean => row.every(cell => cell === '');
const lineOf = (row: string[]): string => row.filter(Boolean).join(' ');
const isHeader = (row: string[]): boolean => !row.some(hasNumber) && row.some(roleOf);

function withoutBlankEnd(rows: Cells): Cells {
  return rows.slice(0, rows.map(isBlank).lastIndexOf(false) + 1);
}

/** Turns readings that run across into a row for each point. */
function upright(rows: Cells, ask: Ask): Cells {
  const filled = rows.filter(row => !isBlank(row));
  if (filled.some(isHeader)) return rows;
  const isLabelled =
    filled.every(([label = '']) => !hasNumber(label) && roleOf(label)) &&
    filled.some(([label = '']) => roleOf(label) !== 'point');
  if (filled.length === 1 || isLabelled) return transposed(filled);
  if (!filled.every(row => row.filter(hasNumber).length > Math.max(3, filled.length))) return rows;
  const answer = ask('layout', 'How are the readings laid out?', [
    ['along', 'All are Δp, one row after another'],
    ['across', 'Each column is a point'],
    ['down', 'Each row is a point'],
  ]);
  if (answer === 'along') return filled.flatMap(row => withoutBlankEnd(transposed([row])));
  return answer === 'across' ? transposed(filled) : rows;
}

/** Parts the header, and the lines that are no readings, from the rest. */
function tableOf(rows: Cells, ask: Ask): Table & {leftOut: Cells} {
  const headerAt = rows.findIndex(isHeader);
  const isReadings = (row: string[], at: number): boolean => at > headerAt && row.some(hasNumber);
  const start = rows.findIndex(isReadings);
  if (start < 0) throw new PasteHalt('There are no numbers in this text.');
  const above = rows.slice(0, headerAt < 0 ? start : headerAt).filter(row => !isBlank(row));
  // Units may stand in a row of their own, under the names.
  const headerEnd = rows.findIndex((row, at) => at > headerAt && !isHeader(row));
  const header = headerAt < 0 ? above.slice(-1) : rows.slice(headerAt, headerEnd);
  const body = rows.slice(headerAt < 0 ? start : headerEnd);
  const isSummary = (row: string[]): boolean => row.some(cell => SUMMARY.test(cell));
  const leftOut = [...above, ...body.filter(isSummary)];

  const lostReading = headerAt < 0 ? above.at(-1) : above.find(row => row.every(hasNumber));
  if (lostReading && (headerAt >= 0 || body.every(row => row.length === 1)))
    ask(
      'title',
      `“${lineOf(lostReading)}” stands before the readings. If it is a point, mend it above.`,
      [['title', 'Leave it out']],
    );
  return {
    headings: header.length > 0 ? transposed(header).map(lineOf) : undefined,
    rows: withoutBlankEnd(body.filter(row => !isSummary(row))),
    leftOut,
  };
}

type Placed = {position: number; row: string[]};

/** By the point numbers where each is a different whole number, and otherwise in order. */
function placed(rows: Cells, {point}: Columns, {position: from}: PasteTarget, ask: Ask): Placed[] {
  const filled = rows.filter(row => !row.every(cell => NO_READING.test(cell)));
  const inOrder = (some: Cells): Placed[] => some.map((row, at) => ({row, position: from + at}));
  if (point === undefined) {
    if (filled.length === rows.length) return inOrder(rows);
    const answer = ask('blanks', 'There are gaps among the readings. What are they?', [
      ['gaps', 'Only spacing'],
      ['points', 'Points that were not read'],
    ]);
    return inOrder(answer === 'gaps' ? filled : rows);
  }
  const numbered = filled.map(row => ({row, position: (numberIn(row[point] ?? '') ?? NaN) - 1}));
  // Filler rows have no point number, or a zero.
  const real = numbered.filter(({row, position}) => position >= 0 || row.some(numberIn));
  const positions = real.map(each => each.position);
  if (
    !positions.every(each => Number.isInteger(each) && each >= 0) ||
    new Set(positions).size < positions.length
  ) {
    ask('order', 'The point numbers do not give each row a point of its own.', [
      ['order', `Fill in order, from point ${from + 1}`],
    ]);
    return inOrder(filled);
  }
  const [first = from] = positions;
  if (from === 0 || first === from) return real;
  const answer = ask(
    'start',
    `The paste starts at point ${first + 1}, but went into point ${from + 1}.`,
    [
      ['numbers', 'Follow its point numbers'],
      ['order', `Fill in order, from point ${from + 1}`],
    ],
  );
  return answer === 'numbers' ? real : inOrder(filled);
}

/** A template's unused rows hold zeros. Within the plan a zero may be a reading, so that is asked. */
function withoutFiller(rows: Placed[], columns: Columns, count: number, ask: Ask): Placed[] {
  const cellsIn = ({row}: Placed): string[] =>
    READING_FIELDS.map(id => row[columns[id] ?? -1] ?? '').filter(cell => !NO_READING.test(cell));
  const isRead = rows.map(each => cellsIn(each).some(cell => numberIn(cell) !== 0));
  const end = isRead.lastIndexOf(true) + 1;
  const zeros = rows.slice(end).filter(each => each.position < count && cellsIn(each).length > 0);
  const [first] = zeros;
  if (!first) return rows.slice(0, end);
  const answer = ask(
    'zeros',
    `From point ${first.position + 1} on there are only zeros. Were they measured?`,
    [
      ['filler', 'No, leave them out'],
      ['read', 'Yes, they are readings'],
    ],
  );
  return [...rows.slice(0, end), ...(answer === 'read' ? zeros : [])];
}

function textFor(cell: string, id: ReadingQuantity, unit: UnitId, position: number): string {
  const text = typedUnder(unit, cell, QUANTITIES[id]);
  const {problem} = readNumber(text, QUANTITIES[id]);
  // What one tap can answer goes in, and is asked about under its row.
  if (!problem || problem.choices || problem.negative) return text;
  const cause = problem.message.includes(`“${cell}”`) ? '' : ` would be “${cell.slice(0, 40)}”`;
  throw new PasteHalt(`${readingLabel(id, position)}${cause}: ${problem.message}`);
}

function fill(text: string, target: PasteTarget, ask: Ask): Paste {
  if (text.length > MOST_CHARACTERS) throw new PasteHalt('This is too long to be one traverse.');
  const table = tableOf(upright(cellsOf(text, ask), ask), ask);
  const columns = columnsOf(table, target, ask);
  const {count} = target;
  const rows = withoutFiller(placed(table.rows, columns, target, ask), columns, count, ask);
  const texts = new Map<number, Partial<Record<ReadingQuantity, string>>>();
  for (const id of READING_FIELDS) {
    const column = columns[id];
    if (column === undefined) continue;
    const onShow = id === 'deltaPPa' ? target.deltaPUnit : QUANTITIES[id].unit;
    const unit = unitIn(table.headings?.[column] ?? '', id) ?? onShow;
    for (const {position, row} of rows) {
      const cell = row[column] ?? '';
      if (position < count && !NO_READING.test(cell))
        texts.set(position, {...texts.get(position), [id]: textFor(cell, id, unit, position)});
    }
  }
  const beyond = rows.filter(({position}) => position >= count);
  const extra = beyond.filter(({row}) => row.some(hasNumber));
  if (extra.length > 0)
    throw new PasteHalt(
      `Too many readings: the plan has ${counted(count, 'point')}, and this runs to point ${(extra.at(-1)?.position ?? 0) + 1}. Delete the extra ones here, or change the points under Section.`,
    );
  if (texts.size === 0) throw new PasteHalt('There are no readings in this text.');
  return {
    texts,
    leftOut: [...table.leftOut, ...beyond.map(({row}) => row)].map(lineOf).filter(Boolean),
  };
}

/** Says what goes to which point, or asks, or says why it cannot. A blank cell leaves its point as it is. */
export function readPaste(text: string, target: PasteTarget, answers: PasteAnswers = {}): Paste {
  if (text.trim() === '') return {};
  try {
    return fill(text, target, asker(answers));
  } catch (error) {
    if (!(error instanceof PasteHalt)) throw error;
    return error.question ? {question: error.question} : {refusal: error.message};
  }
}
