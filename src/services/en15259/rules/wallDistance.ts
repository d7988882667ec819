import {breadthMm, lineLengthMm} from '../../sampling';
import {mm, settle} from '../../text/numbers';
import {LIMITS} from '../limits';
import type {Rule} from '../types';
import {clearanceMm, NARROWEST_MM, narrowSideMm} from '../wall';

type Gap = {nearestMm: number; requiredMm: number};

function gapOf(positionsMm: number[], lengthMm: number): Gap {
  const nearestMm = settle(Math.min(...positionsMm, lengthMm - Math.max(...positionsMm)));
  return {nearestMm, requiredMm: clearanceMm(lengthMm)};
}

const marginMm = (gap: Gap): number => gap.nearestMm - gap.requiredMm;

export const wallDistance: Rule = {
  rule: 'wall-distance',
  title: 'Distance from the wall',
  topic: 'wall distance',
  group: 'plan',
  judge(section, plan) {
    const depths = plan.points.map(point => point.depthMm);
    const offsets = plan.points.flatMap(point => point.offsetMm ?? []);
    const along = gapOf(depths, lineLengthMm(section));
    const across = offsets.length > 0 ? gapOf(offsets, breadthMm(section)) : along;
    const worst = marginMm(across) < marginMm(along) ? across : along;
    const measure = {
      measured: mm(worst.nearestMm) + (worst === along ? '' : ' from the side wall'),
      required: mm(worst.requiredMm),
    };
    if (marginMm(worst) >= 0) return {outcome: 'pass', ...measure};

    const narrowMm = narrowSideMm(section);
    if (narrowMm >= NARROWEST_MM) return {outcome: 'fail', correctable: true, ...measure};
    const clearance = mm(LIMITS.wall.mm);
    return {
      outcome: 'fail',
      correctable: false,
      ...measure,
      explanation: {
        shortfall: `The duct is ${mm(narrowMm)} across, ${mm(NARROWEST_MM - narrowMm)} under the ${mm(NARROWEST_MM)} that one point needs.`,
        matters:
          'Gas slows down near the wall, and a nozzle there can pick up deposits. In so narrow a duct the probe also blocks part of the flow that it measures.',
        whyUncorrectable: `No point can be ${clearance} from the wall: moving it away from one side brings it nearer the other.`,
        remedy: `Sample where the duct is at least ${mm(NARROWEST_MM)} across, or have a wider section fitted. Otherwise sample midway between the walls and report the deviation.`,
        statement: `The duct is ${mm(narrowMm)} across, so no sampling point can keep the required ${clearance} from the wall.`,
      },
    };
  },
};
