import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {toCsv, toText, type CsvForm, type Document} from '../../services/export/document';
import {fileName, type FileSubject} from '../../services/export/fileName';
import {useServices} from './services';
import {useAction} from './useAction';

type Props = FileSubject & {document: Document; onClose: () => void};

export function ShareDialog({document, onClose, ...subject}: Props): ReactElement {
  const {sharing} = useServices().device;
  const {failure, run} = useAction();
  const share = (job: () => Promise<void>) => () =>
    run('Not shared.', async () => {
      await job();
      onClose();
    });
  const csv = (form: CsvForm, variant: string): (() => void) =>
    share(() =>
      sharing.shareFile({
        name: fileName(subject, 'csv', variant),
        mimeType: 'text/csv',
        text: toCsv(document, form),
      }),
    );
  const actions = [
    {
      label: 'Plain text',
      onPress: share(() => sharing.shareText(toText(document), fileName(subject, 'txt'))),
    },
    {label: 'CSV, decimal point', onPress: csv('comma', 'decimal-point')},
    {label: 'CSV, decimal comma', onPress: csv('semicolon', 'decimal-comma')},
  ];
  return <Dialog title="Share as" failure={failure} actions={actions} onClose={onClose} />;
}
