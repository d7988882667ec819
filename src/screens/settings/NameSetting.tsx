import {useState, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {Text} from '../../components/base/Text';
import {Field} from '../../components/form/Field';
import {FormReader, type FormResult} from '../../services/input/form';
import {remember} from '../../services/settings/preferences';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';
import {useRecord} from '../shared/useRecord';

type Props = {field: 'operator' | 'laboratory'; label: string; hint: string};

function readName(field: string, label: string, text: string): FormResult<string> {
  const reader = new FormReader();
  return reader.result(reader.optionalText(field, label, text));
}

/** An optional name among the preferences, stored as it is typed. */
export function NameSetting({field, label, hint}: Props): ReactElement {
  const {preferences} = useServices().database;
  const stored = useRecord(preferences, 'preferences')?.[field];
  const [typed, setTyped] = useState<string>();
  const {failure, run} = useAction();
  const text = typed ?? stored ?? '';
  const problem = readName(field, label, text).problems.get(field);
  const store = (name: string): void => {
    setTyped(name);
    const {value, problems} = readName(field, label, name);
    if (problems.size === 0) run('Not saved.', () => remember(preferences, {[field]: value}));
  };
  const isSaved = typed !== undefined && text.trim() === (stored ?? '');
  return (
    <>
      <Field
        {...{field, label, hint, problem}}
        autoCapitalize="words"
        value={text}
        onChange={store}
      />
      {isSaved && (
        <Text face="smallStrong" tone="pass">
          Saved
        </Text>
      )}
      {failure && (
        <Notice tone="fail" text={failure}>
          <Button icon="retry" label="Try again" onPress={() => store(text)} />
        </Notice>
      )}
    </>
  );
}
