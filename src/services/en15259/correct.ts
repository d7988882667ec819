import {layOut, type Plan, type Section} from '../sampling';
import {listChanges} from './changes';
import {meetsMinimum, raiseGrid} from './grids';
import type {Correction} from './types';
import {clearOfWall} from './wall';

/** Raises the grid to the minimum, then moves what is too near a wall. Nothing else changes. */
export function correct(section: Section, plan: Plan): {plan: Plan; corrections: Correction[]} {
  const raised = meetsMinimum(section, plan) ? plan : layOut(section, raiseGrid(section, plan));
  const mended = clearOfWall(section, raised);
  return {plan: mended, corrections: listChanges(section, plan, mended)};
}
