import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure, Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {describeInstrument} from '../../services/instruments/instrument';
import type {Identity} from '../../services/instruments/messages';
import type {UnlistedFile} from '../../services/reports/archive';
import {titleOf} from '../../services/reports/report';
import {dateTime} from '../../services/text/dates';
import {counted} from '../../services/text/words';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';
import {useLoaded} from '../shared/useLoaded';
import {useRecords} from '../shared/useRecord';

type Props = {unlisted: UnlistedFile; onDeleted: () => void};

function UnlistedNotice({unlisted: {file, heading, instrument}, onDeleted}: Props): ReactElement {
  const {archive, database, device} = useServices();
  const paired = useRecords(database.instruments);
  const {busy, failure, run} = useAction();
  const [asking, setAsking] = useState<'instrument' | 'delete'>();
  const close = (): void => setAsking(undefined);
  const restore = (from: Identity): void => {
    close();
    run('Not restored.', () => archive.restore(file, from));
  };
  const share = async (): Promise<void> =>
    device.sharing.shareFile({
      name: `report-${file}.json`,
      mimeType: 'application/json',
      text: await device.files.read(file),
    });
  return (
    <Notice
      tone="caution"
      title={heading ? titleOf(heading) : 'A file that cannot be opened'}
      text={
        heading ? dateTime(heading.startedAt) : 'It is damaged, or from a newer version of the app.'
      }
    >
      <ButtonRow>
        {heading && (
          <Button
            grow
            label="Restore"
            disabled={busy}
            onPress={() => (instrument ? restore(instrument) : setAsking('instrument'))}
          />
        )}
        <Button
          kind="quiet"
          icon="share"
          iconOnly
          label="Share the file"
          onPress={() => run('Not shared.', share)}
        />
        <Button
          kind="quiet"
          icon="delete"
          iconOnly
          label="Delete the file"
          onPress={() => setAsking('delete')}
        />
      </ButtonRow>
      <Failure text={failure} />
      {asking === 'instrument' && (
        <Dialog
          title="Which instrument is it from?"
          text="The file does not say. If its instrument is not offered here, add that under Instruments first."
          actions={paired.map(each => ({
            label: `${describeInstrument(each)}${each.simulated ? ' (simulated)' : ''}`,
            onPress: () => restore(each),
          }))}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          title="Delete this file?"
          text="It cannot be restored."
          label="Delete"
          lead="Not deleted."
          onConfirm={() => archive.removeUnlisted(file).then(onDeleted)}
          onClose={close}
        />
      )}
    </Notice>
  );
}

const MOST_SHOWN = 3;

/** Offers back the report files that the list has lost. */
export function UnlistedFiles(): ReactElement | null {
  const {archive} = useServices();
  const reports = useRecords(archive.reports);
  const {value: unlisted = [], reload} = useLoaded(archive.findUnlisted, reports);
  const {busy, failure, run} = useAction();
  if (unlisted.length === 0) return null;
  const known = unlisted.flatMap(({file, instrument}) => (instrument ? {file, instrument} : []));
  const restoreKnown = async (): Promise<void> => {
    for (const {file, instrument} of known) await archive.restore(file, instrument);
  };
  return (
    <Panel title={`Found ${counted(unlisted.length, 'report file')} missing from the list`}>
      {known.length > 1 && (
        <Button
          label={`Restore ${counted(known.length, 'report')}`}
          disabled={busy}
          onPress={() => run('Not all were restored.', restoreKnown)}
        />
      )}
      <Failure text={failure} />
      {unlisted.slice(0, MOST_SHOWN).map(each => (
        <UnlistedNotice key={each.file} unlisted={each} onDeleted={reload} />
      ))}
    </Panel>
  );
}
