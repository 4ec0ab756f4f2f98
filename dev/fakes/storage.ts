import type { KeyValueStore, Storage } from '../../src/device/storage';
import type { FakeContext } from './context';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_KEYS_PER_CALL = 500;

const countBytes = (text: string) => new TextEncoder().encode(text).length;

function assertKeyCount(keyCount: number) {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`too many SQL variables: ${keyCount} keys (code 1 SQLITE_ERROR)`);
  }
}

/** Enforces the limits of SQLite on Android, and words its errors as SQLite does. */
export function createFakeStorage({ appProcess, disk, settings }: FakeContext) {
  let failingReadCount = 0;
  let writtenByteCount = 0;

  function assertReadable() {
    if (failingReadCount === 0) return;
    failingReadCount -= 1;
    throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
  }

  function openStore(name: string): KeyValueStore {
    const table = disk.openTable<string>(`storage:${name}`);
    return {
      getMany: (keys) =>
        appProcess.runOperation(async () => {
          assertKeyCount(keys.length);
          assertReadable();
          const values = await table.getMany(keys);
          return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
        }),
      setMany: (valuesByKey) =>
        appProcess.runOperation(async () => {
          const entries = Object.entries(valuesByKey);
          assertKeyCount(entries.length);
          if (settings.get().isDiskFull) {
            throw new Error('database or disk is full (code 13 SQLITE_FULL)');
          }
          const byteCounts = entries.map(([key, value]) => countBytes(key + value));
          if (byteCounts.some((byteCount) => byteCount > MAX_VALUE_BYTES)) {
            throw new Error('Row too big to fit into CursorWindow');
          }
          await table.setMany(entries);
          writtenByteCount += byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
        }),
      removeMany: (keys) =>
        appProcess.runOperation(() => {
          assertKeyCount(keys.length);
          return table.removeMany(keys);
        }),
      getAllKeys: () =>
        appProcess.runOperation(() => {
          assertReadable();
          return table.getKeys();
        }),
      clear: () => appProcess.runOperation(async () => table.removeMany(await table.getKeys())),
    };
  }

  return {
    ...({ openStore } satisfies Storage),
    failNextRead() {
      failingReadCount += 1;
    },
    /** While true, every read of this launch fails. Use it where background reads can come first. */
    setUnreadable(isUnreadable: boolean) {
      failingReadCount = isUnreadable ? Infinity : 0;
    },
    /** While true, every write to storage and to files fails. */
    setDiskFull: (isDiskFull: boolean) => settings.update({ isDiskFull }),
    /** The UTF-8 size of all keys and values written since this launch. */
    getWrittenByteCount: () => writtenByteCount,
  };
}
