import { getEventTimeMs, overlayUnsentRecords } from '../../domain/records';
import { DAY_MS } from '../../domain/time';
import type { RecordKind, RecordOfKind, TimeRange } from '../../domain/types';
import { isRequestError } from '../../services/api/errors';
import type { Collection } from '../../services/storage/historyPages';
import type { DownloadOptions } from '../../services/sync/downloader';
import { selectLoadedFromMs } from '../selectors/records';
import { appendOlderRecords } from '../slices/history';
import type { AppThunk } from '../store';

/** `isComplete` is false when the server may hold records that the phone could not download. */
export interface LoadResult {
  isComplete: boolean;
}

function listCollections(facilityId: string, kinds: readonly RecordKind[]): Collection[] {
  return kinds.map((kind) => ({ facilityId, kind }));
}

function combineResults(results: LoadResult[]): LoadResult {
  return { isComplete: results.every((result) => result.isComplete) };
}

/** Downloads to the phone's disk what it lacks of `range`. Being offline is no error. */
export function downloadRecords(
  collection: Collection,
  range: TimeRange,
  options?: DownloadOptions,
): AppThunk<Promise<LoadResult>> {
  return async (_dispatch, getState, { downloader, history }) => {
    if (!getState().connection.isOnline) {
      const { downloadedFromMs } = await history.readIndex(collection);
      return { isComplete: (downloadedFromMs ?? Infinity) <= range.fromMs };
    }
    try {
      await downloader.downloadRange(collection, range, options);
      return { isComplete: true };
    } catch (error) {
      if (isRequestError(error)) {
        return { isComplete: false };
      }
      throw error;
    }
  };
}

/** Loads the records from `fromMs` on from the disk into the store. It makes no request. */
export function loadStoredRecords(
  facilityId: string,
  kinds: readonly RecordKind[],
  fromMs: number,
): AppThunk {
  return async (dispatch, getState, { history }) => {
    for (const collection of listCollections(facilityId, kinds)) {
      const toMs = selectLoadedFromMs(getState(), facilityId, [collection.kind]);
      if (fromMs < toMs) {
        await history.loadRecords(collection, { fromMs, toMs }, (records) =>
          dispatch(appendOlderRecords({ ...collection, records, loadedFromMs: fromMs })),
        );
      }
    }
  };
}

/** Makes the store hold every record of `kinds` from `fromMs` on, from the disk and the server. */
export function loadRecords(
  facilityId: string,
  kinds: readonly RecordKind[],
  fromMs: number,
): AppThunk<Promise<LoadResult>> {
  return async (dispatch) => {
    await dispatch(loadStoredRecords(facilityId, kinds, fromMs));
    const downloads = listCollections(facilityId, kinds).map((collection) =>
      dispatch(downloadRecords(collection, { fromMs, toMs: Infinity })),
    );
    return combineResults(await Promise.all(downloads));
  };
}

/**
 * Loads the next `dayCount` days that have records, before those in the store. Once no older
 * record exists, `selectLoadedFromMs` is 0.
 */
export function loadOlderRecords(
  facilityId: string,
  kinds: readonly RecordKind[],
  dayCount: number,
): AppThunk<Promise<LoadResult>> {
  return async (dispatch, getState, { device, history }) => {
    const collections = listCollections(facilityId, kinds);
    const loadedFromMs = selectLoadedFromMs(getState(), facilityId, kinds);
    const beforeMs = Math.min(loadedFromMs, device.clock.getTimeMs());

    // Afterwards the disk holds a record older than `beforeMs`, if the server has one.
    const downloads = collections.map((collection) =>
      dispatch(downloadRecords(collection, { fromMs: Math.max(beforeMs - 1, 0), toMs: Infinity })),
    );
    await Promise.all(downloads);

    const indexes = await Promise.all(collections.map(history.readIndex));
    const dayStartsMs = indexes
      .flatMap((index) => Object.values(index.pages))
      .map((page) => page.firstEventDay * DAY_MS)
      .filter((dayStartMs) => dayStartMs < beforeMs);
    const newestFirstMs = [...new Set(dayStartsMs)].sort((first, second) => second - first);
    const isAllDownloaded = indexes.every((index) => index.downloadedFromMs === 0);

    if (isAllDownloaded && newestFirstMs.length <= dayCount) {
      return dispatch(loadRecords(facilityId, kinds, 0));
    }
    const fromMs = newestFirstMs.slice(0, dayCount).at(-1);
    return fromMs === undefined
      ? { isComplete: false }
      : dispatch(loadRecords(facilityId, kinds, fromMs));
  };
}

/**
 * Reads the records in `range` from the disk without keeping them in the store: newest first,
 * with the user's unsent revisions on top. Call `downloadRecords` first to complete the range.
 */
export function readRecords<Kind extends RecordKind>(
  facilityId: string,
  kind: Kind,
  range: TimeRange,
): AppThunk<Promise<RecordOfKind<Kind>[]>> {
  return async (_dispatch, _getState, { history, outbox }) => {
    // Taken first: an item that is acknowledged during the read is then in one list or in both.
    const unsentRecords = outbox
      .getItems()
      .map((item) => item.payload)
      .filter((record) => record.facilityId === facilityId && record.kind === kind);
    const storedRecords = await history.readRecords({ facilityId, kind }, range);
    return overlayUnsentRecords(storedRecords, unsentRecords).filter((record) => {
      const timeMs = getEventTimeMs(record);
      return timeMs >= range.fromMs && timeMs < range.toMs;
    }) as RecordOfKind<Kind>[];
  };
}
