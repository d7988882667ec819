import {useEffect, useState} from 'react';
import {messageOf} from '../../services/text/words';

type Load<T> = (signal: AbortSignal) => Promise<T>;
type Loaded<T> = {value?: T; failure?: string};

/**
 * Runs `load` on mount, on `reload`, and whenever `load` or `trigger` changes. A new load keeps the
 * last value and clears the last failure. With neither a value nor a failure, it is still loading.
 */
export function useLoaded<T>(
  load: Load<T> | undefined,
  trigger?: unknown,
): Loaded<T> & {reload: () => void} {
  const [loaded, setLoaded] = useState<Loaded<T>>({});
  const [reloads, setReloads] = useState(0);
  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    load?.(signal).then(
      value => signal.aborted || setLoaded({value}),
      error => signal.aborted || setLoaded(({value}) => ({value, failure: messageOf(error)})),
    );
    return () => {
      controller.abort();
      setLoaded(last => (last.failure === undefined ? last : {value: last.value}));
    };
  }, [load, trigger, reloads]);
  const reload = (): void => setReloads(last => last + 1);
  return {...loaded, reload};
}
