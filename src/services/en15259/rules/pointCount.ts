import {z} from 'zod';
import {describeGrid, gridOf, pointCount as countOf, type Shape} from '../../sampling';
import {counted} from '../../text/words';
import {meetsMinimum, minimumFor, minimumSchema, suggestGrid, type Minimum} from '../grids';
import {LIMITS} from '../limits';
import {gridFactsSchema, type Rule} from '../types';
import {CORRECTABLE, PASS} from './outcomes';

const factsSchema = z.object({planned: gridFactsSchema, least: minimumSchema});

export function describeMinimum(shape: Shape, least: Minimum): string {
  if (shape === 'circular' || countOf(least) === least.points) return describeGrid(shape, least);
  return `${least.points} points (at least ${least.lines} × ${least.pointsPerLine})`;
}

export const pointCount: Rule<z.infer<typeof factsSchema>> = {
  group: 'plan',
  title: 'Number of points',
  topic: 'number of points',
  plainTopic: 'the number of sampling points',
  factsSchema,
  judge(section, plan) {
    const facts = {planned: gridOf(plan), least: minimumFor(section)};
    if (!meetsMinimum(section, plan)) return {...CORRECTABLE, facts};
    const offer = suggestGrid(section);
    const isThin = section.shape === 'circular' && countOf(plan) < countOf(offer);
    return {...PASS, ...(isThin && {offer}), facts};
  },
  words({outcome, offer, facts: {planned, least}}, {shape}) {
    const eachLine = shape === 'circular' ? '' : ` with ${least.pointsPerLine} or more on each`;
    return {
      measured: describeGrid(shape, planned),
      required: describeMinimum(shape, least),
      note:
        offer &&
        `${countOf(planned)} points pass the table, but are under ${LIMITS.pointsPerM2} per m² in this duct. ${countOf(offer)} are suggested.`,
      deviation:
        outcome === 'fail'
          ? `In a duct of this size EN 15259 requires at least ${least.points} points, on at least ${counted(least.lines, 'line')}${eachLine}.`
          : undefined,
    };
  },
};
