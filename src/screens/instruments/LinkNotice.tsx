import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import type {Connection} from '../../services/instruments/connection';
import {describeRetry} from '../../services/instruments/retry';

/** The retry that is under way, or the error that the retries ended in. */
export function LinkNotice({of}: {of: Connection}): ReactElement | null {
  const retry = useStore(of.state, state => state.retry ?? state.queryRetry);
  const error = useStore(of.state, state => state.error);
  if (error) {
    return (
      <Notice tone="fail" text={error}>
        <Button icon="retry" label="Reconnect" onPress={() => of.reconnect()} />
      </Notice>
    );
  }
  return retry ? (
    <Notice
      tone="caution"
      icon="retry"
      text={`The link is slow or lost. ${describeRetry(retry)}`}
    />
  ) : null;
}
