import Papa from 'papaparse';
import {plain} from '../text/numbers';

export type Cell = string | number;

/** What is shared: titled parts, each rows of cells. */
export type Part = {title: string; rows: Cell[][]};

export type CsvForm = 'comma' | 'semicolon';

const BOM = '\ufeff';

/** Text that a spreadsheet would run as a formula gets an apostrophe. Numbers never do. */
function csvCell(cell: Cell, form: CsvForm): string {
  if (typeof cell === 'string') return cell.replace(/^(?=\s*[=+\-@]|[\t\r])/, "'");
  return form === 'comma' ? plain(cell) : plain(cell).replace('.', ',');
}

export function toCsv(parts: Part[], form: CsvForm): string {
  const rows = parts.flatMap(part => [[part.title], ...part.rows, ['']]);
  const cells = rows.map(row => row.map(cell => csvCell(cell, form)));
  // Text with either delimiter is quoted, so that it stays one cell if the form is mistaken.
  const quotes = (cell: string): boolean => /[,;]/.test(cell) && !/^-?\d+,\d+$/.test(cell);
  return BOM + Papa.unparse(cells, {delimiter: form === 'comma' ? ',' : ';', quotes});
}

export function toText(parts: Part[]): string {
  const line = (row: Cell[]): string =>
    row
      .map(cell => (typeof cell === 'number' ? plain(cell) : cell))
      .filter(Boolean)
      .join(' | ');
  return parts
    .map(part => [part.title.toUpperCase(), ...part.rows.map(line)].join('\n'))
    .join('\n\n');
}

export function columnTitle({name, unit}: {name: string; unit?: string}): string {
  return unit ? `${name} (${unit})` : name;
}
