import type { AccessRecord, DutyRecord, LogNote, Shift } from './types';

export type CorrectableRecord = AccessRecord | LogNote | Shift;

export function isCorrectable(record: DutyRecord): record is CorrectableRecord {
  return record.kind === 'access' || record.kind === 'log-note' || record.kind === 'shift';
}
