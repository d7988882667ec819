/** Normal litres of vapour in a gram of water. */
export const VAPOUR_L_PER_G = 1.244;

const BOILING_C = 100;

/** p_sat = 6.1121·exp((18.678 − t / 234.5)·t / (257.14 + t)), in hPa. 60 °C gives 199.5. */
export function saturationHPa(tempC: number): number {
  return 6.1121 * Math.exp(((18.678 - tempC / 234.5) * tempC) / (257.14 + tempC));
}

/** The most water that gas can hold as vapour. From 100 °C up there is no limit. */
export function saturationPct(tempC: number, absoluteHPa: number): number | undefined {
  return tempC < BOILING_C ? (100 * saturationHPa(tempC)) / absoluteHPa : undefined;
}

/** 1.244·g / (1.244·g + V). 50 g from 531.7 normal dry litres is 10.47 %. */
export function collectedMoisturePct(waterG: number, normalDryL: number): number {
  const vapourL = VAPOUR_L_PER_G * waterG;
  return (100 * vapourL) / (vapourL + normalDryL);
}
