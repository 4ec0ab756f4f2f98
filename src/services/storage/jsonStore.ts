import type { KeyValueStore } from '../../device/storage';
import { splitIntoChunks } from '../splitIntoChunks';

/** Android's SQLite binds each key as a variable, and allows few of them in one statement. */
const MAX_KEYS_PER_CALL = 400;

export type JsonStore = ReturnType<typeof createJsonStore>;

/** Keeps JSON values in `store`. A failed read rejects; it never looks like a missing value. */
export function createJsonStore(store: KeyValueStore) {
  /** Resolves with one value for each of `keys`, in their order; null where there is none. */
  async function readValues<Value>(keys: readonly string[]): Promise<(Value | null)[]> {
    const values: (Value | null)[] = [];
    for (const keyChunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      const texts = await store.getMany(keyChunk);
      values.push(...keyChunk.map((key) => JSON.parse(texts[key] ?? 'null')));
    }
    return values;
  }

  async function readValue<Value>(key: string): Promise<Value | null> {
    const [value] = await readValues<Value>([key]);
    return value ?? null;
  }

  /** Writes up to 500 `values`, by key, in one transaction. */
  async function writeValues(values: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
    if (entries.length > 0) {
      await store.setMany(Object.fromEntries(entries));
    }
  }

  async function removeValues(keys: readonly string[]): Promise<void> {
    for (const keyChunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      await store.removeMany(keyChunk);
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await store.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  return { readValues, readValue, writeValues, removeValues, listKeys };
}
