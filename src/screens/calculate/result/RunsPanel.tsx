import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {RunComparison} from '../../../components/runs/RunComparison';
import {RunRow} from '../../../components/runs/RunRow';
import {colours, space} from '../../../components/theme';
import type {Calculation} from '../../../services/calculation/calculation';
import {describeDepartures} from '../../../services/runs/againstCalculation';
import {compareRuns, describePartialDust} from '../../../services/runs/comparison';
import type {RunSummary} from '../../../services/runs/summary';

type Props = {runs: readonly RunSummary[]; calculation: Calculation; onOpen: (id: string) => void};

export function RunsPanel({runs, calculation, onOpen}: Props): ReactElement | null {
  if (runs.length === 0) return null;
  const comparison = compareRuns(runs);
  const partialDust = describePartialDust(comparison);
  const departures = describeDepartures(runs, calculation);
  return (
    <Panel title="Runs" testID="runs">
      <View style={styles.rows}>
        {runs.map(run => (
          <RunRow key={run.id} run={run} onOpen={onOpen} />
        ))}
      </View>
      {comparison.finished.length > 0 && <RunComparison comparison={comparison} />}
      {partialDust && <Notice tone="caution" text={partialDust} />}
      {departures.length > 0 && (
        <Notice
          tone="caution"
          text={`${departures.join(' ')} Editing a calculation leaves its runs alone. A run’s gas and Kp are under “Mend entries”.`}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -space.l, borderTopWidth: 1, borderColor: colours.rule},
});
