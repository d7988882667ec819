import {z} from 'zod';
import {figure} from '../text/numbers';
import {TooLarge} from './errors';
import {modelIdSchema} from './models';

export const MOST_REPORT_BYTES = 20_000_000;
export const MOST_REPORT_POINTS = 10_000;
export const MOST_LISTED_REPORTS = 2000;
const MOST_TEMPERATURES = 8;
const MOST_CHARACTERS = 200;

/** A lone surrogate cannot be encoded, in a URL or in a file. */
function withoutLoneSurrogates(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

/** A name that has to be kept exactly, such as a serial. */
export const exactTextSchema = z
  .string()
  .max(MOST_CHARACTERS)
  .refine(text => text === withoutLoneSurrogates(text), 'broken text');

/** Text that is only shown, so too much of it is cut short instead of refused. */
export const shownTextSchema = z
  .string()
  .overwrite(text =>
    withoutLoneSurrogates(
      text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS - 1)}…` : text,
    ),
  );

/** Reads a value that cannot be used as null, so that the rest of its message is still read. */
export function nullIfUnreadable<T extends z.ZodType>(value: T): z.ZodCatch<z.ZodNullable<T>> {
  return value.nullable().catch(null);
}

/** Counts the items before it reads them, so that a huge list is refused at once. */
export function boundedList<T extends z.ZodType>(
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
  serial: exactTextSchema.min(1),
  firmware: exactTextSchema,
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
  elapsedS: nullIfUnreadable(count),
  flowLmin: nullIfUnreadable(measured),
  isoRatioPct: nullIfUnreadable(measured).optional(),
  tempsC: z
    .array(nullIfUnreadable(measured))
    .overwrite(all => all.slice(0, MOST_TEMPERATURES))
    .catch([null]),
  batteryPct: nullIfUnreadable(count.max(100)),
  plan: nullIfUnreadable(
    z.object({id: exactTextSchema, nozzleMm: measured, pointCount: count}),
  ).optional(),
});
export type InstrumentStatus = z.infer<typeof statusSchema>;

export const planSchema = z.object({
  id: exactTextSchema,
  nozzleMm: measured.positive(),
  points: z
    .array(
      z.object({
        line: count,
        index: count,
        depthMm: measured,
        offsetMm: measured.optional(),
        /** Given where a line has two ports. The depth is from this one. */
        port: exactTextSchema.optional(),
      }),
    )
    .min(1),
});
export type SentPlan = z.infer<typeof planSchema>;

export const listedReportSchema = z.object({
  remoteId: exactTextSchema.min(1),
  title: shownTextSchema,
  startedAt: timeSchema,
});
export type ListedReport = z.infer<typeof listedReportSchema>;
export const listingSchema = boundedList(
  nullIfUnreadable(listedReportSchema),
  MOST_LISTED_REPORTS,
  'reports',
);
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
  planId: exactTextSchema.min(1).optional().catch(undefined),
  points: boundedList(reportPointSchema, MOST_REPORT_POINTS, 'points'),
});
export type ReportContent = z.infer<typeof reportContentSchema>;
