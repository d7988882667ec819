import {describeGrid, pointCount as countOf, type Size} from '../../sampling';
import {meetsMinimum, minimumFor, suggestGrid} from '../grids';
import {LIMITS} from '../limits';
import type {Rule} from '../types';

export function describeMinimum(size: Size): string {
  const least = minimumFor(size);
  if (size.shape === 'circular' || countOf(least) === least.points)
    return describeGrid(size.shape, least);
  return `${least.points} points (at least ${least.lines} × ${least.pointsPerLine})`;
}

export const pointCount: Rule = {
  rule: 'point-count',
  title: 'Number of points',
  topic: 'number of points',
  group: 'plan',
  judge(section, plan) {
    const measure = {
      measured: describeGrid(section.shape, plan),
      required: describeMinimum(section),
    };
    if (!meetsMinimum(section, plan)) return {outcome: 'fail', correctable: true, ...measure};
    if (section.shape === 'rectangular') return {outcome: 'pass', ...measure};

    const offer = suggestGrid(section);
    if (countOf(plan) >= countOf(offer)) return {outcome: 'pass', ...measure};
    const note = `${countOf(plan)} points pass the table, but are under ${LIMITS.pointsPerM2} per m² in this duct. ${countOf(offer)} are suggested.`;
    return {outcome: 'pass', ...measure, note, offer};
  },
};
