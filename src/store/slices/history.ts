import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { compareNewestFirst, getEventTimeMs, mergeNewestFirst } from '../../domain/records';
import type { Shift, StoredRecord } from '../../domain/types';
import { getCollectionKey, type Collection } from '../../services/storage/historyPages';
import type { HistoryChange } from '../../services/storage/historyStore';

interface LoadedCollection {
  /** Every synced record on the phone from `loadedFromMs` on, newest first. */
  records: readonly StoredRecord[];
  /** 0 once the facility's very first record is loaded. */
  loadedFromMs: number;
}

interface HistoryState {
  collections: Record<string, LoadedCollection>;
  openShift: Shift | null;
  /** By id: revisions that arrived for records before the loaded period, which a search can show. */
  olderRevisions: Record<string, StoredRecord>;
}

const initialState: HistoryState = { collections: {}, openShift: null, olderRevisions: {} };

export const applyHistoryChange = createAction<HistoryChange>('history/applyHistoryChange');

/** Adds the records that lie before those loaded so far, back to `loadedFromMs`. */
export const appendOlderRecords = createAction<Collection & LoadedCollection>(
  'history/appendOlderRecords',
);

function addRecords(loaded: LoadedCollection, addedRecords: StoredRecord[]): LoadedCollection {
  const addedIds = new Set(addedRecords.map((record) => record.id));
  const keptRecords = loaded.records.filter((record) => !addedIds.has(record.id));
  const recordsInRange = addedRecords
    .filter((record) => getEventTimeMs(record) >= loaded.loadedFromMs)
    .sort(compareNewestFirst);
  const isUnchanged = recordsInRange.length === 0 && keptRecords.length === loaded.records.length;
  return isUnchanged
    ? loaded
    : { ...loaded, records: mergeNewestFirst(keptRecords, recordsInRange) };
}

function addOlderRevisions(state: HistoryState, addedRecords: StoredRecord[]) {
  const revisions = addedRecords.filter((record) => {
    const loadedFromMs = state.collections[getCollectionKey(record)]?.loadedFromMs ?? Infinity;
    const isOlder = record.revision > 1 && getEventTimeMs(record) < loadedFromMs;
    return isOlder || record.id in state.olderRevisions;
  });
  const entries = revisions.map((record) => [record.id, record] as const);
  return entries.length === 0
    ? state.olderRevisions
    : { ...state.olderRevisions, ...Object.fromEntries(entries) };
}

/**
 * Holds the part of the history that is in memory. It is a plain reducer because Immer would visit
 * each of several thousand records.
 */
export function reduceHistory(state = initialState, action: UnknownAction): HistoryState {
  if (applyHistoryChange.match(action)) {
    const { addedRecords, openShift } = action.payload;
    const collections = { ...state.collections };
    for (const key of new Set(addedRecords.map(getCollectionKey))) {
      const loaded = collections[key];
      if (loaded) {
        const collectionRecords = addedRecords.filter((record) => getCollectionKey(record) === key);
        collections[key] = addRecords(loaded, collectionRecords);
      }
    }
    return { collections, openShift, olderRevisions: addOlderRevisions(state, addedRecords) };
  }

  if (appendOlderRecords.match(action)) {
    const key = getCollectionKey(action.payload);
    const { records: newerRecords = [], loadedFromMs = Infinity } = state.collections[key] ?? {};
    // Two loads can overlap, and the second then repeats records of the first.
    const olderRecords = action.payload.records.filter(
      (record) => getEventTimeMs(record) < loadedFromMs,
    );
    const loaded = {
      records: olderRecords.length === 0 ? newerRecords : newerRecords.concat(olderRecords),
      loadedFromMs: Math.min(loadedFromMs, action.payload.loadedFromMs),
    };
    return { ...state, collections: { ...state.collections, [key]: loaded } };
  }

  return state;
}
