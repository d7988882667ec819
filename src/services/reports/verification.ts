import {timeChecks, type RunCheck} from '../runs/checks';
import {isOutside, judgeRun} from '../runs/verdict';
import type {Gap, Judgement, PointGapId, Verdict} from '../runs/verdict';
import {isokineticPct, sum, wholeRunPct} from '../sampling';
import type {StoredPoint, StoredReport} from './file';

export function ratioOf({nozzleVelMs, ductVelMs}: StoredPoint): number | undefined {
  return nozzleVelMs === undefined || ductVelMs === undefined
    ? undefined
    : isokineticPct(nozzleVelMs, ductVelMs);
}

function hasRatio(point: StoredPoint): point is Required<StoredPoint> {
  return ratioOf(point) !== undefined;
}

const hasNoDuration = (point: StoredPoint): boolean => point.durationS <= 0;
const hasNoFlow = (point: StoredPoint): boolean => point.flowLmin <= 0;

function gapAt(id: PointGapId, numbers: readonly number[]): Gap[] {
  return numbers.length > 0 ? [{id, points: [...new Set(numbers)]}] : [];
}

const numbersOf = (points: readonly StoredPoint[]): number[] => points.map(({index}) => index);

/** What a report of any model lacks, or holds that cannot be true. */
export function gapsOf(report: StoredReport): Gap[] {
  const {points, plannedPoints: planned = 0} = report;
  const numbers = numbersOf(points).sort((a, b) => a - b);
  const done = new Set(numbers).size;
  const stepAfter = (at: number): number => (numbers[at + 1] ?? NaN) - (numbers[at] ?? NaN);
  const wholeRunGaps: (Gap | false | undefined)[] = [
    report.endedByAlarm && {id: 'alarm'},
    done < planned ? {id: 'planned-points', done, planned} : done === 0 && {id: 'no-points'},
    Date.parse(report.endedAt) < Date.parse(report.startedAt) && {id: 'ends-before-start'},
  ];
  return [
    ...wholeRunGaps.flatMap(gap => gap || []),
    ...gapAt(
      'repeated',
      numbers.filter((_, at) => stepAfter(at) === 0),
    ),
    ...gapAt(
      'skipped-after',
      numbers.filter((_, at) => stepAfter(at) > 1),
    ),
    ...gapAt('no-duration', numbersOf(points.filter(hasNoDuration))),
    ...gapAt('no-flow', numbersOf(points.filter(hasNoFlow))),
  ];
}

export function pointVerdict(point: StoredPoint): Verdict {
  if (isOutside(ratioOf(point))) return 'fail';
  return !hasRatio(point) || hasNoDuration(point) || hasNoFlow(point) ? 'incomplete' : 'pass';
}

export function ratedPoints({points}: StoredReport): {index: number; ratioPct?: number}[] {
  return points.map(point => ({index: point.index, ratioPct: ratioOf(point)}));
}

/** An instrument counts whole seconds, so equal times can be reported one second apart. It reports no leak rate. */
export function checksOf({points}: StoredReport): RunCheck[] {
  return timeChecks({minutes: points.map(point => point.durationS / 60), resolutionS: 1});
}

/** The plain mean of the ratios, like the whole-run ratio, is given only when every point has one. */
export type Verification = Judgement & {meanPct?: number};

/** Works from the velocities: an instrument's own ratio or verdict is never taken. */
export function verify(report: StoredReport): Verification {
  const rated = ratedPoints(report);
  const unrated = numbersOf(report.points.filter(point => !hasRatio(point)));
  const allRated = rated.length > 0 && unrated.length === 0;
  const sumPct = sum(rated.map(({ratioPct = 0}) => ratioPct));
  const judgement = judgeRun({
    points: rated,
    wholePct: allRated ? wholeRunPct(report.points.filter(hasRatio)) : undefined,
    gaps: [...gapsOf(report), ...gapAt('no-ratio', unrated)],
    // An instrument writes a report only once the run is over.
    finished: true,
  });
  return {...judgement, meanPct: allRated ? sumPct / rated.length : undefined};
}
