import {checksum} from '../../text/checksum';
import {versionAfter} from '../migrations/migration';
import {chunksOf, DELETED} from '../storage';
import {pageKey, type Definition, type Identified, type Root} from './layout';

const ROWS_PER_PAGE = 100;

export type Row<Summary> = {order: number; summary: Summary};
/** Its rows are the oldest first. */
export type Page<Summary> = {checksum: number; rows: readonly Row<Summary>[]};

/** The index as it is in memory, and the text under the collection's key that it stands for. */
export type Index<Summary> = {
  rootText: string | null;
  pages: readonly Page<Summary>[];
  setAside: readonly string[];
};

export function pageOf<Summary>(rows: readonly Row<Summary>[]): Page<Summary> {
  return {checksum: checksum(JSON.stringify(rows)), rows};
}

/** The checksum stands in for a schema, which would take several times as long at each launch. */
export function decodePage<Summary>(
  text: string | undefined,
  expected: number,
): Page<Summary> | undefined {
  return text !== undefined && checksum(text) === expected
    ? {checksum: expected, rows: JSON.parse(text)}
    : undefined;
}

export function pagesOf<Summary>(rows: readonly Row<Summary>[]): Page<Summary>[] {
  return chunksOf(rows, ROWS_PER_PAGE).map(pageOf);
}

export function newestFirst<Summary>(pages: readonly Page<Summary>[]): Summary[] {
  const summaries: Summary[] = [];
  for (const {rows} of pages) for (const {summary} of rows) summaries.push(summary);
  return summaries.reverse();
}

export function nextOrder(pages: readonly Page<unknown>[]): number {
  return Math.max(-1, ...pages.map(({rows}) => rows.at(-1)?.order ?? -1)) + 1;
}

export function rowsWithIds<Summary extends Identified>(
  pages: readonly Page<Summary>[],
  ids: ReadonlySet<string>,
): Map<string, Row<Summary>> {
  const found = new Map<string, Row<Summary>>();
  // The records that are written most are the newest, so the search can stop early.
  for (const {rows} of [...pages].reverse()) {
    if (found.size === ids.size) break;
    for (const row of rows) if (ids.has(row.summary.id)) found.set(row.summary.id, row);
  }
  return found;
}

// Every write encodes the root, and should not look through pages that it left alone.
const pinnedRows = new WeakMap<Page<unknown>, readonly Row<unknown>[]>();

/** The pinned rows of all pages, as one page. */
function pinnedPage<Summary>(
  pages: readonly Page<Summary>[],
  isPinned: (summary: Summary) => boolean,
): Page<Summary> {
  const rows = pages.flatMap(page => {
    const pinned = pinnedRows.get(page) ?? page.rows.filter(row => isPinned(row.summary));
    pinnedRows.set(page, pinned);
    return pinned as Row<Summary>[];
  });
  return pageOf(rows);
}

/** Replaces rows, removes those given as undefined, and appends the rest. Other pages stay as they are. */
export function withRows<Summary extends Identified>(
  pages: readonly Page<Summary>[],
  changes: ReadonlyMap<string, Row<Summary> | undefined>,
): readonly Page<Summary>[] {
  if (changes.size === 0) return pages;
  const unplaced = new Map(changes);
  const changed = pages.map(page => {
    if (!page.rows.some(({summary}) => changes.has(summary.id))) return page;
    return pageOf(
      page.rows.flatMap(row =>
        unplaced.delete(row.summary.id) ? (changes.get(row.summary.id) ?? []) : row,
      ),
    );
  });
  const added = [...unplaced.values()].filter(row => row !== undefined);
  if (added.length === 0) return changed;
  return [...changed.slice(0, -1), ...pagesOf([...(changed.at(-1)?.rows ?? []), ...added])];
}

/** The index with new contents, and the writes that store it over `storedPages`. The root is the last. */
export function encodeIndex<T, Summary>(
  {key, migrations, summaryVersion, isPinned}: Definition<T, Summary>,
  {pages, setAside}: Omit<Index<Summary>, 'rootText'>,
  storedPages: readonly (Page<Summary> | undefined)[],
): {index: Index<Summary>; writes: [string, string][]} {
  const root: Root = {
    version: versionAfter(migrations),
    summaryVersion,
    pages: pages.map(page => page.checksum),
    setAside: [...new Set(setAside)],
    pinned: isPinned && pinnedPage(pages, isPinned),
  };
  const rootText = JSON.stringify(root);
  const writes: [string, string][] = [];
  for (let number = 0; number < Math.max(pages.length, storedPages.length); number += 1) {
    const page = pages[number];
    if (!page) writes.push([pageKey(key, number), DELETED]);
    else if (page.checksum !== storedPages[number]?.checksum)
      writes.push([pageKey(key, number), JSON.stringify(page.rows)]);
  }
  return {index: {rootText, pages, setAside: root.setAside}, writes: [...writes, [key, rootText]]};
}
