import {QUANTITIES, type QuantityId} from '../input/quantities';
import {
  choiceOf,
  confirmed,
  isConfirmed,
  withoutMarks,
  withUnit,
  type Problem,
} from '../input/typedNumber';
import {absoluteHPa, saturationPct, type Gas} from '../sampling';
import {figure, figureApart, withoutNoise} from '../text/numbers';

/** Faster gas is possible, but a wrong unit is more likely. */
export const MOST_LIKELY_VELOCITY_MS = 60;

/** An entry that was read as a number. */
export type ReadEntry = {quantity: QuantityId; text: string; value: number};

/** Asks until the user has chosen to keep the value. */
export function question<P extends Problem>(
  {quantity, text, value}: ReadEntry,
  problem: P,
): P | undefined {
  if (isConfirmed(text)) return undefined;
  const typed = withoutMarks(text);
  const isPlain = typed.typedUnder !== undefined && /\d$/.test(typed.text);
  const label = isPlain
    ? `${typed.text} ${typed.typedUnder}`
    : withUnit(value, QUANTITIES[quantity]);
  return {...problem, choices: [...(problem.choices ?? []), {label, text: confirmed(text)}]};
}

export function questionVelocity(deltaP: ReadEntry, velocityMs = 0): Problem | undefined {
  const most = MOST_LIKELY_VELOCITY_MS;
  if (velocityMs <= most) return undefined;
  const message = `That is a velocity of ${figureApart(velocityMs, [most], 1)} m/s, over ${most}. Is the unit right?`;
  return question(deltaP, {message});
}

export function questionMoisture(
  moisture: ReadEntry,
  gas: Pick<Gas, 'tempC' | 'baroHPa' | 'staticHPa'>,
): Problem | undefined {
  const exactPct = saturationPct(gas.tempC, absoluteHPa(gas));
  const mostPct = exactPct && Number(exactPct.toPrecision(3));
  if (mostPct === undefined || moisture.value <= mostPct) return undefined;
  const saturated = choiceOf(mostPct, QUANTITIES.moisturePct);
  return question(moisture, {
    message: `At ${figure(Number(gas.tempC.toFixed(1)))} °C the gas is saturated at ${saturated.label}. Any more water is droplets.`,
    choices: [{...saturated, text: confirmed(saturated.text)}],
  });
}

export function refuseGasShares(o2Pct = 0, co2Pct = 0): Problem | undefined {
  if (withoutNoise(o2Pct + co2Pct) <= 100) return undefined;
  return {
    message: `O₂ and CO₂ add up to more than 100 %: ${figure(o2Pct)} + ${figure(co2Pct)}.`,
  };
}
