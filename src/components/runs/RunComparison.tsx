import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  describeBlank,
  describeMean,
  rowLabel,
  type Comparison,
} from '../../services/runs/comparison';
import {decimalsOf, NOT_ENTERED, RUN_FIGURES} from '../../services/runs/figures';
import {figure} from '../../services/text/numbers';
import {Text} from '../base/Text';
import {colours, space, useTextScale} from '../theme';

/** This many figures of seven digits fit across 360 dp at the usual text size. */
const COLUMNS_ACROSS = 4;

type Column = {name: string; isMean?: boolean; cells: string[]};

function columnsOf({finished, rows, hasMean}: Comparison): Column[] {
  const runs = finished.map((run, place) => ({
    name: `Run ${run.number}`,
    cells: rows.map(({id, values}) => {
      const value = values[place];
      return value === undefined ? describeBlank(id, run) : figure(value, decimalsOf(id, value));
    }),
  }));
  const means = rows.map(({id, mean}) =>
    mean === undefined ? '–' : figure(mean, decimalsOf(id, mean)),
  );
  return hasMean ? [...runs, {name: 'Mean', isMean: true, cells: means}] : runs;
}

/** As few blocks as the columns need, of nearly equal size. */
function blocksOf(columns: readonly Column[], mostAcross: number): Column[][] {
  const count = Math.ceil(columns.length / mostAcross);
  const across = Math.ceil(columns.length / count);
  return Array.from({length: count}, (_, block) =>
    columns.slice(block * across, (block + 1) * across),
  );
}

function Block({labels, columns}: {labels: string[]; columns: Column[]}): ReactElement {
  return (
    <View>
      <View aria-hidden style={[styles.cells, styles.header]}>
        {columns.map(({name}) => (
          <Text key={name} face="smallStrong" style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
      {labels.map((label, row) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. ${columns.map(({name, cells}) => `${name}: ${cells[row]}`).join(', ')}`}
          style={styles.row}
        >
          <Text face="small" tone="muted">
            {label}
          </Text>
          <View style={styles.cells}>
            {columns.map(({name, isMean, cells}) => (
              <Text
                key={name}
                face={isMean ? 'cellStrong' : cells[row] === NOT_ENTERED ? 'small' : 'cell'}
                style={styles.cell}
              >
                {cells[row]}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

/** Finished runs side by side with their mean. Columns that do not fit go on in a block below. */
export function RunComparison({comparison}: {comparison: Comparison}): ReactElement {
  const mostAcross = Math.max(1, Math.floor(COLUMNS_ACROSS / Math.max(useTextScale(), 1)));
  const labels = comparison.rows.map(
    ({id}) => `${rowLabel(id, comparison)}, ${RUN_FIGURES[id].unit}`,
  );
  const note = describeMean(comparison);
  return (
    <View testID="comparison" style={styles.blocks}>
      {blocksOf(columnsOf(comparison), mostAcross).map(columns => (
        <Block key={columns[0]?.name} labels={labels} columns={columns} />
      ))}
      {note ? <Text face="small">{note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: {gap: space.l},
  header: {paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colours.outline},
  row: {paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colours.rule},
  cells: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
  cell: {flex: 1, textAlign: 'right'},
});
