import {z} from 'zod';
import {detailsSchema} from '../calculation/details';
import {MOLAR_MASS_SOURCES} from '../calculation/gas';
import {historyEntrySchema} from '../calculation/history';
import {nozzleCopySchema, pitotCopySchema} from '../calculation/inputs';
import {planSchema} from '../calculation/outcome';
import {nameSchema} from '../input/form';
import {numberSchema, optionalNumbers, READING_FIELDS} from '../input/quantities';
import {sectionSchema} from '../library/duct';
import {stampsShape} from '../storage/stamps';
import {timerSchema} from './countdown';
import {entriesSchema} from './entries';
import {runOutcomeSchema, type RunOutcome} from './outcome';

/** Copied from the calculation when the run starts, so that later edits of it leave the run alone. */
const copiedShape = {
  calculationId: stampsShape.id,
  calculationName: nameSchema,
  details: detailsSchema.optional(),
  section: sectionSchema,
  plan: planSchema,
  pitot: pitotCopySchema,
  /** The temperature and the barometric pressure are entries of the run. */
  gas: z.object({
    staticHPa: numberSchema('staticHPa'),
    moisturePct: numberSchema('moisturePct'),
    molarMass: z.number(),
    molarMassFrom: z.enum(MOLAR_MASS_SOURCES),
    o2Pct: numberSchema('o2Pct').optional(),
    co2Pct: numberSchema('co2Pct').optional(),
  }),
  /** The plan's own traverse, in running order. Empty if it has none. */
  traverse: z.array(z.object(optionalNumbers(READING_FIELDS))),
};

/** A sampling run that is typed in. */
export const runSchema = z
  .object({
    ...stampsShape,
    ...copiedShape,
    /** Counts up within a calculation. A deleted run's number is not given again. */
    number: z.int().min(1),
    /** The nozzle last picked. It is the run's only while its diameter is the one entered. */
    nozzle: nozzleCopySchema.optional(),
    entries: entriesSchema,
    /** Of the point last shown, or the number of points for "After". Absent during the set-up. */
    position: z.int().min(0).optional(),
    timers: z.array(timerSchema),
    finishedAt: z.iso.datetime().optional(),
    /** There from the moment that the run is finished. */
    outcome: runOutcomeSchema.optional(),
    /** Entries were typed after the outcome was worked out, and are not in it yet. */
    hasUnappliedEntries: z.literal(true).optional(),
    /** The oldest first. Until the run is finished, only imports are in it. */
    history: z.array(historyEntrySchema),
  })
  .refine(({entries, plan}) => entries.points.length === plan.points.length);
export type Run = z.infer<typeof runSchema>;

export type FinishedRun = Run & {finishedAt: string; outcome: RunOutcome};

export function isFinished(run: Run): run is FinishedRun {
  return run.outcome !== undefined && run.finishedAt !== undefined;
}
