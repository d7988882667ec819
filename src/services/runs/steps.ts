import {fieldAfter} from '../input/quantities';
import {AFTER_FIELDS, BEFORE_FIELDS, POINT_FIELDS, type Cell, type PointField} from './entries';

/** A run's steps are this, then each point's position, then the number of points for "After". */
export const SETUP = -1;

/** The step at which a cell is entered. The weights and the copied values have none: they are only in the table. */
export function stepOf({field, position}: Cell, pointCount: number): number | undefined {
  if (position !== undefined) return position;
  if (BEFORE_FIELDS.some(each => each === field)) return SETUP;
  return AFTER_FIELDS.some(each => each === field) ? pointCount : undefined;
}

/** Down the column, then to the top of the following one, and at last to "After". */
export function cellAfter(field: PointField, position: number, pointCount: number): Cell {
  if (position + 1 < pointCount) return {field, position: position + 1};
  const following = fieldAfter(POINT_FIELDS, field);
  return following ? {field: following, position: 0} : {field: 'meterEndL'};
}
