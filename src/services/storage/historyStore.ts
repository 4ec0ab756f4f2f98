import pLimit from 'p-limit';

import { compareNewestFirst, getEventTime } from '../../domain/records';
import { toIsoTime } from '../../domain/time';
import type { DutyRecord, StoredRecord, TimeRange } from '../../domain/types';
import { splitIntoChunks } from '../splitIntoChunks';
import {
  findPageDays,
  getChunkKeys,
  getIndexKey,
  getPageDay,
  type Collection,
} from './historyPages';
import {
  getNextOpenShift,
  getVersionsKey,
  OPEN_SHIFT_KEY,
  prepareHistoryWrite,
  readIndex,
  type StoredShift,
} from './historyWrite';
import type { JsonStore } from './jsonStore';

/** A record changes at most four keys, and a transaction takes 500. */
const MAX_RECORDS_PER_WRITE = 120;

/** About 500 KB of JSON. Each read is parsed in a task of its own, so taps get in between. */
const MAX_CHUNKS_PER_READ = 8;

export interface HistoryChange {
  addedRecords: StoredRecord[];
  openShift: StoredShift | null;
}

interface HistoryStoreOptions {
  store: JsonStore;
  userId: string;
  /** Once aborted, operations are skipped: the user's next session has the only writer. */
  signal: AbortSignal;
  onChange(change: HistoryChange): void;
}

export type HistoryStore = Awaited<ReturnType<typeof openHistoryStore>>;

function getCursorKey(facilityId: string): string {
  return `feed-cursor/${facilityId}`;
}

function keepLatestVersions(records: readonly StoredRecord[]): StoredRecord[] {
  const oldestFirst = [...records].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  return [...new Map(oldestFirst.map((record) => [record.id, record])).values()];
}

