import { createMiddleware } from 'hono/factory';
import type { Database } from '../db/database.js';
import type { AppEnv } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { computeHash } from '../services/hash.js';
import { loadCaller } from '../services/sessions.js';

/** Sets `caller` from the bearer token, or throws `unauthorized`. */
export function authenticateCaller(database: Database) {
  return createMiddleware<AppEnv>(async (c, next) => {
    // A browser cannot set headers on a WebSocket, so there the token is a subprotocol.
    const token =
      c.req.header('authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ??
      c.req.header('sec-websocket-protocol')?.match(/(?:^|,) *bearer\.([\w-]+)/)?.[1];
    if (!token) throw new ApiError('unauthorized');
    c.set('caller', await loadCaller(database, computeHash(token)));
    await next();
  });
}
