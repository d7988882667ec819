import type {Signature} from '../calculation/calculation';
import type {Files} from '../platform/types';
import type {Batch} from '../storage/storage';
import type {Entry, ItemEntry} from './entries';
import type {Finding} from './finding';
import {mergeItem} from './mergeItems';
import {JobMerge} from './mergeJobs';
import {ReportMerge} from './mergeReports';
import {ITEM_TYPES, type ItemCollections, type ItemType, type Store} from './store';

export type Target = {store: Store; files: Files; signature: Signature};

function findingOf<Type extends ItemType>(store: ItemCollections, entry: ItemEntry<Type>): Finding {
  return mergeItem(entry, store[entry.type].items).finding;
}

async function writeItems<Type extends ItemType>(
  store: ItemCollections,
  batch: Batch,
  type: Type,
  entries: readonly Entry[],
): Promise<void> {
  const own = entries.filter((entry): entry is Entry & ItemEntry<Type> => entry.type === type);
  if (own.length === 0) return;
  await store[type].updateIn(batch, stored =>
    own.reduce((items, entry) => mergeItem<Type>(entry, items).items, stored),
  );
}

/**
 * Compares entries with what this phone has now, and gives the findings for each. The preview and
 * the import share it: only the import calls `writeTo`. Only for use during a turn.
 */
export async function merge(
  {store, files, signature}: Target,
  entries: readonly Entry[],
): Promise<{findings: Finding[][]; writeTo: (batch: Batch) => Promise<void>}> {
  const jobs = new JobMerge(store, signature);
  const reports = new ReportMerge(store.reports, files, signature.at);
  await jobs.prepare(entries.filter(entry => entry.type === 'job'));
  const findings: Finding[][] = [];
  for (const entry of entries) {
    const {label, state} = store[entry.type === 'job' ? 'runNumbers' : entry.type];
    const {locked} = state.getState();
    if (locked) throw new Error(`The saved ${label} on this phone cannot be opened.`);
    if (entry.type === 'job') findings.push(await jobs.add(entry));
    else
      findings.push([
        entry.type === 'reports' ? await reports.add(entry) : findingOf(store, entry),
      ]);
  }
  const writeTo = async (batch: Batch): Promise<void> => {
    for (const type of ITEM_TYPES) await writeItems(store, batch, type, entries);
    await jobs.writeTo(batch);
    await reports.writeTo(batch);
  };
  return {findings, writeTo};
}
