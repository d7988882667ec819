import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BASIS_WORDS, FIGURES} from '../../services/calculation/figures';
import {pointFigures, type Results} from '../../services/calculation/results';
import {figure} from '../../services/text/numbers';
import {Panel} from '../base/Panel';
import {Text} from '../base/Text';
import {useFirstFew} from '../base/useFirstFew';
import {colours, space, useLargeText} from '../theme';

const {unit, decimals} = FIGURES.flowToSetLmin;

function PointFlow({number, flow}: {number: number; flow: string}): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <View
      testID="point-flow"
      accessible
      role="group"
      aria-label={`Point ${number}: ${flow} ${unit}`}
      style={[styles.cell, hasLargeText && styles.wide]}
    >
      <Text face="small" tone="muted">{`Point ${number}`}</Text>
      <Text face="cellStrong">{flow}</Text>
    </View>
  );
}

/** A grid and not a table, since it is drawn again at each keystroke in the target flow. */
export function PointFlows({results}: {results: Results}): ReactElement | null {
  const flows = [...pointFigures(results)].flatMap(([number, {flowToSetLmin}]) =>
    flowToSetLmin === undefined ? [] : {number, flow: figure(flowToSetLmin, decimals)},
  );
  const {shown, more} = useFirstFew(flows, 'points');
  const {sizing, preliminary} = results;
  if (flows.length === 0 || sizing?.kind !== 'sized') return null;
  return (
    <Panel title="Flow to set at each point">
      <Text
        face="small"
        tone="muted"
      >{`In ${unit}, ${BASIS_WORDS[sizing.basis]}.${preliminary ? ' Preliminary: not every point is read.' : ''}`}</Text>
      <View style={styles.grid}>
        {shown.map(({number, flow}) => (
          <PointFlow key={number} number={number} flow={flow} />
        ))}
      </View>
      {more}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '25%', paddingVertical: space.xs, borderTopWidth: 1, borderColor: colours.rule},
  wide: {width: '50%'},
});
