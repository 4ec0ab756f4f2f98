/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored, so that clean-up finishes. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
