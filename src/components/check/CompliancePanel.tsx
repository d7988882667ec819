import type {ReactElement, ReactNode} from 'react';
import {
  isCorrectable,
  isFailure,
  portAdvice,
  RULES,
  SCOPE_NOTE,
  type Finding,
  type Verdict,
} from '../../services/en15259';
import type {Grid, Section} from '../../services/sampling';
import {Disclosure} from '../base/Disclosure';
import {Text} from '../base/Text';
import {FindingRow} from './FindingRow';
import {LengthAdvice, type AdviceActions} from './LengthAdvice';
import {VerdictLines} from './VerdictLines';

type Props = AdviceActions & {
  section: Section;
  grid: Grid;
  verdict: Verdict;
  onTakeOffer?: () => void;
  /** The rules that pass become one line, which opens on a tap. */
  foldsPassed?: boolean;
  /** Corrections and the statement, between the failures and the other rules. */
  children?: ReactNode;
};

const isLength = ({rule}: Finding): boolean => RULES[rule].group === 'length';

/** Every rule's outcome, failures first, with what can be done about them. */
export function CompliancePanel({
  section,
  grid,
  verdict,
  onAnswer,
  onTakeDenser,
  onTakeOffer,
  foldsPassed,
  children,
}: Props): ReactElement {
  const advice = portAdvice(section, grid, verdict);
  const failures = verdict.findings.filter(isFailure);
  const rows = (findings: Finding[]): ReactElement[] =>
    findings.map(finding => <FindingRow key={finding.rule} {...{finding, section, onTakeOffer}} />);
  const passed = rows(verdict.findings.filter(({outcome}) => outcome === 'pass'));
  const passedLabel = passed.length === 1 ? '1 rule passes' : `${passed.length} rules pass`;
  return (
    <>
      <VerdictLines standing={verdict} />
      {rows(failures.filter(isLength))}
      {advice && <LengthAdvice {...{section, advice, onAnswer, onTakeDenser}} />}
      {rows(failures.filter(finding => !isLength(finding) && !isCorrectable(finding)))}
      {rows(failures.filter(isCorrectable))}
      {children}
      {foldsPassed && passed.length > 0 ? (
        <Disclosure label={passedLabel}>{passed}</Disclosure>
      ) : (
        passed
      )}
      {rows(verdict.findings.filter(({outcome}) => outcome === 'not-checked'))}
      <Text face="small" tone="muted">
        {SCOPE_NOTE}
      </Text>
    </>
  );
}
