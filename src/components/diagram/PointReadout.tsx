import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BASIS_WORDS, FIGURES} from '../../services/calculation/figures';
import {pointFigures, type Results} from '../../services/calculation/results';
import {
  accessTo,
  portLetter,
  type Plan,
  type ProbePoint,
  type Section,
} from '../../services/sampling';
import {figure, mm} from '../../services/text/numbers';
import {Text} from '../base/Text';
import {space, useLargeText} from '../theme';

type Props = {section: Section; plan: Plan; results: Results; point: ProbePoint; number: number};
type BigLengthProps = {name: string; valueMm: number; testID: string};

function BigLength({name, valueMm, testID}: BigLengthProps): ReactElement {
  return (
    <View testID={testID}>
      <Text face="smallStrong" tone="muted">{`${name} `}</Text>
      <View style={styles.row}>
        <Text face="hero">{figure(valueMm)}</Text>
        <Text face="smallStrong">{' mm'}</Text>
      </View>
    </View>
  );
}

/** Nothing until a nozzle is chosen. */
function FlowToSet({results, number}: Pick<Props, 'results' | 'number'>): ReactElement | null {
  const {sizing, preliminary} = results;
  if (sizing?.kind !== 'sized' || !sizing.chosen) return null;
  const flowLmin = pointFigures(results).get(number)?.flowToSetLmin;
  const {unit, decimals} = FIGURES.flowToSetLmin;
  const isPreliminary = preliminary !== undefined && flowLmin !== undefined;
  return (
    <View testID="flow-to-set" style={styles.flow}>
      <Text face="smallStrong" tone={isPreliminary ? 'caution' : 'muted'}>
        {isPreliminary ? 'Flow to set, preliminary ' : 'Flow to set '}
      </Text>
      {flowLmin === undefined ? (
        <Text tone="muted">No Δp at this point</Text>
      ) : (
        <>
          <View style={styles.row}>
            <Text face="display">{figure(flowLmin, decimals)}</Text>
            <Text face="smallStrong">{` ${unit} `}</Text>
          </View>
          <Text face="small" tone="muted">
            {BASIS_WORDS[sizing.basis]}
          </Text>
        </>
      )}
    </View>
  );
}

/** Where the probe goes for one point, and the flow there. The figures to act on are the biggest. */
export function PointReadout({section, plan, results, point, number}: Props): ReactElement {
  const hasLargeText = useLargeText();
  const {line, offsetMm} = point;
  const {port, depthMm, markMm} = accessTo(section, plan, point);
  return (
    <View accessible aria-live="polite">
      <Text face="strong">{`Point ${number} of ${plan.points.length} · line ${line} · port ${portLetter(port)}`}</Text>
      <View style={hasLargeText ? styles.stacked : styles.columns}>
        <View style={!hasLargeText && styles.place}>
          {markMm === undefined ? (
            <BigLength name="Depth" valueMm={depthMm} testID="depth" />
          ) : (
            <BigLength name="Probe mark" valueMm={markMm} testID="probe-mark" />
          )}
          {markMm !== undefined && (
            <Text face="small" testID="depth">{`Depth ${mm(depthMm)}`}</Text>
          )}
          {offsetMm !== undefined && <Text face="small">{`Offset ${mm(offsetMm)}`}</Text>}
        </View>
        <FlowToSet results={results} number={number} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline'},
  columns: {flexDirection: 'row', gap: space.s, marginTop: 2},
  stacked: {gap: space.s},
  // Room for four digits and for a basis of two lines, so that nothing moves from point to point.
  place: {minWidth: 148},
  flow: {flexShrink: 1, minHeight: 92},
});
