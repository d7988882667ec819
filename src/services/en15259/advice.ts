import type {Section} from '../sampling';
import {figure, mm} from '../text/numbers';
import {listed} from '../text/words';
import {relocation, runEndIsUnknown, type Relocation} from './lengths';
import type {Finding} from './types';

/** What can be done about the three lengths, which one move of the ports changes together. */
export type PortAdvice = {
  place: Relocation;
  where: string;
  /** Set while nobody has said how the run ends. */
  assumption?: string;
  flowEvidence: string;
};

function describePlace(place: Relocation): string {
  if ('missingMm' in place) {
    return `No place in this run would pass: ${mm(place.missingMm)} of straight duct is missing.`;
  }
  const isDownstream = place.fromMm > 0;
  const [nearMm, farMm] = isDownstream ? [place.fromMm, place.toMm] : [-place.toMm, -place.fromMm];
  const range = nearMm === farMm ? `exactly ${mm(nearMm)}` : `${figure(nearMm)} to ${mm(farMm)}`;
  return `Ports ${range} further ${isDownstream ? 'downstream' : 'upstream'} would pass.`;
}

export function topicsOf(findings: readonly Finding[], outcome: Finding['outcome']): string[] {
  return findings.filter(finding => finding.outcome === outcome).map(finding => finding.topic);
}

function describeFlow(findings: readonly Finding[]): string {
  const flow = findings.filter(finding => finding.group === 'flow');
  const failed = topicsOf(flow, 'fail');
  const passed = topicsOf(flow, 'pass');
  const open = topicsOf(flow, 'not-checked');
  const toMeasure = open.length > 0 ? ` Still to be checked: ${listed(open)}.` : '';
  if (failed.length > 0)
    return `The flow measurements also fail, on ${listed(failed)}.${toMeasure}`;
  if (open.length === 0) {
    return 'The measured flow meets all the flow criteria, which shows an even flow despite the length. The section stays noncompliant.';
  }
  if (passed.length > 0) return `So far the flow passes on ${listed(passed)}.${toMeasure}`;
  return 'The lengths are there to give an even flow. Measure Δp at every point, the flow angle and any reverse flow to show whether it is even here.';
}

/** Undefined when the lengths pass. */
export function portAdvice(section: Section, findings: readonly Finding[]): PortAdvice | undefined {
  const place = relocation(section);
  if (!place) return undefined;
  return {
    place,
    where: describePlace(place),
    assumption: runEndIsUnknown(section)
      ? 'This is for a run that ends at a bend. An open outlet needs more length.'
      : undefined,
    flowEvidence: describeFlow(findings),
  };
}
