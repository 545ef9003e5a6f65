import { createSelector } from '@reduxjs/toolkit';
import { officeSlice } from './officeSlice';
import type { RootState } from './store';
import { selectPendingWork } from './syncSlice';

/** Finds a consignment in the cached search results, so that its detail opens without a request. */
export const selectListedConsignment = (state: RootState, id: string) =>
  officeSlice.util
    .selectCachedArgsForQuery(state, 'searchConsignments')
    .map((filter) => officeSlice.endpoints.searchConsignments.select(filter)(state))
    .flatMap((result) => result.data?.pages ?? [])
    .flatMap((page) => page.consignments)
    .find((consignment) => consignment.id === id);

export const selectUnsentNoteWrites = createSelector([selectPendingWork], (pending) =>
  pending.flatMap(({ items }) => items).filter((item) => item.entity === 'note'),
);
