import {z} from 'zod';
import type {UnitId} from './units';

type UnitSwitch = {
  /** What it switches, inside a sentence. */
  noun: string;
  /** In the order that taps go through them. The first is the unit that is stored. */
  units: readonly [UnitId, ...UnitId[]];
};

const TABLE = {
  deltaP: {noun: 'Δp', units: ['Pa', 'mmH₂O', 'inH₂O', 'hPa']},
  static: {noun: 'static pressure', units: ['hPa', 'Pa', 'mmH₂O', 'inH₂O']},
  barometer: {noun: 'barometer', units: ['hPa', 'kPa', 'mmHg', 'inHg']},
  meter: {noun: 'meter readings', units: ['L', 'm³']},
} satisfies Record<string, UnitSwitch>;

export type UnitSwitchId = keyof typeof TABLE;

/** A phone's keypad cannot type a unit, so these are switched by a tap. */
export const UNIT_SWITCHES: Record<UnitSwitchId, UnitSwitch> = TABLE;

/** By switch. A choice that this version does not know is kept, and not used. */
export const unitChoicesSchema = z.record(z.string(), z.string());
export type UnitChoices = z.infer<typeof unitChoicesSchema>;

export function chosenUnit(id: UnitSwitchId, choices: UnitChoices): UnitId {
  const {units} = UNIT_SWITCHES[id];
  return units.find(unit => unit === choices[id]) ?? units[0];
}

export function unitAfter(id: UnitSwitchId, unit: UnitId): UnitId {
  const {units} = UNIT_SWITCHES[id];
  return units[units.indexOf(unit) + 1] ?? units[0];
}
