import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {textWidth} from '../../services/drawing';
import {colours, space, tints, useLargeText, useTextScale} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useFirstFew} from './useFirstFew';

export type Column = {name: string; unit?: string};

const ICON_SIZE = 16;
const ICON_ROOM = ICON_SIZE + space.xs;

type HeaderProps = {
  columns: readonly Column[];
  /** The least width of each column. Without them, all are equal. */
  widths?: readonly number[];
};

type RowProps = HeaderProps & {
  cells: readonly string[];
  failing?: boolean;
  /** Says why the row needs attention, though it does not fail. */
  flag?: string;
  stacked?: boolean;
};

export function TableHeader({columns, widths}: HeaderProps): ReactElement | null {
  if (useLargeText()) return null;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {columns.map(({name, unit}, column) => (
        <Text
          key={name}
          face="smallStrong"
          tone="muted"
          style={[styles.cell, {flexBasis: widths?.[column] ?? 0}]}
        >
          {unit ? `${name}\n${unit}` : name}
        </Text>
      ))}
    </View>
  );
}

/** How many characters fit across a 360 dp screen, and how many of them the failure mark covers. */
const ROW_CHARACTERS = 36;
const MARK_CHARACTERS = 3;

function fitsEqualColumns({cells, failing}: RowProps, textScale: number): boolean {
  const room = ROW_CHARACTERS / textScale / cells.length;
  return cells.every(
    (cell, column) => cell.length + (failing && column === 0 ? MARK_CHARACTERS : 0) <= room,
  );
}

function Flag({word}: {word: string}): ReactElement {
  return (
    <View style={styles.flag}>
      <Icon name="warning" colour={colours.caution} size={ICON_SIZE} />
      <Text face="smallStrong" tone="caution" style={styles.flagWord}>
        {word}
      </Text>
    </View>
  );
}

/** Read out with its column names, and laid out that way too where a figure would otherwise wrap. */
export function TableRow(props: RowProps): ReactElement {
  const {columns, cells, widths, failing, flag} = props;
  const textScale = useTextScale();
  const stacked = useLargeText() || (props.stacked ?? !fitsEqualColumns(props, textScale));
  const named = columns.map(({name, unit = ''}, column) =>
    `${name}: ${cells[column]} ${unit}`.trim(),
  );
  return (
    <View
      testID="table-row"
      accessible
      role="group"
      aria-label={[...named, failing && 'fails', flag].filter(Boolean).join(', ')}
      style={[
        styles.row,
        stacked && styles.stacked,
        flag !== undefined && styles.flagged,
        failing && styles.failing,
      ]}
    >
      {failing && (
        <View style={!stacked && styles.mark}>
          <Icon name="fail" colour={colours.fail} size={18} />
        </View>
      )}
      {flag !== undefined && !stacked && (
        <View style={styles.flagMark}>
          <Icon name="warning" colour={colours.caution} size={ICON_SIZE} />
        </View>
      )}
      {(stacked ? named : cells).map((cell, column) => (
        <Text
          key={column}
          face="cell"
          tone={failing ? 'fail' : 'text'}
          style={!stacked && [styles.cell, {flexBasis: widths?.[column] ?? 0}]}
        >
          {cell}
        </Text>
      ))}
      {flag !== undefined && stacked && <Flag word={flag} />}
    </View>
  );
}

/** Font sizes, less the margin by which `textWidth` errs on the wide side. */
const HEADER_SIZE = 13;
const CELL_SIZE = 14.6;

function columnWidths({columns, rows, flag}: Props, textScale: number): number[] {
  return columns.map(({name, unit = ''}, column) => {
    const iconRoom = column === 0 && flag?.rows.length ? ICON_ROOM : 0;
    const cells = rows.map(row => textWidth(row[column] ?? '', CELL_SIZE) + iconRoom);
    return (
      textScale * Math.max(textWidth(name, HEADER_SIZE), textWidth(unit, HEADER_SIZE), ...cells)
    );
  });
}

type Props = {
  columns: readonly Column[];
  rows: readonly string[][];
  /** The positions of the rows that need attention, and the word that says why. */
  flag?: {word: string; rows: readonly number[]};
  failingRows?: readonly number[];
  testID?: string;
};

/** For a panel. Each column is as wide as its contents need, so that many narrow ones fit. */
export function Table(props: Props): ReactElement {
  const {columns, rows, flag, failingRows, testID} = props;
  const {shown, more} = useFirstFew(rows, 'points');
  const textScale = useTextScale();
  const hasLargeText = useLargeText();
  const room =
    useWindowDimensions().width - 2 * space.l - space.s - (columns.length - 1) * space.xs;
  const widths = columnWidths(props, textScale);
  const stacked = hasLargeText || widths.reduce((sum, each) => sum + each, 0) > room;
  const flagged = new Set(flag?.rows);
  return (
    <View testID={testID}>
      {!stacked && <TableHeader columns={columns} widths={widths} />}
      {shown.map((cells, position) => (
        <TableRow
          key={position}
          {...{columns, cells, widths, stacked}}
          failing={failingRows?.includes(position)}
          flag={flagged.has(position) ? flag?.word : undefined}
        />
      ))}
      {flag && flagged.size > 0 && !stacked && <Flag word={flag.word} />}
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
  flagged: {backgroundColor: tints.caution},
  mark: {position: 'absolute', left: space.s, top: space.s},
  flagMark: {position: 'absolute', left: 2, top: 0, bottom: 0, justifyContent: 'center'},
  flag: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: space.xs, paddingLeft: 2},
  flagWord: {flexShrink: 1},
  cell: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});
