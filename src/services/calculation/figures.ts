import {QUANTITIES} from '../input/quantities';
import {ownLabelOf} from '../library/items';
import {
  describeGrid,
  LEAST_DUST_NOZZLE_MM,
  NORMAL,
  NOZZLE_TOLERANCE_PCT,
  pointCount,
} from '../sampling';
import {decimalsApart, figure} from '../text/numbers';
import {listed} from '../text/words';
import type {FlowBasis} from './inputs';
import type {MissingInput, Preliminary, Results} from './results';

// Words that hold a decimal are getters, so that they follow the decimal mark of whatever is being written.
export const BASIS_WORDS: Record<FlowBasis, string> = {
  duct: 'at duct conditions',
  get 'normal-dry'() {
    return `dry at 0 °C and ${figure(NORMAL.pressureHPa)} hPa`;
  },
  'meter-dry': 'dry at the meter',
};

/** Without `decimals` a figure is given in full. */
type FigureKind = {label: string; unit: string; decimals?: number};

export const FIGURES = {
  dryMolarMass: {label: 'Molar mass, dry, from O₂ and CO₂', unit: 'g/mol', decimals: 2},
  densityKgM3: {label: 'Gas density, wet at duct conditions', unit: 'kg/m³', decimals: 3},
  velocityMs: {label: 'Mean velocity in the duct', unit: 'm/s', decimals: 2},
  flowM3h: {label: 'Flow, wet at duct conditions', unit: 'm³/h', decimals: 0},
  normalDryFlowM3h: {
    get label() {
      return `Flow, ${BASIS_WORDS['normal-dry']}`;
    },
    unit: 'm³/h',
    decimals: 0,
  },
  atDuctMm: {label: `Ideal nozzle if the target is ${BASIS_WORDS.duct}`, unit: 'mm', decimals: 2},
  normalDryMm: {
    get label() {
      return `Ideal nozzle if the target is ${BASIS_WORDS['normal-dry']}`;
    },
    unit: 'mm',
    decimals: 2,
  },
  idealMm: {label: 'Ideal nozzle', unit: 'mm', decimals: 2},
  chosenMm: {label: 'Chosen nozzle', unit: 'mm'},
  flowToSetLmin: {label: 'Flow to set, mean of the points', unit: 'L/min', decimals: 2},
} satisfies Record<string, FigureKind>;
export type FigureId = keyof typeof FIGURES;

export type Figure = FigureKind & {
  id: FigureId;
  value: number;
  /** The lowest and highest at a point, for a figure that is a mean. */
  range?: [number, number];
};

export function isAboutNozzle({id}: Figure): boolean {
  return !['dryMolarMass', 'densityKgM3', 'velocityMs', 'flowM3h', 'normalDryFlowM3h'].includes(id);
}

export function rounded({value, decimals}: Pick<Figure, 'value' | 'decimals'>): number {
  return decimals === undefined ? value : Number(value.toFixed(decimals));
}

export function describeFigure({value, decimals, unit}: Omit<Figure, 'id' | 'label'>): string {
  return `${figure(value, decimals)} ${unit}`;
}

export const rangeOf = (values: readonly number[]): [number, number] => [
  Math.min(...values),
  Math.max(...values),
];

/** "17.14 to 20.90 L/min". Undefined for a figure that is the same at every point. */
export function describeRange({
  range,
  decimals,
  unit,
}: Pick<Figure, 'range' | 'decimals' | 'unit'>): string | undefined {
  const [lowest, highest] = range?.map(each => figure(each, decimals)) ?? [];
  return lowest === highest ? undefined : `${lowest} to ${highest} ${unit}`;
}

/** The results as they are shown and exported, each labelled with its conditions. */
export function figuresOf({gas, densityKgM3, flow, sizing}: Results): Figure[] {
  const figures: Figure[] = [];
  const add = (
    id: FigureId,
    value: number | undefined,
    detail?: string,
    atPoints?: number[],
  ): void => {
    const label = [FIGURES[id].label, detail].filter(Boolean).join(', ');
    if (value !== undefined)
      figures.push({...FIGURES[id], id, label, value, range: atPoints && rangeOf(atPoints)});
  };
  if (gas?.molarMassFrom === 'analysis') add('dryMolarMass', gas.molarMass);
  add('densityKgM3', densityKgM3);
  add('velocityMs', flow?.velocityMs);
  add('flowM3h', flow?.flowM3h);
  add('normalDryFlowM3h', flow?.normalDryFlowM3h);
  if (sizing?.kind === 'no-basis') {
    add('atDuctMm', sizing.atDuctMm);
    add('normalDryMm', sizing.normalDryMm);
  }
  if (sizing?.kind === 'sized') {
    const {basis, idealMm, chosen} = sizing;
    add('idealMm', idealMm, `target ${BASIS_WORDS[basis]}`);
    add('chosenMm', chosen?.nozzle.diameterMm, chosen && ownLabelOf(chosen.nozzle));
    add('flowToSetLmin', chosen?.flowToSetLmin, BASIS_WORDS[basis], chosen?.pointFlowsLmin);
  }
  return figures;
}

export function describeMissing(input: MissingInput): string {
  if (input === 'readings') return 'Δp readings';
  if (input === 'pitot') return input;
  if (input === 'basis') return 'flow basis';
  const {label, noun = label.toLowerCase()} = QUANTITIES[input];
  return noun;
}

function describePreliminary({read, grid, isEarlier}: Preliminary): string {
  const source = isEarlier ? ` of the earlier traverse, ${describeGrid(grid.shape, grid)}` : '';
  return `Preliminary: from ${read} of ${pointCount(grid)} readings${source}.`;
}

/** What has to be read with the figures. */
export function cautionsOf({gas, preliminary, sizing, missing}: Results): string[] {
  const chosen = sizing?.kind === 'sized' ? sizing.chosen : undefined;
  const offPct = chosen?.deviationPct ?? 0;
  const off = Math.abs(offPct);
  return [
    preliminary && describePreliminary(preliminary),
    sizing?.kind === 'no-velocity' && 'The velocity is zero, so no nozzle can be sized.',
    sizing?.kind === 'sized' && !sizing.chosen && 'No nozzle is chosen.',
    off > NOZZLE_TOLERANCE_PCT &&
      `The nozzle is ${figure(off, decimalsApart(off, [NOZZLE_TOLERANCE_PCT], 1))} % ${offPct > 0 ? 'over' : 'under'} the ideal diameter, more than ${NOZZLE_TOLERANCE_PCT} %.`,
    chosen &&
      chosen.nozzle.diameterMm < LEAST_DUST_NOZZLE_MM &&
      `Dust methods commonly ask for a nozzle of ${LEAST_DUST_NOZZLE_MM} mm or more.`,
    gas?.molarMassFrom === 'air' &&
      `Molar mass ${figure(gas.molarMass)} g/mol, air assumed. O₂ and CO₂ together give the gas’s own.`,
    missing.length > 0 && `Still to enter: ${listed(missing.map(describeMissing))}.`,
  ].filter((caution): caution is string => Boolean(caution));
}
