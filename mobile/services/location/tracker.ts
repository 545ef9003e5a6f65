import { isFresh, onPhoneClock, type Fix, type ReceiverLag } from '@arriero/core/location/fix';
import {
  sample,
  timerDelay,
  type Conditions,
  type SamplerEvent,
  type Sampling,
  type Trip,
} from '@arriero/core/location/sampler';
import type { Locator } from '@/services/device/device';
import { createWatcher } from './watcher';

export interface TrackerListener {
  onSample(fix: Fix, trips: Trip[]): void;
  /** Receives the newest fresh fix, and null when that fix expires or sampling stops. */
  onFixChange(fix: Fix | null): void;
  /** The watcher failed, possibly because the permission was revoked. */
  onError(): void;
}

/** Runs the sampler state machine against the clock, a timer and the platform's watcher. */
export function createTracker(locator: Locator, listener: TrackerListener) {
  let state: Sampling | null = null;
  let lag: ReceiverLag | null = null;
  let currentFix: Fix | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const watcher = createWatcher(locator, handleFix, listener.onError);

  function handleFix(receivedFix: Fix) {
    const adjusted = onPhoneClock(receivedFix, lag, Date.now());
    lag = adjusted.lag;
    handleEvent({ type: 'fix', fix: adjusted.fix });
  }

  function handleEvent(event: SamplerEvent) {
    const now = Date.now();
    const transition = sample(state, event, now);
    state = transition.state;

    clearTimeout(timer);
    if (state) timer = setTimeout(() => handleEvent({ type: 'timer' }), timerDelay(state, now));
    if (transition.watcher) watcher[transition.watcher]();
    if (state && transition.record) listener.onSample(transition.record, state.trips);

    const freshFix = state?.fix && isFresh(state.fix, now) ? state.fix : null;
    if (freshFix === currentFix) return;
    currentFix = freshFix;
    listener.onFixChange(freshFix);
  }

  const setConditions = (conditions: Conditions) => handleEvent({ type: 'conditions', conditions });
  const stop = () => setConditions({ foreground: false, permitted: false, trips: [] });
  return { setConditions, stop };
}
