import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export interface RecordBody {
  kind: string;
  id: string;
  [field: string]: unknown;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The current time plus `offsetMs`, in the API's form. */
export const getInstant = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

export const buildEmail = () => `${randomUUID()}@example.test`;

function defineBuilder(kind: string, getDefaults: () => object) {
  return (facilityId: string, overrides: object = {}): RecordBody => ({
    kind,
    id: randomUUID(),
    facilityId,
    ...getDefaults(),
    ...overrides,
  });
}

export const buildAccessRecord = defineBuilder('access', () => ({
  direction: 'in',
  subject: 'vehicle',
  plate: 'AB12CDE',
  occurredAt: getInstant(),
}));

export const buildPatrolScan = defineBuilder('patrol-scan', () => ({
  method: 'qr',
  occurredAt: getInstant(),
}));

export const buildLogNote = defineBuilder('log-note', () => ({
  text: 'Gate checked',
  occurredAt: getInstant(),
}));

export const buildShift = defineBuilder('shift', () => ({ startAt: getInstant(-MINUTE_MS) }));

export const buildChatMessage = defineBuilder('chat-message', () => ({
  text: 'On my way',
  sentAt: getInstant(),
}));

export function buildCorrection(record: RecordBody, overrides: object = {}): RecordBody {
  return { ...record, revision: 2, correctionReason: 'Typing mistake', ...overrides };
}

export function buildClockOut(shift: RecordBody, overrides: object = {}): RecordBody {
  return { ...shift, revision: 2, endAt: getInstant(), ...overrides };
}

/** A plain picture, to be encoded with `.jpeg()`, `.png()` or another format. */
export function buildImage(width = 320, height = 240) {
  return sharp({ create: { width, height, channels: 3, background: '#1C6CA9' } });
}

export const buildPhoto = () => buildImage().jpeg().toBuffer();
