import {z} from 'zod';
import {identitySchema, isSameInstrument, type Identity} from '../instruments/messages';
import {stampsShape} from '../storage/stamps';
import {VERDICTS} from '../runs/verdict';
import {headingSchema, type Heading} from './file';

const copySchema = z.object({
  file: z.uuid(),
  /** What lists show. A model that does not sample isokinetically has none of these. */
  verdict: z.enum(VERDICTS).optional(),
  wholePct: z.number().optional(),
  failedChecks: z.int().optional(),
  /** Set by a migration: the verdict has to be worked out again from the file. */
  unverified: z.literal(true).optional(),
});
export type Copy = z.infer<typeof copySchema>;

/** What is known of a report without opening its file. It outlives its instrument's pairing. */
export const reportSchema = headingSchema.extend({
  ...stampsShape,
  instrument: identitySchema,
  /** Present once a download has been checked and stored. */
  copy: copySchema.optional(),
  /** Why the last download did not finish. */
  failure: z.string().optional(),
  /** It came from a backup, and not from the instrument. */
  importedAt: z.iso.datetime().optional(),
});
export type Report = z.infer<typeof reportSchema>;

/** A report on an instrument, whether or not it has been downloaded. */
export type RemoteReport = Heading & {instrument: Identity};

/** An instrument that was reset uses its ids again, so an id alone does not tell its runs apart. */
export function listingKey({remoteId, startedAt, title}: Heading): string {
  return JSON.stringify([remoteId, Date.parse(startedAt), title]);
}

/** Alike is not always the same run: after a reset of the clock too, only the contents differ. */
export function isListedAlike(a: RemoteReport, b: RemoteReport): boolean {
  return (
    a.remoteId === b.remoteId &&
    listingKey(a) === listingKey(b) &&
    isSameInstrument(a.instrument, b.instrument)
  );
}

export function titleOf({title, remoteId}: Heading): string {
  return title.trim() || `Report ${remoteId}`;
}

export function latestFirst<T extends Heading>(reports: readonly T[]): T[] {
  return reports
    .map(report => ({report, time: Date.parse(report.startedAt)}))
    .sort((a, b) => b.time - a.time)
    .map(({report}) => report);
}

export type Entry = {key: string; remote: RemoteReport; report?: Report};

/** What an instrument lists together with what this phone has of it, so that a failed download shows offline too. */
export function entriesOf(
  instrument: Identity,
  listing: readonly Heading[],
  reports: readonly Report[],
): Entry[] {
  const own = reports.filter(report => isSameInstrument(report.instrument, instrument));
  const others = new Map(listing.map(listed => [listingKey(listed), listed]));
  for (const report of own) others.delete(listingKey(report));
  const seen = new Map<string, number>();
  return latestFirst<Heading | Report>([...own, ...others.values()]).map(each => {
    // A row keeps its key when its download begins. Runs that are listed alike get a number each.
    const key = listingKey(each);
    const earlierAlike = seen.get(key) ?? 0;
    seen.set(key, earlierAlike + 1);
    return {
      key: `${key}${earlierAlike}`,
      remote: {...each, instrument},
      report: 'id' in each ? each : undefined,
    };
  });
}
