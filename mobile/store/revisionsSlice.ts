import { createSlice } from '@reduxjs/toolkit';
import type { Topic } from '@/services/database/database';
import { dataChanged } from './events';

const initialState: Partial<Record<Topic, number>> = {};

/** Counts the commits to each topic, so that what was read on demand knows when to read again. */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(dataChanged, (state, { payload }) => {
      for (const topic of payload.topics) state[topic] = (state[topic] ?? 0) + 1;
    }),
  selectors: { selectRevision: (state, topic: Topic) => state[topic] ?? 0 },
});

export const { selectRevision } = revisionsSlice.selectors;
