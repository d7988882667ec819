import {gasOf, molarMassOf, pointTemperatures} from '../calculation/gas';
import {hasNoPressure, type Conditions} from '../calculation/inputs';
import {questionMoisture, questionVelocity, refuseGasShares} from '../calculation/questions';
import type {Traverse} from '../calculation/traverse';
import type {FormReader} from '../input/form';
import {CONDITION_FIELDS, METER_FIELDS, QUANTITIES} from '../input/quantities';
import type {Problem} from '../input/typedNumber';
import {mean, pointFlow} from '../sampling';
import type {Draft, RowForm} from './draft';

export function readConditions(reader: FormReader, draft: Draft): Conditions {
  const conditions: Conditions = {};
  for (const field of CONDITION_FIELDS) {
    if (METER_FIELDS.some(each => each === field) && draft.basis !== 'meter-dry') continue;
    conditions[field] = reader.optional(field, draft.conditions[field]);
  }
  if (hasNoPressure(conditions)) {
    conditions.staticHPa = reader.refuse('staticHPa', QUANTITIES.staticHPa.label, {
      message: 'Barometric plus static pressure must be above 0.',
    });
  }
  const tooMuch = refuseGasShares(conditions.o2Pct, conditions.co2Pct);
  if (tooMuch) conditions.co2Pct = reader.refuse('co2Pct', QUANTITIES.co2Pct.label, tooMuch);
  // The typed molar mass is out of sight then, so it cannot be what stops Save.
  if (molarMassOf(conditions).source === 'analysis') reader.problems.delete('molarMass');
  return conditions;
}

/** Holds the typed moisture against saturation, at the mean temperature of the plan's points. */
export function moistureQuestion(
  text: string,
  conditions: Conditions,
  traverse: Traverse | undefined,
): Problem | undefined {
  const {moisturePct: value, baroHPa, staticHPa = 0} = conditions;
  const temperatures = pointTemperatures(conditions, traverse);
  const tempC = temperatures ? mean(temperatures) : conditions.tempC;
  if (value === undefined || baroHPa === undefined || tempC === undefined) return undefined;
  return questionMoisture({quantity: 'moisturePct', text, value}, {tempC, baroHPa, staticHPa});
}

/** In m/s, by running number. Each point stands alone, so a slip at one takes no other's away. */
export function velocitiesOf(
  traverse: Traverse | undefined,
  conditions: Conditions,
  pitot: Draft['pitot'],
): Map<number, number> {
  const velocities = new Map<number, number>();
  // Any temperature will do here: each point puts in its own.
  const {gas} = gasOf({...conditions, tempC: 0});
  if (!gas || !pitot) return velocities;
  traverse?.rows.forEach(({deltaPPa, pointTempC: tempC = conditions.tempC}, position) => {
    if (deltaPPa === undefined || tempC === undefined) return;
    const {velocityMs} = pointFlow({...gas, tempC}, pitot.coefficientKp, deltaPPa);
    velocities.set(position + 1, velocityMs);
  });
  return velocities;
}

/** By position. */
export function velocityQuestions(
  traverse: Traverse,
  forms: readonly RowForm[],
  velocities: ReadonlyMap<number, number>,
): Map<number, Problem> {
  const questions = new Map<number, Problem>();
  traverse.rows.forEach(({deltaPPa: value}, position) => {
    if (value === undefined) return;
    const entry = {quantity: 'deltaPPa', text: forms[position]?.deltaPPa ?? '', value} as const;
    const asked = questionVelocity(entry, velocities.get(position + 1));
    if (asked) questions.set(position, asked);
  });
  return questions;
}
