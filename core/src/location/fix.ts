import type { Point } from '../navigation/directions';

/** One reading of the phone's receiver. */
export interface Fix extends Point {
  accuracyM: number;
  /** Epoch milliseconds. */
  takenAt: number;
}

/** For this long a fix says where the truck is; after that, only where it was. */
export const FRESH_MS = 30_000;
const WORST_ACCURACY_M = 100;

export const isFresh = ({ takenAt }: Fix, now: number): boolean =>
  takenAt <= now && now - takenAt <= FRESH_MS;

/** iOS marks an invalid fix with a negative accuracy. */
export const isAccurate = ({ accuracyM }: Fix): boolean =>
  accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;

/** How far the receiver's clock has been behind the phone's, and since when. */
export interface ReceiverLag {
  ms: number;
  since: number;
}

const JITTER_MS = 2_000;
const STEADY_MS = 5_000;

/**
 * A fix may carry the satellites' time, so on a phone whose clock is wrong all would look stale.
 * A stale fix falls further behind as time passes, while live ones keep the same lag: those are
 * given the phone's time.
 */
export function onPhoneClock(
  fix: Fix,
  before: ReceiverLag | null,
  now: number,
): { fix: Fix; lag: ReceiverLag } {
  const ms = now - fix.takenAt;
  const lag = before && Math.abs(ms - before.ms) <= JITTER_MS ? before : { ms, since: now };
  if (Math.abs(ms) <= JITTER_MS)
    return { fix: { ...fix, takenAt: Math.min(fix.takenAt, now) }, lag };
  return { fix: now - lag.since >= STEADY_MS ? { ...fix, takenAt: now } : fix, lag };
}
