import {z} from 'zod';
import {isValidGrid} from '../sampling';
import {originSchema, sectionSchema} from '../library/duct';
import {nameSchema} from '../input/form';
import {nozzleValuesSchema, pitotValuesSchema} from '../library/items';
import {stampsShape} from '../storage/stamps';
import {detailsSchema} from './details';
import {CONDITION_FIELDS, numberSchema, optionalNumbers} from '../input/quantities';
import {gridSchema, traverseSchema} from './traverse';

export const MOST_REMARK_CHARACTERS = 2000;

export const basisSchema = z.enum(['duct', 'normal-dry', 'meter-dry']);
export type FlowBasis = z.infer<typeof basisSchema>;

export const pitotCopySchema = pitotValuesSchema.extend({libraryId: z.string().optional()});
export type PitotCopy = z.infer<typeof pitotCopySchema>;

export const nozzleCopySchema = nozzleValuesSchema.extend({
  libraryId: z.string().optional(),
  /** The app chose it, as the library's nearest to the ideal. Absent when the user picked it. */
  isNearest: z.literal(true).optional(),
});
export type NozzleCopy = z.infer<typeof nozzleCopySchema>;

const conditionsSchema = z.object(optionalNumbers(CONDITION_FIELDS));
export type Conditions = z.infer<typeof conditionsSchema>;
export type ConditionField = keyof Conditions;

export function hasNoPressure({baroHPa, staticHPa}: Conditions): boolean {
  return baroHPa !== undefined && staticHPa !== undefined && baroHPa + staticHPa <= 0;
}

/** What was entered or decided. Everything else about a calculation follows from it. */
export const inputsSchema = z
  .object({
    id: stampsShape.id,
    createdAt: stampsShape.createdAt,
    name: nameSchema,
    /** The name as the user last typed it. Absent while the only name is one that the app made. */
    givenName: nameSchema.optional(),
    details: detailsSchema.optional(),
    section: sectionSchema,
    duct: originSchema.optional(),
    grid: gridSchema,
    /** The grid is the app's suggestion, whose points are held clear of the wall. */
    suggested: z.boolean(),
    /** The user typed the grid, so it stays when the suggestion changes. */
    setByHand: z.literal(true).optional(),
    /** The grid before the accepted correction; the same as `grid` if points were only moved. */
    correctedFrom: gridSchema.optional(),
    traverses: z.array(traverseSchema),
    swirlDeg: numberSchema('swirlDeg').optional(),
    reverseFlow: z.boolean().optional(),
    /** The technician's own sentences for the deviation statement. */
    remarks: z.string().max(MOST_REMARK_CHARACTERS).optional(),
    pitot: pitotCopySchema.optional(),
    conditions: conditionsSchema,
    basis: basisSchema.optional(),
    nozzle: nozzleCopySchema.optional(),
  })
  .refine(
    ({section, grid, correctedFrom = grid, conditions}) =>
      isValidGrid(section.shape, grid) &&
      isValidGrid(section.shape, correctedFrom) &&
      !hasNoPressure(conditions),
  );
export type Inputs = z.infer<typeof inputsSchema>;
