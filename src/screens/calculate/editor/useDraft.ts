import {useReducer} from 'react';
import type {Draft} from '../../../services/editor/draft';
import {hasChanges} from '../../../services/editor/draftChanges';
import {reduceDraft, type Edit} from '../../../services/editor/edits';
import {readDraft, type DraftState} from '../../../services/editor/readDraft';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';
import {useKeptDraft} from '../useKeptDraft';

export type Dispatch = (edit: Edit) => void;
export type DraftProps = {draft: Draft; state: DraftState; dispatch: Dispatch};

/** The editor's draft and what it means. */
export function useDraft(opened: Draft, resumed = opened): DraftProps & {changed: boolean} {
  const {database} = useServices();
  const nozzles = useRecords(database.nozzles);
  const [draft, dispatch] = useReducer(reduceDraft, resumed);
  useKeptDraft(draft, opened);
  const state = readDraft(draft, nozzles);
  return {draft, state, dispatch, changed: hasChanges(draft, opened, state)};
}
