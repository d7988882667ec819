import type {z} from 'zod';
import type {Downloaded, Http} from '../../platform/types';
import {onAbort, TimedOut, withDeadline} from '../../timing/deadline';
import {BadReply, LinkError, Refusal, TooLarge, WrongInstrument} from '../errors';
import {decodeMessage, HTTP, refusalSchema} from './dialect';

/** How long an instrument may stay silent, in a reply, a download or the live status. */
export const SILENCE_MS = 5000;
const MOST_REPLY_BYTES = 2_000_000;

const LINK_DOWN = 'The link is down.';

function throwLinkDown(): never {
  throw new LinkError(LINK_DOWN);
}

function checkStatus(status: number): void {
  if (status === HTTP.busy) throw new LinkError('The instrument is busy.');
  if (status === HTTP.otherSerial)
    throw new WrongInstrument('Another instrument now answers at this address.');
  if (status !== HTTP.ok)
    throw new BadReply(`The reply was HTTP ${status}, which is not in this app’s protocol.`);
}

function replyTooLarge(): TooLarge {
  return new TooLarge(`The reply is over the limit of ${MOST_REPLY_BYTES / 1e6} MB.`);
}

/** HTTP and WebSocket to one host. Android has no timeouts of its own, so every call has one here. */
export class Transport {
  constructor(
    private readonly host: string,
    private readonly signal: AbortSignal,
    private readonly http: Http,
    private readonly silenceMs: number,
  ) {}

  /** A POST if there is a body, and a GET otherwise. */
  async request<T>(path: string, schema: z.ZodType<T>, body?: string): Promise<T> {
    const {status, text} = await this.withSizeLimit(
      MOST_REPLY_BYTES,
      replyTooLarge,
      (signal, progress) => this.http.request(`http://${this.host}${path}`, body, signal, progress),
    );
    if (status === HTTP.refused) throw new Refusal(decodeMessage(refusalSchema, text).refusal);
    checkStatus(status);
    return decodeMessage(schema, text);
  }

  /** Resolves only with exactly `bytes` bytes. */
  async fetchFile(
    path: string,
    bytes: number,
    onProgress: (bytesDone: number) => void,
  ): Promise<Downloaded['text']> {
    const tooLong = (): Error =>
      new TooLarge('The report is longer than the instrument announced.');
    const file = await this.withSizeLimit(bytes, tooLong, (signal, progress) =>
      this.http.download(`http://${this.host}${path}`, signal, bytesDone => {
        progress(bytesDone);
        if (bytesDone <= bytes && !signal.aborted) onProgress(bytesDone);
      }),
    );
    checkStatus(file.status);
    if (file.bytes < bytes) throw new LinkError('The report arrived cut short.');
    return file.text;
  }

  /** An unreadable first message ends the link. A later one is skipped, and counts as silence. */
  listen<T>(path: string, schema: z.ZodType<T>, onMessage: (message: T) => void): Promise<never> {
    return this.withSilenceTimeout(
      (signal, restartTimeout) =>
        new Promise<never>((_, reject) => {
          const socket = new WebSocket(`ws://${this.host}${path}`);
          let hasRead = false;
          onAbort(signal, () => socket.close());
          // Android ignores `close` until the socket is open.
          socket.onopen = () => signal.aborted && socket.close();
          socket.onerror = socket.onclose = () => reject(new LinkError(LINK_DOWN));
          socket.onmessage = ({data}) => {
            if (signal.aborted) return;
            try {
              if (String(data).length > MOST_REPLY_BYTES) throw replyTooLarge();
              onMessage(decodeMessage(schema, data));
              hasRead = true;
              restartTimeout();
            } catch (error) {
              if (!(hasRead && error instanceof BadReply)) reject(error);
            }
          };
        }),
    );
  }

  /** A transfer lasts as long as it keeps moving, and is cut as soon as it passes `mostBytes`. */
  private withSizeLimit<T>(
    mostBytes: number,
    tooLarge: () => Error,
    transfer: (signal: AbortSignal, progress: (bytesDone: number) => void) => Promise<T>,
  ): Promise<T> {
    return this.withSilenceTimeout(
      (signal, restartTimeout) =>
        new Promise<T>((resolve, reject) => {
          transfer(signal, bytesDone =>
            bytesDone > mostBytes ? reject(tooLarge()) : restartTimeout(),
          )
            .catch(throwLinkDown)
            .then(resolve, reject);
        }),
    );
  }

  private withSilenceTimeout<T>(
    job: (signal: AbortSignal, restartTimeout: () => void) => Promise<T>,
  ): Promise<T> {
    return withDeadline(this.silenceMs, job, this.signal).catch(error => {
      throw error instanceof TimedOut ? new LinkError('No answer came in time.') : error;
    });
  }
}
