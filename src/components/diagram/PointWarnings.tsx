import type {ReactElement} from 'react';
import {positionsOnSpot, wallBreaches, type WallBreach} from '../../services/drawing';
import type {Plan, ProbePoint, Size} from '../../services/sampling';
import {mm} from '../../services/text/numbers';
import {capitalised, numbered} from '../../services/text/words';
import {Notice} from '../base/Notice';

const WALLS: Record<WallBreach['wall'], string> = {
  near: 'the port wall',
  far: 'the far wall',
  left: 'the left wall',
  right: 'the right wall',
};

type Props = {size: Size; plan: Plan; point: ProbePoint};

export function PointWarnings({size, plan, point}: Props): ReactElement {
  const breaches = wallBreaches(size, point).map(
    ({wall, gapMm, neededMm}) => `${mm(gapMm)} from ${WALLS[wall]}, needs ${mm(neededMm)}`,
  );
  const onSpot = positionsOnSpot(plan, point).map(position => position + 1);
  return (
    <>
      {breaches.length > 0 && <Notice tone="fail" text={`Too near: ${breaches.join('; ')}.`} />}
      {onSpot.length > 1 && (
        <Notice
          text={`${capitalised(numbered('point', onSpot))} share this spot. Sample each for its full time.`}
        />
      )}
    </>
  );
}
