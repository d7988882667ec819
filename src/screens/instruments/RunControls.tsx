import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure} from '../../components/base/Notice';
import {PAUSE, START, STOP, type RunCommand} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';
import type {State} from '../../services/instruments/values';
import {useAction} from '../shared/useAction';

/** `state` is absent while there is no live link. */
export function RunControls({
  connection,
  state,
}: {
  connection: Connection;
  state?: State;
}): ReactElement {
  const {busy, failure, run} = useAction();
  const [stopping, setStopping] = useState(false);
  const control = (
    command: RunCommand,
    label: string,
  ): {disabled: boolean; onPress: () => void} => ({
    disabled: busy || !state || !command.from.includes(state),
    onPress: () => {
      setStopping(false);
      // Not "Not started": the instrument may have acted and only its reply been lost.
      run(`${label} was not confirmed.`, () => connection.send(command));
    },
  });
  const start = state === 'paused' ? 'Resume' : 'Start';
  const stop = control(STOP, 'Stop');
  return (
    <>
      <Failure text={failure} />
      <ButtonRow>
        <Button grow kind="primary" label={start} {...control(START, start)} />
        <Button grow label="Pause" {...control(PAUSE, 'Pause')} />
        <Button
          grow
          kind="danger"
          label="Stop"
          disabled={stop.disabled}
          onPress={() => setStopping(true)}
        />
      </ButtonRow>
      {stopping && (
        <Dialog
          title="Stop sampling?"
          text="This ends the run. It cannot be resumed."
          onClose={() => setStopping(false)}
          actions={[{kind: 'danger', label: 'Stop sampling', ...stop}]}
        />
      )}
    </>
  );
}
