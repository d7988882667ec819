import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  changeWords,
  portsNeededNote,
  sharedSpotNote,
  spacingTables,
  type ChangeWords,
  type Correction,
} from '../../services/en15259';
import type {Plan, Section} from '../../services/sampling';
import {Box} from '../base/Box';
import {Notice} from '../base/Notice';
import {Text} from '../base/Text';
import {BeforeAfter} from '../diagram/BeforeAfter';
import {colours, space} from '../theme';
import {SpacingTable} from './SpacingTable';

function Change({subject, change, rule, reason}: ChangeWords): ReactElement {
  return (
    <View testID="change" style={styles.change}>
      <View style={styles.line}>
        <View style={styles.subject}>
          <Text face="strong">{subject}</Text>
        </View>
        <Text face="figure" tone="accent">
          {change}
        </Text>
      </View>
      <Text face="small" tone="muted">{`${rule}: ${reason}`}</Text>
    </View>
  );
}

type Props = {
  title: string;
  section: Section;
  before: Plan;
  after: Plan;
  corrections: readonly Correction[];
  /** Notes and buttons, under the list. */
  children?: ReactNode;
};

/** Every change as old → new with its rule and reason, then both plans as a drawing and a table. */
export function ChangeList({
  title,
  section,
  before,
  after,
  corrections,
  children,
}: Props): ReactElement {
  const portsNote = portsNeededNote(section, after);
  const spotNote = sharedSpotNote(after);
  return (
    <Box accented title={title} testID="change-list">
      {portsNote && <Notice tone="caution" text={portsNote} />}
      <View>
        {corrections.map(correction => (
          <Change
            key={`${correction.field} ${correction.oldValue}`}
            {...changeWords(correction, section)}
          />
        ))}
      </View>
      <BeforeAfter size={section} before={before} after={after} />
      {spacingTables(before, after).map(table => (
        <SpacingTable key={table.title} {...table} />
      ))}
      {spotNote && <Notice text={spotNote} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  change: {paddingVertical: 6, borderTopWidth: 1, borderColor: colours.rule},
  subject: {flexShrink: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: space.m,
  },
});
