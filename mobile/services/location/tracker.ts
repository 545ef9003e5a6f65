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
  /** Where the phone is now; null once that is no longer known. */
  onWhereabouts(fix: Fix | null): void;
  /** The watcher failed, so the driver may have taken its access away. */
  onError(): void;
}

/** Gives the sampler its clock, its timer and the phone's watcher, and does as it says. */
export function createTracker(locator: Locator, listener: TrackerListener) {
  let state: Sampling | null = null;
  let lag: ReceiverLag | null = null;
  let whereabouts: Fix | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const watcher = createWatcher(locator, hear, listener.onError);

  function hear(received: Fix) {
    const read = onPhoneClock(received, lag, Date.now());
    lag = read.lag;
    send({ type: 'fix', fix: read.fix });
  }

  function send(event: SamplerEvent) {
    const now = Date.now();
    const transition = sample(state, event, now);
    state = transition.state;

    clearTimeout(timer);
    if (state) timer = setTimeout(() => send({ type: 'timer' }), timerDelay(state, now));
    if (transition.watcher) watcher[transition.watcher]();
    if (state && transition.record) listener.onSample(transition.record, state.trips);

    const known = state?.fix && isFresh(state.fix, now) ? state.fix : null;
    if (known === whereabouts) return;
    whereabouts = known;
    listener.onWhereabouts(known);
  }

  const obey = (conditions: Conditions) => send({ type: 'conditions', conditions });
  return { obey, stop: () => obey({ foreground: false, permitted: false, trips: [] }) };
}
