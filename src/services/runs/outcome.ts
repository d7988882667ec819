import {z} from 'zod';
import {shapeSchema} from '../library/duct';
import type {RunInput, RunResults} from '../sampling';
import {runCheckSchema} from './checks';
import {valuesSchema} from './entries';
import {judgementSchema} from './verdict';

const number = z.number();
const optional = number.optional();
const meterState = {minutes: number, meterTempC: number, meterHPa: number};

const inputSchema = z.object({
  section: z.union([
    z.object({shape: shapeSchema.extract(['circular']), diameterMm: number}),
    z.object({shape: shapeSchema.extract(['rectangular']), widthMm: number, depthMm: number}),
  ]),
  coefficientKp: number,
  nozzleMm: number,
  baroHPa: number,
  staticHPa: number,
  molarMass: number,
  meterFactor: number,
  meterStartL: number,
  moisturePct: optional,
  waterG: optional,
  dustMg: optional,
  o2Pct: optional,
  o2RefPct: optional,
  points: z
    .array(z.object({...meterState, deltaPPa: optional, tempC: number, meterL: optional}))
    .readonly(),
}) satisfies z.ZodType<RunInput>;

const resultsSchema = z.object({
  moisturePct: number,
  moistureFrom: z.enum(['assumed', 'water', 'saturation']),
  velocityMs: optional,
  normalDryFlowM3h: optional,
  sampleNormalDryM3: number,
  isokineticNormalDryL: optional,
  isokineticPct: optional,
  concentrationMgM3: optional,
  atReferenceO2MgM3: optional,
  massFlowKgH: optional,
  spans: z.array(
    z.object({
      ...meterState,
      first: z.int(),
      last: z.int(),
      shownL: number,
      conversion: number,
      normalDryL: number,
    }),
  ),
  points: z.array(
    z.object({
      deltaPPa: optional,
      tempC: optional,
      densityKgM3: optional,
      velocityMs: optional,
      expansion: optional,
      normalDryLmin: optional,
      targetLmin: optional,
      isokineticPct: optional,
    }),
  ),
}) satisfies z.ZodType<RunResults>;

/** What a finished run came to, and the version of the app that worked it out. */
export const runOutcomeSchema = z.object({
  version: z.string(),
  values: valuesSchema,
  /** Of the library's nozzle, unless the diameter was typed. */
  nozzleLabel: z.string().optional(),
  /** The values with each blank filled in from the run's. It has only the points that were sampled. */
  input: inputSchema,
  results: resultsSchema,
  judgement: judgementSchema,
  checks: z.array(runCheckSchema),
});
export type RunOutcome = z.infer<typeof runOutcomeSchema>;
