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
  calculations: readonly Pick<CalculationSummary, 'createdAt' | 'revision'>[];
  runs: readonly {createdAt: string; updatedAt: string}[];
  reports: readonly {createdAt: string; copy?: unknown}[];
};

const limitAt = (nowMs: number): string => new Date(nowMs - REMINDER_DAYS * DAY_MS).toISOString();

/**
 * Whether it is worth reading the list of runs, which a launch leaves unread. Without any backup it is
 * not, since a run's calculation is older than the run.
 */
export function mayRunsBeOverdue(last: LastBackup | undefined, nowMs: number): boolean {
  return last?.completeAt !== undefined && last.completeAt < limitAt(nowMs);
}

/** Whether work older than 30 days came after the last complete backup. It reads no record. */
export function isBackupOverdue(work: Work, last: LastBackup | undefined, nowMs: number): boolean {
  const since = last?.completeAt ?? '';
  const limit = limitAt(nowMs);
  const isOverdue = (time: string): boolean => time > since && time < limit;
  return (
    since < limit &&
    (work.calculations.some(
      summary => isOverdue(summary.createdAt) || isOverdue(changedAtOf(summary)),
    ) ||
      work.runs.some(({createdAt, updatedAt}) => isOverdue(createdAt) || isOverdue(updatedAt)) ||
      work.reports.some(({createdAt, copy}) => copy !== undefined && isOverdue(createdAt)))
  );
}
