import type {TraverseGrid} from '../calculation/traverse';
import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {pointCount} from '../sampling';

const prefixOf = ({shape, lines, pointsPerLine}: TraverseGrid): string =>
  `reading-${shape}-${lines}x${pointsPerLine}-`;

/** The id of the field that holds one reading. */
export function readingField(
  grid: TraverseGrid,
  position: number,
  quantity: ReadingQuantity = 'deltaPPa',
): string {
  return `${prefixOf(grid)}${position}-${quantity}`;
}

/** “Δp 3”. */
export function readingLabel(quantity: ReadingQuantity, position: number): string {
  return `${QUANTITIES[quantity].label} ${position + 1}`;
}

export const isReadingField = (field: string): boolean => field.startsWith('reading-');

/** The position of the reading that a field holds, if it holds one on this grid. */
export function readingPosition(grid: TraverseGrid, field: string): number | undefined {
  const prefix = prefixOf(grid);
  return field.startsWith(prefix) ? parseInt(field.slice(prefix.length), 10) : undefined;
}

/** Next walks down a quantity's column, then down the next one, and ends at the flow angle. */
export function fieldAfterReading(
  grid: TraverseGrid,
  position: number,
  quantity: ReadingQuantity,
): string {
  if (position + 1 < pointCount(grid)) return readingField(grid, position + 1, quantity);
  const nextColumn = READING_FIELDS[READING_FIELDS.indexOf(quantity) + 1];
  return nextColumn ? readingField(grid, 0, nextColumn) : 'swirlDeg';
}
