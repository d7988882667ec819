import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';

type Props = {onNewVisit: () => void; onExactCopy: () => void; onClose: () => void};

export function DuplicateDialog({onNewVisit, onExactCopy, onClose}: Props): ReactElement {
  return (
    <Dialog
      title="Duplicate as what?"
      text="A new visit keeps the duct and the plan, and starts without measurements. An exact copy keeps the readings, the verdict and the date."
      actions={[
        {kind: 'primary', label: 'New visit', onPress: onNewVisit},
        {label: 'Exact copy', onPress: onExactCopy},
      ]}
      onClose={onClose}
    />
  );
}
