import {useStore} from 'zustand';
import {runsOf, type RunSummary} from '../../services/runs/summary';
import {useServices} from './services';

/** A calculation's runs, in the order of their numbers. */
export function useRunsOf(calculationId: string): RunSummary[] {
  const summaries = useStore(useServices().database.runs.state, state => state.summaries);
  return runsOf(summaries, calculationId);
}
