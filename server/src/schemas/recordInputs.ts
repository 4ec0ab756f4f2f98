import { z } from '@hono/zod-openapi';
import {
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_CORRECTION_REASON_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLATE_LENGTH,
  MIN_PLATE_LENGTH,
} from '../limits.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  storableStringSchema,
} from './common.js';
import {
  directionSchema,
  nullableLocSchema,
  recordKindSchema,
  scanMethodSchema,
  subjectSchema,
} from './storedRecords.js';

const MAX_REVISION = 1_000_000;
const MAX_PHOTO_KEY_LENGTH = 128;

function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().transform((value) => value ?? null);
}

const optionalIdSchema = defaultToNull(idSchema.nullable());
const optionalInstantSchema = defaultToNull(instantInputSchema.nullable());
const optionalLocSchema = defaultToNull(nullableLocSchema);
const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
const optionalNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);
const optionalPhotoKeySchema = createOptionalTextSchema(MAX_PHOTO_KEY_LENGTH);

const optionalPlateSchema = storableStringSchema
  .overwrite((value) => value.normalize('NFC').replace(/\s/g, '').toUpperCase())
  .max(MAX_PLATE_LENGTH)
  .refine(
    (plate) => plate === '' || [...plate].length >= MIN_PLATE_LENGTH,
    `must have at least ${MIN_PLATE_LENGTH} characters`,
  )
  .nullish()
  .transform((plate) => plate || null);

const envelopeSchema = z.object({
  facilityId: idSchema,
  createdAt: optionalInstantSchema.describe('Defaults to the event time.'),
  revision: z
    .int()
    .min(1)
    .max(MAX_REVISION)
    .optional()
    .transform((revision) => revision ?? 1)
    .describe('Defaults to 1.'),
  revisedAt: optionalInstantSchema,
  correctionReason: createOptionalTextSchema(MAX_CORRECTION_REASON_LENGTH),
  isVoided: z.boolean().optional().transform(Boolean),
});

type Envelope = z.infer<typeof envelopeSchema>;

const observationSchema = envelopeSchema.extend({
  shiftId: optionalIdSchema,
  loc: optionalLocSchema,
  occurredAt: instantInputSchema,
});

const hasReasonIfVoided = (input: Envelope) => !input.isVoided || input.correctionReason !== null;
const hasReasonIfRevised = (input: Envelope) =>
  hasReasonIfVoided(input) && (input.revision === 1 || input.correctionReason !== null);
const isFirstRevision = (input: Envelope) => input.revision === 1 && !input.isVoided;

const REASON_ISSUE = { path: ['correctionReason'], message: 'is required to correct or void' };
const IMMUTABLE_ISSUE = { path: ['revision'], message: 'this kind cannot be revised or voided' };

export const chatTextSchema = createTextSchema(MAX_CHAT_MESSAGE_LENGTH);

/** The `PUT` body of each kind. Unknown keys are dropped. */
export const recordInputSchemas = {
  access: observationSchema
    .extend({
      direction: directionSchema,
      subject: subjectSchema,
      name: optionalNameSchema,
      plate: optionalPlateSchema,
      docId: optionalNameSchema,
      destination: optionalNameSchema,
      note: optionalNoteSchema,
      photoKey: optionalPhotoKeySchema,
      entryId: optionalIdSchema,
    })
    .refine((input) => input.subject !== 'person' || input.name !== null, {
      path: ['name'],
      message: 'is required for a person',
    })
    .refine((input) => input.subject !== 'vehicle' || input.plate !== null, {
      path: ['plate'],
      message: 'is required for a vehicle',
    })
    .refine(hasReasonIfRevised, REASON_ISSUE)
    .openapi('AccessRecordInput'),

  'patrol-scan': observationSchema
    .extend({ checkpointId: idSchema, method: scanMethodSchema })
    .refine(isFirstRevision, IMMUTABLE_ISSUE)
    .openapi('PatrolScanInput'),

  'log-note': observationSchema
    .extend({ text: createTextSchema(MAX_NOTE_LENGTH), photoKey: optionalPhotoKeySchema })
    .refine(hasReasonIfRevised, REASON_ISSUE)
    .openapi('LogNoteInput'),

  shift: envelopeSchema
    .extend({
      startAt: instantInputSchema,
      endAt: optionalInstantSchema,
      startLoc: optionalLocSchema,
      endLoc: optionalLocSchema,
      handoverNote: optionalNoteSchema,
    })
    .refine((input) => input.endAt === null || input.endAt >= input.startAt, {
      path: ['endAt'],
      message: 'must not be before startAt',
    })
    .refine(hasReasonIfVoided, REASON_ISSUE)
    .openapi('ShiftInput'),

  'chat-message': envelopeSchema
    .extend({ text: chatTextSchema, sentAt: instantInputSchema })
    .refine(isFirstRevision, IMMUTABLE_ISSUE)
    .openapi('ChatMessageInput'),
};

export const recordInputSchema = z.union(Object.values(recordInputSchemas)).openapi('RecordInput');

export const recordKeySchema = z.object({ kind: recordKindSchema, id: idSchema });

export const batchRecordInputSchema = z
  .intersection(recordKeySchema, recordInputSchema)
  .openapi('BatchRecordInput');

export type RecordInput = z.infer<typeof recordInputSchema>;
