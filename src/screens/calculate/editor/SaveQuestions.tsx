import {useState, type ReactElement} from 'react';
import {Dialog} from '../../../components/base/Dialog';
import {OUTLET_QUESTION, OUTLET_QUESTION_REASON} from '../../../services/en15259';
import {openQuestion} from '../../../services/editor/draftChanges';
import type {DraftStore} from '../../../services/editor/draftStore';
import {reduceDraft, type Edit} from '../../../services/editor/edits';
import {readDraft} from '../../../services/editor/readDraft';
import {useDraft} from './useDraft';

type Props = {store: DraftStore; onAnswered: (answers: Edit[]) => void; onClose: () => void};

/** Asks about an open proposal and then about the outlet. Nothing changes until the last answer. */
export function SaveQuestions({store, onAnswered, onClose}: Props): ReactElement {
  const draft = useDraft(store, read => read.draft);
  const [answers, setAnswers] = useState<Edit[]>([]);
  const questionAfter = (edits: Edit[]): ReturnType<typeof openQuestion> =>
    openQuestion(readDraft(edits.reduce(reduceDraft, draft)));
  const answer = (edit: Edit) => () => {
    const all = [...answers, edit];
    if (questionAfter(all)) setAnswers(all);
    else onAnswered(all);
  };
  return questionAfter(answers) === 'proposal' ? (
    <Dialog
      title="Apply the proposed changes?"
      onClose={onClose}
      actions={[
        {kind: 'primary', label: 'Apply them', onPress: answer({type: 'acceptProposal'})},
        {label: 'Leave the points as they are', onPress: answer({type: 'discardProposal'})},
      ]}
    />
  ) : (
    <Dialog
      title={OUTLET_QUESTION}
      text={OUTLET_QUESTION_REASON}
      onClose={onClose}
      actions={[
        {label: 'Yes', onPress: answer({type: 'answerOutlet', endsAtOutlet: true})},
        {label: 'No', onPress: answer({type: 'answerOutlet', endsAtOutlet: false})},
        {label: 'Not known: keep as a draft', onPress: () => onAnswered(answers)},
      ]}
    />
  );
}
