import { getEventTimeMs } from '../../domain/records';
import { DAY_MS } from '../../domain/time';
import type { DutyRecord, RecordKind, StoredRecord, TimeRange } from '../../domain/types';

/** In UTF-16 code units. At most three bytes each, so a chunk stays under 256 KB. */
const MAX_CHUNK_LENGTH = 64_000;

/** The records of one kind at one facility. */
export interface Collection {
  facilityId: string;
  kind: RecordKind;
}

/**
 * Describes the page of one UTC day of `createdAt`, which never changes, so a record never moves
 * to another page. Its event time can lie on another day; the page lists the span of those days.
 */
interface PageSummary {
  chunkCount: number;
  firstEventDay: number;
  lastEventDay: number;
}

export interface CollectionIndex {
  /** By day number: whole UTC days since the epoch. */
  pages: Record<number, PageSummary>;
  /** Every record from this event time on is on the phone. 0: all are. Null: no download yet. */
  downloadedFromMs: number | null;
}

export const EMPTY_INDEX: CollectionIndex = { pages: {}, downloadedFromMs: null };

export function getCollectionKey({ facilityId, kind }: Collection): string {
  return `${facilityId}/${kind}`;
}

export function getIndexKey(collection: Collection): string {
  return `history/${getCollectionKey(collection)}/index`;
}

export function getChunkKey(collection: Collection, day: number, chunkIndex: number): string {
  return `history/${getCollectionKey(collection)}/${day}/${chunkIndex}`;
}

export function getChunkKeys(collection: Collection, index: CollectionIndex, day: number) {
  return Array.from({ length: index.pages[day]?.chunkCount ?? 0 }, (_, chunkIndex) =>
    getChunkKey(collection, day, chunkIndex),
  );
}

function toDayNumber(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

export function getPageDay(record: DutyRecord): number {
  return toDayNumber(Date.parse(record.createdAt));
}

/** Lists the days of the pages that can hold a record with an event time in `range`. */
export function findPageDays(index: CollectionIndex, range: TimeRange): number[] {
  return Object.entries(index.pages)
    .filter(
      ([, page]) =>
        page.lastEventDay >= toDayNumber(range.fromMs) && page.firstEventDay * DAY_MS < range.toMs,
    )
    .map(([day]) => Number(day));
}

export interface PageUpdate {
  summary: PageSummary;
  /** The content of each chunk that changed, by chunk index. */
  changedChunks: Map<number, StoredRecord[]>;
  addedRecords: StoredRecord[];
  replacedRecords: StoredRecord[];
}

/**
 * Merges `incomingRecords`, each with its own id, into a page. A record replaces the page's version
 * only when its `sequenceNumber` is higher. New versions are appended, so most chunks stay as they are.
 */
export function mergeIntoPage(
  storedChunks: readonly StoredRecord[][],
  incomingRecords: readonly StoredRecord[],
): PageUpdate {
  const storedById = new Map(storedChunks.flat().map((record) => [record.id, record]));
  const addedRecords = incomingRecords.filter(
    (record) => record.sequenceNumber > (storedById.get(record.id)?.sequenceNumber ?? -1),
  );
  const replacedRecords = addedRecords.flatMap((record) => storedById.get(record.id) ?? []);

  const replacedSet = new Set(replacedRecords);
  const chunks = storedChunks.map((chunk) => chunk.filter((record) => !replacedSet.has(record)));
  appendRecords(chunks, addedRecords);

  const changedChunks = new Map(
    [...chunks.entries()].filter(([chunkIndex, chunk]) => {
      const storedChunk = storedChunks[chunkIndex];
      return chunk.length !== storedChunk?.length || chunk.at(-1) !== storedChunk.at(-1);
    }),
  );
  return { summary: summarizePage(chunks), changedChunks, addedRecords, replacedRecords };
}

function appendRecords(chunks: StoredRecord[][], records: readonly StoredRecord[]): void {
  let lastChunk = chunks.at(-1);
  let lastChunkLength = JSON.stringify(lastChunk ?? []).length;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length + 1;
    if (!lastChunk || lastChunkLength + recordLength > MAX_CHUNK_LENGTH) {
      lastChunk = [];
      lastChunkLength = 0;
      chunks.push(lastChunk);
    }
    lastChunk.push(record);
    lastChunkLength += recordLength;
  }
}

function summarizePage(chunks: readonly StoredRecord[][]): PageSummary {
  const eventDays = new Set(chunks.flat().map((record) => toDayNumber(getEventTimeMs(record))));
  return {
    chunkCount: chunks.length,
    firstEventDay: Math.min(...eventDays),
    lastEventDay: Math.max(...eventDays),
  };
}
