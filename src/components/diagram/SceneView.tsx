import type {ReactElement, Ref} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';
import {DASHES, LABEL_BASELINE, type Label, type Layer, type Scene} from '../../services/drawing';
import {Text} from '../base/Text';
import {colours, fonts} from '../theme';

/** On a tablet, a drawing grows no more than this. */
const MOST_ZOOM = 1.4;

// A component each, so that a scene that is drawn again redraws only the parts that changed.
function LayerPath({path, fill, stroke, strokeWidth, dashed}: Layer): ReactElement {
  return (
    <Path
      d={path}
      fill={fill ? colours[fill] : 'none'}
      stroke={stroke && colours[stroke]}
      strokeWidth={strokeWidth}
      strokeDasharray={dashed ? DASHES : undefined}
    />
  );
}

function LabelText({x, y, text, size, paint, strong}: Label): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + size * LABEL_BASELINE}
      textAnchor="middle"
      fontSize={size}
      fontFamily={strong ? fonts.strong : fonts.regular}
      fill={colours[paint]}
    >
      {text}
    </SvgText>
  );
}

/** Draws any scene at the width that it is given. `ref` is the picture, without its caption. */
export function SceneView({scene, ref}: {scene: Scene; ref?: Ref<ViewInstance>}): ReactElement {
  const {width, height, layers, labels, description, caption} = scene;
  return (
    <View style={[styles.figure, {maxWidth: width * MOST_ZOOM}]}>
      <View
        ref={ref}
        accessible
        role="img"
        aria-label={description}
        style={{aspectRatio: width / height}}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {layers.map(layer => (
            <LayerPath key={layer.id} {...layer} />
          ))}
          {labels.map((label, place) => (
            <LabelText key={label.id ?? place} {...label} />
          ))}
        </Svg>
      </View>
      {caption ? (
        <Text face="small" tone="muted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {width: '100%', alignSelf: 'center'},
  caption: {textAlign: 'center'},
});
