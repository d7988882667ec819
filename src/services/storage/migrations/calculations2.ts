import {z} from 'zod';
import type {Migration} from './migration';
import {givenNameOf, nozzleOf} from './version1';

const oldSchema = z.looseObject({
  name: z.string(),
  traverses: z.array(z.looseObject({deltaPPa: z.array(z.number().nullable())})),
  nozzle: z.looseObject({nearestToMm: z.number().optional()}).optional(),
});

/** Readings become rows. Version 1 listed the traverses in the order in which they were typed. */
export const calculations2: Migration = record => {
  const old = oldSchema.parse(record);
  return {
    ...old,
    givenName: givenNameOf(old.name),
    nozzle: nozzleOf(old.nozzle),
    traverses: old.traverses.map(({deltaPPa, ...grid}, place) => ({
      ...grid,
      rows: deltaPPa.map(reading => ({deltaPPa: reading ?? undefined, turn: place + 1})),
    })),
  };
};
