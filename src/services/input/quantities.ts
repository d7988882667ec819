import {z} from 'zod';
import {MOST_DIVISIONS, MOST_POINTS_ON_A_DIAMETER} from '../sampling';
import type {UnitId} from './units';
import type {UnitSwitchId} from './unitSwitches';

/** The rules of one numeric input. The form, the stored record and the messages all come from it. */
export type Quantity = {
  label: string;
  /** Its name inside a sentence, where that is not the label in lower case. */
  noun?: string;
  unit: UnitId;
  /** It can be typed and shown in other units. */
  unitSwitch?: UnitSwitchId;
  /** It is measured on the day, so a new visit starts without it. */
  measured?: boolean;
  /** Stands under the label, unless the screen has a hint of its own. */
  hint?: string;
  min: number;
  max: number;
  whole?: boolean;
  /** What is counted, which may follow the number. */
  nouns?: readonly string[];
  /** Three decimals are normal, so `6.350` need not be asked about. */
  threeDecimals?: boolean;
  /** Units that people type by mistake, the likeliest first. */
  mistakenFor?: readonly UnitId[];
  /** Under or beyond these sizes one of `mistakenFor` is as likely, so the user is asked. */
  doubtUnder?: number;
  doubtBeyond?: number;
  /** A second unit that the field always shows the value in. */
  echoIn?: UnitId;
  /** A value between `max` and this is offered as `max`. */
  offerMaxUpTo?: number;
};

const MILLIMETRES = {unit: 'mm', mistakenFor: ['m']} as const;
const SIDE = {...MILLIMETRES, min: 50, max: 10_000};
const LENGTH = {...MILLIMETRES, min: 0, max: 1_000_000, doubtUnder: 50};
const TEMPERATURE = {unit: '°C', min: -40, max: 1200} as const;
const SHARE = {unit: '% vol', min: 0, max: 100, measured: true} as const;
const COUNT = {unit: '', min: 1, whole: true} as const;

type Group = Record<string, Quantity>;

// A quantity added to a group gets its place in the forms, the stored record, the history and the exports.

const CIRCLE = {
  diameterMm: {label: 'Diameter', hint: 'Inside', ...SIDE},
} satisfies Group;

const RECTANGLE = {
  widthMm: {label: 'Width', hint: 'The side with the ports', ...SIDE},
  depthMm: {label: 'Depth', hint: 'The way the probe goes', ...SIDE},
} satisfies Group;

/** What every duct needs besides its size. */
const RUN = {
  upstreamStraightMm: {
    label: 'Upstream straight length',
    hint: 'Last disturbance to ports',
    ...LENGTH,
  },
  downstreamStraightMm: {
    label: 'Downstream straight length',
    hint: 'Ports to next disturbance',
    ...LENGTH,
  },
} satisfies Group;

const SECTION = {...CIRCLE, ...RECTANGLE, ...RUN};

/** What a duct may have. */
const SECTION_OPTIONS = {
  distanceToOutletMm: {label: 'Distance to the outlet', hint: 'Optional', ...LENGTH},
  portCount: {
    label: 'Usable ports',
    hint: 'Optional. Opposite ports count once',
    ...COUNT,
    nouns: ['port', 'ports'],
    min: 0,
    max: 30,
  },
  portLengthMm: {
    label: 'Port length',
    hint: 'Optional. Inner wall to the port’s outer face',
    ...MILLIMETRES,
    min: 0,
    max: 3000,
    doubtUnder: 10,
  },
  probeLengthMm: {
    label: 'Probe length',
    hint: 'Optional. Tip to the furthest mark',
    ...MILLIMETRES,
    min: 100,
    max: 15_000,
  },
} satisfies Group;

/** What is read at each point of a traverse. */
const READINGS = {
  deltaPPa: {label: 'Δp', unit: 'Pa', unitSwitch: 'deltaP', min: 0, max: 10_000},
  pointTempC: {label: 'Temperature', ...TEMPERATURE},
} satisfies Group;

/** The gas in the duct. */
const GAS = {
  tempC: {label: 'Gas temperature', ...TEMPERATURE, measured: true},
  staticHPa: {
    label: 'Static pressure',
    unit: 'hPa',
    unitSwitch: 'static',
    hint: 'Against the air outside',
    min: -500,
    max: 500,
    mistakenFor: ['Pa'],
    doubtBeyond: 5,
    echoIn: 'Pa',
    measured: true,
  },
  baroHPa: {
    label: 'Barometric pressure',
    unit: 'hPa',
    unitSwitch: 'barometer',
    hint: 'At the site, not at sea level',
    min: 500,
    max: 1200,
    mistakenFor: ['kPa', 'Pa', 'mmHg', 'inHg'],
    doubtUnder: 800,
    measured: true,
  },
  o2Pct: {label: 'O₂, dry', noun: 'O₂', hint: 'Optional', ...SHARE},
  co2Pct: {label: 'CO₂, dry', noun: 'CO₂', hint: 'Optional', ...SHARE},
  molarMass: {
    label: 'Molar mass, dry',
    noun: 'molar mass',
    unit: 'g/mol',
    min: 2,
    max: 100,
    mistakenFor: ['kg/mol'],
  },
  moisturePct: {
    label: 'Moisture',
    unit: '% vol',
    min: 0,
    max: 60,
    mistakenFor: ['fraction'],
    doubtUnder: 0.6,
    measured: true,
  },
} satisfies Group;

/** What the nozzle is sized for. */
const TARGET = {
  targetFlowLmin: {label: 'Target flow', unit: 'L/min', min: 0.1, max: 2000},
} satisfies Group;

/** Asked for only when the target flow is measured at the meter. */
const METER = {
  meterTempC: {
    label: 'Meter temperature',
    hint: 'At the barometric pressure',
    ...TEMPERATURE,
    measured: true,
  },
} satisfies Group;

