import type {RunSummary} from '../runs/summary';
import type {Report} from './report';

export type Listed = Report | RunSummary;

export function isTypedRun(listed: Listed): listed is RunSummary {
  return 'calculationId' in listed;
}

/** Downloaded reports and typed runs in one list, the latest start first. */
export function reportsAndRuns(reports: readonly Report[], runs: readonly RunSummary[]): Listed[] {
  // Times in UTC sort as text, which spares parsing a date for each of many thousand runs.
  const timed = [
    ...reports.map(item => ({item, time: new Date(item.startedAt).toISOString()})),
    ...runs.map(item => ({item, time: item.createdAt})),
  ];
  return timed
    .sort((a, b) => (a.time < b.time ? 1 : a.time > b.time ? -1 : 0))
    .map(({item}) => item);
}
