import type { ZodError, ZodType } from 'zod';

/** Every error code, with its HTTP status and default message. */
export const ERROR_DEFINITIONS = {
  unauthorized: { status: 401, message: 'Sign in again' },
  invalid_code: { status: 401, message: 'The code is wrong or has expired' },
  forbidden: { status: 403, message: 'You do not have access to this' },
  account_deactivated: { status: 403, message: 'Account deactivated' },
  subscription_inactive: { status: 403, message: 'Subscription inactive' },
  not_found: { status: 404, message: 'Not found' },
  account_not_found: { status: 404, message: 'No account has this e-mail address' },
  account_exists: { status: 409, message: 'An account with this e-mail address exists' },
  organization_exists: { status: 409, message: 'You already supervise an organization' },
  member_exists: { status: 409, message: 'This person is already a member' },
  last_supervisor: { status: 409, message: 'An organization needs one active supervisor' },
  successor_required: { status: 409, message: 'Name a successor as supervisor first' },
  receipt_already_used: { status: 409, message: 'Another organization uses this purchase' },
  validation_failed: { status: 422, message: 'The request is not valid' },
  too_large: { status: 422, message: 'The request is too large' },
  shift_already_open: { status: 422, message: 'Shift already open' },
  unknown_checkpoint: { status: 422, message: 'The checkpoint does not belong to this facility' },
  unknown_photo: { status: 422, message: 'The photo was not uploaded to this facility' },
  invalid_photo: { status: 422, message: 'The photo is not a complete JPEG, PNG or WebP image' },
  receipt_invalid: { status: 422, message: 'The receipt could not be verified' },
  receipt_expired: { status: 422, message: 'The purchase has expired' },
  receipt_revoked: { status: 422, message: 'The purchase was revoked' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later' },
  internal_error: { status: 500, message: 'Internal server error' },
  mail_unavailable: { status: 503, message: 'The e-mail could not be sent. Try again later' },
  unavailable: { status: 503, message: 'The server is temporarily unavailable' },
} as const;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

/** A refusal whose `code` and `message` are safe to send to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERROR_DEFINITIONS[code].message,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get status() {
    return ERROR_DEFINITIONS[this.code].status;
  }

  toJSON() {
    return { code: this.code, message: this.message };
  }
}

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Converts `error` to a `validation_failed` error whose message names each invalid field. */
export function toValidationError(error: ZodError): ApiError {
  const messages = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  return new ApiError('validation_failed', messages.join('; '));
}

/** Parses `value` with `schema`. Throws `validation_failed` when it does not match. */
export function parseInput<Output>(schema: ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw toValidationError(result.error);
  return result.data;
}
