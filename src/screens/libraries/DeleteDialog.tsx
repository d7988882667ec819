import {useState, type ComponentProps, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Dialog} from '../../components/base/Dialog';
import {
  awaitingDuplicate,
  duplicateInline,
  keepValues,
  usersOf,
} from '../../services/calculation/inlineValues';
import type {CalculationSummary} from '../../services/calculation/summary';
import type {IndexedState} from '../../services/storage/indexed/indexedCollection';
import {counted, listedFirst} from '../../services/text/words';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

const MOST_NAMED = 5;

type Props = {id: string; name: string; remove: () => Promise<void>; onClose: () => void};
type Step = Pick<ComponentProps<typeof Dialog>, 'title' | 'text' | 'actions' | 'closeLabel'>;

/** Who uses the item, or undefined while some calculations cannot be read. */
function knownUsers(
  {summaries, locked, setAside}: IndexedState<CalculationSummary>,
  id: string,
): CalculationSummary[] | undefined {
  return locked || setAside.length > 0 ? undefined : usersOf(summaries, id);
}

/** A library item is deleted only when it is known that no calculation refers to it. */
export function DeleteDialog({id, name, remove, onClose}: Props): ReactElement {
  const {calculations} = useServices().database;
  const state = useStore(calculations.state);
  const users = knownUsers(state, id);
  const canDuplicate = awaitingDuplicate(state.summaries, id).length > 0;
  const [keeping, setKeeping] = useState(false);
  const {busy, failure, run} = useAction();

  const duplicate = (): void =>
    run('Not all were duplicated.', () => duplicateInline(calculations, id));
  const keep = (): void => run('Not all were changed.', () => keepValues(calculations, id));
  const removeIfUnused = (): void =>
    run('Not deleted.', async () => {
      // Another browser tab may have started to use the item.
      await calculations.load();
      if (knownUsers(calculations.state.getState(), id)?.length !== 0) return;
      await remove();
      onClose();
    });

  function currentStep(): Step {
    if (!users) {
      return {
        title: `“${name}” may be in use`,
        text: 'It cannot be deleted while saved calculations that may use it cannot be read. Deal with the notice on the Calculate tab first.',
        actions: [],
        closeLabel: 'Close',
      };
    }
    if (users.length === 0) {
      return {
        title: `Delete “${name}”?`,
        text: `${keeping ? 'The calculations now hold its values themselves. ' : ''}It cannot be restored.`,
        actions: [{kind: 'danger', label: 'Delete', onPress: removeIfUnused}],
      };
    }
    if (keeping) {
      return {
        title: `Keep the values in ${counted(users.length, 'calculation')}?`,
        text: `Names, readings and results stay as they are. The link to “${name}” in the library is removed for good, and you can then delete it.`,
        actions: [{kind: 'primary', label: 'Keep the values', onPress: keep}],
      };
    }
    const names = listedFirst(
      users.map(user => `“${user.name}”`),
      MOST_NAMED,
    );
    return {
      title: `“${name}” is in use`,
      text: `It cannot be deleted, because it is used by ${names}.${canDuplicate ? '' : ' Each has a duplicate with the values inline.'}`,
      actions: [
        {label: 'Duplicate with values inline', disabled: !canDuplicate, onPress: duplicate},
        {label: 'Keep the values in these calculations', onPress: () => setKeeping(true)},
      ],
    };
  }

  const {actions, ...words} = currentStep();
  return (
    <Dialog
      {...words}
      failure={failure}
      onClose={onClose}
      actions={actions.map(action => ({...action, disabled: busy || action.disabled}))}
    />
  );
}
