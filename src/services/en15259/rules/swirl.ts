import {figure} from '../../text/numbers';
import {LIMITS} from '../limits';
import type {Rule} from '../types';

const required = `under ${LIMITS.swirlDeg}°`;

export const swirl: Rule = {
  rule: 'swirl',
  title: 'Flow angle (swirl)',
  topic: 'flow angle',
  group: 'flow',
  judge(_section, _plan, {swirlDeg}) {
    if (swirlDeg === undefined) return {outcome: 'not-checked', missing: 'Not measured', required};
    const measured = `${figure(swirlDeg)}°`;
    const overDeg = Math.abs(swirlDeg) - LIMITS.swirlDeg;
    if (overDeg < 0) return {outcome: 'pass', measured, required};
    return {
      outcome: 'fail',
      correctable: false,
      measured,
      required,
      explanation: {
        shortfall:
          overDeg === 0
            ? 'The angle is at the limit, and must be under it.'
            : `${figure(overDeg)}° over the limit.`,
        matters:
          'Swirling gas meets the nozzle and the pitot at an angle and throws dust towards the wall. Both the velocity and the dust collected are biased.',
        whyUncorrectable:
          'Swirl comes from the plant upstream, often a fan, a cyclone or a tangential inlet. It is there wherever the points are put.',
        remedy:
          'Have a flow straightener fitted upstream, or use a section where the swirl has died away. Until then, report the deviation with the results.',
        statement: `The largest angle between the flow and the duct axis was ${measured}; ${required} is required.`,
      },
    };
  },
};
