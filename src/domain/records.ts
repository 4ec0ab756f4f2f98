import { DAY_MS } from './time';
import type { DutyRecord, RecordKind, StoredRecord } from './types';

export const LOG_KINDS = ['access', 'patrol-scan', 'log-note', 'shift'] as const;
export const RECORD_KINDS: readonly RecordKind[] = [...LOG_KINDS, 'chat-message'];

/** The period that the phone downloads and keeps in memory without being asked. */
export const RECENT_PERIOD_MS = 30 * DAY_MS;

/** Returns the time that a record is listed under, as an ISO string in UTC. */
export function getEventTime(record: DutyRecord): string {
  switch (record.kind) {
    case 'shift':
      return record.startAt;
    case 'chat-message':
      return record.sentAt;
    default:
      return record.occurredAt;
  }
}

export function getEventTimeMs(record: DutyRecord): number {
  return Date.parse(getEventTime(record));
}

/** Orders by event time. Ids are UUIDv7, so one phone's records keep their order on a tie. */
export function compareNewestFirst(first: DutyRecord, second: DutyRecord): number {
  const firstTime = getEventTime(first);
  const secondTime = getEventTime(second);
  if (firstTime !== secondTime) {
    return firstTime < secondTime ? 1 : -1;
  }
  return first.id < second.id ? 1 : -1;
}

export function isStoredRecord(record: DutyRecord): record is StoredRecord {
  return 'sequenceNumber' in record;
}

export function isOpenShift(record: DutyRecord): boolean {
  return record.kind === 'shift' && record.endAt === null && !record.isVoided;
}

function isClosedShift(record: DutyRecord): boolean {
  return record.kind === 'shift' && record.endAt !== null;
}

/**
 * Tells whether the server will make `unsent` the current version in place of `current`.
 * Voided and closed are final; otherwise the higher revision wins, and the later one on a tie.
 */
export function isNewerVersion(unsent: DutyRecord, current: DutyRecord): boolean {
  if (unsent.isVoided !== current.isVoided) {
    return unsent.isVoided;
  }
  if (isClosedShift(unsent) !== isClosedShift(current)) {
    return isClosedShift(unsent);
  }
  return unsent.revision >= current.revision;
}

/** Lays `unsentRecords`, given in the order of saving, over `storedRecords`. Newest first. */
export function overlayUnsentRecords(
  storedRecords: readonly DutyRecord[],
  unsentRecords: readonly DutyRecord[],
): readonly DutyRecord[] {
  if (unsentRecords.length === 0) {
    return storedRecords;
  }
  const unsentById = new Map<string, DutyRecord>();
  for (const unsent of unsentRecords) {
    const earlier = unsentById.get(unsent.id);
    if (!earlier || isNewerVersion(unsent, earlier)) {
      unsentById.set(unsent.id, unsent);
    }
  }
  const visibleRecords: DutyRecord[] = [];
  for (const stored of storedRecords) {
    const unsent = unsentById.get(stored.id);
    if (!unsent || !isNewerVersion(unsent, stored)) {
      visibleRecords.push(stored);
      unsentById.delete(stored.id);
    }
  }
  return mergeNewestFirst(visibleRecords, [...unsentById.values()].sort(compareNewestFirst));
}

/** Merges two lists that are each newest first. It compares records only until one list ends. */
export function mergeNewestFirst<Item extends DutyRecord>(
  firstList: readonly Item[],
  secondList: readonly Item[],
): Item[] {
  const merged: Item[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstList.length && secondIndex < secondList.length) {
    const first = firstList[firstIndex] as Item;
    const second = secondList[secondIndex] as Item;
    if (compareNewestFirst(second, first) < 0) {
      merged.push(second);
      secondIndex += 1;
    } else {
      merged.push(first);
      firstIndex += 1;
    }
  }
  return merged.concat(firstList.slice(firstIndex), secondList.slice(secondIndex));
}
