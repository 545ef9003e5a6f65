import { createSlice } from '@reduxjs/toolkit';
import type { PendingWork } from '@/services/sync/snapshot';
import { dataChanged, reachChanged } from './events';
import { createUserThunk } from './thunk';

/** Sends and fetches at once. How it went is in the selectors, not in the result. */
export const sendNow = createUserThunk('sync/sendNow', (_, { services }) =>
  services.sync.syncNow(),
);

export const retryWork = createUserThunk('sync/retry', (id: string, { services }) =>
  services.sync.retry(id),
);

interface SyncState {
  pending: PendingWork[];
  /** The last request did not reach the server, whatever the phone says of its network. */
  isOffline: boolean;
  /** Until then, an empty list does not mean that there is no work. */
  hasPulled: boolean;
}

const initialState: SyncState = { pending: [], isOffline: false, hasPulled: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(reachChanged, (state, { payload: reached }) => {
        state.isOffline = !reached;
      })
      .addCase(dataChanged, (state, { payload: { pending, account } }) => {
        if (pending) state.pending = pending;
        if (account) state.hasPulled = account.hasPulled;
      }),
  selectors: {
    selectPendingWork: ({ pending }) => pending,
    selectPendingCount: ({ pending }) => pending.length,
    selectPendingOf: ({ pending }, id: string) => pending.find((work) => work.id === id),
    selectIsOffline: ({ isOffline }) => isOffline,
    selectHasPulled: ({ hasPulled }) => hasPulled,
  },
});

export const {
  selectPendingWork,
  selectPendingCount,
  selectPendingOf,
  selectIsOffline,
  selectHasPulled,
} = syncSlice.selectors;
