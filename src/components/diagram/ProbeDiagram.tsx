import {useMemo, useRef, type ReactElement} from 'react';
import {Pressable, View, type GestureResponderEvent, type ViewInstance} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';
import {describeGrid, describeSize, type Plan, type Size} from '../../services/sampling';
import {colours, fonts} from '../theme';
import {CANVAS, CrossSection} from './crossSection';
import {DuctOutline} from './DuctOutline';
import {LABEL_SIZE, nearestPosition, placeLabels} from './labels';

type Props = {size: Size; plan: Plan; selected: number; onSelect: (position: number) => void};

/** The numbered points, to scale. They are too close for a target each, so a tap picks the nearest. */
export function ProbeDiagram({size, plan, selected, onSelect}: Props): ReactElement {
  const frame = useRef<ViewInstance>(null);
  const view = useMemo(() => new CrossSection(size), [size]);
  const radius = view.markerRadius(plan, 4.5);
  const labels = useMemo(() => placeLabels(view, plan, radius + 1.5), [view, plan, radius]);
  const pick = ({nativeEvent: {pageX, pageY}}: GestureResponderEvent): void => {
    frame.current?.measure((_x, _y, width, _height, left, top) => {
      const tap = {x: ((pageX - left) * CANVAS) / width, y: ((pageY - top) * CANVAS) / width};
      onSelect(nearestPosition(view, plan, labels, tap));
    });
  };
  const chosen = plan.points.slice(selected, selected + 1);
  return (
    <Pressable
      testID="probe-diagram"
      role="img"
      tabIndex={-1}
      aria-label={`${describeSize(size)} with ${describeGrid(size.shape, plan)}`}
      onPress={pick}
    >
      <View ref={frame} collapsable={false} style={{aspectRatio: CANVAS / view.canvasHeight}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS} ${view.canvasHeight}`}>
          <DuctOutline view={view} plan={plan} />
          <Path
            d={view.markersPath(chosen, radius + 3.5)}
            fill={colours.surface}
            stroke={colours.accent}
            strokeWidth={2.5}
          />
          <Path d={view.markersPath(plan.points, radius)} fill={colours.accent} />
          {labels.map(({position, x, y}) => (
            <SvgText
              key={position}
              x={x}
              y={y + LABEL_SIZE * 0.36}
              textAnchor="middle"
              fontSize={LABEL_SIZE}
              fontFamily={position === selected ? fonts.strong : fonts.regular}
              fill={position === selected ? colours.accent : colours.text}
            >
              {position + 1}
            </SvgText>
          ))}
        </Svg>
      </View>
    </Pressable>
  );
}
