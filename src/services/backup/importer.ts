import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../platform/types';
import type {StagedChange} from '../storage/journal';
import {messageOf} from '../text/words';
import type {Target} from './merge';
import type {Preview} from './preview';
import {fileSource, type Source} from './source';
import {applyPart, Staging} from './staging';
import type {Store} from './store';

export type ImportState =
  | {step: 'idle'}
  /** Adding cannot be cancelled, only hidden. */
  | {step: 'reading' | 'adding'; percent: number; isHidden?: boolean}
  /** Nothing has changed. `failure` is why adding could not begin. */
  | {step: 'preview'; preview: Preview; failure?: string}
  | {step: 'refused'; failure: string}
  /** Some parts are in, and the journal holds the rest. */
  | {step: 'interrupted'; failure: string}
  | {step: 'added'; preview?: Preview};

const claimName = (id: string): string => `import.${id}`;

/** One import at a time. It outlives the screens, which Android may recreate behind its file picker. */
export class Importer {
  readonly state: StoreApi<ImportState> = createStore<ImportState>(() => ({step: 'idle'}));
  private current: {staging: Staging; reading: AbortController; release: () => void} | undefined;

  constructor(
    private readonly store: Store,
    private readonly device: Pick<Device, 'files' | 'tabs' | 'transfer'>,
  ) {}

  /** For the launch: drops what a closed app had only read, and finishes what it had begun to add. */
  async recover(): Promise<void> {
    const {imports} = this.store;
    if (imports.changes.items.length === 0) return;
    const claims = await this.device.tabs.claims().catch((): string[] => []);
    const abandoned = imports.changes.items.filter(({id}) => !claims.includes(claimName(id)));
    for (const {id, committedAt} of abandoned) if (!committedAt) await this.drop(id);
    if (abandoned.some(({committedAt}) => committedAt)) await this.finish();
  }

  /** None of the methods rejects: a failure shows in `state`. */
  async pickFile(): Promise<void> {
    try {
      const file = await this.device.transfer.pick();
      if (file) await this.read(fileSource(file));
    } catch (error) {
      this.show({step: 'refused', failure: messageOf(error)});
    }
  }

  async read(source: Source): Promise<void> {
    if (this.state.getState().step !== 'idle') return;
    const staging = new Staging(this.targetAt(new Date().toISOString()));
    const reading = new AbortController();
    const {signal} = reading;
    const release = this.device.tabs.claim(claimName(staging.id));
    this.current = {staging, reading, release};
    this.showProgress('reading', 0);
    try {
      const preview = await staging.read(source, signal, share => {
        if (!signal.aborted) this.showProgress('reading', share);
      });
      this.show({step: 'preview', preview});
    } catch (error) {
      if (!signal.aborted) this.show({step: 'refused', failure: messageOf(error)});
      await this.drop(staging.id);
    }
  }

  async add(): Promise<void> {
    const {current} = this;
    const state = this.state.getState();
    if (state.step !== 'preview' || !current) return;
    const {preview} = state;
    this.showProgress('adding', 0);
    try {
      await current.staging.commit();
    } catch (error) {
      return this.show({step: 'preview', preview, failure: messageOf(error)});
    }
    this.current = undefined;
    await this.finish(preview);
    current.release();
  }

  /** Applies what is left of every import that was committed. */
  async finish(preview?: Preview): Promise<void> {
    const {imports} = this.store;
    this.showProgress('adding', 0);
    try {
      for (const {id, parts, applied, committedAt} of imports.changes.items) {
        if (!committedAt) continue;
        const target = this.targetAt(committedAt);
        for (let done = applied; done < parts.length; done += 1) {
          this.showProgress('adding', done / parts.length);
          await imports.applyNext(id, (batch, json) => applyPart(target, batch, json));
        }
      }
      this.show({step: 'added', preview});
    } catch (error) {
      this.show({step: 'interrupted', failure: messageOf(error)});
    }
  }

  /** Cancels, or dismisses the result. What is being added goes on. */
  async close(): Promise<void> {
    const shown = this.state.getState();
    if (shown.step === 'adding') return this.show({...shown, isHidden: true});
    const {current} = this;
    this.current = undefined;
    this.show({step: 'idle'});
    if (!current) return;
    current.reading.abort();
    await this.drop(current.staging.id);
    current.release();
  }

  /** Gives up the rest of an import that cannot be finished. Rejects if that fails. */
  giveUp({id}: StagedChange): Promise<void> {
    return this.store.imports.drop(id);
  }

  /** If this fails, the next launch tries again. */
  private drop(id: string): Promise<void> {
    return this.store.imports.drop(id).catch(() => undefined);
  }

  private targetAt(at: string): Target {
    const {store, device} = this;
    const signature = {at, operator: store.preferences.items[0]?.operator};
    return {store, files: device.files, signature};
  }

  private showProgress(step: 'reading' | 'adding', share: number): void {
    const percent = Math.floor(share * 100);
    const shown = this.state.getState();
    if (shown.step !== step) this.show({step, percent});
    else if (shown.percent !== percent) this.show({...shown, percent});
  }

  private show(state: ImportState): void {
    this.state.setState(state, true);
  }
}
