import {describeGrid} from '../sampling';
import {traversesOf} from './assessment';
import type {Calculation} from './calculation';
import type {Results} from './results';
import {tableOf, type Table} from './table';
import {countRead, isSuperseded, sameTraverseGrid, type Traverse} from './traverse';

function traverseTable({rows}: Traverse, flow: Results['flow']): Table {
  const velocities = new Map(flow?.points.map(each => [each.number, each.velocityMs]));
  return tableOf(rows, [
    {name: 'Point', of: (_, position) => position + 1},
    {name: 'Δp', unit: 'Pa', of: row => row.deltaPPa},
    {name: 'Gas', unit: '°C', of: row => row.pointTempC},
    {name: 'Velocity', unit: 'm/s', decimals: 2, of: (_, position) => velocities.get(position + 1)},
  ]);
}

/** Says why a failing reading in it may stand beside a verdict that passes. */
function earlierTitle(traverse: Traverse, {traverses, section}: Calculation): string {
  const isReplaced = countRead(traverse) > 0 && isSuperseded(traverse, traverses, section);
  return `Earlier traverse, ${describeGrid(traverse.shape, traverse)}${isReplaced ? ', replaced by a later one' : ''}`;
}

/** Each traverse, the plan's own first. The one that the results come from has its velocities. */
export function readingTables(
  calculation: Calculation,
): (Table & {title: string; isOwn: boolean})[] {
  const {own, earlier} = traversesOf(calculation);
  const {flow, preliminary} = calculation.outcome.results;
  const isInUse = (traverse: Traverse): boolean =>
    preliminary ? sameTraverseGrid(preliminary.grid, traverse) : traverse === own;
  return [...(own ? [own] : []), ...earlier].map(traverse => ({
    title: traverse === own ? 'Traverse' : earlierTitle(traverse, calculation),
    isOwn: traverse === own,
    ...traverseTable(traverse, isInUse(traverse) ? flow : undefined),
  }));
}
