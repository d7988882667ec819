import type {Calculation} from '../calculation/calculation';
import {molarMassOf} from '../calculation/gas';
import {savedAssessment} from '../calculation/outcome';
import {chosenNozzle, type MissingInput} from '../calculation/results';
import {textsOf} from '../input/form';
import type {Stamps} from '../storage/stamps';
import {RUN_LIMITS} from './checks';
import {WHOLE_RUN_FIELDS, type WholeRunField} from './entries';
import type {Run} from './run';

/** max(3, 30 / N), rounded up to a half. 4 points give 7.5, and 7 give 4.5. */
export function suggestedMinutes(pointCount: number): number {
  const {leastPointMinutes, leastTotalMinutes} = RUN_LIMITS;
  return Math.ceil(2 * Math.max(leastPointMinutes, leastTotalMinutes / pointCount)) / 2;
}

/** What a run needs of its calculation and cannot ask for in its own set-up. */
export function missingForRun({pitot, conditions}: Calculation): MissingInput[] {
  const needed = {
    pitot,
    staticHPa: conditions.staticHPa,
    molarMass: molarMassOf(conditions).molarMass,
    moisturePct: conditions.moisturePct,
  };
  return (Object.keys(needed) as (keyof typeof needed)[]).filter(id => needed[id] === undefined);
}

const CARRIED_OVER: readonly WholeRunField[] = [
  'nozzleMm',
  'minutesPerPoint',
  'meterFactor',
  'meterTempC',
  'meterHPa',
  'baroHPa',
  'o2RefPct',
];

/** Minutes that were chosen for another number of points do not carry over. */
function settingsOf(previous: Run, pointCount: number): Partial<Record<WholeRunField, string>> {
  const {whole, points} = previous.entries;
  const fields = CARRIED_OVER.filter(
    field => whole[field].trim() && (field !== 'minutesPerPoint' || points.length === pointCount),
  );
  return Object.fromEntries(fields.map(field => [field, whole[field]]));
}

/** Undefined while `missingForRun` names anything. After `previous`, it has that run's settings. */
export function newRun(
  calculation: Calculation,
  own: Stamps & {number: number},
  previous?: Run,
): Run | undefined {
  const {id, name, details, section, pitot, conditions, outcome} = calculation;
  const {staticHPa, moisturePct, o2Pct, co2Pct, baroHPa, meterTempC} = conditions;
  const {molarMass, source} = molarMassOf(conditions);
  if (!pitot || staticHPa === undefined || moisturePct === undefined || molarMass === undefined)
    return undefined;

  const {plan, results} = outcome;
  const nozzle = chosenNozzle(results) ?? calculation.nozzle;
  const meanTempC = results.gas && Number(results.gas.tempC.toFixed(1));
  const whole = textsOf(WHOLE_RUN_FIELDS, {
    nozzleMm: nozzle?.diameterMm,
    minutesPerPoint: suggestedMinutes(plan.points.length),
    tempC: conditions.tempC ?? meanTempC,
    baroHPa,
    meterTempC,
  });
  const traverse = savedAssessment(calculation).own?.rows ?? [];
  return {
    ...own,
    ...{calculationId: id, calculationName: name, details, section, plan, pitot},
    gas: {staticHPa, moisturePct, molarMass, molarMassFrom: source, o2Pct, co2Pct},
    traverse: traverse.map(({deltaPPa, pointTempC}) => ({deltaPPa, pointTempC})),
    nozzle: previous ? previous.nozzle : nozzle,
    entries: {
      whole: {...whole, ...(previous && settingsOf(previous, plan.points.length))},
      points: plan.points.map(() => ({})),
    },
    timers: [],
    history: [],
  };
}
