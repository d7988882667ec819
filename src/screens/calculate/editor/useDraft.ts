import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {Draft} from '../../../services/editor/draft';
import {DraftStore, type ReadDraft} from '../../../services/editor/draftStore';
import type {Edit} from '../../../services/editor/edits';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';

export type Dispatch = (edit: Edit) => void;
export type DraftProps = ReadDraft & {dispatch: Dispatch};

/**
 * Holds the editor's draft and stores it on each change; `SaveNotices` shows a failure. Unmounting does
 * not forget it, since Android also unmounts screens that the user has not left: the navigator forgets it.
 */
export function useDraftStore(opened: Draft, resumed = opened): DraftStore {
  const {editorKeeper} = useServices();
  const [store] = useState(() => new DraftStore(resumed));
  useEffect(() => {
    editorKeeper.keep(store.draft.getState(), opened);
    return store.draft.subscribe(draft => editorKeeper.keep(draft, opened));
  }, [editorKeeper, store, opened]);
  return store;
}

/** Draws the component again only when what `select` gives has changed. It must not make a new object. */
export function useDraft<T>(store: DraftStore, select: (read: ReadDraft) => T): T {
  const nozzles = useRecords(useServices().database.nozzles);
  return useStore(store.draft, draft => select(store.read(draft, nozzles)));
}
