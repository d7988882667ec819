import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure} from '../../components/base/Notice';
import {useLargeText} from '../../components/theme';
import {useServices} from '../shared/services';
import {useShareDraft} from '../shared/useShareDraft';
import type {Saved} from '../../services/calculation/store';
import type {Saving} from './useSave';

type Props = Pick<Saving, 'failure' | 'conflict'>;

function describeConflict({name, besideName, wasDeleted}: Saved): {title: string; text: string} {
  return wasDeleted
    ? {
        title: 'Saved as a new calculation',
        text: `The one that you opened has since been deleted, with its history and runs. Yours is saved as “${name}”.`,
      }
    : {
        title: 'Both versions are kept',
        text: `“${besideName}” was changed after you opened it, and stays as it is. Yours is saved as “${name}”.`,
      };
}

/** Goes beside Save: why the draft or the calculation is not stored, or that it was saved as a new one. */
export function SaveNotices({failure, conflict}: Props): ReactElement | null {
  const {editorKeeper} = useServices();
  const draftFailure = useStore(editorKeeper.state, state => state.failure);
  const hasLargeText = useLargeText();
  const sharing = useShareDraft();
  if (conflict) {
    return (
      <Dialog
        {...describeConflict(conflict)}
        actions={[]}
        closeLabel="OK"
        onClose={conflict.acknowledge}
      />
    );
  }
  if (draftFailure === undefined && failure === undefined) return null;
  const unstored = 'This form could not be stored.';
  const causes = failure ? [failure, draftFailure && unstored] : [unstored, draftFailure];
  // Large text would leave no room for the form.
  const advice = !hasLargeText && 'Back lets you keep it as a draft.';
  const text = sharing.failure ?? [...causes, advice].filter(Boolean).join(' ');
  const share = (): void => editorKeeper.open && sharing.share(editorKeeper.open.draft);
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <Failure text={text} />
      </View>
      <Button kind="quiet" icon="share" iconOnly label="Share the draft" onPress={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  message: {flex: 1},
});
