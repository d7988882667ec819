import {areaStep} from '../calculation/geometryWorking';
import {
  analysisStep,
  gasSteps,
  idealGasAssumption,
  pointSteps,
  term,
  UNIFORM_GAS_ASSUMPTION,
  type Step,
  type WorkedGas,
} from '../calculation/steps';
import {
  absoluteHPa,
  AIR_O2_PCT,
  areaM2,
  collectedMoisturePct,
  kelvin,
  mean,
  NORMAL,
  saturationHPa,
  sum,
  VAPOUR_L_PER_G,
  wetMolarMass,
  type MeterSpan,
  type PointTarget,
} from '../sampling';
import {describeRunFigure, RUN_FIGURES, type RunFigureId} from './figures';
import {gasAndPitotOf} from './copiedValues';
import type {RunOutcome} from './outcome';
import type {FinishedRun} from './run';
import {describeRatio} from './verdictWords';

/** No step where the figure could not be worked out. */
function figureStep(
  id: RunFigureId,
  value: number | undefined,
  formula: string,
  numbers: string,
): Step[] {
  if (value === undefined) return [];
  return [{label: RUN_FIGURES[id].label, formula, numbers, result: describeRunFigure(id, value)}];
}

const sampleLitres = ({results}: RunOutcome): string => term(results.sampleNormalDryM3 * 1000);

function describeSpan({first, last}: MeterSpan): string {
  return first === last ? `point ${first + 1}` : `points ${first + 1} to ${last + 1}`;
}

function volumeSteps({input, results}: RunOutcome): Step[] {
  const {spans} = results;
  const [first] = spans;
  if (!first) return [];
  const isSteady = spans.every(span => term(span.conversion) === term(first.conversion));
  const litres = isSteady
    ? `${term(sum(spans.map(span => span.shownL)))} × ${term(first.conversion)}`
    : `(${spans.map(span => `${term(span.shownL)} × ${term(span.conversion)}`).join(' + ')})`;
  const where = isSteady ? '' : ` over ${describeSpan(first)}, and likewise for each reading`;
  return [
    {
      label: `Normal dry litres per meter litre${where}`,
      formula: 'k = Y·((barometric + p_meter) / p_n)·(T_n / T_meter)',
      numbers: `${term(input.meterFactor)} × ((${term(input.baroHPa)} + ${term(first.meterHPa)}) / ${term(NORMAL.pressureHPa)}) × (${term(kelvin(NORMAL.tempC))} / ${term(kelvin(first.meterTempC))})`,
      result: term(first.conversion),
    },
    ...figureStep(
      'sampleNormalDryM3',
      results.sampleNormalDryM3,
      'V = Σ Δreading·k / 1000',
      `${litres} / 1000`,
    ),
  ];
}

function moistureSteps(outcome: RunOutcome): Step[] {
  const {input, results} = outcome;
  if (results.moistureFrom === 'assumed') return [];
  const waterG = Math.max(input.waterG ?? 0, 0);
  const perGram = term(VAPOUR_L_PER_G);
  const vapour = `${perGram} × ${term(waterG)}`;
  const formula = `100·${perGram}·g / (${perGram}·g + 1000·V)`;
  const numbers = `100 × ${vapour} / (${vapour} + ${sampleLitres(outcome)})`;
  if (results.moistureFrom === 'water')
    return figureStep('moisturePct', results.moisturePct, formula, numbers);

  const collectedPct = collectedMoisturePct(waterG, results.sampleNormalDryM3 * 1000);
  const tempC = mean(input.points.map(point => point.tempC));
  const [a, b, c, d, t] = [6.1121, 18.678, 234.5, 257.14, tempC].map(term);
  const saturation = term(saturationHPa(tempC));
  return [
    {
      label: 'Water collected, as if all of it had been vapour',
      ...{formula, numbers, result: describeRunFigure('moisturePct', collectedPct)},
    },
    {
      label: 'Saturation pressure at the mean gas temperature',
      formula: `p_sat = ${a}·exp((${b} − t / ${c})·t / (${d} + t))`,
      numbers: `${a} × exp((${b} − ${t} / ${c}) × ${t} / (${d} + ${t}))`,
      result: `${saturation} hPa`,
    },
    ...figureStep(
      'moisturePct',
      results.moisturePct,
      '100·p_sat / (barometric + static)',
      `100 × ${saturation} / ${term(absoluteHPa(input))}`,
    ),
  ];
}

type ReadPoint = PointTarget & {number: number; minutes: number; isokineticPct?: number};

/** A point with a Δp has every figure of its target. */
function readPoints({input, results}: RunOutcome): ReadPoint[] {
  return input.points.flatMap(({minutes, deltaPPa}, position) =>
    deltaPPa === undefined
      ? []
      : {...(results.points[position] as PointTarget), number: position + 1, minutes},
  );
}

function pointPattern(outcome: RunOutcome, gas: WorkedGas, point: ReadPoint): Step[] {
  const {input, results} = outcome;
  const {number, normalDryLmin, targetLmin, isokineticPct} = point;
  const where = `at point ${number}, and likewise at each`;
  const span = results.spans.find(({last}) => last === number - 1);
  const isokinetic = term(normalDryLmin);
  const steps: (Step | false | undefined)[] = [
    ...pointSteps(gas, input.coefficientKp, point, number),
    {
      label: `Isokinetic flow, normal dry, ${where}`,
      formula: `qᵢ = ${term(0.06)}·(π·d² / 4)·vᵢ / fᵢ`,
      numbers: `${term(0.06)} × (π × ${term(input.nozzleMm)}² / 4) × ${term(point.velocityMs)} / ${term(point.expansion)}`,
      result: `${isokinetic} L/min`,
    },
    targetLmin > 0 && {
      label: `Flow to set ${where}`,
      formula: 'qᵢ / k',
      numbers: `${isokinetic} / ${term(normalDryLmin / targetLmin)}`,
      result: `${term(targetLmin)} L/min`,
    },
    span &&
      isokineticPct !== undefined && {
        label: `Ratio ${where}`,
        formula: '100·Δreading·k / (qᵢ·t)',
        numbers: `100 × ${term(span.shownL)} × ${term(span.conversion)} / (${isokinetic} × ${term(point.minutes)})`,
        result: describeRatio(isokineticPct),
      },
  ];
  return steps.flatMap(step => step || []);
}

