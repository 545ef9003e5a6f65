import { parseArgs } from 'node:util';
import { z } from 'zod';
import { describeFailure, simulate } from './simulate';

const positive = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  schedules: positive.optional(),
  seed: positive.optional(),
  processes: positive.optional(),
});

const { values } = parseArgs({
  options: {
    schedules: { type: 'string' },
    seed: { type: 'string' },
    processes: { type: 'string' },
    'without-idempotency': { type: 'boolean' },
  },
});
const options = optionsSchema.safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}
const { seed, processes, schedules = seed ? 1 : 10_000 } = options.data;

// Ctrl-C ends the workers, and this process stays to drop the scratch database.
process.on('SIGINT', () => {});

const tally = new Map<string, number>();
const startedAt = performance.now();
let [ended, failed] = [0, 0];

const withoutIdempotency = values['without-idempotency'];
await simulate({ firstSeed: seed ?? 1, schedules, processes, withoutIdempotency }, (outcome) => {
  for (const [event, detail] of outcome.trace) {
    if (schedules === 1) console.log(event.padEnd(28), detail);
    tally.set(event, (tally.get(event) ?? 0) + 1);
  }
  if (outcome.error) {
    failed++;
    console.error(describeFailure(outcome));
  }
  if (++ended % 500 === 0) console.log(`${ended} of ${schedules}, ${failed} failed`);
});

if (schedules > 1) {
  for (const [event, times] of [...tally].sort()) console.log(String(times).padStart(9), event);
}
const seconds = Math.round((performance.now() - startedAt) / 1000);
console.log(`${schedules - failed} of ${schedules} schedules passed in ${seconds} s`);
process.exitCode = failed > 0 ? 1 : 0;
