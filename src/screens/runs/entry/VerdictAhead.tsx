import type {ReactElement} from 'react';
import {Notice} from '../../../components/base/Notice';
import {judgementOf, type RunReading} from '../../../services/runs/readRun';
import type {Verdict} from '../../../services/runs/verdict';
import {describeJudgement, describeRatio, VERDICT_WORDS} from '../../../services/runs/verdictWords';

const TONES = {
  pass: 'pass',
  'pass-whole-run': 'pass',
  incomplete: 'caution',
  fail: 'fail',
} as const satisfies Record<Verdict, string>;

/** The verdict that the entries give as they stand. */
export function VerdictAhead({reading}: {reading: RunReading}): ReactElement | undefined {
  if (!reading.figures || reading.problems.size > 0) return undefined;
  const judgement = judgementOf(reading.figures);
  const {verdict, wholePct} = judgement;
  const whole = wholePct === undefined ? '' : ` Whole-run ratio ${describeRatio(wholePct)}.`;
  return (
    <Notice
      tone={TONES[verdict]}
      title={`As it stands: ${VERDICT_WORDS[verdict]}`}
      text={describeJudgement(judgement) + whole}
    />
  );
}
