import {statementOf, type Assessment} from '../calculation/assessment';
import type {Calculation} from '../calculation/calculation';
import {beforeAfterScene, probeScene, sideScene} from '../drawing';
import type {Tone} from '../drawing/colours';
import {
  changeWords,
  describeFinding,
  isGeometryOnly,
  outcomeWord,
  portAdvice,
  portsNeededNote,
  relocation,
  RULES,
  SCOPE_NOTE,
  spacingTables,
  statusLabel,
  verdictLines,
  wordsOf,
  type Correction,
  type Status,
  type Verdict,
} from '../en15259';
import {describeGrid, type Section} from '../sampling';
import type {Block, Finding, Part} from './blocks';
import {notes, OUTCOME_TONES} from './parts';

const STATUS_TONES: Record<Status, Tone> = {
  draft: 'caution',
  compliant: 'pass',
  corrected: 'pass',
  noncompliant: 'fail',
};

/** The section's line among the verdicts of page one. */
export function sectionFinding(verdict: Verdict): Finding {
  return {
    subject: 'Measurement section, EN\u00a015259',
    word: statusLabel(verdict),
    tone: isGeometryOnly(verdict) ? 'accent' : STATUS_TONES[verdict.status],
    reasons: verdictLines(verdict).map(({title, text}) => `${title}: ${text}`),
  };
}

function drawingsPart({section, plan}: Assessment): Part {
  return {
    title: 'Cross-section and side view',
    blocks: [
      {
        kind: 'drawing',
        title: `${describeGrid(section.shape, plan)}, with the ports lettered`,
        scene: () => probeScene(section, plan),
        isNarrow: true,
      },
      {
        kind: 'drawing',
        title: 'The straight run, to scale along its length',
        scene: () => sideScene(section, relocation(section)),
        isNarrow: true,
      },
    ],
  };
}

function rulesPart({section, plan, verdict}: Assessment): Part {
  const advice = portAdvice(section, plan, verdict);
  const findings = verdict.findings.map(finding => ({
    subject: RULES[finding.rule].title,
    word: outcomeWord(finding),
    tone: finding.applicable === false ? 'muted' : OUTCOME_TONES[finding.outcome],
    reasons: [
      describeFinding(finding, section),
      wordsOf(finding, section).explanation?.shortfall ?? '',
    ],
  }));
  return {
    title: 'EN 15259 check',
    blocks: [
      {
        kind: 'facts',
        rows: verdictLines(verdict).map(({title, text}) => [title, text]),
        only: 'rows',
      },
      {kind: 'findings', findings},
      notes('plain', advice?.where, advice?.assumption),
      notes('key', SCOPE_NOTE),
    ],
  };
}

function changeList(changes: readonly Correction[], section: Section): Block {
  const rows = changes.map(each => {
    const {subject, change, rule, reason} = changeWords(each, section);
    return [subject, change, rule, reason];
  });
  return {kind: 'list', rows, shares: [3, 3, 3, 6]};
}

function correctionBlocks({section, before, plan, corrections}: Assessment): Block[] {
  if (corrections.length === 0) return [];
  const spacings = spacingTables(before, plan).flatMap(({title, oldMm, newMm}) => [
    {label: `${title}, old (mm)`, values: oldMm},
    {label: `${title}, new (mm)`, values: newMm},
  ]);
  return [
    notes('plain', portsNeededNote(section, plan)),
    changeList(corrections, section),
    {kind: 'series', series: spacings},
    {
      kind: 'drawing',
      title: 'The plan before and after the corrections',
      scene: () => beforeAfterScene(section, before, plan),
    },
  ];
}

/** The section as it was checked against EN 15259. */
export function checkParts(calculation: Calculation, assessment: Assessment): Part[] {
  return [
    drawingsPart(assessment),
    rulesPart(assessment),
    {title: 'Corrections', blocks: correctionBlocks(assessment)},
    {
      title: 'Held clear of the wall',
      blocks: [changeList(assessment.suggestedMoves, assessment.section)],
    },
    {title: 'Deviation statement', blocks: [notes('plain', statementOf(calculation, assessment))]},
  ];
}
