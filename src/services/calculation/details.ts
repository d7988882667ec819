import {z} from 'zod';
import {nameSchema} from '../input/form';

export const MOST_NOTE_CHARACTERS = 2000;

/** Who the work was for, where, when and by whom. None of it changes a figure. */
export const detailsSchema = z
  .object({
    client: nameSchema,
    site: nameSchema,
    jobNumber: nameSchema,
    /** A day, "2026-05-04", which is the same in every time zone. */
    measuredOn: z.iso.date(),
    operator: nameSchema,
    notes: z.string().min(1).max(MOST_NOTE_CHARACTERS),
  })
  .partial();
export type Details = z.infer<typeof detailsSchema>;
export type DetailField = keyof Details;

export const DETAIL_FIELDS = detailsSchema.keyof().options;

export const DETAIL_LABELS: Record<DetailField, string> = {
  client: 'Client',
  site: 'Site',
  jobNumber: 'Job number',
  measuredOn: 'Date of measurement',
  operator: 'Operator',
  notes: 'Notes',
};
