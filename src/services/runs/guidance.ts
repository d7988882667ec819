import {accessTo, ISOKINETIC_PCT, pointTarget, sum, type Access} from '../sampling';
import type {RunFigures, RunReading} from './readRun';
import type {Run} from './run';

export type FlowToSet = {lmin: number; isFromTraverse: boolean};

/** What a technician acts on at one point. A figure is absent until it can be worked out. */
export type Guidance = {
  flowToSet?: FlowToSet;
  /** The meter reading at the point's end, if the flow to set is held. */
  aimL?: number;
  /** The latest point, up to this one, that has a ratio of its own. */
  lastPoint?: {number: number; ratioPct: number};
  /** Of the run up to its latest meter reading. */
  runningPct?: number;
};

export function accessAt(
  {section, plan}: Pick<Run, 'section' | 'plan'>,
  position: number,
): Access | undefined {
  const point = plan.points[position];
  return point && accessTo(section, plan, point);
}

/** From the traverse only while the Δp is blank. An unreadable one gives no flow. */
export function flowToSetAt(
  run: Run,
  {figures, values}: RunReading,
  position: number,
): FlowToSet | undefined {
  const point = figures?.planned[position];
  if (!figures || !point) return undefined;
  const {input, results} = figures;
  if (run.entries.points[position]?.deltaPPa?.trim()) {
    const lmin = results.points[position]?.targetLmin;
    return lmin === undefined ? undefined : {lmin, isFromTraverse: false};
  }
  const {deltaPPa, pointTempC} = run.traverse[position] ?? {};
  if (deltaPPa === undefined) return undefined;
  const tempC = values.points[position]?.pointTempC ?? pointTempC ?? point.tempC;
  const train = {...input, moisturePct: results.moisturePct};
  return {lmin: pointTarget(train, {...point, deltaPPa, tempC}).targetLmin, isFromTraverse: true};
}

/** The last reading before the point, plus time × flow to set at each point since. */
function aimAt(
  run: Run,
  reading: RunReading,
  {planned, input}: RunFigures,
  position: number,
): number | undefined {
  const read = planned.slice(0, position).map(point => point.meterL !== undefined);
  const last = read.lastIndexOf(true);
  const litres = planned
    .slice(last + 1, position + 1)
    .map(({minutes}, i) => minutes * (flowToSetAt(run, reading, last + 1 + i)?.lmin ?? NaN));
  const aimL = (planned[last]?.meterL ?? input.meterStartL) + sum(litres);
  return Number.isNaN(aimL) ? undefined : aimL;
}

export function guidanceAt(run: Run, reading: RunReading, position: number): Guidance {
  const {figures} = reading;
  if (!figures) return {};
  const ratios = figures.results.points
    .slice(0, position + 1)
    .flatMap(({isokineticPct: ratioPct}, i) =>
      ratioPct === undefined ? [] : {number: i + 1, ratioPct},
    );
  return {
    flowToSet: flowToSetAt(run, reading, position),
    aimL: aimAt(run, reading, figures, position),
    lastPoint: ratios.at(-1),
    runningPct: figures.results.isokineticPct,
  };
}

export type Advice = 'raise' | 'hold' | 'lower';

export function adviceFor(ratioPct: number): Advice {
  if (ratioPct < ISOKINETIC_PCT.least) return 'raise';
  return ratioPct > ISOKINETIC_PCT.most ? 'lower' : 'hold';
}
