import type {Calculation} from '../calculation/calculation';
import {molarMassOf} from '../calculation/gas';
import {describeSize, sameSize} from '../sampling';
import {withoutNoise} from '../text/numbers';
import {capitalised, listed, numbered} from '../text/words';
import type {Run} from './run';
import type {RunSummary, RunSummaryFigures} from './summary';

/**
 * A run as it is shown and shared. The name, client, site and job number are the calculation's of
 * today, since they are often typed in the office. The date, operator and notes only fill a blank.
 */
export function withJobOf<R extends Run>(run: R, {name, details}: Calculation): R {
  const {
    measuredOn = details?.measuredOn,
    operator = details?.operator,
    notes = details?.notes,
  } = run.details ?? {};
  return {...run, calculationName: name, details: {...details, measuredOn, operator, notes}};
}

const NOUNS = {
  coefficientKp: 'Kp',
  staticHPa: 'static pressure',
  molarMass: 'molar mass',
  moisturePct: 'assumed moisture',
};
type Compared = keyof typeof NOUNS;

function differingValues(outcome: RunSummaryFigures, {pitot, conditions}: Calculation): Compared[] {
  const today = {
    ...conditions,
    coefficientKp: pitot?.coefficientKp,
    molarMass: molarMassOf(conditions).molarMass,
  };
  const used = {
    ...outcome.basis,
    moisturePct: outcome.moistureFrom === 'assumed' ? outcome.moisturePct : undefined,
  };
  return (Object.keys(NOUNS) as Compared[]).filter(id => {
    const [own, other] = [used[id], today[id]];
    return own !== undefined && other !== undefined && withoutNoise(own) !== withoutNoise(other);
  });
}

/** Editing a calculation leaves its runs alone, so whoever reads both is told where they differ. */
export function describeDepartures(
  runs: readonly RunSummary[],
  calculation: Calculation,
): string[] {
  const numbersByDeparture = new Map<string, number[]>();
  for (const {number, outcome} of runs) {
    if (!outcome) continue;
    const {size} = outcome.basis;
    const parts = [
      ...(sameSize(size, calculation.section) ? [] : [`duct size (${describeSize(size)})`]),
      ...differingValues(outcome, calculation).map(id => NOUNS[id]),
    ];
    if (parts.length === 0) continue;
    const departure = listed(parts);
    numbersByDeparture.set(departure, [...(numbersByDeparture.get(departure) ?? []), number]);
  }
  return [...numbersByDeparture].map(
    ([departure, numbers]) =>
      `${capitalised(numbered('run', numbers))} used another ${departure} than the calculation has.`,
  );
}
