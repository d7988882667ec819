import {modelOf} from '../instruments/models';
import type {Identity, ReportContent, ReportPoint} from '../instruments/values';
import {isIsokinetic, ratioDecimals} from '../sampling';
import {plain} from '../text/numbers';
import {ratioOf} from './verification';

export const SIMULATED_NOTE =
  'Simulated: these figures come from the simulator, not from a measurement.';

export type Column = {
  name: string;
  unit?: string;
  of: (point: ReportPoint) => number | undefined;
  decimals?: (value: number) => number;
};

/** An instrument's own figures are never rounded, only padded so that they line up. */
const inFull = (value: number): number => Math.max(2, plain(value).split('.')[1]?.length ?? 0);

const POINT: Column = {name: 'Point', of: point => point.index};
const TIME: Column = {name: 'Time', unit: 's', of: point => point.durationS};
export const FLOW: Column = {
  name: 'Flow',
  unit: 'L/min',
  of: point => point.flowLmin,
  decimals: inFull,
};
const VELOCITIES: Column[] = [
  {name: 'Duct', unit: 'm/s', of: point => point.ductVelMs, decimals: inFull},
  {name: 'Nozzle', unit: 'm/s', of: point => point.nozzleVelMs, decimals: inFull},
  {name: 'Ratio', unit: '%', of: ratioOf, decimals: ratioDecimals},
];

/** The per-point table, on screen and in exports. */
export function columnsOf(instrument: Identity): Column[] {
  return [POINT, TIME, ...(modelOf(instrument).isokinetic ? VELOCITIES : [FLOW])];
}

export function fails(instrument: Identity, point: ReportPoint): boolean {
  return modelOf(instrument).isokinetic && !isIsokinetic(ratioOf(point));
}

export function samplingTimeS({points}: ReportContent): number {
  return points.reduce((sum, point) => sum + point.durationS, 0);
}
