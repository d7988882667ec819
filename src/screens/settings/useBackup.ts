import {useEffect, useState} from 'react';
import {shareBackup, writeBackup, type Backup} from '../../services/backup/backUp';
import {messageOf} from '../../services/text/words';
import {useServices} from '../shared/services';

export type BackupState =
  | {step: 'writing'; percent: number}
  | {step: 'failed'; failure: string}
  | {step: 'incomplete' | 'sharing' | 'shared'; backup: Backup}
  | {step: 'unshared'; backup: Backup; failure?: string};

/** Writes a backup on mount and cancels it on unmount. A complete one goes straight to the share sheet. */
export function useBackup(): {state: BackupState; share: (backup: Backup) => void} {
  const {database, archive, editorKeeper, device} = useServices();
  const [state, setState] = useState<BackupState>({step: 'writing', percent: 0});
  const [share] = useState(() => (backup: Backup): void => {
    setState({step: 'sharing', backup});
    shareBackup(database, backup).then(
      isShared => setState({step: isShared ? 'shared' : 'unshared', backup}),
      error => setState({step: 'unshared', backup, failure: messageOf(error)}),
    );
  });
  useEffect(() => {
    const writing = new AbortController();
    const drafts = editorKeeper.state.getState().left;
    const holdings = {store: database, archive, drafts, transfer: device.transfer};
    writeBackup(holdings, writing.signal, percent => setState({step: 'writing', percent})).then(
      backup =>
        backup.leftOut.length > 0 ? setState({step: 'incomplete', backup}) : share(backup),
      error => setState({step: 'failed', failure: messageOf(error)}),
    );
    return () => writing.abort();
  }, [database, archive, editorKeeper, device, share]);
  return {state, share};
}
