import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statusSchema, type Status } from '../consignment/consignment';
import type { Fix } from './fix';
import { sample, timerDelay, type Conditions, type SamplerEvent, type Sampling } from './sampler';

const NOON = Date.parse('2027-01-07T12:00:00Z');
const METRES_PER_DEGREE = 111_250;

/** Runs the sampler as the app does, with its timer, in a truck on a road that goes due north. */
class Cab {
  /** Milliseconds that have really passed, whatever the phone's clock says. */
  elapsed = 0;
  clockError = 0;
  metres = 0;
  watching = false;
  starts = 0;
  conditions: Conditions = { foreground: true, permitted: true, trips: [] };
  records: { fix: Fix; at: number; tripIds: string[] }[] = [];
  private state: Sampling | null = null;
  private timerAt = Infinity;

  get now() {
    return NOON + this.elapsed + this.clockError;
  }

  get seconds() {
    return this.records.map(({ at }) => at / 1000);
  }

  private send(event: SamplerEvent) {
    const { state, watcher, record } = sample(this.state, event, this.now);
    this.state = state;
    if (watcher) this.watching = watcher === 'start';
    if (watcher === 'start') this.starts++;
    if (record) {
      this.records.push({
        fix: record,
        at: this.elapsed,
        tripIds: state!.trips.map(({ id }) => id),
      });
    }
    this.timerAt = state ? this.elapsed + timerDelay(state, this.now) : Infinity;
  }

  set(conditions: Partial<Conditions>) {
    this.conditions = { ...this.conditions, ...conditions };
    this.send({ type: 'conditions', conditions: this.conditions });
    return this;
  }

  trip(id: string, status: Status) {
    return this.set({
      trips: [...this.conditions.trips.filter((trip) => trip.id !== id), { id, status }],
    });
  }

  wait(ms: number) {
    const until = this.elapsed + ms;
    while (this.timerAt <= until) {
      this.elapsed = this.timerAt;
      this.send({ type: 'timer' });
    }
    this.elapsed = until;
    return this;
  }

  fix({ ageMs = 0, accuracyM = 8 } = {}) {
    const fix = {
      lat: this.metres / METRES_PER_DEGREE,
      lng: 0,
      accuracyM,
      takenAt: this.now - ageMs,
    };
    this.send({ type: 'fix', fix });
    return fix;
  }

  /** A fix now, and then one each second. */
  drive(seconds: number, metresPerSecond = 0) {
    for (let second = 0; second < seconds; second++) {
      this.fix();
      this.wait(1000).metres += metresPerSecond;
    }
    return this;
  }
}

const inTransit = () => new Cab().trip('a', 'in_transit');

test('a parked truck reports at once and then each minute', () => {
  expect(inTransit().drive(190).seconds).toEqual([0, 60, 120, 180]);
});

test('a moving truck reports every 200 m, and the minute counts from its last position', () => {
  expect(inTransit().drive(21, 21).drive(70).seconds).toEqual([0, 10, 20, 80]);
});

test('the background stops the watcher, and the return takes a position at once', () => {
  const cab = inTransit().drive(10).set({ foreground: false });
  expect(cab.watching).toBe(false);
  cab.drive(20, 25).set({ foreground: true });
  cab.fix({ ageMs: 1000 });
  expect(cab.seconds).toEqual([0]);
  expect(cab.drive(5).seconds).toEqual([0, 30]);
});

test('loading and transit each start with a position, and delivery ends them', () => {
  const cab = new Cab().trip('a', 'assigned').drive(5);
  cab.trip('a', 'loading').drive(10).trip('a', 'in_transit').drive(10);
  expect(cab.trip('a', 'delivered').drive(120).seconds).toEqual([5, 15]);
  expect(cab.watching).toBe(false);
});

test('one fix serves two consignments, and the end of one leaves the watcher alone', () => {
  const cab = inTransit().trip('b', 'loading').drive(10);
  const { starts } = cab;
  cab.trip('a', 'cancelled').drive(60);
  expect(cab.records.map(({ tripIds }) => tripIds)).toEqual([['a', 'b'], ['b']]);
  expect(cab.starts).toBe(starts);
});

test('a silent watcher is started again, and its last fix is not passed off as new', () => {
  const cab = inTransit().drive(5).wait(120_000);
  expect(cab.seconds).toEqual([0]);
  expect(cab.starts).toBe(5);
  expect(cab.drive(1).seconds).toEqual([0, 125]);
});

test.each([86_400_000, -86_400_000])('sampling goes on after the clock jumps %i ms', (jump) => {
  const cab = inTransit().drive(10);
  cab.clockError = jump;
  expect(cab.drive(130).records).toHaveLength(4);
});

const step = <Kind extends string, Value>(
  weight: number,
  kind: Kind,
  value: fc.Arbitrary<Value>,
) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), value }),
});
const mostly = <Value>(usual: Value, ...others: Value[]) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(usual) }, fc.constantFrom(...others));

