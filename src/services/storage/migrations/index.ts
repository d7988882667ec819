import type {Migration} from './migration';
import {reportsToReverify} from './reportsToReverify';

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
  reports: [reportsToReverify],
} satisfies Record<string, readonly Migration[]>;
