import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {useAction} from './useAction';

type Props = {
  title: string;
  text: string;
  label: string;
  /** What a failure's message starts with. */
  lead: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
};

/** Asks before something that cannot be undone, and stays open if it fails. */
export function ConfirmDialog({title, text, label, lead, onConfirm, onClose}: Props): ReactElement {
  const {busy, failure, run} = useAction();
  return (
    <Dialog
      {...{title, text, failure, onClose}}
      actions={[{kind: 'danger', label, disabled: busy, onPress: () => run(lead, onConfirm)}]}
    />
  );
}
