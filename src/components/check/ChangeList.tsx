import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeChange, ruleTitle, sharedSpotNote, type Correction} from '../../services/en15259';
import type {Plan, Section} from '../../services/sampling';
import {Notice} from '../base/Notice';
import {Heading, Text} from '../base/Text';
import {useFirstFew} from '../base/useFirstFew';
import {BeforeAfter} from '../diagram/BeforeAfter';
import {colours, RADIUS, space} from '../theme';

type ChangeProps = {field: string; change: string; rule: string; reason: string};

const Change = memo(function Change({field, change, rule, reason}: ChangeProps): ReactElement {
  return (
    <View testID="change" style={styles.change}>
      <View style={styles.line}>
        <Text face="strong">{field}</Text>
        <Text face="figure" tone="accent">
          {change}
        </Text>
      </View>
      <Text face="small" tone="muted">{`${rule}. ${reason}`}</Text>
    </View>
  );
});

type Props = {
  title: string;
  section: Section;
  before: Plan;
  after: Plan;
  corrections: readonly Correction[];
  /** Notes and buttons, under the list. */
  children?: ReactNode;
};

/** Every change as old → new with its rule and reason, and the drawing of both plans. */
export function ChangeList({
  title,
  section,
  before,
  after,
  corrections,
  children,
}: Props): ReactElement {
  const {shown, more} = useFirstFew(corrections, 'changes');
  const note = sharedSpotNote(after);
  return (
    <View testID="change-list" style={styles.list}>
      <Heading face="strong">{title}</Heading>
      <BeforeAfter size={section} before={before} after={after} />
      <View>
        {shown.map(correction => (
          <Change
            key={correction.field}
            field={correction.field}
            change={describeChange(correction)}
            rule={ruleTitle(correction.rule)}
            reason={correction.reason}
          />
        ))}
      </View>
      {more}
      {note && <Notice text={note} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    padding: space.m,
    gap: space.s,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colours.accent,
  },
  change: {paddingVertical: 6, borderTopWidth: 1, borderColor: colours.rule},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: space.m,
  },
});
