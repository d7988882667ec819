import type {IndexedCollection} from '../storage/indexed/indexedCollection';
import {stamp} from '../storage/stamps';
import {recordOf, type Calculation, type Signature} from './calculation';
import {copyName} from './inlineValues';
import type {Inputs} from './inputs';
import {revisionOf, type CalculationSummary} from './summary';

export type Calculations = IndexedCollection<Calculation, CalculationSummary>;

export type Saved = {
  id: string;
  name: string;
  /** Names the version that the user had not seen, if this one was saved beside it. */
  besideName?: string;
  /** The calculation that was opened is gone, so this is a new one. */
  wasDeleted?: true;
};

/**
 * Saves an edit of the revision `seen`, which is null for a new calculation and undefined where it
 * is not known. Any other stored revision stays, as does a deletion, and the edit becomes a
 * calculation of its own.
 */
export async function saveCalculation(
  calculations: Calculations,
  inputs: Inputs,
  signature: Signature,
  seen: string | null | undefined,
): Promise<Saved> {
  let saved: Saved = {id: inputs.id, name: inputs.name};
  await calculations.update([inputs.id], records => {
    const stored = records.get(inputs.id);
    if (!stored && seen) {
      // The id stays with the old record and its history, which exports and backups may still hold.
      saved = {id: stamp().id, name: inputs.name, wasDeleted: true};
      return [recordOf({...inputs, id: saved.id}, signature)];
    }
    const edited = recordOf(inputs, signature, stored);
    if (!stored || seen === undefined) return [edited];
    if ([seen, revisionOf(edited)].includes(revisionOf(stored))) return [edited];

    const taken = new Set(calculations.summaries.map(({name}) => name));
    const name = inputs.name === stored.name ? copyName(inputs.name, taken) : inputs.name;
    saved = {id: stamp().id, name, besideName: stored.name};
    return [recordOf({...inputs, id: saved.id, name}, signature)];
  });
  return saved;
}
