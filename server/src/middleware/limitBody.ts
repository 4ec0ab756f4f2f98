import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

/** Throws `too_large` for a body over `maxBytes`, having read at most that much of it. */
export function limitBody(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError('too_large', `body: must be at most ${maxBytes} bytes`);
    },
  });
}
