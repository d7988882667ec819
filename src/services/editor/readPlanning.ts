import {suggestGrid} from '../en15259';
import {
  isValidGrid,
  MOST_POINTS_ON_A_DIAMETER,
  sameGrid,
  sameSize,
  type Grid,
  type Section,
  type Shape,
  type Size,
} from '../sampling';
import type {Planning} from '../calculation/assessment';
import type {AcceptedCorrection, Draft, GridForm} from './draft';
import {readSection} from '../library/duct';
import {FormReader} from '../input/form';
import {QUANTITIES} from '../input/quantities';
import type {TraverseGrid} from '../calculation/traverse';

function readCircularGrid(reader: FormReader, form: GridForm): Grid | undefined {
  const total = reader.required('points', form.points);
  if (total === undefined) return undefined;
  const lines = total === 1 || form.lines === '1' ? 1 : 2;
  const grid = {lines, pointsPerLine: total / lines};
  if (isValidGrid('circular', grid)) return grid;
  const step = 2 * lines;
  const most = lines * MOST_POINTS_ON_A_DIAMETER;
  return reader.refuse('points', QUANTITIES.points.label, {
    message: `${lines === 1 ? 'One line takes' : 'Two lines take'} ${step}, ${2 * step}, ${3 * step} … ${most} points in all, or 1 at the centre.`,
    unfinished: total * 10 <= most,
  });
}

function readGrid(reader: FormReader, shape: Shape, form: GridForm): Grid | undefined {
  if (shape === 'circular') return readCircularGrid(reader, form);
  const lines = reader.required('lines', form.lines);
  const pointsPerLine = reader.required('pointsPerLine', form.points);
  return lines && pointsPerLine ? {lines, pointsPerLine} : undefined;
}

export function isAcceptedFor(accepted: AcceptedCorrection, size: Size, grid: Grid): boolean {
  return sameSize(accepted.size, size) && sameGrid(accepted.to, grid);
}

/** The parts of a draft that decide where the points are. */
export type PlanForm = Pick<Draft, 'section' | 'grids' | 'accepted'>;

export type PlanningState = {section?: Section; grid?: TraverseGrid; planning?: Planning};

/** The duct and the grid, each as far as its own text is valid, and the planning once both are. */
export function readPlanning(draft: PlanForm, reader = new FormReader()): PlanningState {
  const {shape} = draft.section;
  const section = readSection(reader, draft.section);
  const suggestion = section && suggestGrid(section);
  const byHand = draft.grids[shape];
  const grid = byHand ? readGrid(reader, shape, byHand) : suggestion;
  if (!section || !suggestion || !grid) return {section, grid: grid && {...grid, shape}};
  const planning = {
    section,
    grid,
    suggested: sameGrid(grid, suggestion),
    correctedFrom: draft.accepted.find(each => isAcceptedFor(each, section, grid))?.from,
  };
  return {section, grid: {...grid, shape}, planning};
}
