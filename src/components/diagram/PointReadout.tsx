import type {ReactElement} from 'react';
import {View} from 'react-native';
import {probeMarkMm, type ProbePoint, type Section} from '../../services/sampling';
import {figure, mm} from '../../services/text/numbers';
import {Text} from '../base/Text';

type Props = {section: Section; point: ProbePoint; number: number; count: number};

function Biggest(props: {name: string; valueMm: number; testID: string}): ReactElement {
  return (
    <Text face="hero" testID={props.testID}>
      <Text face="heading">{`${props.name} `}</Text>
      {figure(props.valueMm)}
      <Text face="heading">{' mm'}</Text>
    </Text>
  );
}

/** Where the probe goes for one point. The figure to act on is the biggest. */
export function PointReadout({section, point, number, count}: Props): ReactElement {
  const markMm = probeMarkMm(section, point);
  const offset = point.offsetMm === undefined ? '' : ` · offset ${mm(point.offsetMm)}`;
  return (
    <View accessible aria-live="polite">
      <Text face="strong">{`Point ${number} of ${count} · line ${point.line}${offset}`}</Text>
      {markMm === undefined ? (
        <Biggest name="Depth" valueMm={point.depthMm} testID="depth" />
      ) : (
        <>
          <Biggest name="Probe mark" valueMm={markMm} testID="probe-mark" />
          <Text testID="depth">{`Depth ${mm(point.depthMm)}`}</Text>
        </>
      )}
    </View>
  );
}
