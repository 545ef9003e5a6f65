import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { getErrorCode, type Query, type RequestOptions } from './http';
import { sendRequest } from './session';

const MAX_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRIES && getErrorCode(error) === 'unavailable',
    },
    // An offline save fails immediately instead of being queued and sent unnoticed later.
    mutations: { networkMode: 'always' },
  },
});

export async function requestJson<Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  options?: RequestOptions,
) {
  const response = await sendRequest(path, options);
  return schema.parse(await response.json());
}

const toQueryKey = (path: string) => ['api', ...path.split('/').filter(Boolean)];

/** Invalidates the queries for `path` and its subpaths, and refetches the active ones. */
export async function invalidatePath(path = '/'): Promise<void> {
  const queryKey = toQueryKey(path);
  // Invalidation reuses an initial fetch that is in flight, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

export const useApi = <Reply>(path: string, schema: z.ZodType<Reply>, query?: Query) =>
  useQuery({
    queryKey: [...toQueryKey(path), query],
    queryFn: ({ signal }) => requestJson(path, schema, { query, signal }),
  });

/** A paged list. The previous rows stay visible while a new `query` is fetched. */
export const usePagedApi = <Reply extends { nextPage: string | null }>(
  path: string,
  schema: z.ZodType<Reply>,
  query: Query,
) =>
  useInfiniteQuery({
    queryKey: [...toQueryKey(path), query, 'paged'],
    queryFn: ({ signal, pageParam }) =>
      requestJson(path, schema, { query: { ...query, page: pageParam || undefined }, signal }),
    initialPageParam: '',
    getNextPageParam: (reply) => reply.nextPage,
    placeholderData: keepPreviousData,
  });
