import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure} from '../../components/base/Notice';
import {useLargeText} from '../../components/theme';
import {useServices} from '../shared/services';
import {useShareDraft} from '../shared/useShareDraft';
import type {Saving} from './useSave';

type Props = Pick<Saving, 'failure' | 'keptBoth'>;

/** Goes beside Save: why the draft or the calculation is not stored, or that two versions now are. */
export function SaveNotices({failure, keptBoth}: Props): ReactElement | null {
  const {editorKeeper} = useServices();
  const draftFailure = useStore(editorKeeper.state, state => state.failure);
  const hasLargeText = useLargeText();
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
