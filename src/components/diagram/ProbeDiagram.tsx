import {useRef, type ReactElement} from 'react';
import type {ViewInstance} from 'react-native';
import {positionAt, probeScene} from '../../services/drawing';
import type {Plan, Section} from '../../services/sampling';
import type {Touch} from '../base/doubleTap';
import {Tappable} from '../base/Tappable';
import {SceneView} from './SceneView';

type Props = {section: Section; plan: Plan; selected: number; onSelect: (position: number) => void};

/** The numbered points. They are too close for a target each, so a tap picks the nearest. */
export function ProbeDiagram({section, plan, selected, onSelect}: Props): ReactElement {
  const picture = useRef<ViewInstance>(null);
  const scene = probeScene(section, plan, selected);
  const pick = (touch?: Touch): void => {
    if (!touch) return;
    const {pageX, pageY} = touch;
    picture.current?.measure((_x, _y, width, _height, left, top) => {
      const zoom = width / scene.width;
      onSelect(
        positionAt(scene, plan, {x: (pageX - left) / zoom, y: (pageY - top) / zoom}, selected),
      );
    });
  };
  return (
    <Tappable testID="probe-diagram" accessible={false} tabIndex={-1} repeats onPress={pick}>
      <SceneView ref={picture} scene={scene} />
    </Tappable>
  );
}
