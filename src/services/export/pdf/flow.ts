// Sets parts one after another, and decides what stays together on a page.
import type {Content} from 'pdfmake/interfaces';
import {rowsOf, type Block, type Part} from '../blocks';
import {panelOf} from './panels';
import {reshaped} from './reshape';
import {BLOCK_GAP, GUTTER, PART_GAP, TEXT_WIDTH, TYPE} from './style';
import {tableOf, type Frame} from './tables';

/** A block of more rows may run over a page break. */
const MOST_ROWS_KEPT_WHOLE = 12;
/** Neighbours side by side move to the next page together, so they have to fit one easily. */
const MOST_ROWS_SIDE_BY_SIDE = 32;

const rowCount = (blocks: Block[]): number => blocks.flatMap(rowsOf).length;

/** Single items, and pairs of neighbours that are both narrow. */
function paired<T>(items: T[], isNarrow: (item: T) => boolean): T[][] {
  const groups: T[][] = [];
  for (const item of items) {
    const last = groups.at(-1);
    if (last?.length === 1 && last.every(isNarrow) && isNarrow(item)) last.push(item);
    else groups.push([item]);
  }
  return groups;
}

function sideBySide<T>(pair: T[], frame: Frame, set: (item: T, half: Frame) => Content): Content {
  const half = {...frame, width: (frame.width - GUTTER) / 2};
  return {
    columns: pair.map(item => ({width: half.width, stack: [set(item, half)]})),
    columnGap: GUTTER,
    unbreakable: true,
  };
}

const blockContent = (block: Block, frame: Frame): Content =>
  tableOf(block, frame) ?? panelOf(block, frame);

/** A heading is never left at the foot of a page without the start of its blocks. */
function groupContent(group: Block[], frame: Frame, heading?: Content): Content {
  const [block, other] = group;
  const isLong = rowCount(group) > MOST_ROWS_KEPT_WHOLE;
  const running = block && !other && isLong && tableOf(block, frame, heading);
  if (running) return {...running, marginBottom: BLOCK_GAP};
  const content =
    block && !other ? blockContent(block, frame) : sideBySide(group, frame, blockContent);
  return {
    stack: heading ? [heading, content] : [content],
    unbreakable: heading !== undefined,
    marginBottom: BLOCK_GAP,
  };
}

function partContent({title, blocks, opens}: Part, frame: Frame): Content {
  const heading = {...TYPE.heading, text: frame.printable(title), marginBottom: 3};
  const groups = paired(
    blocks,
    block => Boolean(block.isNarrow) && rowCount([block]) <= MOST_ROWS_SIDE_BY_SIDE,
  ).flatMap(group => (frame.width === TEXT_WIDTH ? reshaped(group) : [group]));
  return {
    stack: groups.map((group, place) =>
      groupContent(group, frame, place === 0 && !opens ? heading : undefined),
    ),
  };
}

export function flowOf(parts: Part[], frame: Frame): Content[] {
  const groups = paired(
    parts,
    part => Boolean(part.isNarrow) && rowCount(part.blocks) <= MOST_ROWS_SIDE_BY_SIDE,
  );
  return groups.map(group => ({
    stack:
      group.length === 1
        ? group.map(part => partContent(part, frame))
        : [sideBySide(group, frame, partContent)],
    marginTop: group[0]?.opens ? 0 : PART_GAP - BLOCK_GAP,
  }));
}
