import { expect, test } from 'vitest';
import { isFresh, onPhoneClock, type ReceiverLag } from './fix';

const NOON = Date.parse('2027-01-07T12:00:00Z');
const DAY = 86_400_000;

/** Feeds a fix each second, and lists the seconds at which it counted as fresh. */
function freshSeconds(stampAt: (now: number) => number) {
  let lag: ReceiverLag | null = null;
  return [0, 1, 2, 3, 4, 5, 6, 7].filter((second) => {
    const now = NOON + second * 1000;
    const read = onPhoneClock({ lat: 39, lng: 0, accuracyM: 5, takenAt: stampAt(now) }, lag, now);
    lag = read.lag;
    return isFresh(read.fix, now);
  });
}

test('a receiver that runs a moment ahead of the phone is believed at once', () => {
  expect(freshSeconds((now) => now + 800)).toHaveLength(8);
});

test.each([DAY, -DAY])('live fixes count within seconds on a phone that is %i ms off', (error) => {
  expect(freshSeconds((now) => now - error)).toEqual([5, 6, 7]);
});

test('an old fix never becomes fresh by being repeated', () => {
  expect(freshSeconds(() => NOON - 120_000)).toEqual([]);
});

test('a backlog of old fixes, delivered in a rush, never becomes fresh', () => {
  expect(freshSeconds((now) => NOON - 300_000 + (now - NOON) * 20)).toEqual([]);
});
