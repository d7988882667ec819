import {pointCount, spacingOf, type Spacing} from '../sampling';
import {planOf} from '../calculation/assessment';
import {READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {BLANK_ROW, type Draft, type TraverseForm} from './draft';
import {readPlanning} from './readPlanning';
import {
  sameTraverseGrid,
  traverseGridOf,
  traverseOn,
  type TraverseGrid,
} from '../calculation/traverse';

/** Where the points of `grid` are now. Undefined unless it is the plan's. */
function spacingNow(draft: Draft, grid: TraverseGrid): Spacing | undefined {
  const {planning, grid: planned} = readPlanning(draft);
  return planning && planned && sameTraverseGrid(planned, grid)
    ? spacingOf(planOf(planning))
    : undefined;
}

const lastTurn = (traverses: readonly TraverseForm[]): number =>
  Math.max(0, ...traverses.map(({rows}) => Math.max(...rows.map(row => row.turn))));

export function withoutTraverse(draft: Draft, grid: TraverseGrid): Draft {
  return {...draft, traverses: draft.traverses.filter(each => !sameTraverseGrid(each, grid))};
}

export function withReading(
  draft: Draft,
  grid: TraverseGrid,
  position: number,
  texts: Partial<Record<ReadingQuantity, string>>,
): Draft {
  const old = traverseOn(draft.traverses, grid);
  const others = withoutTraverse(draft, grid).traverses;
  const turn = Math.max(lastTurn(others) + 1, lastTurn(old ? [old] : []));
  const rows = Array.from({length: pointCount(grid)}, (_, each) => {
    const row = old?.rows[each] ?? BLANK_ROW;
    return each === position ? {...row, ...texts, turn} : row;
  });
  if (rows.every(row => READING_FIELDS.every(quantity => row[quantity] === '')))
    return {...draft, traverses: others};
  const typedAt = old?.typedAt ?? spacingNow(draft, grid);
  return {...draft, traverses: [...others, {...traverseGridOf(grid), rows, typedAt}]};
}

/** Records that the readings on the plan's grid hold for its points as they are now. */
export function withReadingsConfirmed(draft: Draft): Draft {
  const {grid} = readPlanning(draft);
  if (!grid) return draft;
  const typedAt = spacingNow(draft, grid);
  return {
    ...draft,
    traverses: draft.traverses.map(each =>
      sameTraverseGrid(each, grid) ? {...each, typedAt} : each,
    ),
  };
}
