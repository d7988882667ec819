import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button, ButtonRow} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {
  appliesIn,
  runCommand,
  type Command,
  type RunAction,
} from '../../services/instruments/commands';
import type {Connection} from '../../services/instruments/connection';
import {CommandNotice} from './CommandNotice';

export function RunControls({connection}: {connection: Connection}): ReactElement {
  const {commands} = connection;
  const {phase, status} = useStore(connection.state);
  const pending = useStore(commands.state, ({run}) => run?.phase === 'pending');
  const [stopToConfirm, setStopToConfirm] = useState<Command>();
  // The dialog closes when its run ends, so that confirming cannot stop the next run.
  if (status && stopToConfirm?.isNeedlessAfter(status)) setStopToConfirm(undefined);

  const live = phase === 'connected' ? status : undefined;
  const allows = (action: RunAction): boolean =>
    live !== undefined && appliesIn(action, live.state);
  const control = (action: RunAction): {disabled: boolean; onPress: () => void} => ({
    disabled: pending || !allows(action),
    onPress: () => live && commands.send(runCommand(action, live.run)),
  });
  const paused = live?.state === 'paused';
  return (
    <>
      <CommandNotice of={commands} subject="run" />
      <ButtonRow>
        <Button
          grow
          kind="primary"
          label={paused ? 'Resume' : 'Start'}
          {...control(paused ? 'resume' : 'start')}
        />
        <Button grow label="Pause" {...control('pause')} />
        <Button
          grow
          kind="danger"
          label="Stop"
          disabled={!allows('stop')}
          onPress={() => setStopToConfirm(live && runCommand('stop', live.run))}
        />
      </ButtonRow>
      {stopToConfirm && (
        <Dialog
          title="Stop sampling?"
          text="This ends the run. It cannot be resumed."
          onClose={() => setStopToConfirm(undefined)}
          actions={[
            {
              kind: 'danger',
              label: 'Stop sampling',
              disabled: !live,
              onPress: () => {
                setStopToConfirm(undefined);
                commands.send(stopToConfirm);
              },
            },
          ]}
        />
      )}
    </>
  );
}
