export type Gas = {
  tempC: number;
  /** Relative to the air outside. */
  staticHPa: number;
  baroHPa: number;
  /** Of the dry gas, g/mol. */
  molarMass: number;
  moisturePct: number;
};

/** The temperature and absolute pressure at which a dry volume is stated. */
export type Reference = {tempC: number; pressureHPa: number};

export const NORMAL: Reference = {tempC: 0, pressureHPa: 1013.25};

/** J/(mol·K). */
export const GAS_CONSTANT = 8.314;
export const WATER_G_MOL = 18;

export const kelvin = (tempC: number): number => tempC + 273.15;
export const absoluteHPa = (gas: Pick<Gas, 'baroHPa' | 'staticHPa'>): number =>
  gas.baroHPa + gas.staticHPa;

export const DRY_AIR_G_MOL = 28.96;

/** 0.44·CO₂ + 0.32·O₂ + 0.28·(100 − CO₂ − O₂), from dry %. O₂ 10 and CO₂ 9 give 29.84 g/mol. */
export function dryMolarMass({o2Pct, co2Pct}: {o2Pct: number; co2Pct: number}): number {
  return 0.44 * co2Pct + 0.32 * o2Pct + 0.28 * (100 - co2Pct - o2Pct);
}

/** M = M_dry·(1 − h) + 18·h, in g/mol. Air with 10 % water: 27.864. */
export function wetMolarMass({molarMass, moisturePct}: Gas): number {
  const water = moisturePct / 100;
  return molarMass * (1 - water) + WATER_G_MOL * water;
}

/** ρ = p·M / (R·T). Dry air, 150 °C, 1013 hPa: 0.834 kg/m³. */
export function densityKgM3(gas: Gas): number {
  const wetKgMol = wetMolarMass(gas) / 1000;
  return (absoluteHPa(gas) * 100 * wetKgMol) / (GAS_CONSTANT * kelvin(gas.tempC));
}

/**
 * Litres in the duct for each dry litre at the reference: (p_ref / p)·(T / T_ref) / (1 − h).
 * Dry gas at 150 °C and 1013 hPa, against normal conditions: 1.5495.
 */
export function expansion(gas: Gas, reference: Reference): number {
  const pressure = reference.pressureHPa / absoluteHPa(gas);
  const temperature = kelvin(gas.tempC) / kelvin(reference.tempC);
  return (pressure * temperature) / (1 - gas.moisturePct / 100);
}
