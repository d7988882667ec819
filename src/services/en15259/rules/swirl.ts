import {z} from 'zod';
import {figureBrief, withoutNoise} from '../../text/numbers';
import {LIMITS} from '../limits';
import type {Rule} from '../types';
import {NOT_CHECKED, PASS, UNCORRECTABLE} from './outcomes';

const LIMIT = `${LIMITS.swirlDeg}°`;
const required = `under ${LIMIT}`;

/** The angle's size: which way the flow turns does not matter. */
const factsSchema = z.object({angleDeg: z.number().optional()});

export const swirl: Rule<z.infer<typeof factsSchema>> = {
  group: 'flow',
  title: 'Flow angle (swirl)',
  topic: 'flow angle',
  plainTopic: 'the angle of the flow to the duct’s axis',
  factsSchema,
  judge(_section, _plan, {swirlDeg}) {
    if (swirlDeg === undefined) return {...NOT_CHECKED, facts: {}};
    const angleDeg = Math.abs(swirlDeg);
    return {...(angleDeg < LIMITS.swirlDeg ? PASS : UNCORRECTABLE), facts: {angleDeg}};
  },
  words({outcome, facts: {angleDeg}}) {
    if (angleDeg === undefined) return {measured: 'Not measured', required};
    const measured = `${figureBrief(angleDeg, LIMITS.swirlDeg)}°`;
    if (outcome === 'pass') return {measured, required, met: `largest flow angle ${measured}`};
    const overDeg = withoutNoise(angleDeg - LIMITS.swirlDeg);
    return {
      measured,
      required,
      explanation: {
        shortfall:
          overDeg === 0
            ? 'The angle is at the limit, and must be under it.'
            : `${figureBrief(overDeg, 0)}° over the limit.`,
        remedy:
          'Report the deviation with the results. Advise a flow straightener upstream, or a section where the swirl has died away.',
        matters:
          'Swirling gas meets the nozzle and the pitot at an angle and throws dust towards the wall. Both the velocity and the dust collected are biased.',
        whyUncorrectable:
          'Swirl comes from the plant upstream, often a fan, a cyclone or a tangential inlet. It is there wherever the points are put.',
      },
      deviation: `The flow was up to ${measured} off the duct’s axis, where EN 15259 requires less than ${LIMIT}.`,
    };
  },
};
