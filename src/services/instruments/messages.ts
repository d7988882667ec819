import {z} from 'zod';
import {figure} from '../text/numbers';
import {TooLarge} from './errors';
import {modelIdSchema} from './models';

export const MOST_REPORT_BYTES = 20_000_000;
export const MOST_REPORT_POINTS = 10_000;
export const MOST_LISTED_REPORTS = 2000;
const MOST_TEMPERATURES = 8;
const MOST_CHARACTERS = 200;

/** Half a surrogate pair could be put in neither a URL nor a file. */
function withoutHalfPairs(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

/** A name that has to be kept exactly, such as a serial. */
export const wordsSchema = z
  .string()
  .max(MOST_CHARACTERS)
  .refine(text => text === withoutHalfPairs(text), 'broken text');

/** Text that is only shown, so too much of it is cut short instead of refused. */
export const shownTextSchema = z
  .string()
  .overwrite(text =>
    withoutHalfPairs(
      text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS - 1)}…` : text,
    ),
  );

/** Reads a value that cannot be used as null, so that it does not cost the rest of its message. */
export function orNull<T extends z.ZodType>(value: T): z.ZodCatch<z.ZodNullable<T>> {
  return value.nullable().catch(null);
}

/** Counts the items before it reads them, so that a huge list is refused at once. */
export function listOf<T extends z.ZodType>(
  item: T,
  most: number,
  noun: string,
): z.ZodType<z.output<T>[], z.input<T>[]> {
  const counted = z.custom<z.input<T>[]>(list => {
    if (Array.isArray(list) && list.length > most)
      throw new TooLarge(
        `The instrument sent ${figure(list.length)} ${noun}. The limit is ${figure(most)}.`,
      );
    return true;
  });
  return counted.pipe(z.array(item));
}

/** A time with an offset is turned into UTC. */
export const timeSchema = z.iso
  .datetime({offset: true, abort: true})
  .overwrite(time => (time.endsWith('Z') ? time : new Date(time).toISOString()))
  .pipe(z.iso.datetime());
const count = z.int().min(0);
const measured = z.number().min(-1e6).max(1e6);

export const identitySchema = z.object({
  model: modelIdSchema,
  serial: wordsSchema.min(1),
  firmware: wordsSchema,
  highSpeed: z.boolean(),
  simulated: z.boolean(),
});
export type Identity = z.infer<typeof identitySchema>;

export function isSameInstrument(a: Identity, b: Identity): boolean {
  return a.model === b.model && a.serial === b.serial && a.simulated === b.simulated;
}

export const stateSchema = z.enum(['idle', 'sampling', 'paused', 'error']);
export type State = z.infer<typeof stateSchema>;

/** Only the state and the run are needed for control. Any other value is null if it cannot be read. */
export const statusSchema = z.object({
  state: stateSchema,
  /** Counts the runs that were started. It tells a finished run from one that never began. */
  run: count,
  elapsedS: orNull(count),
  flowLmin: orNull(measured),
  isoRatioPct: orNull(measured).optional(),
  tempsC: z
    .array(orNull(measured))
    .overwrite(all => all.slice(0, MOST_TEMPERATURES))
    .catch([null]),
  batteryPct: orNull(count.max(100)),
  plan: orNull(z.object({id: wordsSchema, nozzleMm: measured, pointCount: count})).optional(),
});
export type InstrumentStatus = z.infer<typeof statusSchema>;

export const planSchema = z.object({
  id: wordsSchema,
  nozzleMm: measured.positive(),
  points: z
    .array(z.object({line: count, index: count, depthMm: measured, offsetMm: measured.optional()}))
    .min(1),
});
export type SentPlan = z.infer<typeof planSchema>;

export const listedReportSchema = z.object({
  remoteId: wordsSchema.min(1),
  title: shownTextSchema,
  startedAt: timeSchema,
});
export type ListedReport = z.infer<typeof listedReportSchema>;
export const listingSchema = listOf(orNull(listedReportSchema), MOST_LISTED_REPORTS, 'reports');
/** An entry that cannot be read is null. */
export type Listing = z.infer<typeof listingSchema>;

const reportPointSchema = z.object({
  index: count,
  durationS: count,
  flowLmin: measured,
  ductVelMs: measured.optional(),
  nozzleVelMs: measured.optional(),
});
export type ReportPoint = z.infer<typeof reportPointSchema>;

export const reportContentSchema = listedReportSchema.extend({
  endedAt: timeSchema,
  endedByAlarm: z.boolean().optional(),
  nozzleMm: measured.optional(),
  plannedPoints: count.optional(),
  points: listOf(reportPointSchema, MOST_REPORT_POINTS, 'points'),
});
export type ReportContent = z.infer<typeof reportContentSchema>;
