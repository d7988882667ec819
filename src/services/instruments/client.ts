import type {Identity, InstrumentStatus, Listing, ReportContent, State, SentPlan} from './messages';

export type Progress = {bytesDone: number; bytesTotal: number};

export const CLOCK_REFUSAL = 'Stop sampling before setting the clock.';

/** A paused run still counts: moving the clock would falsify its times. */
export function isRunning(state: State): boolean {
  return state === 'sampling' || state === 'paused';
}

/** One instrument, whatever its wire format. Each call is one attempt, and fails with one of `errors.ts`. */
export interface InstrumentClient {
  readonly identity: Identity;
  getStatus(): Promise<InstrumentStatus>;
  /** Gives the status at once and then every second, and rejects when that ends. */
  watchStatus(onStatus: (status: InstrumentStatus) => void): Promise<never>;
  start(): Promise<void>;
  pause(): Promise<void>;
  stop(): Promise<void>;
  /** The status names the plan by `planId` once the instrument has it. */
  sendPlan(nozzleMm: number, points: SentPlan['points'], planId: string): Promise<void>;
  getClock(): Promise<Date>;
  setClock(date: Date): Promise<void>;
  listReports(): Promise<Listing>;
  downloadReport(
    remoteId: string,
    options: {highSpeed: boolean},
    onProgress: (progress: Progress) => void,
  ): Promise<ReportContent>;
}

/** Finds out who answers at `host`. The client's calls end when `signal` is aborted. */
export type Dial = (host: string, signal: AbortSignal) => Promise<InstrumentClient>;

/** Dials the paired instrument, checks that it is the one answering, and runs a job once. */
export type WithClient = <T>(
  job: (client: InstrumentClient) => Promise<T>,
  signal?: AbortSignal,
) => Promise<T>;
