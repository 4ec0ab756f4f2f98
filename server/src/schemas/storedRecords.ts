import { z } from '@hono/zod-openapi';
import {
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_CORRECTION_REASON_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLATE_LENGTH,
} from '../limits.js';
import { idSchema, instantInputSchema, instantSchema } from './common.js';

export const recordKindSchema = z
  .enum(['access', 'patrol-scan', 'log-note', 'shift', 'chat-message'])
  .openapi('RecordKind');

export const directionSchema = z.enum(['in', 'out']);
export const subjectSchema = z.enum(['person', 'vehicle']);
export const scanMethodSchema = z.enum(['qr', 'manual']);

const locSchema = z
  .object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
    capturedAt: instantInputSchema,
  })
  .openapi('Loc');

export const nullableLocSchema = z.union([locSchema, z.null()]);

const nullableNameSchema = z.string().max(MAX_NAME_LENGTH).nullable();
const nullableNoteSchema = z.string().max(MAX_NOTE_LENGTH).nullable();

const envelopeShape = {
  id: idSchema,
  facilityId: idSchema,
  userId: idSchema,
  authorName: z.string(),
  createdAt: instantSchema.describe('Device time of the first save.'),
  revision: z.int(),
  revisedAt: instantSchema.nullable().describe('Device time of a revision after the first.'),
  editorName: z.string().nullable(),
  correctionReason: z.string().max(MAX_CORRECTION_REASON_LENGTH).nullable(),
  isVoided: z.boolean(),
  receivedAt: instantSchema.describe('Server time of the first arrival.'),
  hasClockSkew: z.boolean().describe('The event time is over 10 minutes from `receivedAt`.'),
  clockOffsetMs: z.int().nullable().describe('Device clock minus server clock at first arrival.'),
  sequenceNumber: z.int().describe("Position of the current version in the facility's feed."),
};

const observationShape = {
  ...envelopeShape,
  shiftId: idSchema.nullable(),
  loc: nullableLocSchema,
  occurredAt: instantSchema,
};

const accessRecordSchema = z
  .object({
    kind: z.literal('access'),
    ...observationShape,
    direction: directionSchema,
    subject: subjectSchema,
    name: nullableNameSchema,
    plate: z.string().max(MAX_PLATE_LENGTH).nullable(),
    docId: nullableNameSchema,
    destination: nullableNameSchema,
    note: nullableNoteSchema,
    photoKey: z.string().nullable(),
    entryId: idSchema.nullable(),
  })
  .openapi('AccessRecord');

const patrolScanSchema = z
  .object({
    kind: z.literal('patrol-scan'),
    ...observationShape,
    checkpointId: idSchema,
    method: scanMethodSchema,
  })
  .openapi('PatrolScan');

const logNoteSchema = z
  .object({
    kind: z.literal('log-note'),
    ...observationShape,
    text: z.string().max(MAX_NOTE_LENGTH),
    photoKey: z.string().nullable(),
  })
  .openapi('LogNote');

export const shiftSchema = z
  .object({
    kind: z.literal('shift'),
    ...envelopeShape,
    startAt: instantSchema,
    endAt: instantSchema.nullable(),
    startLoc: nullableLocSchema,
    endLoc: nullableLocSchema,
    handoverNote: nullableNoteSchema,
  })
  .openapi('Shift');

export const chatMessageSchema = z
  .object({
    kind: z.literal('chat-message'),
    ...envelopeShape,
    text: z.string().max(MAX_CHAT_MESSAGE_LENGTH),
    sentAt: instantSchema,
  })
  .openapi('ChatMessage');

export const storedRecordSchema = z
  .discriminatedUnion('kind', [
    accessRecordSchema,
    patrolScanSchema,
    logNoteSchema,
    shiftSchema,
    chatMessageSchema,
  ])
  .openapi('StoredRecord');

export const recordVersionSchema = z
  .object({ record: storedRecordSchema, receivedAt: instantSchema })
  .openapi('RecordVersion');

export type RecordKind = z.infer<typeof recordKindSchema>;
export type StoredRecord = z.infer<typeof storedRecordSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type RecordVersion = z.infer<typeof recordVersionSchema>;
