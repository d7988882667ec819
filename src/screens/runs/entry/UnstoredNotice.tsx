import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import type {RunKeeper} from '../../../services/runs/keeper';

/** Says that a write failed, for as long as its entries are only in memory. */
export function UnstoredNotice({keeper}: {keeper: RunKeeper}): ReactElement | undefined {
  const failure = useStore(keeper.state, state => state.failure);
  const number = useStore(keeper.state, state => state.run?.number);
  if (failure === undefined) return undefined;
  return (
    <Notice
      tone="fail"
      text={`The latest entries of run ${number} are not stored, so keep the app open. ${failure}`}
    >
      <Button label="Retry" onPress={keeper.retry} />
    </Notice>
  );
}
