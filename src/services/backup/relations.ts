import type {Calculation} from '../calculation/calculation';
import {inputFacts} from '../calculation/facts';
import {changesBetween, withoutImports, type HistoryEntry} from '../calculation/history';
import type {Run} from '../runs/run';
import {isEqual} from './ids';

/** What a record in a file is to its counterpart on this phone. */
export type Relation = 'new' | 'same' | 'older' | 'newer' | 'diverged';
export type Comparison = Exclude<Relation, 'new'>;

export type WithHistory = {id: string; history: HistoryEntry[]};

/** Imports change nothing, and each phone migrates an old record at a time of its own. */
function changesOf({history}: WithHistory): object[] {
  return withoutImports(history).map(entry => (entry.kind === 'migrated' ? {} : entry));
}

/** The incoming history up to its first entry that contradicts the local one, if it has such an entry. */
export function forkOf(incoming: WithHistory, local: WithHistory): object[] | undefined {
  const [theirs, ours] = [changesOf(incoming), changesOf(local)];
  const at = theirs.findIndex((entry, n) => n < ours.length && !isEqual(entry, ours[n]));
  return at < 0 ? undefined : theirs.slice(0, at + 1);
}

function compareHistories(incoming: WithHistory, local: WithHistory): Comparison {
  if (forkOf(incoming, local)) return 'diverged';
  const ahead = changesOf(incoming).length - changesOf(local).length;
  if (ahead === 0) return 'same';
  return ahead > 0 ? 'newer' : 'older';
}

export function calculationContent(calculation: Calculation): object {
  return {...calculation, history: changesOf(calculation)};
}

export function compareCalculations(incoming: Calculation, local: Calculation): Comparison {
  const byHistory = compareHistories(incoming, local);
  if (byHistory !== 'same') return byHistory;
  // A kept copy was given another name.
  const named = incoming.id === local.id ? incoming : {...incoming, name: local.name};
  const isSame =
    changesBetween(inputFacts(local), inputFacts(named)).length === 0 &&
    isEqual(incoming.outcome, local.outcome);
  return isSame ? 'same' : 'diverged';
}

/** Leaves out where the run is filed, and where its screen and countdowns stand. */
export function runContent(run: Run): object {
  const {section, plan, pitot, gas, entries, outcome} = run;
  return {section, plan, pitot, gas, entries, outcome, history: changesOf(run)};
}

function keepsTyping(later: Run, earlier: Run): boolean {
  const keeps = (kept: Record<string, string> | undefined, typed: object): boolean =>
    Object.entries(typed).every(([field, text]) => text === '' || kept?.[field] === text);
  return (
    keeps(later.entries.whole, earlier.entries.whole) &&
    earlier.entries.points.every((point, n) => keeps(later.entries.points[n], point))
  );
}

/** Typing is in no history until it is applied, so it has to be found in the later run itself. */
function losesNothingOf(earlier: Run, later: Run): boolean {
  if (!earlier.outcome) return keepsTyping(later, earlier);
  return !earlier.hasUnappliedEntries || isEqual(earlier.entries, later.entries);
}

export function compareRuns(incoming: Run, local: Run): Comparison {
  const byHistory = compareHistories(incoming, local);
  if (byHistory === 'diverged') return byHistory;
  if (byHistory === 'older') return losesNothingOf(incoming, local) ? 'older' : 'diverged';
  if (byHistory === 'newer') return losesNothingOf(local, incoming) ? 'newer' : 'diverged';
  if (!isEqual(runContent({...incoming, entries: local.entries}), runContent(local)))
    return 'diverged';
  if (isEqual(incoming.entries, local.entries)) return 'same';
  const isAhead = (later: Run, earlier: Run): boolean =>
    (!later.outcome || later.hasUnappliedEntries === true) && losesNothingOf(earlier, later);
  if (isAhead(local, incoming)) return 'older';
  return isAhead(incoming, local) ? 'newer' : 'diverged';
}
