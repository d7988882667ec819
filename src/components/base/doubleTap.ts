const WINDOW_MS = 500;
const SAME_SPOT_DP = 24;

export type Touch = {pageX: number; pageY: number; atMs: number};

export type Tap = Touch & {
  /** When the finger came down; `atMs` is when it was lifted. */
  downAtMs: number;
  /** Set by controls such as Next, where a quick second tap is meant. It counts if its key is the same. */
  repeatKey?: string;
};

/** A gloved finger often bounces. This drops a tap that lands just after another, near the same spot. */
export class DoubleTapGuard {
  private last: Tap | undefined;

  admits(tap: Tap): boolean {
    const {last} = this;
    const isSecondTap =
      last !== undefined &&
      tap.downAtMs - last.atMs <= WINDOW_MS &&
      Math.hypot(tap.pageX - last.pageX, tap.pageY - last.pageY) <= SAME_SPOT_DP;
    const isRepeat = tap.repeatKey !== undefined && tap.repeatKey === last?.repeatKey;
    // A dropped tap is not remembered, or someone who keeps tapping would never get through.
    if (isSecondTap && !isRepeat) return false;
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
