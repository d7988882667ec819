import {useStore} from 'zustand';
import type {DraftStore, ReadDraft} from '../../../services/editor/draftStore';
import type {Edit} from '../../../services/editor/edits';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';

export type Dispatch = (edit: Edit) => void;
export type DraftProps = ReadDraft & {dispatch: Dispatch};

/** Draws the component again only when what `select` gives has changed. It must not make a new object. */
export function useDraft<T>(store: DraftStore, select: (read: ReadDraft) => T): T {
  const nozzles = useRecords(useServices().database.nozzles);
  return useStore(store.draft, draft => select(store.read(draft, nozzles)));
}
