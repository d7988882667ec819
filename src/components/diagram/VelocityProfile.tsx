import type {ReactElement} from 'react';
import {profileLayout, profileScene, type ProfileLayout} from '../../services/drawing';
import type {Plan, Section} from '../../services/sampling';
import {SceneView} from './SceneView';

/** In m/s, by running number. A point without one is shown as not read. */
type Velocities = {velocities: ReadonlyMap<number, number>};

// A component of its own, so that a new reading does not lay the duct out again.
function Readings({layout, velocities}: Velocities & {layout: ProfileLayout}): ReactElement {
  return <SceneView scene={profileScene(layout, velocities)} />;
}

export function VelocityProfile({
  section,
  plan,
  velocities,
}: Velocities & {section: Section; plan: Plan}): ReactElement {
  return <Readings layout={profileLayout(section, plan)} velocities={velocities} />;
}
