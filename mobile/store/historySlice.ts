import { createSelector, createSlice, isFulfilled, isRejected } from '@reduxjs/toolkit';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { hasEnded } from '@arriero/core/consignment/status';
import type { Failure } from '@/services/failure';
import {
  readPhoneHistory,
  readServerHistory,
  type HistoryPage,
  type HistoryPlace,
} from '@/services/sync/history';
import type { RootState } from './rootReducer';
import { createUserThunk } from './thunk';

interface HistoryState {
  text: string;
  ids: string[];
  next: HistoryPlace | null;
  /** The request whose answer is awaited. Any other's is out of date. */
  awaited: string | null;
  failure: Failure | null;
}

const initialState: HistoryState = { text: '', ids: [], next: null, awaited: null, failure: null };

/** Starts from the top, with at least as many rows as were on show, so the list does not jump. */
export const searchHistory = createUserThunk(
  'history/search',
  (text: string, { services, getState }): Promise<HistoryPage> =>
    readPhoneHistory(services, { text, offset: 0, atLeast: getState().history.ids.length }),
);

export const loadMoreHistory = createUserThunk(
  'history/loadMore',
  async (_, { services, getState }): Promise<HistoryPage> => {
    const { text, ids, next } = getState().history;
    if (!next) return { views: [], next };
    return next.from === 'phone'
      ? readPhoneHistory(services, { text, offset: next.offset })
      : readServerHistory(services, { text, page: next.page, knownIds: ids });
  },
);

export const historyPageRead = isFulfilled(searchHistory, loadMoreHistory);

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(searchHistory.pending, (state, { meta }) => {
        Object.assign(state, { text: meta.arg, awaited: meta.requestId, failure: null });
      })
      .addCase(loadMoreHistory.pending, (state, { meta }) => {
        state.awaited ??= meta.requestId;
        state.failure = null;
      })
      .addMatcher(historyPageRead, (state, { type, meta, payload }) => {
        if (meta.requestId !== state.awaited) return;
        const kept = type === searchHistory.fulfilled.type ? [] : state.ids;
        state.ids = [...new Set([...kept, ...payload.views.map(({ shown }) => shown.id)])];
        state.next = payload.next;
        state.awaited = null;
      })
      .addMatcher(isRejected(searchHistory, loadMoreHistory), (state, { meta, error }) => {
        if (meta.requestId !== state.awaited) return;
        state.failure = meta.aborted ? null : error;
        state.awaited = null;
      }),
});

const latestFirst = (a: Consignment, b: Consignment) => b.plannedDate.localeCompare(a.plannedDate);

export const selectHistory = createSelector(
  [(state: RootState) => state.history.ids, (state: RootState) => state.consignments],
  (ids, views) =>
    ids
      .flatMap((id) => views[id]?.shown ?? [])
      .filter(({ status }) => hasEnded(status))
      .sort(latestFirst),
);

export const selectHistoryStatus = createSelector(
  [(state: RootState) => state.history],
  ({ awaited, next, failure }) => ({ loading: awaited !== null, hasMore: next !== null, failure }),
);
