import { searchReplySchema } from '@arriero/core/consignment/search';
import { LIMITS } from '@arriero/core/limits';
import { pullReplySchema, type PullReply } from '@arriero/core/sync/pull';
import { useQuery } from '@tanstack/react-query';
import { invalidatePath, requestJson } from './queries';
import { isAuthError } from './session';

const POLL_INTERVAL_MS = 250;
const RETRY_INTERVAL_MS = 5000;

function getChangedPaths(reply: PullReply): string[] {
  const changesByPath = {
    '/consignments/search': reply.consignments,
    '/admin/clients': reply.clients,
    '/admin/vehicles': reply.vehicles,
    '/admin/expenses': [...reply.expenses, ...reply.deletedExpenseIds],
  };
  return [
    ...Object.entries(changesByPath).flatMap(([path, changes]) =>
      changes.length > 0 ? [path] : [],
    ),
    ...reply.consignments.flatMap(({ id }) => [`/consignments/${id}`, `/admin/consignments/${id}`]),
  ];
}

/** Waits for changes after `since`, invalidates the affected queries, and returns the next cursor. */
async function pollChanges(since: string | undefined, signal: AbortSignal): Promise<string> {
  if (since) {
    const query = { since, wait: LIMITS.heldPullSeconds };
    const reply = await requestJson('/consignments', pullReplySchema, { query, signal });
    if (!reply.hasMore && !reply.reset) {
      await Promise.all(getChangedPaths(reply).map((path) => invalidatePath(path)));
      return reply.cursor;
    }
  }
  // At the start, or after more changes than a page holds, refetching everything is faster.
  const options = { query: { limit: 1 }, signal };
  const { cursor } = await requestJson('/consignments/search', searchReplySchema, options);
  await invalidatePath();
  return cursor;
}

/** Long-polls the change feed while the tab is visible. */
export function useLiveUpdates(): { isInterrupted: boolean } {
  const { error } = useQuery({
    queryKey: ['cursor'],
    queryFn: ({ client, queryKey, signal }) =>
      pollChanges(client.getQueryData<string>(queryKey), signal),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });
  return { isInterrupted: error !== null && !isAuthError(error) };
}
