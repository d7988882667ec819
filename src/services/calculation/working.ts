import {LIMITS} from '../en15259';
import {
  GAS_CONSTANT,
  hydraulicDiameterMm,
  kelvin,
  NORMAL,
  WATER_G_MOL,
  type Gas,
  type Section,
} from '../sampling';
import {figure, mm} from '../text/numbers';
import type {Calculation} from './calculation';
import {BASIS_WORDS, describeFigure, FIGURES, type FigureId} from './figures';
import type {Conditions} from './inputs';
import type {Outcome} from './outcome';
import {isGas, type Results} from './results';

/** One figure's derivation: "A = π·D² / 4", "π × 0.8² / 4", "0.502655 m²". */
export type Step = {label: string; formula: string; numbers: string; result: string};

/** Enough digits to redo the next step by hand. A negative number is bracketed, to stand in a sum. */
export function term(value: number): string {
  const text = figure(Number(value.toPrecision(6)));
  return value < 0 ? `(${text})` : text;
}

function figureStep(id: FigureId, formula: string, numbers: string, value: number): Step {
  return {
    label: FIGURES[id].label,
    formula,
    numbers,
    result: describeFigure({...FIGURES[id], value}),
  };
}

function sizeSteps(section: Section, {results, verdict}: Outcome): Step[] {
  const area = {label: 'Area', result: `${term(results.areaM2)} m²`};
  const diameter = term(hydraulicDiameterMm(section));
  const required = verdict.findings.flatMap(({rule, facts}) =>
    rule === 'upstream' || rule === 'downstream'
      ? {
          label: `Recommended ${rule} length`,
          formula: `${facts.requiredDh}·Dh, rounded up`,
          numbers: `${facts.requiredDh} × ${diameter}`,
          result: mm(facts.requiredMm),
        }
      : [],
  );
  if (section.shape === 'circular') {
    const numbers = `π × ${term(section.diameterMm / 1000)}² / 4`;
    return [...required, {...area, formula: 'A = π·D² / 4', numbers}];
  }
  const {widthMm, depthMm} = section;
  const [width, depth] = [term(widthMm), term(depthMm)];
  return [
    {
      label: 'Hydraulic diameter',
      formula: 'Dh = 2·width·depth / (width + depth)',
      numbers: `2 × ${width} × ${depth} / (${width} + ${depth})`,
      result: `${diameter} mm`,
    },
    ...required,
    {
      ...area,
      formula: 'A = width·depth',
      numbers: `${term(widthMm / 1000)} × ${term(depthMm / 1000)}`,
    },
  ];
}

function depthStep(section: Section, {plan, corrections, suggestedMoves}: Outcome): Step[] {
  const [first] = plan.points;
  if (!first || plan.points.length === 1) return [];
  const count = plan.pointsPerLine;
  const moved = [...corrections, ...suggestedMoves].find(
    move => move.field === 'depthMm' && move.numbers.includes(1),
  );
  const result = moved ? `${mm(moved.oldValue)}, moved to ${mm(first.depthMm)}` : mm(first.depthMm);
  const label = 'Depth of point 1';
  return section.shape === 'circular'
    ? [
        {
          label,
          formula: 'D/2·(1 ∓ √(|2i − 1 − n| / n)), for point i of n on a line',
          numbers: `${term(section.diameterMm)}/2 × (1 − √(${count - 1} / ${count}))`,
          result,
        },
      ]
    : [
        {
          label,
          formula: 'depth·(2i − 1) / 2n, for point i of n on a line',
          numbers: `${term(section.depthMm)} × 1 / ${2 * count}`,
          result,
        },
      ];
}

function expansionNumbers(pressure: number, tempC: number, gas: Gas, absoluteHPa: number): string {
  return `(${term(pressure)} / ${term(absoluteHPa)}) × (${term(kelvin(gas.tempC))} / ${term(kelvin(tempC))}) / (1 − ${term(gas.moisturePct / 100)})`;
}

function gasSteps(gas: Gas, {gas: steps, densityKgM3}: Results): Step[] {
  if (!steps || densityKgM3 === undefined) return [];
  const water = term(gas.moisturePct / 100);
  return [
    {
      label: 'Absolute pressure',
      formula: 'p = barometric + static',
      numbers: `${term(gas.baroHPa)} + ${term(gas.staticHPa)}`,
      result: `${term(steps.absoluteHPa)} hPa`,
    },
    {
      label: 'Molar mass, wet',
      formula: `M = M_dry·(1 − h) + ${WATER_G_MOL}·h`,
      numbers: `${term(gas.molarMass)} × (1 − ${water}) + ${WATER_G_MOL} × ${water}`,
      result: `${term(steps.wetMolarMass)} g/mol`,
    },
    figureStep(
      'densityKgM3',
      'ρ = p·M / (R·T)',
      `${term(steps.absoluteHPa * 100)} × ${term(steps.wetMolarMass / 1000)} / (${term(GAS_CONSTANT)} × ${term(kelvin(gas.tempC))})`,
      densityKgM3,
    ),
    {
      label: 'Expansion: duct litres per normal dry litre',
      formula: 'f = (p_n / p)·(T / T_n) / (1 − h)',
      numbers: expansionNumbers(NORMAL.pressureHPa, NORMAL.tempC, gas, steps.absoluteHPa),
      result: term(steps.expansion),
    },
  ];
}

