export interface BackoffLimits {
  minDelayMs: number;
  maxDelayMs: number;
}

const MAX_JITTER_RATIO = 0.25;

/**
 * Returns the delay after `failureCount` consecutive failures, from 1. It doubles from `minDelayMs`
 * up to `maxDelayMs`. Jitter keeps phones from returning all at once after an outage.
 */
export function getBackoffDelayMs(failureCount: number, limits: BackoffLimits): number {
  const delayMs = Math.min(limits.minDelayMs * 2 ** (failureCount - 1), limits.maxDelayMs);
  return Math.max(limits.minDelayMs, delayMs * (1 - Math.random() * MAX_JITTER_RATIO));
}
