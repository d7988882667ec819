import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {pointCount, type Plan, type Size} from '../../services/sampling';
import {counted} from '../../services/text/words';
import {steady} from '../base/steady';
import {Text} from '../base/Text';
import {colours, space} from '../theme';
import {CANVAS, CrossSection} from './crossSection';
import {DuctOutline} from './DuctOutline';

const WIDTH = 200;

/** Both plans in one drawing: old points hollow, new points filled. */
export const BeforeAfter = steady(function BeforeAfter({
  size,
  before,
  after,
}: {
  size: Size;
  before: Plan;
  after: Plan;
}): ReactElement {
  const view = new CrossSection(size);
  const radius = view.markerRadius(after, 6);
  const label = `Drawing of the duct: ${counted(pointCount(before), 'old point')}, hollow, and ${counted(pointCount(after), 'new point')}, filled`;
  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <Svg
        width={WIDTH}
        height={(WIDTH * view.canvasHeight) / CANVAS}
        viewBox={`0 0 ${CANVAS} ${view.canvasHeight}`}
      >
        <DuctOutline view={view} plan={after} />
        <Path
          d={view.markersPath(before.points, radius * 1.5)}
          fill={colours.surface}
          stroke={colours.text}
          strokeWidth={2}
        />
        <Path d={view.markersPath(after.points, radius)} fill={colours.accent} />
      </Svg>
      <View>
        <Text face="small">○ Old</Text>
        <Text face="small" tone="accent">
          ● New
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.l,
  },
});
