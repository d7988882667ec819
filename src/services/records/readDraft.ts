import {correct, suggestGrid, takenOf, type Correction} from '../en15259';
import {
  describeGrid,
  describeSize,
  isValidGrid,
  MOST_POINTS_ON_A_DIAMETER,
  pointCount,
  sameGrid,
  type Grid,
  type Plan,
  type Section,
  type Shape,
} from '../sampling';
import {assess, sameTraverseGrid, type Assessment} from './assessment';
import {
  conditionFieldSchema,
  hasNoPressure,
  type Calculation,
  type Conditions,
  type Traverse,
  type TraverseGrid,
} from './calculation';
import type {Draft, GridForm} from './draft';
import {readSection} from './duct';
import {FormReader, type Problems} from './form';
import type {Nozzle} from './library';
import {QUANTITIES} from './quantities';
import {chosenNozzle, pickedNozzle, resultsOf, type Results} from './results';

/** What a draft's text means. A part is absent whenever any text that it depends on is not valid. */
export type DraftState = {
  problems: Problems;
  section?: Section;
  grid?: TraverseGrid;
  assessment?: Assessment;
  proposal?: {plan: Plan; corrections: Correction[]};
  results?: Results;
  calculation?: Omit<Calculation, 'updatedAt'>;
};

export const readingField = (position: number): string => `reading-${position}`;

/** The position of the reading that a field holds, if it holds one. */
export function readingPosition(field: string): number | undefined {
  return field.startsWith('reading-') ? Number(field.slice('reading-'.length)) : undefined;
}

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

function readTraverses(
  reader: FormReader,
  draft: Draft,
  grid: TraverseGrid | undefined,
): Traverse[] {
  return draft.traverses
    .map(({texts, ...traverse}) => {
      const isOwn = grid !== undefined && sameTraverseGrid(traverse, grid);
      const other = isOwn
        ? ''
        : ` of the earlier traverse, ${describeGrid(traverse.shape, traverse)}`;
      const deltaPPa = Array.from({length: pointCount(traverse)}, (_, position) => {
        const field = isOwn ? readingField(position) : 'earlier';
        return (
          reader.optional('deltaPPa', texts[position] ?? '', field, `Δp ${position + 1}${other}`) ??
          null
        );
      });
      return {...traverse, deltaPPa};
    })
    .filter(traverse => takenOf(traverse.deltaPPa).length > 0);
}

function readConditions(reader: FormReader, draft: Draft): Conditions {
  const conditions: Conditions = {};
  for (const field of conditionFieldSchema.options) {
    if (field === 'meterTempC' && draft.basis !== 'meter-dry') continue;
    conditions[field] = reader.optional(field, draft.conditions[field]);
  }
  if (hasNoPressure(conditions)) {
    reader.refuse('staticHPa', QUANTITIES.staticHPa.label, {
      message: 'Barometric plus static pressure must be above 0.',
    });
  }
  return conditions;
}

/** The accepted correction stands only on the size and the grid that it was accepted for. */
function standingCorrection(
  {accepted, grids}: Draft,
  section: Section,
  grid: Grid,
): Grid | undefined {
  const stands =
    accepted &&
    grids[section.shape] &&
    accepted.size === describeSize(section) &&
    sameGrid(accepted.to, grid);
  return stands ? accepted.from : undefined;
}

export function readDraft(draft: Draft, nozzles: readonly Nozzle[] = []): DraftState {
  const reader = new FormReader();
  const {problems} = reader;
  const {shape} = draft.section;
  const section = readSection(reader, draft.section);
  const byHand = draft.grids[shape];
  const grid = byHand ? readGrid(reader, shape, byHand) : section && suggestGrid(section);
  const traverseGrid = grid && {...grid, shape};
  const traverses = readTraverses(reader, draft, traverseGrid);
  const swirlDeg = reader.optional('swirlDeg', draft.swirlDeg);
  const surveyProblems = problems.size;
  const conditions = readConditions(reader, draft);
  const samplingProblems = problems.size;
  const name = reader.requiredText('name', 'Name', draft.name);
  if (!section || !grid || surveyProblems > 0) return {problems, section, grid: traverseGrid};

  const {id, createdAt, duct, reverseFlow, pitot, basis} = draft;
  const correctedFrom = standingCorrection(draft, section, grid);
  const survey = {
    section,
    grid,
    suggested: !byHand,
    correctedFrom,
    traverses,
    swirlDeg,
    reverseFlow,
  };
  const assessment = assess({...survey, name});
  const proposal =
    draft.proposing && assessment.verdict.mendable !== 'nothing'
      ? correct(section, assessment.plan)
      : undefined;
  const checked = {problems, section, grid: traverseGrid, assessment, proposal};
  if (samplingProblems > 0) return checked;

  const results = resultsOf({pitot, conditions, basis, nozzle: draft.nozzle}, assessment, nozzles);
  if (name === undefined) return {...checked, results};
  const picked = pickedNozzle(draft);
  const nozzle = chosenNozzle(results) ?? picked;
  return {
    ...checked,
    results,
    calculation: {id, createdAt, name, duct, ...survey, pitot, conditions, basis, nozzle},
  };
}
