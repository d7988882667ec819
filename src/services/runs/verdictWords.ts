import {ISOKINETIC_PCT, ratioDecimals} from '../sampling';
import {figure} from '../text/numbers';
import {counted, numbered} from '../text/words';
import type {Gap, Judgement, Verdict} from './verdict';

export const VERDICT_WORDS: Record<Verdict, string> = {
  pass: 'Pass',
  'pass-whole-run': 'Pass, whole run only',
  incomplete: 'Incomplete',
  fail: 'Fail',
};

const RANGE = `${ISOKINETIC_PCT.least} to ${ISOKINETIC_PCT.most} %`;

export function describeRatio(ratioPct: number): string {
  return `${figure(ratioPct, ratioDecimals(ratioPct))} %`;
}

export function describeGap(gap: Gap): string {
  switch (gap.id) {
    case 'no-points':
      return 'No point was sampled.';
    case 'alarm':
      return 'An alarm ended the run.';
    case 'ends-before-start':
      return 'The run’s end time is before its start time.';
    case 'no-whole-ratio':
      return 'There is no whole-run ratio.';
    case 'no-last-reading':
      return 'The last meter reading is missing.';
    case 'no-delta-p':
      return `No Δp at ${numbered('point', gap.points)}.`;
    case 'planned-points':
      return `The run has ${gap.done} of ${counted(gap.planned, 'planned point')}.`;
    case 'no-ratio':
      return `No ratio at ${numbered('point', gap.points)}: a velocity is missing, or the duct’s is not above zero.`;
    case 'no-duration':
      return `No sampling time at ${numbered('point', gap.points)}.`;
    case 'no-flow':
      return `The flow is not above zero at ${numbered('point', gap.points)}.`;
    case 'repeated':
      return `Listed more than once: ${numbered('point', gap.points)}.`;
    case 'skipped-after':
      return `The numbering has a gap after ${numbered('point', gap.points)}.`;
  }
}

const WHEN_NOTHING_IS_WRONG: Partial<Record<Verdict, string>> = {
  pass: `Every point is within ${RANGE}.`,
  'pass-whole-run': `The whole run is within ${RANGE}. Not every point has a ratio of its own.`,
  incomplete: 'The run is not finished.',
};

/** Why the run has its verdict. */
export function describeJudgement({verdict, outside, wholeOutside, gaps}: Judgement): string {
  const faults = [
    outside.length > 0 && `Outside ${RANGE}: ${numbered('point', outside)}.`,
    wholeOutside && `The whole-run ratio is outside ${RANGE}.`,
    ...gaps.map(describeGap),
  ];
  return faults.filter(Boolean).join(' ') || (WHEN_NOTHING_IS_WRONG[verdict] ?? '');
}
