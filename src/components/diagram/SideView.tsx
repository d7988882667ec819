import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect, Text as SvgText} from 'react-native-svg';
import type {Relocation} from '../../services/en15259';
import type {Section} from '../../services/sampling';
import {mm} from '../../services/text/numbers';
import {colours, fonts} from '../theme';

const WIDTH = 300;
const HEIGHT = 112;
const EDGE = 14;
const TOP = 44;
const BOTTOM = 72;
const FONT_SIZE = 13;

type LabelProps = {x: number; y: number; colour?: string; children: string};

/** Centred on `x` as far as the drawing's edges allow. */
function Label({x, y, colour = colours.text, children}: LabelProps): ReactElement {
  const half = children.length * FONT_SIZE * 0.29;
  return (
    <SvgText
      x={Math.min(Math.max(x, half), WIDTH - half)}
      y={y}
      textAnchor="middle"
      fontSize={FONT_SIZE}
      fontFamily={fonts.strong}
      fill={colour}
    >
      {children}
    </SvgText>
  );
}

/** The straight run from the side, to scale along its length, with the zone that would pass. */
export function SideView({
  section,
  place,
  label,
}: {
  section: Section;
  place: Relocation;
  label: string;
}): ReactElement {
  const {
    upstreamStraightMm: portsMm,
    downstreamStraightMm,
    distanceToOutletMm = Infinity,
  } = section;
  const atOutlet = distanceToOutletMm <= downstreamStraightMm;
  const runMm = portsMm + Math.min(downstreamStraightMm, distanceToOutletMm);
  const isShort = 'missingMm' in place;
  const totalMm = runMm + (isShort ? place.missingMm : 0);
  const x = (alongMm: number): number => EDGE + (alongMm / totalMm) * (WIDTH - 2 * EDGE);
  const [from, to] = isShort
    ? [x(runMm), x(totalMm)]
    : [x(portsMm + place.fromMm), x(portsMm + place.toMm)];
  const [start, ports, end] = [x(0), x(portsMm), x(runMm)];
  const zoneColour = isShort ? colours.fail : colours.pass;
  const endWall = atOutlet
    ? `M${end} ${TOP}l6 -6M${end} ${BOTTOM}l6 6`
    : `M${end} ${TOP - 6}V${BOTTOM + 6}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Side view of the straight run. ${label}`}
      style={styles.figure}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect x={start} y={TOP} width={end - start} height={BOTTOM - TOP} fill={colours.page} />
        <Rect
          x={from}
          y={TOP}
          width={Math.max(to - from, 2)}
          height={BOTTOM - TOP}
          fill={isShort ? colours.failTint : colours.pass}
          stroke={zoneColour}
          strokeDasharray={isShort ? '4 3' : undefined}
        />
        <Path
          d={`M${start} ${TOP}H${end}M${start} ${BOTTOM}H${end}M${start} ${TOP - 6}V${BOTTOM + 6}${endWall}`}
          stroke={colours.text}
          strokeWidth={2}
        />
        <Path
          d={`M${ports} ${TOP}l-7 -11h14zM${ports - 1} ${TOP}h2V${BOTTOM}h-2z`}
          fill={colours.accent}
        />
        <Label x={0} y={12} colour={colours.muted}>
          Flow →
        </Label>
        <Label x={ports} y={TOP - 16} colour={colours.accent}>
          Ports now
        </Label>
        <Label x={start} y={BOTTOM + 20} colour={colours.muted}>
          Disturbance
        </Label>
        <Label x={Math.max(end, 130)} y={BOTTOM + 20} colour={colours.muted}>
          {atOutlet ? 'Outlet' : 'Disturbance'}
        </Label>
        <Label x={(from + to) / 2} y={HEIGHT - 4} colour={zoneColour}>
          {isShort ? `${mm(place.missingMm)} missing` : '■ Would pass'}
        </Label>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {aspectRatio: WIDTH / HEIGHT, width: '100%', maxWidth: 420, alignSelf: 'center'},
});
