import {
  clearOfWall,
  listChanges,
  verdictOn,
  type Correction,
  type Readings,
  type Verdict,
} from '../en15259';
import {layOut, sameGrid, type Plan, type Section} from '../sampling';
import type {Calculation, Traverse, TraverseGrid} from './calculation';

/** The part of a calculation that the EN 15259 check looks at. */
export type Survey = Pick<
  Calculation,
  'section' | 'grid' | 'suggested' | 'correctedFrom' | 'traverses' | 'swirlDeg' | 'reverseFlow'
> & {name?: string};

export type Assessment = {
  section: Section;
  plan: Plan;
  /** The plan before the accepted correction or the suggestion's wall moves. */
  before: Plan;
  corrections: Correction[];
  /** The wall moves that the suggested plan comes with. They are not corrections. */
  suggestedMoves: Correction[];
  readings: Readings;
  /** Traverses on other grids, the latest first. */
  earlier: Traverse[];
  verdict: Verdict;
};

export function sameTraverseGrid(a: TraverseGrid, b: TraverseGrid): boolean {
  return a.shape === b.shape && sameGrid(a, b);
}

export function assess(survey: Survey): Assessment {
  const {section, grid, suggested, correctedFrom, traverses, swirlDeg, reverseFlow} = survey;
  const byFormula = layOut(section, grid);
  const plan = suggested || correctedFrom ? clearOfWall(section, byFormula) : byFormula;
  const before = correctedFrom ? layOut(section, correctedFrom) : byFormula;
  const changes = listChanges(section, before, plan);
  const corrections = correctedFrom ? changes : [];

  const own = traverses.find(traverse =>
    sameTraverseGrid(traverse, {...grid, shape: section.shape}),
  );
  const earlier = traverses.filter(traverse => traverse !== own).reverse();
  const readings = own?.deltaPPa ?? [];
  const flow = {deltaPPa: readings, earlierDeltaPPa: earlier[0]?.deltaPPa, swirlDeg, reverseFlow};
  return {
    section,
    plan,
    before,
    corrections,
    suggestedMoves: correctedFrom ? [] : changes,
    readings,
    earlier,
    verdict: verdictOn({section, plan, flow, corrections}, survey.name),
  };
}
