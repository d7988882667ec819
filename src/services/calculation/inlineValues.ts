import type {Calculation} from './calculation';
import {MOST_NAME_CHARACTERS} from '../input/form';
import {stamp} from '../storage/stamps';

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

export function usesLibraryItem({duct, pitot, nozzle}: Calculation, libraryId: string): boolean {
  return [duct, pitot, nozzle].some(copy => copy?.libraryId === libraryId);
}

/** The same calculation, with its id, name and dates, that no longer refers to the library item. */
function withValuesInline(calculation: Calculation, libraryId: string): Calculation {
  const unlinked = <T extends {libraryId?: string}>(copy: T | undefined): T | undefined =>
    copy?.libraryId === libraryId ? {...copy, libraryId: undefined} : copy;
  const {duct, pitot, nozzle} = calculation;
  return {...calculation, duct: unlinked(duct), pitot: unlinked(pitot), nozzle: unlinked(nozzle)};
}

export function withValuesKept(
  calculations: readonly Calculation[],
  libraryId: string,
): Calculation[] {
  return calculations.map(each =>
    usesLibraryItem(each, libraryId) ? withValuesInline(each, libraryId) : each,
  );
}

/** What a calculation and its duplicate have in common. */
function contentOf(calculation: Calculation): string {
  return JSON.stringify({...calculation, id: undefined, name: undefined, updatedAt: undefined});
}

/** The calculations that use the item and have no duplicate with its values inline yet. */
export function awaitingDuplicate(
  calculations: readonly Calculation[],
  libraryId: string,
): Calculation[] {
  const present = new Set(calculations.map(contentOf));
  return calculations.filter(each => {
    if (!usesLibraryItem(each, libraryId)) return false;
    const content = contentOf(withValuesInline(each, libraryId));
    if (present.has(content)) return false;
    present.add(content);
    return true;
  });
}

/** Adds the missing duplicates, readings and date included. Doing it again adds nothing. */
export function withInlineDuplicates(
  calculations: readonly Calculation[],
  libraryId: string,
): Calculation[] {
  const names = new Set(calculations.map(each => each.name));
  const duplicates = awaitingDuplicate(calculations, libraryId).map(original => {
    const name = copyName(original.name, names);
    names.add(name);
    const {createdAt} = original;
    return {...withValuesInline(original, libraryId), ...stamp({createdAt}), name};
  });
  return [...duplicates, ...calculations];
}
