import {differencesToday, entryOf} from '../calculation/calculation';
import type {Calculation, Signature} from '../calculation/calculation';
import {changesBetween, factsOf, lastImportOf, type Change} from '../calculation/history';
import {copyName} from '../calculation/inlineValues';
import {runDifferencesToday} from '../runs/recalculation';
import type {Run} from '../runs/run';
import type {IndexedCollection} from '../storage/indexed/indexedCollection';
import type {Batch} from '../storage/storage';
import type {Job} from './entries';
import {isTaken, type Finding} from './finding';
import {derivedId, safeId} from './ids';
import {calculationContent, compareCalculations, compareRuns} from './relations';
import {forkOf, runContent, type Comparison, type Relation, type WithHistory} from './relations';
import type {Store} from './store';

/** A collection as it will be once `taken` is written. Only for use during a turn. */
class Overlay<T extends WithHistory> {
  readonly taken = new Map<string, T>();
  private readonly stored = new Map<string, T | undefined>();

  constructor(private readonly collection: Pick<IndexedCollection<T, T>, 'readInTurn'>) {}

  async fetch(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const found = await this.collection.readInTurn(ids);
    for (const id of ids) this.stored.set(id, found.get(id));
  }

  async find(id: string): Promise<T | undefined> {
    if (!this.stored.has(id)) await this.fetch([id]);
    return this.taken.get(id) ?? this.stored.get(id);
  }
}

type Placement<T> = {id: string; relation: Relation; local?: T};
type Rules<T> = {compare: (incoming: T, local: T) => Comparison; contentOf: (record: T) => object};

/** Merges calculations and their runs into what this phone has. Only for use during a turn. */
export class JobMerge {
  private readonly calculations: Overlay<Calculation>;
  private readonly runs: Overlay<Run>;
  /** By calculation. */
  private readonly highestDeleted = new Map<string, number>();
  private readonly usedNumbers = new Map<string, Set<number>>();

  constructor(
    private readonly store: Store,
    private readonly signature: Signature,
  ) {
    this.calculations = new Overlay(store.calculations);
    this.runs = new Overlay(store.runs);
  }

  /** Reads the jobs' counterparts in two calls rather than one for each record. */
  async prepare(jobs: readonly Job[]): Promise<void> {
    const ids = jobs.flatMap(({calculation}) => calculation?.id ?? []);
    await this.calculations.fetch(ids);
    const runIds = jobs.flatMap(({runs}) => runs.map(({id}) => id));
    await this.runs.fetch(runIds);
    if (runIds.length > 0) this.listNumbers(ids);
  }

  async add({calculation, runs, highestDeleted = 0}: Job): Promise<Finding[]> {
    const added = calculation && (await this.addCalculation(calculation));
    const findings = added ? [added.finding] : [];
    if (added && highestDeleted > (this.store.runNumbers.find(added.id)?.highestDeleted ?? 0))
      this.highestDeleted.set(added.id, highestDeleted);
    const moved = added?.id === calculation?.id ? undefined : added;
    for (const run of runs) {
      const calculationId = added?.id ?? safeId(run.calculationId);
      const calculationName = moved?.name ?? run.calculationName;
      const id = moved ? derivedId(moved.id, run.id) : run.id;
      findings.push(await this.addRun({...run, calculationId, calculationName}, id));
    }
    return findings;
  }

  async writeTo(batch: Batch): Promise<void> {
    const {store, calculations, runs, highestDeleted} = this;
    if (calculations.taken.size > 0)
      await store.calculations.updateIn(batch, [], () => [...calculations.taken.values()]);
    if (runs.taken.size > 0) await store.runs.updateIn(batch, [], () => [...runs.taken.values()]);
    if (highestDeleted.size > 0) {
      await store.runNumbers.updateIn(batch, all => [
        ...all.filter(({id}) => !highestDeleted.has(id)),
        ...[...highestDeleted].map(([id, highest]) => ({id, highestDeleted: highest})),
      ]);
    }
  }

