import {useEffect, useEffectEvent, useState} from 'react';
import {stamp} from '../../../services/storage/stamps';
import type {Collection} from '../../../services/storage/collection';

/** Gives a function that makes the id for a library form to save under. `onSaved` is called if it does. */
export function useNewItem<T extends {id: string}>(
  library: Collection<T>,
  onSaved: (item: T) => void,
): () => string {
  const [awaited, setAwaited] = useState<string>();
  const take = useEffectEvent(onSaved);
  useEffect(
    () =>
      library.state.subscribe(() => {
        const item = library.find(awaited);
        if (!item) return;
        setAwaited(undefined);
        take(item);
      }),
    [library, awaited],
  );
  return () => {
    const {id} = stamp();
    setAwaited(id);
    return id;
  };
}
