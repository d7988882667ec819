import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base/Text';
import {useFirstFew} from '../base/useFirstFew';
import {colours, space} from '../theme';

type Props = {rows: readonly {label: string; text: string}[]; noun?: string; testID?: string};

/** Labels with their values beside them, or under them where the line is too short. */
export function FactList({rows, noun = 'values', testID}: Props): ReactElement {
  const {shown, more} = useFirstFew(rows, noun);
  return (
    <View testID={testID}>
      {shown.map(({label, text}, place) => (
        <View key={`${place} ${label}`} accessible style={styles.row}>
          <Text face="small" tone="muted" style={styles.part}>
            {label}
          </Text>
          <Text face="cell" style={styles.part}>
            {text}
          </Text>
        </View>
      ))}
      {more}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: space.m,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  part: {flexShrink: 1},
});
