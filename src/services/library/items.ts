import {z} from 'zod';
import type {Section} from '../sampling';
import {stampsShape} from '../storage/stamps';
import {figure, mm, plain} from '../text/numbers';
import {readSection, sectionSchema, type SectionForm} from './duct';
import {FormReader, nameSchema, type FormResult} from '../input/form';
import {numberSchema} from '../input/quantities';

export const KP_FORMULA =
  'v = Kp·√(2·Δp / ρ). If the certificate gives Kp², enter its square root.';

export const pitotValuesSchema = z.object({
  name: nameSchema,
  type: z.enum(['L', 'S']),
  coefficientKp: numberSchema('coefficientKp'),
  serial: nameSchema.optional(),
});
export const nozzleValuesSchema = z.object({
  label: nameSchema,
  diameterMm: numberSchema('nozzleMm'),
});

export const ductSchema = z.object({...stampsShape, name: nameSchema, section: sectionSchema});
export const pitotSchema = pitotValuesSchema.extend(stampsShape);
export const nozzleSchema = nozzleValuesSchema.extend(stampsShape);

export type PitotValues = z.infer<typeof pitotValuesSchema>;
export type NozzleValues = z.infer<typeof nozzleValuesSchema>;
export type Duct = z.infer<typeof ductSchema>;
export type Pitot = z.infer<typeof pitotSchema>;
export type Nozzle = z.infer<typeof nozzleSchema>;

export type LibraryItem = Duct | Pitot | Nozzle;

export type DuctForm = {name: string; section: SectionForm};
export type PitotForm = {
  name: string;
  type: PitotValues['type'];
  coefficientKp: string;
  serial: string;
};
export type NozzleForm = {nozzleMm: string; label: string};

export function readDuct(form: DuctForm): FormResult<{name: string; section: Section}> {
  const reader = new FormReader();
  const name = reader.requiredText('name', 'Name', form.name);
  const section = readSection(reader, form.section);
  return reader.result(name && section ? {name, section} : undefined);
}

export function readPitot(form: PitotForm): FormResult<PitotValues> {
  const reader = new FormReader();
  const name = reader.requiredText('name', 'Name', form.name);
  const coefficientKp = reader.required('coefficientKp', form.coefficientKp);
  const serial = reader.optionalText('serial', 'Serial number', form.serial);
  return reader.result(
    name && coefficientKp ? {name, type: form.type, coefficientKp, serial} : undefined,
  );
}

/** The stored label of a nozzle that was given none. */
const diameterLabel = (diameterMm: number): string => `${plain(diameterMm)} mm`;

export function readNozzle(form: NozzleForm): FormResult<NozzleValues> {
  const reader = new FormReader();
  const diameterMm = reader.required('nozzleMm', form.nozzleMm);
  const label = reader.optionalText('label', 'Label', form.label);
  return reader.result(
    diameterMm ? {diameterMm, label: label ?? diameterLabel(diameterMm)} : undefined,
  );
}

export function pitotFacts({type, coefficientKp, serial}: PitotValues): string[] {
  return [`Type ${type}`, `Kp ${figure(coefficientKp)}`, ...(serial ? [`serial ${serial}`] : [])];
}

export function describePitot(pitot: PitotValues): string {
  return pitotFacts(pitot).join(' · ');
}

/** Undefined for a nozzle that goes by its diameter. */
export function ownLabelOf({label, diameterMm}: NozzleValues): string | undefined {
  return label === diameterLabel(diameterMm) ? undefined : label;
}

export function describeNozzle(nozzle: NozzleValues): string {
  const label = ownLabelOf(nozzle);
  return mm(nozzle.diameterMm) + (label ? ` (${label})` : '');
}
