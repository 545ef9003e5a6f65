import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Fix } from '@arriero/core/location/fix';
import type { Conditions } from '@arriero/core/location/sampler';
import { createTracker } from './tracker';

const NOON = Date.parse('2027-01-07T12:00:00Z');
const DRIVING: Conditions = {
  foreground: true,
  permitted: true,
  trips: [{ id: 'a', status: 'in_transit' }],
};

beforeEach(() => void vi.useFakeTimers({ now: NOON }));
afterEach(() => void vi.useRealTimers());

function setUp({ startMs = 0, failures = 0 } = {}) {
  const started: ((fix: Fix) => void)[] = [];
  const alive = new Set<(fix: Fix) => void>();
  const seen = {
    seconds: [] as number[],
    currentFix: null as Fix | null,
    errors: 0,
    mostAlive: 0,
  };
  const watch = async (onFix: (fix: Fix) => void) => {
    if (failures-- > 0) throw new Error('Location is unavailable');
    started.push(onFix);
    seen.mostAlive = Math.max(seen.mostAlive, alive.add(onFix).size);
    await new Promise((resolve) => setTimeout(resolve, startMs));
    return () => void alive.delete(onFix);
  };
  const tracker = createTracker({ watch } as any, {
    onSample: ({ takenAt }) => seen.seconds.push((takenAt - NOON) / 1000),
    onFixChange: (fix) => (seen.currentFix = fix),
    onError: () => seen.errors++,
  });

  /** A fix each second, to the watchers that `heard` lets through. */
  async function receive(seconds: number, { heard = () => [...alive], lagMs = 0 } = {}) {
    await vi.advanceTimersByTimeAsync(0);
    for (let second = 0; second < seconds; second++) {
      const fix = { lat: 39.15, lng: -0.43, accuracyM: 8, takenAt: Date.now() - lagMs };
      heard().forEach((onFix) => onFix(fix));
      await vi.advanceTimersByTimeAsync(1000);
    }
  }
  return { tracker, seen, started, alive, receive };
}

test('sampling resumes when the watcher stops after a tunnel', async () => {
  const { tracker, seen, started, alive, receive } = setUp();
  tracker.setConditions(DRIVING);
  await receive(50);
  await receive(100, { heard: () => [] });
  expect(seen.currentFix).toBeNull();

  await receive(70, { heard: () => [...alive].filter((watcher) => watcher !== started[0]) });
  expect(seen.seconds).toEqual([0, 49, 150, 209]);
  expect(seen.mostAlive).toBe(1);
});

test('a parked truck reports each minute, even if a watcher gives one fix and no more', async () => {
  const { tracker, seen, started, receive } = setUp();
  tracker.setConditions(DRIVING);
  await receive(301, { heard: () => started.splice(0) });
  expect(seen.seconds).toHaveLength(6);
});

test('a watcher that was slow to start is stopped all the same, and its late fixes dropped', async () => {
  const { tracker, seen, started, alive, receive } = setUp({ startMs: 3000 });
  tracker.setConditions(DRIVING);
  await vi.advanceTimersByTimeAsync(1000);
  tracker.setConditions({ ...DRIVING, foreground: false });
  await receive(5, { heard: () => started });
  expect([started.length, alive.size, seen.seconds]).toEqual([1, 0, []]);
  expect(vi.getTimerCount()).toBe(0);
});

test('leaving and returning in quick succession never runs two watchers', async () => {
  const { tracker, seen, alive, receive } = setUp({ startMs: 500 });
  for (const foreground of [true, false, true, false, true]) {
    tracker.setConditions({ ...DRIVING, foreground });
    await vi.advanceTimersByTimeAsync(200);
  }
  await receive(2);
  expect([seen.mostAlive, alive.size, seen.seconds.length]).toEqual([1, 1, 1]);
});

test('a watcher that fails to start is reported and tried again', async () => {
  const { tracker, seen, receive } = setUp({ failures: 1 });
  tracker.setConditions(DRIVING);
  await receive(1);
  expect(seen.errors).toBe(1);
  await receive(40);
  expect(seen.seconds).toEqual([30]);
});

test("a phone whose clock is a day ahead of the satellites' still reports", async () => {
  const { tracker, seen, receive } = setUp();
  tracker.setConditions(DRIVING);
  await receive(70, { lagMs: 86_400_000 });
  expect(seen.seconds).toEqual([5, 64]);
});
