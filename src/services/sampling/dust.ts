export const AIR_O2_PCT = 21;

/** c·(21 − ref) / (21 − O₂). 11.29 mg/m³ at 10 % is 10.26 at 11 %. Air itself has no such value. */
export function atReferenceO2(mgM3: number, o2Pct: number, o2RefPct: number): number | undefined {
  return o2Pct < AIR_O2_PCT ? (mgM3 * (AIR_O2_PCT - o2RefPct)) / (AIR_O2_PCT - o2Pct) : undefined;
}

/** 11.29 mg/m³ in 13 366 m³/h, both normal dry, is 0.151 kg/h. */
export function massFlowKgH(mgM3: number, flowM3h: number): number {
  return (mgM3 * flowM3h) / 1e6;
}
