import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SyncTimesState {
  /** By facility id: when the phone last held all of the team's records, in epoch milliseconds. */
  pulledAtMs: Record<string, number>;
}

const initialState: SyncTimesState = { pulledAtMs: {} };

export const syncTimesSlice = createSlice({
  name: 'syncTimes',
  initialState,
  reducers: {
    setPulledAt(state, { payload }: PayloadAction<{ facilityId: string; timeMs: number }>) {
      state.pulledAtMs[payload.facilityId] = payload.timeMs;
    },
  },
});

export const { setPulledAt } = syncTimesSlice.actions;
