import type {Calculation} from './calculation';
import {MOST_NAME_CHARACTERS} from '../input/form';
import {stamp} from '../storage/stamps';
import type {Calculations} from './store';
import type {CalculationSummary} from './summary';

const COPY_SUFFIX = /( \(copy(?: \d+)?\))+$/;

/** "Kiln (copy)", or "Kiln (copy 2)" where that is the original's name or is `taken`. */
export function copyName(name: string, taken: ReadonlySet<string> = new Set()): string {
  const stem = name.replace(COPY_SUFFIX, '');
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const shortened = stem.slice(0, MOST_NAME_CHARACTERS - suffix.length);
    // The cut must not leave half of an emoji.
    const candidate = shortened.replace(/[\ud800-\udbff]$/, '') + suffix;
    if (candidate !== name && !taken.has(candidate)) return candidate;
  }
}

export function usersOf(
  summaries: readonly CalculationSummary[],
  libraryId: string,
): CalculationSummary[] {
  return summaries.filter(({libraryIds}) => libraryIds.includes(libraryId));
}

/** The same calculation, with its id, name, dates, outcome and history, that no longer refers to the item. */
function withValuesInline(calculation: Calculation, libraryId: string): Calculation {
  const unlinked = <T extends {libraryId?: string}>(copy: T | undefined): T | undefined =>
    copy?.libraryId === libraryId ? {...copy, libraryId: undefined} : copy;
  const {duct, pitot, nozzle} = calculation;
  return {...calculation, duct: unlinked(duct), pitot: unlinked(pitot), nozzle: unlinked(nozzle)};
}

/** The calculations that use the item and have no duplicate with its values inline yet. */
export function awaitingDuplicate(
  summaries: readonly CalculationSummary[],
  libraryId: string,
): CalculationSummary[] {
  const keyOnceInline = ({createdAt, contentChecksum, libraryIds}: CalculationSummary): string =>
    [createdAt, contentChecksum, ...libraryIds.filter(id => id !== libraryId)].join();
  const others = summaries.filter(({libraryIds}) => !libraryIds.includes(libraryId));
  const present = new Set(others.map(keyOnceInline));
  return usersOf(summaries, libraryId).filter(user => {
    const key = keyOnceInline(user);
    if (present.has(key)) return false;
    present.add(key);
    return true;
  });
}

const CALCULATIONS_PER_WRITE = 200;

/** The oldest first, a part at a time, so that thousands are never in memory together. */
async function changeEach(
  calculations: Calculations,
  summaries: readonly CalculationSummary[],
  change: (stored: Calculation) => Calculation,
): Promise<void> {
  const ids = summaries.map(({id}) => id).reverse();
  while (ids.length > 0) {
    const part = ids.splice(0, CALCULATIONS_PER_WRITE);
    let isWhole = true;
    await calculations.update(part, stored => {
      isWhole = stored.size === part.length;
      return [...stored.values()].map(change);
    });
    if (isWhole) continue;
    // Reading takes the damaged ones off the list, and raises the notice about them.
    await calculations.readMany(part);
    throw new Error('Some calculations could not be opened.');
  }
}

/** Removes every link to the item. After a failure, doing it again does the rest. */
export function keepValues(calculations: Calculations, libraryId: string): Promise<void> {
  return changeEach(calculations, usersOf(calculations.summaries, libraryId), stored =>
    withValuesInline(stored, libraryId),
  );
}

/** Adds the missing duplicates, readings and date included. Doing it again adds nothing twice. */
export function duplicateInline(calculations: Calculations, libraryId: string): Promise<void> {
  const {summaries} = calculations;
  const names = new Set(summaries.map(({name}) => name));
  return changeEach(calculations, awaitingDuplicate(summaries, libraryId), original => {
    const name = copyName(original.name, names);
    names.add(name);
    return {...withValuesInline(original, libraryId), id: stamp().id, name};
  });
}
