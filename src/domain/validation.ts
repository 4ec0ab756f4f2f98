import { z } from 'zod';

import { cleanText, collapseSpaces, countCodePoints, normalizePlate } from './text';

// Each error message below is a key of the `errors` translation namespace.

/** Lengths in code points. A test holds them equal to those in the server's OpenAPI file. */
export const MAX_LENGTH = {
  plate: 12,
  name: 200,
  correctionReason: 500,
  chatMessage: 2_000,
  note: 4_000,
} as const;

const MIN_PLATE_LENGTH = 2;
const MAX_EMAIL_LENGTH = 254;
/** One address as mail apps copy it: "Name <address>", "mailto:address" or "address;". */
const COPIED_EMAIL = /^(?:[^<>@]*<|mailto:)?([^<>\s,;]+)>?[,;]?$/;

function createTextSchema(limitName: Exclude<keyof typeof MAX_LENGTH, 'plate'>) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCodePoints(text) <= MAX_LENGTH[limitName], `tooLong.${limitName}`);
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

const lineSchema = createTextSchema('name').overwrite(collapseSpaces);

export const nameSchema = lineSchema.min(1, 'nameRequired');
export const noteTextSchema = createTextSchema('note').min(1, 'noteRequired');
export const chatTextSchema = createTextSchema('chatMessage').min(1, 'messageRequired');
export const correctionReasonSchema = createTextSchema('correctionReason').min(1, 'reasonRequired');

const optionalNameSchema = lineSchema.transform(convertEmptyToNull);
/** An access record's note, a handover note or a facility's instructions. Empty becomes null. */
export const optionalNoteSchema = createTextSchema('note').transform(convertEmptyToNull);

export const emailSchema = z
  .string()
  .overwrite(collapseSpaces)
  .toLowerCase()
  .overwrite((text) => text.replace(COPIED_EMAIL, '$1'))
  .min(1, 'emailRequired')
  .pipe(
    z
      .email('emailInvalid')
      .regex(z.regexes.html5Email, 'emailInvalid')
      .max(MAX_EMAIL_LENGTH, 'emailInvalid'),
  );

function findPlateError(plate: string): string | null {
  const length = countCodePoints(plate);
  if (length === 0) {
    return 'plateRequired';
  }
  return length < MIN_PLATE_LENGTH || length > MAX_LENGTH.plate ? 'plateLength' : null;
}

/** The access form. A vehicle needs a plate and a person needs a name; a person keeps no plate. */
export const accessSchema = z
  .object({
    direction: z.enum(['in', 'out']),
    subject: z.enum(['person', 'vehicle']),
    plate: z.string().overwrite(normalizePlate),
    name: optionalNameSchema,
    docId: optionalNameSchema,
    destination: optionalNameSchema,
    note: optionalNoteSchema,
  })
  .superRefine(({ subject, plate, name }, context) => {
    const plateError = subject === 'vehicle' ? findPlateError(plate) : null;
    if (plateError) {
      context.addIssue({ code: 'custom', path: ['plate'], message: plateError });
    }
    if (subject === 'person' && name === null) {
      context.addIssue({ code: 'custom', path: ['name'], message: 'nameRequired' });
    }
  })
  .transform((fields) => ({
    ...fields,
    plate: fields.subject === 'vehicle' ? fields.plate : null,
  }));

export type AccessFormValues = z.input<typeof accessSchema>;
export type ValidAccessFields = z.output<typeof accessSchema>;
