import {hydraulicDiameterMm, type Section} from '../sampling';
import {figure, mm} from '../text/numbers';
import {listed} from '../text/words';
import {topicsOf} from './advice';
import {verdictAwaitsRunEnd} from './lengths';
import type {Finding} from './types';

function describeDuct(section: Section): string {
  if (section.shape === 'circular') return `circular, diameter Dh = ${mm(section.diameterMm)}`;
  const hydraulic = figure(hydraulicDiameterMm(section), 1);
  return `rectangular, ${mm(section.widthMm)} wide and ${mm(section.depthMm)} deep, hydraulic diameter Dh = ${hydraulic} mm`;
}

function sentenceOf(finding: Finding): string | undefined {
  if (finding.outcome !== 'fail') return undefined;
  return finding.correctable
    ? `The plan as it stands also fails on ${finding.topic} (${finding.measured}; required: ${finding.required}), which can be corrected.`
    : finding.explanation.statement;
}

/** One factual paragraph for a test report. */
export function deviationStatement(
  section: Section,
  findings: readonly Finding[],
  name?: string,
): string {
  const flowPassed = findings.flatMap(finding =>
    finding.group === 'flow' && finding.outcome === 'pass'
      ? `${finding.topic} (${finding.measured.replace(/^[A-Z]/, letter => letter.toLowerCase())})`
      : [],
  );
  const open = topicsOf(findings, 'not-checked');
  return [
    `The measurement section${name ? ` “${name}”` : ''} (${describeDuct(section)}) deviates from the EN 15259 criteria that were checked.`,
    ...findings
      .filter(finding => finding.outcome === 'fail' && !finding.correctable)
      .map(sentenceOf),
    ...findings
      .filter(finding => finding.outcome === 'fail' && finding.correctable)
      .map(sentenceOf),
    flowPassed.length > 0 && `The flow met the criteria for ${listed(flowPassed)}.`,
    verdictAwaitsRunEnd(section) &&
      'It was not established whether the run ends at the open outlet.',
    open.length > 0 && `Not checked: ${listed(open)}.`,
    'Results from this section may be less representative than those from a conforming one.',
  ]
    .filter(Boolean)
    .join(' ');
}
