import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {statedUnit} from '../input/typedNumber';
import type {UnitId} from '../input/units';
import {hasNumber, numberIn, PasteHalt, type Ask, type Cells} from './pastedTable';

type Role = ReadingQuantity | 'point';

/** Which column holds what. */
export type Columns = Partial<Record<Role, number>>;

const NAMES: Record<Role, RegExp> = {
  deltaPPa: /[δ∆] ?p|\bd ?p\b|delta ?p|\bdiff|dyn|velocity (head|pressure)|pitot|^p ?[dv]\b/,
  pointTempC: /temp|^t ?(s|g|gas|stack|duct)?\b|°[cf]|[℃℉]/,
  point: /^(\w+ )?(point|pt|punkt|punto|messpunkt|no|nr|number|pos|position)\b|^#$/,
};
/** Other things that a field sheet calls a pressure or a temperature. */
const NOT_A_READING = /√|sqrt|root|meter|ambient|filter|probe|impinger|oven|static|orifice/;

export function roleOf(heading: string): Role | undefined {
  const words = heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[_-]/g, ' ');
  if (NOT_A_READING.test(words)) return undefined;
  const named = (Object.keys(NAMES) as Role[]).find(role => NAMES[role].test(words));
  return named ?? READING_FIELDS.find(id => statedUnit(heading, QUANTITIES[id]));
}

/** The unit that a heading states. One in brackets that is not known is refused. */
export function unitIn(heading: string, id: ReadingQuantity): UnitId | undefined {
  const words = heading.split(/[\s_,/()[\]]+/).filter(Boolean);
  // The longest run of words first, so that “mm H2O” is read whole.
  const runs = [3, 2, 1].flatMap(length =>
    words.map((_, start) => words.slice(start, start + length).join('')),
  );
  const glued = /([hk]Pa|(?:mm|in)H[2₂]O|mbar)$/i.exec(heading)?.[0] ?? /Pa$/.exec(heading)?.[0];
  const unit = [...runs, glued ?? ''].map(run => statedUnit(run, QUANTITIES[id])).find(Boolean);
  if (unit) return unit;
  const unknown = /[([]([^)\]]+)[)\]]|\b(psi|bar|torr)\b/i.exec(heading);
  if (unknown)
    throw new PasteHalt(
      `The unit “${unknown[1] ?? unknown[2]}” in the heading “${heading}” is not known. Change it, or delete it to use the unit on show.`,
    );
  return undefined;
}

export type Table = {headings?: string[]; rows: Cells};

const widthOf = (rows: Cells): number => rows.reduce((most, row) => Math.max(most, row.length), 0);

export const columnOf = (rows: Cells, column: number): string[] =>
  rows.map(row => row[column] ?? '');

export const transposed = (rows: Cells): Cells =>
  Array.from({length: widthOf(rows)}, (_, column) => columnOf(rows, column));

function optionsOf({headings, rows}: Table, columns: number[]): [string, string][] {
  return columns.map(column => {
    const first = columnOf(rows, column).filter(Boolean).slice(0, 3).join('; ');
    return [String(column), `${headings?.[column] || `Column ${column + 1}`}: ${first}`];
  });
}

function askColumn(
  table: Table,
  id: ReadingQuantity,
  among: number[],
  ask: Ask,
): number | undefined {
  if (among.length === 0) return undefined;
  const noun = id === 'deltaPPa' ? 'Δp' : 'the temperature';
  const answer = ask(id, `Which column holds ${noun}?`, [
    ...optionsOf(table, among),
    ['none', 'None of them'],
  ]);
  return answer === 'none' ? undefined : Number(answer);
}

function countsFrom(cells: string[], start: number): boolean {
  const numbers = cells.filter(Boolean).map(numberIn);
  return numbers.length > 1 && numbers.every((number, row) => number === start + row);
}

/** By the headings where they tell, else by the usual order of point, Δp and temperature, else by asking. */
export function columnsOf(
  table: Table,
  {position, quantity}: {position: number; quantity: ReadingQuantity},
  ask: Ask,
): Columns {
  const {headings = [], rows} = table;
  const columns = transposed(rows);
  const numeric = columns.flatMap((cells, column) => (cells.some(hasNumber) ? column : []));
  const named = (role: Role): number[] =>
    headings.flatMap((heading, column) => (roleOf(heading) === role ? column : []));
  const [first = 0] = numeric;
  const counts =
    numeric.length > 1 &&
    !roleOf(headings[first] ?? '') &&
    [1, position + 1].some(start => countsFrom(columns[first] ?? [], start));
  const point = named('point')[0] ?? (counts ? first : undefined);
  const free = numeric.filter(column => column !== point);
  const [deltaPs, temperatures] = [named('deltaPPa'), named('pointTempC')];

  if (deltaPs.length + temperatures.length === 0) {
    if (free.length === 1) return {point, [quantity]: free[0]};
    if (free.length === 2 && counts && headings.length === 0)
      return {point, deltaPPa: free[0], pointTempC: free[1]};
  }
  const others = free.filter(column => !temperatures.includes(column));
  const deltaPPa =
    deltaPs.length === 1
      ? deltaPs[0]
      : askColumn(table, 'deltaPPa', deltaPs.length > 1 ? deltaPs : others, ask);
  if (temperatures.length === 1 || (temperatures.length === 0 && deltaPs.length > 0))
    return {point, deltaPPa, pointTempC: temperatures[0]};
  const among = temperatures.length > 1 ? temperatures : free.filter(column => column !== deltaPPa);
  return {point, deltaPPa, pointTempC: askColumn(table, 'pointTempC', among, ask)};
}
