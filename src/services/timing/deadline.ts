export class TimedOut extends Error {}

export function onAbort(signal: AbortSignal, then: () => void): void {
  if (signal.aborted) then();
  else signal.addEventListener('abort', then, {once: true});
}

export function whenAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => onAbort(signal, () => reject(signal.reason)));
}

/**
 * Runs a job in a scope that is aborted when the job ends or `outer` is aborted. The result settles
 * on an abort even if the job never does.
 */
export async function scoped<T>(
  outer: AbortSignal | undefined,
  job: (scope: AbortController) => Promise<T>,
): Promise<T> {
  outer?.throwIfAborted();
  const scope = new AbortController();
  const passOn = (): void => scope.abort(outer?.reason);
  outer?.addEventListener('abort', passOn);
  try {
    return await Promise.race([job(scope), whenAborted(scope.signal)]);
  } finally {
    outer?.removeEventListener('abort', passOn);
    scope.abort();
  }
}

/** Rejects with `TimedOut` once the job has gone `ms` without ending or calling `alive`. */
export function withDeadline<T>(
  ms: number,
  job: (signal: AbortSignal, alive: () => void) => Promise<T>,
  outer?: AbortSignal,
): Promise<T> {
  return scoped(outer, scope => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = (): void => {
      if (timer !== undefined) clearTimeout(timer);
    };
    const alive = (): void => {
      stop();
      if (!scope.signal.aborted)
        timer = setTimeout(() => scope.abort(new TimedOut('It took too long.')), ms);
    };
    alive();
    onAbort(scope.signal, stop);
    return job(scope.signal, alive);
  });
}
