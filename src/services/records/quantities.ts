import {z} from 'zod';
import {MOST_DIVISIONS, MOST_POINTS_ON_A_DIAMETER} from '../sampling';

/** A unit that people type by mistake, and how many of the field's unit one of it is. */
export type OtherUnit = {name: string; factor: number};

/** The rules of one numeric input. The form, the stored record and the messages all come from it. */
export type Quantity = {
  label: string;
  unit: string;
  /** Other ways to write the unit, in lower case. */
  spellings?: readonly string[];
  min: number;
  max: number;
  /** Zero is accepted although it is under `min`. */
  orZero?: boolean;
  whole?: boolean;
  mistakenFor?: readonly OtherUnit[];
  /** Beyond this size the first of `mistakenFor` is as likely, so the unit has to be stated. */
  askBeyond?: number;
};

const METRES = [{name: 'metres', factor: 1000}];
const PASCALS = {name: 'Pa', factor: 0.01};

const SIDE = {unit: 'mm', min: 50, max: 10_000, mistakenFor: METRES};
const LENGTH = {unit: 'mm', min: 50, max: 1_000_000, orZero: true, mistakenFor: METRES};
const TEMPERATURE = {unit: '°C', spellings: ['c', '°', '° c', 'ºc', 'degc'], min: -40, max: 1200};
const HECTOPASCALS = {unit: 'hPa', spellings: ['mbar']};
const COUNT = {unit: '', min: 1, whole: true};

const TABLE = {
  diameterMm: {label: 'Diameter', ...SIDE},
  widthMm: {label: 'Width', ...SIDE},
  depthMm: {label: 'Depth', ...SIDE},
  upstreamStraightMm: {label: 'Upstream straight length', ...LENGTH},
  downstreamStraightMm: {label: 'Downstream straight length', ...LENGTH},
  distanceToOutletMm: {label: 'Distance to the outlet', ...LENGTH},
  portCount: {label: 'Usable ports', ...COUNT, spellings: ['port', 'ports'], min: 0, max: 30},
  portLengthMm: {label: 'Port length', unit: 'mm', min: 0, max: 3000},
  points: {
    label: 'Points',
    ...COUNT,
    spellings: ['point', 'points'],
    max: 2 * MOST_POINTS_ON_A_DIAMETER,
  },
  lines: {label: 'Lines', ...COUNT, spellings: ['line', 'lines'], max: MOST_DIVISIONS},
  pointsPerLine: {
    label: 'Points per line',
    ...COUNT,
    spellings: ['point', 'points'],
    max: MOST_DIVISIONS,
  },
  deltaPPa: {label: 'Δp', unit: 'Pa', min: 0, max: 10_000},
  swirlDeg: {
    label: 'Largest flow angle',
    unit: '°',
    spellings: ['º', 'deg', 'degrees'],
    min: 0,
    max: 90,
  },
  coefficientKp: {label: 'Coefficient Kp', unit: '', min: 0.5, max: 1},
  tempC: {label: 'Gas temperature', ...TEMPERATURE},
  staticHPa: {
    label: 'Static pressure',
    ...HECTOPASCALS,
    min: -500,
    max: 500,
    mistakenFor: [PASCALS],
    askBeyond: 20,
  },
  baroHPa: {
    label: 'Barometric pressure',
    ...HECTOPASCALS,
    min: 500,
    max: 1200,
    mistakenFor: [{name: 'kPa', factor: 10}, PASCALS],
  },
  molarMass: {
    label: 'Molar mass, dry',
    unit: 'g/mol',
    spellings: ['kg/kmol'],
    min: 2,
    max: 100,
    mistakenFor: [{name: 'kg/mol', factor: 1000}],
  },
  moisturePct: {
    label: 'Moisture',
    unit: '% vol',
    spellings: ['%', '%vol', 'vol%', 'vol %'],
    min: 0,
    max: 60,
  },
  targetFlowLmin: {label: 'Target flow', unit: 'L/min', spellings: ['lpm'], min: 0.1, max: 2000},
  meterTempC: {label: 'Meter temperature', ...TEMPERATURE},
  nozzleMm: {label: 'Diameter', unit: 'mm', min: 1, max: 50},
} satisfies Record<string, Quantity>;

export type QuantityId = keyof typeof TABLE;

export const QUANTITIES: Record<QuantityId, Quantity> = TABLE;

export function accepts(quantity: Quantity, value: number): boolean {
  if (value === 0 && quantity.orZero) return true;
  return (
    value >= quantity.min && value <= quantity.max && (!quantity.whole || Number.isInteger(value))
  );
}

/** The same range, as a guard on stored data. */
export function numberSchema(id: QuantityId): z.ZodNumber {
  const {min, max, orZero, whole} = QUANTITIES[id];
  const range = z
    .number()
    .min(orZero ? 0 : min)
    .max(max);
  if (orZero) return range.refine(value => accepts(QUANTITIES[id], value));
  return whole ? range.int() : range;
}
