import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';

/** Asks before a screen with changes is left. Gives the dialog to render. */
export function useLeaveGuard(changed: boolean): ReactElement | undefined {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(changed, ({data}) => setLeaving(data.action));
  return (
    leaving && (
      <Dialog
        title="Leave without saving?"
        text="Your changes will be lost."
        closeLabel="Keep editing"
        onClose={() => setLeaving(undefined)}
        actions={[{kind: 'danger', label: 'Leave', onPress: () => navigation.dispatch(leaving)}]}
      />
    )
  );
}
