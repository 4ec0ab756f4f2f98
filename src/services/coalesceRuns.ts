/**
 * Wraps `task` so that one run is active at a time. Calls made during a run share one further run,
 * so each returned promise settles with a run that started after the call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    waitingRun = null;
    return task();
  }

  return () => {
    waitingRun ??= lastRun.then(startRun, startRun);
    lastRun = waitingRun;
    return waitingRun;
  };
}
