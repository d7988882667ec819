import {useEffect, useState} from 'react';
import type {IndexedCollection} from '../../services/storage/indexed/indexedCollection';
import type {Identified, Stored} from '../../services/storage/indexed/layout';
import {messageOf} from '../../services/text/words';

export type Reading<T> =
  Stored<T> | {kind: 'loading'} | {kind: 'unreadable'; failure: string; retry: () => void};

const LOADING = {kind: 'loading'} as const;

/**
 * Reads one record, and again whenever it is written in any tab. Without an id it reads nothing.
 * While `isPaused` it keeps what it last read, and it catches up afterwards.
 */
export function useStoredRecord<T extends Identified, Summary extends Identified>(
  collection: IndexedCollection<T, Summary>,
  id: string | undefined,
  isPaused = false,
): Reading<T> {
  const [last, setLast] = useState<{id: string; reading: Reading<T>}>();
  useEffect(() => {
    if (id === undefined || isPaused) return undefined;
    let isShown = true;
    const show = (reading: Reading<T>): void => void (isShown && setLast({id, reading}));
    const read = (): void => {
      collection
        .read(id)
        .then(show, error => show({kind: 'unreadable', failure: messageOf(error), retry: read}));
    };
    read();
    const stopWatching = collection.watch(id, read);
    return () => {
      isShown = false;
      stopWatching();
    };
  }, [collection, id, isPaused]);
  return last && last.id === id ? last.reading : LOADING;
}
