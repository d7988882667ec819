import {OUTCOME_WORDS, RULE_IDS, RULES, statusLabel, statusSchema} from '../en15259';
import {QUANTITIES} from '../input/quantities';
import {withUnit} from '../input/typedNumber';
import {pointCount} from '../sampling';
import {dateTime, longDate, noonOn} from '../text/dates';
import {capitalised} from '../text/words';
import {DETAIL_LABELS} from './details';
import {BASIS_WORDS, FIGURES} from './figures';
import type {Change, Fact, HistoryEntry, Place, Value} from './history';

/** How one field is shown. `words` replace the stored ids or truth values. */
type Term = {
  label: string;
  unit?: string;
  words?: Record<string, string> | ((value: string) => string);
};
export type Terms = Record<string, Term | undefined>;

const YES_NO = {true: 'Yes', false: 'No'};

const STATUS_WORDS = Object.fromEntries(
  statusSchema.options.flatMap(status => [
    [status, statusLabel({status, flow: 'checked'})],
    [`${status}-geometry`, statusLabel({status, flow: 'unmeasured'})],
  ]),
);

export const CALCULATION_TERMS: Terms = {
  ...QUANTITIES,
  ...FIGURES,
  ...Object.fromEntries(Object.entries(DETAIL_LABELS).map(([field, label]) => [field, {label}])),
  ...Object.fromEntries(RULE_IDS.map(id => [id, {label: RULES[id].title, words: OUTCOME_WORDS}])),
  measuredOn: {label: DETAIL_LABELS.measuredOn, words: day => longDate(noonOn(day))},
  name: {label: 'Name'},
  duct: {label: 'Library duct'},
  shape: {label: 'Shape', words: capitalised},
  portsOnBothSides: {label: 'Ports on both sides', words: YES_NO},
  endsAtOutlet: {label: 'Run ends at the open outlet', words: YES_NO},
  correctedFrom: {label: 'Points before the accepted correction'},
  reverseFlow: {label: 'Reverse flow', words: {true: 'Seen', false: 'None'}},
  pitot: {label: 'Pitot'},
  pitotType: {label: 'Pitot type'},
  pitotSerial: {label: 'Pitot serial number'},
  basis: {label: 'Target flow basis', words: BASIS_WORDS},
  nozzle: {label: 'Nozzle label'},
  nozzleMm: {label: 'Nozzle diameter', unit: 'mm'},
  remarks: {label: 'Sentences added to the statement'},
  status: {label: 'Status', words: STATUS_WORDS},
  pointDepthMm: {label: 'Depth of point', unit: 'mm'},
  lineOffsetMm: {label: 'Offset of line', unit: 'mm'},
};

/** "Δp 3, 8-point traverse". */
function labelOf({field, point, grid}: Place, terms: Terms): string {
  const label = [terms[field]?.label ?? field, point].filter(Boolean).join(' ');
  if (!grid) return label;
  // 4 × 3 and 3 × 4 are two traverses of one count.
  const layout = grid.shape === 'rectangular' ? ` (${grid.lines} × ${grid.pointsPerLine})` : '';
  return `${label}, ${pointCount(grid)}-point traverse${layout}`;
}

function shownValue(value: Value, term: Term | undefined): number | string {
  if (typeof value === 'number') return value;
  const text = String(value);
  return (typeof term?.words === 'function' ? term.words(text) : term?.words?.[text]) ?? text;
}

/** A number stays a number, so that a spreadsheet gets it as one. */
export type FactRow = {label: string; value: number | string; unit: string};

export function factRow({value, ...place}: Fact, terms = CALCULATION_TERMS): FactRow {
  const term = terms[place.field];
  return {label: labelOf(place, terms), value: shownValue(value, term), unit: term?.unit ?? ''};
}

export function describeValue({value, unit}: FactRow): string {
  return typeof value === 'number' ? withUnit(value, {unit}) : value;
}

/** "100 Pa → 104 Pa". */
export function changeRow(
  {from, to, ...place}: Change,
  terms = CALCULATION_TERMS,
): {label: string; change: string} {
  const side = (value: Value | undefined): string =>
    value === undefined ? 'blank' : describeValue(factRow({...place, value}, terms));
  return {label: labelOf(place, terms), change: `${side(from)} → ${side(to)}`};
}

const ENTRY_WORDS: Record<HistoryEntry['kind'], string> = {
  created: 'First saved',
  edited: 'Changed',
  recalculated: 'Worked out again',
  migrated: 'Figures stored for an older record',
  imported: 'Imported from a file',
};

export function describeEntry({kind, at, operator, version, copyOf}: HistoryEntry): {
  title: string;
  detail: string;
} {
  const by = kind === 'migrated' ? undefined : (operator ?? 'no operator named');
  return {
    title: ENTRY_WORDS[kind] + (copyOf ? `, as a copy of record ${copyOf}` : ''),
    detail: [dateTime(at), by, `version ${version}`].filter(Boolean).join(' · '),
  };
}
