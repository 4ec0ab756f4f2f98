import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

/** Throws `too_large` for a body over `maxBytes`, having read at most that much of it. */
export function limitBody(maxBytes: number): MiddlewareHandler {
  const throwTooLarge = () => {
    throw new ApiError('too_large', `body: must be at most ${maxBytes} bytes`);
  };
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: throwTooLarge });

  return (c, next) => {
    // `bodyLimit` wraps every request in a web stream, which only a body of unknown length needs.
    if (c.req.header('transfer-encoding')) return limitChunkedBody(c, next);
    return Number(c.req.header('content-length') ?? 0) > maxBytes ? throwTooLarge() : next();
  };
}
