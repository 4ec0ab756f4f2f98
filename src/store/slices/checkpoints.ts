import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Checkpoint } from '../../domain/types';

interface CheckpointsState {
  /** In patrol order, retired ones included: old scans still need their names. */
  byFacilityId: Record<string, Checkpoint[]>;
}

const initialState: CheckpointsState = { byFacilityId: {} };

export const checkpointsSlice = createSlice({
  name: 'checkpoints',
  initialState,
  reducers: {
    setCheckpoints(
      state,
      { payload }: PayloadAction<{ facilityId: string; checkpoints: Checkpoint[] }>,
    ) {
      state.byFacilityId[payload.facilityId] = payload.checkpoints;
    },
  },
});

export const { setCheckpoints } = checkpointsSlice.actions;
