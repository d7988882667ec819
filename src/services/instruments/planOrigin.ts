import {v4 as uuid} from 'uuid';
import type {Calculation} from '../calculation/calculation';
import {chosenNozzle} from '../calculation/results';
import {revisionOf} from '../calculation/summary';
import {accessTo, portLetter} from '../sampling';
import {checksum} from '../text/checksum';
import type {SentPlan} from './messages';

/** The depths are those of the positions table. Where a line has two ports, a point names its own. */
export function pointsToSend({section, outcome: {plan}}: Calculation): SentPlan['points'] {
  if (!section.portsOnBothSides) return plan.points;
  return plan.points.map(point => {
    const {depthMm, port} = accessTo(section, plan, point);
    return {...point, depthMm, port: portLetter(port)};
  });
}

const markOf = (text: string): string => checksum(text).toString(36);

function planMarkOf(calculation: Calculation): string {
  const points = pointsToSend(calculation).map(({line, index, depthMm, offsetMm, port}) => [
    line,
    index,
    depthMm,
    offsetMm,
    port,
  ]);
  return markOf(JSON.stringify([chosenNozzle(calculation.outcome.results)?.diameterMm, points]));
}

/**
 * The id holds the calculation's id and marks of what was sent, so any phone that has the calculation
 * can recognise it. Its last part tells one sending from the next.
 */
export function newPlanId(calculation: Calculation): string {
  const marks = [planMarkOf(calculation), markOf(revisionOf(calculation))];
  return [calculation.id, ...marks, uuid().slice(0, 8)].join('.');
}

export type PlanSource = {calculationId: string; planMark: string; revisionMark: string};

/** Undefined for an id that this app did not make from a calculation. */
export function sourceOf(planId: string): PlanSource | undefined {
  const [, calculationId, planMark, revisionMark] =
    /^(.+)\.([0-9a-z]{1,7})\.([0-9a-z]{1,7})\.[0-9a-f]{8}$/.exec(planId) ?? [];
  if (!calculationId || !planMark || !revisionMark) return undefined;
  return {calculationId, planMark, revisionMark};
}

export type PlanOrigin =
  | {state: 'unknown'}
  | {state: 'absent' | 'unreadable'; calculationId: string}
  | {state: 'unchanged' | 'edited' | 'plan-changed'; calculationId: string; name: string};

export function originIn(calculation: Calculation, source: PlanSource): PlanOrigin {
  const named = {calculationId: calculation.id, name: calculation.name};
  if (planMarkOf(calculation) !== source.planMark) return {state: 'plan-changed', ...named};
  const isSameRevision = markOf(revisionOf(calculation)) === source.revisionMark;
  return {state: isSameRevision ? 'unchanged' : 'edited', ...named};
}

export function describeOrigin(origin: PlanOrigin): {name: string; note?: string} {
  switch (origin.state) {
    case 'unknown':
      return {name: 'Not known', note: 'The plan’s id names no calculation.'};
    case 'absent':
      return {name: 'Not on this phone', note: 'It was deleted, or sent from another phone.'};
    case 'unreadable':
      return {name: 'Cannot be opened', note: 'It is on this phone, but could not be read.'};
    case 'unchanged':
      return {name: origin.name};
    case 'edited':
      return {name: origin.name, note: 'It has changed since, but not in its nozzle or points.'};
    case 'plan-changed':
      return {
        name: origin.name,
        note: 'Its nozzle or points now differ from those that were sent.',
      };
  }
}
