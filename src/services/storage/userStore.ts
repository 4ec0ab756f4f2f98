import type { KeyValueStore, Storage } from '../../device/storage';
import { createJsonStore } from './jsonStore';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'format-version';

/** The store was written by a later release, which may hold data that this one would damage. */
export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`Stored format version ${storedVersion} is newer than version ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

/** Each user has a store of their own, so that a shared phone never mixes people. */
function getStoreName(userId: string): string {
  return `dutybook-user-${userId}`;
}

/** Opens the store of `userId`. Rejects with a `NewerFormatError` after an app downgrade. */
export async function openUserStore(storage: Storage, userId: string): Promise<KeyValueStore> {
  const store = storage.openStore(getStoreName(userId));
  const jsonStore = createJsonStore(store);
  const storedVersion = await jsonStore.readValue<number>(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await jsonStore.writeValues({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  } else if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
  return store;
}

export function eraseUserStore(storage: Storage, userId: string): Promise<void> {
  return storage.openStore(getStoreName(userId)).clear();
}
