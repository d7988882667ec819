import {useLayoutEffect, useRef} from 'react';

/** One function that calls the latest `handler`, so that a new handler alone does not draw a control again. */
export function useLatestHandler(handler: () => void): () => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return () => latest.current();
}
