import pLimit from 'p-limit';

import type { AppConfig } from '../config';
import type { Device } from '../device';
import type { KeyValueStore } from '../device/storage';
import type { OutboxItem, RetryStatus } from '../domain/outbox';
import { createApiClient } from './api/client';
import { createChatConnection } from './chat/chatConnection';
import { reportError } from './reportError';
import { createDeviceStore } from './storage/deviceStore';
import { openHistoryStore, type HistoryChange } from './storage/historyStore';
import { createJsonStore } from './storage/jsonStore';
import { openOutboxStore } from './storage/outboxStore';
import { createPhotoStore } from './storage/photoStore';
import { createDownloader } from './sync/downloader';
import { createPhotoUpload } from './sync/photoUpload';
import { createRecordTransport } from './sync/recordTransport';
import { createUploader } from './sync/uploader';

export interface Environment {
  device: Device;
  config: AppConfig;
  /** Returns the app's current language, for the e-mails that the server sends. */
  getLanguage(): string;
}

export interface ServiceListeners {
  onOutboxChange(items: readonly OutboxItem[]): void;
  onHistoryChange(change: HistoryChange): void;
  onRetryStatusChange(changes: Partial<RetryStatus>): void;
  onUnauthorized(): void;
  onChatConnectionChange(isConnected: boolean): void;
  onRecordsChanged(): void;
}

interface UserServicesOptions {
  environment: Environment;
  userId: string;
  userStore: KeyValueStore;
  listeners: ServiceListeners;
}

export type UserServices = Awaited<ReturnType<typeof openUserServices>>;

/** Opens the storage and the connections of one user. None of them outlives `closeServices`. */
export async function openUserServices(options: UserServicesOptions) {
  const { environment, userId, listeners } = options;
  const { device, config, getLanguage } = environment;
  const abortController = new AbortController();
  const { signal } = abortController;

  // Read on first use: a locked keychain must not keep the app from starting and recording.
  let token: string | null = null;
  async function getToken(): Promise<string | null> {
    token ??= await createDeviceStore(device).readToken(userId);
    return token;
  }

  const store = createJsonStore(options.userStore);
  const [outbox, history] = await Promise.all([
    openOutboxStore(store, listeners.onOutboxChange),
    openHistoryStore({ store, userId, signal, onChange: listeners.onHistoryChange }),
  ]);
  const api = createApiClient({
    apiUrl: config.apiUrl,
    device,
    getLanguage,
    getToken,
    onUnauthorized: listeners.onUnauthorized,
    signal,
  });
  const chat = createChatConnection({
    apiUrl: config.apiUrl,
    network: device.network,
    getToken,
    onConnectionChange: listeners.onChatConnectionChange,
    onRecordsChanged: listeners.onRecordsChanged,
    onMessage: (message) => history.saveRecords([message]).catch(reportError),
  });
  const uploader = createUploader({
    outbox,
    history,
    sendRecords: createRecordTransport(api, chat),
    uploadPhotos: createPhotoUpload(api, device.files),
    clock: device.clock,
    onRetryStatusChange: listeners.onRetryStatusChange,
    signal,
  });

  async function closeServices(): Promise<void> {
    abortController.abort();
    chat.setFacility(null);
    await Promise.all([outbox.waitUntilIdle(), history.waitUntilIdle()]);
  }

  return {
    device,
    api,
    chat,
    downloader: createDownloader(api, history),
    history,
    outbox,
    photos: createPhotoStore(device, api, userId),
    uploader,
    /** Runs account refreshes in turn, so that an older response never replaces a newer one. */
    runAccountRefresh: pLimit(1),
    closeServices,
  };
}
