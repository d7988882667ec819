import {correct, isCorrectable, type Proposal} from '../en15259';
import type {Plan} from '../sampling';
import {assess, planOf, type Assessment} from '../calculation/assessment';
import {MOST_REMARK_CHARACTERS, type Inputs, type Conditions} from '../calculation/inputs';
import type {Draft} from './draft';
import {FormReader, type Problems} from '../input/form';
import type {Nozzle} from '../library/items';
import {QUANTITIES, READING_FIELDS} from '../input/quantities';
import {readPlanning, type PlanningState} from './readPlanning';
import {chosenNozzle, resultsOf, type Results} from '../calculation/results';
import {pickedNozzle} from '../calculation/sizing';
import {sameTraverseGrid, traverseOn, type Traverse} from '../calculation/traverse';
import type {Details} from '../calculation/details';
import {readDetails} from './detailsForm';
import {moistureQuestion, readConditions, velocitiesOf, velocityQuestions} from './readGas';
import {readingField, readingLabel} from './readingFields';
import {readTraverse} from './readTraverse';

/** What a draft's text means. A part is absent whenever any text that it depends on is not valid. */
export type DraftState = PlanningState & {
  problems: Problems;
  /** Those that are valid. */
  conditions: Conditions;
  /** In m/s, by running number, for each point whose own entries allow it. */
  velocities: ReadonlyMap<number, number>;
  details?: Details;
  plan?: Plan;
  assessment?: Assessment;
  proposal?: Proposal;
  results?: Results;
  /** What Save would store. */
  inputs?: Inputs;
};

const hasReading = ({rows}: Traverse): boolean =>
  rows.some(row => READING_FIELDS.some(quantity => row[quantity] !== undefined));

/** Asks about what is possible but unlikely in the plan's own traverse. Gives its velocities. */
function checkFlow(
  reader: FormReader,
  draft: Draft,
  conditions: Conditions,
  own: Traverse | undefined,
): Map<number, number> {
  const tooWet = moistureQuestion(draft.conditions.moisturePct, conditions, own);
  if (tooWet) reader.refuse('moisturePct', QUANTITIES.moisturePct.label, tooWet);
  const velocities = velocitiesOf(own, conditions, draft.pitot);
  if (!own) return velocities;
  const forms = traverseOn(draft.traverses, own)?.rows ?? [];
  for (const [position, asked] of velocityQuestions(own, forms, velocities))
    reader.refuse(readingField(own, position), readingLabel('deltaPPa', position), asked);
  return velocities;
}

export function readDraft(draft: Draft, nozzles: readonly Nozzle[] = []): DraftState {
  const reader = new FormReader();
  const {problems} = reader;
  const planned = readPlanning(draft, reader);
  const {grid, planning} = planned;
  const traverses = draft.traverses
    .map(form => readTraverse(reader, form, grid !== undefined && sameTraverseGrid(form, grid)))
    .filter(hasReading);
  const swirlDeg = reader.optional('swirlDeg', draft.swirlDeg);
  const surveyProblems = problems.size;
  const conditions = readConditions(reader, draft);
  const velocities = checkFlow(reader, draft, conditions, grid && traverseOn(traverses, grid));
  const samplingProblems = problems.size;
  const name = reader.requiredText('name', 'Name', draft.name);
  const remarks = reader.optionalText(
    'remarks',
    'Your own sentences',
    draft.remarks,
    MOST_REMARK_CHARACTERS,
  );
  const details = readDetails(reader, draft.details);
  const read = {...planned, problems, conditions, velocities, details};
  if (!planning || surveyProblems > 0) return {...read, plan: planning && planOf(planning)};

  const {id, createdAt, duct, reverseFlow, pitot, basis} = draft;
  const survey = {...planning, traverses, swirlDeg, reverseFlow, conditions};
  const assessment = assess(survey);
  const {section, plan, verdict} = assessment;
  const proposal =
    draft.proposing && verdict.findings.some(isCorrectable) ? correct(section, plan) : undefined;
  const checked = {...read, plan, assessment, proposal};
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