const anyStep = fc.oneof(
  step(8, 'wait', fc.constantFrom(1, 1000, 7000, 20_000, 29_999, 30_000, 45_000, 60_000, 300_000)),
  // In steps of 30 m, so that no distance is within rounding of 200 m.
  step(4, 'move', fc.constantFrom(30, 90, 180, 210, 900, -90)),
  step(
    10,
    'fix',
    fc.record({
      ageMs: mostly(0, 500, 12_000, 30_000, 30_001, 600_000, -5000),
      accuracyM: mostly(8, 100, 101, 3000, -1),
    }),
  ),
  step(1, 'foreground', mostly(true, false)),
  step(1, 'permitted', mostly(true, false)),
  step(1, 'status', fc.tuple(fc.constantFrom('a', 'b'), fc.constantFrom(...statusSchema.options))),
);
const anyJump = step(1, 'jump', fc.constantFrom(86_400_000, -86_400_000, 3_600_000, -3_600_000));

/** Plays the steps, and judges each instant from what really happened rather than from the state. */
function play(steps: { kind: string; value: any }[], { checkMissing }: { checkMissing: boolean }) {
  const cab = inTransit();
  const activeTrips = () => {
    const { foreground, permitted, trips } = cab.conditions;
    const active = trips.filter(({ status }) => ['loading', 'in_transit'].includes(status));
    return foreground && permitted ? active : [];
  };
  const truths = new Map<Fix, { takenAt: number; metres: number }>();
  let startedAt = 0;
  let newest: Fix | undefined;
  let last: Cab['records'][number] | undefined;
  const moved = (fix: Fix) => Math.abs(truths.get(fix)!.metres - truths.get(last!.fix)!.metres);

  for (const { kind, value } of steps) {
    const tripsBefore = activeTrips().map((trip) => trip.id + trip.status);
    const recordsBefore = cab.records.length;
    const stepStart = cab.elapsed;

    if (kind === 'wait') cab.wait(value);
    else if (kind === 'move') cab.metres += value;
    else if (kind === 'jump') cab.clockError += value;
    else if (kind === 'status') cab.trip(value[0], value[1]);
    else if (kind !== 'fix') cab.set({ [kind]: value });
    else {
      const fix = cab.fix(value);
      const takenAt = cab.elapsed - value.ageMs;
      const isGood =
        [0, 500, 12_000, 30_000].includes(value.ageMs) && [8, 100].includes(value.accuracyM);
      if (isGood && takenAt >= startedAt) {
        truths.set(fix, { takenAt, metres: cab.metres });
        if (!newest || takenAt > truths.get(newest)!.takenAt) newest = fix;
      }
    }

    const trips = activeTrips();
    if (trips.some((trip) => !tripsBefore.includes(trip.id + trip.status))) {
      [startedAt, newest, last] = [cab.elapsed, undefined, undefined];
      truths.clear();
    }
    expect(cab.watching).toBe(trips.length > 0);

    for (const record of cab.records.slice(recordsBefore)) {
      expect(trips).not.toEqual([]);
      expect(record.tripIds).toEqual(trips.map(({ id }) => id));
      expect(truths.has(record.fix), 'a good fix, taken inside the allowed time').toBe(true);
      expect(record.at - truths.get(record.fix)!.takenAt).toBeLessThanOrEqual(30_000);
      expect(record.fix).not.toBe(last?.fix);
      if (last && checkMissing) {
        expect(record.at - last.at >= 60_000 || moved(record.fix) >= 200, 'it was due').toBe(true);
      }
      last = record;
    }

    if (checkMissing && trips.length > 0 && newest && newest !== last?.fix) {
      expect(last, 'the first good fix is recorded').toBeDefined();
      expect(moved(newest)).toBeLessThan(200);
      const dueAt = Math.max(last!.at + 60_000, stepStart);
      const wasOwed = dueAt <= cab.elapsed && dueAt - truths.get(newest)!.takenAt <= 30_000;
      expect(wasOwed, 'a fresh fix was at hand when the minute was up').toBe(false);
    }
  }
  return cab.records.length;
}

test('no position is recorded outside the allowed time, and none is missing inside it', () => {
  let records = 0;
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 120, size: 'max' }), (steps) => {
      records += play(steps, { checkMissing: true });
    }),
    { seed: 4, numRuns: 600 },
  );
  expect(records).toBeGreaterThan(2000);
});

test('a clock that jumps lets no position in from outside the allowed time', () => {
  const stepOrJump = fc.oneof({ weight: 15, arbitrary: anyStep }, anyJump);
  fc.assert(
    fc.property(fc.array(stepOrJump, { maxLength: 120, size: 'max' }), (steps) => {
      play(steps, { checkMissing: false });
    }),
    { seed: 9, numRuns: 300 },
  );
});
