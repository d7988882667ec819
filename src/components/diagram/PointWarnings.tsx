import type {ReactElement} from 'react';
import {positionsOnSpot, wallBreaches, type WallBreach} from '../../services/drawing';
import {
  accessTo,
  outOfReach,
  type Plan,
  type ProbePoint,
  type Section,
} from '../../services/sampling';
import {mm} from '../../services/text/numbers';
import {capitalised, numbered} from '../../services/text/words';
import {Notice} from '../base/Notice';

const WALLS: Record<WallBreach['wall'], string> = {
  near: 'the port wall',
  far: 'the far wall',
  left: 'the left wall',
  right: 'the right wall',
};

type Props = {section: Section; plan: Plan; point: ProbePoint; number: number};

export function PointWarnings({section, plan, point, number}: Props): ReactElement {
  const {isOpposite} = accessTo(section, plan, point);
  const walls = isOpposite ? {...WALLS, near: WALLS.far, far: WALLS.near} : WALLS;
  const shortProbeMm = outOfReach(section, plan)?.points.includes(number)
    ? section.probeLengthMm
    : undefined;
  const breaches = wallBreaches(section, point).map(
    ({wall, gapMm, neededMm}) => `${mm(gapMm)} from ${walls[wall]}, needs ${mm(neededMm)}`,
  );
  const onSpot = positionsOnSpot(plan, point).map(position => position + 1);
  return (
    <>
      {breaches.length > 0 && <Notice tone="fail" text={`Too near: ${breaches.join('; ')}.`} />}
      {shortProbeMm !== undefined && (
        <Notice tone="caution" text={`Out of reach of the ${mm(shortProbeMm)} probe.`} />
      )}
      {onSpot.length > 1 && (
        <Notice
          text={`${capitalised(numbered('point', onSpot))} share this spot. Sample each for its full time.`}
        />
      )}
    </>
  );
}
