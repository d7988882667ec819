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
import type {Calculation} from '../calculation/calculation';
import {detailFacts, settingFacts} from '../calculation/facts';
import {cautionsOf, figuresOf} from '../calculation/figures';
import {lastImportOf} from '../calculation/history';
import {savedAssessment} from '../calculation/outcome';
import {positionsKey, positionsOf, reachNote} from '../calculation/positions';
import {readingTables} from '../calculation/readingTable';
import {assumptionsOf, workingOf} from '../calculation/working';
import {describeDuct} from '../library/duct';
import type {RunSummary} from '../runs/summary';
import type {Section} from '../sampling';
import {dateTime} from '../text/dates';
import type {Cell, Part} from './document';
import {
  factRows,
  figureRows,
  historyPart,
  importedRows,
  noteRows,
  tableRows,
  workingParts,
} from './parts';
import {comparisonParts} from './run';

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
    ...noteRows(advice?.where, advice?.assumption, SCOPE_NOTE),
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

function headerRows(calculation: Calculation): Cell[][] {
  const {id, name, section, duct, createdAt, updatedAt, outcome} = calculation;
  return [
    ['Name', name],
    ...factRows(detailFacts(calculation)),
    ['Duct', describeDuct(section, duct)],
    ['Status', statusLabel(outcome.verdict), summaryOf(outcome.verdict)],
    ['Created', dateTime(createdAt)],
    ['Last changed', dateTime(updatedAt)],
    ...importedRows(lastImportOf(calculation.history)?.at),
    ['Record', id],
    ['Worked out by version', outcome.version],
  ];
}

/** The saved record, with everything that an assessor needs to redo the sums. */
export function calculationParts(
  calculation: Calculation,
  runs: readonly RunSummary[] = [],
): Part[] {
  const assessment = savedAssessment(calculation);
  const {section, plan, suggestedMoves} = assessment;
  const {results} = calculation.outcome;
  return [
    {title: 'Calculation', rows: headerRows(calculation)},
    {
      title: 'Results',
      rows: [...noteRows(...cautionsOf(results)), ...figureRows(figuresOf(results))],
    },
    ...comparisonParts(runs),
    {title: 'EN 15259 check', rows: checkRows(assessment)},
    {title: 'Corrections', rows: correctionRows(assessment)},
    {title: 'Held clear of the wall', rows: changeRows(suggestedMoves, section)},
    {title: 'Deviation statement', rows: noteRows(statementOf(calculation, assessment))},
    {
      title: 'Positions',
      rows: [
        ...tableRows(positionsOf(section, plan, results)),
        ...noteRows(positionsKey(section, results), reachNote(section, plan), sharedSpotNote(plan)),
      ],
    },
    ...readingTables(calculation).map(table => ({title: table.title, rows: tableRows(table)})),
    {title: 'Inputs', rows: factRows(settingFacts(calculation))},
    ...workingParts(workingOf(calculation), assumptionsOf(calculation)),
    historyPart(calculation.history),
  ].filter(part => part.rows.length > 0);
}
