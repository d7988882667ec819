import {describeSize} from '../sampling';
import {mm} from '../text/numbers';
import {folded} from '../text/words';
import {pitotFacts, type LibraryItem} from './items';

type NameOf<T> = (item: T) => string;

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Puts "Kiln 2" before "Kiln 10", and 7.25 mm before 7.5 mm. */
function sortKey(name: string): string {
  return folded(name).replace(
    /(\d+)(\.\d+)?/g,
    (_, whole: string, decimals = '') => whole.padStart(12, '0') + decimals,
  );
}

/** By name, and the older first among items of one name. */
function sorted<T extends LibraryItem>(items: readonly T[], nameOf: NameOf<T>): T[] {
  return items
    .map(item => ({item, key: sortKey(nameOf(item))}))
    .sort((a, b) => compare(a.key, b.key) || compare(a.item.createdAt, b.item.createdAt))
    .map(({item}) => item);
}

/** Tells whether text that is already folded holds every word of the query, in any order. */
export function matcherOf(query: string): (foldedText: string) => boolean {
  const words = folded(query).split(/\s+/);
  return text => words.every(word => text.includes(word));
}

/** Sorts once, and gives a search of names and serial numbers that takes words in any order. */
export function indexByName<T extends LibraryItem>(
  items: readonly T[],
  nameOf: NameOf<T>,
): (query: string) => T[] {
  const entries = sorted(items, nameOf).map(item => ({
    item,
    key: folded(`${nameOf(item)} ${('serial' in item && item.serial) || ''}`),
  }));
  return query => {
    const matches = matcherOf(query);
    return entries.filter(({key}) => matches(key)).map(({item}) => item);
  };
}

/** What can tell an item from another of its name. A nozzle's name already says everything. */
function factsOf(item: LibraryItem): string[] {
  if ('coefficientKp' in item) return pitotFacts(item);
  if (!('section' in item)) return [];
  const {section} = item;
  return [
    describeSize(section),
    `${mm(section.upstreamStraightMm)} upstream`,
    `${mm(section.downstreamStraightMm)} downstream`,
  ];
}

/** Adds one to the count of `key`, and gives the new count. */
function tally(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/**
 * The items in order, each with a label of its own: its name, then the facts that its namesakes do
 * not all share, then a number if that is still not enough.
 */
export function distinctLabels<T extends LibraryItem>(
  items: readonly T[],
  nameOf: NameOf<T>,
): {item: T; label: string}[] {
  const namesakes = new Map<string, number>();
  const sharers = new Map<string, number>();
  const entries = sorted(items, nameOf).map(item => ({
    item,
    name: nameOf(item),
    facts: factsOf(item),
  }));
  for (const {name, facts} of entries) {
    tally(namesakes, name);
    for (const fact of facts) tally(sharers, `${name}\n${fact}`);
  }
  const labels = new Map<string, number>();
  return entries.map(({item, name, facts}) => {
    const telling = facts.filter(fact => sharers.get(`${name}\n${fact}`) !== namesakes.get(name));
    const label = [name, ...telling].join(' · ');
    const number = tally(labels, label);
    return {item, label: number === 1 ? label : `${label} · no. ${number}`};
  });
}
