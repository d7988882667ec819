import {
  accessTo,
  outOfReach,
  portLetter,
  type Plan,
  type ProbePoint,
  type Section,
} from '../sampling';
import {mm} from '../text/numbers';
import {numbered} from '../text/words';
import {BASIS_WORDS} from './figures';
import {pointFigures, type Results} from './results';
import {tableOf, type Table} from './table';

/** The positions table, the same on screen and in exports. Its rows are in running order. */
export function positionsOf(section: Section, plan: Plan, results: Results): Table {
  const figures = pointFigures(results);
  const points = plan.points.map((point, position) => ({
    ...point,
    ...accessTo(section, plan, point),
    number: position + 1,
  }));
  return {
    ...tableOf(points, [
      {name: 'Point', of: point => point.number},
      {name: 'Line', of: point => point.line},
      {name: 'Port', of: point => portLetter(point.port)},
      {name: 'Offset', unit: 'mm', of: point => point.offsetMm},
      {name: 'Depth', unit: 'mm', of: point => point.depthMm},
      {name: 'Mark', unit: 'mm', of: point => point.markMm},
      {
        name: 'Set',
        unit: 'L/min',
        decimals: 2,
        of: point => figures.get(point.number)?.flowToSetLmin,
      },
    ]),
    flag: {
      word: 'Out of reach',
      rows: outOfReach(section, plan)?.points.map(each => each - 1) ?? [],
    },
  };
}

/** "Port A, mark 230 mm", or the depth until the port length is known. */
export function describePlace(section: Section, plan: Plan, point: ProbePoint): string {
  const {port, markMm, depthMm} = accessTo(section, plan, point);
  const where = markMm === undefined ? `depth ${mm(depthMm)}` : `mark ${mm(markMm)}`;
  return `Port ${portLetter(port)}, ${where}`;
}

export function positionsKey(section: Section, results: Results): string {
  const {sizing} = results;
  const hasFlows = [...pointFigures(results).values()].some(
    each => each.flowToSetLmin !== undefined,
  );
  return [
    `Depth is from the inner wall at the ${section.portsOnBothSides ? 'point’s nearer ' : ''}port.`,
    section.shape === 'rectangular' && 'Offset is from the left wall, seen from port A’s side.',
    section.portLengthMm === undefined
      ? 'The port length is not given, so there are no probe marks.'
      : 'Mark is where to tape the probe: depth plus port length.',
    hasFlows &&
      sizing?.kind === 'sized' &&
      `Set is the flow to set at that point, ${BASIS_WORDS[sizing.basis]}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says which points the probe misses, the probe needed, and what opposite ports would gain. */
export function reachNote(section: Section, plan: Plan): string | undefined {
  const shortfall = outOfReach(section, plan);
  const {probeLengthMm, portLengthMm} = section;
  if (!shortfall || probeLengthMm === undefined) return undefined;
  const {points, neededMm, fromBothSides} = shortfall;
  const needed = (lengthMm: number): string =>
    mm(lengthMm) + (portLengthMm === undefined ? ' plus the port length' : '');
  const miss = `A ${mm(probeLengthMm)} probe cannot reach ${points.length} of the ${plan.points.length}: ${numbered('point', points)}. It takes ${needed(neededMm)}.`;
  if (!fromBothSides || fromBothSides.neededMm >= neededMm) return miss;
  const left = fromBothSides.points.length;
  const gain = left === 0 ? 'which this probe has' : `and this probe would miss ${left}`;
  return `${miss} With ports on both sides it would take ${needed(fromBothSides.neededMm)}, ${gain}.`;
}
