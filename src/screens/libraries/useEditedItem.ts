import {useState} from 'react';
import type {Collection} from '../../services/storage/collection';
import {stamp, type Stamps} from '../../services/storage/stamps';
import {useRecord} from '../shared/useRecord';

type EditedItem<T> = {
  /** The item as it was when the form opened. */
  old: T | undefined;
  save: (values: Omit<T, keyof Stamps>) => Promise<{keptBoth: boolean}>;
};

/** An `id` that is not in the library is the one that a new item gets. */
export function useEditedItem<T extends Stamps>(
  library: Collection<T>,
  id: string | undefined,
): EditedItem<T> {
  const [old] = useState(useRecord(library, id));
  return {old, save: values => library.saveEdit({...values, ...stamp(old ?? {id})} as T, old)};
}
