import {z} from 'zod';
import {
  identitySchema,
  isSameInstrument,
  listedReportSchema,
  type Identity,
  type ListedReport,
} from '../instruments/values';
import {stampsShape} from '../records/library';

export const verdictSchema = z.enum(['pass', 'fail']);
export type ReportVerdict = z.infer<typeof verdictSchema>;

/** What is known of a report without opening its file. It outlives its instrument's pairing. */
export const reportSchema = listedReportSchema.extend({
  ...stampsShape,
  instrument: identitySchema,
  /** Present once a download has been checked and stored. */
  copy: z.object({file: z.uuid(), verdict: verdictSchema.optional()}).optional(),
  /** Why the last download did not finish. */
  failure: z.string().optional(),
});
export type Report = z.infer<typeof reportSchema>;

/** A report on an instrument, whether or not it has been downloaded. */
export type RemoteReport = ListedReport & {instrument: Identity};

/** An instrument that was reset uses its ids again, so the start time is part of what a report is. */
export function listingKey({remoteId, startedAt}: ListedReport): string {
  return `${Date.parse(startedAt)} ${remoteId}`;
}

export function isSameReport(a: RemoteReport, b: RemoteReport): boolean {
  return (
    a.remoteId === b.remoteId &&
    listingKey(a) === listingKey(b) &&
    isSameInstrument(a.instrument, b.instrument)
  );
}

export function titleOf({title, remoteId}: ListedReport): string {
  return title.trim() || `Report ${remoteId}`;
}

export function latestFirst<T extends ListedReport>(reports: readonly T[]): T[] {
  return reports
    .map(report => ({report, time: Date.parse(report.startedAt)}))
    .sort((a, b) => b.time - a.time)
    .map(({report}) => report);
}

export type Entry = {key: string; remote: RemoteReport; report?: Report};

/** What an instrument lists together with what this phone has of it, so that a failed download shows offline too. */
export function entriesOf(
  instrument: Identity,
  listing: readonly ListedReport[],
  reports: readonly Report[],
): Entry[] {
  const own = new Map(
    reports
      .filter(report => isSameInstrument(report.instrument, instrument))
      .map(report => [listingKey(report), report]),
  );
  const all = new Map<string, ListedReport>([
    ...listing.map(listed => [listingKey(listed), listed] as const),
    ...own,
  ]);
  return latestFirst([...all.values()]).map(listed => {
    const key = listingKey(listed);
    return {key, remote: {...listed, instrument}, report: own.get(key)};
  });
}
