import type {z} from 'zod';
import type {Download, Downloaded} from '../../platform/types';
import {onAbort, TimedOut, withDeadline} from '../../timing/deadline';
import {BadReply, LinkError, Refusal, TooLarge, WrongInstrument} from '../errors';
import {decodeMessage, HTTP, refusalSchema} from './dialect';

/** How long an instrument may stay silent, in a reply, a download or the live status. */
export const SILENCE_MS = 5000;
const MOST_REPLY_BYTES = 2_000_000;

const LINK_DOWN = 'The link is down.';

function lost(): never {
  throw new LinkError(LINK_DOWN);
}

function checkStatus(status: number): void {
  if (status === HTTP.busy) throw new LinkError('The instrument is busy.');
  if (status === HTTP.otherSerial)
    throw new WrongInstrument('Another instrument now answers at this address.');
  if (status !== HTTP.ok)
    throw new BadReply(`The reply was HTTP ${status}, which is not in this app’s protocol.`);
}

function checkSize(bytes: number): void {
  if (bytes > MOST_REPLY_BYTES)
    throw new TooLarge(`The reply is over the limit of ${MOST_REPLY_BYTES / 1e6} MB.`);
}

/** HTTP and WebSocket to one host. Android has no timeouts of its own, so every call has one here. */
export class Transport {
  constructor(
    private readonly host: string,
    private readonly signal: AbortSignal,
    private readonly download: Download,
    private readonly silenceMs: number,
  ) {}

  /** With a body, a POST. */
  request<T>(path: string, schema: z.ZodType<T>, body?: string): Promise<T> {
    return this.watched(async signal => {
      const post = body && {method: 'POST', body, headers: {'Content-Type': 'application/json'}};
      const options = {...post, signal, redirect: 'manual', credentials: 'omit'} as const;
      const response = await fetch(`http://${this.host}${path}`, options).catch(lost);
      const refused = response.status === HTTP.refused;
      if (!refused) checkStatus(response.status);
      checkSize(Number(response.headers.get('Content-Length')));
      const text = await response.text().catch(lost);
      checkSize(text.length);
      if (refused) throw new Refusal(decodeMessage(refusalSchema, text).refusal);
      return decodeMessage(schema, text);
    });
  }

  /** Resolves only with exactly `bytes` bytes. */
  fetchFile(
    path: string,
    bytes: number,
    onProgress: (bytesDone: number) => void,
  ): Promise<Downloaded['text']> {
    const tooLong = new BadReply('The report is longer than the instrument announced.');
    return this.watched(async (signal, alive) => {
      const file = await new Promise<Downloaded>((resolve, reject) => {
        const progress = (bytesDone: number): void => {
          alive();
          if (bytesDone > bytes) reject(tooLong);
          else if (!signal.aborted) onProgress(bytesDone);
        };
        this.download(`http://${this.host}${path}`, signal, progress)
          .catch(lost)
          .then(resolve, reject);
      });
      checkStatus(file.status);
      if (file.bytes > bytes) throw tooLong;
      if (file.bytes < bytes) throw new LinkError('The report arrived cut short.');
      return file.text;
    });
  }

  listen<T>(path: string, schema: z.ZodType<T>, onMessage: (message: T) => void): Promise<never> {
    return this.watched(
      (signal, alive) =>
        new Promise<never>((_, reject) => {
          const socket = new WebSocket(`ws://${this.host}${path}`);
          onAbort(signal, () => socket.close());
          socket.onerror = socket.onclose = () => reject(new LinkError(LINK_DOWN));
          socket.onmessage = ({data}) => {
            if (signal.aborted) return;
            alive();
            try {
              checkSize(String(data).length);
              onMessage(decodeMessage(schema, data));
            } catch (error) {
              reject(error);
            }
          };
        }),
    );
  }

  private watched<T>(job: (signal: AbortSignal, alive: () => void) => Promise<T>): Promise<T> {
    return withDeadline(this.silenceMs, job, this.signal).catch(error => {
      throw error instanceof TimedOut ? new LinkError('No answer came in time.') : error;
    });
  }
}
