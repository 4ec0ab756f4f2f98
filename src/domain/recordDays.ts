import { startOfDay } from 'date-fns';

import { getEventTime, getEventTimeMs, mergeNewestFirst } from './records';
import { toIsoTime } from './time';
import type { LogRecord } from './types';

export interface RecordDay {
  /** Midnight in the phone's time zone. */
  dayStartMs: number;
  /** Newest first. */
  records: LogRecord[];
}

export interface RecordDays {
  days: RecordDay[];
  rowCount: number;
}

interface DayLimits {
  /** Whole days are added until they hold this many records. */
  minRowCount: number;
  /** A day that starts before this time is left out, because only a part of it is loaded. */
  fromMs: number;
}

function createCursor(records: readonly LogRecord[]) {
  let index = 0;
  return {
    getNextTimeMs(): number {
      const record = records[index];
      return record ? getEventTimeMs(record) : -Infinity;
    },
    takeRecordsFrom(time: string): LogRecord[] {
      const startIndex = index;
      let record = records[index];
      while (record && getEventTime(record) >= time) {
        index += 1;
        record = records[index];
      }
      return records.slice(startIndex, index);
    },
  };
}

/**
 * Merges `lists`, each newest first, into the newest local days. It reads only the records that it
 * returns and one more of each list, so its cost does not grow with the history.
 */
export function listRecordDays(
  lists: readonly (readonly LogRecord[])[],
  { minRowCount, fromMs }: DayLimits,
): RecordDays {
  const cursors = lists.map(createCursor);
  const days: RecordDay[] = [];
  let rowCount = 0;
  while (rowCount < minRowCount) {
    const newestMs = Math.max(...cursors.map((cursor) => cursor.getNextTimeMs()));
    const dayStartMs = startOfDay(newestMs).getTime();
    if (newestMs === -Infinity || dayStartMs < fromMs) {
      break;
    }
    const records = cursors
      .map((cursor) => cursor.takeRecordsFrom(toIsoTime(dayStartMs)))
      .reduce((merged, list) => mergeNewestFirst(merged, list));
    days.push({ dayStartMs, records });
    rowCount += records.length;
  }
  return { days, rowCount };
}

export function countUnvoidedRecords(records: readonly LogRecord[]): number {
  return records.filter((record) => !record.isVoided).length;
}
