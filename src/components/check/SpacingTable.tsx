import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SpacingTable as Spacings} from '../../services/en15259';
import {figure} from '../../services/text/numbers';
import {Text} from '../base/Text';
import {colours, space} from '../theme';

type ColumnProps = {title: string; cells: string[]; isFinal?: boolean};

/** One text for a whole column, which draws far faster than a cell each. */
function Column({title, cells, isFinal}: ColumnProps): ReactElement {
  return (
    <View style={styles.column}>
      <Text face="smallStrong" tone="muted" style={styles.title}>
        {title}
      </Text>
      <Text
        face={isFinal ? 'cellStrong' : 'cell'}
        tone={isFinal ? 'accent' : 'text'}
        style={styles.cells}
      >
        {cells.join('\n')}
      </Text>
    </View>
  );
}

/** The old plan's depths, or offsets, beside the final plan's. */
export function SpacingTable({title, oldMm, newMm}: Spacings): ReactElement {
  const places = Array.from({length: Math.max(oldMm.length, newMm.length)}, (_, i) => `${i + 1}`);
  const [old, final] = [oldMm.map(each => figure(each)), newMm.map(each => figure(each))];
  return (
    <View
      accessible
      role="group"
      testID="spacing"
      aria-label={`${title}. Old: ${old.join(', ')} mm. New: ${final.join(', ')} mm.`}
      style={styles.table}
    >
      <Text face="strong">{title}</Text>
      <View style={styles.columns}>
        <Column title="No." cells={places} />
        <Column title="Old, mm" cells={old} />
        <Column title="New, mm" cells={final} isFinal />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: space.xs, paddingTop: 6, borderTopWidth: 1, borderColor: colours.rule},
  columns: {flexDirection: 'row'},
  column: {flexGrow: 1},
  title: {textAlign: 'right', borderBottomWidth: 1, borderColor: colours.outline},
  cells: {textAlign: 'right'},
});
