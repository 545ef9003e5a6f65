import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { ApiRequest } from '@/services/api/apiClient';
import { subscribeToChanges } from './changeSubscription';

interface PendingRequest extends ApiRequest {
  resolve(response: object): void;
  reject(error: unknown): void;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A subscription that has fetched the cursor `c1` and is waiting on its first long poll. */
async function createSubscription() {
  const requests: PendingRequest[] = [];
  const api = {
    request: (request: ApiRequest) =>
      new Promise((resolve, reject) => {
        requests.push({ ...request, resolve, reject });
        request.signal?.addEventListener('abort', reject);
      }),
  };
  const runtime = {
    isForeground: vi.fn(() => true),
    onChanceToSync: vi.fn((_listener: () => void) => () => {}),
    after(delayMs: number, callback: () => void) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
  async function sendResponse(response: object) {
    await vi.advanceTimersByTimeAsync(0);
    requests.at(-1)!.resolve({ consignments: [], ...response });
    await vi.advanceTimersByTimeAsync(0);
  }

  const onChange = vi.fn();
  const unsubscribe = subscribeToChanges({ api, runtime } as any, onChange);
  await sendResponse({ cursor: 'c1' });
  onChange.mockClear();
  return { requests, runtime, onChange, sendResponse, unsubscribe };
}

test('a change is reported at once, and the next poll starts a second later', async () => {
  const { requests, onChange, sendResponse } = await createSubscription();

  await sendResponse({ cursor: 'c2', consignments: [{ id: 'a' }] });

  expect(onChange).toHaveBeenCalledExactlyOnceWith(['a']);
  expect(requests.at(-1)!.query).toMatchObject({ since: 'c1' });
  await vi.advanceTimersByTimeAsync(1000);
  expect(requests.at(-1)!.query).toMatchObject({ since: 'c2' });
});

test.each(['hasMore', 'reset'])('a page with `%s` invalidates everything', async (flag) => {
  const { onChange, sendResponse } = await createSubscription();

  await sendResponse({ cursor: 'c2', [flag]: true });
  await sendResponse({ cursor: 'c9' });

  expect(onChange).toHaveBeenCalledExactlyOnceWith('all');
});

test('a failed poll is retried after 5 s and invalidates everything', async () => {
  const { requests, onChange, sendResponse } = await createSubscription();

  requests.at(-1)!.reject(new Error('Network error'));
  await vi.advanceTimersByTimeAsync(5000);
  await sendResponse({ cursor: 'c9' });

  expect(onChange).toHaveBeenCalledExactlyOnceWith('all');
});

test('a reconnect aborts the open poll and starts a new request at once', async () => {
  const { requests, runtime } = await createSubscription();
  const openPoll = requests.at(-1)!;
  const [notifyReconnect] = runtime.onChanceToSync.mock.lastCall!;

  notifyReconnect();
  await vi.advanceTimersByTimeAsync(0);

  expect(openPoll.signal!.aborted).toBe(true);
  expect(requests.at(-1)).not.toBe(openPoll);
});

test('no poll starts in the background', async () => {
  const { requests, runtime, sendResponse } = await createSubscription();
  const requestCount = requests.length;
  runtime.isForeground.mockReturnValue(false);

  await sendResponse({ cursor: 'c1' });
  await vi.runAllTimersAsync();

  expect(requests).toHaveLength(requestCount);
});

test('unsubscribing aborts the open poll and schedules no retry', async () => {
  const { requests, unsubscribe } = await createSubscription();

  unsubscribe();
  await vi.runAllTimersAsync();

  expect(requests.at(-1)!.signal!.aborted).toBe(true);
});
