import {figure} from '../../text/numbers';
import {numbered} from '../../text/words';
import {LIMITS} from '../limits';
import {traverseRule} from './traverseRule';

const LIMIT = `${LIMITS.deltaPPa} Pa`;

export const minPressure = traverseRule({
  rule: 'min-pressure',
  title: 'Lowest pitot pressure',
  topic: 'lowest Δp',
  required: `over ${LIMIT}`,
  weigh(taken, source) {
    const measured = `${figure(Math.min(...taken.map(reading => reading.deltaPPa)))} Pa`;
    const low = taken
      .filter(reading => reading.deltaPPa <= LIMITS.deltaPPa)
      .map(({number}) => number);
    if (low.length === 0) return {measured};
    const where = numbered('point', low) + source;
    return {
      measured,
      explanation: {
        shortfall: `Δp is ${LIMIT} or less at ${where}.`,
        matters:
          'A pitot tube cannot measure so small a pressure reliably. The velocity there is uncertain, and so are the sampling rate and the flow that the emission is worked out from.',
        whyUncorrectable:
          'The slow gas is part of the duct. Moving or dropping its points would hide it and overstate the flow.',
        remedy:
          'Check the pitot and its hoses for leaks and blockage, zero the manometer and measure again. If the reading stands, measure at a higher plant load or in a narrower section, or report the deviation.',
        statement: `The pitot differential pressure was ${LIMIT} or less at ${where} (lowest ${measured}); more than ${LIMIT} is required at every point.`,
      },
    };
  },
});
