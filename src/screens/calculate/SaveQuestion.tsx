import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {OUTLET_QUESTION, OUTLET_QUESTION_REASON} from '../../services/en15259';
import type {Draft} from '../../services/records/draft';
import {withAnswer, withProposalAccepted} from '../../services/records/edits';

type Props = {
  draft: Draft;
  onSave: (draft: Draft, unanswered?: boolean) => void;
  onClose: () => void;
};

/** What Save asks first: about an open proposal, or else about the outlet. */
export function SaveQuestion({draft, onSave, onClose}: Props): ReactElement {
  return draft.proposing ? (
    <Dialog
      title="Apply the proposed changes?"
      onClose={onClose}
      actions={[
        {kind: 'primary', label: 'Apply them', onPress: () => onSave(withProposalAccepted(draft))},
        {
          label: 'Leave the points as they are',
          onPress: () => onSave({...draft, proposing: false}),
        },
      ]}
    />
  ) : (
    <Dialog
      title={OUTLET_QUESTION}
      text={OUTLET_QUESTION_REASON}
      onClose={onClose}
      actions={[
        {label: 'Yes', onPress: () => onSave(withAnswer(draft, true))},
        {label: 'No', onPress: () => onSave(withAnswer(draft, false))},
        {label: 'Not known: keep as a draft', onPress: () => onSave(draft, true)},
      ]}
    />
  );
}