function wholeRunSteps(outcome: RunOutcome, points: readonly ReadPoint[]): Step[] {
  const {wholePct} = outcome.judgement;
  const {isokineticNormalDryL} = outcome.results;
  if (wholePct === undefined || isokineticNormalDryL === undefined) return [];
  const wanted = term(isokineticNormalDryL);
  return [
    {
      label: 'Volume of an isokinetic sample, normal dry',
      formula: 'Σ qᵢ·t',
      numbers: points
        .map(each => `${term(each.normalDryLmin)} × ${term(each.minutes)}`)
        .join(' + '),
      result: `${wanted} L`,
    },
    ...figureStep(
      'wholePct',
      wholePct,
      '100·(1000·V) / Σ qᵢ·t',
      `100 × ${sampleLitres(outcome)} / ${wanted}`,
    ),
  ];
}

function flowSteps({input, results}: RunOutcome, points: readonly ReadPoint[]): Step[] {
  const area = areaM2(input.section);
  const velocities = term(sum(points.map(point => point.velocityMs)));
  const normalDry = term(sum(points.map(point => point.velocityMs / point.expansion)));
  return [
    ...figureStep(
      'velocityMs',
      results.velocityMs,
      'v = Σ vᵢ / N',
      `${velocities} / ${points.length}`,
    ),
    areaStep(input.section, area),
    ...figureStep(
      'normalDryFlowM3h',
      results.normalDryFlowM3h,
      'Q = A·3600·Σ (vᵢ / fᵢ) / N',
      `${term(area)} × 3600 × ${normalDry} / ${points.length}`,
    ),
  ];
}

function dustSteps({input, results}: RunOutcome): Step[] {
  const {dustMg = 0, o2Pct = 0, o2RefPct = 0} = input;
  const {concentrationMgM3 = 0, normalDryFlowM3h = 0} = results;
  const dust = term(concentrationMgM3);
  return [
    ...figureStep(
      'concentrationMgM3',
      results.concentrationMgM3,
      'c = (filter + rinse) / V',
      `${term(dustMg)} / ${term(results.sampleNormalDryM3)}`,
    ),
    ...figureStep(
      'atReferenceO2MgM3',
      results.atReferenceO2MgM3,
      `c·(${AIR_O2_PCT} − reference) / (${AIR_O2_PCT} − O₂)`,
      `${dust} × (${AIR_O2_PCT} − ${term(o2RefPct)}) / (${AIR_O2_PCT} − ${term(o2Pct)})`,
    ),
    ...figureStep(
      'massFlowKgH',
      results.massFlowKgH,
      `c·Q / ${term(1e6)}`,
      `${dust} × ${term(normalDryFlowM3h)} / ${term(1e6)}`,
    ),
  ];
}

/** Each stored figure's formula with its numbers. One point stands as the pattern for the others. */
export function runWorkingOf(run: FinishedRun): Step[] {
  const {outcome} = run;
  const copied = gasAndPitotOf(run, outcome.values.whole);
  const {input, results} = outcome;
  const {o2Pct = 0, co2Pct = 0} = copied;
  const moist = {...input, moisturePct: results.moisturePct};
  const gas = {
    ...moist,
    absoluteHPa: absoluteHPa(input),
    wetMolarMass: wetMolarMass({...moist, tempC: NORMAL.tempC}),
  };
  const points = readPoints(outcome);
  const pattern = points.find(point => point.isokineticPct !== undefined) ?? points[0];
  return [
    ...volumeSteps(outcome),
    ...moistureSteps(outcome),
    ...(copied.molarMassFrom === 'analysis' ? [analysisStep({o2Pct, co2Pct}, gas.molarMass)] : []),
    ...gasSteps(gas),
    ...(pattern ? [...pointPattern(outcome, gas, pattern), ...flowSteps(outcome, points)] : []),
    ...wholeRunSteps(outcome, points),
    ...dustSteps(outcome),
  ];
}

/** What the working takes for granted. */
export function runAssumptionsOf(run: FinishedRun): string[] {
  const {input, results, values} = run.outcome;
  const gas = gasAndPitotOf(run, values.whole);
  return [
    idealGasAssumption(),
    gas.molarMassFrom === 'air' && 'The dry gas has the molar mass of air.',
    UNIFORM_GAS_ASSUMPTION,
    'The gas is dry at the meter. The volume is not corrected for leaks.',
    results.spans.some(({first, last}) => first < last) &&
      'A meter reading that covers several points takes their time-weighted mean meter temperature and pressure.',
    results.moistureFrom === 'assumed'
      ? 'The moisture is assumed, not measured.'
      : 'The measured moisture is used throughout, so flows to set can differ from those shown while sampling.',
    input.dustMg !== undefined &&
      'No blank is taken off the dust. Its mass flow uses the concentration without the O₂ correction.',
  ].filter(sentence => sentence !== false);
}
