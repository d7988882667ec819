import {GAS_CONSTANT, kelvin, NORMAL, WATER_G_MOL, type Gas, type PointFlow} from '../sampling';
import {figure} from '../text/numbers';
import {BASIS_WORDS} from './figures';

/** One figure's derivation: "A = π·D² / 4", "π × 0.8² / 4", "0.502655 m²". */
export type Step = {label: string; formula: string; numbers: string; result: string};

/** Enough digits to redo the next step by hand. A negative number is bracketed, to stand in a sum. */
export function term(value: number): string {
  const text = figure(Number(value.toPrecision(6)));
  return value < 0 ? `(${text})` : text;
}

/** The gas as a whole, with what was worked out for it. */
export type WorkedGas = Omit<Gas, 'tempC'> & {absoluteHPa: number; wetMolarMass: number};

export function analysisStep(
  {o2Pct, co2Pct}: {o2Pct: number; co2Pct: number},
  molarMass: number,
): Step {
  const [co2, o2, rest] = [0.44, 0.32, 0.28].map(term);
  return {
    label: 'Molar mass, dry',
    formula: `${co2}·CO₂ + ${o2}·O₂ + ${rest}·(100 − CO₂ − O₂)`,
    numbers: `${co2} × ${term(co2Pct)} + ${o2} × ${term(o2Pct)} + ${rest} × (100 − ${term(co2Pct)} − ${term(o2Pct)})`,
    result: `${term(molarMass)} g/mol`,
  };
}

export function gasSteps(gas: WorkedGas): Step[] {
  const water = term(gas.moisturePct / 100);
  return [
    {
      label: 'Absolute pressure',
      formula: 'p = barometric + static',
      numbers: `${term(gas.baroHPa)} + ${term(gas.staticHPa)}`,
      result: `${term(gas.absoluteHPa)} hPa`,
    },
    {
      label: 'Molar mass, wet',
      formula: `M = M_dry·(1 − h) + ${WATER_G_MOL}·h`,
      numbers: `${term(gas.molarMass)} × (1 − ${water}) + ${WATER_G_MOL} × ${water}`,
      result: `${term(gas.wetMolarMass)} g/mol`,
    },
  ];
}

export function densityStep(gas: WorkedGas, tempC: number): Pick<Step, 'formula' | 'numbers'> {
  return {
    formula: 'ρ = p·M / (R·T)',
    numbers: `${term(gas.absoluteHPa * 100)} × ${term(gas.wetMolarMass / 1000)} / (${term(GAS_CONSTANT)} × ${term(kelvin(tempC))})`,
  };
}

export function expansionNumbers(gas: WorkedGas, tempC: number, reference = NORMAL): string {
  return `(${term(reference.pressureHPa)} / ${term(gas.absoluteHPa)}) × (${term(kelvin(tempC))} / ${term(kelvin(reference.tempC))}) / (1 − ${term(gas.moisturePct / 100)})`;
}

export function expansionStep(
  gas: WorkedGas,
  at: Pick<PointFlow, 'tempC' | 'expansion'>,
  where = '',
): Step {
  return {
    label: `Expansion${where}: duct litres per normal dry litre`,
    formula: 'f = (p_n / p)·(T / T_n) / (1 − h)',
    numbers: expansionNumbers(gas, at.tempC),
    result: term(at.expansion),
  };
}

export function velocityStep(coefficientKp: number, point: PointFlow, number: number): Step {
  return {
    label: `Velocity at point ${number}, and likewise at each`,
    formula: 'vᵢ = Kp·√(2·Δp / ρ)',
    numbers: `${term(coefficientKp)} × √(2 × ${term(point.deltaPPa)} / ${term(point.densityKgM3)})`,
    result: `${term(point.velocityMs)} m/s`,
  };
}

/** One point with a temperature of its own, as the pattern for the others. */
export function pointSteps(
  gas: WorkedGas,
  coefficientKp: number,
  point: PointFlow,
  number: number,
): Step[] {
  const where = ` at point ${number}`;
  return [
    {
      label: `Gas density${where}`,
      ...densityStep(gas, point.tempC),
      result: `${term(point.densityKgM3)} kg/m³`,
    },
    expansionStep(gas, point, where),
    velocityStep(coefficientKp, point, number),
  ];
}

export function idealGasAssumption(): string {
  return `The gas is ideal, with R = ${figure(GAS_CONSTANT)} J/(mol·K), T = °C + ${figure(kelvin(0))} and h the moisture as a fraction. Normal conditions are ${BASIS_WORDS['normal-dry']}.`;
}

export const UNIFORM_GAS_ASSUMPTION =
  'The gas has one composition and static pressure across the duct. No correction is made for the flow angle or for the slower gas at the wall.';
