import type {Http} from '../../platform/types';
import {byteSize} from '../../text/numbers';
import type {Dial, InstrumentClient} from '../client';
import {BadReply, TooLarge} from '../errors';
import {identitySchema, MOST_REPORT_BYTES, type Identity} from '../messages';
import {
  decodeMessage,
  doneSchema,
  encodeMessage,
  IDENTITY_PATH,
  offerSchema,
  type Resource,
} from './dialect';
import {SILENCE_MS, Transport} from './transport';
import {dialectOf} from './variant';

function httpClient(transport: Transport, identity: Identity): InstrumentClient {
  const dialect = dialectOf(identity);
  // The serial goes with every request, in case the phone has moved to another instrument's Wi-Fi.
  const path = (resource: Resource, more: Record<string, string> = {}): string => {
    const query = Object.entries({serial: identity.serial, ...more}).map(
      ([key, value]) => `${key}=${encodeURIComponent(value)}`,
    );
    return `${dialect.prefix}${resource}?${query.join('&')}`;
  };
  const command = async (resource: Resource, body = '{}'): Promise<void> => {
    await transport.request(path(resource), doneSchema, body);
  };
  return {
    identity,
    getStatus: () => transport.request(path('status'), dialect.status),
    watchStatus: onStatus => transport.listen(path('live'), dialect.status, onStatus),
    start: () => command('start'),
    pause: () => command('pause'),
    stop: () => command('stop'),
    sendPlan: (nozzleMm, points, id) =>
      command('plan', encodeMessage(dialect.plan, {id, nozzleMm, points})),
    getClock: async () => new Date((await transport.request(path('clock'), dialect.clock)).time),
    setClock: date => command('clock', encodeMessage(dialect.clock, {time: date.toISOString()})),
    listReports: () => transport.request(path('reports'), dialect.listing),
    async downloadReport(id, {highSpeed}, onProgress) {
      const which = {id, speed: highSpeed ? 'high' : 'normal'};
      // The phone's downloader drops the body of a refusal, so a refusal and the size are fetched first.
      const {bytes} = await transport.request(path('offer', which), offerSchema);
      if (bytes > MOST_REPORT_BYTES)
        throw new TooLarge(`The report is over the limit of ${byteSize(MOST_REPORT_BYTES)}.`);
      const progress = (bytesDone: number): void => onProgress({bytesDone, bytesTotal: bytes});
      progress(0);
      const text = await transport.fetchFile(path('file', which), bytes, progress);
      progress(bytes);
      const report = decodeMessage(dialect.report, text);
      if (report.remoteId !== id) throw new BadReply('The instrument sent another report.');
      return report;
    },
  };
}

/** The protocol of `docs/protocol.md`. A maker's protocol would be another `Dial`. */
export function httpDial(http: Http, silenceMs: number = SILENCE_MS): Dial {
  return async (host, signal) => {
    const transport = new Transport(host, signal, http, silenceMs);
    return httpClient(transport, await transport.request(IDENTITY_PATH, identitySchema));
  };
}
