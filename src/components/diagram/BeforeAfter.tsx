import type {ReactElement} from 'react';
import {beforeAfterScene} from '../../services/drawing';
import type {Plan, Size} from '../../services/sampling';
import {SceneView} from './SceneView';

type Props = {size: Size; before: Plan; after: Plan};

export function BeforeAfter({size, before, after}: Props): ReactElement {
  return <SceneView scene={beforeAfterScene(size, before, after)} />;
}
