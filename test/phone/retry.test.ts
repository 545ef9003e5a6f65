import { describe, expect, test } from 'vitest';
import { retryWork } from '@/store/syncSlice';
import { answer, htmlPage, jsonReply, timeout, type Fault } from '../fake-api/faults';
import { LOAD, moveTo, perform } from './driving';
import { driverWithJob } from './haulier';
import { isPush } from './requests';

const HOUR_MS = 3_600_000;

/** A phone with one item whose first push has met `fault`. */
async function createFailedPush(fault: Fault) {
  const scenario = await driverWithJob();
  scenario.api.fail(fault, isPush);
  await perform(scenario.phone, scenario.id, [moveTo('loading')]);
  return scenario;
}

test('the retry delay starts at 5 s, doubles, and is capped at 10 minutes', async () => {
  const { api, phone, id } = await driverWithJob();
  const attemptSeconds: number[] = [];
  api.fail((deliver) => {
    attemptSeconds.push(phone.clock.elapsedMs / 1000);
    return timeout(deliver);
  }, isPush);

  await perform(phone, id, [moveTo('loading')]);
  await phone.wait(HOUR_MS);

  const delays = attemptSeconds.slice(1).map((seconds, index) => seconds - attemptSeconds[index]);
  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600, 600, 600]);
});

describe.each([
  { name: 'a timeout', fault: timeout, code: 'offline' },
  { name: 'a 500', fault: answer('internal'), code: 'internal' },
  { name: 'a 503', fault: answer('unavailable'), code: 'unavailable' },
  { name: "a proxy's 502", fault: htmlPage(502), code: 'unavailable' },
  { name: 'a 408', fault: htmlPage(408), code: 'offline' },
  { name: 'a 429', fault: answer('throttled'), code: 'throttled' },
  { name: 'a 401 despite renewal', fault: answer('unauthenticated'), code: 'unauthenticated' },
  {
    name: 'a reply without its id',
    fault: async () => jsonReply({ results: [] }),
    code: 'offline',
  },
])('after $name', ({ fault, code }) => {
  test('the item stays queued with its attempts and last error', async () => {
    const { phone } = await createFailedPush(fault);
    await phone.wait(5_000);
    expect(phone.pending).toMatchObject([{ attempts: 2, lastError: { code }, refusal: null }]);
  });

  test('the retry timer sends the item', async () => {
    const { api, phone, panel, id } = await createFailedPush(fault);
    api.recover();
    await phone.wait(5_000);
    expect((await panel.read(id)).status).toBe('loading');
    expect(phone.pending).toEqual([]);
  });
});

test.each([
  { trigger: 'a reconnect or a return to the foreground', method: 'prompt' },
  { trigger: 'a launch', method: 'launch' },
  { trigger: 'Send now', method: 'sync' },
] as const)('$trigger sends without waiting for the retry timer', async ({ method }) => {
  const { api, phone } = await createFailedPush(timeout);
  await phone.wait(HOUR_MS);
  api.recover();
  await phone[method]();
  expect(phone.pending).toEqual([]);
});

describe('after a 4xx from the server', () => {
  test('the item is flagged with the reason', async () => {
    const { phone } = await createFailedPush(answer('forbidden'));
    expect(phone.pending).toMatchObject([{ refusal: { code: 'forbidden' } }]);
  });

  test('neither time, a launch nor Send now sends it again', async () => {
    const { phone } = await createFailedPush(answer('forbidden'));
    await phone.wait(HOUR_MS);
    await phone.launch();
    await phone.sync();
    expect(phone.requests.filter(isPush)).toHaveLength(1);
  });

  test('Retry sends it, and the later steps that depend on it', async () => {
    const { api, phone, panel, id } = await createFailedPush(answer('forbidden'));
    api.recover();
    await perform(phone, id, LOAD.slice(1));

    await phone.run(retryWork(id));

    expect((await panel.read(id)).status).toBe('in_transit');
    expect(phone.pending).toEqual([]);
  });
});
