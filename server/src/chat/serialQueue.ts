/** Runs tasks one at a time, in order. A task's failure goes to `onError` and blocks no other. */
export class SerialQueue {
  private tail = Promise.resolve();
  private pendingCount = 0;

  constructor(private readonly onError: (error: unknown) => void) {}

  /** The number of tasks that are waiting or running. */
  get size(): number {
    return this.pendingCount;
  }

  enqueue(task: () => Promise<void> | void): void {
    this.pendingCount += 1;
    this.tail = this.tail
      .then(task)
      .catch(this.onError)
      .finally(() => (this.pendingCount -= 1));
  }
}
