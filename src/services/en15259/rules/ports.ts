import {z} from 'zod';
import {describeGrid, type Grid, type Shape} from '../../sampling';
import {counted} from '../../text/words';
import {minimumFor, suggestGrid} from '../grids';
import type {Rule, RuleWords} from '../types';
import {NOT_CHECKED, PASS, UNCORRECTABLE} from './outcomes';

const factsSchema = z.object({
  portCount: z.int().optional(),
  planLines: z.int(),
  leastLines: z.int(),
});
type Facts = z.infer<typeof factsSchema>;
type Failure = Pick<RuleWords, 'explanation' | 'deviation'>;

const sectionHas = (portCount: number): string =>
  `The section has ${portCount === 0 ? 'no usable port' : counted(portCount, 'usable port')}`;

function planHasTooManyLines(
  {portCount, planLines}: Required<Facts>,
  shape: Shape,
  offer: Grid,
): Failure {
  return {
    explanation: {
      shortfall: `The plan has ${counted(planLines - portCount, 'line')} more than there are ports. The site itself has enough.`,
      remedy: `Use ${describeGrid(shape, offer)}, which meets the minimum and fits the ports.`,
      matters:
        'Each line is reached through its own port, so part of this plan could not be sampled.',
      whyUncorrectable: 'Automatic correction never takes lines away from a plan.',
    },
    deviation: `${sectionHas(portCount)}, enough for a duct of this size but not for the ${planLines} lines planned.`,
  };
}

function siteHasTooFewPorts(
  {portCount, planLines, leastLines}: Required<Facts>,
  shape: Shape,
): Failure {
  const lacking = leastLines - portCount;
  const where =
    shape === 'circular'
      ? `in the sampling plane${leastLines > 1 ? ', so that two lines cross at right angles' : ''}`
      : 'along the width, so that each line has its own';
  const today =
    portCount === 0
      ? 'Nothing can be sampled here today.'
      : 'Today, sample what can be reached and report the deviation.';
  return {
    explanation: {
      shortfall: `${counted(lacking, 'port')} short of the ${leastLines} that this duct needs${planLines > leastLines ? `; the chosen plan needs ${planLines}` : ''}.`,
      remedy: `${today} Have ${counted(lacking, portCount === 0 ? 'port' : 'more port')} fitted or freed ${where}.`,
      matters:
        'Each line is reached through its own port. With too few, part of the cross-section is never sampled, and any difference in flow or dust there is missed.',
      whyUncorrectable:
        'More points on the lines that can be reached do not cover the ones that cannot.',
    },
    deviation: `${sectionHas(portCount)}, where EN 15259 requires ${leastLines} in a duct of this size.`,
  };
}

export const ports: Rule<Facts> = {
  group: 'plan',
  title: 'Sampling ports',
  topic: 'ports',
  plainTopic: 'the number of sampling ports',
  factsSchema,
  judge(section, plan) {
    const {portCount} = section;
    const facts = {portCount, planLines: plan.lines, leastLines: minimumFor(section).lines};
    if (portCount === undefined) return {...NOT_CHECKED, facts};
    if (portCount < facts.leastLines) return {...UNCORRECTABLE, facts};
    return portCount < plan.lines
      ? {...UNCORRECTABLE, offer: suggestGrid(section), facts}
      : {...PASS, facts};
  },
  words({outcome, offer, facts}, {shape}) {
    const {portCount} = facts;
    const required = String(Math.max(facts.planLines, facts.leastLines));
    if (portCount === undefined) return {measured: 'Not entered', required};
    const measure = {measured: counted(portCount, 'port'), required};
    if (outcome === 'pass') return measure;
    const known = {...facts, portCount};
    return {
      ...measure,
      ...(offer ? planHasTooManyLines(known, shape, offer) : siteHasTooFewPorts(known, shape)),
    };
  },
};
