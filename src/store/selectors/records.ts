import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isOpenShift, overlayUnsentRecords } from '../../domain/records';
import type { DutyRecord, RecordKind, RecordOfKind, Shift } from '../../domain/types';
import { getCollectionKey } from '../../services/storage/historyPages';
import type { RootState } from '../store';
import { selectMembershipAt, selectUserId } from './account';
import { selectOutboxItems } from './outbox';

const NO_RECORDS: readonly DutyRecord[] = [];

/** `shallowEqual` would first build a string key for each index, at every save. */
function hasSameRecords(first: readonly DutyRecord[], second: readonly DutyRecord[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

function createRecordsSelector(kind: RecordKind) {
  // The result keeps its identity while items only change state, so an upload re-renders no list.
  const selectUnsentRecords = createSelector(
    [selectOutboxItems, (_state: RootState, facilityId: string) => facilityId],
    (items, facilityId) =>
      items
        .map((item) => item.payload)
        .filter((record) => record.kind === kind && record.facilityId === facilityId),
    { memoize: lruMemoize, memoizeOptions: { maxSize: 4, resultEqualityCheck: hasSameRecords } },
  );
  const selectStoredRecords = (state: RootState, facilityId: string) =>
    state.history.collections[getCollectionKey({ facilityId, kind })]?.records ?? NO_RECORDS;
  return createSelector([selectStoredRecords, selectUnsentRecords], overlayUnsentRecords);
}

const recordsSelectorByKind = {
  access: createRecordsSelector('access'),
  'patrol-scan': createRecordsSelector('patrol-scan'),
  'log-note': createRecordsSelector('log-note'),
  shift: createRecordsSelector('shift'),
  'chat-message': createRecordsSelector('chat-message'),
};

/**
 * Returns the loaded records of one kind, newest first, with the user's unsent revisions on top.
 * Voided records are included. The list and each record keep their identity until they change.
 */
export function selectRecords<Kind extends RecordKind>(
  state: RootState,
  facilityId: string,
  kind: Kind,
) {
  return recordsSelectorByKind[kind](state, facilityId) as readonly RecordOfKind<Kind>[];
}

/** Returns the event time from which all of `kinds` are loaded. 0: nothing older exists. */
export function selectLoadedFromMs(
  state: RootState,
  facilityId: string,
  kinds: readonly RecordKind[],
): number {
  const { collections } = state.history;
  return Math.max(
    ...kinds.map(
      (kind) => collections[getCollectionKey({ facilityId, kind })]?.loadedFromMs ?? Infinity,
    ),
  );
}

const selectOwnOpenShifts = createSelector(
  [(state: RootState) => state.history.openShift, selectOutboxItems, selectUserId],
  (storedShift, items, userId) => {
    const unsentShifts = items
      .map((item) => item.payload)
      .filter((record) => record.kind === 'shift' && record.userId === userId);
    const shifts = overlayUnsentRecords(storedShift ? [storedShift] : [], unsentShifts);
    return shifts.filter(isOpenShift) as Shift[];
  },
);

/** Returns the user's open shift, at whichever facility and on whichever phone it began. */
export function selectOpenShift(state: RootState): Shift | undefined {
  // The server closes the shift of a member who loses access, and rejects an unsent one.
  return selectOwnOpenShifts(state).find(
    (shift) => selectMembershipAt(state, shift.facilityId)?.active,
  );
}

/** Returns the latest version of `record` in memory, or `record` itself when there is none. */
export function selectLatestVersion<Current extends DutyRecord>(
  state: RootState,
  record: Current,
): Current {
  const { openShift, olderRevisions } = state.history;
  const hasSameId = (candidate: DutyRecord | null) => candidate?.id === record.id;
  const loaded = selectRecords(state, record.facilityId, record.kind).find(hasSameId);
  const unloaded = hasSameId(openShift) ? openShift : olderRevisions[record.id];
  return (loaded ?? unloaded ?? record) as Current;
}
