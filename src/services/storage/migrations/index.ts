import type {Migration} from './migration';

/**
 * Each collection's steps, oldest first: the first turns a record of version 1 into one of version 2.
 * A collection's version is one more than its number of steps, so adding a step raises it.
 */
export const MIGRATIONS = {
  calculations: [],
  editor: [],
  ducts: [],
  pitots: [],
  nozzles: [],
  preferences: [],
  instruments: [],
  reports: [],
} satisfies Record<string, readonly Migration[]>;
