import { createApiClient } from '../services/api/client';
import { reportError } from '../services/reportError';
import { createDeviceStore } from '../services/storage/deviceStore';
import { eraseUserStore } from '../services/storage/userStore';
import type { Environment } from '../services/userServices';
import { refreshAccount } from './thunks/account';
import { openUserSession, type UserSession } from './userSession';

/** Returns a client that belongs to no session. Without `token` it reaches only the sign-in routes. */
export function createStandaloneClient(environment: Environment, token: string | null = null) {
  const { config, device, getLanguage } = environment;
  return createApiClient({
    apiUrl: config.apiUrl,
    device,
    getLanguage,
    getToken: async () => token,
  });
}

/** Opens the session of the user who is signed in on this phone; null when nobody is. */
export async function restoreSession(environment: Environment): Promise<UserSession | null> {
  const userId = await createDeviceStore(environment.device).readActiveUserId();
  return userId === null ? null : openUserSession(environment, userId);
}

/** Stores `token` as the phone's credentials. The next `restoreSession` opens its user's session. */
export async function saveSignIn(environment: Environment, token: string): Promise<void> {
  const { userId } = await createStandaloneClient(environment, token).sendJson('get', '/me');
  await createDeviceStore(environment.device).saveCredentials({ userId, token });
}

/** Like `restoreSession`, but also waits for the account, so the first screen is the right one. */
export async function startSession(environment: Environment): Promise<UserSession | null> {
  const session = await restoreSession(environment);
  await session?.store.dispatch(refreshAccount()).catch(reportError);
  return session;
}

/** Signs out, also offline. The user's records and outbox stay for their next sign-in. */
export async function endSession(environment: Environment, session: UserSession): Promise<void> {
  const { device } = environment;
  const deviceStore = createDeviceStore(device);
  // Android can lose the key that decrypts the token, and only a new sign-in then restores sync.
  const token = await deviceStore.readToken(session.userId).catch(reportError);
  await deviceStore.clearCredentials();
  await session.closeSession();
  device.files.clearCacheFiles().catch(reportError);
  if (token) {
    const api = createStandaloneClient(environment, token);
    api.sendJson('post', '/auth/sign-out').catch(reportError);
  }
}

/** Signs out and wipes the user's records and photos, once the server has deleted the account. */
export async function eraseSession(environment: Environment, session: UserSession): Promise<void> {
  await endSession(environment, session);
  await eraseUserStore(environment.device.storage, session.userId);
  await session.services.photos.removeAllPhotos();
}
