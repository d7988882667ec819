import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure, Notice} from '../../components/base/Notice';
import {useServices} from '../shared/services';
import {useShareDraft} from '../shared/useShareDraft';
import type {Saving} from './useSave';

type Props = Pick<Saving, 'failure' | 'keptBoth'>;

/** Goes beside Save: why the draft or the calculation is not stored, or that two versions now are. */
export function SaveNotices({failure, keptBoth}: Props): ReactElement | null {
  const {editorKeeper} = useServices();
  const draftFailure = useStore(editorKeeper.state, state => state.failure);
  const sharing = useShareDraft();
  if (keptBoth) {
    return (
      <Dialog
        title="Both versions are kept"
        text={`“${keptBoth.besideName}” was changed after you opened it, and stays as it is. Yours is saved as “${keptBoth.name}”.`}
        actions={[]}
        closeLabel="OK"
        onClose={keptBoth.acknowledge}
      />
    );
  }
  if (draftFailure === undefined && failure === undefined) return null;
  const unstored = 'This form could not be stored, so it would not survive a restart.';
  const sentences = failure ? [failure, draftFailure && unstored] : [unstored, draftFailure];
  const share = (): void => editorKeeper.open && sharing.share(editorKeeper.open.draft);
  return (
    <Notice tone="fail" text={sentences.filter(Boolean).join(' ')}>
      <Button icon="share" label="Share the draft" onPress={share} />
      <Failure text={sharing.failure} />
    </Notice>
  );
}
