import {z} from 'zod';
import {kelvin} from '../../sampling';
import {figure, figureBrief, figureNear, withoutNoise} from '../../text/numbers';
import {LIMITS} from '../limits';
import {takenSchema, traverseRule, type Taken} from './traverseRule';

const LIMIT = `${LIMITS.velocityRatio} : 1`;

/** Goes with the square of the velocity: hotter gas is lighter, so it runs faster at the same Δp. */
const squaredSpeedOf = ({deltaPPa, tempC = 0}: Taken): number => deltaPPa * kelvin(tempC);

const ratioOf = (fastest: Taken, slowest: Taken): number =>
  withoutNoise(Math.sqrt(squaredSpeedOf(fastest) / squaredSpeedOf(slowest)));

const atPoint = ({deltaPPa, tempC, number}: Taken): string =>
  `${figureBrief(deltaPPa, 0)} Pa${tempC === undefined ? '' : ` (${figure(tempC, 0)} °C)`} at point ${number}`;

export const velocityRatio = traverseRule({
  title: 'Highest to lowest velocity',
  topic: 'velocity ratio',
  plainTopic: 'the ratio of highest to lowest velocity',
  required: `under ${LIMIT}`,
  figuresSchema: z.object({slowest: takenSchema, fastest: takenSchema}),
  weigh(taken) {
    const slowest = taken.reduce((a, b) => (squaredSpeedOf(b) < squaredSpeedOf(a) ? b : a));
    const fastest = taken.reduce((a, b) => (squaredSpeedOf(b) > squaredSpeedOf(a) ? b : a));
    const passes = slowest.deltaPPa > 0 && ratioOf(fastest, slowest) < LIMITS.velocityRatio;
    return {passes, figures: {slowest, fastest}};
  },
  words({slowest, fastest}, source) {
    const isStill = slowest.deltaPPa === 0;
    const measured = isStill
      ? `No flow at point ${slowest.number}`
      : `${figureNear(ratioOf(fastest, slowest), LIMITS.velocityRatio, 1)} : 1`;
    return {
      measured,
      met: source.points > 1 ? `velocity ratio ${measured}` : 'no velocity ratio with one point',
      explanation: {
        shortfall: isStill
          ? `Δp is ${atPoint(slowest)}${source.label}, so no ratio can be met.`
          : `Δp runs from ${atPoint(slowest)} to ${atPoint(fastest)}${source.label}.`,
        remedy:
          'Repeat the highest and lowest readings at a steady plant load. If they stand, report the deviation, and advise a section further from the disturbance or a flow straightener.',
        matters:
          'In so uneven a flow, a small part of the duct carries most of the gas and dust, and a grid of points no longer gives a dependable mean.',
        whyUncorrectable:
          'The readings describe the flow at this section. Other points would sample the same uneven flow.',
      },
      deviation: isStill
        ? `With no flow at point ${slowest.number} of ${source.name}, the ratio of highest to lowest velocity was not under the ${LIMIT} that EN 15259 requires.`
        : `In ${source.name} the ratio of highest to lowest velocity was ${measured}, where EN 15259 requires less than ${LIMIT}.`,
    };
  },
});
