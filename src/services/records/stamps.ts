import {v4 as uuid} from 'uuid';
import type {Stamps} from './library';

/** Id and dates for a new record, or for a change to an existing one. */
export function stamp(existing?: Partial<Stamps>): Stamps {
  const now = new Date().toISOString();
  return {id: existing?.id ?? uuid(), createdAt: existing?.createdAt ?? now, updatedAt: now};
}
