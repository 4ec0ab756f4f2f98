import { RECENT_PERIOD_MS, RECORD_KINDS } from '../../domain/records';
import { selectMembershipAt } from '../selectors/account';
import { selectHasLoadedCheckpoints } from '../selectors/checkpoints';
import { setPulledAt } from '../slices/syncTimes';
import type { AppThunk, RootState } from '../store';
import { refreshAccount, refreshCheckpoints } from './account';
import { redeemSavedReceipts } from './purchases';

/**
 * Lists the selected facility first, then the others that the user guards, so that switching needs
 * no signal. A supervisor can have hundreds, whose records download when selected.
 */
function listSyncedFacilityIds(state: RootState): string[] {
  const { selectedFacilityId, memberships } = state.account;
  const guardedIds = memberships.flatMap(({ role, facilityIds }) =>
    role === 'guard' ? facilityIds : [],
  );
  const facilityIds = new Set(
    selectedFacilityId ? [selectedFacilityId, ...guardedIds] : guardedIds,
  );
  return [...facilityIds].filter((facilityId) => selectMembershipAt(state, facilityId)?.active);
}

function listFacilityIdsWithoutCheckpoints(state: RootState): string[] {
  return state.account.facilities
    .map(({ id }) => id)
    .filter(
      (id) => !selectHasLoadedCheckpoints(state, id) && selectMembershipAt(state, id)?.active,
    );
}

/** Downloads the facility's changes, and its recent period on a new phone. Rejects when offline. */
export function pullRecords(facilityId: string): AppThunk {
  return async (dispatch, _getState, { device, downloader }) => {
    const timeMs = device.clock.getTimeMs();
    await downloader.pullFeed(facilityId);
    const recentRange = { fromMs: timeMs - RECENT_PERIOD_MS, toMs: Infinity };
    await Promise.all(
      RECORD_KINDS.map((kind) => downloader.downloadRange({ facilityId, kind }, recentRange)),
    );
    dispatch(setPulledAt({ facilityId, timeMs }));
  };
}

/** Downloads the account, and the checkpoints and records of its facilities. Rejects when offline. */
export function pullAccountAndRecords(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshAccount());
    await dispatch(redeemSavedReceipts());
    for (const facilityId of listSyncedFacilityIds(getState())) {
      await Promise.all([
        dispatch(refreshCheckpoints(facilityId)),
        dispatch(pullRecords(facilityId)),
      ]);
    }
    // Once each, so that scanning needs no signal even at a facility that was never selected.
    for (const facilityId of listFacilityIdsWithoutCheckpoints(getState())) {
      await dispatch(refreshCheckpoints(facilityId));
    }
  };
}

/** Sends the outbox and downloads everything, as for pull to refresh. Rejects when offline. */
export function syncNow(): AppThunk {
  return async (dispatch, _getState, { uploader }) => {
    void uploader.uploadAllItems();
    await dispatch(pullAccountAndRecords());
  };
}
