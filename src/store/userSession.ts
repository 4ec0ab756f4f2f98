import { nanoid } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { RECORD_KINDS } from '../domain/records';
import { DAY_MS } from '../domain/time';
import { reportError } from '../services/reportError';
import { openUserStore } from '../services/storage/userStore';
import { openUserServices, type Environment } from '../services/userServices';
import { selectFacility } from './selectors/account';
import { setUserId } from './slices/account';
import { updateConnection } from './slices/connection';
import { applyHistoryChange } from './slices/history';
import { setOutboxItems } from './slices/outbox';
import { createAppStore, loadRootReducer, type AppStore } from './store';
import { createSyncScheduler } from './syncScheduler';
import { loadStoredRecords } from './thunks/history';

export type UserSession = Awaited<ReturnType<typeof openUserSession>>;

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/**
 * Opens everything that belongs to `userId`, and loads what the first screen needs: the outbox,
 * the open shift and the last day. It makes no request. When a read fails it rejects, and nothing
 * stored has changed. Call `startSync` once the first screen is up.
 */
export async function openUserSession(environment: Environment, userId: string) {
  const { device } = environment;
  const userStore = await openUserStore(device.storage, userId);
  const [reducer, services] = await Promise.all([
    loadRootReducer(userStore),
    openUserServices({
      environment,
      userId,
      userStore,
      listeners: {
        onOutboxChange: (items): void => void store.dispatch(setOutboxItems(items)),
        onHistoryChange: (change): void => void store.dispatch(applyHistoryChange(change)),
        onRetryStatusChange: (changes): void => void store.dispatch(updateConnection(changes)),
        onUnauthorized: (): void => void store.dispatch(updateConnection({ isTokenExpired: true })),
        onChatConnectionChange: (isConnected): void =>
          scheduler.handleChatConnectionChange(isConnected),
        onRecordsChanged: (): void => void scheduler.requestFeedPull(),
      },
    }),
  ]);
  const store = createAppStore(reducer, services);
  const scheduler = createSyncScheduler(store, services);
  const persistor = await rehydrateStore(store);

  store.dispatch(setUserId(userId));
  store.dispatch(setOutboxItems(services.outbox.getItems()));
  store.dispatch(
    applyHistoryChange({ addedRecords: [], openShift: services.history.getOpenShift() }),
  );
  const facility = selectFacility(store.getState());
  if (facility) {
    const fromMs = device.clock.getTimeMs() - DAY_MS;
    await store.dispatch(loadStoredRecords(facility.id, RECORD_KINDS, fromMs));
  }

  function startSync(): void {
    scheduler.startSync();
    const unsentPaths = new Set(services.outbox.getItems().map((item) => item.photoLocalPath));
    services.photos.removeOldPhotos(unsentPaths).catch(reportError);
  }

  /** Ends all requests and finishes all writes. The outbox stays on the phone. */
  async function closeSession(): Promise<void> {
    scheduler.stopSync();
    await services.closeServices();
    await services.outbox.close();
    await persistor.flush();
    persistor.pause();
  }

  return { id: nanoid(), userId, store, persistor, services, startSync, closeSession };
}
