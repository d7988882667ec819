import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Panel} from '../../../components/base/Panel';
import {RunComparison} from '../../../components/runs/RunComparison';
import {RunRow} from '../../../components/runs/RunRow';
import {colours, space} from '../../../components/theme';
import {compareRuns} from '../../../services/runs/comparison';
import type {RunSummary} from '../../../services/runs/summary';

type Props = {runs: readonly RunSummary[]; onOpen: (id: string) => void};

export function RunsPanel({runs, onOpen}: Props): ReactElement | null {
  if (runs.length === 0) return null;
  const comparison = compareRuns(runs);
  return (
    <Panel title="Runs" testID="runs">
      <View style={styles.rows}>
        {runs.map(run => (
          <RunRow key={run.id} run={run} onOpen={onOpen} />
        ))}
      </View>
      {comparison.finished.length > 0 && <RunComparison comparison={comparison} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -space.l, borderTopWidth: 1, borderColor: colours.rule},
});
