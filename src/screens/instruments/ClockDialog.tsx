import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Dialog} from '../../components/base/Dialog';
import {Figure} from '../../components/base/Figure';
import {Notice} from '../../components/base/Notice';
import {CLOCK_REFUSAL, isRunning} from '../../services/instruments/client';
import {SET_CLOCK} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';
import {dateTimeSeconds} from '../../services/text/dates';
import {useAction} from '../shared/useAction';
import {useAnswer} from '../shared/useAnswer';
import {LinkNotice} from './LinkNotice';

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
  const aheadMs = useAnswer(
    useCallback(
      (signal: AbortSignal) =>
        connection.ask(async client => (await client.getClock()).getTime() - Date.now(), signal),
      [connection],
    ),
  );
  const {busy, failure, run} = useAction();
  const [isSet, setIsSet] = useState(false);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const set = (): void =>
    run('Setting the clock was not confirmed.', async () => {
      await connection.send(SET_CLOCK);
      aheadMs.askAgain();
      setIsSet(true);
    });
  return (
    <Dialog
      title="Set clock"
      failure={running && !isSet ? CLOCK_REFUSAL : (failure ?? aheadMs.failure)}
      closeLabel={isSet || running ? 'Close' : 'Cancel'}
      onClose={onClose}
      actions={
        isSet || running
          ? []
          : [
              {
                kind: 'primary',
                label: 'Set to the phone’s time',
                disabled: busy || !connected,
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
      {isSet && <Notice tone="pass" text="The clock is set." />}
    </Dialog>
  );
}
