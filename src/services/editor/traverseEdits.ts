import {pointCount, spacingOf, type Spacing} from '../sampling';
import {planOf} from '../calculation/assessment';
import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {readNumber} from '../input/typedNumber';
import {BLANK_ROW, type Draft, type RowForm, type TraverseForm} from './draft';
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

/** New texts for some of a traverse's points, by position. */
export type ReadingTexts = ReadonlyMap<number, Partial<Record<ReadingQuantity, string>>>;

const deltaPOf = (row: RowForm): number | undefined =>
  readNumber(row.deltaPPa, QUANTITIES.deltaPPa).value;

export function withReadings(draft: Draft, grid: TraverseGrid, texts: ReadingTexts): Draft {
  const old = traverseOn(draft.traverses, grid);
  const others = withoutTraverse(draft, grid).traverses;
  const turn = Math.max(lastTurn(others) + 1, lastTurn(old ? [old] : []));
  const rows = Array.from({length: pointCount(grid)}, (_, position) => {
    const row = old?.rows[position] ?? BLANK_ROW;
    if (!texts.has(position)) return row;
    const edited = {...row, ...texts.get(position)};
    // Only a new Δp is a new measurement, which can take the place of another traverse's.
    return deltaPOf(edited) === deltaPOf(row) ? edited : {...edited, turn};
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
