import type {ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {Text} from '../../components/base/Text';
import {shareJobFile} from '../../services/backup/backUp';
import type {Calculation} from '../../services/calculation/calculation';
import {toCsv, toText, type CsvForm, type Document} from '../../services/export/document';
import {fileName, type FileSubject} from '../../services/export/fileName';
import {useServices} from './services';
import {useAction} from './useAction';
import {useIsMounted} from './useIsMounted';
import {usePdf} from './usePdf';

type Props = FileSubject & {
  loadDocument: () => Promise<Document>;
  job?: Calculation;
  onClose: () => void;
};

export function ShareDialog({loadDocument, job, onClose, ...subject}: Props): ReactElement {
  const {device, database} = useServices();
  const {sharing, transfer} = device;
  const {busy, failure, run} = useAction();
  const isMounted = useIsMounted();
  const pdf = usePdf(loadDocument, fileName(subject, 'pdf'));
  const share = (send: () => Promise<void>) => () =>
    run('Not shared.', async () => {
      await send();
      // After Cancel, `onClose` would close a dialog that was opened since.
      if (isMounted()) onClose();
    });
  const csv = (form: CsvForm, variant: string): (() => void) =>
    share(async () =>
      sharing.shareFile({
        name: fileName(subject, 'csv', variant),
        mimeType: 'text/csv',
        text: toCsv(await loadDocument(), form),
      }),
    );
  const actions = [
    {label: 'PDF', kind: 'primary' as const, onPress: share(pdf.share)},
    {
      label: 'Plain text',
      onPress: share(async () =>
        sharing.shareText(toText(await loadDocument()), fileName(subject, 'txt')),
      ),
    },
    {label: 'CSV, decimal point', onPress: csv('comma', 'decimal-point')},
    {label: 'CSV, decimal comma', onPress: csv('semicolon', 'decimal-comma')},
    ...(job
      ? [{label: 'Job file', onPress: share(() => shareJobFile(database, transfer, job))}]
      : []),
  ];
  return (
    <Dialog
      title="Share as"
      failure={failure}
      actions={actions.map(action => ({...action, disabled: busy}))}
      onClose={onClose}
    >
      {pdf.isWriting && (
        <Text role="status" aria-live="polite">
          Making the PDF…
        </Text>
      )}
    </Dialog>
  );
}
