import {z} from 'zod';
import {parseJson} from '../../text/json';
import {BadReply} from '../errors';
import {
  listingSchema,
  planSchema,
  reportContentSchema,
  statusSchema,
  timeSchema,
  shownTextSchema,
  type InstrumentStatus,
  type Listing,
  type ReportContent,
  type SentPlan,
} from '../messages';

export const IDENTITY_PATH = '/identity';
export const HTTP = {ok: 200, refused: 409, otherSerial: 412, busy: 503} as const;

export type Resource =
  'status' | 'live' | 'start' | 'pause' | 'stop' | 'plan' | 'clock' | 'reports' | 'offer' | 'file';

/** One variant of the protocol. Each schema decodes a message for the app, and encodes it for the simulator. */
export type Dialect = {
  prefix: string;
  status: z.ZodType<InstrumentStatus>;
  plan: z.ZodType<SentPlan>;
  clock: z.ZodType<{time: string}>;
  listing: z.ZodType<Listing>;
  report: z.ZodType<ReportContent>;
};

export const doneSchema = z.object({done: z.literal(true)});
export const refusalSchema = z.object({refusal: shownTextSchema.min(1)});
export const offerSchema = z.object({bytes: z.int().positive()});
export const clockSchema = z.object({time: timeSchema});

export const CURRENT: Dialect = {
  prefix: '/v2/',
  status: statusSchema,
  plan: planSchema,
  clock: clockSchema,
  listing: listingSchema,
  report: reportContentSchema,
};

export function encodeMessage<T>(schema: z.ZodType<T>, value: T): string {
  return JSON.stringify(z.encode(schema, value));
}

export function decodeMessage<T>(schema: z.ZodType<T>, text: unknown): T {
  const json = typeof text === 'string' ? parseJson(text) : undefined;
  if (json === undefined)
    throw new BadReply('The reply could not be read: it is not in this app’s protocol.');
  const result = schema.safeParse(json, {error: () => 'a value is missing or not allowed'});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const where = issue?.path.length ? ` at “${issue.path.join('.')}”` : '';
  throw new BadReply(`The reply could not be read${where}: ${issue?.message}.`);
}
