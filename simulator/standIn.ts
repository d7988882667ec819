import type {Dial, InstrumentClient} from '../src/services/instruments/client';
import {LinkError} from '../src/services/instruments/errors';
import {dialectOf} from '../src/services/instruments/protocol/variant';
import {onAbort, withAbortScope} from '../src/services/timing/deadline';
import type {SimulatedInstrument} from './instrument';

const dropped = (): LinkError => new LinkError('The stand-in dropped the link.');

/** An instrument behind `InstrumentClient` with no network in between, for tests. */
export class StandIn {
  /** While set, nothing gets through. */
  down = false;
  /** Called halfway through each download, so that a test can `drop` the link there. */
  midDownload: ((highSpeed: boolean) => void | Promise<void>) | undefined;
  private readonly open = new Set<AbortController>();

  constructor(public instrument: SimulatedInstrument) {}

  /** Cuts whatever is under way. */
  drop(): void {
    this.open.forEach(call => call.abort(dropped()));
  }

  readonly dial: Dial = async (_host, signal) => {
    const {instrument} = this;
    const call = <T>(job: (scope: AbortSignal) => T | Promise<T>): Promise<T> =>
      withAbortScope(signal, async scope => {
        if (this.down) throw dropped();
        this.open.add(scope);
        onAbort(scope.signal, () => this.open.delete(scope));
        const result = await job(scope.signal);
        scope.signal.throwIfAborted();
        return result;
      });
    await call(() => dialectOf(instrument.identity));
    const client: InstrumentClient = {
      identity: instrument.identity,
      getStatus: () => call(() => instrument.status),
      watchStatus: onStatus =>
        call(scope => new Promise<never>(() => onAbort(scope, instrument.watch(onStatus)))),
      start: () => call(() => instrument.start()),
      pause: () => call(() => instrument.pause()),
      stop: () => call(() => instrument.stop()),
      sendPlan: (nozzleMm, points, id) => call(() => instrument.takePlan({id, nozzleMm, points})),
      getClock: () => call(() => new Date(instrument.now)),
      setClock: date => call(() => instrument.setClock(date)),
      listReports: () => call(() => instrument.listReports()),
      downloadReport: (remoteId, {highSpeed}, onProgress) =>
        call(async scope => {
          const report = instrument.report(remoteId, highSpeed);
          const bytesTotal = JSON.stringify(report).length;
          onProgress({bytesDone: Math.floor(bytesTotal / 2), bytesTotal});
          await this.midDownload?.(highSpeed);
          scope.throwIfAborted();
          onProgress({bytesDone: bytesTotal, bytesTotal});
          return report;
        }),
    };
    return client;
  };
}
