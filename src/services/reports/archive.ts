import {v4 as uuid} from 'uuid';
import {modelOf} from '../instruments/models';
import type {Identity} from '../instruments/messages';
import type {Files} from '../platform/types';
import {stamp} from '../storage/stamps';
import type {Collection} from '../storage/collection';
import {fromFileText, toFileText, type StoredReport} from './file';
import {isListedAlike, type Copy, type RemoteReport, type Report} from './report';
import {verify} from './verification';

const INTERRUPTED = 'The app was closed during the download.';

/** The record that a download belongs to, and how the download before it had failed. */
export type Attempt = {id: string; earlierFailure?: string};

export function copyOf(file: string, instrument: Identity, content: StoredReport): Copy {
  if (!modelOf(instrument).isokinetic) return {file};
  const {verdict, wholePct} = verify(content);
  return {file, verdict, wholePct};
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
    try {
      await this.files.write(copy.file, text);
      await this.reports.update(items => {
        const attempted = items.find(item => item.id === id);
        if (!attempted) return items;
        const record = {...fetched, ...stamp(same ?? (attempted.copy ? undefined : attempted))};
        return [record, ...withFailure(items, id).filter(item => item.id !== record.id)];
      });
    } finally {
      await this.discardUnused(copy.file, same?.copy?.file);
    }
  }

  async open(file: string): Promise<StoredReport> {
    return fromFileText(await this.files.read(file));
  }

  async remove({id}: Report): Promise<void> {
    let file: string | undefined;
    await this.reports.update(items => {
      file = items.find(item => item.id === id)?.copy?.file;
      return items.filter(item => item.id !== id);
    });
    await this.discardUnused(file);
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

  /** A file that no record points at only takes up room, so failing to remove it is no failure. */
  private async discardUnused(...files: (string | undefined)[]): Promise<void> {
    // Records that cannot be read may point at any file.
    if (this.reports.state.getState().locked) return;
    for (const file of files)
      if (file && !this.reports.items.some(({copy}) => copy?.file === file))
        await this.files.remove(file).catch(() => undefined);
  }
}
