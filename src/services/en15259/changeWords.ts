import {describeSize, spacingOf, type Plan, type Section} from '../sampling';
import {figure, mm} from '../text/numbers';
import {capitalised, counted, numbered} from '../text/words';
import type {Correction} from './changes';
import {RULES} from './rules';
import {describeMinimum} from './rules/pointCount';

export type ChangeWords = {
  /** "Points 1 and 11". */
  subject: string;
  /** "64 → 75 mm". */
  change: string;
  rule: string;
  reason: string;
};

export function changeWords(correction: Correction, section: Section): ChangeWords {
  const rule = RULES[correction.rule].title;
  const change = `${figure(correction.oldValue)} → ${figure(correction.newValue)}`;
  if (correction.rule === 'point-count') {
    const {from, to, least} = correction;
    const grid =
      section.shape === 'circular'
        ? from.lines !== to.lines && `Lines ${from.lines} → ${to.lines}.`
        : `Grid ${from.lines} × ${from.pointsPerLine} → ${to.lines} × ${to.pointsPerLine}.`;
    const needs = `${describeSize(section)} needs ${describeMinimum(section.shape, least)}.`;
    return {subject: 'Points', change, rule, reason: grid ? `${needs} ${grid}` : needs};
  }
  const {field, numbers, clearanceMm, isOnNewGrid} = correction;
  const isLine = field === 'offsetMm';
  const clear = `${mm(Math.ceil(clearanceMm))} clear of the ${isLine ? 'side ' : ''}wall.`;
  return {
    subject: capitalised(numbered(isLine ? 'line' : 'point', numbers)),
    change: `${change} mm`,
    rule,
    reason: isOnNewGrid ? `equal-area position moved ${clear}` : `moved ${clear}`,
  };
}

export type SpacingTable = {title: string; oldMm: number[]; newMm: number[]};

/** The old plan beside the final one: the depths, and the lines' offsets, where they differ. */
export function spacingTables(before: Plan, after: Plan): SpacingTable[] {
  const [old, final] = [spacingOf(before), spacingOf(after)];
  return [
    {title: 'Depths on each line', oldMm: old.depthsMm, newMm: final.depthsMm},
    {title: 'Lines, from the left wall', oldMm: old.offsetsMm, newMm: final.offsetsMm},
  ].filter(({oldMm, newMm}) => oldMm.join() !== newMm.join());
}

/** Said before anything else about a corrected plan that the duct's ports cannot reach. */
export function portsNeededNote({portCount}: Section, {lines}: Plan): string | undefined {
  if (portCount === undefined || portCount >= lines) return undefined;
  const lacking =
    portCount === 1 && lines === 2
      ? 'A second port is'
      : `${counted(lines - portCount, portCount === 0 ? 'port' : 'more port')} ${lines - portCount === 1 ? 'is' : 'are'}`;
  return `${lacking} needed first. These points lie on ${counted(lines, 'line')}, and the duct has ${counted(portCount, 'usable port')}.`;
}
