import {v4 as uuid} from 'uuid';
import {z} from 'zod';

export const stampsShape = {
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
};
export type Stamps = {id: string; createdAt: string; updatedAt: string};

/** Id and dates for a new record, or for a change to an existing one. */
export function stamp(existing?: Partial<Stamps>): Stamps {
  const now = new Date().toISOString();
  return {id: existing?.id ?? uuid(), createdAt: existing?.createdAt ?? now, updatedAt: now};
}
