import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { KeyValueStore } from '../device/storage';
import type { UserServices } from '../services/userServices';
import { persistSlice } from './persistence';
import { serverApi } from './serverApi';
import { accountSlice } from './slices/account';
import { checkpointsSlice } from './slices/checkpoints';
import { connectionSlice } from './slices/connection';
import { draftsSlice } from './slices/drafts';
import { reduceHistory } from './slices/history';
import { outboxSlice } from './slices/outbox';
import { preferencesSlice } from './slices/preferences';
import { syncTimesSlice } from './slices/syncTimes';

type RootReducer = Awaited<ReturnType<typeof loadRootReducer>>;

export type RootState = ReturnType<RootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  UserServices,
  UnknownAction
>;

/** Reads the persisted slices from `userStore`. Rejects when one of them cannot be read. */
export async function loadRootReducer(userStore: KeyValueStore) {
  const [account, checkpoints, drafts, preferences, syncTimes] = await Promise.all([
    persistSlice(userStore, accountSlice),
    persistSlice(userStore, checkpointsSlice),
    persistSlice(userStore, draftsSlice),
    persistSlice(userStore, preferencesSlice),
    persistSlice(userStore, syncTimesSlice),
  ]);
  return combineReducers({
    account,
    checkpoints,
    drafts,
    preferences,
    syncTimes,
    connection: connectionSlice.reducer,
    history: reduceHistory,
    outbox: outboxSlice.reducer,
    [serverApi.reducerPath]: serverApi.reducer,
  });
}

export function createAppStore(reducer: RootReducer, services: UserServices) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, which holds thousands of records.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
}
