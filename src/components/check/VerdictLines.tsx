import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {verdictLines, type Outcome, type Standing} from '../../services/en15259';
import {Text} from '../base/Text';
import {colours, RADIUS, space} from '../theme';
import {OutcomeLine, useOutcomeIndent} from './OutcomeLine';

type LineProps = {title: string; outcome: Outcome; text: string};

function VerdictLine({title, outcome, text}: LineProps): ReactElement {
  const paddingLeft = useOutcomeIndent();
  return (
    <View testID={`verdict-${title.toLowerCase()}`}>
      <OutcomeLine title={title} outcome={outcome} />
      <Text face="small" style={{paddingLeft}}>
        {text}
      </Text>
    </View>
  );
}

/** The location and the flow, judged apart. */
export function VerdictLines({standing}: {standing: Standing}): ReactElement {
  return (
    <View style={styles.lines}>
      {verdictLines(standing).map(line => (
        <VerdictLine key={line.title} {...line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {padding: space.m, gap: space.s, borderRadius: RADIUS, backgroundColor: colours.page},
});
