import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Outcome} from '../../services/en15259';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {colours, space, useLargeText} from '../theme';

const LOOKS = {
  pass: {tone: 'pass', icon: 'pass'},
  fail: {tone: 'fail', icon: 'fail'},
  'not-checked': {tone: 'muted', icon: 'notChecked'},
} as const;

/** How far text is indented to stand under an `OutcomeLine`'s title. */
export function useOutcomeIndent(): number {
  return useLargeText() ? 0 : 30;
}

type Props = {title: string; outcome: Outcome; word?: string};

/** A title with its outcome as icon, word and colour. */
export function OutcomeLine({title, outcome, word}: Props): ReactElement {
  const hasLargeText = useLargeText();
  const {tone, icon} = LOOKS[outcome];
  return (
    <View style={[styles.line, hasLargeText && styles.wrapped]}>
      <Icon name={icon} colour={colours[tone]} />
      <Text face="strong" style={hasLargeText ? styles.wideTitle : styles.title}>
        {title}
      </Text>
      {word ? (
        <Text face="smallStrong" tone={tone}>
          {word}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.s,
  },
  wrapped: {flexWrap: 'wrap'},
  title: {flex: 1},
  wideTitle: {width: '85%'},
});
