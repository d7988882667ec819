import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {copyWithValuesInline, usesLibraryItem} from '../../services/records/copies';
import {stamp} from '../../services/records/stamps';
import {listed} from '../../services/text/words';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

type Props = {id: string; name: string; remove: () => Promise<void>; onClose: () => void};

/** An item in use is not deleted until its calculations have copies that hold its values. */
export function DeleteDialog({id, name, remove, onClose}: Props): ReactElement {
  const {calculations} = useServices().database;
  const [users] = useState(() => calculations.items.filter(item => usesLibraryItem(item, id)));
  const [copied, setCopied] = useState(false);
  const {busy, failure, run} = useAction();
  const names = listed(users.map(user => `“${user.name}”`));
  const copy = (): void =>
    run('Not duplicated.', async () => {
      await calculations.update(items => [
        ...users.map(user => copyWithValuesInline(user, id, stamp())),
        ...items,
      ]);
      setCopied(true);
    });
  const removeAll = (): void =>
    run('Not deleted.', async () => {
      if (copied) await calculations.remove(...users.map(user => user.id));
      await remove();
      onClose();
    });
  return users.length > 0 && !copied ? (
    <Dialog
      title={`“${name}” is in use`}
      text={`It cannot be deleted, because it is used by ${names}. A duplicate keeps the readings and holds the values itself.`}
      failure={failure}
      onClose={onClose}
      actions={[{label: 'Duplicate with values inline', disabled: busy, onPress: copy}]}
    />
  ) : (
    <Dialog
      title={`Delete “${name}”?`}
      text={
        copied
          ? `The duplicates are saved. This also deletes the originals: ${names}.`
          : 'It cannot be restored.'
      }
      failure={failure}
      onClose={onClose}
      actions={[
        {
          kind: 'danger',
          label: copied ? 'Delete it and the originals' : 'Delete',
          disabled: busy,
          onPress: removeAll,
        },
      ]}
    />
  );
}
