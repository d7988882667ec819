import {v4 as uuid} from 'uuid';
import {modelOf} from '../instruments/models';
import {identitySchema, type Identity} from '../instruments/messages';
import type {Files} from '../platform/types';
import {countFailed} from '../runs/checks';
import {stamp} from '../storage/stamps';
import type {Collection} from '../storage/collection';
import {StorageFull} from '../storage/storage';
import {
  decodeFile,
  fromFileText,
  headingSchema,
  toFileText,
  type Heading,
  type StoredReport,
} from './file';
import {isListedAlike, type Copy, type RemoteReport, type Report} from './report';
import {checksOf, verify} from './verification';

const INTERRUPTED = 'The app was closed during the download.';

/** The record that a download belongs to, and how the download before it had failed. */
export type Attempt = {id: string; earlierFailure?: string};

/** A file that no record points at. A damaged one has no heading, and one in format 1 no instrument. */
export type UnlistedFile = {file: string; heading?: Heading; instrument?: Identity};

export function copyOf(file: string, instrument: Identity, content: StoredReport): Copy {
  if (!modelOf(instrument).isokinetic) return {file};
  const {verdict, wholePct} = verify(content);
  return {file, verdict, wholePct, failedChecks: countFailed(checksOf(content))};
}

/** A record with neither a copy nor a failure has nothing to show, so it goes. */
function withFailure(items: readonly Report[], id: string, failure?: string): Report[] {
  return items.flatMap(item => {
    if (item.id !== id) return item;
    return item.copy || failure ? {...item, failure} : [];
  });
}

/** The reports on this phone: a record each, and the points in a file that the app names. */
export class Archive {
  /** Files that a download is writing or replacing, which are without a record for a moment. */
  private readonly inTransit = new Set<string | undefined>();
  private readonly inspected = new Map<string, UnlistedFile>();

  constructor(
    readonly reports: Collection<Report>,
    private readonly files: Files,
  ) {}

  /** Marks the download as failed in advance, which is how a restart should find it. */
  async begin(remote: RemoteReport): Promise<Attempt> {
    const {instrument, remoteId, title, startedAt} = remote;
    const fresh = {instrument, remoteId, title, startedAt, failure: INTERRUPTED, ...stamp()};
    let attempt: Attempt = {id: fresh.id};
    await this.reports.update(items => {
      const known = items.find(item => isListedAlike(item, remote));
      if (!known) return [fresh, ...items];
      attempt = {id: known.id, earlierFailure: known.failure};
      return withFailure(items, known.id, INTERRUPTED);
    });
    return attempt;
  }

  /** Says why a download did not finish, or without `failure` forgets that. A good copy stays. */
  setFailure(id: string, failure: string | undefined): Promise<void> {
    return this.reports.update(items => withFailure(items, id, failure));
  }

  /**
   * Ends the attempt on record `id`, unless that was deleted meanwhile. Only a copy of the very same run is
   * replaced. The new file is whole before a record points at it, and the old one goes only after that.
   */
  async store(id: string, instrument: Identity, content: StoredReport): Promise<void> {
    const {remoteId, title, startedAt} = content;
    const text = toFileText(content);
    const copy = copyOf(uuid(), instrument, content);
    const fetched = {instrument, remoteId, title, startedAt, copy};
    const same = await this.findSameRun(fetched, text);
    await this.whileInTransit([copy.file, same?.copy?.file], async () => {
      await this.files.write(copy.file, toFileText(content, instrument));
      await this.reports.update(items => {
        const attempted = items.find(item => item.id === id);
        if (!attempted) return items;
        const record = {...fetched, ...stamp(same ?? (attempted.copy ? undefined : attempted))};
        return [record, ...withFailure(items, id).filter(item => item.id !== record.id)];
      });
    });
  }

  async open(file: string): Promise<StoredReport> {
    return fromFileText(await this.files.read(file));
  }

  async remove({id}: Report): Promise<void> {
    await this.reports.load();
    const file = this.reports.find(id)?.copy?.file;
    await this.whileInTransit([file], () =>
      this.reports.remove(id).catch(async error => {
        if (!(error instanceof StorageFull) || !file) throw error;
        // Even a shorter list needs room to be written, and the file has it.
        await this.files.remove(file);
        await this.reports.remove(id);
      }),
    );
  }

  readonly findUnlisted = async (): Promise<UnlistedFile[]> => {
    const unlisted: UnlistedFile[] = [];
    const names = await this.files.list();
    const listed = new Set(this.reports.items.map(({copy}) => copy?.file));
    for (const file of names)
      if (!listed.has(file) && this.isUnlisted(file)) unlisted.push(await this.inspect(file));
    return unlisted;
  };

  /** Gives an unlisted file a record again. */
  async restore(file: string, from: Identity): Promise<void> {
    const instrument = identitySchema.parse(from);
    const content = await this.open(file);
    const {remoteId, title, startedAt} = content;
    const record = {
      instrument,
      remoteId,
      title,
      startedAt,
      copy: copyOf(file, instrument, content),
      ...stamp(),
    };
    await this.reports.update(items =>
      items.some(({copy}) => copy?.file === file) ? items : [record, ...items],
    );
  }

  async removeUnlisted(file: string): Promise<void> {
    // Another browser tab may have restored it.
    await this.reports.load();
    if (this.isUnlisted(file)) await this.files.remove(file);
  }

  private isUnlisted(file: string): boolean {
    return !this.inTransit.has(file) && this.isUnused(file);
  }

  private isUnused(file: string): boolean {
    // Records that cannot be read may point at any file.
    return (
      !this.reports.state.getState().locked &&
      !this.reports.items.some(({copy}) => copy?.file === file)
    );
  }

  /** A file never changes, so one that opened is not read again. */
  private async inspect(file: string): Promise<UnlistedFile> {
    const known = this.inspected.get(file);
    if (known) return known;
    try {
      const {report, instrument} = decodeFile(await this.files.read(file));
      const found = {
        file,
        heading: headingSchema.parse(report),
        instrument: identitySchema.safeParse(instrument).data,
      };
      this.inspected.set(file, found);
      return found;
    } catch {
      return {file};
    }
  }

  /** Afterwards removes those of the files that no record points at. One that stays is offered back. */
  private async whileInTransit(
    files: (string | undefined)[],
    job: () => Promise<void>,
  ): Promise<void> {
    for (const file of files) this.inTransit.add(file);
    try {
      await job();
    } finally {
      for (const file of files) {
        if (file && this.isUnused(file)) await this.files.remove(file).catch(() => undefined);
        this.inTransit.delete(file);
      }
    }
  }

  private async findSameRun(
    fetched: RemoteReport & {copy: Copy},
    text: string,
  ): Promise<Report | undefined> {
    for (const report of this.reports.items) {
      const {copy} = report;
      if (!copy || !isListedAlike(report, fetched)) continue;
      const isSame = await this.open(copy.file).then(
        stored => toFileText(stored) === text,
        // Downloading again mends a lost file. Then the record is all that there is to compare.
        () => copy.verdict === fetched.copy.verdict && copy.wholePct === fetched.copy.wholePct,
      );
      if (isSame) return report;
    }
    return undefined;
  }
}
