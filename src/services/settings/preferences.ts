import {z} from 'zod';
import type {Signature} from '../calculation/calculation';
import type {Details} from '../calculation/details';
import {basisSchema} from '../calculation/inputs';
import {nameSchema} from '../input/form';
import type {UnitId} from '../input/units';
import {unitChoicesSchema, type UnitSwitchId} from '../input/unitSwitches';
import type {Collection} from '../storage/collection';

export const preferencesSchema = z.object({
  id: z.literal('preferences'),
  /** The flow basis last saved, which a new calculation starts with. */
  basis: basisSchema.optional(),
  /** Who uses this phone. New calculations and every Save carry the name. */
  operator: nameSchema.optional(),
  /** Heads every page of a PDF. */
  laboratory: nameSchema.optional(),
  /** The units that fields show. No stored number depends on them. */
  units: unitChoicesSchema.optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Changes some preferences, and leaves the others as they are stored. */
export function remember(
  preferences: Collection<Preferences>,
  changes: Omit<Preferences, 'id'>,
): Promise<void> {
  return preferences.update(([old]) => [{...old, ...changes, id: 'preferences'}]);
}

export function rememberUnit(
  preferences: Collection<Preferences>,
  unitSwitch: UnitSwitchId,
  unit: UnitId,
): Promise<void> {
  return preferences.update(([old]) => [
    {...old, units: {...old?.units, [unitSwitch]: unit}, id: 'preferences'},
  ]);
}

/** This moment, and whoever uses the phone, or else the job's operator. */
export function signatureNow(preferences: Collection<Preferences>, job?: Details): Signature {
  return {at: new Date().toISOString(), operator: preferences.items[0]?.operator ?? job?.operator};
}
