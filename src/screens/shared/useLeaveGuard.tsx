import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {useServices} from './services';

/** Asks before a screen with changes is left. Gives the dialog to render. The editor `offersDraft`, which Home then lists. */
export function useLeaveGuard(
  changed: boolean,
  {offersDraft = false} = {},
): ReactElement | undefined {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(changed, ({data}) => setLeaving(data.action));
  const {editorKeeper} = useServices();
  if (!leaving) return undefined;
  const leave = (): void => navigation.dispatch(leaving);
  const keepDraft = (): void => {
    editorKeeper.leave();
    leave();
  };
  return (
    <Dialog
      title="Leave without saving?"
      text={
        offersDraft
          ? 'Your changes will be lost, unless you keep them as a draft.'
          : 'Your changes will be lost.'
      }
      closeLabel="Keep editing"
      onClose={() => setLeaving(undefined)}
      actions={[
        ...(offersDraft ? [{label: 'Keep as a draft', onPress: keepDraft}] : []),
        {kind: 'danger', label: 'Leave', onPress: leave},
      ]}
    />
  );
}
