import {DRY_AIR_G_MOL, dryMolarMass, mean, type Gas} from '../sampling';
import type {ConditionField, Conditions} from './inputs';
import type {Traverse} from './traverse';

export const MOLAR_MASS_SOURCES = ['air', 'typed', 'analysis'] as const;

/** O₂ and CO₂ together replace the typed molar mass. */
export function molarMassOf({molarMass, o2Pct, co2Pct}: Conditions): {
  molarMass?: number;
  source: (typeof MOLAR_MASS_SOURCES)[number];
} {
  if (o2Pct !== undefined && co2Pct !== undefined)
    return {molarMass: dryMolarMass({o2Pct, co2Pct}), source: 'analysis'};
  return {molarMass, source: molarMass === DRY_AIR_G_MOL ? 'air' : 'typed'};
}

/** The temperatures of the points that have a Δp: their own, or else the gas's. */
function readTemperatures({tempC}: Conditions, traverse?: Traverse): (number | undefined)[] {
  const read = traverse?.rows.filter(row => row.deltaPPa !== undefined) ?? [];
  return read.length > 0 ? read.map(row => row.pointTempC ?? tempC) : [tempC];
}

/**
 * The temperature at each point, for comparing velocities. Undefined while no point has one of its own.
 * Without a gas temperature, the mean of the others stands in for a blank.
 */
export function pointTemperatures({tempC}: Conditions, traverse?: Traverse): number[] | undefined {
  const own = traverse?.rows.flatMap(row => row.pointTempC ?? []) ?? [];
  if (own.length === 0) return undefined;
  return traverse?.rows.map(row => row.pointTempC ?? tempC ?? mean(own));
}

/** The gas, with the traverse's mean temperature, or else what is still to be entered. */
export function gasOf(
  conditions: Conditions,
  traverse?: Traverse,
): {gas?: Gas; missing: ConditionField[]} {
  const temperatures = readTemperatures(conditions, traverse);
  const known = temperatures.filter(each => each !== undefined);
  const {staticHPa, baroHPa, moisturePct} = conditions;
  const gas = {
    tempC: known.length === temperatures.length ? mean(known) : undefined,
    staticHPa,
    baroHPa,
    molarMass: molarMassOf(conditions).molarMass,
    moisturePct,
  } satisfies Record<keyof Gas, number | undefined>;
  const missing = (Object.keys(gas) as (keyof Gas)[]).filter(field => gas[field] === undefined);
  return {gas: missing.length === 0 ? (gas as Gas) : undefined, missing};
}
