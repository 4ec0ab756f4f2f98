import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { OutboxItem, SyncState } from '../../domain/outbox';
import type { RootState } from '../store';

export function selectOutboxItems(state: RootState): readonly OutboxItem[] {
  return state.outbox.items;
}

const selectSyncStateById = createSelector(
  [selectOutboxItems],
  (items) => {
    const syncStateById = new Map<string, SyncState>();
    for (const { payload, state } of items) {
      syncStateById.set(payload.id, state === 'rejected' ? 'rejected' : 'pending');
    }
    return syncStateById;
  },
  { memoize: lruMemoize },
);

/** Returns the state of the record's latest revision. */
export function selectSyncState(state: RootState, recordId: string): SyncState {
  return selectSyncStateById(state).get(recordId) ?? 'synced';
}

export function selectUnsyncedCount(state: RootState): number {
  return state.outbox.items.length;
}
