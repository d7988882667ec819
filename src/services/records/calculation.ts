import {z} from 'zod';
import {isValidGrid, pointCount} from '../sampling';
import {originSchema, sectionSchema, shapeSchema} from './duct';
import {nameSchema} from './form';
import {nozzleValuesSchema, pitotValuesSchema, stampsShape} from './library';
import {accepts, numberSchema, QUANTITIES} from './quantities';

export const gridSchema = z.object({
  lines: numberSchema('lines'),
  pointsPerLine: numberSchema('pointsPerLine'),
});

/** Readings belong to the grid, and the shape, that they were typed for. */
export const traverseGridSchema = gridSchema.extend({shape: shapeSchema});
export type TraverseGrid = z.infer<typeof traverseGridSchema>;

const traverseSchema = traverseGridSchema
  .extend({deltaPPa: z.array(z.number().nullable())})
  .refine(
    ({shape, deltaPPa, ...grid}) =>
      isValidGrid(shape, grid) &&
      deltaPPa.length === pointCount(grid) &&
      deltaPPa.every(reading => reading === null || accepts(QUANTITIES.deltaPPa, reading)),
  );
export type Traverse = z.infer<typeof traverseSchema>;

export const basisSchema = z.enum(['duct', 'normal-dry', 'meter-dry']);
export type FlowBasis = z.infer<typeof basisSchema>;

export const pitotCopySchema = pitotValuesSchema.extend({libraryId: z.string().optional()});
export type PitotCopy = z.infer<typeof pitotCopySchema>;

export const nozzleCopySchema = nozzleValuesSchema.extend({
  libraryId: z.string().optional(),
  /** The ideal diameter that the app chose it for. Absent when the user picked it. */
  nearestToMm: z.number().optional(),
});
export type NozzleCopy = z.infer<typeof nozzleCopySchema>;

const conditionsSchema = z
  .object({
    tempC: numberSchema('tempC'),
    staticHPa: numberSchema('staticHPa'),
    baroHPa: numberSchema('baroHPa'),
    molarMass: numberSchema('molarMass'),
    moisturePct: numberSchema('moisturePct'),
    targetFlowLmin: numberSchema('targetFlowLmin'),
    meterTempC: numberSchema('meterTempC'),
  })
  .partial();
export type Conditions = z.infer<typeof conditionsSchema>;
export const conditionFieldSchema = conditionsSchema.keyof();
export type ConditionField = keyof Conditions;

export function hasNoPressure({baroHPa, staticHPa}: Conditions): boolean {
  return baroHPa !== undefined && staticHPa !== undefined && baroHPa + staticHPa <= 0;
}

/**
 * Only what was entered or decided is stored. Positions, changes, status and results follow from it
 * (see `assess` and `resultsOf`), so they cannot disagree with it.
 */
export const calculationSchema = z
  .object({
    ...stampsShape,
    name: nameSchema,
    section: sectionSchema,
    duct: originSchema.optional(),
    grid: gridSchema,
    /** The grid is the app's suggestion, whose points are held clear of the wall. */
    suggested: z.boolean(),
    /** The grid before the accepted correction; the same as `grid` if points were only moved. */
    correctedFrom: gridSchema.optional(),
    /** The one typed in last comes last. */
    traverses: z.array(traverseSchema),
    swirlDeg: numberSchema('swirlDeg').optional(),
    reverseFlow: z.boolean().optional(),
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
export type Calculation = z.infer<typeof calculationSchema>;

export const preferencesSchema = z.object({id: z.literal('preferences'), basis: basisSchema});
export type Preferences = z.infer<typeof preferencesSchema>;
