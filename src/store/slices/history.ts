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
}

const initialState: HistoryState = { collections: {}, openShift: null };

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
    return { collections, openShift };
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
