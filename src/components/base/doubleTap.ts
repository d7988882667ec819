const WINDOW_MS = 500;
const REACH_DP = 24;

export type Touch = {pageX: number; pageY: number; atMs: number};

export type Tap = Touch & {
  /** When the finger came down; `atMs` is when it was lifted. */
  downAtMs: number;
  /** Names the control and its meaning, where doing it twice is wanted, as with Next. */
  step?: string;
};

/** Gloves tap twice. Tells the taps that are meant from the second halves of double taps. */
export class DoubleTapGuard {
  private last: Tap | undefined;

  admits(tap: Tap): boolean {
    const {last} = this;
    const isSecondTap =
      last !== undefined &&
      tap.downAtMs - last.atMs <= WINDOW_MS &&
      Math.hypot(tap.pageX - last.pageX, tap.pageY - last.pageY) <= REACH_DP;
    const stepsAgain = tap.step !== undefined && tap.step === last?.step;
    // A dropped tap starts no new wait, or someone who keeps tapping would never get through.
    if (isSecondTap && !stepsAgain) return false;
    this.last = tap;
    return true;
  }

  /** Makes the next tap a first one. */
  reset(): void {
    this.last = undefined;
  }
}

/** One for the whole app, since the second tap may land on another screen. */
export const doubleTapGuard = new DoubleTapGuard();
