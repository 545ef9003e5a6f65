import { beforeAll, expect, test } from 'vitest';
import { describeFailure, simulate, type Outcome } from './simulate';

const SCHEDULES = 200;
const outcomes: Outcome[] = [];

beforeAll(
  () => simulate({ firstSeed: 1, schedules: SCHEDULES }, (outcome) => outcomes.push(outcome)),
  900_000,
);

test(`nothing is lost, doubled or changed in ${SCHEDULES} schedules of faults`, () => {
  expect(outcomes.filter(({ error }) => error).map(describeFailure)).toEqual([]);
  expect(outcomes).toHaveLength(SCHEDULES);
});

test.each([
  'request dropped',
  'reply dropped',
  'request delayed',
  'request repeated at once',
  'request repeated later',
  'late request served',
  '5xx answered',
  '408 or 429 answered',
  'portal answered',
  'token expired',
  'clock skewed',
  'app launched after a kill',
  'database restarted',
  'backup restored',
  'draft step',
  'expense saved',
  'expense deleted',
  'note written',
  'position recorded',
  'ended delivered',
  'flagged work_after_cancellation',
  'flagged edit_overridden',
  'flagged handover_undone',
  'flagged signed_by_former_driver',
  'flagged delivered_twice',
  'flagged recovered_from_phone',
])('the schedules include "%s"', (event) => {
  expect(outcomes.some(({ trace }) => trace.some(([name]) => name === event))).toBe(true);
});

test('a seed replays the same events', async () => {
  const eventsOf = ({ trace }: Outcome) => trace.map(([event]) => event);
  const replays: Outcome[] = [];
  await simulate({ firstSeed: 7, schedules: 5, processes: 1 }, (outcome) => replays.push(outcome));
  const originals = replays.map(({ seed }) => outcomes.find((first) => first.seed === seed)!);
  expect(replays.map(eventsOf)).toEqual(originals.map(eventsOf));
}, 180_000);

test('the invariants fail when the idempotency check is removed', async () => {
  const errors: Outcome['error'][] = [];
  const plan = { firstSeed: 1, schedules: 20, processes: 1, withoutIdempotency: true };
  await simulate(plan, ({ error }) => errors.push(error));
  expect(errors).toContainEqual(expect.stringMatching(/The server holds .* [2-9] times/));
}, 180_000);
