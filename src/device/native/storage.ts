import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Storage } from '../storage';

export const storage: Storage = {
  openStore(name) {
    const database = createAsyncStorage(name);
    return {
      async getMany(keys) {
        // The library leaves missing keys to its native layer; this guarantees null for each.
        const values = await database.getMany(keys);
        return Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
      },
      setMany: (entries) => database.setMany(entries),
      removeMany: (keys) => database.removeMany(keys),
      getAllKeys: () => database.getAllKeys(),
      clear: () => database.clear(),
    };
  },
};
