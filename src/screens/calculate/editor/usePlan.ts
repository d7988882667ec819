import {planOf} from '../../../services/calculation/assessment';
import {describePlace} from '../../../services/calculation/positions';
import {
  readPlanning,
  type PlanForm,
  type PlanningState,
} from '../../../services/editor/readPlanning';
import {accessTo, portLetter, type Plan, type Section} from '../../../services/sampling';
import {figure} from '../../../services/text/numbers';

/** “A 222”, and “Port A, mark 222 mm”. */
export type Place = {brief: string; inFull: string};

export type PlannedPoints = Pick<PlanningState, 'section' | 'grid'> & {
  plan?: Plan;
  places: Place[];
};

function placesOf(section: Section, plan: Plan): Place[] {
  return plan.points.map(point => {
    const {port, markMm, depthMm} = accessTo(section, plan, point);
    const brief = `${portLetter(port)} ${figure(markMm ?? depthMm)}`;
    return {brief, inFull: describePlace(section, plan, point)};
  });
}

function plannedPoints(form: PlanForm): PlannedPoints {
  const {section, grid, planning} = readPlanning(form);
  const plan = planning && planOf(planning);
  return {section, grid, plan, places: section && plan ? placesOf(section, plan) : []};
}

/** Unlike the draft's state, it stays the same object while readings are typed, so rows are not drawn again. */
export function usePlan({section, grids, accepted}: PlanForm): PlannedPoints {
  'use memo';
  return plannedPoints({section, grids, accepted});
}
