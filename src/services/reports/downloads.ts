import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Progress} from '../instruments/client';
import type {Connection} from '../instruments/connection';
import {BadReply, LinkError} from '../instruments/errors';
import {RETRIES, retrying} from '../instruments/retry';
import type {Identity, ReportContent} from '../instruments/messages';
import {createQueue} from '../storage/queue';
import {messageOf} from '../text/words';
import {withAbortScope} from '../timing/deadline';
import type {Archive} from './archive';
import {isListedAlike, listingKey, type RemoteReport, type Report} from './report';

export type Transfer = {
  state: 'pending' | 'downloading';
  highSpeed: boolean;
  /** High speed failed, and the retries are at normal speed. */
  fellBack?: boolean;
  retry?: number;
  progress?: Progress;
};

export function transferKey(remote: RemoteReport): string {
  return JSON.stringify([remote.instrument.model, remote.instrument.serial, listingKey(remote)]);
}

function describeFailure(error: unknown): string {
  const tried = error instanceof LinkError ? ` Gave up after ${RETRIES} retries.` : '';
  return messageOf(error) + tried;
}

/** Fetches reports into the archive, one at a time, since they share the Wi-Fi. */
export class Downloads {
  /** The transfers under way, by `transferKey`. */
  readonly state: StoreApi<Partial<Record<string, Transfer>>> = createStore(() => ({}));
  private readonly controllers = new Map<string, AbortController>();
  private readonly queue = createQueue();

  constructor(private readonly archive: Archive) {}

  /** A failed download is noted on the report's record. This rejects only if that cannot be written. */
  async start(connection: Connection, remote: RemoteReport, highSpeed: boolean): Promise<void> {
    const key = transferKey(remote);
    if (this.controllers.has(key)) return;
    const controller = new AbortController();
    const {signal} = controller;
    this.controllers.set(key, controller);
    this.show(key, {state: 'pending', highSpeed});
    connection.connect();
    const stopWatching = this.onDeleted(remote, () => controller.abort());
    try {
      const attempt = await this.archive.begin(remote);
      try {
        const {instrument, content} = await withAbortScope(signal, () =>
          this.queue(() => this.fetch(connection, remote, highSpeed, signal)),
        );
        await this.archive.store(attempt.id, instrument, content);
      } catch (error) {
        connection.noteFailure(error);
        const failure = signal.aborted ? attempt.earlierFailure : describeFailure(error);
        await this.archive.setFailure(attempt.id, failure);
      }
    } finally {
      stopWatching();
      this.controllers.delete(key);
      this.state.setState(({[key]: _ended, ...others}) => others, true);
    }
  }

  cancel(remote: RemoteReport): void {
    this.controllers.get(transferKey(remote))?.abort();
  }

  private onDeleted(remote: RemoteReport, then: () => void): () => void {
    const count = (items: readonly Report[]): number =>
      items.filter(item => isListedAlike(item, remote)).length;
    return this.archive.reports.state.subscribe((now, before) => {
      if (count(now.items) < count(before.items)) then();
    });
  }

  private show(key: string, change: Partial<Transfer>): void {
    this.state.setState(all => ({
      [key]: {state: 'downloading', highSpeed: false, ...all[key], ...change},
    }));
  }

  private fetch(
    connection: Connection,
    remote: RemoteReport,
    wantsHighSpeed: boolean,
    signal: AbortSignal,
  ): Promise<{instrument: Identity; content: ReportContent}> {
    const key = transferKey(remote);
    let usesHighSpeed = wantsHighSpeed;
    return retrying(
      () =>
        connection.withClient(async client => {
          usesHighSpeed &&= client.identity.highSpeed;
          this.show(key, {state: 'downloading', highSpeed: usesHighSpeed});
          const content = await client.downloadReport(
            remote.remoteId,
            {highSpeed: usesHighSpeed},
            progress => this.show(key, {progress}),
          );
          // A listing may shorten the title.
          if (listingKey({...content, title: remote.title}) !== listingKey(remote))
            throw new Error('The instrument now holds another report under this number.');
          return {instrument: client.identity, content};
        }, signal),
      {
        signal,
        // A garbled file may be due to the high speed, so it is retried at normal speed.
        alsoRetry: error => usesHighSpeed && error instanceof BadReply,
        onRetry: retry => {
          this.show(key, {
            state: 'downloading',
            retry,
            progress: undefined,
            highSpeed: false,
            ...(usesHighSpeed && {fellBack: true}),
          });
          usesHighSpeed = false;
        },
      },
    );
  }
}
