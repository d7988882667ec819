import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  describeFinding,
  outcomeWord,
  RULES,
  wordsOf,
  type Explanation,
  type Finding,
} from '../../services/en15259';
import {describeGrid, type Section} from '../../services/sampling';
import {Button} from '../base/Button';
import {Disclosure} from '../base/Disclosure';
import {Text} from '../base/Text';
import {OutcomeLine, useOutcomeIndent} from './OutcomeLine';

function Paragraph({lead, text}: {lead: string; text: string}): ReactElement {
  return (
    <Text face="small">
      <Text face="smallStrong">{lead}. </Text>
      {text}
    </Text>
  );
}

function Reasons({matters, whyUncorrectable}: Explanation): ReactElement {
  return (
    <Disclosure label="Why this matters">
      <Text face="small">{matters}</Text>
      <Paragraph lead="Why the points cannot mend it" text={whyUncorrectable} />
    </Disclosure>
  );
}

type Props = {finding: Finding; section: Section; onTakeOffer?: () => void};

/** One rule's outcome. A failure that stands leads with its shortfall and what to do. */
export function FindingRow({finding, section, onTakeOffer}: Props): ReactElement {
  const paddingLeft = useOutcomeIndent();
  const {rule, outcome, offer} = finding;
  const {note, explanation} = wordsOf(finding, section);
  return (
    <View testID={`finding-${rule}`} style={styles.finding}>
      <OutcomeLine title={RULES[rule].title} outcome={outcome} word={outcomeWord(finding)} />
      <View style={[styles.body, {paddingLeft}]}>
        {explanation && (
          <Text face="strong" tone="fail">
            {explanation.shortfall}
          </Text>
        )}
        <Text face="small" tone={outcome === 'fail' ? 'text' : 'muted'}>
          {describeFinding(finding, section)}
        </Text>
        {note ? (
          <Text face="small" tone="caution">
            {note}
          </Text>
        ) : null}
        {explanation?.remedy ? <Paragraph lead="What to do" text={explanation.remedy} /> : null}
        {offer && onTakeOffer && (
          <Button label={`Use ${describeGrid(section.shape, offer)}`} onPress={onTakeOffer} />
        )}
        {explanation && <Reasons {...explanation} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finding: {gap: 2},
  body: {gap: 6},
});
