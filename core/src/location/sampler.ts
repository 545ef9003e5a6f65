import { getDistance } from 'geolib';
import type { Consignment } from '../consignment/consignment';
import { isActive } from '../consignment/status';
import { FRESH_MS, isAccurate, isFresh, type Fix } from './fix';

const SAMPLE_INTERVAL_MS = 60_000;
export const SAMPLE_DISTANCE_M = 200;

export type Trip = Pick<Consignment, 'id' | 'status'>;

export interface Conditions {
  foreground: boolean;
  /** The driver has read the notice, and the phone allows a precise location. */
  permitted: boolean;
  /** The consignments that this driver holds. */
  trips: Trip[];
}

export type SamplerEvent =
  { type: 'conditions'; conditions: Conditions } | { type: 'fix'; fix: Fix } | { type: 'timer' };

/** The sampler's state, which is null for as long as nothing may be recorded. */
export interface Sampling {
  trips: Trip[];
  /** No fix taken before this counts. */
  since: number;
  /** When the watcher was started or last gave a fresh fix. */
  heardAt: number;
  /** The newest good fix. */
  fix: Fix | null;
  recorded: { fix: Fix; at: number } | null;
}

export interface Transition {
  state: Sampling | null;
  /** Starting replaces the watcher that was running. */
  watcher?: 'start' | 'stop';
  /** To be stored once for each of the state's trips. */
  record?: Fix;
}

const begin = (trips: Trip[], now: number): Transition => ({
  state: { trips, since: now, heardAt: now, fix: null, recorded: null },
  watcher: 'start',
});

function obey(state: Sampling | null, conditions: Conditions, now: number): Transition {
  const trips = conditions.trips.filter(({ status }) => isActive(status));
  if (!conditions.foreground || !conditions.permitted || trips.length === 0) {
    return state ? { state: null, watcher: 'stop' } : { state };
  }
  const isUnderWay = ({ id, status }: Trip) =>
    state?.trips.some((known) => known.id === id && known.status === status);
  return state && trips.every(isUnderWay) ? { state: { ...state, trips } } : begin(trips, now);
}

/** The timer never lets this much time pass unseen, so the times in the state mean nothing now. */
const hasClockJumped = ({ heardAt, recorded }: Sampling, now: number) =>
  now < Math.max(heardAt, recorded?.at ?? 0) || now > heardAt + 2 * FRESH_MS;

function hear(state: Sampling, fix: Fix, now: number): Sampling {
  const isNew = state.fix ? fix.takenAt > state.fix.takenAt : fix.takenAt >= state.since;
  if (!isNew || !isFresh(fix, now)) return state;
  return { ...state, heardAt: now, fix: isAccurate(fix) ? fix : state.fix };
}

function dueFix({ fix, recorded }: Sampling, now: number): Fix | undefined {
  if (!fix || fix === recorded?.fix || !isFresh(fix, now)) return undefined;
  const isDue =
    !recorded ||
    now - recorded.at >= SAMPLE_INTERVAL_MS ||
    getDistance(recorded.fix, fix) >= SAMPLE_DISTANCE_M;
  return isDue ? fix : undefined;
}

/** The whole rule for when a position is recorded. `now` is the phone's clock. */
export function sample(state: Sampling | null, event: SamplerEvent, now: number): Transition {
  if (event.type === 'conditions') return obey(state, event.conditions, now);
  if (!state) return { state };
  if (hasClockJumped(state, now)) return begin(state.trips, now);

  const heard = event.type === 'fix' ? hear(state, event.fix, now) : state;
  const record = dueFix(heard, now);
  const next = record ? { ...heard, recorded: { fix: record, at: now } } : heard;
  // Watchers fall silent when the truck is parked, and some stay so after a tunnel.
  return now - next.heardAt >= FRESH_MS
    ? { state: { ...next, heardAt: now }, watcher: 'start', record }
    : { state: next, record };
}

/** When the sampler next needs a `timer` event, if nothing else happens first. */
export function timerDelay({ heardAt, recorded }: Sampling, now: number): number {
  const untilSilent = Math.min(heardAt - now, 0) + FRESH_MS;
  const untilDue = recorded ? recorded.at + SAMPLE_INTERVAL_MS - now : 0;
  return Math.max(0, untilDue > 0 ? Math.min(untilDue, untilSilent) : untilSilent);
}
