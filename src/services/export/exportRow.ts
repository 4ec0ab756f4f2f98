import { formatISO } from 'date-fns';

import type { SyncState } from '../../domain/outbox';
import { getEventTime, isStoredRecord } from '../../domain/records';
import { getShiftDurationMs, isCountedShift } from '../../domain/shiftHours';
import { HOUR_MS } from '../../domain/time';
import type { Loc, LogRecord } from '../../domain/types';
import { isCorrected } from '../../domain/versions';

/**
 * The file's columns, in order. Users' programs depend on them (docs/export.md): add new ones only
 * at the end. `text` is typed by people, `number` is numeric, and `generated` is written by the app.
 */
export const COLUMN_TYPES = {
  Date: 'generated',
  Time: 'generated',
  'UTC offset': 'generated',
  Type: 'generated',
  Status: 'generated',
  Facility: 'text',
  'Recorded by': 'text',
  Subject: 'generated',
  Name: 'text',
  Plate: 'text',
  'Document ID': 'text',
  Destination: 'text',
  Note: 'text',
  Checkpoint: 'text',
  'Scan method': 'generated',
  'End date': 'generated',
  'End time': 'generated',
  'Shift hours': 'number',
  Latitude: 'number',
  Longitude: 'number',
  'Accuracy (m)': 'number',
  'End latitude': 'number',
  'End longitude': 'number',
  Photo: 'generated',
  'Changed by': 'text',
  'Reason for change': 'text',
  'Sync state': 'generated',
  'UTC time': 'generated',
  'UTC end time': 'generated',
  'UTC time received': 'generated',
  'Record ID': 'generated',
  'Shift ID': 'generated',
  'Entry ID': 'generated',
} as const;

export type ColumnName = keyof typeof COLUMN_TYPES;

/** A column that is absent or null is an empty cell. */
export type ExportRow = {
  [Name in ColumnName]?: ((typeof COLUMN_TYPES)[Name] extends 'number' ? number : string) | null;
};

export interface RowContext {
  facilityName: string;
  checkpointNameById: ReadonlyMap<string, string>;
  /** Also true while the photo is only on the phone. */
  hasPhoto(record: LogRecord): boolean;
  getSyncState(recordId: string): SyncState;
}

const SYNC_STATE_LABELS = { synced: 'Synced', pending: 'Pending', rejected: 'Rejected' };

function splitLocalTime(isoTime: string) {
  const localTime = formatISO(Date.parse(isoTime));
  return {
    date: localTime.slice(0, 10),
    time: localTime.slice(11, 19),
    // The prefix keeps a spreadsheet from evaluating "+01:00".
    offset: `UTC${localTime.slice(19).replace('Z', '+00:00')}`,
  };
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function getLocationCells(loc: Loc | null): ExportRow {
  return {
    Latitude: loc && roundTo(loc.lat, 6),
    Longitude: loc && roundTo(loc.lng, 6),
    'Accuracy (m)': loc && Math.round(loc.accuracyM),
  };
}

function getKindCells(record: LogRecord, context: RowContext): ExportRow {
  if (record.kind === 'shift') {
    const end = record.endAt === null ? null : splitLocalTime(record.endAt);
    return {
      ...getLocationCells(record.startLoc),
      Type: 'Shift',
      Note: record.handoverNote,
      'End date': end?.date,
      'End time': end?.time,
      'Shift hours': isCountedShift(record)
        ? roundTo(getShiftDurationMs(record) / HOUR_MS, 4)
        : null,
      'End latitude': record.endLoc && roundTo(record.endLoc.lat, 6),
      'End longitude': record.endLoc && roundTo(record.endLoc.lng, 6),
      'UTC end time': record.endAt,
      'Shift ID': record.id,
    };
  }

  const cells = { ...getLocationCells(record.loc), 'Shift ID': record.shiftId };
  if (record.kind === 'patrol-scan') {
    return {
      ...cells,
      Type: 'Patrol scan',
      Checkpoint: context.checkpointNameById.get(record.checkpointId) ?? record.checkpointId,
      'Scan method': record.method === 'qr' ? 'QR' : 'Manual',
    };
  }

  const photo = context.hasPhoto(record) ? 'Yes' : 'No';
  if (record.kind === 'log-note') {
    return { ...cells, Type: 'Log note', Note: record.text, Photo: photo };
  }
  return {
    ...cells,
    Type: record.direction === 'in' ? 'Entry' : 'Exit',
    Subject: record.subject === 'person' ? 'Person' : 'Vehicle',
    Name: record.name,
    Plate: record.plate,
    'Document ID': record.docId,
    Destination: record.destination,
    Note: record.note,
    Photo: photo,
    'Entry ID': record.entryId,
  };
}

function getStatus(record: LogRecord): string {
  if (record.isVoided) {
    return 'Voided';
  }
  return isCorrected(record) ? 'Corrected' : 'Original';
}

/** Returns the cells of the current version of `record`, with times in the phone's time zone. */
export function buildExportRow(record: LogRecord, context: RowContext): ExportRow {
  const eventTime = getEventTime(record);
  const { date, time, offset } = splitLocalTime(eventTime);
  const status = getStatus(record);
  // A shift that a supervisor ended is no correction, but its end is not the guard's own.
  const isOwnOriginal = status === 'Original' && record.editorName === record.authorName;
  return {
    ...getKindCells(record, context),
    Date: date,
    Time: time,
    'UTC offset': offset,
    Status: status,
    Facility: context.facilityName,
    'Recorded by': record.authorName,
    'Changed by': isOwnOriginal ? null : record.editorName,
    'Reason for change': record.correctionReason,
    'Sync state': SYNC_STATE_LABELS[context.getSyncState(record.id)],
    'UTC time': eventTime,
    'UTC time received': isStoredRecord(record) ? record.receivedAt : null,
    'Record ID': record.id,
  };
}
