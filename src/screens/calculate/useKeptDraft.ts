import {useEffect, useState} from 'react';
import type {Draft} from '../../services/records/draft';
import {useServices} from '../shared/services';

/**
 * Stores the draft on each change, and tells whether that failed. Unmounting does not forget it,
 * since Android also unmounts screens that the user has not left: the navigator forgets it.
 */
export function useKeptDraft(draft: Draft, opened: Draft): {unkept: boolean} {
  const {editorKeeper} = useServices();
  const [unkept, setUnkept] = useState(false);
  useEffect(() => {
    editorKeeper.keep({id: 'editor', draft, opened}).then(
      () => setUnkept(false),
      () => setUnkept(true),
    );
  }, [editorKeeper, draft, opened]);
  return {unkept};
}