function flowSteps(coefficientKp: number, {areaM2, gas, densityKgM3 = 0, flow}: Results): Step[] {
  const [first] = flow?.points ?? [];
  if (!gas || !flow || !first) return [];
  const {length} = flow.points;
  return [
    {
      label: `Velocity at point ${first.number}, and likewise at each`,
      formula: 'vᵢ = Kp·√(2·Δp / ρ)',
      numbers: `${term(coefficientKp)} × √(2 × ${term(first.deltaPPa)} / ${term(densityKgM3)})`,
      result: `${term(first.velocityMs)} m/s`,
    },
    figureStep(
      'velocityMs',
      'v = Σ vᵢ / N',
      `${term(flow.velocityMs * length)} / ${length}`,
      flow.velocityMs,
    ),
    figureStep(
      'flowM3h',
      'Q = v·A·3600',
      `${term(flow.velocityMs)} × ${term(areaM2)} × 3600`,
      flow.flowM3h,
    ),
    figureStep(
      'normalDryFlowM3h',
      'Q / f',
      `${term(flow.flowM3h)} / ${term(gas.expansion)}`,
      flow.normalDryFlowM3h,
    ),
  ];
}

function nozzleSteps(conditions: Conditions & Gas, {gas, flow, sizing}: Results): Step[] {
  const {targetFlowLmin = 0, meterTempC = 0} = conditions;
  if (!gas || !flow || !sizing || sizing.kind === 'no-velocity') return [];
  const velocity = term(flow.velocityMs);
  const ideal = (id: FigureId, expansion: number, value: number): Step =>
    figureStep(
      id,
      'd = 1000·√(4·q·f_b / (60 000·π·v)), with f_b the duct litres per litre of the target flow q',
      `1000 × √(4 × ${term(targetFlowLmin)} × ${term(expansion)} / (${term(60_000)} × π × ${velocity}))`,
      value,
    );
  if (sizing.kind === 'no-basis')
    return [
      ideal('atDuctMm', 1, sizing.atDuctMm),
      ideal('normalDryMm', gas.expansion, sizing.normalDryMm),
    ];

  const {basis, expansion, chosen} = sizing;
  const atMeter = {
    label: `Expansion: duct litres per litre ${BASIS_WORDS['meter-dry']}`,
    formula: 'f_b = (barometric / p)·(T / T_meter) / (1 − h)',
    numbers: expansionNumbers(conditions.baroHPa, meterTempC, conditions, gas.absoluteHPa),
    result: term(expansion),
  };
  const toSet =
    chosen &&
    figureStep(
      'flowToSetLmin',
      `${term(0.06)}·v·π·d² / (4·f_b)`,
      `${term(0.06)} × ${velocity} × π × ${term(chosen.nozzle.diameterMm)}² / (4 × ${term(expansion)})`,
      chosen.flowToSetLmin,
    );
  return [
    ...(basis === 'meter-dry' ? [atMeter] : []),
    ideal('idealMm', expansion, sizing.idealMm),
    ...(toSet ? [toSet] : []),
  ];
}

/** Each saved figure's formula with its numbers. The results in it are the saved ones. */
export function workingOf({section, conditions, pitot, outcome}: Calculation): Step[] {
  const {results} = outcome;
  const geometry = [...sizeSteps(section, outcome), ...depthStep(section, outcome)];
  if (!isGas(conditions)) return geometry;
  return [
    ...geometry,
    ...gasSteps(conditions, results),
    ...(pitot ? flowSteps(pitot.coefficientKp, results) : []),
    ...nozzleSteps(conditions, results),
  ];
}

/** What the working takes for granted. */
export function assumptionsOf({basis, outcome: {results}}: Calculation): string[] {
  return [
    `Points are at the centres of equal areas, rounded to whole mm, and keep ${mm(LIMITS.wall.mm)} or ${LIMITS.wall.percent} % of their line from the wall once corrected.`,
    results.gas &&
      `The gas is ideal, with R = ${figure(GAS_CONSTANT)} J/(mol·K), T = °C + ${figure(kelvin(0))} and h the moisture as a fraction. Normal conditions are ${BASIS_WORDS['normal-dry']}.`,
    results.flow &&
      'The gas has one composition and static pressure across the duct. No correction is made for the flow angle or for the slower gas at the wall.',
    results.sizing && basis === 'meter-dry' && 'The meter is at the barometric pressure.',
  ].filter(sentence => typeof sentence === 'string');
}
