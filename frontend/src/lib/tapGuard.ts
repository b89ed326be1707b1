/** Nobody aims at a second control this soon. */
const MIN_INTERVAL_MS = 120;
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 64;

/** A press by keyboard or screen reader has no position. */
type Tap = { time: number; x?: number; y?: number };

/** Detects the second tap of a double tap, also when the first tap replaced the screen. */
export function createTapGuard() {
  let previous: Tap | undefined;
  return {
    isSecondTap({ time, x = 0, y = 0 }: Tap): boolean {
      if (!previous) return false;
      const distance = Math.hypot(x - (previous.x ?? 0), y - (previous.y ?? 0));
      const intervalMs = distance < DOUBLE_TAP_RADIUS ? DOUBLE_TAP_INTERVAL_MS : MIN_INTERVAL_MS;
      return Math.abs(time - previous.time) < intervalMs;
    },
    recordTap(tap: Tap): void {
      previous = tap;
    },
  };
}
