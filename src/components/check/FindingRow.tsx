import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  describeFinding,
  EXPLANATION_PARTS,
  OUTCOME_WORDS,
  type Finding,
} from '../../services/en15259';
import {Button} from '../base/Button';
import {Icon} from '../base/Icon';
import {steady} from '../base/steady';
import {Text} from '../base/Text';
import {colours, hasLargeText, space} from '../theme';

const LOOKS = {
  pass: {tone: 'pass', icon: 'pass'},
  fail: {tone: 'fail', icon: 'fail'},
  'not-checked': {tone: 'muted', icon: 'notChecked'},
} as const;

const Title = memo(function Title({
  title,
  outcome,
}: Pick<Finding, 'title' | 'outcome'>): ReactElement {
  const {tone, icon} = LOOKS[outcome];
  return (
    <View style={styles.title}>
      <Icon name={icon} colour={colours[tone]} />
      <Text face="strong" style={styles.name}>
        {title}
      </Text>
      <Text face="smallStrong" tone={tone}>
        {OUTCOME_WORDS[outcome]}
      </Text>
    </View>
  );
});

const Paragraph = memo(function Paragraph({
  lead,
  text,
}: {
  lead: string;
  text: string;
}): ReactElement {
  return (
    <Text face="small">
      <Text face="smallStrong">{lead}. </Text>
      {text}
    </Text>
  );
});

/** One rule's outcome, measured against required, and its explanation if it cannot be corrected. */
export const FindingRow = steady(function FindingRow({
  finding,
  offer,
  onTakeOffer,
}: {
  finding: Finding;
  /** A grid that would do better, in words. */
  offer?: string;
  onTakeOffer?: () => void;
}): ReactElement {
  const explanation =
    finding.outcome === 'fail' && !finding.correctable ? finding.explanation : undefined;
  const note = finding.outcome === 'not-checked' ? undefined : finding.note;
  return (
    <View testID={`finding-${finding.rule}`} style={styles.finding}>
      <Title title={finding.title} outcome={finding.outcome} />
      <View style={styles.body}>
        <Text face="small" tone={finding.outcome === 'fail' ? 'text' : 'muted'}>
          {describeFinding(finding)}
        </Text>
        {note ? (
          <Text face="small" tone="caution">
            {note}
          </Text>
        ) : null}
        {explanation && (
          <>
            <Text face="strong" tone="fail">
              {explanation.shortfall}
            </Text>
            {EXPLANATION_PARTS.map(({part, lead}) => (
              <Paragraph key={part} lead={lead} text={explanation[part]} />
            ))}
          </>
        )}
        {offer !== undefined && onTakeOffer && (
          <Button label={`Use ${offer}`} onPress={onTakeOffer} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  finding: {gap: 2},
  title: {
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  name: hasLargeText ? {width: '85%'} : {flex: 1},
  body: {paddingLeft: hasLargeText ? 0 : 30, gap: 6},
});
