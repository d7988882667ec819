import {useEffect} from 'react';
import {useStore} from 'zustand';
import {runsOf, type RunSummary} from '../../services/runs/summary';
import {useServices} from './services';

/** Every run. A launch does not read the list, so it is undefined for a moment the first time. */
export function useAllRuns(): readonly RunSummary[] | undefined {
  const {runs} = useServices().database;
  const summaries = useStore(runs.state, state => (state.isPartial ? undefined : state.summaries));
  const isUnread = summaries === undefined;
  useEffect(() => {
    if (isUnread) runs.load();
  }, [runs, isUnread]);
  return summaries;
}

/** A calculation's runs, in the order of their numbers. */
export function useRunsOf(calculationId: string): RunSummary[] {
  return runsOf(useAllRuns() ?? [], calculationId);
}
