import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Nozzle} from '../library/items';
import type {Draft} from './draft';
import {reduceDraft, type Edit} from './edits';
import {readDraft, type DraftState} from './readDraft';

export type ReadDraft = {draft: Draft; state: DraftState};

/** The draft of an open editor. The screen's parts subscribe to it, so an edit redraws only what it changes. */
export class DraftStore {
  readonly draft: StoreApi<Draft>;
  private last: {nozzles: readonly Nozzle[]; read: ReadDraft} | undefined;

  constructor(draft: Draft) {
    this.draft = createStore(() => draft);
  }

  readonly dispatch = (edit: Edit): void =>
    this.draft.setState(draft => reduceDraft(draft, edit), true);

  /** Worked out once for each draft, however many parts ask. */
  read(draft: Draft, nozzles: readonly Nozzle[]): ReadDraft {
    if (this.last?.read.draft !== draft || this.last.nozzles !== nozzles)
      this.last = {nozzles, read: {draft, state: readDraft(draft, nozzles)}};
    return this.last.read;
  }
}
