import { isStoredRecord } from './records';
import type { DutyRecord } from './types';

/** Returns the record's position in the server's order. An unsent one follows every stored one. */
export function getArrivalPosition(record: DutyRecord): number {
  return isStoredRecord(record) ? record.sequenceNumber : Number.MAX_SAFE_INTEGER;
}
