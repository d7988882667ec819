import {useState, type ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure} from '../../components/base/Notice';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {colours} from '../../components/theme';
import {messageOf} from '../../services/text/words';
import {useServices} from './services';
import {useShareDraft} from './useShareDraft';

/** Stands in for the whole app after a render error. The draft may be the cause, so it can be given up. */
export function CrashScreen({error, resetErrorBoundary}: FallbackProps): ReactElement {
  const {editorKeeper} = useServices();
  const {failure, share} = useShareDraft();
  const [discarding, setDiscarding] = useState(false);
  const [draft] = useState(() => editorKeeper.open?.draft);
  const discard = (): void => void editorKeeper.forget().then(() => resetErrorBoundary());
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Page>
        <Panel title="This screen could not be shown">
          <Text>
            {draft
              ? 'Your saved data and the calculation that you were editing are kept.'
              : 'Your saved data is kept.'}
          </Text>
          <Failure text={messageOf(error)} />
          <Button
            kind="primary"
            label={draft ? 'Back to the calculation' : 'Back to the start'}
            onPress={() => resetErrorBoundary()}
          />
        </Panel>
        {draft && (
          <Panel title="If it happens again">
            <Text>Share the draft to keep what you typed, then discard it.</Text>
            <Failure text={failure} />
            <Button icon="share" label="Share the draft" onPress={() => share(draft)} />
            <Button kind="danger" label="Discard the draft" onPress={() => setDiscarding(true)} />
          </Panel>
        )}
        {discarding && (
          <Dialog
            title="Discard the draft?"
            text="Your unsaved changes will be lost."
            onClose={() => setDiscarding(false)}
            actions={[{kind: 'danger', label: 'Discard', onPress: discard}]}
          />
        )}
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({screen: {flex: 1, backgroundColor: colours.surface}});
