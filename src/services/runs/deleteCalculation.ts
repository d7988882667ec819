import type {Calculations} from '../calculation/store';
import {StorageFull, type Storage} from '../storage/storage';
import type {Runs} from './store';
import {runsOf} from './summary';

type Store = {calculations: Calculations; runs: Runs; transact: Storage['transact']};

/** Deletes a calculation together with its runs. */
export async function deleteCalculation(
  {calculations, runs, transact}: Store,
  id: string,
): Promise<void> {
  // Another browser tab may have added a run.
  await runs.load();
  const runIds = runsOf(runs.summaries, id).map(run => run.id);
  try {
    await transact(async batch => {
      await runs.removeIn(batch, runIds);
      await calculations.removeIn(batch, [id]);
    });
  } catch (error) {
    if (!(error instanceof StorageFull)) throw error;
    // Deleting is how room is made. The runs go first, so that none is left without its calculation.
    await runs.remove(...runIds);
    await calculations.remove(id);
  }
}
