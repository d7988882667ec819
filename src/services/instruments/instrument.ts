import {z} from 'zod';
import {stampsShape} from '../storage/stamps';
import {readAddress} from './address';
import {modelOf} from './models';
import {identitySchema, timeSchema, type Identity} from './messages';

export const instrumentSchema = identitySchema.extend({
  ...stampsShape,
  host: z.string().refine(host => readAddress(host).host === host),
  lastSeen: timeSchema,
});
export type Instrument = z.infer<typeof instrumentSchema>;

export function describeInstrument(identity: Identity): string {
  return `${modelOf(identity).name}, serial ${identity.serial}`;
}

export function describeSerialAndFirmware({serial, firmware}: Identity): string {
  return `Serial ${serial} · firmware ${firmware}`;
}
