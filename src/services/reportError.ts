import { isRequestError } from './api/errors';

/**
 * Logs a failure of background work that is retried or can be done without.
 * A failed request is left out: offline is a normal state, and the screens show it.
 */
export function reportError(error: unknown): void {
  if (!isRequestError(error)) {
    console.warn(error);
  }
}
