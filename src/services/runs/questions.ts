import {
  question,
  questionVelocity,
  refuseGasShares,
  type ReadEntry,
} from '../calculation/questions';
import {QUANTITIES} from '../input/quantities';
import {choiceOf, type Problem} from '../input/typedNumber';
import {AIR_O2_PCT} from '../sampling';
import {figure, withoutNoise} from '../text/numbers';

/** Beyond these a value is possible, but a slip is more likely. */
export const PLAUSIBLE = {leastMeterLmin: 1, mostMeterLmin: 200} as const;

const LITRES_PER_M3 = 1000;

export type RunProblem = Problem & {
  /** This reading and the first would both make sense in m³. */
  mayAllBeM3?: boolean;
};

export function questionDeltaP(
  typed: ReadEntry,
  velocityMs: number | undefined,
): RunProblem | undefined {
  if (typed.value === 0) {
    const message =
      'A Δp of zero means no flow, so this point can have no ratio. Check the pitot lines.';
    return question(typed, {message, unfinished: true});
  }
  return questionVelocity(typed, velocityMs);
}

export function questionWeight(typed: ReadEntry): RunProblem | undefined {
  if (typed.value >= 0) return undefined;
  const effect = typed.quantity === 'waterG' ? 'it counts as no water' : 'it lowers the dust';
  const message = `This weight is negative. A real weighing can be: if you keep it, ${effect}.`;
  return question(typed, {message});
}

/** The meter reading before this one. Without `point` it is the run's first. */
export type EarlierReading = {litres: number; point?: number; minutesSince: number};

function isPlausibleFlow(lmin: number): boolean {
  return lmin >= PLAUSIBLE.leastMeterLmin && lmin <= PLAUSIBLE.mostMeterLmin;
}

/** Whether the meter can well have come to `litres` since the earlier reading. */
export function followsFrom(earlier: EarlierReading, litres: number): boolean {
  return earlier.minutesSince === 0
    ? litres === earlier.litres
    : isPlausibleFlow((litres - earlier.litres) / earlier.minutesSince);
}

export function questionMeter(typed: ReadEntry, earlier: EarlierReading): RunProblem | undefined {
  const {litres, point, minutesSince} = earlier;
  const flowTo = (readingL: number): number => withoutNoise((readingL - litres) / minutesSince);
  if (typed.value < litres) {
    const where = point === undefined ? 'at the start' : `after point ${point}`;
    const refusal = `The meter cannot go backwards: it read ${figure(litres)} L ${where}.`;
    const asM3 = withoutNoise(typed.value * LITRES_PER_M3);
    if (!isPlausibleFlow(flowTo(asM3))) return {message: refusal, unfinished: true};
    const choices = [choiceOf(asM3, QUANTITIES.meterL)];
    return {message: `${refusal} Is this in m³, not litres?`, choices, unfinished: true};
  }
  const lmin = flowTo(typed.value);
  if (!Number.isFinite(lmin) || isPlausibleFlow(lmin)) return undefined;
  const isLow = lmin < PLAUSIBLE.leastMeterLmin;
  const limit = isLow ? `under ${PLAUSIBLE.leastMeterLmin}` : `over ${PLAUSIBLE.mostMeterLmin}`;
  return question(typed, {
    message: `That is ${figure(typed.value - litres)} L in ${figure(minutesSince)} min, ${limit} L/min. Are the readings in litres or m³?`,
    mayAllBeM3: point === undefined && isPlausibleFlow(lmin * LITRES_PER_M3),
    unfinished: isLow,
  });
}

export function refuseOtherLastReading(pointL: number, point: number): RunProblem {
  return {
    message: `Point ${point}, the last one sampled, ended at ${figure(pointL)} L. The two must agree.`,
    choices: [{label: `${figure(pointL)} L`, text: ''}],
    unfinished: true,
  };
}

export function refuseOxygen(
  o2Pct: number,
  co2Pct: number | undefined,
  hasReference: boolean,
): RunProblem | undefined {
  const tooMuch = refuseGasShares(o2Pct, co2Pct);
  if (tooMuch || !hasReference || o2Pct < AIR_O2_PCT) return tooMuch;
  return {
    message: `O₂ of ${figure(o2Pct)} % cannot be corrected to a reference: it must be under ${AIR_O2_PCT} %. Mend the measured O₂, or clear the reference.`,
  };
}
