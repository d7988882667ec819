import {LIMITS} from '../en15259';
import {mean, sum} from '../sampling';
import {mm} from '../text/numbers';
import type {Calculation} from './calculation';
import {BASIS_WORDS, describeFigure, FIGURES, type FigureId} from './figures';
import {depthSteps, sizeSteps} from './geometryWorking';
import type {Conditions} from './inputs';
import type {Results} from './results';
import {
  analysisStep,
  densityStep,
  expansionNumbers,
  expansionStep,
  gasSteps,
  idealGasAssumption,
  pointSteps,
  term,
  UNIFORM_GAS_ASSUMPTION,
  velocityStep,
  type Step,
  type WorkedGas,
} from './steps';

type Flow = NonNullable<Results['flow']>;

function figureStep(id: FigureId, formula: string, numbers: string, value: number): Step {
  return {
    label: FIGURES[id].label,
    formula,
    numbers,
    result: describeFigure({...FIGURES[id], value}),
  };
}

const hasOneTemperature = ({points}: Flow): boolean =>
  points.every(point => point.tempC === points[0]?.tempC);

function flowSteps(gas: WorkedGas, coefficientKp: number, flow: Flow, areaM2: number): Step[] {
  const [first] = flow.points;
  if (!first) return [];
  const {length} = flow.points;
  const area = term(areaM2);
  const isUniform = hasOneTemperature(flow);
  const normalDryMs = sum(flow.points.map(point => point.velocityMs / point.expansion));
  const [formula, numbers] = isUniform
    ? ['Q / f', `${term(flow.flowM3h)} / ${term(first.expansion)}`]
    : ['A·3600·Σ (vᵢ / fᵢ) / N', `${area} × 3600 × ${term(normalDryMs)} / ${length}`];
  return [
    ...(isUniform
      ? [velocityStep(coefficientKp, first, first.number)]
      : pointSteps(gas, coefficientKp, first, first.number)),
    figureStep(
      'velocityMs',
      'v = Σ vᵢ / N',
      `${term(flow.velocityMs * length)} / ${length}`,
      flow.velocityMs,
    ),
    figureStep(
      'flowM3h',
      'Q = v·A·3600',
      `${term(flow.velocityMs)} × ${area} × 3600`,
      flow.flowM3h,
    ),
    figureStep('normalDryFlowM3h', formula, numbers, flow.normalDryFlowM3h),
  ];
}

function nozzleSteps(
  gas: WorkedGas,
  {targetFlowLmin = 0, meterTempC = 0}: Conditions,
  {areaM2, flow, sizing}: Results,
): Step[] {
  const [first] = flow?.points ?? [];
  if (!flow || !first || !sizing || sizing.kind === 'no-velocity') return [];
  const ideal = (id: FigureId, symbol: string, velocityMs: number, value: number): Step =>
    figureStep(
      id,
      `d = 1000·√(4·target / (${term(60_000)}·π·${symbol}))`,
      `1000 × √(4 × ${term(targetFlowLmin)} / (${term(60_000)} × π × ${term(velocityMs)}))`,
      value,
    );
  if (sizing.kind === 'no-basis') {
    return [
      ideal('atDuctMm', 'v', flow.velocityMs, sizing.atDuctMm),
      ideal(
        'normalDryMm',
        'mean(vᵢ / fᵢ)',
        flow.normalDryFlowM3h / 3600 / areaM2,
        sizing.normalDryMm,
      ),
    ];
  }

  const {basis, basisVelocitiesMs: velocities, idealMm, chosen} = sizing;
  const symbol = basis === 'duct' ? 'v' : 'u';
  const meter = basis === 'meter-dry' ? {tempC: meterTempC, pressureHPa: gas.baroHPa} : undefined;
  const onBasis = [
    {
      label: `Velocity at point ${first.number} as gas ${BASIS_WORDS[basis]}, and likewise at each`,
      formula: `uᵢ = vᵢ / ${meter ? '((barometric / p)·(T / T_meter) / (1 − h))' : 'fᵢ'}`,
      numbers: `${term(first.velocityMs)} / (${expansionNumbers(gas, first.tempC, meter)})`,
      result: `${term(velocities[0] ?? 0)} m/s`,
    },
    {
      label: 'The mean of those',
      formula: 'u = Σ uᵢ / N',
      numbers: `${term(sum(velocities))} / ${velocities.length}`,
      result: `${term(mean(velocities))} m/s`,
    },
  ];
  const toSet =
    chosen &&
    figureStep(
      'flowToSetLmin',
      `${term(0.06)}·${symbol}·π·d² / 4, and at each point the same with ${symbol}ᵢ`,
      `${term(0.06)} × ${term(mean(velocities))} × π × ${term(chosen.nozzle.diameterMm)}² / 4`,
      chosen.flowToSetLmin,
    );
  return [
    ...(basis === 'duct' ? [] : onBasis),
    ideal('idealMm', symbol, mean(velocities), idealMm),
    ...(toSet ? [toSet] : []),
  ];
}

/** Each saved figure's formula with its numbers. The results in it are the saved ones. */
export function workingOf({section, conditions, pitot, outcome}: Calculation): Step[] {
  const {results} = outcome;
  const {gas: worked, densityKgM3 = 0, flow} = results;
  const geometry = [...sizeSteps(section, outcome), ...depthSteps(section, outcome)];
  if (!worked) return geometry;

  const {baroHPa = 0, staticHPa = 0, moisturePct = 0, o2Pct = 0, co2Pct = 0} = conditions;
  const gas = {...worked, baroHPa, staticHPa, moisturePct};
  const isUniform = !flow || hasOneTemperature(flow);
  const {formula, numbers} = densityStep(gas, gas.tempC);
  return [
    ...geometry,
    ...(gas.molarMassFrom === 'analysis' ? [analysisStep({o2Pct, co2Pct}, gas.molarMass)] : []),
    ...gasSteps(gas),
    figureStep(
      'densityKgM3',
      isUniform ? formula : `${formula}, at the points’ mean temperature`,
      numbers,
      densityKgM3,
    ),
    ...(isUniform ? [expansionStep(gas, gas)] : []),
    ...(pitot && flow ? flowSteps(gas, pitot.coefficientKp, flow, results.areaM2) : []),
    ...nozzleSteps(gas, conditions, results),
  ];
}

/** What the working takes for granted. */
export function assumptionsOf({basis, outcome: {results}}: Calculation): string[] {
  return [
    `Points are at the centres of equal areas, rounded to whole mm, and keep ${mm(LIMITS.wall.mm)} or ${LIMITS.wall.percent} % of their line from the wall once corrected.`,
    results.gas && idealGasAssumption(),
    results.gas?.molarMassFrom === 'air' && 'The dry gas has the molar mass of air.',
    results.flow && UNIFORM_GAS_ASSUMPTION,
    results.sizing && basis === 'meter-dry' && 'The meter is at the barometric pressure.',
  ].filter(sentence => typeof sentence === 'string');
}
