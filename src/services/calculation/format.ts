import {z} from 'zod';
import {calculationSchema, withFirstOutcome} from './calculation';
import {inputsSchema} from './inputs';

const awaitingSchema = inputsSchema.safeExtend({
  updatedAt: z.iso.datetime(),
  awaitsOutcome: z.literal(true),
});

/** Reads a stored calculation. Migrations know no formulas, so they only mark one that needs its outcome. */
export const storedCalculationSchema = z.union([
  calculationSchema,
  awaitingSchema.transform(({awaitsOutcome: _mark, ...old}) =>
    withFirstOutcome(old, new Date().toISOString()),
  ),
]);
