import {
  describeChange,
  describeFinding,
  OUTCOME_WORDS,
  ruleTitle,
  SCOPE_NOTE,
  STATUS_WORDS,
} from '../en15259';
import {assess} from '../records/assessment';
import type {Calculation} from '../records/calculation';
import {describeDuct} from '../records/duct';
import {BASIS_WORDS, cautionsOf, figuresOf} from '../records/figures';
import {positionsKey, positionsOf} from '../records/positions';
import {QUANTITIES, type QuantityId} from '../records/quantities';
import {resultsOf} from '../records/results';
import {describeGrid} from '../sampling';
import {dateTime} from '../text/dates';
import {columnTitle, type Cell, type Part} from './document';

function inputRows({section, swirlDeg, pitot, conditions, basis}: Calculation): Cell[][] {
  const values: Partial<Record<QuantityId, number>> = {
    ...section,
    swirlDeg,
    coefficientKp: pitot?.coefficientKp,
    ...conditions,
  };
  const numbers = Object.entries(QUANTITIES).flatMap(([id, {label, unit}]) => {
    const value = values[id as QuantityId];
    return value === undefined ? [] : [[label, value, unit]];
  });
  return [
    ...numbers,
    ...(basis ? [['Target flow basis', BASIS_WORDS[basis]]] : []),
    ...(pitot ? [['Pitot', pitot.name, `Type ${pitot.type}`, pitot.serial ?? '']] : []),
  ];
}

/** Everything that a colleague needs to redo the sums. */
export function calculationParts(calculation: Calculation): Part[] {
  const assessment = assess(calculation);
  const {section, plan, verdict, corrections, suggestedMoves, readings, earlier} = assessment;
  const results = resultsOf(calculation, assessment);
  const {columns, rows} = positionsOf(section, plan);
  const changeRows = (changes: typeof corrections): Cell[][] =>
    changes.map(change => [
      change.field,
      describeChange(change),
      ruleTitle(change.rule),
      change.reason,
    ]);
  return [
    {
      title: 'Calculation',
      rows: [
        ['Name', calculation.name],
        ['Date', dateTime(calculation.createdAt)],
        ['Duct', describeDuct(section, calculation.duct)],
        ['Status', STATUS_WORDS[verdict.status], verdict.summary],
      ],
    },
    {title: 'Inputs', rows: inputRows(calculation)},
    {
      title: 'Results',
      rows: [
        ...cautionsOf(results).map(caution => [caution]),
        ...figuresOf(results).map(({label, value, unit, decimals}) => [
          label,
          decimals === undefined ? value : Number(value.toFixed(decimals)),
          unit,
        ]),
      ],
    },
    {
      title: 'EN 15259 check',
      rows: [
        ...verdict.findings.map(finding => [
          finding.title,
          OUTCOME_WORDS[finding.outcome],
          describeFinding(finding),
        ]),
        [SCOPE_NOTE],
      ],
    },
    {title: 'Corrections', rows: changeRows(corrections)},
    {title: 'Held clear of the wall', rows: changeRows(suggestedMoves)},
    {title: 'Deviation statement', rows: verdict.statement ? [[verdict.statement]] : []},
    {
      title: 'Positions',
      rows: [
        [...columns.map(columnTitle), 'Δp (Pa)'],
        ...rows.map((row, position) => [...row, readings[position] ?? '']),
        [positionsKey(section)],
      ],
    },
    ...earlier.map(traverse => ({
      title: `Earlier traverse, ${describeGrid(traverse.shape, traverse)}`,
      rows: [
        ['Point', 'Δp (Pa)'],
        ...traverse.deltaPPa.map((reading, position) => [position + 1, reading ?? '']),
      ],
    })),
  ].filter(part => part.rows.length > 0);
}
