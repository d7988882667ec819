import {CLOCK_REFUSAL, isRunning} from '../src/services/instruments/client';
import {Refusal} from '../src/services/instruments/errors';
import {modelIdSchema, modelOf} from '../src/services/instruments/models';
import {
  MOST_REPORT_POINTS,
  type Identity,
  type InstrumentStatus,
  type ListedReport,
  type ReportContent,
  type ReportPoint,
  type SentPlan,
  type State,
} from '../src/services/instruments/messages';
import {ratioOf} from '../src/services/reports/verification';
import {DEFAULT_NOZZLE_MM, pointAt} from './readings';

export const SECONDS_A_POINT = 5;
const CLOCK_BEHIND_MS = 7 * 60_000;
const HOUR_MS = 3_600_000;

export type Build = Pick<Identity, 'model' | 'firmware' | 'highSpeed'>;
export const DEFAULT_BUILD: Build = {model: 'isoStd', firmware: '2024.2.0', highSpeed: true};

/** Whole seconds, which is all that the legacy variant carries. */
const timeOf = (ms: number): string => new Date(Math.floor(ms / 1000) * 1000).toISOString();

/** An instrument's own logic, in memory. The stand-in and the server both wrap it. */
export class SimulatedInstrument {
  readonly identity: Identity;
  private state: State = 'idle';
  private run = 0;
  private elapsedS = 0;
  private startedAt = 0;
  private plan: SentPlan | undefined;
  private clockOffsetMs = -CLOCK_BEHIND_MS;
  private readonly reports: ReportContent[] = [];
  private readonly watchers = new Set<(status: InstrumentStatus) => void>();
  private readonly ticker = setInterval(() => this.tick(), 1000);

  constructor(build: Partial<Build> = {}) {
    const {model, firmware, highSpeed} = {...DEFAULT_BUILD, ...build};
    const serial = `SIM-${1001 + modelIdSchema.options.indexOf(model)}`;
    this.identity = {model, serial, firmware, highSpeed, simulated: true};
    this.addReport('Morning run', this.points(8, 300), this.now - 5 * HOUR_MS);
    const failing = this.points(8, 300);
    failing[2] = pointAt(this.identity, 3, 300, DEFAULT_NOZZLE_MM, 0.9);
    failing[5] = pointAt(this.identity, 6, 300, DEFAULT_NOZZLE_MM, 1.2);
    this.addReport('Midday run', failing, this.now - 2 * HOUR_MS);
  }

  get now(): number {
    return Date.now() + this.clockOffsetMs;
  }

  get status(): InstrumentStatus {
    const {state, run, elapsedS, plan} = this;
    const point = pointAt(
      this.identity,
      Math.floor(elapsedS / SECONDS_A_POINT) + 1,
      0,
      this.nozzleMm,
    );
    const sampling = state === 'sampling';
    return {
      state,
      run,
      elapsedS,
      flowLmin: sampling ? point.flowLmin : 0,
      isoRatioPct: sampling ? ratioOf(point) : undefined,
      tempsC: modelOf(this.identity).isokinetic ? [150.2, 120.5, 21.4] : [21.4],
      batteryPct: Math.max(5, 87 - Math.floor(elapsedS / 300)),
      plan: plan && {id: plan.id, nozzleMm: plan.nozzleMm, pointCount: plan.points.length},
    };
  }

  /** Calls `watcher` now, every second and at each change. Returns a function that stops the calls. */
  watch(watcher: (status: InstrumentStatus) => void): () => void {
    this.watchers.add(watcher);
    watcher(this.status);
    return () => this.watchers.delete(watcher);
  }

  start(): void {
    this.require(
      ['idle', 'paused'],
      this.state === 'error' ? 'Stop the run to clear the alarm.' : 'Already sampling.',
    );
    if (this.state === 'idle') {
      this.run += 1;
      this.elapsedS = 0;
      this.startedAt = this.now;
    }
    this.enter('sampling');
  }

  pause(): void {
    this.require(['sampling'], 'Not sampling.');
    this.enter('paused');
  }

  stop(): void {
    this.require(['sampling', 'paused', 'error'], 'Not sampling.');
    const points = this.points(Math.ceil(this.elapsedS / SECONDS_A_POINT), SECONDS_A_POINT);
    const last = points.at(-1);
    if (last) last.durationS = this.elapsedS % SECONDS_A_POINT || SECONDS_A_POINT;
    const planned = this.plan?.points.length;
    const report = this.addReport(`Run ${this.run}`, points, this.startedAt, this.now, planned);
    report.planId = this.plan?.id;
    if (this.state === 'error') report.endedByAlarm = true;
    this.enter('idle');
  }

  /** Halts a run, as a blocked filter would. */
  raiseAlarm(): void {
    if (isRunning(this.state)) this.enter('error');
  }

  takePlan(plan: SentPlan): void {
    if (!modelOf(this.identity).isokinetic) throw new Refusal('This model takes no plan.');
    this.require(['idle'], 'Stop sampling before sending a plan.');
    this.plan = plan;
    this.enter('idle');
  }

  setClock(date: Date): void {
    if (this.state !== 'idle') throw new Refusal(CLOCK_REFUSAL);
    this.clockOffsetMs = date.getTime() - Date.now();
  }

  listReports(): ListedReport[] {
    return this.reports.map(({remoteId, title, startedAt}) => ({remoteId, title, startedAt}));
  }

  report(remoteId: string, highSpeed: boolean): ReportContent {
    if (highSpeed && !this.identity.highSpeed)
      throw new Refusal('This firmware has no high-speed transfer.');
    const report = this.reports.find(each => each.remoteId === remoteId);
    if (!report) throw new Refusal('There is no such report.');
    return report;
  }

  /** Adds a finished run of any length. */
  addLongReport(pointCount: number): ReportContent {
    return this.addReport(
      `Run of ${pointCount} points`,
      this.points(pointCount, 10),
      this.now - pointCount * 10_000,
    );
  }

  switchOff(): void {
    clearInterval(this.ticker);
  }

  private get nozzleMm(): number {
    return this.plan?.nozzleMm ?? DEFAULT_NOZZLE_MM;
  }

  private points(count: number, durationS: number): ReportPoint[] {
    return Array.from({length: count}, (_, i) =>
      pointAt(this.identity, i + 1, durationS, this.nozzleMm),
    );
  }

  private addReport(
    title: string,
    points: ReportPoint[],
    startedAt: number,
    endedAt: number = points.reduce((ms, point) => ms + point.durationS * 1000, startedAt),
    plannedPoints?: number,
  ): ReportContent {
    const report = {
      remoteId: String(this.reports.length + 1),
      title,
      startedAt: timeOf(startedAt),
      endedAt: timeOf(endedAt),
      nozzleMm: modelOf(this.identity).isokinetic ? this.nozzleMm : undefined,
      plannedPoints,
      points,
    };
    this.reports.push(report);
    return report;
  }

  private require(states: State[], refusal: string): void {
    if (modelOf(this.identity).preliminary)
      throw new Refusal('This model cannot be controlled remotely.');
    if (!states.includes(this.state)) throw new Refusal(refusal);
  }

  private enter(state: State): void {
    this.state = state;
    const {status} = this;
    this.watchers.forEach(watcher => watcher(status));
  }

  private tick(): void {
    if (this.state === 'sampling') {
      this.elapsedS += 1;
      if (this.elapsedS >= (this.plan?.points.length ?? MOST_REPORT_POINTS) * SECONDS_A_POINT)
        return this.stop();
    }
    this.enter(this.state);
  }
}
