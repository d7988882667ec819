type Dimension =
  | 'length'
  | 'pressure'
  | 'temperature'
  | 'volume'
  | 'flow'
  | 'share'
  | 'molarMass'
  | 'angle'
  | 'time'
  | 'mass'
  | 'none';

type Unit = {
  dimension: Dimension;
  /** One of it, in the first unit of its dimension. */
  size: number;
  /** What it reads at the zero of that first unit. */
  zero?: number;
  /** What a sentence calls it, where the symbol would not do. */
  name?: string;
  /** Other ways to write it, as `spellingOf` gives them. */
  spellings?: readonly string[];
  /** Three decimals are normal in it, as in 101.325 kPa. */
  threeDecimals?: boolean;
};

const MM_PER_INCH = 25.4;
/** The conventional columns: water of 1000 kg/m³ and mercury of 13 595.1 kg/m³, at standard gravity. */
const PA_PER_MM_WATER = 9.80665;
const PA_PER_MM_MERCURY = 13.5951 * PA_PER_MM_WATER;

const TABLE = {
  mm: {dimension: 'length', size: 1},
  cm: {dimension: 'length', size: 10},
  m: {
    dimension: 'length',
    size: 1000,
    name: 'metres',
    spellings: ['metre', 'metres', 'meter', 'meters'],
    threeDecimals: true,
  },
  in: {
    dimension: 'length',
    size: MM_PER_INCH,
    name: 'inches',
    spellings: ['inch', 'inches', '"'],
    threeDecimals: true,
  },
  ft: {dimension: 'length', size: 12 * MM_PER_INCH, spellings: ['foot', 'feet']},

  Pa: {dimension: 'pressure', size: 1},
  hPa: {dimension: 'pressure', size: 100},
  mbar: {dimension: 'pressure', size: 100, spellings: ['mb']},
  kPa: {dimension: 'pressure', size: 1000, threeDecimals: true},
  'mmH₂O': {
    dimension: 'pressure',
    size: PA_PER_MM_WATER,
    spellings: ['mmh20', 'mmwc', 'mmwg', 'mmws', 'mmce'],
  },
  'inH₂O': {
    dimension: 'pressure',
    size: MM_PER_INCH * PA_PER_MM_WATER,
    spellings: ['inh20', 'inwc', 'inwg', '"h2o', '"wc', '"wg'],
    threeDecimals: true,
  },
  mmHg: {dimension: 'pressure', size: PA_PER_MM_MERCURY},
  inHg: {dimension: 'pressure', size: MM_PER_INCH * PA_PER_MM_MERCURY, spellings: ['"hg']},

  '°C': {dimension: 'temperature', size: 1, spellings: ['c', '°', 'degc']},
  K: {dimension: 'temperature', size: 1, zero: 273.15, spellings: ['°k']},
  '°F': {dimension: 'temperature', size: 5 / 9, zero: 32, spellings: ['f', 'degf']},

  L: {dimension: 'volume', size: 1, spellings: ['litre', 'litres', 'liter', 'liters']},
  'm³': {dimension: 'volume', size: 1000, threeDecimals: true},

  'L/min': {dimension: 'flow', size: 1, spellings: ['lpm']},
  'm³/h': {dimension: 'flow', size: 1000 / 60, spellings: ['m3/hr'], threeDecimals: true},

  '% vol': {
    dimension: 'share',
    size: 1,
    spellings: ['%', 'vol%', '%v', '%v/v', '%byvolume', 'percent', 'pct'],
  },
  fraction: {dimension: 'share', size: 100},

  'g/mol': {dimension: 'molarMass', size: 1, spellings: ['kg/kmol']},
  'kg/mol': {dimension: 'molarMass', size: 1000},

  min: {dimension: 'time', size: 1, spellings: ['mins', 'minute', 'minutes']},
  s: {dimension: 'time', size: 1 / 60, spellings: ['sec', 'seconds']},

  mg: {dimension: 'mass', size: 1},
  g: {dimension: 'mass', size: 1000},

  '°': {dimension: 'angle', size: 1, spellings: ['deg', 'degree', 'degrees']},
  '': {dimension: 'none', size: 1},
} satisfies Record<string, Unit>;

/** A unit goes by its symbol. */
export type UnitId = keyof typeof TABLE;

export const UNITS: Record<UnitId, Unit> = TABLE;

/** The units that a value in this one can be converted to, itself included. */
export function unitsLike(unit: UnitId): UnitId[] {
  return (Object.keys(UNITS) as UnitId[]).filter(
    id => UNITS[id].dimension === UNITS[unit].dimension,
  );
}

export function convert(value: number, from: UnitId, to: UnitId): number {
  const {size: fromSize, zero: fromZero = 0} = UNITS[from];
  const {size: toSize, zero: toZero = 0} = UNITS[to];
  return from === to ? value : ((value - fromZero) * fromSize) / toSize + toZero;
}

/** Drops what varies between writers, so that "Vol.-%" is "vol%" and "mm H₂O" is "mmh2o". */
export function spellingOf(written: string): string {
  return written
    .replace(/[º˚]/g, '°')
    .replace(/[“”″]/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.()^-]/g, '');
}

export function spellingsOf(unit: UnitId): string[] {
  return unit === '' ? [] : [spellingOf(unit), ...(UNITS[unit].spellings ?? [])];
}
