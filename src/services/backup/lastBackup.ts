import {z} from 'zod';
import {changedAtOf, type CalculationSummary} from '../calculation/summary';
import type {Collection} from '../storage/collection';

export const REMINDER_DAYS = 30;
const DAY_MS = 86_400_000;

export const lastBackupSchema = z.object({
  id: z.literal('last'),
  /** When it was begun. Work from after that may not be in it. */
  at: z.iso.datetime(),
  /** The same for the last backup that left nothing out. */
  completeAt: z.iso.datetime().optional(),
});
export type LastBackup = z.infer<typeof lastBackupSchema>;

export function noteBackup(
  backups: Collection<LastBackup>,
  at: string,
  isComplete: boolean,
): Promise<void> {
  return backups.update(([old]) => [
    {id: 'last', at, completeAt: isComplete ? at : old?.completeAt},
  ]);
}

type Work = {
  calculations: readonly Pick<CalculationSummary, 'revision'>[];
  runs: readonly {createdAt: string}[];
  reports: readonly {createdAt: string; copy?: unknown}[];
};

/** Whether work older than 30 days came after the last complete backup. It reads no record. */
export function isBackupOverdue(work: Work, last: LastBackup | undefined, nowMs: number): boolean {
  const since = last?.completeAt ?? '';
  const limit = new Date(nowMs - REMINDER_DAYS * DAY_MS).toISOString();
  const isOverdue = (time: string): boolean => time > since && time < limit;
  return (
    since < limit &&
    (work.calculations.some(summary => isOverdue(changedAtOf(summary))) ||
      work.runs.some(({createdAt}) => isOverdue(createdAt)) ||
      work.reports.some(({createdAt, copy}) => copy !== undefined && isOverdue(createdAt)))
  );
}
