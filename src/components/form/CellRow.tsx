import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cssPart} from '../base/cssPart';
import {Text} from '../base/Text';
import {space, useLargeText} from '../theme';

type Props = {
  /** Says which point the row is. */
  lead: ReactNode;
  /** Each is a `NumberField` with `isCell`, or a heading. */
  first: ReactNode;
  second: ReactNode;
  /** Otherwise the second is. */
  isFirstWider?: boolean;
  /** What the cells come to. */
  result: ReactNode;
  /** The cells' messages. */
  children?: ReactNode;
};

/** One row of a table that is typed in. In large text, the cells get a line of their own. */
export function CellRow({
  lead,
  first,
  second,
  isFirstWider,
  result,
  children,
}: Props): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <View {...cssPart('row')} style={styles.whole}>
      {hasLargeText && (
        <View style={styles.above}>
          {lead}
          <View style={styles.resultAbove}>{result}</View>
        </View>
      )}
      <View style={styles.line}>
        {!hasLargeText && <View style={styles.lead}>{lead}</View>}
        <View style={isFirstWider ? styles.wider : styles.narrower}>{first}</View>
        <View style={isFirstWider ? styles.narrower : styles.wider}>{second}</View>
        {!hasLargeText && <View style={styles.result}>{result}</View>}
      </View>
      {children}
    </View>
  );
}

/** Holds a table's rows. */
export function CellRows({children}: {children: ReactNode}): ReactElement {
  return <View {...cssPart('rows')}>{children}</View>;
}

export function CellHeading({children}: {children: string}): ReactElement {
  return (
    <Text face="smallStrong" tone="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  whole: {gap: space.xs, paddingVertical: space.xs},
  above: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  resultAbove: {flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto'},
  lead: {width: 56},
  narrower: {flex: 4},
  wider: {flex: 5},
  result: {width: 58, alignItems: 'flex-end'},
});
