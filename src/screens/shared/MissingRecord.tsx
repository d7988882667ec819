import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Failure, Notice} from '../../components/base/Notice';
import {useServices} from './services';
import {useAction} from './useAction';
import type {Reading} from './useStoredRecord';

type Props = {noun: string; reading: Exclude<Reading<unknown>, {kind: 'whole' | 'loading'}>};

/** Says why a record cannot be shown, and offers what can be done about it. */
export function MissingRecord({noun, reading}: Props): ReactElement {
  const {sharing} = useServices().device;
  const {failure, run} = useAction();
  if (reading.kind === 'absent') return <Notice text={`This ${noun} has been deleted.`} />;
  if (reading.kind === 'unreadable') {
    return (
      <Notice tone="fail" text={`This ${noun} could not be read (${reading.failure}).`}>
        <Button label="Retry" onPress={reading.retry} />
      </Notice>
    );
  }
  const file = {name: `${noun}.txt`, mimeType: 'text/plain', text: reading.text};
  const text =
    reading.kind === 'newer'
      ? `This ${noun} is from a newer version of the app. It has been left as it is: update the app to open it.`
      : `This ${noun} is damaged and cannot be opened. Its text has been set aside. No other is affected.`;
  return (
    <Notice tone="fail" text={text}>
      <Button
        label="Share the text"
        onPress={() => run('Not shared.', () => sharing.shareFile(file))}
      />
      <Failure text={failure} />
    </Notice>
  );
}
