import {z} from 'zod';
import {describeSize, type Grid, type Shape} from '../sampling';
import {dateTime} from '../text/dates';
import {
  basisSchema,
  conditionFieldSchema,
  gridSchema,
  nozzleCopySchema,
  pitotCopySchema,
  traverseGridSchema,
  type Calculation,
  type FlowBasis,
} from './calculation';
import {originSchema, sectionForm, sectionFormSchema, shapeSchema} from './duct';
import {textsOf} from './form';
import type {Stamps} from './library';
import {QUANTITIES} from './quantities';
import {textOf} from './typedNumber';

const DRY_AIR_G_MOL = 28.96;

/** `points` is the total for a circle, and the points per line for a rectangle. */
const gridFormSchema = z.object({lines: z.string(), points: z.string()});
export type GridForm = z.infer<typeof gridFormSchema>;

/**
 * The editor's state: text as it was typed. What depends on the size or the grid is kept with the
 * size or grid it belongs to and looked up, so a value passed on the way to another costs nothing.
 */
const draftSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  name: z.string(),
  section: sectionFormSchema,
  duct: originSchema.optional(),
  /** Points set by hand. A shape without any follows the suggestion. */
  grids: z.partialRecord(shapeSchema, gridFormSchema),
  accepted: z.object({size: z.string(), from: gridSchema, to: gridSchema}).optional(),
  proposing: z.boolean(),
  /** The one typed in last comes last. */
  traverses: z.array(traverseGridSchema.extend({texts: z.array(z.string())})),
  swirlDeg: z.string(),
  reverseFlow: z.boolean().optional(),
  pitot: pitotCopySchema.optional(),
  conditions: z.record(conditionFieldSchema, z.string()),
  basis: basisSchema.optional(),
  nozzle: nozzleCopySchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

/** The open editor, stored so that it survives a restart. */
export const openEditorSchema = z.object({
  id: z.literal('editor'),
  draft: draftSchema,
  /** The draft as it was opened, to tell whether there are changes. */
  opened: draftSchema,
});
export type OpenEditor = z.infer<typeof openEditorSchema>;

export function gridForm(shape: Shape, {lines, pointsPerLine}: Grid): GridForm {
  return {
    lines: String(lines),
    points: String(shape === 'circular' ? lines * pointsPerLine : pointsPerLine),
  };
}

export function newDraft({id, createdAt}: Stamps, basis?: FlowBasis): Draft {
  return {
    id,
    createdAt,
    name: `Calculation ${dateTime(createdAt)}`,
    section: sectionForm(),
    grids: {},
    proposing: false,
    traverses: [],
    swirlDeg: '',
    conditions: textsOf(conditionFieldSchema.options, {molarMass: DRY_AIR_G_MOL}),
    basis,
  };
}

export function draftOf(calculation: Calculation): Draft {
  const {
    id,
    createdAt,
    name,
    section,
    duct,
    grid,
    correctedFrom,
    reverseFlow,
    pitot,
    basis,
    nozzle,
  } = calculation;
  return {
    ...{id, createdAt, name, duct, reverseFlow, pitot, basis, nozzle},
    section: sectionForm(section),
    grids: calculation.suggested ? {} : {[section.shape]: gridForm(section.shape, grid)},
    accepted: correctedFrom && {size: describeSize(section), from: correctedFrom, to: grid},
    proposing: false,
    traverses: calculation.traverses.map(({deltaPPa, ...traverse}) => ({
      ...traverse,
      texts: deltaPPa.map(reading => textOf(reading, QUANTITIES.deltaPPa)),
    })),
    swirlDeg: textOf(calculation.swirlDeg, QUANTITIES.swirlDeg),
    conditions: textsOf(conditionFieldSchema.options, calculation.conditions),
  };
}

export function hasChanges({draft, opened}: OpenEditor): boolean {
  return JSON.stringify(draft) !== JSON.stringify(opened);
}
