import {describeGrid, type Grid, type Section} from '../sampling';
import {figure, mm, withoutNoise} from '../text/numbers';
import {denserGrid} from './grids';
import {relocation, runEndIsUnknown, spareMm, type Relocation} from './lengths';
import {isFlowRule} from './rules';
import type {Standing} from './verdict';
import {topicsOf} from './verdictWords';

/** What can be done about the three lengths, which one move of the ports changes together. */
export type PortAdvice = {
  place: Relocation;
  canMove: boolean;
  where: string;
  /** Set while nobody has said how the run ends. */
  assumption?: string;
  /** What can be done with the ports where they are. */
  today: string[];
  denser?: Grid;
};

type Missing = Extract<Relocation, {missingMm: number}>;

/** Why the duct that is missing is less than a rule's shortfall: the other side has some to spare. */
function describeSpare(section: Section, {missingMm, missingUpstreamMm}: Missing): string {
  const upstreamSpareMm = spareMm(section, 'upstream', section.upstreamStraightMm);
  const [shortMm, direction] =
    missingUpstreamMm > 0
      ? [-upstreamSpareMm, 'downstream']
      : [missingMm + upstreamSpareMm, 'upstream'];
  const gainMm = withoutNoise(shortMm - missingMm);
  return gainMm > 0
    ? ` Moving the ports ${mm(gainMm)} ${direction} would make up the rest of the ${mm(shortMm)} shortfall.`
    : '';
}

function describeMissing(section: Section, place: Missing): string {
  const {missingMm, missingUpstreamMm, missingDownstreamMm} = place;
  const lead = `No place in this run would pass: ${mm(missingMm)} of straight duct is missing`;
  if (missingUpstreamMm > 0 && missingDownstreamMm > 0)
    return `${lead}, ${mm(missingUpstreamMm)} upstream and ${mm(missingDownstreamMm)} downstream.`;
  return `${lead} ${missingUpstreamMm > 0 ? 'upstream' : 'downstream'}.${describeSpare(section, place)}`;
}

function describePlace(section: Section, place: Relocation): string {
  if ('missingMm' in place) return describeMissing(section, place);
  const isDownstream = place.fromMm > 0;
  const [nearMm, farMm] = isDownstream ? [place.fromMm, place.toMm] : [-place.toMm, -place.fromMm];
  const range = nearMm === farMm ? `exactly ${mm(nearMm)}` : `${figure(nearMm)} to ${mm(farMm)}`;
  return `Ports ${range} further ${isDownstream ? 'downstream' : 'upstream'} would pass.`;
}

function describeFlow(standing: Standing): string {
  const failed = standing.failed.filter(isFlowRule);
  const open = standing.unchecked.filter(isFlowRule);
  const toCheck = open.length > 0 ? ` Still to check: ${topicsOf(open)}.` : '';
  if (failed.length > 0) return `The flow fails too, on ${topicsOf(failed)}.${toCheck}`;
  return {
    unmeasured:
      'Measure the flow: Δp at every point, the flow angle and any reverse flow. They show whether the short run matters here.',
    partial: `Finish measuring the flow.${toCheck}`,
    checked: 'The flow criteria are met. The section stays noncompliant on its length.',
  }[standing.flow];
}

/** Undefined when the lengths pass. */
export function portAdvice(
  section: Section,
  grid: Grid,
  standing: Standing,
): PortAdvice | undefined {
  const place = relocation(section);
  if (!place) return undefined;
  const denser = denserGrid(section, grid);
  return {
    place,
    canMove: 'fromMm' in place,
    where: describePlace(section, place),
    assumption: runEndIsUnknown(section)
      ? 'This is for a run that ends at a bend. An open outlet needs more length.'
      : undefined,
    today: [
      describeFlow(standing),
      ...(denser
        ? [
            `Sample at more points: ${describeGrid(section.shape, denser)} average an uneven flow better.`,
          ]
        : []),
      'Report the deviation with the results.',
    ],
    denser,
  };
}
