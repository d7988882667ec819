// The blocks that are set in rows and columns, and so can run over a page break.
import type {Content, ContentTable, TableCell} from 'pdfmake/interfaces';
import {textWidth} from '../../drawing';
import {colours} from '../../drawing/colours';
import {figure, plain} from '../../text/numbers';
import type {Block, Cell, Row} from '../blocks';
import {columnWidths, ruled, TYPE} from './style';

/** Where a block is set: its width, and the function that every text has to pass through. */
export type Frame = {width: number; printable: (text: string) => string};

export type BlockOf<Kind extends Block['kind']> = Extract<Block, {kind: Kind}>;

type Grid = {shares: number[]; header?: TableCell[]; body: TableCell[][]; padding?: number};

/** A column of readings is filled with zeros to its longest, unless that is a converted unit's long tail. */
const MOST_ALIGNED_DECIMALS = 3;
/** Beside a longer note, a figure's label gives up some of its room. */
const MOST_LETTERS_IN_SHORT_NOTE = 40;

export function shown(cell: Cell | undefined): string {
  if (typeof cell === 'number') return figure(cell);
  return typeof cell === 'object' ? figure(cell.value, cell.decimals) : (cell ?? '');
}

const isNumber = (cell: Cell | undefined): boolean =>
  cell !== undefined && typeof cell !== 'string';

/** Gives the bare numbers of each column the same number of decimals. */
export function alignedRows(rows: Row[]): Row[] {
  const decimalsOf = (cell: Cell | undefined): number =>
    typeof cell === 'number' ? (plain(cell).split('.')[1]?.length ?? 0) : 0;
  const most = rows[0]?.map((_, place) => Math.max(...rows.map(row => decimalsOf(row[place]))));
  return rows.map(row =>
    row.map((value, place) => {
      const decimals = most?.[place] ?? 0;
      const isAligned = typeof value === 'number' && decimals <= MOST_ALIGNED_DECIMALS;
      return isAligned ? {value, decimals} : value;
    }),
  );
}

function tableGrid({header, rows, flagged}: BlockOf<'table'>, {printable}: Frame): Grid {
  const columns = header.map((_, place) => {
    const cells = rows.map(row => row[place]);
    const longest = Math.max(0, ...cells.map(cell => (isNumber(cell) ? 0 : shown(cell).length)));
    const hasNumbers = cells.some(isNumber);
    const isLabel = place === 0 && !hasNumbers;
    return {
      hasNumbers,
      alignment: place === 0 ? ('left' as const) : ('right' as const),
      share: isLabel
        ? Math.max(longest / 9, 1)
        : place === 0
          ? 0.8
          : Math.max(hasNumbers ? 1 : longest / 6, 1),
    };
  });
  const isFlagged = new Set(flagged);
  return {
    shares: columns.map(column => column.share),
    header: header.map((title, place) => ({
      ...TYPE.small,
      bold: true,
      // A unit goes under its name in every column, rather than only where it does not fit.
      text: printable(title).replace(' (', '\n('),
      alignment: columns[place]?.alignment,
    })),
    body: alignedRows(rows).map((row, position) =>
      columns.map(({alignment, hasNumbers}, place) => ({
        text: printable(shown(row[place])) || (hasNumbers ? '–' : ''),
        alignment,
        ...(isFlagged.has(position) && {bold: true, color: colours.fail}),
      })),
    ),
    padding: 1.5,
  };
}

function figuresGrid(rows: Row[], {printable}: Frame): Grid {
  const body = rows.map(([label, value, unit, note]): TableCell[] => {
    const name = printable(shown(label));
    const remark = {...TYPE.small, text: printable(shown(note))};
    return isNumber(value)
      ? [name, {text: shown(value), bold: true, alignment: 'right'}, printable(shown(unit)), remark]
      : [name, {text: printable(shown(value)), colSpan: 2}, '', remark];
  });
  const longestNote = Math.max(...rows.map(([, , , note]) => shown(note).length));
  return {
    shares: longestNote > MOST_LETTERS_IN_SHORT_NOTE ? [14, 6, 3.5, 24] : [26, 5, 3.5, 13],
    body,
  };
}

