import type {OpenEditor} from '../editor/openEditor';
import {fileName} from '../export/fileName';
import type {OutgoingFile, Transfer} from '../platform/types';
import type {Archive} from '../reports/archive';
import {toFileJson} from '../reports/file';
import {loadRunsOf} from '../runs/store';
import {chunksOf} from '../storage/storage';
import {packed, packedItem} from './entries';
import type {LeftOut} from './format';
import {noteBackup} from './lastBackup';
import {ITEM_TYPES, RECORD_TYPES, type Store} from './store';
import {FileWriter, type JobIds} from './writer';

/** The screen gets its turn between them. */
const JOBS_PER_WRITE = 5;

type Holdings = {store: Store; archive: Archive; drafts: readonly OpenEditor[]; transfer: Transfer};

/** A file that is written and not yet shared. */
export type Backup = {file: OutgoingFile; at: string; bytes: number; leftOut: readonly LeftOut[]};

/** The oldest first, so that an import lists them in the same order. */
function allJobs({calculations, runs}: Store): JobIds[] {
  const jobs = new Map<string, JobIds>();
  for (const {id} of [...calculations.summaries].reverse())
    jobs.set(id, {id, isListed: true, runIds: []});
  for (const {id, calculationId} of [...runs.summaries].reverse()) {
    const job = jobs.get(calculationId) ?? {id: calculationId, isListed: false, runIds: []};
    job.runIds.push(id);
    jobs.set(calculationId, job);
  }
  return [...jobs.values()];
}

async function writeAll(
  {store, archive, drafts}: Holdings,
  writer: FileWriter,
  onStep: (share: number) => void,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    await store[type].load();
    const {locked, setAside} = store[type].state.getState();
    if (locked) writer.leaveOut(type, 'locked');
    if (setAside.length > 0) writer.leaveOut(type, 'set-aside');
  }
  for (const type of ITEM_TYPES) {
    const items = type === 'editor' ? drafts : store[type].items;
    await writer.add([...items].reverse().map(item => packedItem(store, {type, item})));
  }
  const batches = chunksOf(allJobs(store), JOBS_PER_WRITE);
  const reports = [...store.reports.items].reverse();
  const steps = batches.length + reports.length;
  for (const [place, jobs] of batches.entries()) {
    onStep(place / steps);
    await writer.addJobs(jobs);
  }
  for (const [place, report] of reports.entries()) {
    onStep((batches.length + place) / steps);
    // A download that failed has nothing to keep.
    if (!report.copy) continue;
    const content = await archive.open(report.copy.file).catch(() => undefined);
    const entry = {type: 'reports', ...packed(report, store.reports)};
    if (content) await writer.add([{...entry, file: toFileJson(content)}]);
    else writer.leaveOut('reports', 'no-file', 1);
  }
  const unlisted = await archive.findUnlisted();
  if (unlisted.length > 0) writer.leaveOut('reports', 'unlisted', unlisted.length);
}

/** Writes everything on this phone to one file. Rejects, leaving no file, on a failure or an abort. */
export async function writeBackup(
  holdings: Holdings,
  signal: AbortSignal,
  onProgress: (percent: number) => void,
): Promise<Backup> {
  const at = new Date().toISOString();
  const name = fileName({kind: 'backup', name: 'isokinetic', date: at}, 'json');
  const file = await holdings.transfer.create(name);
  const writer = new FileWriter(holdings.store, file);
  try {
    await writer.begin('backup', at);
    await writeAll(holdings, writer, share => {
      signal.throwIfAborted();
      onProgress(Math.floor(share * 100));
    });
    await writer.end();
    signal.throwIfAborted();
  } catch (error) {
    await file.discard();
    throw error;
  }
  return {file, at, bytes: writer.bytes, leftOut: writer.leftOut};
}

/** It counts as the last backup only if the share went through, which is what this gives. */
export async function shareBackup(store: Store, {file, at, leftOut}: Backup): Promise<boolean> {
  const isShared = await file.share();
  if (isShared) await noteBackup(store.backups, at, leftOut.length === 0);
  return isShared;
}

/** One calculation with all its runs. Rejects rather than share it without one of them. */
export async function shareJobFile(
  store: Store,
  transfer: Transfer,
  {id, name, updatedAt}: {id: string; name: string; updatedAt: string},
): Promise<void> {
  const runIds = (await loadRunsOf(store.runs, id)).map(run => run.id);
  const file = await transfer.create(fileName({kind: 'job', name, date: updatedAt}, 'json'));
  const writer = new FileWriter(store, file);
  await writer.begin('job', new Date().toISOString());
  await writer.addJobs([{id, isListed: true, runIds}]);
  if (writer.leftOut.length > 0) throw new Error('It, or one of its runs, could not be opened.');
  await writer.end();
  await file.share();
}
