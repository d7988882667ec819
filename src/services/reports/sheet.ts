import {modelOf} from '../instruments/models';
import type {Identity} from '../instruments/messages';
import {ratioDecimals, sum} from '../sampling';
import type {StoredPoint, StoredReport} from './file';
import {ratioOf} from './verification';

export const SIMULATED_NOTE =
  'Simulated: these figures come from the simulator, not from a measurement.';

export type Column = {
  name: string;
  unit?: string;
  of: (point: StoredPoint) => number | undefined;
  /** On screen. Exports keep an instrument's own figures in full. */
  decimals?: (value: number) => number;
  /** Worked out by the app, so exports round it too. */
  derived?: boolean;
};

/** Two decimals, or three where the third is not zero and fits the column. */
function fittingDecimals(value: number): number {
  return Math.abs(value) < 100 && !value.toFixed(3).endsWith('0') ? 3 : 2;
}

const POINT_AND_TIME: Column[] = [
  {name: 'Point', of: point => point.index},
  {name: 'Time', unit: 's', of: point => point.durationS},
];
const FLOW: Column = {
  name: 'Flow',
  unit: 'L/min',
  of: point => point.flowLmin,
  decimals: fittingDecimals,
};
const FLOW_COLUMNS = [...POINT_AND_TIME, FLOW];
const ISOKINETIC_COLUMNS: Column[] = [
  ...POINT_AND_TIME,
  {name: 'Duct', unit: 'm/s', of: point => point.ductVelMs, decimals: fittingDecimals},
  {name: 'Nozzle', unit: 'm/s', of: point => point.nozzleVelMs, decimals: fittingDecimals},
  {name: 'Ratio', unit: '%', of: ratioOf, decimals: ratioDecimals, derived: true},
  FLOW,
];

/** The per-point table, on screen and in exports. */
export function columnsOf(instrument: Identity): Column[] {
  return modelOf(instrument).isokinetic ? ISOKINETIC_COLUMNS : FLOW_COLUMNS;
}

export function samplingTimeS({points}: StoredReport): number {
  return sum(points.map(point => point.durationS));
}
