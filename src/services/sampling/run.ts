import {atReferenceO2, massFlowKgH} from './dust';
import {flowThrough, pointFlow, type PointFlow} from './flow';
import {absoluteHPa, type Gas} from './gas';
import {isokineticPct} from './isokinetic';
import {mean, sum} from './means';
import {meterConversion, meterSpans, type Meter, type MeterSpan, type MeterState} from './meter';
import {collectedMoisturePct, saturationPct} from './moisture';
import {nozzleFlowLmin} from './nozzle';
import type {Size} from './section';

/** `meterL` is the reading at the point's end. It and the Δp may be missing. */
export type RunPoint = MeterState & {deltaPPa?: number; tempC: number; meterL?: number};

export type RunInput = Meter &
  Pick<Gas, 'staticHPa' | 'molarMass'> & {
    section: Size;
    coefficientKp: number;
    nozzleMm: number;
    meterStartL: number;
    /** Assumed, until `waterG` replaces it. */
    moisturePct?: number;
    waterG?: number;
    dustMg?: number;
    o2Pct?: number;
    o2RefPct?: number;
    points: readonly RunPoint[];
  };

/** What sampling one point isokinetically takes. */
export type PointTarget = PointFlow & {
  /** qᵢ, the isokinetic flow, normal dry. */
  normalDryLmin: number;
  /** The same as the meter shows it: the flow to set. */
  targetLmin: number;
};

export type Moisture = {
  moisturePct: number;
  /** `saturation`: more water was collected than the gas can hold as vapour. */
  moistureFrom: 'assumed' | 'water' | 'saturation';
};

/** A figure is absent until all that it needs has been entered. */
export type RunResults = Moisture & {
  velocityMs?: number;
  normalDryFlowM3h?: number;
  /** Up to the last meter reading, as is `isokineticPct`. */
  sampleNormalDryM3: number;
  /** Σ qᵢ·t over the same points: what an isokinetic sample would have been. */
  isokineticNormalDryL?: number;
  isokineticPct?: number;
  concentrationMgM3?: number;
  atReferenceO2MgM3?: number;
  massFlowKgH?: number;
  spans: MeterSpan[];
  points: (Partial<PointTarget> & {isokineticPct?: number})[];
};

type Train = Meter & Omit<Gas, 'tempC'> & Pick<RunInput, 'coefficientKp' | 'nozzleMm'>;

/** qᵢ = 60 000·A_nozzle·vᵢ / fᵢ, and the flow to set is qᵢ / k. */
export function pointTarget(
  train: Train,
  point: Omit<MeterState, 'minutes'> & {deltaPPa: number; tempC: number},
): PointTarget {
  const flow = pointFlow({...train, tempC: point.tempC}, train.coefficientKp, point.deltaPPa);
  const normalDryLmin = nozzleFlowLmin(train.nozzleMm, flow.velocityMs) / flow.expansion;
  return {...flow, normalDryLmin, targetLmin: normalDryLmin / meterConversion(train, point)};
}

/** A weighing can come out below zero, which means no water and not less than none. */
function moistureOf(run: RunInput, sampleL: number): Moisture {
  const {waterG, moisturePct = 0} = run;
  if (waterG === undefined || sampleL <= 0) return {moisturePct, moistureFrom: 'assumed'};
  const collectedPct = collectedMoisturePct(Math.max(waterG, 0), sampleL);
  const mostPct = saturationPct(mean(run.points.map(point => point.tempC)), absoluteHPa(run));
  return mostPct !== undefined && collectedPct > mostPct
    ? {moisturePct: mostPct, moistureFrom: 'saturation'}
    : {moisturePct: collectedPct, moistureFrom: 'water'};
}

function dustOf(
  {dustMg, o2Pct, o2RefPct}: RunInput,
  sampleL: number,
  normalDryFlowM3h: number | undefined,
): Pick<RunResults, 'concentrationMgM3' | 'atReferenceO2MgM3' | 'massFlowKgH'> {
  if (dustMg === undefined || sampleL <= 0) return {};
  const mgM3 = (1000 * dustMg) / sampleL;
  const hasReference = o2Pct !== undefined && o2RefPct !== undefined;
  return {
    concentrationMgM3: mgM3,
    atReferenceO2MgM3: hasReference ? atReferenceO2(mgM3, o2Pct, o2RefPct) : undefined,
    massFlowKgH: normalDryFlowM3h === undefined ? undefined : massFlowKgH(mgM3, normalDryFlowM3h),
  };
}

/** Everything that follows from a run's readings, as far as they go. */
export function runResults(run: RunInput): RunResults {
  const spans = meterSpans(run, run.points);
  const sampleL = sum(spans.map(span => span.normalDryL));
  const moisture = moistureOf(run, sampleL);
  const train = {...run, ...moisture};
  const targets = run.points.map(({deltaPPa, ...point}) =>
    deltaPPa === undefined ? undefined : pointTarget(train, {...point, deltaPPa}),
  );

  /** Σ qᵢ·t, unless one of the points has no Δp. */
  const isokineticL = (first: number, last: number): number | undefined => {
    const litres = run.points
      .slice(first, last + 1)
      .map(({minutes}, i) => minutes * (targets[first + i]?.normalDryLmin ?? NaN));
    return litres.length === 0 || litres.some(Number.isNaN) ? undefined : sum(litres);
  };
  const ratioPct = (sampledL: number, wantedL: number | undefined): number | undefined =>
    wantedL === undefined ? undefined : isokineticPct(sampledL, wantedL);

  const points: RunResults['points'] = targets.map(target => ({...target}));
  for (const {first, last, normalDryL} of spans) {
    if (first === last)
      points[first] = {
        ...points[first],
        isokineticPct: ratioPct(normalDryL, isokineticL(first, last)),
      };
  }
  const isokineticNormalDryL = isokineticL(0, spans.at(-1)?.last ?? -1);
  const read = targets.filter(target => target !== undefined);
  const flow = read.length > 0 ? flowThrough(run.section, train, read) : undefined;
  return {
    ...moisture,
    velocityMs: flow?.velocityMs,
    normalDryFlowM3h: flow?.normalDryFlowM3h,
    sampleNormalDryM3: sampleL / 1000,
    isokineticNormalDryL,
    isokineticPct: ratioPct(sampleL, isokineticNormalDryL),
    ...dustOf(run, sampleL, flow?.normalDryFlowM3h),
    spans,
    points,
  };
}
