import { getEventTimeMs } from './records';
import { toIsoTime } from './time';
import type { AccessRecord, DutyRecord, LogNote, Shift } from './types';
import type { ValidAccessFields } from './validation';
import { canBeSameVisitor } from './visitorKeys';

export type CorrectableRecord = AccessRecord | LogNote | Shift;

export interface RecordTimes {
  /** When it happened; for a shift, its start. */
  eventAtMs: number;
  /** Null except for a closed shift. */
  endAtMs: number | null;
}

export type TimeErrors = Partial<Record<keyof RecordTimes, 'inFuture' | 'endBeforeStart'>>;

export function isCorrectable(record: DutyRecord): record is CorrectableRecord {
  return record.kind === 'access' || record.kind === 'log-note' || record.kind === 'shift';
}

export function getRecordTimes(record: CorrectableRecord): RecordTimes {
  const endAtMs =
    record.kind === 'shift' && record.endAt !== null ? Date.parse(record.endAt) : null;
  return { eventAtMs: getEventTimeMs(record), endAtMs };
}

/** An unchanged time may lie after `nowMs`, because it came from another phone's clock. */
export function findTimeErrors(
  record: CorrectableRecord,
  times: RecordTimes,
  nowMs: number,
): TimeErrors {
  const recordTimes = getRecordTimes(record);
  const timeErrors: TimeErrors = {};
  for (const name of ['eventAtMs', 'endAtMs'] as const) {
    const timeMs = times[name];
    if (timeMs !== null && timeMs !== recordTimes[name] && timeMs > nowMs) {
      timeErrors[name] = 'inFuture';
    }
  }
  if (times.endAtMs !== null && times.endAtMs < times.eventAtMs) {
    timeErrors.endAtMs = 'endBeforeStart';
  }
  return timeErrors;
}

/** An exit keeps the link to its entry only while it is still that visitor's exit. */
export function getCorrectedAccessFields(record: AccessRecord, fields: ValidAccessFields) {
  const keepsEntry = fields.direction === 'out' && canBeSameVisitor(record, fields);
  return { ...fields, entryId: keepsEntry ? record.entryId : null };
}

function getTimeFields({ kind }: CorrectableRecord, { eventAtMs, endAtMs }: RecordTimes) {
  return kind === 'shift'
    ? { startAt: toIsoTime(eventAtMs), endAt: endAtMs === null ? null : toIsoTime(endAtMs) }
    : { occurredAt: toIsoTime(eventAtMs) };
}

/**
 * Returns the `fields` and `times` that differ from `record`. The others are left out, so that a
 * revision that arrived while the form was open keeps its own changes.
 */
export function findChanges<Corrected extends CorrectableRecord>(
  record: Corrected,
  fields: Partial<Corrected>,
  times: RecordTimes,
): Partial<Corrected> {
  const changedEntries = Object.entries({ ...fields, ...getTimeFields(record, times) }).filter(
    ([name, value]) => value !== record[name as keyof Corrected],
  );
  return Object.fromEntries(changedEntries) as Partial<Corrected>;
}
