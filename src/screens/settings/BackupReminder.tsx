import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Row} from '../../components/base/Row';
import {isBackupOverdue, mayRunsBeOverdue, REMINDER_DAYS} from '../../services/backup/lastBackup';
import {useServices} from '../shared/services';
import {useRecord, useRecords} from '../shared/useRecord';

export function BackupReminder({onOpen}: {onOpen: () => void}): ReactElement | null {
  const {database} = useServices();
  const calculations = useStore(database.calculations.state, state => state.summaries);
  const runs = useStore(database.runs.state, state => state.summaries);
  const reports = useRecords(database.reports);
  const last = useRecord(database.backups, 'last');
  const [nowMs] = useState(Date.now);
  const isOverdue = isBackupOverdue({calculations, runs, reports}, last, nowMs);
  const needsRuns = !isOverdue && mayRunsBeOverdue(last, nowMs);
  useEffect(() => {
    if (needsRuns) database.runs.load();
  }, [database, needsRuns]);
  if (!isOverdue) return null;
  return (
    <Row
      title="No recent backup"
      detail={`Some work older than ${REMINDER_DAYS} days has no backup.`}
      onPress={onOpen}
    />
  );
}
