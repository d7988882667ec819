import {z} from 'zod';
import type {Migration} from './migration';

/** Calculations store their outcome. The mark has it worked out once, after the last step. */
export const calculations3: Migration = record => ({
  ...z.looseObject({}).parse(record),
  awaitsOutcome: true,
});
