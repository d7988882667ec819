import type {Draft} from '../../services/editor/draft';
import {fileName} from '../../services/export/fileName';
import {useServices} from './services';
import {useAction} from './useAction';

/** Shares everything as it was typed. Nothing is worked out, so this works for any draft. */
export function useShareDraft(): {share: (draft: Draft) => void; failure?: string} {
  const {sharing} = useServices().device;
  const {failure, run} = useAction();
  const share = (draft: Draft): void =>
    run('Not shared.', () => {
      const name = fileName(
        {kind: 'calculation', name: draft.name, date: draft.createdAt},
        'txt',
        'draft',
      );
      return sharing.shareText(JSON.stringify(draft, null, 2), name);
    });
  return {share, failure};
}
