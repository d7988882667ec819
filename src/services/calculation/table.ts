import {figure} from '../text/numbers';

/** Without `decimals`, a column's numbers are given in full. */
export type TableColumn = {name: string; unit?: string; decimals?: number};
export type TableCell = number | string | undefined;

/** One table for the screen and for every export. */
export type Table = {
  columns: TableColumn[];
  rows: TableCell[][];
  /** The positions of the rows that need attention, and the word that says why. */
  flag?: {word: string; rows: number[]};
};

/** A row for each item. A column in which no item has a value is left out. */
export function tableOf<T>(
  items: readonly T[],
  columns: readonly (TableColumn & {of: (item: T, position: number) => TableCell})[],
): Table {
  const filled = columns.filter(({of}) => items.some((item, i) => of(item, i) !== undefined));
  return {
    columns: filled.map(({of: _of, ...column}) => column),
    rows: items.map((item, position) => filled.map(({of}) => of(item, position))),
  };
}

export function shownRows({columns, rows}: Table): string[][] {
  return rows.map(row =>
    row.map((cell, column) =>
      typeof cell === 'number' ? figure(cell, columns[column]?.decimals) : (cell ?? '–'),
    ),
  );
}
