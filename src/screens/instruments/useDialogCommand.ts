import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {Subject} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';

/** Ends the subject's command when the dialog closes, and says whether one can be sent now. */
export function useDialogCommand(connection: Connection, subject: Subject): {canSend: boolean} {
  const {commands} = connection;
  useEffect(() => () => commands.cancel(subject), [commands, subject]);
  const connected = useStore(connection.state, ({phase}) => phase === 'connected');
  const pending = useStore(commands.state, all => all[subject]?.phase === 'pending');
  return {canSend: connected && !pending};
}
