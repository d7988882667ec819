import {remainingMs, runningTimer} from './countdown';
import {readEntries} from './readEntries';
import type {Run} from './run';

/** When the running countdown reaches zero, if one is running. */
function endMsOf(run: Run): number | undefined {
  const timer = runningTimer(run.timers);
  if (timer?.sinceMs === undefined) return undefined;
  const {whole, points} = readEntries(run).values;
  const minutes = points[timer.position]?.minutes ?? whole.minutesPerPoint;
  return minutes === undefined
    ? undefined
    : timer.sinceMs + remainingMs(timer, minutes, timer.sinceMs);
}

export function isCountingDown(run: Run | undefined): boolean {
  const endMs = run && endMsOf(run);
  return endMs !== undefined && endMs > Date.now();
}

/** Gives a function to call with each state of a run. It rings once at a countdown's end, unless that is past. */
export function alarmOf(ring: () => void): (run: Run | undefined) => void {
  let setForMs: number | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return run => {
    const endMs = run && endMsOf(run);
    if (endMs === setForMs) return;
    setForMs = endMs;
    clearTimeout(timeout);
    if (endMs !== undefined && endMs > Date.now()) timeout = setTimeout(ring, endMs - Date.now());
  };
}
