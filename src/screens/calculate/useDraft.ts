import {useEffect, useMemo, useState} from 'react';
import {hasChanges, type Draft} from '../../services/records/draft';
import {readDraft, type DraftState} from '../../services/records/readDraft';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';

export type Edit = (edit: (draft: Draft) => Draft) => void;
export type DraftProps = {draft: Draft; state: DraftState; edit: Edit};

/** The editor's draft and what it means. It is stored on each change and forgotten on leaving. */
export function useDraft(
  opened: Draft,
  resumed = opened,
): DraftProps & {changed: boolean; unkept: boolean} {
  const {editorKeeper, database} = useServices();
  const nozzles = useRecords(database.nozzles);
  const [draft, edit] = useState(resumed);
  const [unkept, setUnkept] = useState(false);
  const state = useMemo(() => readDraft(draft, nozzles), [draft, nozzles]);
  useEffect(() => {
    editorKeeper.keep({id: 'editor', draft, opened}).then(
      () => setUnkept(false),
      () => setUnkept(true),
    );
  }, [editorKeeper, draft, opened]);
  return {draft, state, edit, unkept, changed: hasChanges({id: 'editor', draft, opened})};
}
