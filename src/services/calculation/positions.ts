import {probeMarkMm, type Plan, type ProbePoint, type Section} from '../sampling';
import {mm} from '../text/numbers';
import type {Table} from './table';

/** The positions table, the same on screen and in exports. Its rows are in running order. */
export function positionsOf(section: Section, plan: Plan): Table {
  const columns = [
    {name: 'Point'},
    {name: 'Line'},
    ...(section.shape === 'rectangular' ? [{name: 'Offset', unit: 'mm'}] : []),
    {name: 'Depth', unit: 'mm'},
    ...(section.portLengthMm === undefined ? [] : [{name: 'Mark', unit: 'mm'}]),
  ];
  const rows = plan.points.map((point, position) =>
    [position + 1, point.line, point.offsetMm, point.depthMm, probeMarkMm(section, point)].filter(
      cell => cell !== undefined,
    ),
  );
  return {columns, rows};
}

/** "Line 1, mark 230 mm", or the depth until the port length is known. */
export function describePlace(section: Section, point: ProbePoint): string {
  const markMm = probeMarkMm(section, point);
  const where = markMm === undefined ? `depth ${mm(point.depthMm)}` : `mark ${mm(markMm)}`;
  return `Line ${point.line}, ${where}`;
}

export function positionsKey(section: Section): string {
  return [
    'Depth is from the inner wall at the port.',
    section.shape === 'rectangular' && 'Offset is from the left wall, seen from the ports.',
    section.portLengthMm === undefined
      ? 'Enter the port length to get the probe marks.'
      : 'Mark is where to tape the probe: depth plus port length.',
  ]
    .filter(Boolean)
    .join(' ');
}
