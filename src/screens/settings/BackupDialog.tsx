import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {Notice} from '../../components/base/Notice';
import {ProgressBar} from '../../components/base/ProgressBar';
import {describeLeftOut} from '../../services/backup/words';
import {byteSize} from '../../services/text/numbers';
import {useBackup} from './useBackup';

const TITLES = {
  incomplete: 'This backup is incomplete',
  sharing: 'Choose where to keep it',
  shared: 'Backup shared',
  unshared: 'The backup is still only on this phone',
};

export function BackupDialog({onClose}: {onClose: () => void}): ReactElement {
  const {state, share} = useBackup();
  if (state.step === 'writing') {
    return (
      <Dialog title="Backing up" actions={[]} onClose={onClose}>
        <ProgressBar label="Written" percent={state.percent} />
      </Dialog>
    );
  }
  if (state.step === 'failed') {
    const {failure} = state;
    return (
      <Dialog title="No backup was made" closeLabel="Close" actions={[]} {...{failure, onClose}} />
    );
  }
  const {step, backup} = state;
  const isComplete = backup.leftOut.length === 0;
  const label = isComplete ? 'Share the backup' : 'Share it anyway';
  const awaitsShare = step === 'incomplete' || step === 'unshared';
  return (
    <Dialog
      title={step === 'shared' && !isComplete ? 'Incomplete backup shared' : TITLES[step]}
      text={`One file of ${byteSize(backup.bytes)}.${step === 'shared' ? ' Check that it has arrived somewhere other than this phone.' : ''}`}
      failure={state.step === 'unshared' ? state.failure : undefined}
      actions={awaitsShare ? [{kind: 'primary', label, onPress: () => share(backup)}] : []}
      closeLabel={step === 'shared' ? 'Done' : 'Cancel'}
      onClose={onClose}
    >
      {!isComplete && (
        <Notice tone="caution" title="Left out" text={describeLeftOut(backup.leftOut)} />
      )}
    </Dialog>
  );
}
