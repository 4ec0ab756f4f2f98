import { isOpenShift } from '../../domain/records';
import type { StoredRecord } from '../../domain/types';
import {
  EMPTY_INDEX,
  getChunkKey,
  getChunkKeys,
  getCollectionKey,
  getIndexKey,
  getPageDay,
  mergeIntoPage,
  type Collection,
  type CollectionIndex,
} from './historyPages';
import type { JsonStore } from './jsonStore';

export const OPEN_SHIFT_KEY = 'open-shift';

export type StoredShift = Extract<StoredRecord, { kind: 'shift' }>;

export function getVersionsKey(recordId: string): string {
  return `versions/${recordId}`;
}

export async function readIndex(store: JsonStore, collection: Collection) {
  return (await store.readValue<CollectionIndex>(getIndexKey(collection))) ?? EMPTY_INDEX;
}

/** One transaction's worth of changes. */
export interface HistoryWrite {
  values: Record<string, unknown>;
  /** The records that were new to the phone, or newer than its version. */
  addedRecords: StoredRecord[];
}

function groupRecords<Key>(
  records: readonly StoredRecord[],
  getKey: (record: StoredRecord) => Key,
) {
  const groups = new Map<Key, [StoredRecord, ...StoredRecord[]]>();
  for (const record of records) {
    const group = groups.get(getKey(record));
    if (group) {
      group.push(record);
    } else {
      groups.set(getKey(record), [record]);
    }
  }
  return groups;
}

/** Reads what `records` touch and returns the values to write. Each record has its own id. */
export async function prepareHistoryWrite(
  store: JsonStore,
  records: readonly StoredRecord[],
): Promise<HistoryWrite> {
  const write: HistoryWrite = { values: {}, addedRecords: [] };
  for (const collectionRecords of groupRecords(records, getCollectionKey).values()) {
    await addCollectionChanges(store, collectionRecords[0], collectionRecords, write);
  }
  return write;
}

async function addCollectionChanges(
  store: JsonStore,
  collection: Collection,
  records: readonly StoredRecord[],
  write: HistoryWrite,
): Promise<void> {
  const index = await readIndex(store, collection);
  const pages = { ...index.pages };

  for (const [day, dayRecords] of groupRecords(records, getPageDay)) {
    const chunks = await store.readValues<StoredRecord[]>(getChunkKeys(collection, index, day));
    const update = mergeIntoPage(
      chunks.map((chunk) => chunk ?? []),
      dayRecords,
    );
    for (const [chunkIndex, chunk] of update.changedChunks) {
      write.values[getChunkKey(collection, day, chunkIndex)] = chunk;
    }
    for (const replaced of update.replacedRecords) {
      const versionsKey = getVersionsKey(replaced.id);
      const versions = await store.readValue<StoredRecord[]>(versionsKey);
      write.values[versionsKey] = [...(versions ?? []), replaced];
    }
    write.addedRecords.push(...update.addedRecords);
    pages[day] = update.summary;
  }

  if (JSON.stringify(pages) !== JSON.stringify(index.pages)) {
    write.values[getIndexKey(collection)] = { ...index, pages };
  }
}

/** Returns the open shift of `userId` once `addedRecords` are applied to `openShift`. */
export function getNextOpenShift(
  openShift: StoredShift | null,
  addedRecords: readonly StoredRecord[],
  userId: string,
): StoredShift | null {
  let nextOpenShift = openShift;
  for (const record of addedRecords) {
    if (record.kind === 'shift' && record.userId === userId && isOpenShift(record)) {
      nextOpenShift = record;
    } else if (record.id === nextOpenShift?.id) {
      nextOpenShift = null;
    }
  }
  return nextOpenShift;
}
