import { useEffect, useState } from 'react';
import type { ConsignmentFilter } from '@arriero/core/consignment/search';
import { useSearchConsignmentsInfiniteQuery } from '@/store/officeSlice';

/** The filter and the loaded pages of the office's list. */
export function useConsignmentSearch() {
  const [filter, setFilter] = useState<ConsignmentFilter>({});
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const query = useSearchConsignmentsInfiniteQuery(filter);
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = currentData?.pages.length ?? 0;

  // RTK Query ignores `fetchNextPage` during a refetch, so the request waits until it is idle.
  const shouldFetch = pageCount < requestedPageCount && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  function changeFilter(newFilter: ConsignmentFilter) {
    setFilter(newFilter);
    setRequestedPageCount(1);
  }

  return {
    query,
    filter,
    changeFilter,
    consignments: currentData?.pages.flatMap((page) => page.consignments),
    requestNextPage: () => setRequestedPageCount(pageCount + 1),
  };
}
