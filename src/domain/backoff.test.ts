import { getBackoffDelayMs } from './backoff';

const LIMITS = { minDelayMs: 5_000, maxDelayMs: 300_000 };

test('starts at the minimum delay', () => {
  expect(getBackoffDelayMs(1, LIMITS)).toBe(5_000);
});

test('stays near the maximum delay however often it has failed', () => {
  const delayMs = getBackoffDelayMs(5_000, LIMITS);

  expect(delayMs).toBeGreaterThanOrEqual(225_000);
  expect(delayMs).toBeLessThanOrEqual(300_000);
});
