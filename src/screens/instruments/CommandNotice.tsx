import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import type {Commander} from '../../services/instruments/commander';
import type {Subject} from '../../services/instruments/commands';
import {describeCommand} from './commandWords';

type Props = {of: Commander; subject: Subject};

/** The command that is on its way, or why it failed. */
export function CommandNotice({of, subject}: Props): ReactElement | null {
  const unfinished = useStore(of.state, all => all[subject]);
  if (!unfinished) return null;
  const failed = unfinished.phase === 'failed';
  return (
    <Notice tone={failed ? 'fail' : 'accent'} text={describeCommand(unfinished)}>
      {/* The other commands have a dialog, and end when it closes. */}
      {subject === 'run' && (
        <Button
          kind="quiet"
          label={failed ? 'Dismiss' : 'Cancel'}
          onPress={() => of.cancel(subject)}
        />
      )}
    </Notice>
  );
}
