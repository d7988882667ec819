import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Signature} from '../calculation/calculation';
import type {Stored} from '../storage/indexed/layout';
import {createQueue} from '../storage/queue';
import {messageOf} from '../text/words';
import {concluded, edited, type RunEdit} from './edits';
import type {Run} from './run';
import {nextRunNumber, type RunStore} from './store';

export type KeeperState = {
  /** The run as stored, with the edits that are still to be written. */
  run?: Run;
  /** Why there is no run, once that is known. */
  missing?:
    | Exclude<Stored<Run>, {kind: 'whole'}>
    | {kind: 'unreadable'; failure: string; retry: () => void};
  /** Why the latest edits are not stored. They are kept, and tried again. */
  failure?: string;
};

/**
 * One run that is being entered. An edit shows at once, and is then applied to the run as it is
 * stored, so that it cannot undo what another browser tab has written.
 */
export class RunKeeper {
  readonly state: StoreApi<KeeperState>;
  private readonly queue = createQueue();
  private unwritten: RunEdit[] = [];
  /** The writes that the collection has told of, less this keeper's own. */
  private foreignWrites = 0;

  /** A `fresh` run is not stored until its first edit. */
  constructor(
    private readonly store: RunStore,
    readonly id: string,
    private fresh?: Run,
  ) {
    this.state = createStore<KeeperState>(() => ({run: fresh}));
    store.runs.watch(id, () => {
      this.foreignWrites += 1;
      this.queue(async () => this.foreignWrites > 0 && this.load());
    });
    if (!fresh) this.reload();
    // A write needs the list, and the first keystroke should not wait for it.
    this.queue(() => store.runs.load());
  }

  readonly edit = (edit: RunEdit): void => {
    const {run} = this.state.getState();
    if (!run) return;
    this.unwritten.push(edit);
    this.state.setState({run: edited(run, edit)});
    this.retry();
  };

  /** The entries that are typed and not stored yet. */
  get unwrittenEntries(): RunEdit[] {
    return this.unwritten.filter(edit => edit.type === 'type');
  }

  /** Takes over entries whose write a reload cut off. They need not wait for the run to be read. */
  recover(edits: readonly RunEdit[]): void {
    this.unwritten.push(...edits);
    this.retry();
  }

  /** Writes the edits that are still to be written. */
  readonly retry = (): void => {
    this.queue(async () => this.unwritten.length > 0 && this.write()).catch(error =>
      this.state.setState({failure: messageOf(error)}),
    );
  };

  /** Finishes the run, or applies later entries. Gives the run as it was stored. */
  conclude(signature: Signature): Promise<Run> {
    return this.queue(async () => {
      const run = await this.write(each => concluded(each, signature));
      this.show(run);
      return run;
    });
  }

  private readonly reload = (): void => void this.queue(() => this.load());

  private async load(): Promise<void> {
    this.foreignWrites = 0;
    const stored = await this.store.runs
      .read(this.id)
      .catch(
        error => ({kind: 'unreadable', failure: messageOf(error), retry: this.reload}) as const,
      );
    if (stored.kind === 'whole') return this.show(stored.record);
    if (stored.kind === 'absent') this.unwritten = [];
    this.state.setState({run: undefined, missing: stored, failure: undefined});
  }

  private show(stored: Run): void {
    this.state.setState({run: this.unwritten.reduce(edited, stored), missing: undefined});
  }

  private async write(last = (run: Run): Run => run): Promise<Run> {
    const {store, fresh} = this;
    const edits = [...this.unwritten];
    let written!: Run;
    const change = (run: Run): Run => (written = last(edits.reduce(edited, run)));
    // Another tab may have taken the number since the set-up was opened.
    await (fresh
      ? store.runs.update([], () => [
          change({...fresh, number: nextRunNumber(store, fresh.calculationId)}),
        ])
      : store.runs.replace(this.id, change));
    this.foreignWrites -= 1;
    this.unwritten = this.unwritten.slice(edits.length);
    this.fresh = undefined;
    if (fresh) this.show(written);
    if (this.state.getState().failure !== undefined) this.state.setState({failure: undefined});
    return written;
  }
}
