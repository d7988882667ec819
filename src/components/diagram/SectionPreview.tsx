import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {blankPreviewScene, PREVIEW_SIDE, previewScene} from '../../services/drawing';
import type {Plan, Shape, Size} from '../../services/sampling';
import {SceneView} from './SceneView';

type Props = {shape: Shape; size?: Size; plan?: Plan};

export function SectionPreview({shape, size, plan}: Props): ReactElement {
  return (
    <View style={styles.preview}>
      <SceneView scene={size && plan ? previewScene(size, plan) : blankPreviewScene(shape)} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {width: PREVIEW_SIDE, height: PREVIEW_SIDE, alignSelf: 'center', marginHorizontal: 18},
});
