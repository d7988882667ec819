import {z} from 'zod';
import {inputFacts, outcomeFacts, resultFacts} from './facts';
import {changesBetween, historyEntrySchema, type Change, type HistoryEntry} from './history';
import {inputsSchema, type Inputs} from './inputs';
import {outcomeOf, outcomeSchema} from './outcome';
import {APP_VERSION} from './version';

/** A saved calculation: what was entered, what it came to, and every Save since the first. */
export const calculationSchema = inputsSchema.safeExtend({
  updatedAt: z.iso.datetime(),
  outcome: outcomeSchema,
  /** The oldest first. */
  history: z.array(historyEntrySchema),
});
export type Calculation = z.infer<typeof calculationSchema>;

/** When a change is made, and by whom if that is known. */
export type Signature = Pick<HistoryEntry, 'at' | 'operator'>;

export function entryOf(
  kind: HistoryEntry['kind'],
  {at, operator}: Signature,
  changes: Partial<Pick<HistoryEntry, 'inputs' | 'results'>> = {},
): HistoryEntry {
  return {kind, at, operator, version: APP_VERSION, inputs: [], results: [], ...changes};
}

/** What Save stores. Over `previous`, it adds to the history unless nothing that is shown has changed. */
export function recordOf(
  inputs: Inputs,
  signature: Signature,
  previous?: Calculation,
): Calculation {
  const outcome = outcomeOf(inputs);
  const updatedAt = signature.at;
  if (!previous) return {...inputs, updatedAt, outcome, history: [entryOf('created', signature)]};

  const changed = changesBetween(inputFacts(previous), inputFacts(inputs));
  const compared = changed.length > 0 ? resultFacts : outcomeFacts;
  const results = changesBetween(compared(previous.outcome), compared(outcome));
  if (changed.length + results.length === 0) {
    const {history, outcome: kept, updatedAt: lastChange} = previous;
    return {...inputs, updatedAt: lastChange, outcome: kept, history};
  }
  const kind = changed.length > 0 ? 'edited' : 'recalculated';
  const entry = entryOf(kind, signature, {inputs: changed, results});
  return {...inputs, updatedAt, outcome, history: [...previous.history, entry]};
}

/** A record from before outcomes were stored gets its outcome once. Its dates stay. */
export function withFirstOutcome(old: Inputs & {updatedAt: string}, at: string): Calculation {
  return {...old, outcome: outcomeOf(old), history: [entryOf('migrated', {at})]};
}

/** Where this version of the app would work out something other than what is saved. */
export function differencesToday(calculation: Calculation): Change[] {
  return changesBetween(outcomeFacts(calculation.outcome), outcomeFacts(outcomeOf(calculation)));
}
