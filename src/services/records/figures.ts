import {describeGrid, NOZZLE_TOLERANCE_PCT, pointCount} from '../sampling';
import {decimalsApart, figure} from '../text/numbers';
import {listed} from '../text/words';
import type {FlowBasis} from './calculation';
import type {MissingInput, Preliminary, Results} from './results';

export const BASIS_WORDS: Record<FlowBasis, string> = {
  duct: 'at duct conditions',
  'normal-dry': 'dry at 0 °C and 1013.25 hPa',
  'meter-dry': 'dry at the meter',
};

/** A result with its conditions. Without `decimals` it is given in full. */
export type Figure = {label: string; value: number; unit: string; decimals?: number};

/** The results as they are shown and exported. */
export function figuresOf({densityKgM3, flow, sizing}: Results): Figure[] {
  const figures: Figure[] = [];
  const add = (label: string, value: number | undefined, unit: string, decimals?: number): void => {
    if (value !== undefined) figures.push({label, value, unit, decimals});
  };
  add('Gas density, wet at duct conditions', densityKgM3, 'kg/m³', 3);
  add('Mean velocity in the duct', flow?.velocityMs, 'm/s', 2);
  add('Flow, wet at duct conditions', flow?.flowM3h, 'm³/h', 0);
  add(`Flow, ${BASIS_WORDS['normal-dry']}`, flow?.normalDryFlowM3h, 'm³/h', 0);
  if (sizing?.kind === 'no-basis') {
    add(`Ideal nozzle if the target is ${BASIS_WORDS.duct}`, sizing.atDuctMm, 'mm', 2);
    add(`Ideal nozzle if the target is ${BASIS_WORDS['normal-dry']}`, sizing.normalDryMm, 'mm', 2);
  }
  if (sizing?.kind === 'sized') {
    add(`Ideal nozzle, target ${BASIS_WORDS[sizing.basis]}`, sizing.idealMm, 'mm', 2);
    add(`Chosen nozzle, ${sizing.chosen?.nozzle.label}`, sizing.chosen?.nozzle.diameterMm, 'mm');
    add(`Flow to set, ${BASIS_WORDS[sizing.basis]}`, sizing.chosen?.flowToSetLmin, 'L/min', 2);
  }
  return figures;
}

const MISSING_WORDS: Record<MissingInput, string> = {
  readings: 'Δp readings',
  pitot: 'pitot',
  tempC: 'gas temperature',
  staticHPa: 'static pressure',
  baroHPa: 'barometric pressure',
  molarMass: 'molar mass',
  moisturePct: 'moisture',
  targetFlowLmin: 'target flow',
  meterTempC: 'meter temperature',
  basis: 'flow basis',
};

function describePreliminary({read, grid, isEarlier}: Preliminary): string {
  const source = isEarlier ? ` of the earlier traverse, ${describeGrid(grid.shape, grid)}` : '';
  return `Preliminary: from ${read} of ${pointCount(grid)} readings${source}.`;
}

/** What has to be read with the figures. */
export function cautionsOf({preliminary, sizing, missing}: Results): string[] {
  const offPct = sizing?.kind === 'sized' ? (sizing.chosen?.deviationPct ?? 0) : 0;
  const off = Math.abs(offPct);
  return [
    preliminary && describePreliminary(preliminary),
    sizing?.kind === 'no-velocity' && 'The velocity is zero, so no nozzle can be sized.',
    sizing?.kind === 'sized' && !sizing.chosen && 'No nozzle is chosen.',
    off > NOZZLE_TOLERANCE_PCT &&
      `The nozzle is ${figure(off, decimalsApart(off, [NOZZLE_TOLERANCE_PCT], 1))} % ${offPct > 0 ? 'over' : 'under'} the ideal diameter, more than ${NOZZLE_TOLERANCE_PCT} %.`,
    missing.length > 0 && `Still to enter: ${listed(missing.map(input => MISSING_WORDS[input]))}.`,
  ].filter((caution): caution is string => Boolean(caution));
}
