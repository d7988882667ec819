import {figure, figureApart, settle} from '../../text/numbers';
import {LIMITS} from '../limits';
import {traverseRule, type Taken} from './traverseRule';

const LIMIT = `${LIMITS.velocityRatio} : 1`;

/** Velocity goes with √Δp. */
const PRESSURE_RATIO = LIMITS.velocityRatio ** 2;

const atPoint = ({deltaPPa, number}: Taken): string => `${figure(deltaPPa)} Pa at point ${number}`;

export const velocityRatio = traverseRule({
  rule: 'velocity-ratio',
  title: 'Highest to lowest velocity',
  topic: 'velocity ratio',
  required: `under ${LIMIT}`,
  weigh(taken, source) {
    const low = taken.reduce((a, b) => (b.deltaPPa < a.deltaPPa ? b : a));
    const high = taken.reduce((a, b) => (b.deltaPPa > a.deltaPPa ? b : a));
    const isStill = low.deltaPPa === 0;
    const measured = isStill
      ? `No flow at point ${low.number}`
      : `${figureApart(Math.sqrt(high.deltaPPa / low.deltaPPa), [LIMITS.velocityRatio], 1)} : 1`;
    if (settle(high.deltaPPa) < settle(PRESSURE_RATIO * low.deltaPPa)) return {measured};
    return {
      measured,
      explanation: {
        shortfall: isStill
          ? `Δp is ${atPoint(low)}${source}, so no ratio can be met.`
          : `Δp runs from ${atPoint(low)} to ${atPoint(high)}${source}. With that highest reading, the lowest must be over a ninth of it.`,
        matters:
          'In so uneven a flow, a small part of the duct carries most of the gas and dust, and a grid of points no longer gives a dependable mean.',
        whyUncorrectable:
          'The readings describe the flow at this section. Other points would sample the same uneven flow.',
        remedy:
          'Repeat the highest and lowest readings at a steady plant load. If they stand, use a section further from the disturbance, have a flow straightener fitted, or report the deviation.',
        statement: isStill
          ? `No flow was measured at point ${low.number}${source}, so the ratio of highest to lowest velocity is not under the required ${LIMIT}.`
          : `The ratio of highest to lowest velocity was ${measured}${source} (Δp ${atPoint(high)}, ${atPoint(low)}); under ${LIMIT} is required.`,
      },
    };
  },
});
