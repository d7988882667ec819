import type {Calculation} from './calculation';
import {draftOf, type Draft} from './draft';
import {copyOfPitot, withoutMeasurements} from './edits';
import {MOST_NAME_CHARACTERS} from './form';
import type {Pitot, Stamps} from './library';

function copyName(name: string): string {
  const suffix = ' (copy)';
  return (
    name.slice(0, MOST_NAME_CHARACTERS - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix
  );
}

/** The same plan for a new visit: no measurements, and the pitot as it is calibrated now. */
export function draftForNewVisit(
  calculation: Calculation,
  {id, createdAt}: Stamps,
  pitots: readonly Pitot[],
): Draft {
  const current = pitots.find(pitot => pitot.id === calculation.pitot?.libraryId);
  return {
    ...withoutMeasurements(draftOf(calculation)),
    id,
    createdAt,
    name: copyName(calculation.name),
    pitot: current ? copyOfPitot(current) : calculation.pitot,
  };
}

export function usesLibraryItem({duct, pitot}: Calculation, libraryId: string): boolean {
  return duct?.libraryId === libraryId || pitot?.libraryId === libraryId;
}

/** The same calculation, readings and date included, that no longer refers to the library item. */
export function copyWithValuesInline(
  calculation: Calculation,
  libraryId: string,
  {id, updatedAt}: Stamps,
): Calculation {
  const unlinked = <T extends {libraryId?: string}>(copy: T | undefined): T | undefined =>
    copy?.libraryId === libraryId ? {...copy, libraryId: undefined} : copy;
  const {name, duct, pitot} = calculation;
  return {
    ...calculation,
    id,
    updatedAt,
    name: copyName(name),
    duct: unlinked(duct),
    pitot: unlinked(pitot),
  };
}
