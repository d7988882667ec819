import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {Page, usePageController} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {SaveBar} from '../../components/form/SaveBar';
import type {FormResult, Problems} from '../../services/input/form';
import {useAction} from '../shared/useAction';
import {useLeaveGuard} from '../shared/useLeaveGuard';

type Parts<Form> = {
  form: Form;
  problems: Problems;
  edit: (change: (form: Form) => Form) => void;
  /** The props of the field that holds one of the form's texts. */
  bind: <Key extends string>(
    field: Key,
  ) => {
    field: Key;
    problem: ReturnType<Problems['get']>;
    onChange: (text: string) => void;
  };
};

type Props<Form, Value> = {
  initial: Form;
  read: (form: Form) => FormResult<Value>;
  save: (value: Value) => Promise<{keptBoth: boolean}>;
  children: (parts: Parts<Form>) => ReactNode;
};

/** A library form: validates as it is typed, saves, and goes back. */
export function ItemForm<Form, Value>({
  initial,
  read,
  save,
  children,
}: Props<Form, Value>): ReactElement {
  const navigation = useNavigation();
  const page = usePageController();
  const [form, edit] = useState(initial);
  const [saved, setSaved] = useState(false);
  const [keptBoth, setKeptBoth] = useState(false);
  const {busy, failure, run} = useAction();
  const {value, problems} = read(form);
  const guard = useLeaveGuard(!saved && JSON.stringify(form) !== JSON.stringify(initial));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);
  const bind: Parts<Form>['bind'] = field => ({
    field,
    problem: problems.get(field),
    onChange: text => edit(old => ({...old, [field]: text})),
  });
  const onSave = (): void =>
    run(
      'Not saved.',
      async () =>
        value && save(value).then(result => (result.keptBoth ? setKeptBoth(true) : setSaved(true))),
    );
  return (
    <Page
      controller={page}
      footer={
        <SaveBar
          problem={[...problems.values()][0]}
          failure={failure}
          busy={busy || saved || keptBoth}
          onSave={onSave}
          onShowProblem={field => page.focus(field)}
        />
      }
    >
      <Panel>{children({form, problems, edit, bind})}</Panel>
      {keptBoth && !saved && (
        <Dialog
          title="Both versions are kept"
          text="This item was changed after you opened it, and stays as it is. Yours has been added to the library beside it."
          actions={[]}
          closeLabel="OK"
          onClose={() => setSaved(true)}
        />
      )}
      {guard}
    </Page>
  );
}
