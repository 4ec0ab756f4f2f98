import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistConfig } from 'redux-persist';

import type { KeyValueStore } from '../device/storage';
import { reportError } from '../services/reportError';

/**
 * Returns the slice's reducer, persisted under its name in `store`.
 *
 * The stored state is read here, and a failed read rejects. Left to itself, redux-persist would
 * take a failed or slow read for an empty store and overwrite it with the initial state.
 */
export async function persistSlice<State extends object>(
  store: KeyValueStore,
  slice: { name: string; reducer: Reducer<State> },
) {
  const config: PersistConfig<State> = {
    key: slice.name,
    timeout: 0,
    writeFailHandler: reportError,
    storage: {
      getItem: async (key) => (await store.getMany([key]))[key],
      setItem: (key, value) => store.setMany({ [key]: value }),
      removeItem: (key) => store.removeMany([key]),
    },
  };
  const storedState = await getStoredState(config);
  return persistReducer(
    { ...config, getStoredState: async () => storedState as never },
    slice.reducer,
  );
}
