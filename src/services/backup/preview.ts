import type {Change} from '../calculation/history';
import {isTaken, type Finding} from './finding';
import type {Cover} from './format';
import type {Relation} from './relations';
import {RECORD_TYPES, type RecordType} from './store';

/** More are only counted, so that memory does not grow with the file. */
const MOST_NAMED = 50;

export type Named = Omit<Finding, 'differences'> & {differences: Change[]};
export type Counts = Partial<Record<RecordType, number>>;

/** What an import would do. */
export type Preview = {
  /** Set-aside text has none. */
  cover?: Cover;
  counts: Record<Relation, Counts>;
  /** The first of the new calculations, and of the records that are newer or changed on both sides. */
  named: Record<Relation, Named[]>;
  /** Records whose figures this version works out differently, and the first of them. */
  differingCount: number;
  differing: Named[];
  /** Records in the file that could not be read. */
  damaged: number;
};

export function emptyPreview(): Preview {
  return {
    counts: {new: {}, same: {}, older: {}, newer: {}, diverged: {}},
    named: {new: [], same: [], older: [], newer: [], diverged: []},
    differingCount: 0,
    differing: [],
    damaged: 0,
  };
}

export function addFinding(preview: Preview, finding: Finding): void {
  const {type, relation} = finding;
  preview.counts[relation][type] = (preview.counts[relation][type] ?? 0) + 1;
  if (!isTaken(relation)) return;
  const named = {...finding, differences: finding.differences?.() ?? []};
  // Of what is new, the calculations are what a user knows a file by.
  const isNamed = relation !== 'new' || type === 'calculations';
  if (isNamed && preview.named[relation].length < MOST_NAMED) preview.named[relation].push(named);
  if (named.differences.length === 0) return;
  preview.differingCount += 1;
  if (preview.differing.length < MOST_NAMED) preview.differing.push(named);
}

export const totalOf = (counts: Counts): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export function takenCounts({counts}: Preview): Counts {
  const taken = [counts.new, counts.newer, counts.diverged];
  return Object.fromEntries(
    RECORD_TYPES.map(type => [type, taken.reduce((sum, each) => sum + (each[type] ?? 0), 0)]),
  );
}
