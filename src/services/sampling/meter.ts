import {kelvin, NORMAL} from './gas';
import {sum} from './means';

/** A dry gas meter's state while one point is sampled. */
export type MeterState = {
  minutes: number;
  meterTempC: number;
  /** Against the air. */
  meterHPa: number;
};

export type Meter = {meterFactor: number; baroHPa: number};

/**
 * Normal dry litres for each litre shown: k = Y·(baro + p_meter) / 1013.25 · 273.15 / T_meter.
 * Y 0.99 at 1000 hPa and 20 °C gives 0.9104.
 */
export function meterConversion(
  {meterFactor, baroHPa}: Meter,
  {meterTempC, meterHPa}: Omit<MeterState, 'minutes'>,
): number {
  const pressure = (baroHPa + meterHPa) / NORMAL.pressureHPa;
  return (meterFactor * pressure * kelvin(NORMAL.tempC)) / kelvin(meterTempC);
}

/** What one reading added, over the points since the reading before it. */
export type MeterSpan = MeterState & {
  /** The positions of its first and last point. */
  first: number;
  last: number;
  shownL: number;
  conversion: number;
  normalDryL: number;
};

function timeWeighted(states: readonly MeterState[]): MeterState {
  const minutes = sum(states.map(state => state.minutes));
  const meanOf = (field: 'meterTempC' | 'meterHPa'): number =>
    sum(states.map(state => state[field] * state.minutes)) / minutes;
  return {minutes, meterTempC: meanOf('meterTempC'), meterHPa: meanOf('meterHPa')};
}

/** One span for each reading, at its points' time-weighted mean meter temperature and pressure. */
export function meterSpans(
  meter: Meter & {meterStartL: number},
  points: readonly (MeterState & {meterL?: number})[],
): MeterSpan[] {
  const spans: MeterSpan[] = [];
  let [first, lastReadingL] = [0, meter.meterStartL];
  points.forEach(({meterL}, last) => {
    if (meterL === undefined) return;
    const state = timeWeighted(points.slice(first, last + 1));
    const shownL = meterL - lastReadingL;
    const conversion = meterConversion(meter, state);
    spans.push({...state, first, last, shownL, conversion, normalDryL: shownL * conversion});
    [first, lastReadingL] = [last + 1, meterL];
  });
  return spans;
}
