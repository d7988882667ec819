import {useMemo, useState} from 'react';
import {hasChanges, type Draft} from '../../services/records/draft';
import {readDraft, type DraftState} from '../../services/records/readDraft';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';
import {useKeptDraft} from './useKeptDraft';

export type Edit = (edit: (draft: Draft) => Draft) => void;
export type DraftProps = {draft: Draft; state: DraftState; edit: Edit};

/** The editor's draft and what it means. */
export function useDraft(
  opened: Draft,
  resumed = opened,
): DraftProps & {changed: boolean; unkept: boolean} {
  const {database} = useServices();
  const nozzles = useRecords(database.nozzles);
  const [draft, edit] = useState(resumed);
  const {unkept} = useKeptDraft(draft, opened);
  const state = useMemo(() => readDraft(draft, nozzles), [draft, nozzles]);
  return {draft, state, edit, unkept, changed: hasChanges({id: 'editor', draft, opened})};
}
