import {isGeometryOnly} from '../en15259';
import {SECTION_FIELDS} from '../input/quantities';
import {ownLabelOf} from '../library/items';
import {pointCount, spacingOf} from '../sampling';
import {figuresOf, rounded} from './figures';
import {molarMassOf} from './gas';
import {factsOf, type Fact} from './history';
import type {Inputs} from './inputs';
import type {Outcome} from './outcome';
import {traverseGridOf} from './traverse';

export function detailFacts({details}: Inputs): Fact[] {
  return factsOf({...details});
}

function sectionFacts({section, duct, grid, correctedFrom}: Inputs): Fact[] {
  const numbers: Partial<Record<(typeof SECTION_FIELDS)[number], number>> = section;
  return factsOf({
    duct: duct?.name,
    shape: section.shape,
    ...Object.fromEntries(SECTION_FIELDS.map(field => [field, numbers[field]])),
    portsOnBothSides: section.portsOnBothSides,
    endsAtOutlet: section.endsAtOutlet,
    points: pointCount(grid),
    lines: grid.lines,
    correctedFrom: correctedFrom && pointCount(correctedFrom),
  });
}

/** What was entered about the duct, the gas and the sampling, apart from each point's readings. */
export function settingFacts(inputs: Inputs): Fact[] {
  const {swirlDeg, reverseFlow, pitot, conditions, basis, nozzle} = inputs;
  return [
    ...sectionFacts(inputs),
    ...factsOf({
      swirlDeg,
      reverseFlow,
      pitot: pitot?.name,
      pitotType: pitot?.type,
      pitotSerial: pitot?.serial,
      coefficientKp: pitot?.coefficientKp,
      ...conditions,
      // O₂ and CO₂ replace the typed molar mass, which is then no input.
      molarMass: molarMassOf(conditions).source === 'analysis' ? undefined : conditions.molarMass,
      basis,
      nozzle: nozzle && ownLabelOf(nozzle),
      nozzleMm: nozzle?.diameterMm,
    }),
  ];
}

function readingFacts({traverses}: Inputs): Fact[] {
  return traverses.flatMap(traverse =>
    traverse.rows.flatMap(({turn: _turn, ...readings}, position) =>
      factsOf(readings, {point: position + 1, grid: traverseGridOf(traverse)}),
    ),
  );
}

/** Every input, for telling what a Save changed. */
export function inputFacts(inputs: Inputs): Fact[] {
  return [
    ...factsOf({name: inputs.name}),
    ...detailFacts(inputs),
    ...settingFacts(inputs),
    ...readingFacts(inputs),
    ...factsOf({remarks: inputs.remarks}),
  ];
}

/** The status and the figures, to the decimals that are shown. */
export function resultFacts({verdict, results}: Outcome): Fact[] {
  const figures = figuresOf(results).filter(({id}) => id !== 'chosenMm');
  return factsOf({
    status: isGeometryOnly(verdict) ? `${verdict.status}-geometry` : verdict.status,
    ...Object.fromEntries(figures.map(figure => [figure.id, rounded(figure)])),
  });
}

/** The same with each rule's outcome and each position, for comparing two versions' work. */
export function outcomeFacts(outcome: Outcome): Fact[] {
  const {depthsMm, offsetsMm} = spacingOf(outcome.plan);
  return [
    ...resultFacts(outcome),
    ...factsOf(Object.fromEntries(outcome.verdict.findings.map(each => [each.rule, each.outcome]))),
    ...depthsMm.flatMap((pointDepthMm, i) => factsOf({pointDepthMm}, {point: i + 1})),
    ...offsetsMm.flatMap((lineOffsetMm, i) => factsOf({lineOffsetMm}, {point: i + 1})),
  ];
}
