import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {toCsv, toText, type CsvForm, type Part} from '../../services/export/document';
import {fileName} from '../../services/export/fileName';
import {useServices} from './services';
import {useAction} from './useAction';

export function ShareDialog({
  kind,
  name,
  parts,
  onClose,
}: {
  kind: string;
  name: string;
  parts: Part[];
  onClose: () => void;
}): ReactElement {
  const {sharing} = useServices().device;
  const {failure, run} = useAction();
  const share = (job: () => Promise<void>) => () => run('Not shared.', () => job().then(onClose));
  const csv = (form: CsvForm): (() => void) =>
    share(() =>
      sharing.shareFile({
        name: fileName(kind, name, 'csv'),
        mimeType: 'text/csv',
        text: toCsv(parts, form),
      }),
    );
  const actions = [
    {
      label: 'Plain text',
      onPress: share(() => sharing.shareText(toText(parts), fileName(kind, name, 'txt'))),
    },
    {label: 'CSV, decimal point', onPress: csv('comma')},
    {label: 'CSV, decimal comma', onPress: csv('semicolon')},
  ];
  return <Dialog title="Share as" failure={failure} actions={actions} onClose={onClose} />;
}
