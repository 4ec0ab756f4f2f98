import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getPhotoKey } from '../../domain/outbox';
import type { DutyRecord } from '../../domain/types';
import type { RootState } from '../store';
import { selectCheckpoints } from './account';
import { selectOutboxItems } from './outbox';

export function selectCheckpointName(state: RootState, record: DutyRecord): string | undefined {
  return record.kind === 'patrol-scan'
    ? selectCheckpoints(state, record.facilityId).find(({ id }) => id === record.checkpointId)?.name
    : undefined;
}

const selectIdsWithUnsentPhoto = createSelector(
  [selectOutboxItems],
  (items) =>
    new Set(items.filter((item) => item.photoLocalPath !== null).map((item) => item.payload.id)),
  { memoize: lruMemoize },
);

export function selectHasPhoto(state: RootState, record: DutyRecord): boolean {
  return getPhotoKey(record) !== null || selectIdsWithUnsentPhoto(state).has(record.id);
}
