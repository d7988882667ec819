import {modelOf} from '../instruments/models';
import type {Identity, ReportContent, ReportPoint} from '../instruments/values';
import {isIsokinetic, ratioDecimals} from '../sampling';
import {ratioOf} from './verification';

export const SIMULATED_NOTE =
  'Simulated: these figures come from the simulator, not from a measurement.';

export type Column = {
  name: string;
  unit?: string;
  of: (point: ReportPoint) => number | undefined;
  /** For a figure that the app works out. The instrument's own are given in full. */
  decimals?: (value: number) => number;
};

const POINT: Column = {name: 'Point', of: point => point.index};
const TIME: Column = {name: 'Time', unit: 's', of: point => point.durationS};
export const FLOW: Column = {name: 'Flow', unit: 'L/min', of: point => point.flowLmin};
const VELOCITIES: Column[] = [
  {name: 'Duct', unit: 'm/s', of: point => point.ductVelMs},
  {name: 'Nozzle', unit: 'm/s', of: point => point.nozzleVelMs},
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
