import { MINUTE_MS } from './time';
import type { StoredRecord } from './types';

const MAX_IGNORED_GAP_MS = 10 * MINUTE_MS;

export interface DeliveryGap {
  /** `clock-unknown`: the record arrived late from a client that did not report its clock. */
  cause: 'uploaded-later' | 'clock-ahead' | 'clock-behind' | 'clock-unknown';
  durationMs: number;
}

/**
 * Explains a gap of over 10 minutes between the phone's and the server's times of a record, or
 * returns null. It compares the time of saving, because a note's own time can be set earlier.
 */
export function explainDeliveryGap({
  createdAt,
  receivedAt,
  clockOffsetMs,
}: Pick<StoredRecord, 'createdAt' | 'receivedAt' | 'clockOffsetMs'>): DeliveryGap | null {
  if (clockOffsetMs !== null && Math.abs(clockOffsetMs) > MAX_IGNORED_GAP_MS) {
    const cause = clockOffsetMs > 0 ? 'clock-ahead' : 'clock-behind';
    return { cause, durationMs: Math.abs(clockOffsetMs) };
  }
  const delayMs = Date.parse(receivedAt) - Date.parse(createdAt);
  if (Math.abs(delayMs) <= MAX_IGNORED_GAP_MS) {
    return null;
  }
  if (delayMs < 0) {
    // The clock was set right between saving and uploading.
    return { cause: 'clock-ahead', durationMs: -delayMs };
  }
  return {
    cause: clockOffsetMs === null ? 'clock-unknown' : 'uploaded-later',
    durationMs: delayMs,
  };
}
