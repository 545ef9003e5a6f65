import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { SignerRole } from '@arriero/core/consignment/signature';
import type { Step, StepOf } from '@arriero/core/sync/items';
import { arrivalStep, statusStep } from '@arriero/core/sync/steps';
import { clearNotice, isOpen, type ConsignmentView } from '@/services/database/consignments';
import { listEarlierSigners } from '@/services/database/signers';
import { stampOf } from '@/services/runtime';
import { dataChanged } from './events';
import { historyPageRead } from './historySlice';
import { createUserThunk } from './thunk';

/** Build each step from the consignment that the driver or the signer was shown. */
export const recordSteps = createUserThunk('consignments/record', (steps: Step[], { services }) =>
  services.work.recordSteps(steps),
);

export const advanceTo = createUserThunk(
  'consignments/advance',
  (
    {
      consignment,
      status,
    }: { consignment: Consignment } & Pick<StepOf<'status'>['payload'], 'status'>,
    { services, runtime },
  ) => services.work.recordSteps([statusStep(consignment, status, stampOf(runtime))]),
);

export const arrive = createUserThunk(
  'consignments/arrive',
  (consignment: Consignment, { services, runtime }) =>
    services.work.recordSteps([arrivalStep(consignment, stampOf(runtime))]),
);

export const markSeen = createUserThunk('consignments/markSeen', (id: string, { services }) =>
  services.database.write((tx) => clearNotice(tx, id)),
);

export const findEarlierSigners = createUserThunk(
  'consignments/findEarlierSigners',
  ({ consignment, role }: { consignment: Consignment; role: SignerRole }, { services }) =>
    services.database.read((sql) => listEarlierSigners(sql, consignment, role)),
);

/** Open work, unseen notices, and as much of the history as has been looked at. */
type ConsignmentsState = Record<string, ConsignmentView>;
const initialState: ConsignmentsState = {};

const selectViews = createSelector([(state: ConsignmentsState) => state], (state) =>
  Object.values(state),
);

export const consignmentsSlice = createSlice({
  name: 'consignments',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(dataChanged, (state, { payload }) => {
        for (const view of payload.consignments) {
          const { id } = view.shown;
          if (isOpen(view) || view.notice || id in state) state[id] = view;
        }
      })
      .addMatcher(historyPageRead, (state, { payload }) => {
        for (const view of payload.views) state[view.shown.id] ??= view;
      }),
  selectors: {
    selectOpenConsignments: createSelector([selectViews], (views) =>
      views.filter(isOpen).map(({ shown }) => shown),
    ),
    selectNotices: createSelector([selectViews], (views) =>
      views.flatMap(({ shown, notice }) => (notice ? [{ consignment: shown, notice }] : [])),
    ),
    selectConsignment: (state, id: string) => state[id]?.shown,
    selectNotice: (state, id: string) => state[id]?.notice ?? null,
    selectIsWithdrawn: (state, id: string) => state[id]?.hold === 'withdrawn',
  },
});

export const {
  selectOpenConsignments,
  selectNotices,
  selectConsignment,
  selectNotice,
  selectIsWithdrawn,
} = consignmentsSlice.selectors;
