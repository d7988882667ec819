import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {shareJobFile} from '../../services/backup/backUp';
import type {Calculation} from '../../services/calculation/calculation';
import {toCsv, toText, type CsvForm, type Document} from '../../services/export/document';
import {fileName, type FileSubject} from '../../services/export/fileName';
import {useServices} from './services';
import {useAction} from './useAction';

type Props = FileSubject & {document: Document; job?: Calculation; onClose: () => void};

export function ShareDialog({document, job, onClose, ...subject}: Props): ReactElement {
  const {device, database} = useServices();
  const {sharing, transfer} = device;
  const {failure, run} = useAction();
  const share = (send: () => Promise<void>) => () =>
    run('Not shared.', async () => {
      await send();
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
    ...(job
      ? [{label: 'Job file', onPress: share(() => shareJobFile(database, transfer, job))}]
      : []),
  ];
  return <Dialog title="Share as" failure={failure} actions={actions} onClose={onClose} />;
}
