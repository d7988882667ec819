import {z} from 'zod';

/** The time spent at one point. It holds clock times, so it stays right while the app is not running. */
export const timerSchema = z.object({
  position: z.int().min(0),
  /** Up to the last pause. */
  spentMs: z.number().min(0),
  /** When it was last started. Absent while it is paused. */
  sinceMs: z.number().optional(),
});
export type Timer = z.infer<typeof timerSchema>;

const MS_PER_MINUTE = 60_000;

/** A clock that was set back takes no time away. */
function spentMs({spentMs: before, sinceMs}: Timer, nowMs: number): number {
  return before + (sinceMs === undefined ? 0 : Math.max(0, nowMs - sinceMs));
}

/** Below zero once the point's time is over. */
export function remainingMs(timer: Timer | undefined, minutes: number, nowMs: number): number {
  return minutes * MS_PER_MINUTE - (timer ? spentMs(timer, nowMs) : 0);
}

export function timerAt(timers: readonly Timer[], position: number): Timer | undefined {
  return timers.find(timer => timer.position === position);
}

export function runningTimer(timers: readonly Timer[]): Timer | undefined {
  return timers.find(timer => timer.sinceMs !== undefined);
}

export function paused(timers: readonly Timer[], nowMs: number): Timer[] {
  return timers.map(timer => ({position: timer.position, spentMs: spentMs(timer, nowMs)}));
}

export function withoutTimer(timers: readonly Timer[], position: number): Timer[] {
  return timers.filter(timer => timer.position !== position);
}

/** The probe is at one point at a time, so starting one timer pauses the others. */
export function started(timers: readonly Timer[], position: number, nowMs: number): Timer[] {
  const still = paused(timers, nowMs);
  const timer = {position, spentMs: 0, ...timerAt(still, position), sinceMs: nowMs};
  return [...withoutTimer(still, position), timer];
}
