/** Values by key. Each call is atomic. */
export interface Table<Value> {
  getMany(keys: string[]): Promise<(Value | undefined)[]>;
  setMany(entries: [string, Value][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getKeys(): Promise<string[]>;
}

/** Holds the storage, files and keychain of a fake phone, and survives an app restart. */
export interface Disk {
  openTable<Value>(name: string): Table<Value>;
}

export function createMemoryDisk(): Disk {
  const tables = new Map<string, Map<string, unknown>>();
  return {
    openTable<Value>(name: string): Table<Value> {
      const values = (tables.get(name) ?? new Map()) as Map<string, Value>;
      tables.set(name, values);
      return {
        getMany: async (keys) => keys.map((key) => values.get(key)),
        setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
        removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
        getKeys: async () => [...values.keys()],
      };
    },
  };
}
