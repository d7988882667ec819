import {z} from 'zod';
import {parseJson} from '../text/json';

// The stored format. It shares nothing with the instruments' messages, so a change of protocol or of
// its limits cannot make a stored report unreadable.

const FILE_VERSION = 1;

const time = z.iso.datetime({offset: true});
const count = z.int().min(0);

export const headingSchema = z.object({remoteId: z.string(), title: z.string(), startedAt: time});
export type Heading = z.infer<typeof headingSchema>;

const pointSchema = z.object({
  index: count,
  durationS: count,
  flowLmin: z.number(),
  ductVelMs: z.number().optional(),
  nozzleVelMs: z.number().optional(),
});
export type StoredPoint = z.infer<typeof pointSchema>;

const storedReportSchema = headingSchema.extend({
  endedAt: time,
  endedByAlarm: z.boolean().optional(),
  nozzleMm: z.number().optional(),
  plannedPoints: count.optional(),
  planId: z.string().optional(),
  points: z.array(pointSchema),
});
export type StoredReport = z.infer<typeof storedReportSchema>;

const fileSchema = z.object({
  version: z.literal(FILE_VERSION),
  report: storedReportSchema /** Only read to restore a file whose record is lost. */,
  instrument: z.unknown().optional(),
});

export class DamagedFile extends Error {}

/** Throws rather than make a file that could not be opened. */
export function toFileJson(report: StoredReport, instrument?: object): object {
  return fileSchema.parse({version: FILE_VERSION, report, instrument});
}

/** Equal reports give equal text. */
export function toFileText(report: StoredReport, instrument?: object): string {
  return JSON.stringify(toFileJson(report, instrument));
}

export function reportIn(fileJson: unknown): StoredReport | undefined {
  return fileSchema.safeParse(fileJson).data?.report;
}

export function isNewerFile(fileJson: unknown): boolean {
  return z.object({version: z.int().gt(FILE_VERSION)}).safeParse(fileJson).success;
}

export function decodeFile(text: string): z.infer<typeof fileSchema> {
  const file = fileSchema.safeParse(parseJson(text)).data;
  if (!file) throw new DamagedFile('Its file is damaged, or from a newer version of the app.');
  return file;
}

export function fromFileText(text: string): StoredReport {
  return decodeFile(text).report;
}
