import type { Clock } from '../../device/system';
import { getBackoffDelayMs } from '../../domain/backoff';
import type { RetryStatus } from '../../domain/outbox';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { coalesceRuns } from '../coalesceRuns';
import { reportError } from '../reportError';
import { isDiskFullError } from '../storage/isDiskFullError';
import { createUploadRun, type UploadRunOptions } from './uploadRun';

const BACKOFF_LIMITS = { minDelayMs: 5 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };

interface UploaderOptions extends UploadRunOptions {
  clock: Clock;
  onRetryStatusChange(changes: Partial<RetryStatus>): void;
}

/**
 * Runs the outbox, one run at a time, and retries failures with a backoff and no attempt limit.
 * The backoff is a timer and not a time of day, so a jump of the phone's clock cannot stall it.
 */
export function createUploader(options: UploaderOptions) {
  const { clock, onRetryStatusChange, signal } = options;
  const uploadOutbox = createUploadRun(options);
  const deferredKeys = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failedRunCount = 0;
  let hasLastRunFailed = false;
  let shouldRetryDeferred = false;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    failedRunCount += 1;
    const delayMs = getBackoffDelayMs(failedRunCount, BACKOFF_LIMITS);
    retryTimer = setTimeout(retryFailedItems, delayMs);
    onRetryStatusChange({ nextAttemptAtMs: clock.getTimeMs() + delayMs });
  }

  const startRun = coalesceRuns(async () => {
    if (shouldRetryDeferred) {
      shouldRetryDeferred = false;
      deferredKeys.clear();
      cancelRetry();
    }
    try {
      await uploadOutbox(deferredKeys);
      hasLastRunFailed = false;
      onRetryStatusChange({ isDiskFull: false });
    } catch (error) {
      hasLastRunFailed = true;
      onRetryStatusChange({ isDiskFull: isDiskFullError(error) });
      reportError(error);
    }
    if (!hasLastRunFailed && deferredKeys.size === 0) {
      failedRunCount = 0;
      cancelRetry();
      onRetryStatusChange({ nextAttemptAtMs: null });
    } else if (retryTimer === undefined && !signal.aborted) {
      scheduleRetry();
    }
  });

  function retryFailedItems(): Promise<void> {
    shouldRetryDeferred = true;
    return startRun();
  }

  signal.addEventListener('abort', cancelRetry);

  // None of these rejects: a failure shows in the items and in the scheduled retry.
  return {
    /** Uploads what was just saved, unless the last run failed as a whole. */
    uploadNewItems: () => (hasLastRunFailed ? Promise.resolve() : startRun()),

    /** Uploads every item that is not waiting out the backoff of its own failure. */
    uploadDueItems: startRun,

    /** Uploads every queued item at once, and restarts the backoff. */
    uploadAllItems(): Promise<void> {
      failedRunCount = 0;
      return retryFailedItems();
    },
  };
}
