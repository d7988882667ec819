import {useState, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {Field} from '../../components/form/Field';
import {DETAIL_LABELS} from '../../services/calculation/details';
import {FormReader, type FormResult} from '../../services/input/form';
import {remember} from '../../services/settings/preferences';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';
import {useRecord} from '../shared/useRecord';

function readOperator(text: string): FormResult<string> {
  const reader = new FormReader();
  return reader.result(reader.optionalText('operator', DETAIL_LABELS.operator, text));
}

/** The name is stored as it is typed. */
export function OperatorPanel(): ReactElement {
  const {preferences} = useServices().database;
  const stored = useRecord(preferences, 'preferences')?.operator;
  const [typed, setTyped] = useState<string>();
  const {failure, run} = useAction();
  const text = typed ?? stored ?? '';
  const problem = readOperator(text).problems.get('operator');
  const store = (name: string): void => {
    setTyped(name);
    const {value: operator, problems} = readOperator(name);
    if (problems.size === 0) run('Not saved.', () => remember(preferences, {operator}));
  };
  const isSaved = typed !== undefined && text.trim() === (stored ?? '');
  return (
    <Panel title="Who uses this phone">
      <Field
        field="operator"
        label={DETAIL_LABELS.operator}
        hint="New calculations start with this name, and the history records it at each Save."
        autoCapitalize="words"
        value={text}
        problem={problem}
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
    </Panel>
  );
}
