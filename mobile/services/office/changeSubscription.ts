import { searchReplySchema } from '@arriero/core/consignment/search';
import { LIMITS } from '@arriero/core/limits';
import { pullReplySchema } from '@arriero/core/sync/pull';
import type { SyncContext } from '@/services/sync/context';
import { Courier } from '@/services/sync/courier';

/** Throttles refetching in a company whose consignments change constantly. */
const THROTTLE_MS = 1000;
const MAX_BACKOFF_MS = 40_000;

/**
 * Long-polls the change feed while the app is in the foreground. `onChange` receives the ids of the
 * changed consignments, or 'all' when changes may have been missed. Returns the unsubscribe function.
 */
export function subscribeToChanges(
  { api, runtime }: Pick<SyncContext, 'api' | 'runtime'>,
  onChange: (consignmentIds: string[] | 'all') => void,
): () => void {
  let cursor: string | null = null;
  let abortController = new AbortController();

  async function fetchCurrentCursor(signal: AbortSignal): Promise<string> {
    const reply = await api.request(
      { method: 'GET', path: '/consignments/search', query: { limit: 1 }, signal },
      searchReplySchema,
    );
    onChange('all');
    return reply.cursor;
  }

  /** Resolves to the next cursor, or null when refetching is cheaper than paging the backlog. */
  async function pollChanges(since: string, signal: AbortSignal): Promise<string | null> {
    const wait = LIMITS.heldPullSeconds;
    const page = await api.request(
      { method: 'GET', path: '/consignments', query: { since, wait }, holdSeconds: wait, signal },
      pullReplySchema,
    );
    if (page.reset || page.hasMore) return null;
    if (page.consignments.length > 0) {
      onChange(page.consignments.map(({ id }) => id));
      await new Promise<void>((resolve) => runtime.after(THROTTLE_MS, resolve));
    }
    return page.cursor;
  }

  const poller = new Courier(runtime, {
    longestDelayMs: MAX_BACKOFF_MS,
    list: async () => (runtime.isForeground() ? ['changes'] : []),
    async run() {
      abortController = new AbortController();
      const { signal } = abortController;
      try {
        cursor = await (cursor ? pollChanges(cursor, signal) : fetchCurrentCursor(signal));
      } catch (error) {
        // The same outage may have failed a query, so the next success invalidates everything.
        cursor = null;
        throw error;
      }
    },
  });

  // A connection that stayed open in the background or across a network change may be half-open.
  const removeListener = runtime.onChanceToSync(() => {
    abortController.abort();
    void poller.hurry();
  });
  void poller.wake();

  return () => {
    removeListener();
    abortController.abort();
    void poller.stop();
  };
}
