import {layOut, type Plan, type Section} from '../sampling';
import {listChanges, type Correction} from './changes';
import {meetsMinimum, raiseGrid} from './grids';
import {clearOfWall} from './wall';

export type Proposal = {plan: Plan; corrections: Correction[]};

/** Raises the grid to the minimum, then moves what is too near a wall. Nothing else changes. */
export function correct(section: Section, plan: Plan): Proposal {
  const raised = meetsMinimum(section, plan) ? plan : layOut(section, raiseGrid(section, plan));
  const mended = clearOfWall(section, raised);
  return {plan: mended, corrections: listChanges(section, plan, mended)};
}
