import {figure, figureApart, withoutNoise} from '../text/numbers';
import {counted} from '../text/words';
import {RUN_LIMITS, type CheckOutcome, type RunCheck} from './checks';

export const CHECK_TITLES: Record<RunCheck['id'], string> = {
  'leak-before': 'Leak before the run',
  'leak-after': 'Leak after the run',
  'equal-time': 'Equal time at each point',
  'point-time': 'Time at a point',
  'total-time': 'Time in all',
};

export const CHECK_OUTCOME_WORDS: Record<CheckOutcome, string> = {
  pass: 'Pass',
  fail: 'Fail',
  'not-checked': 'Not checked',
};

export const CHECKS_NOTE = 'These checks do not change the isokinetic verdict.';

/** "8 min", "7 min 30 s", "45 s". */
export function describeMinutes(minutes: number): string {
  const seconds = Math.round(minutes * 60_000) / 1000;
  const whole = Math.floor(seconds / 60);
  const rest = withoutNoise(seconds - 60 * whole);
  if (rest === 0) return `${figure(whole)} min`;
  return `${whole > 0 ? `${figure(whole)} min ` : ''}${figure(rest)} s`;
}

const NO_POINT = 'No point was sampled.';

export function describeCheck(check: RunCheck): string {
  const {mostLeakPct, leastPointMinutes, leastTotalMinutes} = RUN_LIMITS;
  switch (check.id) {
    case 'leak-before':
    case 'leak-after': {
      const {leakLmin, meanFlowLmin, leakPct} = check;
      if (leakLmin === undefined) return 'No leak rate was entered.';
      const leak = `${figure(Number(leakLmin.toPrecision(4)))} L/min`;
      if (meanFlowLmin === undefined || leakPct === undefined)
        return `${leak}, with no meter flow to compare it with.`;
      return `${leak} is ${figureApart(leakPct, [mostLeakPct], 1)} % of the mean meter flow, ${figure(meanFlowLmin, 2)} L/min. The limit is ${mostLeakPct} %.`;
    }
    case 'equal-time': {
      const {shortestMinutes, longestMinutes} = check;
      if (shortestMinutes === undefined || longestMinutes === undefined) return NO_POINT;
      const [shortest, longest] = [shortestMinutes, longestMinutes].map(describeMinutes);
      if (shortest === longest) return `${shortest} at each.`;
      const allowed = check.outcome === 'pass' ? ', which is equal in whole-second timing' : '';
      return `From ${shortest} to ${longest}${allowed}.`;
    }
    case 'point-time':
      return check.shortestMinutes === undefined
        ? NO_POINT
        : `The shortest is ${describeMinutes(check.shortestMinutes)}. At least ${leastPointMinutes} min are needed.`;
    case 'total-time':
      return check.totalMinutes === undefined
        ? NO_POINT
        : `${describeMinutes(check.totalMinutes)}. At least ${leastTotalMinutes} min are needed.`;
  }
}

export function describeFailedChecks(count: number): string {
  return `${counted(count, 'check')} failed`;
}
