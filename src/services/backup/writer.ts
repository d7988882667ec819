import {APP_VERSION} from '../calculation/version';
import type {OutgoingFile} from '../platform/types';
import type {IndexedCollection} from '../storage/indexed/indexedCollection';
import {byteLength} from '../text/words';
import {packedJob, type Job} from './entries';
import {FORMAT, FORMAT_VERSION, MOST_FILE_BYTES, type Cover, type LeftOut} from './format';
import type {Store} from './store';

/** The ids of a job's records. */
export type JobIds = {id: string; isListed: boolean; runIds: string[]};

/** Writes one JSON document a piece at a time, with an entry on each line. */
export class FileWriter {
  readonly leftOut: LeftOut[] = [];
  bytes = 0;
  private hasEntries = false;

  constructor(
    private readonly store: Store,
    private readonly file: Pick<OutgoingFile, 'append'>,
  ) {}

  begin(kind: Cover['kind'], createdAt: string): Promise<void> {
    const {operator} = this.store.preferences.items[0] ?? {};
    const cover: Omit<Cover, 'leftOut'> = {
      format: FORMAT,
      version: FORMAT_VERSION,
      kind,
      appVersion: APP_VERSION,
      createdAt,
      operator,
    };
    return this.append(`${JSON.stringify(cover).slice(0, -1)},"entries":[`);
  }

  async add(entries: readonly object[]): Promise<void> {
    if (entries.length === 0) return;
    const lines = entries.map(entry => `\n${JSON.stringify(entry)}`);
    await this.append((this.hasEntries ? ',' : '') + lines.join());
    this.hasEntries = true;
  }

  async addJobs(jobs: readonly JobIds[]): Promise<void> {
    const {store} = this;
    const listed = jobs.flatMap(({id, isListed}) => (isListed ? id : []));
    const calculations = await this.read('calculations', store.calculations, listed);
    const allRunIds = jobs.flatMap(({runIds}) => runIds);
    const runs = await this.read('runs', store.runs, allRunIds);
    const found = jobs.map(({id, runIds}): Job => ({
      type: 'job',
      calculation: calculations.get(id),
      runs: runIds.flatMap(runId => runs.get(runId) ?? []),
      highestDeleted: store.runNumbers.find(id)?.highestDeleted,
    }));
    const whole = found.filter(job => job.calculation ?? job.runs.length > 0);
    await this.add(whole.map(job => packedJob(store, job)));
  }

  leaveOut(type: LeftOut['type'], cause: LeftOut['cause'], count?: number): void {
    const known = this.leftOut.find(each => each.type === type && each.cause === cause);
    if (known?.count && count) known.count += count;
    else this.leftOut.push({type, cause, count});
  }

  end(): Promise<void> {
    return this.append(`\n],"leftOut":${JSON.stringify(this.leftOut)}}\n`);
  }

  private async read<T extends {id: string}>(
    type: LeftOut['type'],
    collection: Pick<IndexedCollection<T, T>, 'readMany'>,
    ids: string[],
  ): Promise<Map<string, T>> {
    const records = new Map<string, T>();
    for (const stored of ids.length > 0 ? await collection.readMany(ids) : []) {
      if (stored.kind === 'whole') records.set(stored.record.id, stored.record);
      else this.leaveOut(type, stored.kind === 'newer' ? 'newer' : 'damaged', 1);
    }
    return records;
  }

  private append(text: string): Promise<void> {
    this.bytes += byteLength(text);
    if (this.bytes > MOST_FILE_BYTES)
      throw new Error(`It would be over the limit of ${MOST_FILE_BYTES / 1e9} GB.`);
    return this.file.append(text);
  }
}
