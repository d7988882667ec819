import {withoutNoise} from '../text/numbers';
import {counted} from '../text/words';
import type {Shape, Size} from './section';

export type Grid = {lines: number; pointsPerLine: number};
export type ProbePoint = {line: number; index: number; depthMm: number; offsetMm?: number};

/** Points are listed line by line, nearest the port first. Position + 1 is the running number. */
export type Plan = Grid & {points: ProbePoint[]};

export const MOST_POINTS_ON_A_DIAMETER = 24;
export const MOST_DIVISIONS = 30;

export function pointCount(grid: Grid): number {
  return grid.lines * grid.pointsPerLine;
}

export function gridOf({lines, pointsPerLine}: Grid): Grid {
  return {lines, pointsPerLine};
}

export function sameGrid(a: Grid, b: Grid): boolean {
  return a.lines === b.lines && a.pointsPerLine === b.pointsPerLine;
}

export function isValidGrid(shape: Shape, grid: Grid): boolean {
  const upTo = (count: number, most: number): boolean =>
    Number.isInteger(count) && count >= 1 && count <= most;
  if (shape === 'rectangular') {
    return upTo(grid.lines, MOST_DIVISIONS) && upTo(grid.pointsPerLine, MOST_DIVISIONS);
  }
  return (
    (grid.lines === 1 && grid.pointsPerLine === 1) ||
    (upTo(grid.lines, 2) && upTo(grid.pointsPerLine / 2, MOST_POINTS_ON_A_DIAMETER / 2))
  );
}

/** "8 points on 2 lines", or "12 points (4 × 3)". */
export function describeGrid(shape: Shape, grid: Grid): string {
  const points = counted(pointCount(grid), 'point');
  if (pointCount(grid) === 1) return points;
  return shape === 'circular'
    ? `${points} on ${counted(grid.lines, 'line')}`
    : `${points} (${grid.lines} × ${grid.pointsPerLine})`;
}

const wholeMm = (value: number): number => Math.round(withoutNoise(value));

/** Centres of `count` equal cells: (2i − 1)·L / (2·count). 1000 mm in 3 gives 167, 500, 833. */
function cellCentresMm(lengthMm: number, count: number): number[] {
  return Array.from({length: count}, (_, i) => wholeMm(((2 * i + 1) * lengthMm) / (2 * count)));
}

/** R ∓ R·√((2i − 1) / 2n), with 2n points on the line. Ø 1200 mm in 4 gives 80, 300, 900, 1120. */
function ringDepthsMm(diameterMm: number, count: number): number[] {
  return Array.from({length: count}, (_, i) => {
    const odd = 2 * i + 1 - count;
    return wholeMm((diameterMm / 2) * (1 + Math.sign(odd) * Math.sqrt(Math.abs(odd) / count)));
  });
}

/** Equal-area positions in whole mm from the inner wall, before any wall move. */
export function layOut(size: Size, grid: Grid): Plan {
  if (!isValidGrid(size.shape, grid)) {
    throw new RangeError(`A ${size.shape} duct has no ${grid.lines} × ${grid.pointsPerLine} grid.`);
  }
  const depths =
    size.shape === 'circular'
      ? ringDepthsMm(size.diameterMm, grid.pointsPerLine)
      : cellCentresMm(size.depthMm, grid.pointsPerLine);
  const lines =
    size.shape === 'circular'
      ? Array.from({length: grid.lines}, () => ({}))
      : cellCentresMm(size.widthMm, grid.lines).map(offsetMm => ({offsetMm}));
  const points = lines.flatMap((across, line) =>
    depths.map((depthMm, index) => ({line: line + 1, index: index + 1, depthMm, ...across})),
  );
  return {...gridOf(grid), points};
}

/** The same for points that wall moves have put in one place. */
export function spotKey({line, depthMm, offsetMm}: ProbePoint): string {
  return `${offsetMm ?? line}/${depthMm}`;
}

/** Every line has the same depths. Only a rectangle's lines have offsets. */
export type Spacing = {depthsMm: number[]; offsetsMm: number[]};

export function spacingOf({points}: Plan): Spacing {
  return {
    depthsMm: points.flatMap(point => (point.line === 1 ? point.depthMm : [])),
    offsetsMm: points.flatMap(point => (point.index === 1 ? (point.offsetMm ?? []) : [])),
  };
}
