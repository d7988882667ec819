import {describeGrid} from '../sampling';
import {traversesOf} from './assessment';
import type {Calculation} from './calculation';
import type {Results} from './results';
import type {Table} from './table';
import {sameTraverseGrid, type Traverse} from './traverse';

function tableOf({rows}: Traverse, flow: Results['flow']): Table {
  const velocities = new Map(flow?.points.map(each => [each.number, each.velocityMs]));
  return {
    columns: [
      {name: 'Point'},
      {name: 'Δp', unit: 'Pa'},
      ...(flow ? [{name: 'Velocity', unit: 'm/s', decimals: 2}] : []),
    ],
    rows: rows.map(({deltaPPa}, position) => [
      position + 1,
      deltaPPa,
      ...(flow ? [velocities.get(position + 1)] : []),
    ]),
  };
}

/** Each traverse, the plan's own first. The one that the results come from has its velocities. */
export function readingTables(calculation: Calculation): (Table & {title: string})[] {
  const {own, earlier} = traversesOf(calculation);
  const {flow, preliminary} = calculation.outcome.results;
  const isInUse = (traverse: Traverse): boolean =>
    preliminary ? sameTraverseGrid(preliminary.grid, traverse) : traverse === own;
  return [...(own ? [own] : []), ...earlier].map(traverse => ({
    title:
      traverse === own ? 'Traverse' : `Earlier traverse, ${describeGrid(traverse.shape, traverse)}`,
    ...tableOf(traverse, isInUse(traverse) ? flow : undefined),
  }));
}
