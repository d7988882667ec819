import {correct, isCorrectable, type Proposal} from '../en15259';
import type {Plan} from '../sampling';
import {assess, planOf, type Assessment} from '../calculation/assessment';
import {
  hasNoPressure,
  MOST_REMARK_CHARACTERS,
  type Inputs,
  type Conditions,
} from '../calculation/inputs';
import type {Draft} from './draft';
import {FormReader, type Problems} from '../input/form';
import type {Nozzle} from '../library/items';
import {CONDITION_FIELDS, METER_FIELDS, QUANTITIES} from '../input/quantities';
import {readPlanning, type PlanningState} from './readPlanning';
import {chosenNozzle, resultsOf, type Results} from '../calculation/results';
import {pickedNozzle} from '../calculation/sizing';
import {countRead, sameTraverseGrid} from '../calculation/traverse';
import type {Details} from '../calculation/details';
import {readDetails} from './detailsForm';
import {readTraverse} from './readTraverse';

/** What a draft's text means. A part is absent whenever any text that it depends on is not valid. */
export type DraftState = PlanningState & {
  problems: Problems;
  details?: Details;
  plan?: Plan;
  assessment?: Assessment;
  proposal?: Proposal;
  results?: Results;
  /** What Save would store. */
  inputs?: Inputs;
};

function readConditions(reader: FormReader, draft: Draft): Conditions {
  const conditions: Conditions = {};
  for (const field of CONDITION_FIELDS) {
    if (METER_FIELDS.some(each => each === field) && draft.basis !== 'meter-dry') continue;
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
  const details = readDetails(reader, draft.details);
  if (!planning || surveyProblems > 0)
    return {...planned, problems, details, plan: planning && planOf(planning)};

  const {id, createdAt, duct, reverseFlow, pitot, basis} = draft;
  const survey = {...planning, traverses, swirlDeg, reverseFlow, conditions};
  const assessment = assess(survey);
  const {section, plan, verdict} = assessment;
  const proposal =
    draft.proposing && verdict.findings.some(isCorrectable) ? correct(section, plan) : undefined;
  const checked = {...planned, problems, details, plan, assessment, proposal};
  if (samplingProblems > 0) return checked;

  const results = resultsOf({pitot, conditions, basis, nozzle: draft.nozzle}, assessment, nozzles);
  if (name === undefined || problems.size > 0) return {...checked, results};
  const inputs = {
    ...{id, createdAt, name, details, duct, ...survey, remarks, pitot, basis},
    givenName: draft.givenName?.trim() || undefined,
    setByHand: section.shape in draft.grids || undefined,
    nozzle: chosenNozzle(results) ?? pickedNozzle(draft),
  };
  return {...checked, results, inputs};
}
