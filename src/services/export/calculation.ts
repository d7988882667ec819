import {
  changeWords,
  describeFinding,
  outcomeWord,
  portAdvice,
  portsNeededNote,
  RULES,
  SCOPE_NOTE,
  sharedSpotNote,
  spacingTables,
  statusLabel,
  summaryOf,
  verdictLines,
  wordsOf,
  type Correction,
} from '../en15259';
import {statementOf, type Assessment} from '../calculation/assessment';
import {savedAssessment} from '../calculation/outcome';
import {readingsOf} from '../calculation/traverse';
import type {Calculation} from '../calculation/calculation';
import {describeDuct} from '../library/duct';
import {BASIS_WORDS, cautionsOf, figuresOf} from '../calculation/figures';
import {positionsKey, positionsOf} from '../calculation/positions';
import {QUANTITIES, type QuantityId} from '../input/quantities';
import {describeGrid, type Section} from '../sampling';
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

const noteRows = (note: string | undefined): Cell[][] => (note ? [[note]] : []);

function checkRows({section, plan, verdict}: Assessment): Cell[][] {
  const advice = portAdvice(section, plan, verdict);
  return [
    ...verdictLines(verdict).map(({title, text}) => [title, text]),
    ...verdict.findings.map(finding => [
      RULES[finding.rule].title,
      outcomeWord(finding),
      describeFinding(finding, section),
      wordsOf(finding, section).explanation?.shortfall ?? '',
    ]),
    ...noteRows(advice?.where),
    ...noteRows(advice?.assumption),
    [SCOPE_NOTE],
  ];
}

function changeRows(changes: readonly Correction[], section: Section): Cell[][] {
  return changes.map(each => {
    const {subject, change, rule, reason} = changeWords(each, section);
    return [subject, change, rule, reason];
  });
}

function correctionRows({section, before, plan, corrections}: Assessment): Cell[][] {
  if (corrections.length === 0) return [];
  return [
    ...noteRows(portsNeededNote(section, plan)),
    ...changeRows(corrections, section),
    ...spacingTables(before, plan).flatMap(({title, oldMm, newMm}) => [
      [`${title}, old (mm)`, ...oldMm],
      [`${title}, new (mm)`, ...newMm],
    ]),
  ];
}

/** Everything that a colleague needs to redo the sums. */
export function calculationParts(calculation: Calculation): Part[] {
  const assessment = savedAssessment(calculation);
  const {section, plan, verdict, suggestedMoves, own, earlier} = assessment;
  const results = calculation.outcome.results;
  const {columns, rows} = positionsOf(section, plan);
  const readings = readingsOf(own);
  return [
    {
      title: 'Calculation',
      rows: [
        ['Name', calculation.name],
        ['Date', dateTime(calculation.createdAt)],
        ['Duct', describeDuct(section, calculation.duct)],
        ['Status', statusLabel(verdict), summaryOf(verdict)],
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
    {title: 'EN 15259 check', rows: checkRows(assessment)},
    {title: 'Corrections', rows: correctionRows(assessment)},
    {title: 'Held clear of the wall', rows: changeRows(suggestedMoves, section)},
    {title: 'Deviation statement', rows: noteRows(statementOf(calculation, assessment))},
    {
      title: 'Positions',
      rows: [
        [...columns.map(columnTitle), 'Δp (Pa)'],
        ...rows.map((row, position) => [...row, readings[position] ?? '']),
        [positionsKey(section)],
        ...noteRows(sharedSpotNote(plan)),
      ],
    },
    ...earlier.map(traverse => ({
      title: `Earlier traverse, ${describeGrid(traverse.shape, traverse)}`,
      rows: [
        ['Point', 'Δp (Pa)'],
        ...readingsOf(traverse).map((reading, position) => [position + 1, reading ?? '']),
      ],
    })),
  ].filter(part => part.rows.length > 0);
}
