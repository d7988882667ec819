import type {Option} from '../../../components/form/Segments';
import {describeOrigin, type Origin} from '../../../services/library/duct';
import type {LibraryItem} from '../../../services/library/items';
import {distinctLabels} from '../../../services/library/search';

export const NONE = 'none';
const COPY = 'copy';

/** A picker's options: none, the calculation's copy if it has left the library, and the library. */
export function useLibraryOptions<T extends LibraryItem>(
  items: readonly T[],
  nameOf: (item: T) => string,
  none: string,
  held?: Origin,
): {options: Option<string>[]; value: string} {
  // The compiler passes over a hook that calls no other hook, unless told.
  'use memo';
  const heldName = held?.name;
  const heldId = held?.libraryId;
  const library = distinctLabels(items, nameOf).map(({item, label}) => ({value: item.id, label}));
  const linked = library.find(option => option.value === heldId);
  const copy =
    heldName !== undefined && !linked
      ? [{value: COPY, label: describeOrigin({name: heldName})}]
      : [];
  return {
    options: [{value: NONE, label: none}, ...copy, ...library],
    value: linked?.value ?? copy[0]?.value ?? NONE,
  };
}
