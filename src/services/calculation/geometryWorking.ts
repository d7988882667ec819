import {hydraulicDiameterMm, type Section, type Size} from '../sampling';
import {mm} from '../text/numbers';
import type {Outcome} from './outcome';
import {term, type Step} from './steps';

export function areaStep(size: Size, areaM2: number): Step {
  const [formula, numbers] =
    size.shape === 'circular'
      ? ['A = π·D² / 4', `π × ${term(size.diameterMm / 1000)}² / 4`]
      : ['A = width·depth', `${term(size.widthMm / 1000)} × ${term(size.depthMm / 1000)}`];
  return {label: 'Area', formula, numbers, result: `${term(areaM2)} m²`};
}

export function sizeSteps(section: Section, {results, verdict}: Outcome): Step[] {
  const area = areaStep(section, results.areaM2);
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
  if (section.shape === 'circular') return [...required, area];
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
    area,
  ];
}

export function depthSteps(section: Section, {plan, corrections, suggestedMoves}: Outcome): Step[] {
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
