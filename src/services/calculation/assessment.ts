import {
  clearOfWall,
  deviationStatement,
  listChanges,
  verdictOn,
  type Correction,
  type TraverseReadings,
  type Verdict,
} from '../en15259';
import {layOut, type Plan, type Section} from '../sampling';
import {noonOn} from '../text/dates';
import {pointTemperatures} from './gas';
import type {Inputs} from './inputs';
import {
  countRead,
  isSuperseded,
  latestFirst,
  readingsOf,
  traverseOn,
  type Traverse,
} from './traverse';

/** What decides where the points are. */
export type Planning = Pick<Inputs, 'section' | 'grid' | 'suggested' | 'correctedFrom'>;

/** The part of a calculation that the EN 15259 check looks at. */
export type Survey = Planning &
  Pick<Inputs, 'traverses' | 'swirlDeg' | 'reverseFlow' | 'conditions'>;

export type Assessment = {
  section: Section;
  plan: Plan;
  /** The plan before the accepted correction or the suggestion's wall moves. */
  before: Plan;
  corrections: Correction[];
  /** The wall moves that the suggested plan comes with. They are not corrections. */
  suggestedMoves: Correction[];
  /** The traverse on the plan's grid. */
  own?: Traverse;
  /** Traverses on other grids, the latest first. */
  earlier: Traverse[];
  verdict: Verdict;
};

export function planOf({section, grid, suggested, correctedFrom}: Planning): Plan {
  const byFormula = layOut(section, grid);
  return suggested || correctedFrom ? clearOfWall(section, byFormula) : byFormula;
}

export function traversesOf({
  section,
  grid,
  traverses,
}: Survey): Pick<Assessment, 'own' | 'earlier'> {
  const own = traverseOn(traverses, {...grid, shape: section.shape});
  return {own, earlier: latestFirst(traverses.filter(traverse => traverse !== own))};
}

export function assess(survey: Survey): Assessment {
  const {section, grid, correctedFrom, traverses, swirlDeg, reverseFlow, conditions} = survey;
  const plan = planOf(survey);
  const before = layOut(section, correctedFrom ?? grid);
  const changes = listChanges(section, before, plan);
  const corrections = correctedFrom ? changes : [];

  const {own, earlier} = traversesOf(survey);
  const readingsIn = (traverse?: Traverse): TraverseReadings => ({
    deltaPPa: readingsOf(traverse),
    tempC: pointTemperatures(conditions, traverse),
  });
  const flow = {
    ...readingsIn(own),
    earlier: earlier
      .filter(each => countRead(each) > 0 && !isSuperseded(each, traverses, section))
      .map(readingsIn),
    swirlDeg,
    reverseFlow,
  };
  return {
    section,
    plan,
    before,
    corrections,
    suggestedMoves: correctedFrom ? [] : changes,
    own,
    earlier,
    verdict: verdictOn(section, plan, flow, corrections),
  };
}

export function statementOf(
  {
    givenName,
    duct,
    createdAt,
    remarks,
    details,
  }: Pick<Inputs, 'givenName' | 'duct' | 'createdAt' | 'remarks' | 'details'>,
  {section, plan, verdict}: Assessment,
): string | undefined {
  return deviationStatement({
    section,
    plan,
    verdict,
    name: givenName?.trim() || duct?.name,
    surveyedAt: details?.measuredOn ? noonOn(details.measuredOn) : createdAt,
    remarks: remarks?.replace(/\s+/g, ' ').trim(),
  });
}
