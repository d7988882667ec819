import {z} from 'zod';
import {RECORD_TYPES} from './store';

export const FORMAT = 'isokinetic-sampling-calculator';
export const FORMAT_VERSION = 1;

/** react-native-fs reads at positions of up to 2³¹. Memory sets no limit, since a file is never held whole. */
export const MOST_FILE_BYTES = 2_000_000_000;

const leftOutSchema = z.object({
  type: z.enum(RECORD_TYPES),
  cause: z.enum(['locked', 'damaged', 'newer', 'set-aside', 'no-file', 'unlisted']),
  /** Absent where the number is not known. */
  count: z.int().optional(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

/** All of a file except its `entries`. */
export const coverSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(FORMAT_VERSION),
  kind: z.enum(['job', 'backup']),
  appVersion: z.string(),
  createdAt: z.iso.datetime(),
  operator: z.string().optional(),
  leftOut: z.array(leftOutSchema),
});
export type Cover = z.infer<typeof coverSchema>;

const REFUSALS = {
  empty: 'The file is empty.',
  foreign:
    'It is not a job file or a backup from this app, or it was saved in an encoding other than UTF-8.',
  truncated: 'The file is cut off before its end. Have it sent or copied again.',
  damaged: 'The file is damaged: it was changed, or saved in an encoding other than UTF-8.',
  newer: 'The file is from a newer version of the app. Update the app on this phone first.',
  large: `The file is over the limit of ${MOST_FILE_BYTES / 1e9} GB.`,
};

export class RefusedFile extends Error {
  constructor(readonly reason: keyof typeof REFUSALS) {
    super(REFUSALS[reason]);
  }
}
