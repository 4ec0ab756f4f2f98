import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError } from '../errors.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators raise these for malformed JSON, malformed forms and a wrong Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('validation_failed', `body: ${error.message}`);
  }
  return new ApiError(isDatabaseUnavailable(error) ? 'unavailable' : 'internal_error');
}

/** Returns the `ApiError` to send for `error`, and logs `error` when the fault is the server's. */
export function reportError(error: unknown, logger: Logger): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ error }, apiError.code);
  return apiError;
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const apiError = reportError(error, logger);
    return c.json(apiError.toJSON(), apiError.status);
  };
}
