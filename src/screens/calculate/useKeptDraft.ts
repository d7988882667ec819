import {useEffect, useState} from 'react';
import type {Draft} from '../../services/editor/draft';
import {useServices} from '../shared/services';

/**
 * Stores the draft on each change, and tells whether that failed. Unmounting does not forget it,
 * since Android also unmounts screens that the user has not left: the navigator forgets it.
 */
export function useKeptDraft(draft: Draft, opened: Draft): {isNotStored: boolean} {
  const {editorKeeper} = useServices();
  const [isNotStored, setNotStored] = useState(false);
  useEffect(() => {
    editorKeeper.keep({id: 'editor', draft, opened}).then(
      () => setNotStored(false),
      () => setNotStored(true),
    );
  }, [editorKeeper, draft, opened]);
  return {isNotStored};
}
