import {z} from 'zod';
import {sum} from '../sampling';
import {withoutNoise} from '../text/numbers';

/** A value on its limit passes. */
export const RUN_LIMITS = {mostLeakPct: 2, leastPointMinutes: 3, leastTotalMinutes: 30} as const;

const outcome = z.enum(['pass', 'fail', 'not-checked']);
const number = z.number().optional();

/** A check holds the numbers that it was judged on, as far as they are known. */
export const runCheckSchema = z.discriminatedUnion('id', [
  z.object({
    id: z.enum(['leak-before', 'leak-after']),
    outcome,
    leakLmin: number,
    meanFlowLmin: number,
    leakPct: number,
  }),
  z.object({id: z.literal('equal-time'), outcome, shortestMinutes: number, longestMinutes: number}),
  z.object({id: z.literal('point-time'), outcome, shortestMinutes: number}),
  z.object({id: z.literal('total-time'), outcome, totalMinutes: number}),
]);
export type RunCheck = z.infer<typeof runCheckSchema>;
export type CheckOutcome = RunCheck['outcome'];

export type Timing = {
  /** Of each point that was sampled. */
  minutes: readonly number[];
  /** How far apart two times can be recorded although they were equal. */
  resolutionS?: number;
};

export type Leaks = {
  leakBeforeLmin?: number;
  leakAfterLmin?: number;
  /** The litres that the meter showed, over the minutes that its readings cover. */
  meanFlowLmin?: number;
};

const outcomeOf = (passes: boolean): CheckOutcome => (passes ? 'pass' : 'fail');

function leakCheck(
  id: 'leak-before' | 'leak-after',
  leakLmin: number | undefined,
  meanFlowLmin: number | undefined,
): RunCheck {
  if (leakLmin === undefined || meanFlowLmin === undefined || !(meanFlowLmin > 0))
    return {id, outcome: 'not-checked', leakLmin};
  const leakPct = withoutNoise((100 * leakLmin) / meanFlowLmin);
  const passes = leakPct <= RUN_LIMITS.mostLeakPct;
  return {id, outcome: outcomeOf(passes), leakLmin, meanFlowLmin, leakPct};
}

export function timeChecks({minutes, resolutionS = 0}: Timing): RunCheck[] {
  if (minutes.length === 0)
    return (['equal-time', 'point-time', 'total-time'] as const).map(id => ({
      id,
      outcome: 'not-checked',
    }));
  const shortestMinutes = withoutNoise(minutes.reduce((a, b) => Math.min(a, b)));
  const longestMinutes = withoutNoise(minutes.reduce((a, b) => Math.max(a, b)));
  const totalMinutes = withoutNoise(sum(minutes));
  const apartS = Math.round((longestMinutes - shortestMinutes) * 60_000) / 1000;
  return [
    {id: 'equal-time', outcome: outcomeOf(apartS <= resolutionS), shortestMinutes, longestMinutes},
    {
      id: 'point-time',
      outcome: outcomeOf(shortestMinutes >= RUN_LIMITS.leastPointMinutes),
      shortestMinutes,
    },
    {
      id: 'total-time',
      outcome: outcomeOf(totalMinutes >= RUN_LIMITS.leastTotalMinutes),
      totalMinutes,
    },
  ];
}

/** These stand beside the isokinetic verdict and never change it. */
export function runChecks(run: Timing & Leaks): RunCheck[] {
  return [
    leakCheck('leak-before', run.leakBeforeLmin, run.meanFlowLmin),
    leakCheck('leak-after', run.leakAfterLmin, run.meanFlowLmin),
    ...timeChecks(run),
  ];
}

export function countFailed(checks: readonly RunCheck[]): number {
  return checks.filter(check => check.outcome === 'fail').length;
}
