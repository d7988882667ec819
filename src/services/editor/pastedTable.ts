import Papa from 'papaparse';
import {meaningsOf, partsOf, tidy} from '../input/numberText';

export type Cells = string[][];

/** What a paste leaves open. Each answer is one of its options' values. */
export type PasteQuestion = {id: string; text: string; options: {value: string; label: string}[]};
export type PasteAnswers = Readonly<Record<string, string>>;

/** Stops the reading of a paste, with a message or a question for the user. */
export class PasteHalt extends Error {
  constructor(
    message: string,
    readonly question?: PasteQuestion,
  ) {
    super(message);
  }
}

/** Gives the user's answer, or stops to ask for it. `options` has the label of each value. */
export type Ask = <V extends string>(id: string, text: string, options: [V, string][]) => V;

export function asker(answers: PasteAnswers): Ask {
  return (id, text, options) => {
    const given = options.find(([value]) => value === answers[id]);
    if (given) return given[0];
    throw new PasteHalt(text, {
      id,
      text,
      options: options.map(([value, label]) => ({value, label})),
    });
  };
}

/** The number that a cell starts with. */
export function numberIn(cell: string): number | undefined {
  const parts = partsOf(cell);
  return /\d/.test(parts.digits) ? meaningsOf(parts).at(-1) : undefined;
}

export const hasNumber = (cell: string): boolean => /\d/.test(partsOf(cell).digits);

const NEVER_IN_A_NUMBER = [';', '|', '\t'];
const SPACE_BETWEEN_NUMBERS = /\d +[+-]?\d/;
/** Spaces part cells, except before a unit. */
const CELL_GAP = / +(?![ ([]|(?:[hk]?pa|mbar|mm|in|h[2₂]o|[cfk])\b|°|(?:mm|in)[hw])/i;

function askIfParted(line: string, mark: string, noun: string, ask: Ask): boolean {
  const answer = ask(`mark ${mark}`, `Is “${line}” one number, or does the ${noun} part two?`, [
    ['one', `One number: ${line}`],
    ['two', `Two: ${line.split(mark).join(' and ')}`],
  ]);
  return answer === 'two';
}

function partsAtSpaces(lines: string[], ask: Ask): boolean {
  const spaced = lines.filter(line => SPACE_BETWEEN_NUMBERS.test(line));
  const [first] = spaced;
  // Quotes, or two commas in one word, show that commas part the cells and a space groups digits.
  if (first === undefined || lines.some(line => /"|,\S*,/.test(line))) return false;
  if (!spaced.every(line => /^\d{1,2} \d{3}([.,]\d+)?$/.test(line))) return true;
  return spaced.length === lines.length && askIfParted(first, ' ', 'space', ask);
}

function partsAtCommas(lines: string[], heading: string | undefined, ask: Ask): boolean {
  const [first] = lines;
  if (first === undefined) return true;
  const isOneNumber = (line: string): boolean => /^[+-]?[\d. ]*(,\d+)?[^,\d"]*(2O)?$/i.test(line);
  if (!lines.every(isOneNumber)) return true;
  if (!lines.every(line => line.includes(','))) return false;
  if (heading?.includes(',')) return askIfParted(first, ',', 'comma', ask);
  if (heading !== undefined) return false;
  const counts =
    lines.length > 1 &&
    lines.every((line, row) => parseInt(line, 10) === parseInt(first, 10) + row);
  const looksDecimal =
    lines.some(line => /^0,|,0\d/.test(line)) ||
    (!counts && lines.every(line => /,\d(?!\d)/.test(line)));
  return !looksDecimal && askIfParted(first, ',', 'comma', ask);
}

/** Pasted text as rows of tidy cells. A blank line is a row of blanks. */
export function cellsOf(text: string, ask: Ask): Cells {
  const whole = text.replace(/\r\n?/g, '\n');
  const split = (delimiter: string): Cells =>
    Papa.parse<string[]>(whole, {delimiter, newline: '\n'}).data.map(row => row.map(tidy));
  const lines = whole.split('\n');
  const isData = (line: string): boolean =>
    /^[\s";|,]*(\p{L}{1,5} ?)?[+-]?[.,]?\d/u.test(tidy(line));
  const data = lines.filter(isData);
  const telling = data.length > 0 ? data : lines;
  // A mark in a title alone parts nothing.
  const sure = NEVER_IN_A_NUMBER.find(
    mark => 2 * telling.filter(line => line.includes(mark)).length >= telling.length,
  );
  if (sure) return split(sure);

  const tidyData = telling.map(tidy).filter(Boolean);
  if (partsAtSpaces(tidyData, ask))
    return lines.map(line =>
      tidy(line)
        .split(CELL_GAP)
        .map(cell => cell.replace(/,$/, '')),
    );
  const heading = lines
    .slice(0, Math.max(0, lines.findIndex(isData)))
    .filter(line => line.trim())
    .at(-1);
  return split(partsAtCommas(tidyData, heading, ask) ? ',' : '\t');
}
