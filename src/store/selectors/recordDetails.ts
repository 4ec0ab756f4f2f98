import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { getPhotoKey } from '../../domain/outbox';
import { getTimeOnSiteMs } from '../../domain/timeOnSite';
import type { DutyRecord } from '../../domain/types';
import type { RootState } from '../store';
import { selectCheckpoints } from './account';
import { selectOutboxItems } from './outbox';
import { selectRecords } from './records';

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

/** Each mounted row asks after every action, and finding an entry can scan the whole list. */
const getCachedTimeOnSiteMs = weakMapMemoize(getTimeOnSiteMs);

/** Returns the stay that an exit ended, when its entry is in memory. */
export function selectTimeOnSiteMs(state: RootState, record: DutyRecord): number | undefined {
  return record.kind === 'access'
    ? getCachedTimeOnSiteMs(record, selectRecords(state, record.facilityId, 'access'))
    : undefined;
}
