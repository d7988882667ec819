import {z} from 'zod';
import {breadthMm, lineLengthMm} from '../../sampling';
import {mm, withoutNoise} from '../../text/numbers';
import {LIMITS} from '../limits';
import type {Rule} from '../types';
import {clearanceMm, NARROWEST_MM, narrowSideMm} from '../wall';
import {CORRECTABLE, PASS, UNCORRECTABLE} from './outcomes';

const factsSchema = z.object({
  nearestMm: z.number(),
  requiredMm: z.number(),
  /** A line is nearest, to a side wall, and not a point to an end of its line. */
  isSideWall: z.boolean(),
});
type Gap = z.infer<typeof factsSchema>;

function gapOf(positionsMm: number[], lengthMm: number, isSideWall: boolean): Gap {
  const nearestMm = withoutNoise(Math.min(...positionsMm, lengthMm - Math.max(...positionsMm)));
  return {nearestMm, requiredMm: clearanceMm(lengthMm), isSideWall};
}

const marginMm = (gap: Gap): number => gap.nearestMm - gap.requiredMm;

export const wallDistance: Rule<Gap> = {
  group: 'plan',
  title: 'Distance from the wall',
  topic: 'wall distance',
  plainTopic: 'the distance of the points from the wall',
  factsSchema,
  judge(section, plan) {
    const depths = plan.points.map(point => point.depthMm);
    const offsets = plan.points.flatMap(point => point.offsetMm ?? []);
    const along = gapOf(depths, lineLengthMm(section), false);
    const across = offsets.length > 0 ? gapOf(offsets, breadthMm(section), true) : along;
    const facts = marginMm(across) < marginMm(along) ? across : along;
    if (marginMm(facts) >= 0) return {...PASS, facts};
    return {...(narrowSideMm(section) >= NARROWEST_MM ? CORRECTABLE : UNCORRECTABLE), facts};
  },
  words({outcome, correctable, facts: {nearestMm, requiredMm, isSideWall}}, section) {
    const wall = isSideWall ? 'the side wall' : 'the wall';
    const measure = {measured: `${mm(nearestMm)} from ${wall}`, required: mm(requiredMm)};
    if (outcome === 'pass') return measure;
    if (correctable) {
      const deviation = `The outermost ${isSideWall ? 'line' : 'point'} is ${measure.measured}, where EN 15259 requires ${mm(Math.ceil(requiredMm))}.`;
      return {...measure, deviation};
    }
    const narrowMm = narrowSideMm(section);
    const clearance = mm(LIMITS.wall.mm);
    return {
      ...measure,
      explanation: {
        shortfall: `The duct is ${mm(narrowMm)} across, ${mm(NARROWEST_MM - narrowMm)} under the ${mm(NARROWEST_MM)} that one point needs.`,
        remedy: `Sample where the duct is at least ${mm(NARROWEST_MM)} across. If it is nowhere that wide, sample midway between the walls and report the deviation.`,
        matters:
          'Gas slows down near the wall, and a nozzle there can pick up deposits. In so narrow a duct the probe also blocks part of the flow that it measures.',
        whyUncorrectable: `No point can be ${clearance} from the wall: moving it away from one side brings it nearer the other.`,
      },
      deviation: `The duct is ${mm(narrowMm)} across, so no sampling point can keep the ${clearance} from the wall that EN 15259 requires.`,
    };
  },
};
