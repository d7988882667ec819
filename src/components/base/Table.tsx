import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space, useLargeText, useTextScale} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useFirstFew} from './useFirstFew';

export type Column = {name: string; unit?: string};

type RowProps = {columns: readonly Column[]; cells: readonly string[]; failing?: boolean};

export function TableHeader({columns}: {columns: readonly Column[]}): ReactElement | null {
  if (useLargeText()) return null;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {columns.map(({name, unit}) => (
        <Text key={name} face="smallStrong" tone="muted" style={styles.cell}>
          {unit ? `${name}\n${unit}` : name}
        </Text>
      ))}
    </View>
  );
}

/** How many characters fit across a 360 dp screen, and how many of them the failure mark covers. */
const ROW_CHARACTERS = 36;
const MARK_CHARACTERS = 3;

function fitsInColumns({cells, failing}: RowProps, textScale: number): boolean {
  const room = ROW_CHARACTERS / textScale / cells.length;
  return cells.every(
    (cell, column) => cell.length + (failing && column === 0 ? MARK_CHARACTERS : 0) <= room,
  );
}

/** Read out with its column names, and laid out that way too where a figure would otherwise wrap. */
export function TableRow(props: RowProps): ReactElement {
  const {columns, cells, failing} = props;
  const textScale = useTextScale();
  const stacked = useLargeText() || !fitsInColumns(props, textScale);
  const named = columns.map(({name, unit = ''}, column) =>
    `${name}: ${cells[column]} ${unit}`.trim(),
  );
  return (
    <View
      testID="table-row"
      accessible
      role="group"
      aria-label={[...named, ...(failing ? ['fails'] : [])].join(', ')}
      style={[styles.row, stacked && styles.stacked, failing && styles.failing]}
    >
      {failing && (
        <View style={!stacked && styles.mark}>
          <Icon name="fail" colour={colours.fail} size={18} />
        </View>
      )}
      {(stacked ? named : cells).map((cell, column) => (
        <Text
          key={column}
          face="cell"
          tone={failing ? 'fail' : 'text'}
          style={!stacked && styles.cell}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function Table({
  columns,
  rows,
  testID,
}: {
  columns: readonly Column[];
  rows: readonly string[][];
  testID?: string;
}): ReactElement {
  const {shown, more} = useFirstFew(rows, 'points');
  return (
    <View testID={testID}>
      <TableHeader columns={columns} />
      {shown.map((cells, position) => (
        <TableRow key={position} columns={columns} cells={cells} />
      ))}
      {more}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    paddingVertical: 6,
    paddingRight: space.s,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  header: {borderColor: colours.outline},
  stacked: {flexDirection: 'column', paddingLeft: space.l},
  failing: {backgroundColor: colours.failTint},
  mark: {position: 'absolute', left: space.s, top: space.s},
  cell: {flex: 1, textAlign: 'right'},
});