  private async addCalculation(
    incoming: Calculation,
  ): Promise<{id: string; name: string; finding: Finding}> {
    const {id, relation, local} = await this.place(this.calculations, incoming, incoming.id, {
      compare: compareCalculations,
      contentOf: calculationContent,
    });
    const name = id === incoming.id ? incoming.name : (local?.name ?? copyName(incoming.name));
    if (isTaken(relation)) {
      const renamed = changesBetween(factsOf({name: incoming.name}), factsOf({name}));
      this.calculations.taken.set(id, {...this.marked(incoming, id, renamed), name});
    }
    const differences = (): Change[] => differencesToday(incoming);
    return {id, name, finding: {type: 'calculations', relation, name: incoming.name, differences}};
  }

  private async addRun(incoming: Run, firstId: string): Promise<Finding> {
    const {calculationId, calculationName: name, number: runNumber} = incoming;
    const {id, relation, local} = await this.place(this.runs, incoming, firstId, {
      compare: (run, other) =>
        other.calculationId === calculationId ? compareRuns(run, other) : 'diverged',
      contentOf: runContent,
    });
    if (isTaken(relation)) {
      const number = local?.number ?? this.claimNumber(calculationId, runNumber);
      const renumbered = changesBetween(factsOf({runNumber}), factsOf({runNumber: number}));
      this.runs.taken.set(id, {...this.marked(incoming, id, renumbered), number});
    }
    const differences = (): Change[] => runDifferencesToday(incoming);
    return {type: 'runs', relation, name, runNumber, differences};
  }

  /** Finds the record that `incoming` is a version of, or else the id under which it is added. */
  private async place<T extends WithHistory>(
    records: Overlay<T>,
    incoming: T,
    firstId: string,
    rules: Rules<T>,
  ): Promise<Placement<T>> {
    let id = firstId;
    for (let local = await records.find(id); local; local = await records.find(id)) {
      const relation = rules.compare(incoming, local);
      if (relation !== 'diverged') return {id, relation, local};
      // An id made from the fork lets a later file from the same phone update the same copy.
      const fork = forkOf(incoming, local);
      id = derivedId(id, fork ?? rules.contentOf(incoming));
      const keptBefore = fork ? undefined : await records.find(id);
      if (keptBefore) return {id, relation: 'same', local: keptBefore};
    }
    if (id !== firstId) return {id, relation: 'diverged'};
    return (await this.originalOf(records, incoming, rules)) ?? {id, relation: 'new'};
  }

  /** A copy that another phone kept of this phone's record is nothing new when it comes back. */
  private async originalOf<T extends WithHistory>(
    records: Overlay<T>,
    incoming: T,
    {compare}: Rules<T>,
  ): Promise<Placement<T> | undefined> {
    const copyOf = incoming.history.find(entry => entry.copyOf)?.copyOf;
    const local = copyOf === undefined ? undefined : await records.find(safeId(copyOf));
    // One that came with this very import stood beside its copy on the other phone, and does here too.
    if (!local || lastImportOf(local.history)?.at === this.signature.at) return undefined;
    const relation = compare(incoming, local);
    return isTaken(relation) ? undefined : {id: local.id, relation, local};
  }

  private marked<T extends WithHistory>(record: T, id: string, inputs: Change[]): T {
    const copyOf = id === record.id ? undefined : record.id;
    const entry = {...entryOf('imported', this.signature, {inputs}), copyOf};
    return {...record, id, history: [...record.history, entry]};
  }

  /** The run's own number, or the next one if another run of the calculation has it. */
  private claimNumber(calculationId: string, wanted: number): number {
    const used = this.usedNumbers.get(calculationId) ?? this.listNumbers([calculationId])[0];
    const retired = this.store.runNumbers.find(calculationId)?.highestDeleted ?? 0;
    const number = used?.has(wanted) ? Math.max(retired, ...used) + 1 : wanted;
    used?.add(number);
    return number;
  }

  /** One pass over all runs serves all the calculations. */
  private listNumbers(calculationIds: string[]): Set<number>[] {
    const lists = new Map(calculationIds.map(id => [id, new Set<number>()]));
    for (const run of this.store.runs.summaries) lists.get(run.calculationId)?.add(run.number);
    lists.forEach((numbers, id) => this.usedNumbers.set(id, numbers));
    return [...lists.values()];
  }
}
