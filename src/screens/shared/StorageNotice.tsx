import {useState, type ReactElement} from 'react';
import {useStore, type StoreApi} from 'zustand';
import {Button, ButtonRow} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure, Notice} from '../../components/base/Notice';
import {setAsideSource} from '../../services/backup/source';
import type {Recoverable, Trouble} from '../../services/storage/trouble';
import {useServices} from './services';
import {useAction} from './useAction';

type Props<State> = {of: Recoverable & {state: StoreApi<State>}};

/** Says what went wrong with a collection's stored text, and offers the ways out. */
export function StorageNotice<State extends Trouble>({of}: Props<State>): ReactElement | null {
  const {device, database, importer} = useServices();
  const locked = useStore(of.state, state => state.locked);
  const damaged = useStore(of.state, state => state.setAside.length > 0);
  const [asking, setAsking] = useState(false);
  const {failure, run} = useAction();
  if (locked) {
    const startAfresh = (): void => {
      setAsking(false);
      run('Nothing was changed.', () => of.startAfresh());
    };
    return (
      <Notice
        tone="fail"
        text={`The saved ${of.label} ${locked === 'newer' ? 'are from a newer version of the app' : 'could not be read'}. They have been left as they are.`}
      >
        <ButtonRow>
          <Button label="Retry" onPress={() => of.load()} />
          <Button kind="danger" label="Start afresh" onPress={() => setAsking(true)} />
        </ButtonRow>
        <Failure text={failure} />
        {asking && (
          <Dialog
            title="Start afresh?"
            text={`The saved ${of.label} will no longer open in the app.`}
            actions={[{kind: 'danger', label: 'Replace with an empty list', onPress: startAfresh}]}
            onClose={() => setAsking(false)}
          />
        )}
      </Notice>
    );
  }
  if (!damaged) return null;
  const source = setAsideSource(database, of);
  const share = async (): Promise<void> =>
    device.sharing.shareFile({
      name: 'set-aside.txt',
      mimeType: 'text/plain',
      text: await of.setAsideText(),
    });
  return (
    <Notice
      tone="caution"
      text={`Some saved ${of.label} could not be opened. Their text has been set aside.`}
    >
      <ButtonRow>
        <Button label="Share the text" onPress={() => run('Not shared.', share)} />
        {source && <Button label="Import" onPress={() => importer.read(source)} />}
        <Button
          kind="quiet"
          label="Dismiss"
          onPress={() => run('Not dismissed.', () => of.dismissSetAside())}
        />
      </ButtonRow>
      <Failure text={failure} />
    </Notice>
  );
}
