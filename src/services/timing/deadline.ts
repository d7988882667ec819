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
export async function withAbortScope<T>(
  outer: AbortSignal | undefined,
  job: (scope: AbortController) => Promise<T>,
): Promise<T> {
  outer?.throwIfAborted();
  const scope = new AbortController();
  const forwardAbort = (): void => scope.abort(outer?.reason);
  outer?.addEventListener('abort', forwardAbort);
  try {
    return await Promise.race([job(scope), whenAborted(scope.signal)]);
  } finally {
    outer?.removeEventListener('abort', forwardAbort);
    scope.abort();
  }
}

/** Rejects with `TimedOut` once the job has gone `ms` without ending or calling `restartTimeout`. */
export function withDeadline<T>(
  ms: number,
  job: (signal: AbortSignal, restartTimeout: () => void) => Promise<T>,
  outer?: AbortSignal,
): Promise<T> {
  return withAbortScope(outer, scope => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = (): void => {
      if (timer !== undefined) clearTimeout(timer);
    };
    const restartTimeout = (): void => {
      stop();
      if (!scope.signal.aborted)
        timer = setTimeout(() => scope.abort(new TimedOut('It took too long.')), ms);
    };
    restartTimeout();
    onAbort(scope.signal, stop);
    return job(scope.signal, restartTimeout);
  });
}
