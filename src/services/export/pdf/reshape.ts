// Gives a table a shape that suits the width of the page.
import type {Block, Row} from '../blocks';
import {alignedRows, type BlockOf} from './tables';

/** Up to this many columns fit half a page, and would be lost on a whole one. */
const MOST_COLUMNS_IN_HALF = 5;
const MOST_ROWS_FOLDED = 64;
/** Beside the column of labels. */
const MOST_COLUMNS_OF_FIGURES = 7;

type Table = BlockOf<'table'>;

function halves(rows: Row[]): {start: number; rows: Row[]}[] {
  const middle = Math.ceil(rows.length / 2);
  return [0, middle].map(start => ({start, rows: rows.slice(start, start + middle)}));
}

/** The second half of the rows beside the first. */
function folded(table: Table): Table[] {
  return halves(alignedRows(table.rows)).map(({start, rows}) => ({
    ...table,
    rows,
    flagged: table.flagged?.map(position => position - start),
  }));
}

/** One table under another, each with the first column and its share of the others. */
function sliced(table: Table): Table[] {
  const figures = table.header.length - 1;
  const count = Math.ceil(figures / MOST_COLUMNS_OF_FIGURES);
  const each = Math.ceil(figures / count);
  return Array.from({length: count}, (_, slice) => {
    const isKept = (_cell: unknown, place: number): boolean =>
      place === 0 || Math.floor((place - 1) / each) === slice;
    return {
      ...table,
      header: table.header.filter(isKept),
      rows: table.rows.map(row => row.filter(isKept)),
    };
  });
}

/** Takes the blocks that stand side by side, and gives the groups of them that are set instead. */
export function reshaped(group: Block[]): Block[][] {
  const [block, neighbour] = group;
  if (neighbour) return [group];
  if (block?.kind === 'inputs') return [halves(block.rows).map(({rows}) => ({...block, rows}))];
  if (block?.kind !== 'table') return [group];
  const {header, rows} = block;
  const isOfPoints = typeof rows[0]?.[0] === 'number';
  if (!isOfPoints) return sliced(block).map(slice => [slice]);
  const folds =
    header.length <= MOST_COLUMNS_IN_HALF && rows.length > 1 && rows.length <= MOST_ROWS_FOLDED;
  return [folds ? folded(block) : group];
}
