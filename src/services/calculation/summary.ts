import type {Standing} from '../en15259';
import type {Origin} from '../library/duct';
import {matcherOf} from '../library/search';
import {sizeOf, type Size} from '../sampling';
import {checksum} from '../text/checksum';
import {folded} from '../text/words';
import type {Calculation} from './calculation';
import type {Details} from './details';
import {withoutImports} from './history';

/** Raise it with any change to what `summaryOf` gives, so that stored summaries are made again. */
export const SUMMARY_VERSION = 1;

/** What lists, the search and the deletion of a library item know without opening a calculation. */
export type CalculationSummary = Pick<Calculation, 'id' | 'name' | 'createdAt'> &
  Pick<Details, 'client' | 'site' | 'jobNumber'> & {
    revision: string;
    size: Size;
    duct?: Origin;
    standing: Standing;
    libraryIds: string[];
    /** The same for a calculation and its duplicate. */
    contentChecksum: number;
    searchText: string;
  };

/** Changes with every Save that changes anything. */
export function revisionOf({history, updatedAt}: Calculation): string {
  return `${withoutImports(history).length} ${updatedAt}`;
}

export function changedAtOf({revision}: Pick<CalculationSummary, 'revision'>): string {
  return revision.slice(revision.indexOf(' ') + 1);
}

function contentOf(calculation: Calculation): string {
  const own = {
    id: undefined,
    name: undefined,
    givenName: undefined,
    updatedAt: undefined,
    history: undefined,
  };
  return JSON.stringify({...calculation, ...own}, (field, value) =>
    field === 'libraryId' ? undefined : value,
  );
}

export function summaryOf(calculation: Calculation): CalculationSummary {
  const {id, name, createdAt, section, duct, pitot, nozzle} = calculation;
  const {client, site, jobNumber} = calculation.details ?? {};
  const {findings: _findings, ...standing} = calculation.outcome.verdict;
  return {
    ...{id, name, createdAt, client, site, jobNumber, duct, standing},
    revision: revisionOf(calculation),
    size: sizeOf(section),
    libraryIds: [duct, pitot, nozzle].flatMap(copy => copy?.libraryId ?? []),
    contentChecksum: checksum(contentOf(calculation)),
    searchText: folded([name, client, site, jobNumber, duct?.name].filter(Boolean).join(' ')),
  };
}

/** Searches names, clients, sites, job numbers and ducts. */
export function searchCalculations(
  summaries: readonly CalculationSummary[],
  query: string,
): readonly CalculationSummary[] {
  if (query.trim() === '') return summaries;
  const matches = matcherOf(query);
  return summaries.filter(({searchText}) => matches(searchText));
}
