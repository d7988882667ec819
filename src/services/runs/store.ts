import {z} from 'zod';
import type {Calculation} from '../calculation/calculation';
import type {Collection} from '../storage/collection';
import type {IndexedCollection} from '../storage/indexed/indexedCollection';
import {stamp} from '../storage/stamps';
import {newRun} from './newRun';
import type {Run} from './run';
import {runsOf, type RunSummary} from './summary';

export type Runs = IndexedCollection<Run, RunSummary>;

/** The highest number among a calculation's deleted runs. `id` is the calculation's. */
export const runNumberSchema = z.object({id: z.string(), highestDeleted: z.int()});
export type RunNumber = z.infer<typeof runNumberSchema>;

export type RunStore = {runs: Runs; runNumbers: Collection<RunNumber>};

export function nextRunNumber({runs, runNumbers}: RunStore, calculationId: string): number {
  const highest = runsOf(runs.summaries, calculationId).at(-1)?.number ?? 0;
  return 1 + Math.max(highest, runNumbers.find(calculationId)?.highestDeleted ?? 0);
}

/** Rejects while the list cannot be read, since an empty one would pass for no runs. */
export async function loadRunsOf(runs: Runs, calculationId: string): Promise<RunSummary[]> {
  await runs.load();
  if (runs.state.getState().locked) throw new Error('Its runs could not be read.');
  return runsOf(runs.summaries, calculationId);
}

/** A calculation's next run, from the settings of its last. It is not stored yet. */
export async function prepareRun(
  store: RunStore,
  calculation: Calculation,
): Promise<Run | undefined> {
  await store.runs.load();
  const last = runsOf(store.runs.summaries, calculation.id).at(-1);
  const stored = last && (await store.runs.read(last.id));
  const own = {...stamp(), number: nextRunNumber(store, calculation.id)};
  return newRun(calculation, own, stored?.kind === 'whole' ? stored.record : undefined);
}

/** Deletes one run, and keeps its number from being given again. */
export async function deleteRun(
  {runs, runNumbers}: RunStore,
  {id, calculationId, number}: Pick<Run, 'id' | 'calculationId' | 'number'>,
): Promise<void> {
  const retireNumber = (): Promise<void> =>
    runNumbers.update(all => {
      const before = all.find(each => each.id === calculationId);
      const highestDeleted = Math.max(number, before?.highestDeleted ?? 0);
      return [...all.filter(each => each !== before), {id: calculationId, highestDeleted}];
    });
  // A full storage may have room for the number only once the run is gone.
  const isRetired = await retireNumber().then(
    () => true,
    () => false,
  );
  await runs.remove(id);
  if (!isRetired) await retireNumber();
}