/** Figures among names and choices start at one edge, since there are no places to line up. */
function inputsGrid(rows: Row[], {printable}: Frame): Grid {
  const body = rows.map(([label, ...value]): TableCell[] => [
    {text: printable(shown(label)), color: colours.muted},
    printable(value.map(cell => shown(cell)).join(' ')),
  ]);
  return {shares: [4, 3], body};
}

/** Undefined for a block that is not set in rows. */
function gridOf(block: Block, frame: Frame): Grid | undefined {
  const {printable} = frame;
  switch (block.kind) {
    case 'table':
      return tableGrid(block, frame);
    case 'figures':
      return figuresGrid(block.rows, frame);
    case 'inputs':
      return inputsGrid(block.rows, frame);
    case 'list':
      return {
        shares: block.shares,
        body: block.rows.map(row =>
          block.shares.map((_, place) => ({
            text: printable(row[place] ?? ''),
            bold: place === 0,
            // A short row's last sentence takes the rest of the line.
            colSpan: place === row.length - 1 ? block.shares.length - place : 1,
          })),
        ),
      };
    case 'series':
      return {
        shares: [1, 2],
        body: block.series.map(({label, values}) => [
          printable(label),
          values.map(value => figure(value)).join('  ·  '),
        ]),
      };
    case 'findings':
      return {
        shares: [12, 7, 28],
        body: block.findings.map(({subject, word, tone, reasons}) => [
          printable(subject),
          {text: printable(word), bold: tone !== 'muted', color: colours[tone]},
          printable(reasons.filter(Boolean).join('\n')),
        ]),
      };
    case 'steps':
      return {
        shares: [13, 26, 8],
        body: block.steps.map(({label, formula, numbers, result}) => [
          printable(label),
          {stack: [printable(formula), {...TYPE.small, text: printable(numbers)}]},
          {text: printable(result), bold: true, alignment: 'right'},
        ]),
      };
    default:
      return undefined;
  }
}

/** Letters that may be wider than `textWidth` takes them to be. */
const WIDE = /[^ -~]|[%@]/g;

/**
 * The library measures and writes each word by itself, unless it is told not to wrap. Saying so
 * wherever a text is sure to fit makes a report much quicker to write, and smaller.
 */
function unwrapped(cell: TableCell, width: number): TableCell {
  if (typeof cell === 'string') return unwrapped({text: cell}, width);
  if (typeof cell !== 'object') return cell;
  if ('stack' in cell && cell.stack)
    return {...cell, stack: cell.stack.map(each => unwrapped(each, width) as Content)};
  if (!('text' in cell) || typeof cell.text !== 'string') return cell;
  const size = cell.fontSize ?? TYPE.body.fontSize;
  const extra = (cell.text.match(WIDE)?.length ?? 0) * size * 0.4;
  return {...cell, noWrap: textWidth(cell.text, size) + extra <= width};
}

/** The `heading` and the header are repeated on every page that the table reaches. */
export function tableOf(block: Block, frame: Frame, heading?: Content): ContentTable | undefined {
  const grid = gridOf(block, frame);
  if (!grid) return undefined;
  const {shares, header, body, padding} = grid;
  const headingRow = shares.map((_, place): TableCell => {
    return place === 0 && heading ? {stack: [heading], colSpan: shares.length} : '';
  });
  const head = [...(heading ? [headingRow] : []), ...(header ? [header] : [])];
  const widths = columnWidths(frame.width, shares);
  const rows = body.map(row => row.map((cell, place) => unwrapped(cell, widths[place] ?? 0)));
  return {
    table: {
      widths,
      headerRows: head.length,
      keepWithHeaderRows: head.length > 0 ? Math.min(body.length, 2) : 0,
      dontBreakRows: true,
      body: [...head, ...rows],
    },
    layout: ruled(head.length, padding),
  };
}
