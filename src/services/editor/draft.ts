import {z} from 'zod';
import {DRY_AIR_G_MOL, sizeOf, spacingOf, type Grid, type Shape} from '../sampling';
import {dateTime} from '../text/dates';
import {planOf, traversesOf} from '../calculation/assessment';
import {basisSchema, nozzleCopySchema, pitotCopySchema, type Inputs} from '../calculation/inputs';
import {originSchema, sectionForm, sectionFormSchema, shapeSchema} from '../library/duct';
import {textsOf, textsSchema} from '../input/form';
import type {Stamps} from '../storage/stamps';
import {CONDITION_FIELDS, QUANTITIES, READING_FIELDS} from '../input/quantities';
import {
  gridSchema,
  spacingSchema,
  traverseGridSchema,
  type Traverse,
  turnSchema,
} from '../calculation/traverse';
import {confirmed, textOf} from '../input/typedNumber';
import {DETAIL_FIELDS} from '../calculation/details';
import type {Preferences} from '../settings/preferences';
import {detailsForm} from './detailsForm';
import {moistureQuestion, velocitiesOf, velocityQuestions} from './readGas';

export const STEPS = ['section', 'traverse', 'nozzle'] as const;
export type Step = (typeof STEPS)[number];

/** `points` is the total for a circle, and the points per line for a rectangle. */
const gridFormSchema = z.object({lines: z.string(), points: z.string()});
export type GridForm = z.infer<typeof gridFormSchema>;

const sizeSchema = z.discriminatedUnion('shape', [
  z.object({shape: z.literal('circular'), diameterMm: z.number()}),
  z.object({shape: z.literal('rectangular'), widthMm: z.number(), depthMm: z.number()}),
]);

const acceptedSchema = z.object({size: sizeSchema, from: gridSchema, to: gridSchema});
export type AcceptedCorrection = z.infer<typeof acceptedSchema>;

const rowFormSchema = textsSchema(READING_FIELDS).extend({turn: turnSchema});
export type RowForm = z.infer<typeof rowFormSchema>;
export const BLANK_ROW: RowForm = rowFormSchema.parse({});

const traverseFormSchema = traverseGridSchema.extend({
  rows: z.array(rowFormSchema),
  typedAt: spacingSchema.optional(),
});
export type TraverseForm = z.infer<typeof traverseFormSchema>;

/**
 * The editor's state: text as it was typed. What depends on the size or the grid is kept with the
 * size or grid it belongs to and looked up, so a value passed on the way to another costs nothing.
 */
export const draftSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  name: z.string(),
  givenName: z.string().optional(),
  /** The step on show. It is here to survive a restart, and is no change to the calculation. */
  step: z.enum(STEPS).default('section'),
  details: textsSchema(DETAIL_FIELDS).prefault({}),
  section: sectionFormSchema,
  duct: originSchema.optional(),
  /** Points set by hand. A shape without any follows the suggestion. */
  grids: z.partialRecord(shapeSchema, gridFormSchema),
  /** The latest first. One stands while the size and the grid are those that it was accepted for. */
  accepted: z.array(acceptedSchema),
  proposing: z.boolean(),
  traverses: z.array(traverseFormSchema),
  swirlDeg: z.string(),
  reverseFlow: z.boolean().optional(),
  remarks: z.string().default(''),
  pitot: pitotCopySchema.optional(),
  conditions: textsSchema(CONDITION_FIELDS),
  basis: basisSchema.optional(),
  nozzle: nozzleCopySchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export function gridForm(shape: Shape, {lines, pointsPerLine}: Grid): GridForm {
  return {
    lines: String(lines),
    points: String(shape === 'circular' ? lines * pointsPerLine : pointsPerLine),
  };
}

export function newDraft(
  {id, createdAt}: Stamps,
  {basis, operator}: Partial<Preferences> = {},
): Draft {
  return {
    id,
    createdAt,
    name: `Calculation ${dateTime(createdAt)}`,
    step: 'section',
    details: detailsForm({operator}),
    section: sectionForm(),
    grids: {},
    accepted: [],
    proposing: false,
    traverses: [],
    swirlDeg: '',
    remarks: '',
    conditions: textsOf(CONDITION_FIELDS, {molarMass: DRY_AIR_G_MOL}),
    basis,
  };
}

/** Stored readings are not questioned again. */
function rowForms(traverse: Traverse, {conditions, pitot}: Inputs): RowForm[] {
  const forms = traverse.rows.map(row => ({...textsOf(READING_FIELDS, row), turn: row.turn}));
  const asked = velocityQuestions(traverse, forms, velocitiesOf(traverse, conditions, pitot));
  return forms.map((form, position) =>
    asked.has(position) ? {...form, deltaPPa: confirmed(form.deltaPPa)} : form,
  );
}

function traverseForms(calculation: Inputs): TraverseForm[] {
  const {own} = traversesOf(calculation);
  return calculation.traverses.map(traverse => ({
    ...traverse,
    rows: rowForms(traverse, calculation),
    typedAt: traverse.typedAt ?? (traverse === own ? spacingOf(planOf(calculation)) : undefined),
  }));
}

/** A stored moisture is not questioned again. */
function conditionTexts(calculation: Inputs): Draft['conditions'] {
  const {conditions} = calculation;
  const texts = textsOf(CONDITION_FIELDS, conditions);
  return moistureQuestion(texts.moisturePct, conditions, traversesOf(calculation).own)
    ? {...texts, moisturePct: confirmed(texts.moisturePct)}
    : texts;
}

export function draftOf(calculation: Inputs): Draft {
  const {id, createdAt, name, givenName, section, duct, grid, correctedFrom} = calculation;
  const {suggested, setByHand, reverseFlow, pitot, basis, nozzle} = calculation;
  return {
    ...{id, createdAt, name, givenName, duct, reverseFlow, pitot, basis, nozzle},
    step: 'section',
    details: detailsForm(calculation.details),
    section: sectionForm(section),
    grids: suggested && !setByHand ? {} : {[section.shape]: gridForm(section.shape, grid)},
    accepted: correctedFrom ? [{size: sizeOf(section), from: correctedFrom, to: grid}] : [],
    proposing: false,
    traverses: traverseForms(calculation),
    swirlDeg: textOf(calculation.swirlDeg, QUANTITIES.swirlDeg),
    remarks: calculation.remarks ?? '',
    conditions: conditionTexts(calculation),
  };
}
