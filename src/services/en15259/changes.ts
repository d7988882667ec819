import {
  breadthMm,
  describeGrid,
  describeSize,
  layOut,
  lineLengthMm,
  pointCount,
  sameGrid,
  type Plan,
  type Size,
} from '../sampling';
import {mm} from '../text/numbers';
import {describeMinimum} from './rules/pointCount';
import type {Correction} from './types';
import {clearanceMm} from './wall';

const depthsOf = (plan: Plan): string =>
  plan.points.flatMap(point => (point.line === 1 ? point.depthMm : [])).join(', ');

const offsetsOf = (plan: Plan): string =>
  plan.points.flatMap(point => (point.index === 1 ? (point.offsetMm ?? []) : [])).join(', ');

function gridChange(size: Size, before: Plan, fresh: Plan): Correction {
  const lines =
    offsetsOf(fresh) && `, on lines at ${offsetsOf(fresh)} mm (were ${offsetsOf(before)})`;
  return {
    rule: 'point-count',
    field: 'Points',
    oldValue: String(pointCount(before)),
    newValue: String(pointCount(fresh)),
    unit: 'points',
    reason:
      `${describeSize(size)} needs ${describeMinimum(size)}; the plan had ${describeGrid(size.shape, before)}. ` +
      `Laid out afresh at depths ${depthsOf(fresh)} mm (were ${depthsOf(before)})${lines}.`,
  };
}

function move(
  field: string,
  fromMm: number,
  toMm: number,
  lengthMm: number,
  wall: string,
): Correction {
  const gapMm = Math.min(fromMm, lengthMm - fromMm);
  return {
    rule: 'wall-distance',
    field,
    oldValue: String(fromMm),
    newValue: String(toMm),
    unit: 'mm',
    reason: `Was ${mm(gapMm)} from the ${wall} wall, needs ${mm(clearanceMm(lengthMm))}.`,
  };
}

/** Every difference between two plans: the grid, then each moved line, then each moved point. */
export function listChanges(size: Size, before: Plan, after: Plan): Correction[] {
  const regridded = !sameGrid(before, after);
  const start = regridded ? layOut(size, after) : before;
  const lineMoves: Correction[] = [];
  const pointMoves: Correction[] = [];
  start.points.forEach(({line, index, depthMm, offsetMm}, position) => {
    const moved = after.points[position];
    if (!moved) return;
    if (
      index === 1 &&
      offsetMm !== undefined &&
      moved.offsetMm !== undefined &&
      moved.offsetMm !== offsetMm
    ) {
      const wall = moved.offsetMm > offsetMm ? 'left' : 'right';
      lineMoves.push(move(`Line ${line}`, offsetMm, moved.offsetMm, breadthMm(size), wall));
    }
    if (moved.depthMm !== depthMm) {
      const wall = moved.depthMm > depthMm ? 'near' : 'far';
      pointMoves.push(
        move(`Point ${position + 1}`, depthMm, moved.depthMm, lineLengthMm(size), wall),
      );
    }
  });
  return [...(regridded ? [gridChange(size, before, start)] : []), ...lineMoves, ...pointMoves];
}

/** "64 → 75 mm". */
export function describeChange({oldValue, newValue, unit}: Correction): string {
  return `${oldValue} → ${newValue} ${unit}`;
}
