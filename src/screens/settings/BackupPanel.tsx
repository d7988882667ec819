import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import type {LastBackup} from '../../services/backup/lastBackup';
import {dateTime} from '../../services/text/dates';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {useRecord} from '../shared/useRecord';
import {BackupDialog} from './BackupDialog';

function describeLast(last: LastBackup | undefined): string {
  if (!last) return 'Last backup: none yet';
  const made = `Last backup: ${dateTime(last.at)}`;
  if (last.completeAt === last.at) return made;
  const complete = last.completeAt ? ` The last complete one: ${dateTime(last.completeAt)}.` : '';
  return `${made}, incomplete.${complete}`;
}

export function BackupPanel(): ReactElement {
  const {database, importer} = useServices();
  const last = useRecord(database.backups, 'last');
  const [isBackingUp, setBackingUp] = useState(false);
  return (
    <Panel title="Backup and import">
      <Text face="strong" testID="last-backup">
        {describeLast(last)}
      </Text>
      <Text face="small" tone="muted">
        A backup is one file with all your work. Keep it somewhere other than this phone. Import
        takes a backup or a job file, and deletes nothing.
      </Text>
      <ButtonRow>
        <Button grow label="Back up" onPress={() => setBackingUp(true)} />
        <Button grow label="Import" onPress={() => importer.pickFile()} />
      </ButtonRow>
      <StorageNotice of={database.backups} />
      <StorageNotice of={database.imports.changes} />
      {isBackingUp && <BackupDialog onClose={() => setBackingUp(false)} />}
    </Panel>
  );
}
