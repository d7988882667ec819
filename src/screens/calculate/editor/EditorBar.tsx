import type {ReactElement} from 'react';
import {StatusBadge, useStatusHeight} from '../../../components/check/StatusBadge';
import {SaveBar} from '../../../components/form/SaveBar';
import {useLargeText} from '../../../components/theme';
import type {Step} from '../../../services/editor/draft';
import {openQuestion} from '../../../services/editor/draftChanges';
import type {DraftStore} from '../../../services/editor/draftStore';
import {isFlowRule, RULES} from '../../../services/en15259';
import {useDraft} from './useDraft';

const SUMMARY_LINES = 2;

type StatusProps = {store: DraftStore; step: Step; hasProblem: boolean};

/** The flow check may be far below the reading being typed, so on Traverse its failures are named here. */
function Status({store, step, hasProblem}: StatusProps): ReactElement | undefined {
  const hasLargeText = useLargeText();
  const verdict = useDraft(store, ({state}) => state.assessment?.verdict);
  if (!verdict) return undefined;
  const failed = step === 'traverse' ? verdict.failed.filter(isFlowRule) : [];
  const titles = failed.map(rule => RULES[rule].title.toLowerCase()).join(', ');
  // A problem takes the summary's place. In large text the badge alone can fill the bar.
  const lines = hasProblem || (hasLargeText && failed.length === 0) ? 0 : SUMMARY_LINES;
  return <StatusBadge verdict={verdict} lines={lines} failure={titles && `Fails: ${titles}`} />;
}

type Props = {
  store: DraftStore;
  step: Step;
  busy: boolean;
  onSave: () => void;
  /** Takes the place of `onSave` while a question is open. */
  onAsk: () => void;
  onShowProblem: (field: string) => void;
  onShowCheck: () => void;
};

/** The status and Save, which stay in view. */
export function EditorBar({store, step, onSave, onAsk, onShowCheck, ...bar}: Props): ReactElement {
  const statusHeight = useStatusHeight(SUMMARY_LINES);
  const problem = useDraft(store, ({state}) => state.problems.values().next().value);
  const hasStatus = useDraft(store, ({state}) => state.assessment !== undefined);
  const hasQuestion = useDraft(store, ({state}) => openQuestion(state) !== undefined);
  return (
    <SaveBar
      {...bar}
      problem={problem}
      minHeight={statusHeight}
      onSave={hasQuestion ? onAsk : onSave}
      onPress={onShowCheck}
    >
      {hasStatus && <Status store={store} step={step} hasProblem={problem !== undefined} />}
    </SaveBar>
  );
}
