import {correct, isCorrectable, type Proposal} from '../en15259';
import {describeGrid, pointCount, type Plan} from '../sampling';
import {assess, planOf, type Assessment} from '../calculation/assessment';
import {
  hasNoPressure,
  MOST_REMARK_CHARACTERS,
  type Inputs,
  type Conditions,
} from '../calculation/inputs';
import type {Draft, TraverseForm} from './draft';
import {FormReader, type Problems} from '../input/form';
import type {Nozzle} from '../library/items';
import {CONDITION_FIELDS, QUANTITIES} from '../input/quantities';
import {readPlanning, type PlanningState} from './readPlanning';
import {chosenNozzle, pickedNozzle, resultsOf, type Results} from '../calculation/results';
import {
  countRead,
  sameTraverseGrid,
  type Traverse,
  type TraverseGrid,
} from '../calculation/traverse';

/** What a draft's text means. A part is absent whenever any text that it depends on is not valid. */
export type DraftState = PlanningState & {
  problems: Problems;
  plan?: Plan;
  assessment?: Assessment;
  proposal?: Proposal;
  results?: Results;
  /** What Save would store. */
  inputs?: Inputs;
};

const fieldPrefix = ({shape, lines, pointsPerLine}: TraverseGrid): string =>
  `reading-${shape}-${lines}x${pointsPerLine}-`;

export const readingField = (grid: TraverseGrid, position: number): string =>
  fieldPrefix(grid) + position;

export const isReadingField = (field: string): boolean => field.startsWith('reading-');

/** The position of the reading that a field holds, if it holds one on this grid. */
export function readingPosition(grid: TraverseGrid, field: string): number | undefined {
  const prefix = fieldPrefix(grid);
  return field.startsWith(prefix) ? parseInt(field.slice(prefix.length), 10) : undefined;
}

function readTraverse(reader: FormReader, form: TraverseForm, isOwn: boolean): Traverse {
  const whose = isOwn ? '' : ` of the earlier traverse, ${describeGrid(form.shape, form)}`;
  const rows = Array.from({length: pointCount(form)}, (_, position) => {
    const {deltaPPa = '', turn = 0} = form.rows[position] ?? {};
    const field = readingField(form, position);
    return {
      deltaPPa: reader.optional('deltaPPa', deltaPPa, field, `Δp ${position + 1}${whose}`),
      turn,
    };
  });
  return {...form, rows};
}

function readConditions(reader: FormReader, draft: Draft): Conditions {
  const conditions: Conditions = {};
  for (const field of CONDITION_FIELDS) {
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

export function readDraft(draft: Draft, nozzles: readonly Nozzle[] = []): DraftState {
  const reader = new FormReader();
  const {problems} = reader;
  const planned = readPlanning(draft, reader);
  const {grid, planning} = planned;
  const traverses = draft.traverses
    .map(form => readTraverse(reader, form, grid !== undefined && sameTraverseGrid(form, grid)))
    .filter(traverse => countRead(traverse) > 0);
  const swirlDeg = reader.optional('swirlDeg', draft.swirlDeg);
  const surveyProblems = problems.size;
  const conditions = readConditions(reader, draft);
  const samplingProblems = problems.size;
  const name = reader.requiredText('name', 'Name', draft.name);
  const remarks = reader.optionalText(
    'remarks',
    'Your own sentences',
    draft.remarks,
    MOST_REMARK_CHARACTERS,
  );
  if (!planning || surveyProblems > 0)
    return {...planned, problems, plan: planning && planOf(planning)};

  const {id, createdAt, duct, reverseFlow, pitot, basis} = draft;
  const survey = {...planning, traverses, swirlDeg, reverseFlow};
  const assessment = assess(survey);
  const {section, plan, verdict} = assessment;
  const proposal =
    draft.proposing && verdict.findings.some(isCorrectable) ? correct(section, plan) : undefined;
  const checked = {...planned, problems, plan, assessment, proposal};
  if (samplingProblems > 0) return checked;

  const results = resultsOf({pitot, conditions, basis, nozzle: draft.nozzle}, assessment, nozzles);
  if (name === undefined || problems.size > 0) return {...checked, results};
  const inputs = {
    ...{id, createdAt, name, duct, ...survey, remarks, pitot, conditions, basis},
    givenName: draft.givenName?.trim() || undefined,
    setByHand: section.shape in draft.grids || undefined,
    nozzle: chosenNozzle(results) ?? pickedNozzle(draft),
  };
  return {...checked, results, inputs};
}
