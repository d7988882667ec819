import {useStore} from 'zustand';
import type {Collection} from '../../services/storage/collection';

export function useRecord<T extends {id: string}>(
  collection: Collection<T>,
  id: string | undefined,
): T | undefined {
  const items = useRecords(collection);
  return items.find(item => item.id === id);
}

export function useRecords<T extends {id: string}>(collection: Collection<T>): readonly T[] {
  return useStore(collection.state, state => state.items);
}
