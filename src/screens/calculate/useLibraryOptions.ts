import {useMemo} from 'react';
import type {Option} from '../../components/form/Segments';
import {describeOrigin, type Origin} from '../../services/records/duct';
import {indexByName} from '../../services/records/library';

export const NONE = 'none';
const COPY = 'copy';

/** A picker's options: none, the calculation's copy if it has left the library, and the library. */
export function useLibraryOptions<T extends {id: string}>(
  items: readonly T[],
  nameOf: (item: T) => string,
  none: string,
  held?: Origin,
): {options: Option<string>[]; value: string} {
  const library = useMemo(
    () => indexByName(items, nameOf)('').map(item => ({value: item.id, label: nameOf(item)})),
    [items, nameOf],
  );
  const linked = library.find(option => option.value === held?.libraryId);
  const copy = held && !linked ? [{value: COPY, label: describeOrigin({name: held.name})}] : [];
  return {
    options: [{value: NONE, label: none}, ...copy, ...library],
    value: linked?.value ?? copy[0]?.value ?? NONE,
  };
}
