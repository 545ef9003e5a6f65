import { combineSlices } from '@reduxjs/toolkit';
import { consignmentsSlice } from './consignmentsSlice';
import { userLeft } from './events';
import { historySlice } from './historySlice';
import { locationSlice } from './locationSlice';
import { officeSlice } from './officeSlice';
import { revisionsSlice } from './revisionsSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const slices = combineSlices(
  sessionSlice,
  consignmentsSlice,
  historySlice,
  syncSlice,
  revisionsSlice,
  officeSlice,
  locationSlice,
);

export type RootState = ReturnType<typeof slices>;

/** On a shared phone, nothing of one user is left in memory for the next. */
export const rootReducer = (state: RootState | undefined, action: Parameters<typeof slices>[1]) =>
  slices(state && userLeft.match(action) ? { session: state.session } : state, action);