const MINUTES = {unit: 'min', min: 0.1, max: 1440} as const;
// Above this, a number no longer holds the eight decimals that figures are compared to.
const METER_READING = {unit: 'L', unitSwitch: 'meter', min: 0, max: 30_000_000} as const;
const LEAK = {unit: 'L/min', hint: 'Optional', min: 0, max: 200, threeDecimals: true} as const;
const DUST = {unit: 'mg', min: -1000, max: 100_000} as const;

/** What only a sampling run asks for. A weighing can come out below zero. */
const SAMPLING_RUN = {
  minutesPerPoint: {label: 'Minutes per point', ...MINUTES},
  minutes: {label: 'Minutes', ...MINUTES},
  meterFactor: {
    label: 'Meter factor Y',
    hint: 'From its calibration',
    unit: '',
    min: 0.5,
    max: 1.5,
    threeDecimals: true,
  },
  meterStartL: {label: 'First meter reading', ...METER_READING},
  meterL: {label: 'Meter reading', ...METER_READING},
  meterEndL: {label: 'Last meter reading', ...METER_READING},
  meterHPa: {
    label: 'Meter pressure',
    unit: 'hPa',
    min: -450,
    max: 450,
    mistakenFor: ['Pa'],
    doubtBeyond: 50,
  },
  leakBeforeLmin: {label: 'Leak rate before', ...LEAK},
  leakAfterLmin: {label: 'Leak rate after', ...LEAK},
  waterG: {label: 'Water collected', unit: 'g', min: -1000, max: 100_000},
  filterMg: {label: 'Dust on the filter', ...DUST},
  rinseMg: {label: 'Dust in the rinse', ...DUST},
  measuredO2Pct: {label: 'Measured O₂', noun: 'measured O₂', hint: 'Dry', ...SHARE},
  assumedMoisturePct: {...GAS.moisturePct, label: 'Moisture, assumed', noun: 'assumed moisture'},
  o2RefPct: {label: 'Reference O₂', hint: 'From the permit', unit: '% vol', min: 0, max: 20.9},
} satisfies Group;

const TABLE = {
  ...SECTION,
  ...SECTION_OPTIONS,
  ...READINGS,
  ...GAS,
  ...TARGET,
  ...METER,
  ...SAMPLING_RUN,
  points: {
    label: 'Points',
    ...COUNT,
    nouns: ['point', 'points'],
    max: 2 * MOST_POINTS_ON_A_DIAMETER,
  },
  lines: {label: 'Lines', ...COUNT, nouns: ['line', 'lines'], max: MOST_DIVISIONS},
  pointsPerLine: {
    label: 'Points per line',
    ...COUNT,
    nouns: ['point', 'points'],
    max: MOST_DIVISIONS,
  },
  swirlDeg: {
    label: 'Largest flow angle',
    unit: '°',
    hint: 'From the duct’s axis',
    min: -90,
    max: 90,
  },
  coefficientKp: {
    label: 'Coefficient Kp',
    unit: '',
    min: 0.5,
    max: 1,
    threeDecimals: true,
    offerMaxUpTo: 1.05,
  },
  nozzleMm: {
    label: 'Diameter',
    unit: 'mm',
    min: 1,
    max: 50,
    threeDecimals: true,
    mistakenFor: ['in'],
  },
} satisfies Group;

export type QuantityId = keyof typeof TABLE;

export const QUANTITIES: Record<QuantityId, Quantity> = TABLE;

const fieldsOf = <G extends Group>(group: G): (keyof G & string)[] => Object.keys(group);

export const SIZE_FIELDS = {circular: fieldsOf(CIRCLE), rectangular: fieldsOf(RECTANGLE)};
export const RUN_FIELDS = fieldsOf(RUN);
export const SECTION_OPTION_FIELDS = fieldsOf(SECTION_OPTIONS);
export const SECTION_FIELDS = [...fieldsOf(SECTION), ...SECTION_OPTION_FIELDS];
export const READING_FIELDS = fieldsOf(READINGS);
export const GAS_FIELDS = fieldsOf(GAS);
export const TARGET_FIELDS = fieldsOf(TARGET);
export const METER_FIELDS = fieldsOf(METER);
export const CONDITION_FIELDS = [...GAS_FIELDS, ...TARGET_FIELDS, ...METER_FIELDS];

export type ReadingQuantity = (typeof READING_FIELDS)[number];

/** Where the Next key goes. Undefined at the end of the list. */
export function fieldAfter<Id>(fields: readonly Id[], field: Id): Id | undefined {
  return fields[fields.indexOf(field) + 1];
}

export function accepts(quantity: Quantity, value: number): boolean {
  return (
    value >= quantity.min && value <= quantity.max && (!quantity.whole || Number.isInteger(value))
  );
}

/** Likely to be in another unit. Zero is the same in all of them. */
export function isDoubtful(
  {doubtUnder = 0, doubtBeyond = Infinity}: Quantity,
  value: number,
): boolean {
  const size = Math.abs(value);
  return size > 0 && (size < doubtUnder || size > doubtBeyond);
}

/** The same range, as a guard on stored data. */
export function numberSchema(id: QuantityId): z.ZodNumber {
  const {min, max, whole} = QUANTITIES[id];
  const range = z.number().min(min).max(max);
  return whole ? range.int() : range;
}

/** The guards of several quantities, each of which may be left out. */
export function optionalNumbers<Id extends QuantityId>(
  ids: readonly Id[],
): Record<Id, z.ZodOptional<z.ZodNumber>> {
  const entries = ids.map(id => [id, numberSchema(id).optional()]);
  return Object.fromEntries(entries) as Record<Id, z.ZodOptional<z.ZodNumber>>;
}
