import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import { consignmentSchema, type Consignment } from '@arriero/core/consignment/consignment';
import {
  driversReplySchema,
  searchReplySchema,
  type ConsignmentFilter,
  type SearchReply,
} from '@arriero/core/consignment/search';
import { latestPositionsSchema } from '@arriero/core/location/position';
import { threadSchema } from '@arriero/core/notes/note';
import type { ApiRequest } from '@/services/api/apiClient';
import { failureOf, type Failure } from '@/services/failure';
import { fetchWithCache } from '@/services/office/fetchWithCache';
import type { ThunkExtra } from './thunk';

/** `fetchedAt` is the phone's clock at the server's `now`. A cached response keeps its own. */
const fleetSchema = latestPositionsSchema.extend({
  fetchedAt: z.number().default(() => Date.now()),
});

interface OfficeRequest extends Pick<ApiRequest, 'path' | 'query'> {
  schema: z.ZodType;
}

/** Each endpoint's last unfiltered response is cached in SQLite, for an offline launch. */
const baseQuery: BaseQueryFn<OfficeRequest, unknown, Failure> = async (
  { path, query = {}, schema },
  { extra, endpoint },
) => {
  const hasParameters = Object.values(query).some((value) => value !== undefined);
  try {
    const { services } = (extra as ThunkExtra).sessions;
    const data = hasParameters
      ? await services.api.request({ method: 'GET', path, query }, schema)
      : await fetchWithCache(services, `office/${endpoint}`, path, schema);
    return { data };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** The server state behind the office and supervisor screens. */
export const officeSlice = createApi({
  reducerPath: 'office',
  baseQuery,
  tagTypes: ['list', 'consignment', 'drivers'],
  endpoints: (build) => ({
    searchConsignments: build.infiniteQuery<SearchReply, ConsignmentFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextPage }) => nextPage,
      },
      query: ({ queryArg: filter, pageParam }) => ({
        path: '/consignments/search',
        query: { ...filter, page: pageParam ?? undefined },
        schema: searchReplySchema,
      }),
      providesTags: ['list'],
    }),
    getFleet: build.query<z.infer<typeof fleetSchema>, undefined>({
      query: () => ({ path: '/positions/latest', schema: fleetSchema }),
      providesTags: ['list'],
    }),
    getDrivers: build.query<z.infer<typeof driversReplySchema>, undefined>({
      query: () => ({ path: '/drivers', schema: driversReplySchema }),
      providesTags: ['drivers'],
    }),
    getConsignment: build.query<Consignment, string>({
      query: (id) => ({ path: `/consignments/${id}`, schema: consignmentSchema }),
      providesTags: (_data, _error, id) => [{ type: 'consignment', id }],
    }),
    getThread: build.query<z.infer<typeof threadSchema>, string>({
      query: (id) => ({ path: `/consignments/${id}/notes`, schema: threadSchema }),
      providesTags: (_data, _error, id) => [{ type: 'consignment', id }],
    }),
  }),
});

export const {
  useSearchConsignmentsInfiniteQuery,
  useGetFleetQuery,
  useGetDriversQuery,
  useGetConsignmentQuery,
  useGetThreadQuery,
} = officeSlice;
