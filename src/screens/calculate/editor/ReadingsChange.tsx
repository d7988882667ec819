import type {ReactElement} from 'react';
import {Text} from '../../../components/base/Text';
import type {DraftStore} from '../../../services/editor/draftStore';
import {movedUnderReadings, readingsLeftBehind} from '../../../services/editor/readingNotices';
import {useDraft} from './useDraft';

/** The full notice is under the plan, out of view while the size is typed. This says it beside Save. */
export function ReadingsChange({store}: {store: DraftStore}): ReactElement | null {
  const text = useDraft(store, ({draft, state}) => {
    if (readingsLeftBehind(draft, state)) return 'New grid: your readings are set aside';
    return movedUnderReadings(draft, state) && 'Points moved under your readings';
  });
  return text ? (
    <Text face="smallStrong" tone="caution" testID="readings-change">
      {text}
    </Text>
  ) : null;
}