/** Opens the synced records on disk. Operations run one at a time, and nothing is ever pruned. */
export async function openHistoryStore({ store, userId, signal, onChange }: HistoryStoreOptions) {
  const runExclusively = pLimit(1);
  let openShift = await store.readValue<StoredShift>(OPEN_SHIFT_KEY);

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runExclusively(() => (signal.aborted ? undefined : write()));
  }

  async function writeRecords(records: readonly StoredRecord[], extraValues: object) {
    const { values, addedRecords } = await prepareHistoryWrite(store, records);
    const nextOpenShift = getNextOpenShift(openShift, addedRecords, userId);
    if (nextOpenShift !== openShift) {
      values[OPEN_SHIFT_KEY] = nextOpenShift;
    }
    await store.writeValues({ ...values, ...extraValues });
    openShift = nextOpenShift;
    if (addedRecords.length > 0) {
      onChange({ addedRecords, openShift });
    }
  }

  /** Writes `extraValues` in the transaction of the last records, so never ahead of them. */
  async function saveRecords(records: readonly StoredRecord[], extraValues: object = {}) {
    const chunks = splitIntoChunks(keepLatestVersions(records), MAX_RECORDS_PER_WRITE);
    const lastChunk = chunks.pop() ?? [];
    for (const chunk of chunks) {
      await runWrite(() => writeRecords(chunk, {}));
    }
    await runWrite(() => writeRecords(lastChunk, extraValues));
  }

  async function readRange(collection: Collection, range: TimeRange): Promise<StoredRecord[]> {
    const index = await readIndex(store, collection);
    const keys = findPageDays(index, range).flatMap((day) => getChunkKeys(collection, index, day));
    const chunks: (StoredRecord[] | null)[] = [];
    for (const readKeys of splitIntoChunks(keys, MAX_CHUNKS_PER_READ)) {
      chunks.push(...(await store.readValues<StoredRecord[]>(readKeys)));
    }
    const from = toIsoTime(range.fromMs);
    const to = range.toMs === Infinity ? null : toIsoTime(range.toMs);
    return chunks
      .flatMap((chunk) => chunk ?? [])
      .filter((record) => getEventTime(record) >= from && (!to || getEventTime(record) < to))
      .sort(compareNewestFirst);
  }

  async function readStoredVersion(record: DutyRecord): Promise<StoredRecord | undefined> {
    const keys = getChunkKeys(record, await readIndex(store, record), getPageDay(record));
    const chunks = await store.readValues<StoredRecord[]>(keys);
    return chunks.flatMap((chunk) => chunk ?? []).find(({ id }) => id === record.id);
  }

  async function isOutdated(record: StoredRecord): Promise<boolean> {
    const stored = await readStoredVersion(record);
    return stored !== undefined && stored.sequenceNumber > record.sequenceNumber;
  }

  return {
    /** Returns the user's open shift, at any facility, as the server last reported it. */
    getOpenShift: () => openShift,

    /**
     * Stores `reportedShift` as the open shift, unless the report was stale: the open shift is
     * no longer `expectedShift`, or the phone holds a later version of the reported one.
     */
    replaceOpenShift: (expectedShift: StoredShift | null, reportedShift: StoredShift | null) =>
      runWrite(async () => {
        const isKnown = JSON.stringify(openShift) === JSON.stringify(reportedShift);
        if (isKnown || openShift !== expectedShift) {
          return;
        }
        if (reportedShift && (await isOutdated(reportedShift))) {
          return;
        }
        await store.writeValues({ [OPEN_SHIFT_KEY]: reportedShift });
        openShift = reportedShift;
        onChange({ addedRecords: [], openShift });
      }),

    saveRecords: (records: readonly StoredRecord[]) => saveRecords(records),

    saveFeedPage: (facilityId: string, records: readonly StoredRecord[], cursor: string) =>
      saveRecords(records, { [getCursorKey(facilityId)]: cursor }),

    readFeedCursor: (facilityId: string) => store.readValue<string>(getCursorKey(facilityId)),

    /** Saves `cursor` unless the facility has one by now. Resolves with the one that counts. */
    async startFeed(facilityId: string, cursor: string): Promise<string> {
      const cursorKey = getCursorKey(facilityId);
      let currentCursor = cursor;
      await runWrite(async () => {
        currentCursor = (await store.readValue<string>(cursorKey)) ?? cursor;
        await store.writeValues({ [cursorKey]: currentCursor });
      });
      return currentCursor;
    },

    /** Notes that every record of `collection` from the event time `fromMs` on is saved. */
    markDownloaded: (collection: Collection, fromMs: number) =>
      runWrite(async () => {
        const index = await readIndex(store, collection);
        const downloadedFromMs = Math.min(fromMs, index.downloadedFromMs ?? Infinity);
        await store.writeValues({ [getIndexKey(collection)]: { ...index, downloadedFromMs } });
      }),

    readIndex: (collection: Collection) => readIndex(store, collection),

    /** Resolves with the synced version of `record` on the phone, whatever its event time. */
    readStoredVersion: (record: DutyRecord) => runExclusively(() => readStoredVersion(record)),

    /** Resolves with the records whose event time is in `range`, newest first. */
    readRecords: (collection: Collection, range: TimeRange) =>
      runExclusively(() => readRange(collection, range)),

    /** Like `readRecords`, but calls `onLoad` before any later write, so none can be missed. */
    loadRecords: (
      collection: Collection,
      range: TimeRange,
      onLoad: (records: StoredRecord[]) => void,
    ) => runExclusively(async () => onLoad(await readRange(collection, range))),

    /** Resolves with the versions of a record that this phone held before the current one. */
    readEarlierVersions: async (recordId: string) =>
      (await store.readValue<StoredRecord[]>(getVersionsKey(recordId))) ?? [],

    saveEarlierVersions: (recordId: string, versions: readonly StoredRecord[]) =>
      runWrite(() => store.writeValues({ [getVersionsKey(recordId)]: versions })),

    waitUntilIdle: () => runExclusively(() => undefined),
  };
}
