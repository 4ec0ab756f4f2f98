import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Disk, Table } from '../../dev/fakes/disk';

export type DiskContent = Map<string, Map<string, unknown>>;

/**
 * A disk that starts as a copy of `initialContent` and can fail any one operation. Each operation
 * takes a turn of the event loop, so that responses and other operations interleave with it.
 */
export function createFaultyDisk(initialContent: DiskContent, onFailure = () => {}) {
  const content: DiskContent = new Map(
    [...initialContent].map(([name, values]) => [name, new Map(values)]),
  );
  let remainingOperationCount = Infinity;

  function runOperation<Result>(operation: () => Result): Promise<Result> {
    if (remainingOperationCount-- > 0) return yieldToEventLoop(operation());
    remainingOperationCount = Infinity;
    onFailure();
    return Promise.reject(new Error('disk I/O error (code 10 SQLITE_IOERR)'));
  }

  const disk: Disk = {
    openTable<Value>(name: string): Table<Value> {
      const values = (content.get(name) ?? new Map()) as Map<string, Value>;
      content.set(name, values);
      return {
        getMany: (keys) => runOperation(() => keys.map((key) => values.get(key))),
        setMany: (entries) =>
          runOperation(() => entries.forEach(([key, value]) => values.set(key, value))),
        removeMany: (keys) => runOperation(() => keys.forEach((key) => values.delete(key))),
        getKeys: () => runOperation(() => [...values.keys()]),
      };
    },
  };

  return {
    ...disk,
    content,
    /** Fails the operation that follows the next `operationCount` ones. Infinity: none. */
    failAfter(operationCount: number) {
      remainingOperationCount = operationCount;
    },
  };
}
