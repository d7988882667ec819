import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Dialog} from '../../components/base/Dialog';
import {Figure} from '../../components/base/Figure';
import {Notice} from '../../components/base/Notice';
import {CLOCK_REFUSAL, isRunning} from '../../services/instruments/client';
import {isClockSet, readClockAheadMs, SET_CLOCK} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';
import {dateTimeSeconds} from '../../services/text/dates';
import {useLoaded} from '../shared/useLoaded';
import {CommandNotice} from './CommandNotice';
import {LinkNotice} from './LinkNotice';
import {useDialogCommand} from './useDialogCommand';

const TICK_MS = 250;

export function ClockDialog({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose: () => void;
}): ReactElement {
  const running = useStore(
    connection.state,
    ({status}) => status !== undefined && isRunning(status.state),
  );
  const connected = useStore(connection.state, ({phase}) => phase === 'connected');
  const aheadMs = useLoaded(
    connected ? signal => connection.query(readClockAheadMs, signal) : undefined,
  );
  const {canSend} = useDialogCommand(connection, 'clock');
  const [isSet, setIsSet] = useState(false);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const set = async (): Promise<void> => {
    setIsSet(await connection.commands.send(SET_CLOCK));
    aheadMs.reload();
  };
  const readsRight = aheadMs.value !== undefined && isClockSet(aheadMs.value);
  return (
    <Dialog
      title="Set clock"
      failure={
        running && !isSet
          ? CLOCK_REFUSAL
          : aheadMs.failure && `The instrument’s clock could not be read. ${aheadMs.failure}`
      }
      closeLabel={isSet || running ? 'Close' : 'Cancel'}
      onClose={onClose}
      actions={
        isSet || running
          ? []
          : [
              {
                kind: 'primary',
                label: 'Set to the phone’s time',
                disabled: !canSend,
                onPress: set,
              },
            ]
      }
    >
      <Figure label="Phone" testID="phone-time" value={dateTimeSeconds(now)} />
      <Figure
        label="Instrument"
        testID="instrument-time"
        value={aheadMs.value === undefined ? '–' : dateTimeSeconds(now + aheadMs.value)}
      />
      <LinkNotice of={connection} />
      {!running && <CommandNotice of={connection.commands} subject="clock" />}
      {isSet && readsRight && <Notice tone="pass" text="The clock is set." />}
    </Dialog>
  );
}
