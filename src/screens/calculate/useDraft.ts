import {useMemo, useReducer} from 'react';
import type {Draft} from '../../services/records/draft';
import {hasChanges} from '../../services/records/draftChanges';
import {reduceDraft, type Edit} from '../../services/records/edits';
import {readDraft, type DraftState} from '../../services/records/readDraft';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';
import {useKeptDraft} from './useKeptDraft';

export type Dispatch = (edit: Edit) => void;
export type DraftProps = {draft: Draft; state: DraftState; dispatch: Dispatch};

/** The editor's draft and what it means. */
export function useDraft(
  opened: Draft,
  resumed = opened,
): DraftProps & {changed: boolean; unkept: boolean} {
  const {database} = useServices();
  const nozzles = useRecords(database.nozzles);
  const [draft, dispatch] = useReducer(reduceDraft, resumed);
  const {unkept} = useKeptDraft(draft, opened);
  const state = useMemo(() => readDraft(draft, nozzles), [draft, nozzles]);
  return {draft, state, dispatch, unkept, changed: hasChanges(draft, opened, state)};
}
