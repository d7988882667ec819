import {z} from 'zod';
import {figureBrief} from '../../text/numbers';
import {numbered} from '../../text/words';
import {LIMITS} from '../limits';
import {traverseRule} from './traverseRule';

const LIMIT = `${LIMITS.deltaPPa} Pa`;

export const minPressure = traverseRule({
  title: 'Lowest pitot pressure',
  topic: 'lowest Δp',
  plainTopic: 'the lowest pitot pressure',
  required: `over ${LIMIT}`,
  figuresSchema: z.object({lowestPa: z.number(), lowPoints: z.array(z.int())}),
  weigh(taken) {
    const lowestPa = Math.min(...taken.map(reading => reading.deltaPPa));
    const lowPoints = taken.flatMap(({number, deltaPPa}) =>
      deltaPPa <= LIMITS.deltaPPa ? number : [],
    );
    return {passes: lowPoints.length === 0, figures: {lowestPa, lowPoints}};
  },
  words({lowestPa, lowPoints}, source) {
    const measured = `${figureBrief(lowestPa, LIMITS.deltaPPa)} Pa`;
    const where = numbered('point', lowPoints);
    const found =
      lowPoints.length === 1
        ? `${measured} at ${where}`
        : `${LIMIT} or less at ${where} (lowest ${measured})`;
    return {
      measured,
      met: `lowest pitot pressure ${measured}`,
      explanation: {
        shortfall: `Δp is ${LIMIT} or less at ${where}${source.label}.`,
        remedy:
          'Check the pitot and its hoses for leaks and blockage, zero the manometer and measure again. If the reading stands, measure at a higher plant load or in a narrower section, or report the deviation.',
        matters:
          'A pitot tube cannot measure so small a pressure reliably. The velocity there is uncertain, and so are the sampling rate and the flow that the emission is worked out from.',
        whyUncorrectable:
          'The slow gas is part of the duct. Moving or dropping its points would hide it and overstate the flow.',
      },
      deviation: `In ${source.name} the pitot pressure was ${found}, where EN 15259 requires more than ${LIMIT}.`,
    };
  },
});
