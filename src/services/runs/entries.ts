import {z} from 'zod';
import {textsSchema} from '../input/form';
import {optionalNumbers, QUANTITIES} from '../input/quantities';

export const BEFORE_FIELDS = [
  'nozzleMm',
  'minutesPerPoint',
  'meterFactor',
  'meterStartL',
  'meterTempC',
  'meterHPa',
  'baroHPa',
  'tempC',
  'leakBeforeLmin',
] as const;
export const AFTER_FIELDS = ['meterEndL', 'leakAfterLmin'] as const;
export const WEIGHT_FIELDS = [
  'waterG',
  'filterMg',
  'rinseMg',
  'measuredO2Pct',
  'o2RefPct',
] as const;

/** What a run copied from its calculation. Each stays blank unless the copy has to be mended. */
export const COPIED_FIELDS = [
  'coefficientKp',
  'staticHPa',
  'o2Pct',
  'co2Pct',
  'molarMass',
  'assumedMoisturePct',
] as const;
export type CopiedField = (typeof COPIED_FIELDS)[number];

/** What is entered once for the whole run. */
export const WHOLE_RUN_FIELDS = [
  ...BEFORE_FIELDS,
  ...AFTER_FIELDS,
  ...WEIGHT_FIELDS,
  ...COPIED_FIELDS,
] as const;
export type WholeRunField = (typeof WHOLE_RUN_FIELDS)[number];

export const POINT_FIELDS = [
  'deltaPPa',
  'meterL',
  'pointTempC',
  'meterTempC',
  'meterHPa',
  'minutes',
] as const;
export type PointField = (typeof POINT_FIELDS)[number];

/** The whole run's entry that a blank at a point takes. Δp and the meter reading have none. */
const FALLBACKS: Partial<Record<PointField, WholeRunField>> = {
  pointTempC: 'tempC',
  meterTempC: 'meterTempC',
  meterHPa: 'meterHPa',
  minutes: 'minutesPerPoint',
};

/** Every entry as it was typed, readable or not. `points` has one row for each planned point. */
export const entriesSchema = z.object({
  whole: textsSchema(WHOLE_RUN_FIELDS),
  points: z.array(z.partialRecord(z.enum(POINT_FIELDS), z.string())),
});
export type Entries = z.infer<typeof entriesSchema>;
export type PointEntries = Entries['points'][number];

/** The same entries as numbers. A blank is absent. */
export const valuesSchema = z.object({
  whole: z.object(optionalNumbers(WHOLE_RUN_FIELDS)),
  points: z.array(z.object(optionalNumbers(POINT_FIELDS))),
});
export type Values = z.infer<typeof valuesSchema>;

/** What a blank at a point stands for. The meter's pressure is that of the air unless given. */
export function fallbackOf({whole}: Values, field: PointField): number | undefined {
  const source = FALLBACKS[field];
  return source && (whole[source] ?? (field === 'meterHPa' ? 0 : undefined));
}

/** Where one entry goes. */
export type Cell =
  {field: WholeRunField; position?: undefined} | {field: PointField; position: number};

export function cellId({field, position}: Cell): string {
  return position === undefined ? field : `${field}.${position}`;
}

export function textAt({whole, points}: Entries, cell: Cell): string {
  return cell.position === undefined
    ? whole[cell.field]
    : (points[cell.position]?.[cell.field] ?? '');
}

export function withText(entries: Entries, cell: Cell, text: string): Entries {
  if (cell.position === undefined)
    return {...entries, whole: {...entries.whole, [cell.field]: text}};
  const points = entries.points.map((row, position) =>
    position === cell.position ? {...row, [cell.field]: text} : row,
  );
  return {...entries, points};
}

/** Where the quantity's own label would be unclear in a run. */
const LABELS: Partial<Record<Cell['field'], string>> = {
  nozzleMm: 'Nozzle diameter',
  pointTempC: 'Gas temperature',
};

export function fieldLabel(field: Cell['field']): string {
  return LABELS[field] ?? QUANTITIES[field].label;
}

/** "Meter factor Y", "Δp 3". */
export function cellLabel({field, position}: Cell): string {
  return position === undefined ? fieldLabel(field) : `${fieldLabel(field)} ${position + 1}`;
}
