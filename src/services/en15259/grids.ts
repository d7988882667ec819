import {z} from 'zod';
import {areaM2, MOST_DIVISIONS, pointCount, type Grid, type Section, type Size} from '../sampling';
import {withoutNoise} from '../text/numbers';
import {LIMITS} from './limits';
import {gridFactsSchema} from './types';
import {NARROWEST_MM, narrowSideMm} from './wall';

/** What a grid must reach: in all, and each way. */
export const minimumSchema = gridFactsSchema.extend({points: z.int()});
export type Minimum = z.infer<typeof minimumSchema>;

type Rectangle = Extract<Size, {shape: 'rectangular'}>;

const holds = (value: number) => (band: {under: number} | {upTo: number}) =>
  'under' in band ? value < band.under : value <= band.upTo;

const roundUp = (value: number): number => Math.ceil(withoutNoise(value));

function rectangularMinimum(size: Rectangle): Minimum {
  const {bands, beyond, cellRatio} = LIMITS.rectangular;
  const area = areaM2(size);
  const byArea = Math.max(beyond.leastPoints, roundUp(area * LIMITS.pointsPerM2));
  const {points, divisions} = bands.find(holds(area)) ?? {
    points: Math.min(byArea, beyond.mostPoints),
    divisions: beyond.divisions,
  };
  const along = (sideMm: number, otherMm: number): number =>
    points === 1 ? 1 : Math.max(divisions, roundUp((divisions * sideMm) / (cellRatio * otherMm)));
  const lines = along(size.widthMm, size.depthMm);
  const pointsPerLine = along(size.depthMm, size.widthMm);
  return {points: Math.max(points, lines * pointsPerLine), lines, pointsPerLine};
}

export function minimumFor(size: Size): Minimum {
  if (size.shape === 'rectangular') return rectangularMinimum(size);
  const {points, lines} =
    LIMITS.circular.bands.find(holds(size.diameterMm)) ?? LIMITS.circular.beyond;
  return {points, lines, pointsPerLine: points / lines};
}

export function meetsMinimum(size: Size, grid: Grid): boolean {
  const least = minimumFor(size);
  return (
    pointCount(grid) >= least.points &&
    grid.lines >= least.lines &&
    grid.pointsPerLine >= least.pointsPerLine
  );
}

/**
 * The best grid that meets the minimums and is no smaller than `floor` either way: one that fits
 * the ports if any does, then the fewest points, the squarest cells and the fewest lines.
 */
export function raiseGrid(section: Size & Pick<Section, 'portCount'>, floor: Grid): Grid {
  const least = minimumFor(section);
  const withLines = (lines: number): Grid => ({
    lines,
    pointsPerLine: Math.max(
      floor.pointsPerLine,
      least.pointsPerLine,
      Math.ceil(least.points / lines),
    ),
  });
  const fewestLines = Math.max(floor.lines, least.lines);
  let best = withLines(fewestLines);
  if (section.shape === 'circular') return best;

  const cellAspect = (grid: Grid): number => {
    const ratio = (section.widthMm * grid.pointsPerLine) / (section.depthMm * grid.lines);
    return withoutNoise(Math.max(ratio, 1 / ratio));
  };
  const {portCount = MOST_DIVISIONS} = section;
  const mostLines = portCount >= fewestLines ? Math.min(portCount, MOST_DIVISIONS) : MOST_DIVISIONS;
  for (let lines = fewestLines + 1; lines <= mostLines; lines++) {
    const grid = withLines(lines);
    if ((pointCount(grid) - pointCount(best) || cellAspect(grid) - cellAspect(best)) < 0)
      best = grid;
  }
  return best;
}

/**
 * Twice the suggested points, up to the limit, on no more lines than it takes, so that no further port
 * is needed. Undefined if `grid` has as many already, or the wall leaves no room for more.
 */
export function denserGrid(section: Section, grid: Grid): Grid | undefined {
  if (narrowSideMm(section) <= NARROWEST_MM) return undefined;
  const suggested = suggestGrid(section);
  const {lines} = suggested;
  const points = Math.min(2 * pointCount(suggested), LIMITS.mostOfferedPoints);
  const denser = {lines, pointsPerLine: Math.floor(points / lines)};
  return pointCount(denser) > Math.max(pointCount(grid), pointCount(suggested))
    ? denser
    : undefined;
}

/** The grid that a new plan follows until the user sets the points. */
export function suggestGrid(section: Size): Grid {
  const {from, upTo, points} = LIMITS.circular.thin;
  const grid = raiseGrid(section, {lines: 1, pointsPerLine: 1});
  const isThin =
    section.shape === 'circular' && section.diameterMm >= from && section.diameterMm <= upTo;
  return isThin ? {...grid, pointsPerLine: points / grid.lines} : grid;
}
