import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store';
import { selectCheckpoints } from './account';

/** Returns the checkpoints of a facility that a round visits, in patrol order. */
export const selectActiveCheckpoints = createSelector([selectCheckpoints], (checkpoints) =>
  checkpoints.filter((checkpoint) => checkpoint.active),
);

/** Tells whether the facility's checkpoints have been downloaded at least once. */
export function selectHasLoadedCheckpoints(state: RootState, facilityId: string): boolean {
  return facilityId in state.checkpoints.byFacilityId;
}
