import pRetry from 'p-retry';
import {LinkError} from './errors';

export const RETRIES = 3;
const FIRST_WAIT_MS = 1000;

export function describeRetry(retry: number): string {
  return `Retry ${retry} of ${RETRIES}`;
}

export type RetryOptions = {
  signal?: AbortSignal;
  /** Called as the wait for that retry begins. */
  onRetry: (retry: number) => void;
  /** A failure other than a slow or lost link that another attempt could mend. */
  alsoRetry?: (error: Error) => boolean;
};

/** Retries a slow or lost link after 1, 2 and 4 s. The first attempt is retry 0. */
export function retrying<T>(
  attempt: (retry: number) => Promise<T>,
  {signal, onRetry, alsoRetry}: RetryOptions,
): Promise<T> {
  return pRetry(number => attempt(number - 1), {
    retries: RETRIES,
    minTimeout: FIRST_WAIT_MS,
    factor: 2,
    signal,
    shouldRetry: ({error, attemptNumber}) => {
      const again = !signal?.aborted && (error instanceof LinkError || alsoRetry?.(error) === true);
      if (again) onRetry(attemptNumber);
      return again;
    },
  });
}
