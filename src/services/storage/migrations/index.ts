import {calculations2} from './calculations2';
import {calculations3} from './calculations3';
import {editor2} from './editor2';
import type {Migration} from './migration';
import {reportsToReverify} from './reportsToReverify';

/**
 * Each collection's steps, oldest first: the first turns a record of version 1 into one of version 2.
 * A collection's version is one more than its number of steps, so adding a step raises it.
 */
export const MIGRATIONS = {
  calculations: [calculations2, calculations3],
  editor: [editor2],
  runs: [],
  runNumbers: [],
  ducts: [],
  pitots: [],
  nozzles: [],
  preferences: [],
  instruments: [],
  reports: [reportsToReverify],
  backups: [],
  imports: [],
} satisfies Record<string, readonly Migration[]>;
