import type { MiddlewareHandler } from 'hono';

/**
 * Keeps responses out of a phone's HTTP cache, which outlives sign-out and account deletion.
 * A route can set its own `Cache-Control`.
 */
export const forbidCaching: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  return next();
};
