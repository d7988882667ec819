import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {verdictLines, type Standing} from '../../services/en15259';
import {Text} from '../base/Text';
import {colours, RADIUS, space} from '../theme';
import {OutcomeLine, useOutcomeIndent} from './OutcomeLine';

/** The location and the flow, judged apart. */
export function VerdictLines({standing}: {standing: Standing}): ReactElement {
  const paddingLeft = useOutcomeIndent();
  return (
    <View style={styles.lines}>
      {verdictLines(standing).map(({title, outcome, text}) => (
        <View key={title} testID={`verdict-${title.toLowerCase()}`}>
          <OutcomeLine title={title} outcome={outcome} />
          <Text face="small" style={{paddingLeft}}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {padding: space.m, gap: space.s, borderRadius: RADIUS, backgroundColor: colours.page},
});
