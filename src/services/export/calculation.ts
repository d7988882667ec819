import type {Assessment} from '../calculation/assessment';
import type {Calculation} from '../calculation/calculation';
import {detailFacts, settingFacts} from '../calculation/facts';
import {cautionsOf, figuresOf} from '../calculation/figures';
import {lastImportOf} from '../calculation/history';
import {savedAssessment} from '../calculation/outcome';
import {positionsKey, positionsOf, reachNote} from '../calculation/positions';
import {readingTables} from '../calculation/readingTable';
import {pointFigures} from '../calculation/results';
import {assumptionsOf, workingOf} from '../calculation/working';
import {profileLayout, profileScene} from '../drawing';
import {sharedSpotNote, statusLabel, summaryOf} from '../en15259';
import {describeDuct} from '../library/duct';
import {withJobOf} from '../runs/againstCalculation';
import {isFinished, type Run} from '../runs/run';
import {loadRunsOf, type Runs} from '../runs/store';
import {dateTime} from '../text/dates';
import type {Block, Chapter, Part} from './blocks';
import {checkParts, sectionFinding} from './check';
import type {Document} from './document';
import {
  briefDetailRows,
  factRows,
  figureRows,
  historyPart,
  importedRows,
  notes,
  present,
  tableBlock,
  workingParts,
} from './parts';
import {comparisonPart, runFinding, runMarks, runParts} from './run';

function chapterOf({id, name, outcome}: Calculation, label: string): Chapter {
  const marks = present(
    outcome.results.preliminary && 'Preliminary figures',
    outcome.verdict.status === 'draft' && 'Incomplete check',
  );
  return {label, title: name, record: id, version: outcome.version, marks};
}

/** Page one: who, where and when, the verdicts and the main figures. */
function summaryParts(calculation: Calculation, runs: readonly Run[]): Part[] {
  const {id, name, section, duct, details, createdAt, updatedAt, outcome} = calculation;
  const {verdict, results} = outcome;
  const chapter = chapterOf(calculation, 'Field report');
  const ductRow = ['Duct', describeDuct(section, duct)];
  const dates = [
    ['Created', dateTime(createdAt)],
    ['Last changed', dateTime(updatedAt)],
    ...importedRows(lastImportOf(calculation.history)?.at),
  ];
  const rows = [
    ['Name', name],
    ...factRows(detailFacts(calculation)),
    ductRow,
    ['Status', statusLabel(verdict), summaryOf(verdict)],
    ...dates,
    ['Record', id],
    ['Worked out by version', outcome.version],
  ];
  const runFindings = runs.map(runFinding);
  return [
    {
      title: 'Calculation',
      opens: {...chapter, marks: [...chapter.marks, ...runMarks(runs)]},
      blocks: [
        {kind: 'facts', rows, only: 'rows'},
        {kind: 'facts', rows: [...briefDetailRows(details), ductRow, ...dates], only: 'pages'},
        {kind: 'verdicts', findings: [sectionFinding(verdict), ...runFindings], only: 'pages'},
      ],
    },
    {title: 'Runs', blocks: [{kind: 'verdicts', findings: runFindings, only: 'rows'}]},
    comparisonPart(runs, calculation),
    {
      title: runs.length > 0 ? 'Results of the calculation' : 'Results',
      blocks: [
        notes('caution', ...cautionsOf(results)),
        {kind: 'figures', rows: figureRows(figuresOf(results))},
      ],
    },
    {title: 'Notes', blocks: [{...notes('plain', details?.notes), only: 'pages'}]},
  ];
}

function pointParts(calculation: Calculation, {section, plan}: Assessment): Part[] {
  const {results} = calculation.outcome;
  const velocities = new Map(
    [...pointFigures(results)].map(([number, {velocityMs}]) => [number, velocityMs]),
  );
  const profile: Block = {
    kind: 'drawing',
    title: 'Velocity at each point',
    scene: () => profileScene(profileLayout(section, plan), velocities),
    isNarrow: true,
  };
  return [
    {
      title: 'Positions',
      blocks: [
        tableBlock(positionsOf(section, plan, results)),
        notes('key', positionsKey(section, results)),
        notes('caution', reachNote(section, plan), sharedSpotNote(plan)),
      ],
    },
    ...readingTables(calculation).map(table => ({
      title: table.title,
      blocks: [
        {...tableBlock(table), isNarrow: true},
        ...(table.isOwn && velocities.size > 0 ? [profile] : []),
      ],
    })),
  ];
}

/** The saved record and its runs, with everything that an assessor needs to redo the sums. */
export function calculationParts(calculation: Calculation, runs: readonly Run[] = []): Part[] {
  const assessment = savedAssessment(calculation);
  const finished = runs.filter(isFinished).flatMap(run => runParts(withJobOf(run, calculation)));
  // Runs come between the calculation's own parts, which then have to say whose they are.
  const heading = (label: string, only?: 'pages'): Part[] => [
    {
      title: label,
      opens: {...chapterOf(calculation, label), title: `${label} · ${calculation.name}`},
      blocks: only ? [] : [{kind: 'facts', rows: [['Name', calculation.name]], only: 'rows'}],
    },
  ];
  return [
    ...summaryParts(calculation, runs),
    ...(finished.length > 0 ? heading('Measurement section', 'pages') : []),
    ...checkParts(calculation, assessment),
    ...pointParts(calculation, assessment),
    ...finished,
    ...(finished.length > 0 ? heading('Calculation in detail') : []),
    {title: 'Inputs', blocks: [{kind: 'inputs', rows: factRows(settingFacts(calculation))}]},
    ...workingParts(workingOf(calculation), assumptionsOf(calculation)),
    historyPart(calculation.history),
  ];
}

/** Refuses rather than leave a run out, which would change the means unnoticed. */
export async function calculationDocument(calculation: Calculation, runs: Runs): Promise<Document> {
  const listed = await loadRunsOf(runs, calculation.id);
  const stored = await runs.readMany(listed.map(run => run.id));
  const records = stored.map((each, place) => {
    if (each.kind !== 'whole') throw new Error(`Run ${listed[place]?.number} could not be read.`);
    return each.record;
  });
  return () => calculationParts(calculation, records);
}
