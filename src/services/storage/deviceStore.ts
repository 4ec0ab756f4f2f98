import pLimit from 'p-limit';

import type { Device } from '../../device';
import { reportError } from '../reportError';
import { createJsonStore } from './jsonStore';

const STORE_NAME = 'dutybook-device';
const ACTIVE_USER_KEY = 'active-user';
const DISPLAY_SETTINGS_KEY = 'display-settings';

/** Settings that apply before sign-in too, so they belong to the phone and not to a user. */
export interface DisplaySettings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'es' | 'pt-BR';
}

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = { theme: 'system', language: 'system' };

interface Credentials {
  userId: string;
  token: string;
}

/**
 * Holds what belongs to the phone: who is signed in, and the display settings.
 * The active user is kept outside the keychain, whose entries survive a reinstall on iOS.
 */
export function createDeviceStore({ storage, keychain }: Pick<Device, 'storage' | 'keychain'>) {
  const store = createJsonStore(storage.openStore(STORE_NAME));
  const runExclusively = pLimit(1);

  async function readDisplaySettings(): Promise<DisplaySettings> {
    const settings = await store.readValue<DisplaySettings>(DISPLAY_SETTINGS_KEY);
    return settings ?? DEFAULT_DISPLAY_SETTINGS;
  }

  return {
    readActiveUserId: () => store.readValue<string>(ACTIVE_USER_KEY),

    /** Resolves with null unless the keychain holds a token of this very `userId`. */
    async readToken(userId: string): Promise<string | null> {
      const credentials: Credentials | null = JSON.parse((await keychain.getToken()) ?? 'null');
      return credentials?.userId === userId ? credentials.token : null;
    },

    async saveCredentials(credentials: Credentials): Promise<void> {
      await keychain.setToken(JSON.stringify(credentials));
      await store.writeValues({ [ACTIVE_USER_KEY]: credentials.userId });
    },

    async clearCredentials(): Promise<void> {
      await store.removeValues([ACTIVE_USER_KEY]);
      // Without an active user the token is never read, so the sign-out holds even if this fails.
      await keychain.clearToken().catch(reportError);
    },

    readDisplaySettings,

    /** Merges `changes` into the stored settings. Calls run in turn, so none undoes another. */
    updateDisplaySettings: (changes: Partial<DisplaySettings>) =>
      runExclusively(async () =>
        store.writeValues({
          [DISPLAY_SETTINGS_KEY]: { ...(await readDisplaySettings()), ...changes },
        }),
      ),
  };
}
