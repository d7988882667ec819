import {useEffect} from 'react';
import type {Draft} from '../../services/editor/draft';
import {useServices} from '../shared/services';

/**
 * Stores the draft on each change; `SaveNotices` shows a failure. Unmounting does not forget it,
 * since Android also unmounts screens that the user has not left: the navigator forgets it.
 */
export function useKeptDraft(draft: Draft, opened: Draft): void {
  const {editorKeeper} = useServices();
  useEffect(() => {
    editorKeeper.keep(draft, opened);
  }, [editorKeeper, draft, opened]);
}
