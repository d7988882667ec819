import {useDeferredValue, type ReactElement, type ReactNode} from 'react';
import {SCOPE_NOTE, type Finding, type Verdict} from '../../services/en15259';
import {describeGrid, type Section} from '../../services/sampling';
import {Text} from '../base/Text';
import {FindingRow} from './FindingRow';
import {Remedies, type RemedyActions} from './Remedies';

type Props = RemedyActions & {
  section: Section;
  verdict: Verdict;
  onTakeOffer?: () => void;
  /** Corrections, between the failures and the other rules. */
  children?: ReactNode;
};

/** Every rule's outcome, failures first, with what can be done about them. */
export function CompliancePanel({
  section,
  verdict,
  onShareStatement,
  onAnswer,
  onTakeOffer,
  children,
}: Props): ReactElement {
  const {findings} = verdict;
  // The drawing and the long texts follow just after the outcomes, so that they never hold those up.
  const {advice, statement} = useDeferredValue(verdict);
  const laterSection = useDeferredValue(section);
  const row = (finding: Finding): ReactElement => {
    const offer = finding.outcome === 'not-checked' ? undefined : finding.offer;
    return (
      <FindingRow
        key={finding.rule}
        finding={finding}
        offer={offer && describeGrid(section.shape, offer)}
        onTakeOffer={onTakeOffer}
      />
    );
  };
  return (
    <>
      {findings.filter(finding => finding.outcome === 'fail').map(row)}
      <Remedies
        section={laterSection}
        advice={advice}
        statement={statement}
        onShareStatement={onShareStatement}
        onAnswer={onAnswer}
      />
      {children}
      {findings.filter(finding => finding.outcome !== 'fail').map(row)}
      <Text face="small" tone="muted">
        {SCOPE_NOTE}
      </Text>
    </>
  );
}
