import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';
import { isFresh, type Fix } from '@arriero/core/location/fix';
import type { Trip } from '@arriero/core/location/sampler';
import { NAVIGATOR_APPS, type NavigatorApp } from '@arriero/core/navigation/directions';
import { toInstant } from '@arriero/core/time';
import type { LocationAccess } from '@/services/device/device';
import { createAppThunk, createUserThunk } from './thunk';

const NOTICE_KEY = 'locationNoticeRead';
const NAVIGATOR_KEY = 'navigatorApp';

export const loadLocationSettings = createUserThunk(
  'location/loadSettings',
  async (_, { services: { cache }, device }) => ({
    hasReadNotice: await cache.get(NOTICE_KEY, z.boolean()),
    navigatorApp: await cache.get(NAVIGATOR_KEY, z.enum(NAVIGATOR_APPS[device.system])),
  }),
);

export const markNoticeRead = createUserThunk('location/markNoticeRead', (_, { services }) =>
  services.cache.set(NOTICE_KEY, true),
);

export const chooseNavigator = createUserThunk(
  'location/chooseNavigator',
  (app: NavigatorApp, { services }) => services.cache.set(NAVIGATOR_KEY, app),
);

export const checkAccess = createAppThunk('location/checkAccess', (_, { device }) =>
  device.location.access(),
);

export const requestAccess = createAppThunk('location/requestAccess', (_, { device }) =>
  device.location.requestAccess(),
);

export const recordPosition = createUserThunk(
  'location/record',
  ({ fix: { takenAt, ...place }, trips }: { fix: Fix; trips: Trip[] }, { services, runtime }) =>
    services.work.queuePositions(
      trips.map((trip) => ({
        ...place,
        id: runtime.newId(),
        consignmentId: trip.id,
        recordedAt: toInstant(new Date(takenAt)),
      })),
    ),
);

interface LocationState {
  notice: 'unknown' | 'unread' | 'read';
  /** Null until the phone has answered. */
  access: LocationAccess | null;
  fix: Fix | null;
  /** Null is the phone's own maps. */
  navigatorApp: NavigatorApp | null;
}

const initialState: LocationState = {
  notice: 'unknown',
  access: null,
  fix: null,
  navigatorApp: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixChanged(state, { payload }: { payload: Fix | null }) {
      state.fix = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(loadLocationSettings.fulfilled, (state, { payload }) => {
        state.notice = payload.hasReadNotice ? 'read' : 'unread';
        state.navigatorApp = payload.navigatorApp;
      })
      .addCase(loadLocationSettings.rejected, (state) => {
        state.notice = 'unread';
      })
      .addCase(chooseNavigator.fulfilled, (state, { meta }) => {
        state.navigatorApp = meta.arg;
      })
      // Also when the write fails, so that full storage does not keep the driver at the notice.
      .addMatcher(markNoticeRead.settled, (state) => {
        state.notice = 'read';
      })
      .addMatcher(isAnyOf(checkAccess.fulfilled, requestAccess.fulfilled), (state, { payload }) => {
        state.access = payload;
      }),
  selectors: {
    selectLocationNotice: ({ notice }) => notice,
    selectAccess: ({ access }) => access,
    selectHasFix: ({ fix }) => fix !== null,
    /** What a signature takes, since it never waits for the receiver. */
    selectRecentFix: ({ fix }, now: number) => (fix && isFresh(fix, now) ? fix : null),
    selectNavigatorApp: ({ navigatorApp }) => navigatorApp,
  },
});

export const { fixChanged } = locationSlice.actions;
export const {
  selectLocationNotice,
  selectAccess,
  selectHasFix,
  selectRecentFix,
  selectNavigatorApp,
} = locationSlice.selectors;
