import {originIn, sourceOf, type PlanOrigin} from '../../services/instruments/planOrigin';
import {useServices} from './services';
import {useStoredRecord} from './useStoredRecord';

/** The calculation that an instrument's plan came from. Undefined without a plan, and while it is read. */
export function usePlanOrigin(planId: string | undefined): PlanOrigin | undefined {
  const source = planId === undefined ? undefined : sourceOf(planId);
  const reading = useStoredRecord(useServices().database.calculations, source?.calculationId);
  if (planId === undefined) return undefined;
  if (!source) return {state: 'unknown'};
  if (reading.kind === 'loading') return undefined;
  if (reading.kind === 'whole') return originIn(reading.record, source);
  const state = reading.kind === 'absent' ? 'absent' : 'unreadable';
  return {state, calculationId: source.calculationId};
}
