import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCOPE_NOTE, type Finding, type Verdict} from '../../services/en15259';
import {describeGrid, type Section} from '../../services/sampling';
import {Button} from '../base/Button';
import {Heading, Text} from '../base/Text';
import {SideView} from '../diagram/SideView';
import {colours, RADIUS, space} from '../theme';
import {FindingRow} from './FindingRow';
import {OutletQuestion} from './OutletQuestion';

type Props = {
  section: Section;
  verdict: Verdict;
  onShareStatement: (statement: string) => void;
  /** Left out where the calculation cannot be changed. */
  onAnswer?: (endsAtOutlet: boolean) => void;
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
  const {findings, advice, statement} = verdict;
  const row = (finding: Finding): ReactElement => {
    const offer = finding.outcome === 'not-checked' ? undefined : finding.offer;
    return (
      <FindingRow key={finding.rule} finding={finding}>
        {offer && onTakeOffer && (
          <Button label={`Use ${describeGrid(section.shape, offer)}`} onPress={onTakeOffer} />
        )}
      </FindingRow>
    );
  };
  return (
    <>
      {findings.filter(finding => finding.outcome === 'fail').map(row)}
      {advice && (
        <View testID="port-advice" style={styles.block}>
          <Heading face="strong">Where the ports could go</Heading>
          <Text>{advice.where}</Text>
          <SideView section={section} place={advice.place} label={advice.where} />
          {advice.assumption &&
            (onAnswer ? (
              <OutletQuestion reason={advice.assumption} onAnswer={onAnswer} />
            ) : (
              <Text face="smallStrong">{advice.assumption}</Text>
            ))}
          <Text face="small">{advice.flowEvidence}</Text>
        </View>
      )}
      {statement && (
        <View style={styles.block}>
          <Heading face="strong">Deviation statement</Heading>
          <Text face="small" selectable testID="statement">
            {statement}
          </Text>
          <Button
            icon="share"
            label="Share deviation statement"
            onPress={() => onShareStatement(statement)}
          />
        </View>
      )}
      {children}
      {findings.filter(finding => finding.outcome !== 'fail').map(row)}
      <Text face="small" tone="muted">
        {SCOPE_NOTE}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  block: {
    padding: space.m,
    gap: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
  },
});
