import { toIsoTime } from '../../src/domain/time';
import type { AccessRecord } from '../../src/domain/types';

let nextId = 0;

/** Builds a person's entry at `timeMs` in memory; a vehicle's when `fields` has a plate. */
export function buildEntry(timeMs: number, fields: Partial<AccessRecord> = {}): AccessRecord {
  nextId += 1;
  return {
    kind: 'access',
    id: `access-${nextId}`,
    facilityId: 'facility',
    userId: 'user',
    authorName: 'North gate',
    shiftId: null,
    createdAt: toIsoTime(timeMs),
    occurredAt: toIsoTime(timeMs),
    revision: 1,
    revisedAt: null,
    editorName: null,
    correctionReason: null,
    isVoided: false,
    direction: 'in',
    subject: fields.plate ? 'vehicle' : 'person',
    plate: null,
    name: fields.plate ? null : 'Courier',
    docId: null,
    destination: null,
    note: null,
    entryId: null,
    photoKey: null,
    loc: null,
    ...fields,
  };
}

export function buildExit(timeMs: number, fields: Partial<AccessRecord> = {}): AccessRecord {
  return buildEntry(timeMs, { ...fields, direction: 'out' });
}
