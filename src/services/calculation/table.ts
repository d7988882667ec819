import {figure} from '../text/numbers';

/** Without `decimals`, a column's numbers are given in full. */
export type TableColumn = {name: string; unit?: string; decimals?: number};
export type TableCell = number | string | undefined;

/** One table for the screen and for every export. */
export type Table = {columns: TableColumn[]; rows: TableCell[][]};

export function shownRows({columns, rows}: Table): string[][] {
  return rows.map(row =>
    row.map((cell, column) =>
      typeof cell === 'number' ? figure(cell, columns[column]?.decimals) : (cell ?? '–'),
    ),
  );
}
