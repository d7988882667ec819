import {describeGrid} from '../../sampling';
import {counted} from '../../text/words';
import {minimumFor, suggestGrid} from '../grids';
import type {Rule} from '../types';

export const ports: Rule = {
  rule: 'ports',
  title: 'Sampling ports',
  topic: 'ports',
  group: 'plan',
  judge(section, plan) {
    const leastLines = minimumFor(section).lines;
    const needed = Math.max(plan.lines, leastLines);
    const required = String(needed);
    const {portCount} = section;
    if (portCount === undefined) return {outcome: 'not-checked', missing: 'Not entered', required};

    const measured = String(portCount);
    if (portCount >= needed) return {outcome: 'pass', measured, required};

    const failure = {outcome: 'fail', correctable: false, measured, required} as const;
    const has = counted(portCount, 'usable port');
    if (portCount >= leastLines) {
      const offer = suggestGrid(section);
      return {
        ...failure,
        offer,
        explanation: {
          shortfall: `The plan has ${counted(plan.lines - portCount, 'line')} more than there are ports. The site itself has enough.`,
          matters:
            'Each line is reached through its own port, so part of this plan could not be sampled.',
          whyUncorrectable: 'Automatic correction never takes lines away from a plan.',
          remedy: `Use ${describeGrid(section.shape, offer)}, which meets the minimum and fits the ports.`,
          statement: `The chosen plan has ${counted(plan.lines, 'sampling line')} and the section has ${has}; a plan of ${describeGrid(section.shape, offer)} would fit.`,
        },
      };
    }
    const lacking = leastLines - portCount;
    const where =
      section.shape === 'circular'
        ? `in the sampling plane${leastLines > 1 ? ', so that two lines cross at right angles' : ''}`
        : 'along the width, so that each line has its own';
    return {
      ...failure,
      explanation: {
        shortfall: `${counted(lacking, 'port')} short of the ${leastLines} that this duct needs${plan.lines > leastLines ? `; the chosen plan needs ${plan.lines}` : ''}.`,
        matters:
          'Each line is reached through its own port. With too few, part of the cross-section is never sampled, and any difference in flow or dust there is missed.',
        whyUncorrectable:
          'More points on the lines that can be reached do not cover the ones that cannot.',
        remedy: `Fit or free ${counted(lacking, 'more port')} ${where}. Until then, sample the lines that can be reached and report the deviation.`,
        statement: `The section has ${has}, where a duct of this size requires ${leastLines}.`,
      },
    };
  },
};
