import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  accessTo,
  portLetter,
  type Plan,
  type ProbePoint,
  type Section,
} from '../../services/sampling';
import {figure, mm} from '../../services/text/numbers';
import {Text} from '../base/Text';
import {space} from '../theme';

type Props = {section: Section; plan: Plan; point: ProbePoint; number: number};
type BigLengthProps = {name: string; valueMm: number; testID: string};

function BigLength({name, valueMm, testID}: BigLengthProps): ReactElement {
  return (
    <View testID={testID} style={styles.row}>
      <Text face="heading">{`${name} `}</Text>
      <Text face="hero">{figure(valueMm)}</Text>
      <Text face="heading">{' mm'}</Text>
    </View>
  );
}

/** Where the probe goes for one point. The figure to act on is the biggest. */
export function PointReadout({section, plan, point, number}: Props): ReactElement {
  const {line, offsetMm} = point;
  const {port, depthMm, markMm} = accessTo(section, plan, point);
  return (
    <View accessible aria-live="polite">
      <Text face="strong">{`Point ${number} of ${plan.points.length} · line ${line} · port ${portLetter(port)}`}</Text>
      {markMm === undefined ? (
        <BigLength name="Depth" valueMm={depthMm} testID="depth" />
      ) : (
        <BigLength name="Probe mark" valueMm={markMm} testID="probe-mark" />
      )}
      <View style={[styles.row, styles.apart]}>
        {markMm !== undefined && <Text testID="depth">{`Depth ${mm(depthMm)}`}</Text>}
        {offsetMm !== undefined && <Text>{`Offset ${mm(offsetMm)}`}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline'},
  apart: {columnGap: space.l},
});
