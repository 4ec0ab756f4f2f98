import { z } from '@hono/zod-openapi';
import { ERROR_DEFINITIONS, type ErrorCode } from '../errors.js';
import { MAX_NAME_LENGTH, MAX_PAGE_SIZE } from '../limits.js';

const MIN_INSTANT = '1900-01-01T00:00:00.000Z';
const MAX_INSTANT = '9999-01-01T00:00:00.000Z';
/** The end of an instant that is in the `toISOString()` form already, as the app's are. */
const UTC_INSTANT_PATTERN = /\.\d{3}Z$/;
const MAX_EMAIL_LENGTH = 254;
const DEFAULT_PAGE_SIZE = 200;

export const idSchema = z.guid().toLowerCase().openapi({ format: 'uuid' });

export const instantSchema = z.iso.datetime();

/** Accepts any UTC offset and outputs the `toISOString()` form. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => (UTC_INSTANT_PATTERN.test(value) ? value : new Date(value).toISOString()))
  .refine((value) => value >= MIN_INSTANT && value < MAX_INSTANT, {
    message: 'must be between the years 1900 and 9998',
    abort: true,
  });

/** A string that PostgreSQL can store in both `text` and `jsonb`. */
export const storableStringSchema = z
  .string()
  .refine(
    (value) => value.isWellFormed() && !value.includes('\0'),
    'must not contain NUL or a lone surrogate',
  );

/** Trimmed text of 1 to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return storableStringSchema.trim().min(1, 'must not be empty').max(maxLength);
}

/** Trimmed text of at most `maxLength` code points. Absent and blank values become null. */
export function createOptionalTextSchema(maxLength: number) {
  return storableStringSchema
    .trim()
    .max(maxLength)
    .nullish()
    .transform((value) => value || null);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(z.regexes.html5Email, { message: 'must be an e-mail address', abort: true })
  .refine((value) => /@.+\./.test(value), 'must be an e-mail address with a full domain');

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  page: z.string().optional().describe('`nextPage` of the previous response.'),
});

export const apiErrorSchema = z
  .object({ code: z.enum(Object.keys(ERROR_DEFINITIONS) as ErrorCode[]), message: z.string() })
  .openapi('ApiError');
