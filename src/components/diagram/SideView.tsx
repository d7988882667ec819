import type {ReactElement} from 'react';
import {sideScene} from '../../services/drawing';
import type {Relocation} from '../../services/en15259';
import type {Section} from '../../services/sampling';
import {SceneView} from './SceneView';

type Props = {section: Section; place: Relocation; label: string};

export function SideView({section, place, label}: Props): ReactElement {
  const scene = sideScene(section, place);
  return <SceneView scene={{...scene, description: `${scene.description} ${label}`}} />;
}
