import { createStore, delMany, getMany, keys, setMany, type UseStore } from 'idb-keyval';
import type { Disk, Table } from '../../fakes/disk';

/** Keeps each table in a database of its own and caches nothing, so the heap holds no record. */
export function createIndexedDbDisk(): Disk {
  const stores = new Map<string, UseStore>();
  return {
    openTable<Value>(name: string): Table<Value> {
      const store = stores.get(name) ?? createStore(`dutybook:${name}`, 'values');
      stores.set(name, store);
      return {
        getMany: (tableKeys) => getMany(tableKeys, store),
        setMany: (entries) => setMany(entries, store),
        removeMany: (tableKeys) => delMany(tableKeys, store),
        getKeys: () => keys<string>(store),
      };
    },
  };
}

/** Requests the deletion, which finishes when the page unloads and so closes its connections. */
export async function eraseIndexedDbDisk() {
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith('dutybook:')) indexedDB.deleteDatabase(name);
  }
}
